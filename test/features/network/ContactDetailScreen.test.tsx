import { screen } from '@testing-library/react-native';
import { addDays } from '@domain/dates';
import { createTestContact, createTestRecords, createTestTouch, TEST_DATE } from '../../support/factories';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const contact = createTestContact({
  lastTouchAt: '2027-01-04T09:00:00.000Z',
  lastTouchDate: '2027-01-04',
  nextDueAt: '2027-02-18',
});
const touch = createTestTouch({ contactId: contact.id, at: contact.lastTouchAt, localDate: '2027-01-04' });

async function renderContact({ fields, touches = [touch], profile } = {}) {
  const records = createTestRecords({ contacts: [{ ...contact, ...fields }], touches }, profile);
  const app = await renderApp({ path: '/network', records });
  await pressControl(/^Marc Delorme/);
  return app;
}

it.each(['', '/edit', '/history'])(
  'shows the missing-record state at /contacts/unknown%s',
  async (suffix) => {
    await renderApp({ path: `/contacts/unknown${suffix}` });

    expect(screen.getByText('This contact no longer exists')).toBeOnTheScreen();
  },
);

describe('outreach', () => {
  it('opens the dialler', async () => {
    const app = await renderContact({ touches: [] });

    await pressControl('Call');

    expect(app.services.links.openUrl).toHaveBeenCalledWith('tel:+33639984127');
  });

  it('disables the four message buttons of a contact who refused', async () => {
    await renderContact({ fields: { email: 'marc@example.org', consentStatus: 'refused' } });

    expect(
      screen.getAllByRole('button', { name: /^(WhatsApp|Call|Email|AI draft)$/, disabled: true }),
    ).toHaveLength(4);
  });

  it('enables WhatsApp after a number is added through the hint', async () => {
    await renderContact({ fields: { phoneE164: null } });

    await pressControl('Add a phone number');
    await fillField('Phone', '06 12 34 56 78');
    await pressControl('Save contact');

    expect(screen.getByRole('button', { name: 'WhatsApp' })).toBeEnabled();
  });

  it('records consent with its date', async () => {
    await renderContact();

    await pressControl('Not asked yet, Consent');
    await pressControl('Agreed to be contacted', 'radio');

    expect(
      screen.getByRole('button', { name: 'Agreed to be contacted, Consent · 8 Jan 2027' }),
    ).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  async function saveCadence(dayCountText) {
    await pressControl('Rhythm, 45 days');
    await fillField('Or any number of days', dayCountText);
    await pressControl('Save rhythm');
  }

  it('counts a custom cadence from the latest touch', async () => {
    const app = await renderContact();

    await saveCadence('10');

    expect(app.getRecords('contacts')).toMatchObject([{ cadenceDays: 10, nextDueAt: '2027-01-14' }]);
  });

  it('rejects a cadence of zero days', async () => {
    await renderContact();

    await saveCadence('0');

    expect(screen.getByText('Enter 1 or more.')).toBeOnTheScreen();
  });

  it('returns to the default cadence of the segment', async () => {
    const app = await renderContact({ fields: { cadenceDays: 10 } });

    await pressControl('Rhythm, 10 days');
    await pressControl(/^Every 45 days/, 'radio');

    expect(app.getRecords('contacts')).toMatchObject([{ cadenceDays: null }]);
  });

  it('moves the due date', async () => {
    const app = await renderContact();

    await pressControl('Next due, 18 Feb');
    await pressControl('Monday 22 February 2027');

    expect(app.getRecords('contacts')).toMatchObject([{ nextDueAt: '2027-02-22' }]);
  });

  it('pauses from the menu', async () => {
    const app = await renderContact();

    await pressControl('More actions');
    await pressControl('Pause reminders');

    expect(app.getRecords('contacts')).toMatchObject([{ remindersPaused: true }]);
  });

  it('resumes from the banner', async () => {
    const app = await renderContact({ fields: { remindersPaused: true } });

    await pressControl('Resume');

    expect(app.getRecords('contacts')).toMatchObject([{ remindersPaused: false }]);
  });
});

describe('touches', () => {
  it('counts the cadence from the date of a backdated touch', async () => {
    const app = await renderContact();

    await pressControl('Log touch');
    await pressControl('When, 8 Jan 2027');
    await pressControl('Wednesday 6 January 2027');
    await pressControl('Save touch');

    expect(app.getRecords('contacts')).toMatchObject([{ nextDueAt: '2027-02-20' }]);
  });

  it('sets the next date chosen with a touch', async () => {
    const app = await renderContact();

    await pressControl('Log touch');
    await pressControl('Next reminder, 22 Feb 2027');
    await pressControl('Monday 1 February 2027');
    await pressControl('Save touch');

    expect(app.getRecords('contacts')).toMatchObject([{ nextDueAt: '2027-02-01' }]);
  });

  it('edits the note of a touch', async () => {
    const app = await renderContact();

    await pressControl('Call, 4 Jan');
    await fillField('Note', 'Selling in spring');
    await pressControl('Save touch');

    expect(app.getRecords('touches')).toMatchObject([{ note: 'Selling in spring' }]);
  });

  it('makes the contact due today when the only touch is deleted', async () => {
    await renderContact();

    await pressControl('Call, 4 Jan');
    await pressControl('Delete touch');

    expect(screen.getByRole('button', { name: 'Next due, Today' })).toBeOnTheScreen();
  });

  describe('with 300 touches', () => {
    const touches = Array.from({ length: 300 }, (_, index) =>
      createTestTouch({
        contactId: contact.id,
        localDate: addDays(TEST_DATE, index - 300),
        note: `Note ${index + 1}`,
      }),
    );

    it('shows the five latest, newest first', async () => {
      await renderContact({ touches });

      const notes = screen.getAllByText(/^Note \d+$/).map((element) => element.props.children);

      expect(notes).toEqual(['Note 300', 'Note 299', 'Note 298', 'Note 297', 'Note 296']);
    });

    it('shows older touches on the history screen', async () => {
      await renderContact({ touches });

      await pressControl('Show all 300');

      expect(screen.getByText('Note 295')).toBeOnTheScreen();
    });
  });
});

describe('menu', () => {
  it.each([
    ['Add a property', `/properties/new?sellerId=${contact.id}`],
    ['Add as a buyer', `/buyers/new?contactId=${contact.id}`],
  ])('%s opens the form for this contact', async (label, expected) => {
    const app = await renderContact();

    await pressControl('More actions');
    await pressControl(label);

    expect(app.getPath()).toBe(expected);
  });

  it.each([
    ['Add a property', '/paywall?reason=pipeline'],
    ['Add as a buyer', '/paywall?reason=buyers'],
  ])('%s opens the Paywall on the free plan', async (label, expected) => {
    const app = await renderContact({ profile: { plan: 'free', proUntil: null } });

    await pressControl('More actions');
    await pressControl(label);

    expect(app.getPath()).toBe(expected);
  });

  it('says what a deletion erases', async () => {
    await renderContact();

    await pressControl('More actions');
    await pressControl('Delete contact');

    expect(screen.getByText('1 touch is erased')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 1],
    ['Delete', 0],
  ])('answering %s to a deletion leaves %i contacts', async (answer, expected) => {
    const app = await renderContact();
    await pressControl('More actions');
    await pressControl('Delete contact');

    await pressControl(answer);

    expect(app.getRecords('contacts')).toHaveLength(expected);
  });
});
