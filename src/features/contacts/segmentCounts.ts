import type { Segment } from '@domain/records';

/** An empty segment has no entry. */
export type SegmentCounts = Partial<Record<Segment, number>>;

export function countBySegment(items: readonly { segment: Segment }[]): SegmentCounts {
  const counts: SegmentCounts = {};
  for (const { segment } of items) counts[segment] = (counts[segment] ?? 0) + 1;
  return counts;
}
