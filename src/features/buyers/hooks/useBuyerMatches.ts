import { useMemo } from 'react';
import { useCollection } from '@/sync/hooks';
import { omitDismissedMatches, selectBuyerMatches, type ScoredMatch } from '@domain/matches';
import type { Buyer } from '@domain/records';

interface BuyerMatches {
  /** Includes the dismissed ones. */
  matches: ScoredMatch[];
  activeMatchCount: number;
}

export function useBuyerMatches(buyer: Buyer): BuyerMatches {
  const properties = useCollection('properties');
  const storedMatches = useCollection('matches');
  return useMemo(() => {
    const matches = selectBuyerMatches({ properties, matches: storedMatches }, buyer);
    return { matches, activeMatchCount: omitDismissedMatches(matches).length };
  }, [properties, storedMatches, buyer]);
}
