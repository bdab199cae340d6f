import { describe, expect, it } from 'vitest';
import { selectDueTasks } from '../../src/domain/dueTasks.ts';
import {
  applyTestMutations,
  createContactMutation,
  createTestContact,
  createTestMutation,
  createTestProperty,
  createTestRecords,
  createTestTask,
  TEST_DATE,
} from '../support/factories.ts';
import { createLeadMutation, createTaskCompletionMutation } from '../support/mutationFactories.ts';

const NO_TASKS = { cadence: [], pipeline: [], postsale: [], prospecting: [] };

function getDueIds(records, group, today = '2027-01-08') {
  return selectDueTasks(records, today)[group].map((task) => task.id);
}

describe('cadence tasks', () => {
  it('are open when nextDueAt is today or earlier', () => {
    const contacts = [
      createTestContact({ id: 'yesterday', nextDueAt: '2027-01-07' }),
      createTestContact({ id: 'today', nextDueAt: '2027-01-08' }),
      createTestContact({ id: 'tomorrow', nextDueAt: '2027-01-09' }),
    ];

    expect(getDueIds(createTestRecords({ contacts }), 'cadence')).toEqual(['yesterday', 'today']);
  });

  it('are ordered by overdue days relative to the cadence', () => {
    const contacts = [
      createTestContact({ id: '30-of-180', segment: 'wider', nextDueAt: '2026-12-09' }),
      createTestContact({ id: '7-of-14', segment: 'prospect', nextDueAt: '2027-01-01' }),
    ];

    expect(getDueIds(createTestRecords({ contacts }), 'cadence')).toEqual(['7-of-14', '30-of-180']);
  });

  it('exclude a contact with paused reminders', () => {
    const contacts = [createTestContact({ remindersPaused: true })];

    expect(getDueIds(createTestRecords({ contacts }), 'cadence')).toEqual([]);
  });
});

describe('pipeline tasks', () => {
  it('list due follow-ups, oldest first', () => {
    const properties = [
      createTestProperty({ id: 'today', nextFollowUpAt: '2027-01-08' }),
      createTestProperty({ id: 'yesterday', nextFollowUpAt: '2027-01-07' }),
      createTestProperty({ id: 'tomorrow', nextFollowUpAt: '2027-01-09' }),
      createTestProperty({ id: 'lost', stage: 'lost', nextFollowUpAt: null }),
    ];

    expect(getDueIds(createTestRecords({ properties }), 'pipeline')).toEqual(['yesterday', 'today']);
  });
});

describe('stored tasks', () => {
  it('are due only while open or snoozed', () => {
    const tasks = ['open', 'snoozed', 'done', 'skipped'].map((status) =>
      createTestTask({ id: status, status }),
    );

    expect(getDueIds(createTestRecords({ tasks }), 'postsale')).toEqual(['open', 'snoozed']);
  });

  it('exclude coach tasks', () => {
    const tasks = [createTestTask({ kind: 'coach' })];

    expect(selectDueTasks(createTestRecords({ tasks }), TEST_DATE)).toEqual(NO_TASKS);
  });
});

describe('prospecting tasks', () => {
  const records = applyTestMutations(createTestRecords(), [
    createContactMutation({ id: 'seller', remindersPaused: true }),
    createLeadMutation({
      contactId: 'seller',
      taskIds: ['day0', 'day2', 'day7', 'day14', 'day30', 'day60', 'day90'],
    }),
    createTaskCompletionMutation({ id: 'day0' }),
  ]);
  const snoozedRecords = applyTestMutations(records, [
    createTestMutation('task.snooze', { id: 'day14', dueAt: '2027-01-25' }),
  ]);

  it('show only the latest of three missed steps', () => {
    expect(getDueIds(records, 'prospecting', '2027-01-22')).toEqual(['day14']);
  });

  it('show one step for each lead', () => {
    const twoLeadRecords = applyTestMutations(records, [createLeadMutation({ contactId: 'seller' })]);

    expect(getDueIds(twoLeadRecords, 'prospecting', '2027-01-22')).toHaveLength(2);
  });

  it('show no earlier step while the latest is snoozed', () => {
    expect(getDueIds(snoozedRecords, 'prospecting', '2027-01-24')).toEqual([]);
  });

  it('show the snoozed step on its new date', () => {
    expect(getDueIds(snoozedRecords, 'prospecting', '2027-01-25')).toEqual(['day14']);
  });
});

it('gives a contact who refused no task in any group', () => {
  const records = createTestRecords({
    contacts: [createTestContact({ id: 'seller', consentStatus: 'refused' })],
    properties: [createTestProperty({ sellerId: 'seller', nextFollowUpAt: TEST_DATE })],
    tasks: ['postsale', 'prospecting'].map((kind) => createTestTask({ kind, contactId: 'seller' })),
  });

  expect(selectDueTasks(records, TEST_DATE)).toEqual(NO_TASKS);
});
