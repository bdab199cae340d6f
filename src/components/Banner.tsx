import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  /** Shown in bold at the start of the message. */
  title?: string;
  message: string;
  action?: TextLinkProps;
}

export function Banner({ icon, tone = 'amber', title, message, action }: BannerProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row gap={10} aria-live="polite" style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tone} />
      <Text variant="caption" color={tone} flex={1}>
        {title !== undefined && <Text variant="label" color={tone}>{`${title} `}</Text>}
        {message}
      </Text>
      {action && (
        <Column style={styles.action}>
          <TextLink color={tone} {...action} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: 10,
    borderRadius: RADII.iconButton,
  },
  action: { maxWidth: '35%' },
});
