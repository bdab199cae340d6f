import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';

interface FeatureListProps {
  features: readonly string[];
  variant?: 'body' | 'caption';
}

export function FeatureList({ features, variant = 'body' }: FeatureListProps): ReactNode {
  const isCompact = variant === 'caption';
  return (
    <Column gap={isCompact ? 7 : 10}>
      {features.map((feature) => (
        <Row key={feature} gap={8} align="flex-start">
          <Icon name="checkmark-circle" size={isCompact ? 17 : 19} color="primary" />
          <Text variant={variant} flex={1}>
            {feature}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
