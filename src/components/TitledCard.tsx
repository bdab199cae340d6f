import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TitledCardProps {
  title: string;
  subtitle?: string;
  /** Shown at the far end of the title, or under it when both do not fit. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function TitledCard({ title, subtitle, trailing, children }: TitledCardProps): ReactNode {
  return (
    <Card>
      <Column gap={4}>
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {trailing}
        </Row>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ titleRow: { columnGap: 8, rowGap: 2 } });
