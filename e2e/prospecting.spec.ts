import { getDateFromToday } from './support/agents';
import { expect, test } from './support/fixtures';
import { createLead, getTaskDueDates } from './support/sellers';

test('acceptance check 5: a new lead has seven tasks, the last due at day 90', async ({ agent, device }) => {
  await device.launchApp(agent, '/pipeline');
  await device.tapControl('Prospecting', 'tab');

  await device.tapControl('Add a lead');
  await device.getField('Name').fill('Bernard Faure');
  await device.getField('Phone').fill('+33 6 39 98 12 34');
  await device.getField('Listing address').fill('88 rue Garibaldi, Lyon');
  await device.getField('Listed price').fill('349 000');
  await device.tapControl('Save lead');
  await device.tapControl('Back');

  await expect(device.getText('Day 0 of 90')).toBeVisible();
  await expect
    .poll(() => getTaskDueDates(agent, 'prospecting'))
    .toEqual([0, 2, 7, 14, 30, 60, 90].map(getDateFromToday));
});

test.describe('after two weeks away', () => {
  test.beforeEach(async ({ agent, device }) => {
    await createLead(agent, { startAt: getDateFromToday(-13) });
    await device.launchApp(agent);
  });

  test('a lead with three missed steps is one row on Today', async ({ device }) => {
    await expect(device.getControl('Bernard Faure, Ask about the first week, 6 days late')).toBeVisible();
    await expect(device.getControl('Done: Bernard Faure')).toHaveCount(1);
  });

  test('WhatsApp on the lead sends the latest step’s text and completes that step', async ({ device }) => {
    await device.tapControl(/^Bernard Faure, Ask about/);

    await device.tapControl('WhatsApp');
    await device.tapControl('Yes, log it');

    expect(decodeURIComponent(device.openedUrls[0])).toContain(
      'Hello Bernard, how is your sale going so far?',
    );
    await expect(device.getText('1 of 7 done')).toBeVisible();
  });

  test('AI draft on the lead requests a text for the latest step', async ({ agent, device }) => {
    const step = (await agent.getRecords('tasks')).find(({ title }) => title === 'prospecting.firstWeek');
    await device.tapControl(/^Bernard Faure, Ask about/);
    const draftRequest = device.page.waitForRequest('**/ai/draft');

    await device.tapControl('AI draft');

    expect((await draftRequest).postDataJSON()).toMatchObject({ taskId: step.id });
  });

  test('deleting the contact stops the sequence', async ({ agent, device }) => {
    const [contact] = await agent.getRecords('contacts');
    await device.page.goto(`/contacts/${contact.id}`);

    await device.tapControl('More actions');
    await device.tapControl(/^Delete/);
    await device.getControl('Cancel').waitFor();
    await device.tapControl(/^Delete/);

    await expect.poll(() => agent.getRecords('sequences')).toMatchObject([{ status: 'stopped' }]);
  });
});
