import { searchLeads, selectLeadSummaries } from '@/features/prospecting/leadSummaries';
import { applyTestMutations, createTestMutation, TEST_DATE } from '../../support/factories';
import { createLeadRecords } from '../pipeline/sellerRecords';

function getCurrentStep(records) {
  return selectLeadSummaries(records, TEST_DATE)[0].currentStep;
}

it('counts the sequence day from the start date', () => {
  expect(selectLeadSummaries(createLeadRecords({ startAt: '2026-12-24' }), TEST_DATE)).toMatchObject([
    { sequenceDay: 15 },
  ]);
});

it('makes the latest of several missed steps the current one', () => {
  expect(getCurrentStep(createLeadRecords({ startAt: '2026-12-26' })).title).toBe('prospecting.firstWeek');
});

it('keeps a snoozed step current, although the missed steps move with it', () => {
  const records = createLeadRecords({ startAt: '2026-12-30' });
  const mutation = createTestMutation('task.snooze', { id: getCurrentStep(records).id, dueAt: '2027-01-09' });

  expect(getCurrentStep(applyTestMutations(records, [mutation]))).toMatchObject({
    title: 'prospecting.firstWeek',
    dueAt: '2027-01-09',
  });
});

it('makes the next step current when none is due', () => {
  const records = createLeadRecords();
  const mutation = createTestMutation('task.skip', { id: getCurrentStep(records).id });

  expect(getCurrentStep(applyTestMutations(records, [mutation]))).toMatchObject({
    title: 'prospecting.checklist',
    dueAt: '2027-01-10',
  });
});

it('has no current step for a contact who refused', () => {
  expect(getCurrentStep(createLeadRecords({}, { consentStatus: 'refused' }))).toBeUndefined();
});

it.each([
  ['mail faure', 1],
  ['06 39 98', 1],
  ['garibaldi', 0],
])('searches name, phone and listing for %p', (query, expectedCount) => {
  expect(searchLeads(selectLeadSummaries(createLeadRecords(), TEST_DATE), query)).toHaveLength(expectedCount);
});
