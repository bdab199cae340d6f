import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { pickDate } from '@/components/sheets/pickDate';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/i18n/formatters';
import { useToday } from '@/utils/clock';
import { addDays, type CalendarDate } from '@domain/dates';

const SNOOZE_DAY_COUNTS = [1, 3, 7];

interface SnoozeSheetProps {
  contactName: string | undefined;
  onSelect: (dueAt: CalendarDate) => void;
}

export function SnoozeSheet({ contactName, onSelect }: SnoozeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  async function selectOtherDate(): Promise<void> {
    const date = await pickDate({ title: t('tasks.snooze'), minDate: addDays(today, 1) });
    if (date) onSelect(date);
  }

  return (
    <>
      <SheetHeader
        title={t('tasks.snooze')}
        subtitle={
          contactName
            ? t('tasks.snoozeSubtitle', { name: contactName })
            : t('tasks.snoozeSubtitleWithoutName')
        }
      />
      <Row gap={8}>
        {SNOOZE_DAY_COUNTS.map((count) => (
          <Touchable
            key={count}
            label={t('units.days', { count })}
            onPress={() => onSelect(addDays(today, count))}
            style={styles.option}
          >
            <Card gap={0} style={styles.card}>
              <Text variant="display">{count}</Text>
              <Text variant="label">{t('tasks.dayUnit', { count })}</Text>
              <Text variant="caption" color="secondary" align="center">
                {formatDate(addDays(today, count), 'shortWithWeekday')}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Row>
      <Button variant="text" icon="calendar-outline" label={t('tasks.pickDate')} onPress={selectOtherDate} />
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
  card: { alignItems: 'center', paddingHorizontal: 4, paddingVertical: 14 },
});
