import { randomUUID } from 'node:crypto';
import { readSentMail, waitForUnsubscribeUrl } from './campaigns/mail';
import { expect, test } from './support/fixtures';

const CONTENT = { segment: 'client', subject: 'Spring news', body: 'Hello {firstName},' };

async function getCampaigns(agent) {
  return (await agent.requestApi('GET', '/campaigns')).campaigns;
}

async function openMessageStep(device, agent) {
  await device.launchApp(agent, '/campaigns');
  await device.tapControl('New campaign');
  await device.tapControl('Continue');
}

test.beforeEach(async ({ agent }) => {
  await agent.createContacts([
    { segment: 'client', name: 'Anne Vidal', email: 'anne@example.org' },
    { segment: 'client', name: 'Bruno Petit', email: 'bruno@example.org' },
  ]);
});

test('a campaign is delivered by SMTP to the ticked contact only', async ({ agent, device }) => {
  await device.launchApp(agent, '/campaigns');
  await device.tapControl('New campaign');
  await device.tapControl(/^Bruno Petit/, 'checkbox');
  await device.tapControl('Continue');
  await device.getField('Message').fill('I hope you are well.');
  await device.getField('Subject').pressSequentially('Hello ');
  await device.tapControl('Insert first name');
  await device.tapControl('Preview');
  await device.tapControl('These people agreed to hear from me', 'checkbox');

  await device.tapControl('Send to 1 person');

  await expect(device.getText('1 of 1 sent')).toBeVisible();
  expect(await readSentMail(agent)).toEqual([expect.stringContaining('Subject: Hello Anne')]);
  await device.tapControl('Back');
  await expect(device.getControl(/Sent, 1 of 1 sent$/)).toBeVisible();
});

test('a drafted email is saved and opens on a second device', async ({ agent, device, secondDevice }) => {
  await openMessageStep(device, agent);
  await device.tapControl(/^Draft it for me/);
  await device.tapControl('Write the email');
  await device.tapControl('Save draft');
  await device.getControl(/, Draft$/).waitFor();

  await secondDevice.launchApp(agent, '/campaigns');
  await secondDevice.tapControl(/, Draft$/);
  await secondDevice.tapControl('Continue');

  await expect(secondDevice.getField('Message')).toHaveValue(/\{firstName\}/);
});

test('a draft written offline reaches the server after reconnecting', async ({ agent, device }) => {
  await openMessageStep(device, agent);
  await device.setOffline(true);
  await device.getField('Subject').fill('Written offline');
  await device.tapControl('Save draft');
  await device.tapControl('Written offline, Draft on this phone');
  await device.setOffline(false);
  await expect(device.getText('You are offline.')).toBeHidden();

  await device.tapControl('Save draft');

  await expect(device.getControl('Written offline, Draft')).toBeVisible();
  expect(await getCampaigns(agent)).toMatchObject([{ subject: 'Written offline' }]);
});

test('unsaved text survives a restart of the app', async ({ agent, device }) => {
  await openMessageStep(device, agent);
  await device.getField('Subject').fill('Not saved yet');
  await device.page.waitForFunction(() => JSON.stringify(localStorage).includes('Not saved yet'));

  await device.page.goto('/campaigns');

  await expect(device.getControl('Not saved yet, Draft on this phone')).toBeVisible();
});

test('a draft is deleted from the list', async ({ agent, device }) => {
  await agent.requestApi('PUT', `/campaigns/${randomUUID()}`, CONTENT);
  await device.launchApp(agent, '/campaigns');

  await device.tapControl('Delete draft: Spring news');
  await device.tapControl('Delete');

  await expect(device.getText('Write to a whole segment')).toBeVisible();
  expect(await getCampaigns(agent)).toEqual([]);
});

test('a recipient who unsubscribes is left out of the next campaign', async ({
  agent,
  device,
  secondDevice,
}) => {
  await agent.requestApi('POST', '/campaigns', { id: randomUUID(), ...CONTENT, consentConfirmed: true });
  await secondDevice.page.goto(await waitForUnsubscribeUrl(agent));

  await secondDevice.tapControl('Unsubscribe');
  await secondDevice.getControl('You are unsubscribed', 'heading').waitFor();

  await device.launchApp(agent, '/campaigns/new');
  await expect(device.getControl('Anne Vidal, Unsubscribed from your emails')).toBeVisible();
});
