import { screen } from '@testing-library/react-native';
import { createTestContact, createTestRecords } from '../../support/factories';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const SEARCH_LABEL = 'Search name, phone or notes';

const contacts = [
  createTestContact({
    name: 'Anne Vidal',
    segment: 'client',
    phoneE164: '+33612345678',
    nextDueAt: '2027-02-01',
  }),
  createTestContact({ name: 'Marc Vidal', segment: 'partner', nextDueAt: '2027-01-05' }),
];

function renderNetwork(path = '/network') {
  return renderApp({ path, records: createTestRecords({ contacts }) });
}

function renderFreeAccount(contactCount, path = '/network') {
  const lists = { contacts: Array.from({ length: contactCount }, () => createTestContact()) };
  return renderApp({ path, records: createTestRecords(lists, { plan: 'free', proUntil: null }) });
}

function getListedNames() {
  return screen.queryAllByText(/^\w+ Vidal$/).map((element) => element.props.children);
}

describe('list', () => {
  it('counts the contacts and those overdue', async () => {
    await renderNetwork();

    expect(screen.getByText('2 contacts · 1 overdue')).toBeOnTheScreen();
  });

  it('shows how late an overdue contact is', async () => {
    await renderNetwork();

    expect(screen.getByText('3 days late')).toBeOnTheScreen();
  });

  it('sorts by due date at first', async () => {
    await renderNetwork();

    expect(getListedNames()).toEqual(['Marc Vidal', 'Anne Vidal']);
  });

  it('brings the first name of a long list into view when sorted by name', async () => {
    const dueContacts = Array.from({ length: 100 }, () => createTestContact());
    await renderApp({
      path: '/network',
      records: createTestRecords({ contacts: [...dueContacts, ...contacts] }),
    });
    expect(screen.queryByText('Anne Vidal')).toBeNull();

    await pressControl('Sort and select');
    await pressControl('Sort by name', 'radio');

    expect(screen.getByText('Anne Vidal')).toBeOnTheScreen();
  });

  it('preselects the segment of the link', async () => {
    await renderNetwork('/network?segment=client');

    expect(getListedNames()).toEqual(['Anne Vidal']);
  });

  it('keeps the chosen segment after a visit to another tab', async () => {
    await renderNetwork();
    await pressControl('Clients, 1', 'radio');

    await pressControl('Today', 'tab');
    await pressControl('Network', 'tab');

    expect(getListedNames()).toEqual(['Anne Vidal']);
  });

  it('widens a search without results to all segments', async () => {
    await renderNetwork('/network?segment=client');
    await fillField(SEARCH_LABEL, 'marc');

    await pressControl('Search all segments');

    expect(getListedNames()).toEqual(['Marc Vidal']);
  });

  it('opens the form from an empty segment with that segment chosen', async () => {
    await renderNetwork('/network?segment=team');

    await pressControl('Add someone');

    expect(screen.getByRole('radio', { name: 'Team' })).toBeChecked();
  });
});

describe('selection', () => {
  async function deleteListedContacts() {
    await pressControl('Sort and select');
    await pressControl(/^Select several people/);
    await pressControl('Select all');
    await pressControl('Delete');
    await pressControl('Delete');
  }

  it('limits Select all to the listed segment', async () => {
    const app = await renderNetwork('/network?segment=client');

    await deleteListedContacts();

    expect(app.getRecords('contacts')).toMatchObject([{ name: 'Marc Vidal' }]);
  });

  it('restores every deleted contact with one Undo', async () => {
    await renderNetwork();
    await deleteListedContacts();

    await pressControl('Undo');

    expect(getListedNames()).toEqual(['Marc Vidal', 'Anne Vidal']);
  });
});

describe('free plan', () => {
  it.each([
    [74, '/contacts/new'],
    [75, '/paywall?reason=contactLimit'],
  ])('with %i contacts, Add contact opens %s', async (contactCount, expected) => {
    const app = await renderFreeAccount(contactCount);

    await pressControl('Add contact');

    expect(app.getPath()).toBe(expected);
  });

  it('says that contacts over the limit are kept', async () => {
    await renderFreeAccount(76);

    expect(screen.getByText(/You keep everyone/)).toBeOnTheScreen();
  });

  describe('saving a 76th contact', () => {
    async function saveContactAtLimit() {
      const app = await renderFreeAccount(75, '/contacts/new');
      await fillField('Name', 'Maëlle Garnier');
      await pressControl('Save contact');
      return app;
    }

    it('opens the Paywall', async () => {
      const app = await saveContactAtLimit();

      expect(app.getPath()).toBe('/paywall?reason=contactLimit');
    });

    it('keeps the form', async () => {
      await saveContactAtLimit();

      await pressControl('Close');

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maëlle Garnier');
    });
  });
});

describe('new contact form', () => {
  it('says that a phone number is too short', async () => {
    await renderNetwork('/contacts/new');
    await fillField('Phone', '06 39 98 12');

    await pressControl('Save contact');

    expect(screen.getByText(/This number is too short/)).toBeOnTheScreen();
  });

  it('names the contact who already has the typed number', async () => {
    await renderNetwork('/contacts/new');

    await fillField('Phone', '06 12 34 56 78');

    expect(screen.getByText('Anne Vidal has the same phone number.')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 2],
    ['Add anyway', 3],
  ])('answering %s for a duplicate leaves %i contacts', async (answer, expected) => {
    const app = await renderNetwork('/contacts/new');
    await fillField('Name', 'anne vidal');
    await fillField('Phone', '06 12 34 56 78');
    await pressControl('Save contact');

    await pressControl(answer);

    expect(app.getRecords('contacts')).toHaveLength(expected);
  });

  it('logs a touch on the Last spoke date', async () => {
    const app = await renderNetwork('/contacts/new');
    await fillField('Name', 'Maëlle Garnier');
    await pressControl('Last spoke, Optional');
    await pressControl('Monday 4 January 2027');

    await pressControl('Save contact');

    expect(app.getRecords('touches')).toMatchObject([{ localDate: '2027-01-04' }]);
  });

  it('asks before discarding typed text', async () => {
    await renderNetwork('/contacts/new');
    await fillField('Name', 'Maëlle Garnier');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
