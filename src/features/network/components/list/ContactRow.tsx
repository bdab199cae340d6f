import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { CheckCircle } from '@/components/CheckCircle';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useFormatters } from '@/i18n/formatters';
import type { Tone } from '@/theme/colors';
import { useToday } from '@/utils/clock';
import type { Contact } from '@domain/records';
import { openContact } from '../../contactRoutes';

const NO_BREAK_SPACE = '\u00a0';

interface DueStatus {
  label: string;
  /** Null for a future date, which needs no badge. */
  tone: Tone | null;
}

function useDueStatus({ consentStatus, remindersPaused, nextDueAt }: Contact): DueStatus {
  const { t } = useTranslation();
  const { formatDueDate } = useFormatters();
  const today = useToday();
  if (consentStatus === 'refused') return { label: t('network.list.refused'), tone: 'slate' };
  if (remindersPaused) return { label: t('network.list.paused'), tone: 'slate' };
  const label = formatDueDate(nextDueAt, today);
  if (nextDueAt > today) return { label, tone: null };
  return { label, tone: nextDueAt < today ? 'red' : 'amber' };
}

function DueStatusLabel({ label, tone }: DueStatus): ReactNode {
  if (tone !== null) return <Badge label={label} tone={tone} />;
  return (
    <Text variant="caption" color="secondary">
      {label}
    </Text>
  );
}

interface ContactRowProps {
  contact: Contact;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onSelectedChange: (ids: readonly string[], isSelected: boolean) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  isSelected,
  onSelectedChange,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const dueStatus = useDueStatus(contact);
  const isSelecting = isSelected !== undefined;
  const segmentText = t(`terms.segment.${contact.segment}`);
  const lastTouchText =
    contact.lastTouchDate === null
      ? t('network.list.neverTouched')
      : formatRelativeDate(contact.lastTouchDate, today);
  const toggleSelection = (): void => onSelectedChange([contact.id], !isSelected);

  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={[contact.name, segmentText, lastTouchText, dueStatus.label].join(', ')}
      title={contact.name}
      caption={t('network.list.rowCaption', {
        segment: segmentText,
        lastTouch: lastTouchText.replaceAll(' ', NO_BREAK_SPACE),
      })}
      leading={<ContactAvatar contact={contact} />}
      trailing={isSelecting ? <CheckCircle isChecked={isSelected} /> : <DueStatusLabel {...dueStatus} />}
      onPress={isSelecting ? toggleSelection : () => openContact(contact.id)}
      onLongPress={toggleSelection}
    />
  );
});
