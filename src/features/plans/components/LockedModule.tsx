import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Illustration } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { openPaywall, type ProModule } from '../paywallRoute';
import { FeatureList } from './FeatureList';

const MODULE_ILLUSTRATIONS: Record<ProModule, { icon: IconName; tone: Tone }> = {
  pipeline: { icon: 'home', tone: 'violet' },
  prospecting: { icon: 'megaphone', tone: 'amber' },
  buyers: { icon: 'key', tone: 'emerald' },
  simulator: { icon: 'calculator', tone: 'violet' },
  stats: { icon: 'stats-chart', tone: 'sky' },
  campaigns: { icon: 'mail', tone: 'amber' },
};

const BENEFIT_KEYS = ['first', 'second', 'third'] as const;

/** The body of a Pro module that has no data, on the free plan. */
export function LockedModule({ module }: { module: ProModule }): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const illustration = MODULE_ILLUSTRATIONS[module];
  return (
    <Column gap={16} justify="center" style={styles.content}>
      <Column align="center">
        {isShortWindow ? <IconTile size={64} {...illustration} /> : <Illustration {...illustration} />}
      </Column>
      <Column gap={6}>
        <Text role="heading" variant="title" align="center">
          {t(`plans.locked.${module}.title`)}
        </Text>
        <Text color="secondary" align="center">
          {t(`plans.locked.${module}.message`)}
        </Text>
      </Column>
      <Card>
        <Row>
          <Badge icon="lock-closed" tone="emerald" label={t('plans.locked.includedInPro')} />
        </Row>
        <FeatureList features={BENEFIT_KEYS.map((key) => t(`plans.locked.${module}.${key}`))} />
      </Card>
      <Button label={t('plans.seePlans')} onPress={() => openPaywall(module)} />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
