import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { HeroCard } from '@/components/Hero';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useReferralCaption } from '@/features/referrals/hooks/useReferralCaption';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useRecordsSelector } from '@/sync/hooks';
import { FREE_CONTACT_LIMIT } from '@domain/entitlements';
import { PlanDatesCard } from '../components/PlanDatesCard';
import { PendingPurchaseBanner } from '../components/PurchaseBanners';
import { UsageCard } from '../components/UsageCard';
import { usePlanCaption } from '../hooks/usePlanCaption';
import { usePlanStatus } from '../hooks/usePlanStatus';
import { openPaywall } from '../paywallRoute';
import { USAGE_KINDS } from '../usage';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { tier } = usePlanStatus();
  const planCaption = usePlanCaption();
  const referralCaption = useReferralCaption();
  const contactCount = useRecordsSelector((records) => records.contacts.size);
  const refreshControl = useSyncRefreshControl();
  const isPaid = tier === 'pro' || tier === 'unlimited';

  const footer = (
    <Button
      label={t(isPaid ? 'plans.details.changePlan' : 'plans.seePlans')}
      variant={isPaid ? 'secondary' : 'primary'}
      onPress={() => openPaywall(tier === 'trial' ? 'trialEnding' : 'general')}
    />
  );
  return (
    <Screen
      header={<Header title={t('plans.details.title')} />}
      footer={footer}
      refreshControl={refreshControl}
    >
      <OfflineBanner />
      <PendingPurchaseBanner />
      <HeroCard>
        <Row gap={14}>
          <Logo size={40} />
          <Column flex={1}>
            <Text variant="title" color="onHero">
              {t(`plans.tiers.${tier}`)}
            </Text>
            <Text color="heroCaption">{planCaption}</Text>
          </Column>
        </Row>
      </HeroCard>
      {tier === 'free' && contactCount > FREE_CONTACT_LIMIT && (
        <Banner icon="people-outline" tone="violet" message={t('plans.details.overLimit')} />
      )}
      <SectionHeader title={t('plans.usage.title')} />
      <UsageCard kinds={USAGE_KINDS} />
      <SectionHeader title={t('plans.details.dates')} />
      <PlanDatesCard />
      <ListCard>
        <ListRow
          hasChevron
          title={t('referrals.title')}
          caption={referralCaption}
          leading={<IconTile icon="gift" tone="rose" />}
          onPress={() => router.navigate('/referrals')}
        />
      </ListCard>
      {isPaid && (
        <Text variant="caption" color="secondary" align="center">
          {t('plans.details.billingNote')}
        </Text>
      )}
    </Screen>
  );
}
