import { useMemo, useState } from 'react';
import { useRemainingContactCount } from '@/features/plans/hooks/useEntitlements';
import { openPaywall } from '@/features/plans/paywallRoute';
import { useCollection } from '@/sync/hooks';
import { playSelectionHaptic } from '@/utils/haptics';
import { calculateRemainingCount } from '@domain/entitlements';
import type { Segment } from '@domain/records';
import { findDuplicateEntryIds, type ImportCandidate } from '../importCandidates';
import type { SelectedCandidate } from '../importPlan';

/** The segment of a selected candidate, or why it has none. */
export type CandidateStatus = Segment | 'unselected' | 'duplicate';

export interface ImportSelection {
  items: SelectedCandidate[];
  /** How many more candidates the plan allows, or null when it sets no limit. */
  remainingCount: number | null;
  getStatus: (candidate: ImportCandidate) => CandidateStatus;
  /** Opens the Paywall, and selects nobody, when `candidates` exceed `remainingCount`. */
  selectCandidates: (candidates: readonly ImportCandidate[], segment: Segment) => void;
  deselectCandidates: (candidates: readonly ImportCandidate[]) => void;
}

export function useImportSelection(allCandidates: readonly ImportCandidate[]): ImportSelection {
  const contacts = useCollection('contacts');
  const [segmentsByEntryId, setSegmentsByEntryId] = useState<ReadonlyMap<string, Segment>>(new Map());
  const duplicateEntryIds = useMemo(
    () => findDuplicateEntryIds(allCandidates, contacts.values()),
    [allCandidates, contacts],
  );

  const items: SelectedCandidate[] = [];
  for (const candidate of allCandidates) {
    const segment = segmentsByEntryId.get(candidate.entryId);
    if (segment && !duplicateEntryIds.has(candidate.entryId)) items.push({ candidate, segment });
  }
  const remainingCount = calculateRemainingCount(useRemainingContactCount(), items.length);

  function getStatus({ entryId }: ImportCandidate): CandidateStatus {
    if (duplicateEntryIds.has(entryId)) return 'duplicate';
    return segmentsByEntryId.get(entryId) ?? 'unselected';
  }

  function selectCandidates(candidates: readonly ImportCandidate[], segment: Segment): void {
    const addedCount = candidates.filter((candidate) => getStatus(candidate) === 'unselected').length;
    if (remainingCount !== null && addedCount > remainingCount) {
      openPaywall('contactLimit');
      return;
    }
    playSelectionHaptic();
    setSegmentsByEntryId((previousSegments) => {
      const segments = new Map(previousSegments);
      for (const { entryId } of candidates) segments.set(entryId, segment);
      return segments;
    });
  }

  function deselectCandidates(candidates: readonly ImportCandidate[]): void {
    playSelectionHaptic();
    setSegmentsByEntryId((previousSegments) => {
      const segments = new Map(previousSegments);
      for (const { entryId } of candidates) segments.delete(entryId);
      return segments;
    });
  }

  return { items, remainingCount, getStatus, selectCandidates, deselectCandidates };
}
