import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipBar, type ChipOption } from '@/components/Chips';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { countBySegment } from '@/features/contacts/segmentCounts';
import { SPACING } from '@/theme/tokens';
import { SEGMENTS, type Contact } from '@domain/records';
import type { SegmentFilter } from '../../contactList';

interface ContactFiltersProps {
  query: string;
  onQueryChange: (query: string) => void;
  segmentFilter: SegmentFilter;
  onSegmentFilterChange: (filter: SegmentFilter) => void;
  /** The chips count these, so they show which segments hold a match. */
  searchResults: readonly Contact[];
}

export function ContactFilters({
  query,
  onQueryChange,
  segmentFilter,
  onSegmentFilterChange,
  searchResults,
}: ContactFiltersProps): ReactNode {
  const { t } = useTranslation();
  const counts = countBySegment(searchResults);
  const options: ChipOption<SegmentFilter>[] = [
    { value: 'all', label: t('network.list.allSegments'), count: searchResults.length },
    ...SEGMENTS.map((value) => ({
      value,
      label: t(`terms.segmentGroup.${value}`),
      count: counts[value] ?? 0,
    })),
  ];
  return (
    <Column gap={SPACING.cardGap} style={styles.filters}>
      <SearchField value={query} onChangeText={onQueryChange} placeholder={t('network.list.search')} />
      <ChipBar options={options} value={segmentFilter} onChange={onSegmentFilterChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
