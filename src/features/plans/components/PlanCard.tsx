import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/theme/tokens';
import { usePlanCaption } from '../hooks/usePlanCaption';
import { usePlanStatus } from '../hooks/usePlanStatus';
import { openPaywall } from '../paywallRoute';

/** Opens the Plan screen. Without a paid plan it also has a button to the Paywall. */
export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const { tier } = usePlanStatus();
  const caption = usePlanCaption();
  const title = t(`plans.tiers.${tier}`);
  const isPaid = tier === 'pro' || tier === 'unlimited';
  return (
    <HeroCard style={styles.card}>
      <Touchable
        label={t('plans.status.openDetails', { tier: title, status: caption })}
        onPress={() => router.navigate('/plan')}
        style={styles.summary}
      >
        <Column flex={1} gap={1}>
          <Row gap={2}>
            <Text variant="bodyStrong" color="onHero" style={styles.title}>
              {title}
            </Text>
            {!isPaid && <Icon name="chevron-forward" size={14} color="heroCaption" />}
          </Row>
          <Text variant="caption" color="heroCaption">
            {caption}
          </Text>
        </Column>
        {isPaid && <Icon name="chevron-forward" size={18} color="heroCaption" />}
      </Touchable>
      {!isPaid && (
        <Button
          label={t('plans.seePlans')}
          variant="onHero"
          size="small"
          onPress={() => openPaywall(tier === 'trial' ? 'trialEnding' : 'general')}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.cardPadding },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.cardPadding,
    paddingVertical: SPACING.rowPadding,
  },
  title: { flexShrink: 1 },
});
