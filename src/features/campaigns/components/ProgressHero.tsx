import type { ReactNode } from 'react';
import { HeroCard } from '@/components/Hero';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';

interface ProgressHeroProps {
  label: string;
  value: string;
  caption: string;
  progress: number;
  icon: IconName;
}

export function ProgressHero({ label, value, caption, progress, icon }: ProgressHeroProps): ReactNode {
  return (
    <HeroCard>
      <Row gap={12}>
        <Column flex={1} gap={3}>
          <Text variant="caption" color="heroCaption" aria-live="polite">
            {label}
          </Text>
          <Text variant="title" color="onHero">
            {value}
          </Text>
          <Text variant="caption" color="heroCaption">
            {caption}
          </Text>
        </Column>
        <ProgressRing size={80} progress={progress} label={value} color="heroGraphic" trackColor="heroTrack">
          <Icon name={icon} size={28} color="onHero" />
        </ProgressRing>
      </Row>
    </HeroCard>
  );
}
