import {
  calculateDayProgress,
  countWeekAheadTasks,
  summarizeDayActivity,
} from '@/features/today/todaySummary';
import { selectDueTasks, TASK_GROUPS } from '@domain/dueTasks';
import {
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTask,
  createTestTouch,
  TEST_DATE,
} from '../../support/factories';

describe('summarizeDayActivity', () => {
  function summarizeTouches(...touchFields) {
    const { touches } = createTestRecords({ touches: touchFields.map(createTestTouch) });
    return summarizeDayActivity(touches, TEST_DATE);
  }

  it('counts a person touched twice once', () => {
    expect(summarizeTouches({ contactId: 'marc' }, { contactId: 'marc' }).contactCountToday).toBe(1);
  });

  it('starts the week on Monday', () => {
    const activity = summarizeTouches({ localDate: '2027-01-03' }, { localDate: '2027-01-04' });

    expect(activity.contactCountThisWeek).toBe(1);
  });

  it.each([
    ['a touch without a task', { taskKind: null }],
    ['a coach suggestion', { taskKind: 'coach' }],
    ['a task of yesterday', { taskKind: 'cadence', localDate: '2027-01-07' }],
  ])('does not count %s as completed', (_description, touchFields) => {
    expect(summarizeTouches(touchFields).completedContactIds.size).toBe(0);
  });
});

describe('calculateDayProgress', () => {
  function calculateProgress(lists) {
    const records = createTestRecords(lists);
    const { completedContactIds } = summarizeDayActivity(records.touches, TEST_DATE);
    return calculateDayProgress(
      Object.values(selectDueTasks(records, TEST_DATE)).flat(),
      completedContactIds,
    );
  }

  const dueSeller = createTestContact({ id: 'marc' });
  const touchedSeller = { ...dueSeller, nextDueAt: '2027-02-22' };
  const dueProperty = createTestProperty({ sellerId: 'marc', nextFollowUpAt: TEST_DATE });
  const cadenceTouch = createTestTouch({ contactId: 'marc', taskKind: 'cadence' });
  const pipelineTouch = createTestTouch({ contactId: 'marc', taskKind: 'pipeline' });

  it('counts a person due in two groups once', () => {
    const progress = calculateProgress({ contacts: [dueSeller], properties: [dueProperty] });

    expect(progress).toEqual({ doneCount: 0, remainingCount: 1 });
  });

  it('keeps a person remaining until their last task is done', () => {
    const progress = calculateProgress({
      contacts: [touchedSeller],
      properties: [dueProperty],
      touches: [cadenceTouch],
    });

    expect(progress).toEqual({ doneCount: 0, remainingCount: 1 });
  });

  it.each([
    ['one touch', [pipelineTouch]],
    ['two touches', [cadenceTouch, pipelineTouch]],
  ])('keeps the total when a person’s two tasks are completed by %s', (_description, touches) => {
    expect(calculateProgress({ contacts: [touchedSeller], touches })).toEqual({
      doneCount: 1,
      remainingCount: 0,
    });
  });

  it('counts each property without a seller', () => {
    const properties = Array.from({ length: 2 }, () => createTestProperty({ nextFollowUpAt: TEST_DATE }));

    expect(calculateProgress({ properties }).remainingCount).toBe(2);
  });
});

describe('countWeekAheadTasks', () => {
  function getTaskCounts(lists, groups = TASK_GROUPS) {
    return countWeekAheadTasks(createTestRecords(lists), groups, TEST_DATE).map((day) => day.taskCount);
  }

  it('covers tomorrow to the seventh day', () => {
    const dueDates = ['2027-01-08', '2027-01-09', '2027-01-15', '2027-01-16'];
    const contacts = dueDates.map((nextDueAt) => createTestContact({ nextDueAt }));

    expect(getTaskCounts({ contacts })).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it('counts each prospecting step on its own day', () => {
    const tasks = ['2027-01-10', '2027-01-15'].map((dueAt) =>
      createTestTask({ kind: 'prospecting', sequenceId: 'sequence', scheduledAt: dueAt, dueAt }),
    );

    expect(getTaskCounts({ tasks })).toEqual([0, 1, 0, 0, 0, 0, 1]);
  });

  it('omits the groups that the plan lacks', () => {
    const lists = {
      contacts: [createTestContact({ nextDueAt: '2027-01-09' })],
      properties: [createTestProperty({ nextFollowUpAt: '2027-01-11' })],
    };

    expect(getTaskCounts(lists, ['cadence'])).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });
});
