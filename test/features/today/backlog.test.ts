import { buildBacklogSpreadRequests } from '@/features/today/backlog';
import { selectDueTasks } from '@domain/dueTasks';
import { createTestContact, createTestRecords, TEST_DATE } from '../../support/factories';

function createDueContacts(count) {
  return Array.from({ length: count }, () => createTestContact());
}

/** Returns the new due date of each moved contact, by id. */
function spreadContacts(contacts) {
  const records = createTestRecords({ contacts });
  const { cadence } = selectDueTasks(records, TEST_DATE);
  const requests = buildBacklogSpreadRequests(cadence, records.contacts, TEST_DATE);
  return new Map(requests.map(({ input }) => [input.id, input.dueAt]));
}

it('moves none of 20 tasks', () => {
  expect(spreadContacts(createDueContacts(20)).size).toBe(0);
});

it('moves 16 of 21 tasks', () => {
  expect(spreadContacts(createDueContacts(21)).size).toBe(16);
});

it('skips the weekend', () => {
  const dueDates = new Set(spreadContacts(createDueContacts(21)).values());

  expect([...dueDates]).toEqual(['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14']);
});

it('keeps the most overdue contact on Today', () => {
  const overdueContact = createTestContact({ nextDueAt: '2026-12-01' });

  expect(spreadContacts([...createDueContacts(20), overdueContact]).has(overdueContact.id)).toBe(false);
});

it('moves nothing when the next two weeks are as full as today', () => {
  const contacts = createDueContacts(330);
  const dueDates = spreadContacts(contacts);
  const rescheduledContacts = contacts.map((contact) => ({
    ...contact,
    nextDueAt: dueDates.get(contact.id) ?? TEST_DATE,
  }));

  expect(spreadContacts([...rescheduledContacts, ...createDueContacts(3)]).size).toBe(0);
});
