import { getDateFromToday } from './support/agents';
import { expect, test } from './support/fixtures';

const SUGGESTION_NAME = /^Wish Léa a happy birthday/;

async function getBirthdayTask(agent) {
  return (await agent.getRecords('tasks')).find(({ title }) => title === 'coach.birthday');
}

function getOpenedTexts(device) {
  return device.openedUrls.map((url) => new URL(url).searchParams.get('text'));
}

test.beforeEach(async ({ agent, device }) => {
  await agent.createContact({
    name: 'Léa Fontaine',
    segment: 'close',
    birthday: getDateFromToday(0).slice(5),
    nextDueAt: getDateFromToday(9),
  });
  await device.launchApp(agent);
  await device.getControl(SUGGESTION_NAME).waitFor();
});

test('Done on a suggestion takes two taps', async ({ agent, device }) => {
  await device.tapControl(SUGGESTION_NAME);
  await device.tapControl('Done');

  await expect.poll(() => getBirthdayTask(agent)).toMatchObject({ status: 'done' });
  expect(device.tapCount).toBe(2);
});

test('Dismiss on a suggestion takes two taps', async ({ agent, device }) => {
  await device.tapControl(SUGGESTION_NAME);
  await device.tapControl('Dismiss');

  await expect.poll(() => getBirthdayTask(agent)).toMatchObject({ status: 'skipped' });
  expect(device.tapCount).toBe(2);
});

test('Snooze on a suggestion takes three taps', async ({ agent, device }) => {
  await device.tapControl(SUGGESTION_NAME);
  await device.tapControl('Snooze');
  await device.tapControl('3 days');

  await expect
    .poll(() => getBirthdayTask(agent))
    .toMatchObject({ status: 'snoozed', dueAt: getDateFromToday(3) });
  expect(device.tapCount).toBe(3);
});

test('WhatsApp on a suggestion takes three taps, offline too', async ({ agent, device }) => {
  await device.setOffline(true);
  await device.tapControl(SUGGESTION_NAME);
  await device.tapControl('Send on WhatsApp');
  await device.tapControl('Yes, log it');
  await device.setOffline(false);

  await expect
    .poll(() => agent.getRecords('touches'))
    .toMatchObject([{ channel: 'whatsapp', taskKind: 'coach' }]);
  expect(getOpenedTexts(device)).toEqual([expect.stringMatching(/^Hi Léa, happy birthday!/)]);
  expect(device.tapCount).toBe(3);
});

test.describe('with a draft open', () => {
  test.beforeEach(async ({ device }) => {
    await device.tapControl(SUGGESTION_NAME);
    await device.tapControl('AI draft');
    await expect(device.getField('Message')).toHaveValue(/wonderful day/);
  });

  test('another version replaces the text for one more AI use', async ({ device }) => {
    await device.tapControl('Another version');

    await expect(device.getField('Message')).toHaveValue(/a year full of good news/);
    await expect(device.getText('98 AI drafts left this month')).toBeVisible();
  });

  test('Copy puts the text on the clipboard', async ({ device, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);

    await device.tapControl('Copy');

    await expect(device.getControl('Copied')).toBeVisible();
    expect(await device.page.evaluate(() => navigator.clipboard.readText())).toMatch(
      /^Hi Léa, .*\n\nCamille$/,
    );
  });

  test('sending the edited text completes the suggestion', async ({ agent, device }) => {
    await device.getField('Message').fill('Happy birthday from Zoé & me!');
    await device.tapControl('Open in WhatsApp');
    await device.tapControl('Yes, log it');

    await expect.poll(() => getBirthdayTask(agent)).toMatchObject({ status: 'done' });
    expect(getOpenedTexts(device)).toEqual(['Happy birthday from Zoé & me!']);
  });
});
