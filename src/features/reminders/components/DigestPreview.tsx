import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/Hero';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import type { TimeOfDay } from '@/settings/settingsStore';
import { useRecords } from '@/sync/hooks';
import { RADII } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useClock } from '@/utils/clock';
import { getLocalDate } from '@/utils/localDates';
import { buildDigests } from '../digests';
import { formatTimeOfDay } from '../timeOfDay';

/** The next digest, drawn like a notification on a lock screen. */
export function DigestPreview({ time, isActive }: { time: TimeOfDay; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const records = useRecords();
  const now = useClock((clock) => clock.now);
  const [digest] = useMemo(() => buildDigests(records, time, new Date(now)), [records, time, now]);
  const date = digest && formatDate(getLocalDate(digest.deliverAt), 'longWithWeekday');
  const dateKey = isActive ? 'reminders.nextDate' : 'reminders.previewDate';

  return (
    <HeroCard gap={18}>
      <Column gap={4} align="center" style={styles.clock}>
        <Text variant="caption" color="heroCaption" align="center">
          {date ? t(dateKey, { date }) : t('reminders.preview')}
        </Text>
        <Text variant="display" color="onHero">
          {formatTimeOfDay(time)}
        </Text>
      </Column>
      <Row gap={12} style={styles.notification}>
        <Column align="center" justify="center" style={styles.appIcon}>
          <Logo size={24} />
        </Column>
        <Column flex={1} gap={1}>
          <Text variant="bodyStrong">{digest?.title ?? t('reminders.emptyPreviewTitle')}</Text>
          <Text variant="caption" color="secondary" numberOfLines={3}>
            {digest?.body ?? t('reminders.emptyPreviewBody')}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors, heroGradient }) => ({
  clock: { paddingTop: 6 },
  notification: { padding: 12, borderRadius: RADII.button, backgroundColor: colors.card },
  appIcon: { width: 40, height: 40, borderRadius: RADII.input, backgroundColor: heroGradient[0] },
}));
