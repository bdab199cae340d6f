import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCollection } from '@/sync/hooks';
import { buildAudience, type AudienceEntry } from '@domain/campaignAudience';
import type { Segment } from '@domain/records';
import { useUnsubscribedEmails } from './useCampaignQueries';

export interface Audience {
  entries: AudienceEntry[];
  unsubscribedQuery: UseQueryResult<string[]>;
}

/** Until the unsubscribed addresses have loaded, `entries` lists them as recipients. The server omits them anyway. */
export function useAudience(segment: Segment): Audience {
  const contacts = useCollection('contacts');
  const unsubscribedQuery = useUnsubscribedEmails();
  const entries = useMemo(
    () => buildAudience([...contacts.values()], segment, new Set(unsubscribedQuery.data)),
    [contacts, segment, unsubscribedQuery.data],
  );
  return { entries, unsubscribedQuery };
}
