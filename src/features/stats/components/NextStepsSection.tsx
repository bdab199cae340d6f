import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import type { Tone } from '@/theme/colors';
import type { Stats } from '../calculateStats';

interface NextStep {
  name: 'contacts' | 'touches' | 'properties' | 'leads' | 'referrers';
  icon: IconName;
  tone: Tone;
  isProOnly?: boolean;
  isNeeded: (stats: Stats) => boolean;
  openScreen: () => void;
}

const NEXT_STEPS: readonly NextStep[] = [
  {
    name: 'contacts',
    icon: 'people',
    tone: 'emerald',
    isNeeded: (stats) => stats.segmentRates.length === 0,
    openScreen: () => router.navigate('/import'),
  },
  {
    name: 'touches',
    icon: 'chatbubbles',
    tone: 'sky',
    isNeeded: (stats) => stats.touchCount === 0,
    openScreen: () => router.dismissTo('/'),
  },
  {
    name: 'properties',
    icon: 'home',
    tone: 'violet',
    isProOnly: true,
    isNeeded: (stats) => stats.funnel.propertyCount === 0,
    openScreen: () => router.navigate('/properties/new'),
  },
  {
    name: 'leads',
    icon: 'flame',
    tone: 'amber',
    isProOnly: true,
    isNeeded: (stats) => stats.prospecting.leadCount === 0,
    openScreen: () => router.navigate('/leads/new'),
  },
  {
    name: 'referrers',
    icon: 'heart',
    tone: 'rose',
    isNeeded: (stats) => stats.referrers.length === 0,
    openScreen: () => router.dismissTo('/network'),
  },
];

/** Replaces each chart that has no data with the action that gives it some. */
export function NextStepsSection({ stats }: { stats: Stats }): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('stats');
  const steps = NEXT_STEPS.filter((step) => step.isNeeded(stats));
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('stats.nextSteps.title')} />
      <ListCard>
        {steps.map(({ name, icon, tone, isProOnly, openScreen }) => (
          <ListRow
            key={name}
            title={t(`stats.nextSteps.${name}.title`)}
            caption={t(`stats.nextSteps.${name}.caption`)}
            lineCount={0}
            leading={<IconTile icon={icon} tone={tone} />}
            hasChevron
            onPress={isProOnly ? requirePro(openScreen) : openScreen}
          />
        ))}
      </ListCard>
    </>
  );
}
