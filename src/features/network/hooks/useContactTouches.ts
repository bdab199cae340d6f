import { useMemo } from 'react';
import { useCollection } from '@/sync/hooks';
import type { Touch } from '@domain/records';
import { filterByField } from '@domain/recordSet';
import { compareTouchesNewestFirst } from '@domain/touches';

/** Returns the newest touch first. */
export function useContactTouches(contactId: string): Touch[] {
  const touches = useCollection('touches');
  return useMemo(
    () => filterByField(touches, 'contactId', contactId).sort(compareTouchesNewestFirst),
    [touches, contactId],
  );
}
