import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Session } from '@/session/SessionManager';
import { useSession } from '@/session/useSession';
import { useIsOnline } from '@/sync/hooks';
import { fetchCampaign } from '../api/campaignsApi';
import type { InitialDraft } from '../campaignForm';
import { readLocalDraft } from '../localDrafts';
import { getCampaignKey } from './useCampaignQueries';

async function loadDraft(
  { httpClient, queryClient, storage }: Session,
  id: string,
): Promise<InitialDraft | null> {
  const localDraft = await readLocalDraft(storage, id);
  if (localDraft) return { id, content: localDraft.content, localDraft };

  const campaign = await fetchCampaign(httpClient, id);
  const { status, segment, subject, body, excludedContactIds } = campaign;
  if (status === 'draft')
    return { id, content: { segment, subject, body, excludedContactIds }, localDraft: null };
  queryClient.setQueryData(getCampaignKey(id), campaign);
  return null;
}

/** Loads a draft once, preferring the phone's copy. The data is null for a campaign that has been sent. */
export function useInitialDraft(id: string): UseQueryResult<InitialDraft | null> {
  const session = useSession();
  const isOnline = useIsOnline();

  // The query stays enabled offline, for the phone's copy, so reconnecting does not repeat it by itself.
  useEffect(() => {
    if (!isOnline) return;
    void session.queryClient.refetchQueries({
      queryKey: ['campaignDraft', id],
      predicate: ({ state }) => state.status === 'error',
    });
  }, [session, id, isOnline]);

  return useQuery({
    queryKey: ['campaignDraft', id],
    queryFn: () => loadDraft(session, id),
    staleTime: Infinity,
    gcTime: 0,
  });
}
