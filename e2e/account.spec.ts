import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

function listStorageKeys(device, agent) {
  return device.page.evaluate(
    (userId) => Object.keys(localStorage).filter((key) => key.includes(userId)),
    agent.profile.id,
  );
}

test('a profile edit reaches the account', async ({ agent, device }) => {
  await device.launchApp(agent, '/more');

  await device.tapControl('Edit profile');
  await device.getField('Email signature').fill('Independent agent, Annecy');
  await device.getField('Yearly commission target').fill('90k');
  await device.tapControl('Save');

  await expect(device.getText('30 contacts a month')).toBeVisible();
  await expect
    .poll(() => agent.getProfile())
    .toMatchObject({ emailSignature: 'Independent agent, Annecy', yearlyTarget: 90_000 });
});

test('the chosen language survives a restart', async ({ agent, device }) => {
  await device.launchApp(agent, '/settings');
  await device.tapControl('Language, Automatic');
  await device.tapControl('Français', 'radio');
  await device.getControl('Langue, Français').waitFor();

  await device.page.reload();

  await expect(device.getControl('Réglages', 'heading')).toBeVisible();
});

test('the export file holds the contacts of the account', async ({ agent, device }) => {
  await agent.createContact({ name: 'Hélène Lecœur', notes: 'Prefers mornings' });
  await device.launchApp(agent, '/more');
  const download = device.page.waitForEvent('download');

  await device.tapControl('Export my data');
  await device.tapControl('Save or share the file');

  const { contacts } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(contacts).toMatchObject([{ name: 'Hélène Lecœur', notes: 'Prefers mornings' }]);
});

test('a tap on a reminder leads from another screen to Today', async ({ agent, device }) => {
  await agent.createContact();
  await device.launchApp(agent, '/more');
  await device.tapControl('Daily reminder, Off');
  await device.tapControl('Remind me each day', 'switch');
  await device.page.waitForFunction(() => keyfolkServices.reminders.scheduledReminders.length > 0);

  await device.page.evaluate(() => {
    const { reminders } = keyfolkServices;
    reminders.emitTap(reminders.scheduledReminders[0].path);
  });

  await expect(device.getControl('Done: Marc Delorme')).toBeVisible();
});

test('signing out revokes the session and wipes the phone', async ({ agent, device }) => {
  await device.launchApp(agent, '/more');

  await device.tapControl('Sign out');
  await device.getText('Sign out?').waitFor();
  await device.tapControl('Sign out');

  await expect(device.page).toHaveURL(/sign-in/);
  await expect.poll(() => listStorageKeys(device, agent)).toEqual([]);
  await expect.poll(() => agent.getProfile().catch(String)).toMatch('unauthorized');
});

test('deleting the account wipes the phone and signs out the other one', async ({
  agent,
  device,
  secondDevice,
}) => {
  await secondDevice.launchApp(agent, '/unsynced-changes');
  await secondDevice.getText('All changes saved').waitFor();
  await device.launchApp(agent, '/more');

  await device.tapControl('Delete account');
  await device.tapControl('I understand that this cannot be undone', 'checkbox');
  await device.tapControl('Delete my account');

  await expect(device.getText('Your account has been deleted.')).toBeVisible();
  expect(await listStorageKeys(device, agent)).toEqual([]);
  await secondDevice.tapControl('Sync now');
  await expect(secondDevice.page).toHaveURL(/sign-in/);
});
