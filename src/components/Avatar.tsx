import type { ReactNode } from 'react';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { getInitials } from '@domain/names';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone: Tone;
  size?: number;
}

export function Avatar({ name, tone, size = 44 }: AvatarProps): ReactNode {
  const { tones } = useTheme();
  const initials = getInitials(name);
  if (initials === '') return <IconTile icon="person" tone={tone} size={size} shape="round" />;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].fill }}
    >
      <Text
        variant="bodyStrong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </Column>
  );
}
