import { calculateGridStep, selectWeekLabels } from '@/features/stats/weeklyChartAxes';
import { addDays } from '@domain/dates';

function selectLabelDates(firstDate, weekCount) {
  const startDates = Array.from({ length: weekCount }, (_, index) => addDays(firstDate, index * 7));
  return selectWeekLabels(startDates).map((label) => label.date);
}

it.each([
  [1, 1],
  [7, 4],
  [40, 20],
  [41, 30],
  [950, 500],
])('draws a maximum of %i on a grid step of %i', (maxValue, expectedStep) => {
  expect(calculateGridStep(maxValue)).toBe(expectedStep);
});

it('labels each of a few weeks', () => {
  expect(selectLabelDates('2026-12-21', 3)).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
});

it('labels the first week of each month of twelve weeks', () => {
  expect(selectLabelDates('2026-10-19', 12)).toEqual([
    '2026-10-19',
    '2026-11-02',
    '2026-12-07',
    '2027-01-04',
  ]);
});

it('skips the label of a first month that has one week', () => {
  expect(selectLabelDates('2026-10-26', 12)).toEqual(['2026-11-02', '2026-12-07', '2027-01-04']);
});

it('labels every other month of a long period', () => {
  expect(selectLabelDates('2027-01-04', 30)).toEqual([
    '2027-01-04',
    '2027-03-01',
    '2027-05-03',
    '2027-07-05',
  ]);
});
