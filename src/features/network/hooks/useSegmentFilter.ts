import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { parseSegment, type SegmentFilter } from '../contactList';

/** Keeps the filter in the route's `segment` parameter, so that other screens can link to a segment. */
export function useSegmentFilter(): [SegmentFilter, (filter: SegmentFilter) => void] {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  // A tab press clears the route's parameters, and must not reset the filter.
  const [lastSegment, setLastSegment] = useState(segment);
  if (segment !== undefined && segment !== lastSegment) setLastSegment(segment);
  return [parseSegment(lastSegment) ?? 'all', (filter) => router.setParams({ segment: filter })];
}
