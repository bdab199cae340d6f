import { useLocalSearchParams } from 'expo-router';
import { useRecordsSelector } from '@/sync/hooks';
import type { Contact } from '@domain/records';
import { findRecord } from '@domain/recordSet';

/** Returns the contact of the route's `id` parameter, or null when it does not exist. */
export function useRouteContact(): Contact | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRecordsSelector((records) => findRecord(records.contacts, id));
}
