import { countDaysBetween } from '../../src/domain/dates.ts';
import { selectSequenceTasks } from '../../src/domain/sequences.ts';
import type { AccountBuilder } from './AccountBuilder.ts';

/** Completes, on its due date, each step that was due more than `cutoffDaysAgo` days ago. */
export function completePastSteps(builder: AccountBuilder, sequenceId: string, cutoffDaysAgo: number): void {
  for (const { id, contactId, dueAt } of selectSequenceTasks(builder.records, sequenceId)) {
    const daysAgo = countDaysBetween(dueAt, builder.today);
    if (daysAgo <= cutoffDaysAgo) return;
    builder.applyRequest(daysAgo, {
      type: 'task.complete',
      input: {
        id,
        contactId,
        touchId: builder.random.generateId(),
        channel: builder.random.pickItem(['whatsapp', 'call']),
      },
    });
  }
}
