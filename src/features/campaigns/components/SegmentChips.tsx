import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, type ChipListProps } from '@/components/Chips';
import { useCollection } from '@/sync/hooks';
import { SEGMENTS, type Segment } from '@domain/records';
import { filterByField } from '@domain/recordSet';

export function SegmentChips(props: Omit<ChipListProps<Segment>, 'options'>): ReactNode {
  const { t } = useTranslation();
  const contacts = useCollection('contacts');
  const options = useMemo(
    () =>
      SEGMENTS.map((segment) => ({
        value: segment,
        label: t(`terms.segmentGroup.${segment}`),
        count: filterByField(contacts, 'segment', segment).length,
      })),
    [contacts, t],
  );
  return <ChipBar options={options} {...props} />;
}
