import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { MetricTile } from '@/components/MetricTile';
import { SectionHeader } from '@/components/SectionHeader';
import { NoResults } from '@/components/States';
import { useFormatters } from '@/i18n/formatters';
import type { Tone } from '@/theme/colors';
import { getLocalDate } from '@/utils/localDates';
import { REFERRAL_REWARD_DAYS } from '@domain/subscriptions';
import type { Referral } from '../api/referralsApi';
import { countConversions } from '../conversions';

const AVATAR_TONES: Record<Referral['status'], Tone> = {
  converted: 'indigo',
  trial: 'sky',
  free: 'orange',
  deleted: 'slate',
};

function ReferralRow({ referral }: { referral: Referral }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { inviteeName, status, createdAt, convertedAt } = referral;
  const date = formatDate(getLocalDate(convertedAt ?? createdAt));
  return (
    <ListRow
      title={inviteeName ?? t('referrals.unnamedInvitee')}
      caption={t(convertedAt === null ? 'referrals.joinedOn' : 'referrals.subscribedOn', { date })}
      leading={<Avatar name={inviteeName ?? ''} tone={AVATAR_TONES[status]} />}
      trailing={
        <Badge
          label={t(`referrals.statuses.${status}`, { rewardDays: REFERRAL_REWARD_DAYS })}
          tone={status === 'converted' ? 'emerald' : 'slate'}
        />
      }
    />
  );
}

export function ReferralList({ referrals }: { referrals: readonly Referral[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (referrals.length === 0) {
    return (
      <ListCard>
        <NoResults icon="people" title={t('referrals.emptyTitle')} message={t('referrals.emptyMessage')} />
      </ListCard>
    );
  }
  const conversionCount = countConversions(referrals);
  return (
    <>
      <Row gap={8} align="stretch">
        <MetricTile color="sky" label={t('referrals.joinedCount')} value={formatNumber(referrals.length)} />
        <MetricTile
          color="chartViolet"
          label={t('referrals.subscribedCount')}
          value={formatNumber(conversionCount)}
        />
        <MetricTile
          color="accent"
          label={t('referrals.daysEarned')}
          value={formatNumber(conversionCount * REFERRAL_REWARD_DAYS)}
        />
      </Row>
      <SectionHeader title={t('referrals.listTitle')} />
      <ListCard>
        {referrals.map((referral) => (
          <ReferralRow key={referral.id} referral={referral} />
        ))}
      </ListCard>
    </>
  );
}
