import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { RADII, SIZES } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'slate', icon }: BadgeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: SIZES.badge, maxWidth: '100%', paddingHorizontal: 9, borderRadius: RADII.round },
  label: { flexShrink: 1 },
});
