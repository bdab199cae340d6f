import { MS_PER_DAY } from '../server/src/domain/dates';
import { createAgent, FREE_PLAN, signInAgent } from './support/agents';
import { expect, test } from './support/fixtures';
import { selectTestLogin } from './support/testLogins';

function createNumberedContacts(agent, contactCount) {
  return agent.createContacts(
    Array.from({ length: contactCount }, (_, index) => ({ name: `Contact ${index}` })),
  );
}

/** Starts and ends on the Network tab. */
async function addContact(device, name) {
  await device.tapControl('Add contact');
  await device.getField('Name').fill(name);
  await device.tapControl('Save contact');
  await device.getControl('Add contact').waitFor();
}

async function purchasePro(device) {
  await device.tapControl('Continue with Pro');
  await device.getText('Welcome to Pro').waitFor();
  await device.tapControl('Continue');
}

async function signUpWithReferralCode(device, referralCode) {
  await device.page.goto('/');
  await device.tapControl('I have a referral code');
  await device.getField('Referral code').fill(referralCode);
  await device.tapControl('Sign in or create an account');
  const signInRequest = device.page.waitForRequest('**/auth/session');
  await selectTestLogin(device, 'New agent');
  await device.getField('Your name').fill('Julien Morel');
  await device.tapControl('Continue');
  await device.getField('Yearly commission target').waitFor();
  await device.tapControl('Continue');
  await device.tapControl('Skip for now');
  await device.getText('Hello, Julien').waitFor();
  return signInAgent((await signInRequest).postDataJSON().idToken.replace('dev:', ''));
}

test('acceptance check 1: Add at 75 contacts on the free plan opens the Paywall and saves no 76th', async ({
  device,
}) => {
  const agent = await createAgent(FREE_PLAN);
  await createNumberedContacts(agent, 74);
  await device.launchApp(agent, '/network');
  await addContact(device, 'Maëlle Garnier');

  await device.tapControl('Add contact');

  await expect(device.getText('Your network has outgrown 75 contacts')).toBeVisible();
  await expect(device.getField('Name')).toBeHidden();
  await expect.poll(() => agent.getRecords('contacts')).toHaveLength(75);
});

test('acceptance check 7: a referral code gives a 30-day trial, and the first purchase gives the inviter 30 days', async ({
  device,
}) => {
  const inviter = await createAgent({ proUntil: '2100-01-01T00:00:00.000Z' });

  const invitee = await signUpWithReferralCode(device, inviter.profile.referralCode);

  expect((Date.parse(invitee.profile.trialEndsAt) - Date.now()) / MS_PER_DAY).toBeCloseTo(30, 1);

  await device.tapControl('More', 'tab');
  await device.tapControl('See plans');
  await purchasePro(device);

  expect((await inviter.getProfile()).proUntil).toBe('2100-01-31T00:00:00.000Z');
});

test('a change made offline during the trial and refused after it succeeds on Retry after an upgrade', async ({
  agent,
  device,
}) => {
  await createNumberedContacts(agent, 75);
  await device.launchApp(agent, '/network');
  await device.getControl('Add contact').waitFor();
  await device.setOffline(true);
  await addContact(device, 'Maëlle Garnier');
  await agent.overrideProfile(FREE_PLAN);
  await device.setOffline(false);
  await device.tapControl('Review');
  await expect(device.getText('Maëlle Garnier')).toBeVisible();
  await device.tapControl('See plans');
  await purchasePro(device);

  await device.tapControl('Retry');

  await expect
    .poll(() => agent.getRecords('contacts'))
    .toContainEqual(expect.objectContaining({ name: 'Maëlle Garnier' }));
});

test('a purchase from a locked module returns to that module, unlocked', async ({ device }) => {
  await device.launchApp(await createAgent(FREE_PLAN), '/simulator');
  await device.tapControl('See plans');
  await device.getText('Know what your target takes').waitFor();

  await purchasePro(device);

  await expect(device.getControl('Simulator', 'heading')).toBeVisible();
  await expect(device.getText('Included in Pro')).toBeHidden();
});

test('a receipt that could not be posted is applied at the next launch', async ({ agent, device }) => {
  await device.page.route('**/billing/receipt', (route) => route.abort(), { times: 1 });
  await device.launchApp(agent, '/paywall');
  await device.tapControl('Continue with Pro');
  await device.getText('Your purchase is saved.').waitFor();

  await device.page.goto('/plan');

  await expect(device.getText('Pro plan')).toBeVisible();
});
