import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useReferralCaption } from '@/features/referrals/hooks/useReferralCaption';
import { useRecords } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import { countWeekTouches, formatCampaignsCaption, formatSimulatorCaption } from '../toolCaptions';
import { ToolTile } from './ToolTile';

export function ToolGrid(): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const { profile, touches } = records;
  const entitlements = useEntitlements();
  const today = useToday();
  const referralCaption = useReferralCaption();
  const touchCount = useMemo(() => countWeekTouches(touches, today), [touches, today]);
  const isLocked = !entitlements.hasProAccess;

  return (
    <>
      <Row gap={SPACING.cardGap} align="stretch">
        <ToolTile
          path="/stats"
          icon="stats-chart"
          tone="sky"
          title={t('more.stats')}
          caption={t('more.statsCaption', { count: touchCount })}
          isLocked={isLocked}
        />
        <ToolTile
          path="/simulator"
          icon="calculator"
          tone="violet"
          title={t('more.simulator')}
          caption={formatSimulatorCaption(profile, entitlements)}
          isLocked={isLocked}
        />
      </Row>
      <Row gap={SPACING.cardGap} align="stretch">
        <ToolTile
          path="/campaigns"
          icon="mail"
          tone="amber"
          title={t('more.campaigns')}
          caption={formatCampaignsCaption(records, entitlements, today)}
          isLocked={isLocked}
        />
        <ToolTile
          path="/referrals"
          icon="gift"
          tone="rose"
          title={t('more.referrals')}
          caption={referralCaption}
        />
      </Row>
    </>
  );
}
