import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { openPaywall } from '@/features/plans/paywallRoute';
import type { Tone } from '@/theme/colors';
import { DAILY_SUGGESTION_COUNT } from '@domain/coach';
import type { CoachState, CoachStatus } from '../hooks/useCoachState';
import { AVATAR_SIZE, CoachRow, CoachRowSkeleton } from './CoachRow';

const STATUS_ICONS: Record<Exclude<CoachStatus, 'loading' | 'ready'>, { icon: IconName; tone: Tone }> = {
  locked: { icon: 'lock-closed', tone: 'violet' },
  finished: { icon: 'checkmark-done', tone: 'emerald' },
  empty: { icon: 'leaf', tone: 'emerald' },
  offline: { icon: 'cloud-offline-outline', tone: 'amber' },
  error: { icon: 'alert-circle-outline', tone: 'red' },
};

export function CoachStatusRow({ status, retryLoading }: Omit<CoachState, 'suggestions'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  if (status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('coach.loading')}>
        {Array.from({ length: DAILY_SUGGESTION_COUNT }, (_, index) => (
          <CoachRowSkeleton key={index} />
        ))}
      </View>
    );
  }
  return (
    <CoachRow
      leading={<IconTile {...STATUS_ICONS[status]} size={AVATAR_SIZE} shape="round" />}
      title={t(`coach.states.${status}.title`)}
      caption={t(`coach.states.${status}.message`)}
      onPress={status === 'locked' ? () => openPaywall('coach') : undefined}
      action={
        status === 'error' && (
          <Button
            variant="secondary"
            size="small"
            label={t('common.retry')}
            accessibilityLabel={t('coach.retryLabel')}
            onPress={retryLoading}
          />
        )
      }
    />
  );
}
