import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Session } from '@/session/SessionManager';
import { useSession } from '@/session/useSession';
import { useIsOnline } from '@/sync/hooks';
import {
  fetchCampaign,
  fetchCampaigns,
  fetchUnsubscribedEmails,
  type Campaign,
  type CampaignDetail,
} from '../api/campaignsApi';
import { buildCampaignListItems } from '../campaignListItems';
import { readLocalDrafts, type LocalDraft } from '../localDrafts';

const POLL_INTERVAL_MS = 1_500;
/** The detail lists every recipient, so a large campaign is polled less often. */
const POLL_INTERVAL_PER_RECIPIENT_MS = 1;

export const CAMPAIGNS_KEY = ['campaigns'];
export const LOCAL_DRAFTS_KEY = ['localCampaignDrafts'];

export function getCampaignKey(id: string): string[] {
  return ['campaign', id];
}

export function isSending(campaign: Campaign): boolean {
  return campaign.status === 'sending';
}

export function useCampaigns(): UseQueryResult<Campaign[]> {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: CAMPAIGNS_KEY,
    queryFn: () => fetchCampaigns(httpClient),
    enabled: useIsOnline(),
    refetchInterval: ({ state }) => (state.data?.some(isSending) ? POLL_INTERVAL_MS : false),
  });
}

export function useCampaign(id: string): UseQueryResult<CampaignDetail> {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: getCampaignKey(id),
    queryFn: () => fetchCampaign(httpClient, id),
    enabled: useIsOnline(),
    refetchInterval: ({ state: { data: campaign } }) =>
      campaign && isSending(campaign)
        ? Math.max(POLL_INTERVAL_MS, campaign.recipientCount * POLL_INTERVAL_PER_RECIPIENT_MS)
        : false,
  });
}

export function useUnsubscribedEmails(): UseQueryResult<string[]> {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: ['unsubscribedEmails'],
    queryFn: () => fetchUnsubscribedEmails(httpClient),
    enabled: useIsOnline(),
  });
}

export function useLocalDrafts(): UseQueryResult<LocalDraft[]> {
  const { storage } = useSession();
  return useQuery({ queryKey: LOCAL_DRAFTS_KEY, queryFn: () => readLocalDrafts(storage) });
}

/** Counts the drafts that the list marks as local, which leaves out a copy of a campaign that has been sent. */
export async function countLocalDrafts({ queryClient, storage }: Session): Promise<number> {
  const campaigns = queryClient.getQueryData<Campaign[]>(CAMPAIGNS_KEY) ?? [];
  const items = buildCampaignListItems(campaigns, await readLocalDrafts(storage));
  return items.filter((item) => item.type === 'draft' && item.hasLocalChanges).length;
}
