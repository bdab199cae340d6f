import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/session/useSession';
import { useIsOnline, useRecordsSelector } from '@/sync/hooks';
import { fetchReferrals, type Referral } from '../api/referralsApi';

export function useReferrals(): UseQueryResult<Referral[]> {
  const { httpClient } = useSession();
  const isOnline = useIsOnline();
  const proUntil = useRecordsSelector((records) => records.profile.proUntil);
  return useQuery({
    // A conversion changes `proUntil`, so the list reloads when a sync brings a reward.
    queryKey: ['referrals', proUntil],
    queryFn: () => fetchReferrals(httpClient),
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
}
