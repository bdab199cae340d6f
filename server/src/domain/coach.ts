import type { CalendarDate } from './dates.ts';
import type { Task } from './records.ts';
import type { Collection, Records } from './recordSet.ts';

export const DAILY_SUGGESTION_COUNT = 3;

export const SETUP_TITLES = [
  'coach.setupContacts',
  'coach.setupProperty',
  'coach.setupBuyer',
  'coach.setupLead',
] as const;

/** The `title` of a coach task, most important first. */
export const COACH_TITLES = [
  'coach.birthday',
  'coach.newMatch',
  'coach.thanks',
  'coach.stalledMandate',
  'coach.referral',
  ...SETUP_TITLES,
  'coach.behindPace',
  'coach.coolingSegment',
  'coach.findProspect',
] as const;

/** What an introduction led to, in the `outcome` parameter of `coach.thanks`. Most valuable first. */
export const INTRODUCTION_OUTCOMES = ['sale', 'mandate', 'contact'] as const;

export type SetupTitle = (typeof SETUP_TITLES)[number];
export type CoachTitle = (typeof COACH_TITLES)[number];
export type IntroductionOutcome = (typeof INTRODUCTION_OUTCOMES)[number];
export type CoachTask = Task & { title: CoachTitle };

/** A set-up step is fulfilled by the first record of its collection. */
const SETUP_COLLECTIONS: Partial<Record<CoachTitle, Collection>> = {
  'coach.setupContacts': 'contacts',
  'coach.setupProperty': 'properties',
  'coach.setupBuyer': 'buyers',
  'coach.setupLead': 'leads',
};

export function isCoachTask(task: Task): task is CoachTask {
  return task.kind === 'coach' && COACH_TITLES.some((title) => title === task.title);
}

export function isFulfilledSetupStep(records: Records, title: CoachTitle): boolean {
  const collection = SETUP_COLLECTIONS[title];
  return collection !== undefined && records[collection].size > 0;
}

/** An open task expires at the end of its day. A snoozed one stays from `dueAt` until it is handled. */
export function isCoachTaskDue(task: CoachTask, today: CalendarDate): boolean {
  if (task.status === 'snoozed') return task.dueAt <= today;
  return task.status === 'open' && task.scheduledAt === today;
}

export function compareCoachTitles(left: CoachTitle, right: CoachTitle): number {
  return COACH_TITLES.indexOf(left) - COACH_TITLES.indexOf(right);
}
