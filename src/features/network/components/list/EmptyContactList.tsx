import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState, NoResults } from '@/components/States';
import { SEGMENT_ICONS, SEGMENT_TONES } from '@/features/contacts/appearance';
import type { SegmentFilter } from '../../contactList';

interface EmptyContactListProps {
  query: string;
  segmentFilter: SegmentFilter;
  /** The number of contacts that match `query` in any segment. */
  searchResultCount: number;
  onClearSegmentFilter: () => void;
  onAddContact: () => void;
}

/** Shown when the search or the segment filter leaves no contact. */
export function EmptyContactList({
  query,
  segmentFilter,
  searchResultCount,
  onClearSegmentFilter,
  onAddContact,
}: EmptyContactListProps): ReactNode {
  const { t } = useTranslation();
  if (query.trim() === '' && segmentFilter !== 'all') {
    return (
      <EmptyState
        icon={SEGMENT_ICONS[segmentFilter]}
        tone={SEGMENT_TONES[segmentFilter]}
        title={t('network.list.emptySegmentTitle')}
        message={t(`network.list.segmentDescription.${segmentFilter}`)}
      >
        <Button icon="add" label={t('network.list.emptySegmentAction')} onPress={onAddContact} />
      </EmptyState>
    );
  }
  if (searchResultCount === 0) return <NoResults />;
  return (
    <NoResults message={t('network.list.otherSegmentMatches', { count: searchResultCount })}>
      <Button variant="text" label={t('network.list.searchAllSegments')} onPress={onClearSegmentFilter} />
    </NoResults>
  );
}
