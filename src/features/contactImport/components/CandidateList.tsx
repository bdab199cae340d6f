import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCardItem } from '@/components/Card';
import { ChipBar } from '@/components/Chips';
import { Column, Row } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { NoResults } from '@/components/States';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { searchContacts } from '@/features/contacts/contactSearch';
import { useSearchIndexing } from '@/features/contacts/hooks/useSearchIndexing';
import { countBySegment } from '@/features/contacts/segmentCounts';
import { SPACING } from '@/theme/tokens';
import { SEGMENTS, type Segment } from '@domain/records';
import type { ImportSelection } from '../hooks/useImportSelection';
import type { ImportCandidate } from '../importCandidates';
import { CandidateRow } from './CandidateRow';

const DEFAULT_SEGMENT: Segment = 'wider';
/** With the default segment first, the bar opens unscrolled and shows Close circle and Clients. */
const ORDERED_SEGMENTS = [DEFAULT_SEGMENT, ...SEGMENTS.filter((segment) => segment !== DEFAULT_SEGMENT)];

interface SelectionProps {
  candidates: readonly ImportCandidate[];
  selection: ImportSelection;
}

/** Neither action changes the candidates selected for another segment. */
function SelectAllLink({ candidates, selection, segment }: SelectionProps & { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const { getStatus, selectCandidates, deselectCandidates } = selection;

  const unselectedCandidates = candidates.filter((candidate) => getStatus(candidate) === 'unselected');
  if (unselectedCandidates.length > 0) {
    return (
      <TextLink
        label={t('contactImport.selectAll')}
        onPress={() => selectCandidates(unselectedCandidates, segment)}
      />
    );
  }

  const selectedCandidates = candidates.filter((candidate) => getStatus(candidate) === segment);
  if (selectedCandidates.length === 0) return null;
  return (
    <TextLink label={t('contactImport.deselectAll')} onPress={() => deselectCandidates(selectedCandidates)} />
  );
}

export function CandidateList({
  candidates,
  selection,
  banner,
}: SelectionProps & { banner: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ImportCandidate>>(null);
  const [query, setQuery] = useState('');
  const [activeSegment, setActiveSegment] = useState(DEFAULT_SEGMENT);
  const visibleCandidates = useMemo(() => searchContacts(candidates, query), [candidates, query]);
  const segmentCounts = countBySegment(selection.items);
  useSearchIndexing(candidates);

  function handleQueryChange(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function toggleCandidate(candidate: ImportCandidate): void {
    if (selection.getStatus(candidate) === activeSegment) selection.deselectCandidates([candidate]);
    else selection.selectCandidates([candidate], activeSegment);
  }

  return (
    <>
      <Column gap={SPACING.cardGap} style={styles.section}>
        {banner}
        <SearchField value={query} onChangeText={handleQueryChange} placeholder={t('contactImport.search')} />
        <Row gap={12} style={styles.segmentHeading}>
          <Text variant="label" flex={1}>
            {t('contactImport.segmentLabel')}
          </Text>
          <SelectAllLink candidates={visibleCandidates} selection={selection} segment={activeSegment} />
        </Row>
        <ChipBar
          options={ORDERED_SEGMENTS.map((segment) => ({
            value: segment,
            label: t(`terms.segmentGroup.${segment}`),
            count: segmentCounts[segment],
          }))}
          value={activeSegment}
          onChange={setActiveSegment}
        />
      </Column>
      <FlashList
        ref={listRef}
        data={visibleCandidates}
        keyExtractor={(candidate) => candidate.entryId}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === visibleCandidates.length - 1}>
            <CandidateRow
              candidate={item}
              status={selection.getStatus(item)}
              activeSegment={activeSegment}
              onPress={() => toggleCandidate(item)}
            />
          </ListCardItem>
        )}
        ListEmptyComponent={<NoResults />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.section}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
  segmentHeading: { paddingHorizontal: 4 },
});
