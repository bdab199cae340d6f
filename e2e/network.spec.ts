import { getDateFromToday } from './support/agents';
import { expect, test } from './support/fixtures';

const LONG_PRESS_DURATION_MS = 1_000;

test('acceptance check 6: a contact without a phone number has a disabled WhatsApp button and the hint', async ({
  agent,
  device,
}) => {
  await agent.createContact({ name: 'Inès Roux', phoneE164: null });
  await device.launchApp(agent, '/network');

  await device.tapControl(/^Inès Roux/);

  await expect(device.getControl('WhatsApp')).toBeDisabled();
  await expect(device.getText('Add a phone number')).toBeVisible();
});

test('every field of a new contact reaches the server', async ({ agent, device }) => {
  const referrerContactId = await agent.createContact();
  await device.launchApp(agent, '/network');

  await device.tapControl('Add contact');
  await device.getField('Name').fill('Maëlle Garnier');
  await device.getField('Phone').fill('06.12.34.56.78');
  await device.getField('Email').fill('Maëlle <maelle@example.org>');
  await device.tapControl('Clients', 'radio');
  await device.tapControl(/^Change rhythm/);
  await device.tapControl('60 days', 'radio');
  await device.getField('Notes').fill('Moving in spring');
  await device.tapControl(/^Introduced by/);
  await device.tapControl(/^Marc Delorme/);
  await device.getField('Greeting name').fill('Maë');
  await device.tapControl(/^Birthday/);
  await device.tapControl('Feb', 'radio');
  await device.tapControl('29 February');
  await device.tapControl('Agreed', 'radio');
  await device.tapControl('Save contact');

  await expect
    .poll(() => agent.getRecords('contacts'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Maëlle Garnier',
        phoneE164: '+33612345678',
        email: 'maelle@example.org',
        segment: 'client',
        cadenceDays: 60,
        notes: 'Moving in spring',
        referrerContactId,
        greetingName: 'Maë',
        birthday: '02-29',
        consentStatus: 'granted',
        nextDueAt: getDateFromToday(0),
      }),
    );
});

test('a double tap on Save contact adds one contact', async ({ agent, device }) => {
  await device.launchApp(agent, '/network');
  await device.tapControl('Add contact');
  await device.getField('Name').fill('Maëlle Garnier');

  await device.getControl('Save contact').dblclick();

  await expect.poll(() => agent.getRecords('contacts')).toHaveLength(1);
});

test('an edit keeps a field that another device changed while the form was open', async ({
  agent,
  device,
}) => {
  const id = await agent.createContact();
  await device.launchApp(agent, `/contacts/${id}`);
  await device.tapControl('Edit');
  await device.getField('Email').fill('marc@example.org');
  await agent.pushMutations([
    { type: 'contact.update', input: { id, changes: { notes: 'Prefers mornings' } } },
  ]);

  await device.tapControl('Save contact');

  await expect
    .poll(() => agent.getRecords('contacts'))
    .toMatchObject([{ email: 'marc@example.org', notes: 'Prefers mornings' }]);
});

test('logging a touch restarts the cadence', async ({ agent, device }) => {
  await device.launchApp(agent, `/contacts/${await agent.createContact({ segment: 'partner' })}`);

  await device.tapControl('Log touch');
  await device.tapControl('Meeting', 'radio');
  await device.getField('Note').fill('Two sellers in spring');
  await device.tapControl('Save touch');

  await expect(device.getControl(/^Meeting, .*Two sellers in spring/)).toBeVisible();
  await expect.poll(() => agent.getRecords('contacts')).toMatchObject([{ nextDueAt: getDateFromToday(45) }]);
});

test('a long press selects several people to change their segment', async ({ agent, device }) => {
  await agent.createContacts([{ name: 'Anne Vidal' }, { name: 'Marc Vidal' }, { name: 'Paul Girard' }]);
  await device.launchApp(agent, '/network');

  await device.getControl(/^Anne Vidal/).click({ delay: LONG_PRESS_DURATION_MS });
  await device.tapControl(/^Marc Vidal/, 'checkbox');
  await device.tapControl('Change segment');
  await device.tapControl(/^Clients/);

  await expect
    .poll(async () =>
      Object.fromEntries((await agent.getRecords('contacts')).map(({ name, segment }) => [name, segment])),
    )
    .toEqual({ 'Anne Vidal': 'client', 'Marc Vidal': 'client', 'Paul Girard': 'partner' });
});

test('Back returns from a referrer to the person they introduced', async ({ agent, device }) => {
  const referrerContactId = await agent.createContact();
  await device.launchApp(
    agent,
    `/contacts/${await agent.createContact({ name: 'Anne Vidal', referrerContactId })}`,
  );
  await device.tapControl('Introduced by Marc Delorme');
  await device.getText('Introduced 1 person').waitFor();

  await device.tapControl('Back');

  await expect(device.getControl('Anne Vidal', 'heading')).toBeVisible();
});
