import { getCadenceDays, hasReminders } from './cadence.ts';
import { countDaysBetween, type CalendarDate } from './dates.ts';
import type { Contact, Property, Task } from './records.ts';
import { findRecord, type Records } from './recordSet.ts';
import { isTaskPending } from './sequences.ts';
import { compareStrings } from './text.ts';

interface DueTaskBase {
  /** The id of the contact, property or task row that the task comes from. */
  id: string;
  dueAt: CalendarDate;
}

/** An action for the agent. Cadence and pipeline tasks are derived; the others wrap a stored task. */
export type DueTask =
  | (DueTaskBase & { kind: 'cadence'; contact: Contact })
  | (DueTaskBase & { kind: 'pipeline'; contact: Contact | null; property: Property })
  | (DueTaskBase & { kind: Task['kind']; contact: Contact | null; property: Property | null; task: Task });

/** The groups of Today, in display order. */
export const TASK_GROUPS = ['cadence', 'pipeline', 'postsale', 'prospecting'] as const;

export type TaskGroup = (typeof TASK_GROUPS)[number];

export type TaskSources = Pick<Records, 'contacts' | 'properties' | 'tasks'>;

export function createCadenceTask(contact: Contact): DueTask {
  return { kind: 'cadence', id: contact.id, dueAt: contact.nextDueAt, contact };
}

export function createPipelineTask(records: TaskSources, property: Property, dueAt: CalendarDate): DueTask {
  return {
    kind: 'pipeline',
    id: property.id,
    dueAt,
    contact: findRecord(records.contacts, property.sellerId),
    property,
  };
}

export function wrapStoredTask(records: TaskSources, task: Task): DueTask {
  return {
    kind: task.kind,
    id: task.id,
    dueAt: task.dueAt,
    contact: findRecord(records.contacts, task.contactId),
    property: findRecord(records.properties, task.propertyId),
    task,
  };
}

function selectCadenceTasks(records: TaskSources, today: CalendarDate): DueTask[] {
  return [...records.contacts.values()]
    .filter((contact) => contact.nextDueAt <= today && hasReminders(contact))
    .map((contact) => ({
      contact,
      overdueRatio: countDaysBetween(contact.nextDueAt, today) / getCadenceDays(contact),
    }))
    .sort(
      (left, right) =>
        right.overdueRatio - left.overdueRatio || compareStrings(left.contact.name, right.contact.name),
    )
    .map(({ contact }) => createCadenceTask(contact));
}

function selectPipelineTasks(records: TaskSources, today: CalendarDate): DueTask[] {
  return [...records.properties.values()].flatMap((property) =>
    property.nextFollowUpAt !== null && property.nextFollowUpAt <= today
      ? [createPipelineTask(records, property, property.nextFollowUpAt)]
      : [],
  );
}

function selectLatestStepPerSequence(tasks: Task[]): Task[] {
  const latestTasks = new Map<string | null, Task>();
  for (const task of tasks) {
    const latestTask = latestTasks.get(task.sequenceId);
    if (!latestTask || task.scheduledAt > latestTask.scheduledAt) latestTasks.set(task.sequenceId, task);
  }
  return [...latestTasks.values()];
}

function sortContactableTasks(tasks: DueTask[]): DueTask[] {
  return tasks
    .filter((task) => task.contact?.consentStatus !== 'refused')
    .sort((left, right) => compareStrings(left.dueAt, right.dueAt) || compareStrings(left.id, right.id));
}

/** Returns the tasks due on or before `today`, most urgent first within each group. */
export function selectDueTasks(records: TaskSources, today: CalendarDate): Record<TaskGroup, DueTask[]> {
  const storedTasks = [...records.tasks.values()].filter(
    (task) => task.dueAt <= today && isTaskPending(task),
  );
  const postSaleTasks = storedTasks.filter((task) => task.kind === 'postsale');
  const prospectingTasks = selectLatestStepPerSequence(
    storedTasks.filter((task) => task.kind === 'prospecting'),
  );
  return {
    cadence: selectCadenceTasks(records, today),
    pipeline: sortContactableTasks(selectPipelineTasks(records, today)),
    postsale: sortContactableTasks(postSaleTasks.map((task) => wrapStoredTask(records, task))),
    prospecting: sortContactableTasks(prospectingTasks.map((task) => wrapStoredTask(records, task))),
  };
}
