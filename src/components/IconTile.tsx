import type { ReactNode } from 'react';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'round';
}

export function IconTile({ icon, tone = 'slate', size = 40, shape = 'square' }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  const borderRadius = size * (shape === 'round' ? 0.5 : 0.3);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: tones[tone].fill }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </Column>
  );
}
