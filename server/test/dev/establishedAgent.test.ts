import { describe, expect, it } from 'vitest';
import { AccountBuilder } from '../../dev/seed/AccountBuilder.ts';
import { addLoginRecords, LOGINS } from '../../dev/seed/accounts.ts';
import { calculateOnCadenceRate } from '../../src/domain/cadence.ts';
import { countDaysBetween } from '../../src/domain/dates.ts';
import { selectDueTasks } from '../../src/domain/dueTasks.ts';
import { STAGES } from '../../src/domain/records.ts';
import { COLLECTIONS } from '../../src/domain/recordSet.ts';
import { recordListsSchema } from '../../src/modules/sync/recordSchemas.ts';
import { createTestProfile, TEST_DATE } from '../support/factories.ts';

function buildRecords(today) {
  const builder = new AccountBuilder(createTestProfile(), `${today}T09:00:00.000Z`);
  addLoginRecords(builder, LOGINS[0]);
  return builder.records;
}

function listPeople({ contacts }) {
  return [...contacts.values()].map(({ name, email }) => ({ name, email }));
}

const expectedPeople = listPeople(buildRecords(TEST_DATE));

describe.each([
  ['a Monday that starts a month', '2027-02-01'],
  ['the Sunday that starts daylight saving', '2027-03-28'],
  ['a Saturday that starts a year', '2028-01-01'],
  ['a leap day', '2028-02-29'],
])('the established agent, seeded on %s', (_description, today) => {
  const records = buildRecords(today);
  const lists = Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, [...records[collection].values()]]),
  );
  const dueTasks = selectDueTasks(records, today);

  it('has the same people as on another day', () => {
    expect(listPeople(records)).toEqual(expectedPeople);
  });

  it('has records that satisfy the API schema', () => {
    expect(recordListsSchema.safeParse(lists).error).toBeUndefined();
  });

  it.each([
    ['cadence', { 'Antoine Berger': 12, 'Marc Delorme': 1, 'Inès Roux': 0 }],
    ['pipeline', { 'Olivier Blanc': 2, 'Claire Vasseur': 0 }],
    ['postsale', { 'Martine Gérard': 0 }],
    ['prospecting', { 'Bernard Faure': 1, 'Yasmine Haddad': 0 }],
  ])('has %s tasks with the overdue day counts %j', (group, expectedDayCounts) => {
    const dayCounts = dueTasks[group].map(({ contact, dueAt }) => [
      contact.name,
      countDaysBetween(dueAt, today),
    ]);

    expect(dayCounts).toEqual(Object.entries(expectedDayCounts));
  });

  it('has about 82% of the network on cadence', () => {
    expect(calculateOnCadenceRate(lists.contacts, today)).toBeCloseTo(0.82, 1);
  });

  it('has properties at every stage', () => {
    expect(new Set(lists.properties.map(({ stage }) => stage))).toEqual(new Set(STAGES));
  });
});
