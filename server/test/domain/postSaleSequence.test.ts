import { describe, expect, it } from 'vitest';
import {
  applyTestMutations,
  createContactMutation,
  createTestMutation,
  createTestRecords,
} from '../support/factories.ts';
import {
  createPropertyMutation,
  createSaleMutation,
  createTaskCompletionMutation,
} from '../support/mutationFactories.ts';

const sale = createSaleMutation({
  id: 'flat',
  sequenceId: 'sequence',
  taskIds: ['day7', 'day14', 'anniversary'],
});

function applyToAgreement(mutations, segment = 'prospect') {
  return applyTestMutations(createTestRecords(), [
    createContactMutation({ id: 'seller', segment }),
    createPropertyMutation({ id: 'flat', sellerId: 'seller', stage: 'agreement' }),
    ...mutations,
  ]);
}

function getTaskValues(records, field) {
  return [...records.tasks.values()].map((task) => task[field]);
}

describe('property.markSold', () => {
  it.each([
    ['2027-03-01', ['2027-03-08', '2027-03-15', '2028-03-01']],
    ['2028-03-01', ['2028-03-08', '2028-03-15', '2029-03-01']],
    ['2028-02-29', ['2028-03-07', '2028-03-14', '2029-02-28']],
  ])('on %s creates tasks due on %j', (soldAt, expectedDates) => {
    const records = applyToAgreement([createSaleMutation({ id: 'flat', soldAt })]);

    expect(getTaskValues(records, 'dueAt')).toEqual(expectedDates);
  });

  it('creates the satisfaction, referral and anniversary steps in order', () => {
    expect(getTaskValues(applyToAgreement([sale]), 'title')).toEqual([
      'postsale.satisfaction',
      'postsale.referral',
      'postsale.anniversary',
    ]);
  });

  it('records the sale without a follow-up', () => {
    expect(applyToAgreement([sale]).properties.get('flat')).toMatchObject({
      stage: 'sold',
      soldAt: '2027-01-08',
      commissionAmount: 5_000,
      nextFollowUpAt: null,
    });
  });

  it.each([
    [30, 'open', '2026-12-02'],
    [31, 'skipped', '2026-12-01'],
  ])('creates a step that is %i days past as %s', (_dayCount, expectedStatus, soldAt) => {
    const records = applyToAgreement([createSaleMutation({ id: 'flat', soldAt })]);

    expect(getTaskValues(records, 'status')).toEqual([expectedStatus, 'open', 'open']);
  });

  it.each([
    ['prospect', 'client'],
    ['wider', 'client'],
    ['close', 'close'],
    ['partner', 'partner'],
  ])('leaves a %s seller in the %s segment', (segment, expectedSegment) => {
    expect(applyToAgreement([sale], segment).contacts.get('seller').segment).toBe(expectedSegment);
  });
});

describe('a second property.markSold', () => {
  const correction = createSaleMutation({ id: 'flat', soldAt: '2027-01-10' });

  it('keeps one sequence', () => {
    expect([...applyToAgreement([sale, correction]).sequences.keys()]).toEqual(['sequence']);
  });

  it('moves the three tasks to the corrected date', () => {
    expect(getTaskValues(applyToAgreement([sale, correction]), 'dueAt')).toEqual([
      '2027-01-17',
      '2027-01-24',
      '2028-01-10',
    ]);
  });

  it('keeps a completed step completed', () => {
    const records = applyToAgreement([sale, createTaskCompletionMutation({ id: 'day7' }), correction]);

    expect(getTaskValues(records, 'status')).toEqual(['done', 'open', 'open']);
  });

  it('does not restart the sequence of a deleted seller', () => {
    const records = applyToAgreement([
      sale,
      createTestMutation('contact.delete', { id: 'seller' }),
      correction,
    ]);

    expect(records.tasks.size).toBe(0);
  });
});

describe('leaving sold', () => {
  const reversal = createTestMutation('property.changeStage', { id: 'flat', stage: 'mandate' });

  it('stops the sequence', () => {
    expect(applyToAgreement([sale, reversal]).sequences.get('sequence').status).toBe('stopped');
  });

  it('clears the date and the commission', () => {
    expect(applyToAgreement([sale, reversal]).properties.get('flat')).toMatchObject({
      soldAt: null,
      commissionAmount: null,
    });
  });

  it('leaves only the tasks of a later sale open', () => {
    const records = applyToAgreement([sale, reversal, createSaleMutation({ id: 'flat' })]);

    expect(getTaskValues(records, 'status')).toEqual([
      'skipped',
      'skipped',
      'skipped',
      'open',
      'open',
      'open',
    ]);
  });
});

describe('post-sale tasks', () => {
  it('stay open when a later step is completed', () => {
    const records = applyToAgreement([sale, createTaskCompletionMutation({ id: 'day14' })]);

    expect(getTaskValues(records, 'status')).toEqual(['open', 'done', 'open']);
  });

  it('are snoozed one at a time', () => {
    const records = applyToAgreement([
      sale,
      createTestMutation('task.snooze', { id: 'day7', dueAt: '2027-02-01' }),
    ]);

    expect(getTaskValues(records, 'dueAt')).toEqual(['2027-02-01', '2027-01-22', '2028-01-08']);
  });

  it('follow a change of seller', () => {
    const records = applyToAgreement([
      sale,
      createContactMutation({ id: 'heir' }),
      createTestMutation('property.update', { id: 'flat', changes: { sellerId: 'heir' } }),
    ]);

    expect(getTaskValues(records, 'contactId')).toEqual(['heir', 'heir', 'heir']);
  });

  it('end the sequence when none is pending', () => {
    const records = applyToAgreement([
      sale,
      createTaskCompletionMutation({ id: 'day7' }),
      createTestMutation('task.skip', { id: 'day14' }),
      createTaskCompletionMutation({ id: 'anniversary' }),
    ]);

    expect(records.sequences.get('sequence').status).toBe('done');
  });
});
