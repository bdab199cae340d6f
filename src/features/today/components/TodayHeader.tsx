import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { HeroHeader } from '@/components/Hero';
import { Column, Row } from '@/components/Layout';
import { ProgressBar, ProgressRing } from '@/components/Progress';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { openSheet } from '@/components/sheets/sheetStore';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { capitalizeFirstLetter, useFormatters } from '@/i18n/formatters';
import { useCollection, useProfile } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { getLocalDate } from '@/utils/localDates';
import { calculateOnCadenceRate } from '@domain/cadence';
import { getShortName } from '@domain/names';
import type { DayProgress } from '../todaySummary';

function ProgressSummary({ doneCount, remainingCount }: DayProgress): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { trialEndsAt } = useProfile();
  const { isTrial } = useEntitlements();
  const totalCount = doneCount + remainingCount;

  if (totalCount === 0) {
    return (
      <Text variant="caption" color="heroCaption">
        {isTrial && trialEndsAt
          ? t('today.trialUntil', { date: formatDate(getLocalDate(trialEndsAt), 'long') })
          : t('today.nothingDue')}
      </Text>
    );
  }
  const progressText = t('today.progress', { doneCount, totalCount });
  return (
    <>
      <ProgressBar
        progress={doneCount / totalCount}
        label={progressText}
        color="heroGraphic"
        trackColor="heroTrack"
      />
      <Text variant="caption" color="heroCaption">
        <Text variant="label" color="onHero">
          {progressText}
        </Text>
        {remainingCount > 0 && ` · ${t('today.remaining', { count: remainingCount })}`}
      </Text>
    </>
  );
}

function OnCadenceRing(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const contacts = useCollection('contacts');
  const today = useToday();
  const onCadenceRate = useMemo(() => calculateOnCadenceRate(contacts.values(), today), [contacts, today]);
  if (onCadenceRate === null) return null;
  const label = t('today.onCadenceLabel', { percent: formatPercent(onCadenceRate) });

  function showExplanation(): Promise<void> {
    return openSheet((closeSheet) => (
      <>
        <SheetHeader title={label} subtitle={t('today.onCadenceExplanation')} />
        <Button label={t('today.understood')} onPress={closeSheet} />
      </>
    ));
  }

  return (
    <Touchable label={label} onPress={showExplanation}>
      <ProgressRing
        size={92}
        progress={onCadenceRate}
        label={label}
        color="heroGraphic"
        trackColor="heroTrack"
      >
        <Text variant="title" color="onHero" allowFontScaling={false}>
          {formatPercent(onCadenceRate)}
        </Text>
        <Text variant="caption" color="heroCaption" allowFontScaling={false}>
          {t('today.onCadence')}
        </Text>
      </ProgressRing>
    </Touchable>
  );
}

export function TodayHeader({ progress }: { progress: DayProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { displayName } = useProfile();
  const today = useToday();
  return (
    <HeroHeader>
      <Row gap={20}>
        <Column flex={1} gap={8}>
          <Column>
            <Text variant="caption" color="heroCaption">
              {capitalizeFirstLetter(formatDate(today, 'longWithWeekday'))}
            </Text>
            <Text role="heading" variant="title" color="onHero" numberOfLines={2}>
              {t('today.greeting', { name: getShortName(displayName) })}
            </Text>
          </Column>
          <ProgressSummary {...progress} />
        </Column>
        <OnCadenceRing />
      </Row>
    </HeroHeader>
  );
}
