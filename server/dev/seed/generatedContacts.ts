import { DEFAULT_CADENCE_DAYS } from '../../src/domain/cadence.ts';
import { getWeekStart, isWeekend, type CalendarDate } from '../../src/domain/dates.ts';
import { SEGMENTS, type Channel, type Segment } from '../../src/domain/records.ts';
import { filterByField } from '../../src/domain/recordSet.ts';
import type { AccountBuilder } from './AccountBuilder.ts';
import { addContact, addTouch, type ContactSeed, type TouchSeed } from './contacts.ts';
import { FIRST_NAMES, LAST_NAMES } from './data/names.ts';
import { CONTACT_NOTES, TOUCH_NOTES } from './data/notes.ts';

const TOUCH_HISTORY_DAYS = 365;
const MAX_TOUCHES_PER_WEEK = 35;
const WEIGHTED_CHANNELS: Channel[] = ['whatsapp', 'whatsapp', 'whatsapp', 'call', 'call', 'email', 'meeting'];

/** In each segment, one generated contact in this many was last touched more than one cadence ago. */
const OFF_CADENCE_INTERVALS: Record<Segment, number> = {
  close: 12,
  client: 7,
  partner: 6,
  prospect: 2,
  wider: 6,
  team: 10,
  recruitment: 3,
};

interface GeneratedContact {
  id: string;
  segment: Segment;
  isOnCadence: boolean;
}

function generateUniqueName(builder: AccountBuilder): string {
  const name = `${builder.random.pickItem(FIRST_NAMES)} ${builder.random.pickItem(LAST_NAMES)}`;
  return filterByField(builder.records.contacts, 'name', name).length === 0
    ? name
    : generateUniqueName(builder);
}

function generateContact(builder: AccountBuilder, segment: Segment): ContactSeed {
  const { random } = builder;
  return {
    name: generateUniqueName(builder),
    segment,
    source: random.generateBoolean(70) ? 'import' : 'manual',
    notes: random.generateBoolean(70) ? random.pickItem(CONTACT_NOTES[segment]) : '',
    birthday: random.generateBoolean(25) ? builder.getDate(random.generateInteger(5, 355)).slice(5) : null,
    consentStatus: random.generateBoolean(40) ? 'granted' : 'unknown',
    ...(random.generateBoolean(12) ? { email: null } : {}),
  };
}

/** Returns touches on weekdays, about one cadence apart, newest first. */
function generateTouches(builder: AccountBuilder, { segment, isOnCadence }: GeneratedContact): TouchSeed[] {
  const { random } = builder;
  const cadenceDays = DEFAULT_CADENCE_DAYS[segment];
  const touches: TouchSeed[] = [];
  let daysAgo = isOnCadence
    ? random.generateInteger(1, cadenceDays - 3)
    : cadenceDays + random.generateInteger(5, 40);
  while (daysAgo <= TOUCH_HISTORY_DAYS) {
    while (isWeekend(builder.getDate(daysAgo))) daysAgo += 1;
    const note = random.generateBoolean(70) ? random.pickItem(TOUCH_NOTES[segment]) : '';
    touches.push({
      daysAgo,
      channel: random.pickItem(WEIGHTED_CHANNELS),
      note: touches.some((touch) => touch.note === note) ? '' : note,
      taskKind: random.generateBoolean(70) ? 'cadence' : null,
    });
    daysAgo += cadenceDays + random.generateInteger(-4, 14);
  }
  return touches;
}

function incrementWeekCount(countsByWeek: Map<CalendarDate, number>, date: CalendarDate): number {
  const weekStart = getWeekStart(date);
  const count = (countsByWeek.get(weekStart) ?? 0) + 1;
  countsByWeek.set(weekStart, count);
  return count;
}

function addSegmentContacts(
  builder: AccountBuilder,
  segment: Segment,
  segmentSize: number,
): GeneratedContact[] {
  const missingCount = segmentSize - filterByField(builder.records.contacts, 'segment', segment).length;
  return Array.from({ length: missingCount }, (_, index) => ({
    id: addContact(builder, generateContact(builder, segment)),
    segment,
    isOnCadence: (index + 1) % OFF_CADENCE_INTERVALS[segment] !== 0,
  }));
}

/** Adds contacts with a touch history until each segment has the size given in `segmentSizes`. */
export function fillSegments(builder: AccountBuilder, segmentSizes: Record<Segment, number>): void {
  // Touches consume a number of random values that depends on the weekday, so the contacts come first.
  const contacts = SEGMENTS.flatMap((segment) => addSegmentContacts(builder, segment, segmentSizes[segment]));

  const touchCounts = new Map<CalendarDate, number>();
  for (const touch of builder.records.touches.values()) incrementWeekCount(touchCounts, touch.localDate);
  for (const contact of contacts) {
    for (const touch of generateTouches(builder, contact)) {
      const touchCount = incrementWeekCount(touchCounts, builder.getDate(touch.daysAgo));
      if (touchCount <= MAX_TOUCHES_PER_WEEK) addTouch(builder, contact.id, touch);
    }
  }
}
