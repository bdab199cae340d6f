import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable, type PressHandler } from '@/components/Touchable';
import { capitalizeFirstLetter, useFormatters } from '@/i18n/formatters';
import type { ColorName } from '@/theme/colors';
import { useToday } from '@/utils/clock';
import { getCadenceDays, hasReminders } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import type { Contact } from '@domain/records';
import { useReminderActions } from '../../hooks/useReminderActions';

interface SummaryItemProps {
  label: string;
  value: string;
  color?: ColorName;
  onPress?: PressHandler;
}

function SummaryItem({ label, value, color, onPress }: SummaryItemProps): ReactNode {
  const content = (
    <>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Row gap={3}>
        <Text variant="bodyStrong" color={color}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-down" size={14} color="secondary" />}
      </Row>
    </>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <Touchable label={`${label}, ${value}`} hitSlop={8} onPress={onPress}>
      {content}
    </Touchable>
  );
}

function getDueDateColor(dueAt: CalendarDate, today: CalendarDate): ColorName {
  if (dueAt > today) return 'text';
  return dueAt < today ? 'red' : 'amber';
}

export function CadenceSummary({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { changeCadence, changeDueDate } = useReminderActions(contact);
  const formatDay = (date: CalendarDate): string =>
    date === today ? capitalizeFirstLetter(t('dates.today')) : formatDate(date);

  return (
    <Row wrap gap={8} justify="space-between">
      <SummaryItem
        label={t('network.detail.lastTouch')}
        value={
          contact.lastTouchDate === null ? t('network.detail.noTouch') : formatDay(contact.lastTouchDate)
        }
      />
      <SummaryItem
        label={t('network.cadence.title')}
        value={t('units.days', { count: getCadenceDays(contact) })}
        onPress={changeCadence}
      />
      {hasReminders(contact) ? (
        <SummaryItem
          label={t('network.detail.nextDue')}
          value={formatDay(contact.nextDueAt)}
          color={getDueDateColor(contact.nextDueAt, today)}
          onPress={changeDueDate}
        />
      ) : (
        <SummaryItem
          label={t('network.detail.nextDue')}
          value={t('network.detail.noReminder')}
          color="secondary"
        />
      )}
    </Row>
  );
}
