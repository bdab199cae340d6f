import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { CheckCircle } from '@/components/CheckCircle';
import { ListRow } from '@/components/ListRow';
import { SEGMENT_TONES } from '@/features/contacts/appearance';
import { formatPhoneNumber } from '@/utils/phone';
import type { Segment } from '@domain/records';
import type { CandidateStatus } from '../hooks/useImportSelection';
import type { ImportCandidate } from '../importCandidates';

const AVATAR_SIZE = 40;

interface CandidateRowProps {
  candidate: ImportCandidate;
  status: CandidateStatus;
  activeSegment: Segment;
  onPress: () => void;
}

export function CandidateRow({ candidate, status, activeSegment, onPress }: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, phoneE164, notes } = candidate;
  const phoneText = useMemo(() => phoneE164 && formatPhoneNumber(phoneE164), [phoneE164]);
  const hasInvalidNumber = notes !== '';
  const caption = phoneText ?? t(hasInvalidNumber ? 'contactImport.invalidNumber' : 'contactImport.noNumber');

  if (status === 'duplicate') {
    return (
      <ListRow
        title={name}
        caption={caption}
        leading={<Avatar name={name} tone="slate" size={AVATAR_SIZE} />}
        trailing={<Badge label={t('contactImport.duplicate')} />}
      />
    );
  }

  const isSelected = status !== 'unselected';
  const tone = isSelected ? SEGMENT_TONES[status] : 'slate';
  const segmentLabel = isSelected ? t(`terms.segment.${status}`) : null;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      label={`${name}, ${segmentLabel ?? caption}`}
      title={name}
      caption={caption}
      captionColor={hasInvalidNumber ? 'amber' : 'secondary'}
      leading={<Avatar name={name} tone={tone} size={AVATAR_SIZE} />}
      trailing={
        segmentLabel !== null && status !== activeSegment ? (
          <Badge label={segmentLabel} tone={tone} />
        ) : (
          <CheckCircle isChecked={isSelected} />
        )
      }
      onPress={onPress}
    />
  );
}
