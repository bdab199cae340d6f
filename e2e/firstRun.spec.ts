import { configureAddressBook } from './support/addressBook';
import { signInAgent } from './support/agents';
import { expect, test } from './support/fixtures';
import { selectTestLogin } from './support/testLogins';

/** The people in the fake address book, after merging its repeats. */
const PERSON_COUNT = 776;

/** Returns the subject of the new account. */
async function signInAsNewAgent(device) {
  await device.tapControl('Sign in or create an account');
  const request = device.page.waitForRequest('**/auth/session');
  await selectTestLogin(device, 'New agent');
  return (await request).postDataJSON().idToken.replace('dev:', '');
}

async function importEveryone(device, agent) {
  await device.launchApp(agent, '/import');
  await device.tapControl('Continue');
  await device.tapControl('Select all');
  await device.tapControl(`Import ${PERSON_COUNT} contacts`);
  await device.tapControl('Go to Today');
}

test('acceptance check 11: Import explains a denied permission and links to Settings', async ({
  agent,
  device,
}) => {
  await device.launchApp(agent);
  await configureAddressBook(device, { permission: 'blocked' });

  await device.tapControl('Import from my phone');

  await expect(device.getText('Keyfolk cannot see your contacts')).toBeVisible();
  await expect(device.getControl('Open Settings')).toBeVisible();
  await expect(device.getControl('Add a contact by hand')).toBeVisible();
});

test('a new agent signs in, imports, logs a WhatsApp touch and finds it on a second device', async ({
  device,
  secondDevice,
}) => {
  await device.page.goto('/');
  const subject = await signInAsNewAgent(device);
  await device.getField('Your name').fill('Maëlle Garnier');
  await device.tapControl('Continue');
  await device.getText('12 sales, one a month').waitFor();
  await device.tapControl('Continue');

  await device.tapControl('Import from my phone');
  await device.getText('You choose who comes in').waitFor();
  await device.tapControl('Continue');
  await device.getControl('Search your phone', 'searchbox').fill('alice perrin');
  await device.tapControl(/^Alice Perrin/, 'checkbox');
  await device.tapControl('Import 1 contact');
  await device.tapControl('Go to Today');

  await device.tapControl('WhatsApp: Alice Perrin');
  await device.tapControl('Yes, log it');
  expect(device.openedUrls).toEqual([expect.stringContaining('https://wa.me/33639981042?text=')]);
  const agent = await signInAgent(subject);
  await expect.poll(() => agent.getRecords('touches')).toMatchObject([{ channel: 'whatsapp' }]);

  await secondDevice.page.goto('/');
  await secondDevice.tapControl('Sign in or create an account');
  await selectTestLogin(secondDevice, `Maëlle Garnier, ${subject}`);
  await expect(secondDevice.getText('1 of 1 done')).toBeVisible();
});

test('importing the whole address book gives a Today that can be finished', async ({ agent, device }) => {
  await importEveryone(device, agent);
  const progressText = await device.getText(/^0 of \d+ done/).textContent();
  const dueCount = Number(/of (\d+)/.exec(progressText)[1]);

  // The count depends on how many weekdays the next 180 days hold.
  expect([6, 7]).toContain(dueCount);
  for (let doneCount = 0; doneCount < dueCount; doneCount += 1) {
    await device.getText(`${doneCount} of ${dueCount} done`).waitFor();
    await device
      .getControl(/^Done: /)
      .last()
      .tap();
  }

  await expect(device.getText('All done for today')).toBeVisible();
});

test('the server accepts the whole address book, and a second import adds nobody', async ({
  agent,
  device,
  secondDevice,
}) => {
  await importEveryone(device, agent);
  await expect.poll(async () => (await agent.getRecords('contacts')).length).toBe(PERSON_COUNT);

  await secondDevice.launchApp(agent, '/import');
  await secondDevice.tapControl('Continue');

  await expect(secondDevice.getText('Everyone here is already in your network.')).toBeVisible();
  await expect(secondDevice.getControl('Select all')).toBeHidden();
});

test('an unknown code from an invitation link can be corrected', async ({ agent: inviter, device }) => {
  await device.page.goto('/invite/UNKNOWN1');
  await signInAsNewAgent(device);
  await device.getText('We do not know this referral code').waitFor();

  await device.getField('Referral code').fill(inviter.profile.referralCode);
  await signInAsNewAgent(device);

  await expect(device.getText('Referral code applied.')).toBeVisible();
});

test('the privacy notice opens without a session and leads back to sign-in', async ({ device }) => {
  await device.page.goto('/privacy');
  await device.getText('Your network stays yours').waitFor();

  await device.tapControl('Back');

  await expect(device.getControl('Sign in or create an account')).toBeVisible();
});

test.describe('with a numeric region', () => {
  test.use({ locale: 'es-419' });

  test('a new agent can sign in', async ({ device }) => {
    await device.page.goto('/');

    await signInAsNewAgent(device);

    await expect(device.getField('Your name')).toBeVisible();
  });
});
