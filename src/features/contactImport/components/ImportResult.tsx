import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { SEGMENT_ICONS, SEGMENT_TONES } from '@/features/contacts/appearance';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { SPACING } from '@/theme/tokens';
import { DEFAULT_CADENCE_DAYS } from '@domain/cadence';
import { SEGMENTS } from '@domain/records';
import type { ImportSummary } from '../importPlan';

export function ImportResult({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  const { contactCount, segmentCounts, dueTodayCount, missingPhoneCount } = summary;
  return (
    <Screen
      header={<Header variant="close" title={t('contactImport.title')} />}
      footer={<Button label={t('contactImport.result.openToday')} onPress={() => router.dismissTo('/')} />}
    >
      <OfflineBanner />
      <EmptyState
        icon="checkmark-done"
        title={t('contactImport.result.title', { count: contactCount })}
        message={
          dueTodayCount === 0
            ? t('contactImport.result.dueLater')
            : t('contactImport.result.dueToday', { count: dueTodayCount })
        }
      >
        <Column gap={SPACING.cardGap}>
          {missingPhoneCount > 0 && (
            <Banner
              icon="call-outline"
              title={t('contactImport.result.missingPhone', { count: missingPhoneCount })}
              message={t('contactImport.result.missingPhoneHint')}
            />
          )}
          <ListCard>
            {SEGMENTS.filter((segment) => segment in segmentCounts).map((segment) => (
              <ListRow
                key={segment}
                title={t(`terms.segmentGroup.${segment}`)}
                caption={t('contactImport.result.cadence', { dayCount: DEFAULT_CADENCE_DAYS[segment] })}
                leading={<IconTile icon={SEGMENT_ICONS[segment]} tone={SEGMENT_TONES[segment]} />}
                trailing={<Text variant="heading">{segmentCounts[segment]}</Text>}
              />
            ))}
          </ListCard>
        </Column>
      </EmptyState>
    </Screen>
  );
}
