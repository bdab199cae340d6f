import { addDays, isWeekend, type CalendarDate } from './dates.ts';

const TARGET_CONTACTS_PER_DAY = 5;

interface CandidateDay {
  date: CalendarDate;
  offset: number;
  contactCount: number;
}

function selectDay(days: [CandidateDay, ...CandidateDay[]], maxOffset: number): CandidateDay {
  let leastLoadedDay = days[0];
  for (const day of days) {
    if (day.offset > maxOffset) break;
    if (day.contactCount < TARGET_CONTACTS_PER_DAY) return day;
    if (day.contactCount < leastLoadedDay.contactCount) leastLoadedDay = day;
  }
  return leastLoadedDay;
}

/**
 * Gives each item a due date at most `getMaxDayCount(item)` days away: today or a weekday, the earliest
 * with fewer than 5 contacts due, or else the least loaded. Items with the fewest days choose first, and
 * the result is in that order. `existingDueDates` are those of other contacts; past ones count as today.
 */
export function distributeDueDates<Item>(
  items: readonly Item[],
  getMaxDayCount: (item: Item) => number,
  existingDueDates: readonly CalendarDate[],
  today: CalendarDate,
): { item: Item; dueAt: CalendarDate }[] {
  const contactCounts = new Map<CalendarDate, number>();
  for (const dueDate of existingDueDates) {
    const date = dueDate < today ? today : dueDate;
    contactCounts.set(date, (contactCounts.get(date) ?? 0) + 1);
  }

  function createDay(offset: number): CandidateDay {
    const date = addDays(today, offset);
    return { date, offset, contactCount: contactCounts.get(date) ?? 0 };
  }

  const requests = items
    .map((item, index) => ({ item, index, maxOffset: getMaxDayCount(item) }))
    .sort((left, right) => left.maxOffset - right.maxOffset || left.index - right.index);
  const laterDays = Array.from({ length: requests.at(-1)?.maxOffset ?? 0 }, (_, index) =>
    createDay(index + 1),
  );
  const days: [CandidateDay, ...CandidateDay[]] = [
    createDay(0),
    ...laterDays.filter((day) => !isWeekend(day.date)),
  ];

  return requests.map(({ item, maxOffset }) => {
    const day = selectDay(days, maxOffset);
    day.contactCount += 1;
    return { item, dueAt: day.date };
  });
}
