import type { Touch } from './records.ts';
import { compareStrings } from './text.ts';

type TouchTime = Pick<Touch, 'localDate' | 'at'>;

export function compareTouchesNewestFirst(left: TouchTime, right: TouchTime): number {
  return compareStrings(right.localDate, left.localDate) || compareStrings(right.at, left.at);
}
