import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SEGMENT_TONES } from '@/features/contacts/appearance';
import type { AudienceEntry } from '@domain/campaignAudience';
import type { Segment } from '@domain/records';
import { describeAudience } from '../campaignTexts';

interface AudienceSummaryProps {
  segment: Segment;
  entries: readonly AudienceEntry[];
  recipientCount: number;
  onPress?: () => void;
}

export function AudienceSummary({
  segment,
  entries,
  recipientCount,
  onPress,
}: AudienceSummaryProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        {...describeAudience(segment, entries, recipientCount)}
        lineCount={0}
        leading={<IconTile icon="people" tone={SEGMENT_TONES[segment]} size={44} />}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </ListCard>
  );
}
