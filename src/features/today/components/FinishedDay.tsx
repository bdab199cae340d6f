import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { useRecords } from '@/sync/hooks';
import { createThemedStyles } from '@/theme/useTheme';
import { useToday } from '@/utils/clock';
import type { TaskGroup } from '@domain/dueTasks';
import { countWeekAheadTasks, type DayActivity } from '../todaySummary';

const MAX_BAR_HEIGHT = 60;

export function FinishedDayCard({
  activity: { contactCountToday, contactCountThisWeek },
}: {
  activity: DayActivity;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekText =
    contactCountThisWeek > contactCountToday
      ? ` ${t('today.finishedWeek', { count: contactCountThisWeek })}`
      : '';
  return (
    <Card>
      <Column gap={12} align="center" style={styles.finishedContent}>
        <IconTile icon="checkmark-done" tone="emerald" size={64} />
        <Column gap={6}>
          <Text role="heading" variant="title" align="center">
            {t('today.finishedTitle')}
          </Text>
          <Text color="secondary" align="center">
            {contactCountToday === 0
              ? t('today.finishedWithoutTouches')
              : t('today.finishedPeople', { count: contactCountToday }) + weekText}
          </Text>
        </Column>
      </Column>
    </Card>
  );
}

export function WeekAheadCard({ groups }: { groups: readonly TaskGroup[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const records = useRecords();
  const today = useToday();
  const days = useMemo(() => countWeekAheadTasks(records, groups, today), [records, groups, today]);
  const maxTaskCount = Math.max(1, ...days.map((day) => day.taskCount));
  const totalTaskCount = days.reduce((sum, day) => sum + day.taskCount, 0);

  return (
    <Card>
      <Row gap={8}>
        <Text role="heading" variant="heading" flex={1}>
          {t('today.weekAhead')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('today.actions', { count: totalTaskCount })}
        </Text>
      </Row>
      <Row align="flex-end">
        {days.map(({ date, taskCount }) => (
          <Column
            key={date}
            flex={1}
            gap={4}
            align="center"
            accessible
            role="img"
            aria-label={`${formatDate(date, 'longWithWeekday')}, ${t('today.actions', { count: taskCount })}`}
          >
            {taskCount > 0 && <Text variant="badge">{taskCount}</Text>}
            <View
              style={[
                styles.bar,
                taskCount === 0 && styles.emptyBar,
                { height: (taskCount / maxTaskCount) * MAX_BAR_HEIGHT },
              ]}
            />
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'weekday')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  finishedContent: { paddingVertical: 12 },
  bar: { width: 26, minHeight: 4, borderRadius: 7, backgroundColor: colors.chartMuted },
  emptyBar: { backgroundColor: colors.track },
}));
