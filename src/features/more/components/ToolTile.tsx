import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

interface ToolTileProps {
  path: string;
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  isLocked?: boolean;
}

export function ToolTile({ path, icon, tone, title, caption, isLocked }: ToolTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      label={[title, caption, isLocked && t('more.pro')].filter(Boolean).join(', ')}
      onPress={() => router.navigate(path)}
      style={styles.tile}
    >
      <Card gap={10} style={styles.card}>
        <Row align="flex-start" justify="space-between">
          <IconTile icon={icon} tone={tone} />
          {isLocked && <Badge icon="lock-closed" label={t('more.pro')} />}
        </Row>
        <Column gap={1}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, padding: SPACING.rowPadding },
});
