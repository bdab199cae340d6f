import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

/** The white logo, for the hero gradient. */
export function Logo({ size = 32 }: { size?: number }): ReactNode {
  const { colors, heroGradient } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        fill={colors.onHero}
        d="M20.3 5.3a6 6 0 0 1 7.4 0l13 10.2A6 6 0 0 1 43 20.2V38a6 6 0 0 1-6 6H11a6 6 0 0 1-6-6V20.2a6 6 0 0 1 2.3-4.7z"
      />
      <Circle fill={heroGradient[0]} cx={24} cy={21.5} r={5} />
      <Path fill={heroGradient[0]} d="M21.8 24.5h4.4l3.3 11a1.5 1.5 0 0 1-1.4 2h-8.2a1.5 1.5 0 0 1-1.4-2z" />
    </Svg>
  );
}
