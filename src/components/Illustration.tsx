import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const SIZE = 196;
const RING_RADII = [66, 96];
const PERSON_TILES: { tone: Tone; size: number; left: number; top: number }[] = [
  { tone: 'rose', size: 36, left: 2, top: 38 },
  { tone: 'violet', size: 32, left: 160, top: 32 },
  { tone: 'sky', size: 28, left: 30, top: 128 },
  { tone: 'amber', size: 38, left: 148, top: 148 },
];

/** An icon among a ring of people, for empty, locked and error states. */
export function Illustration({ icon, tone = 'emerald' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={radius}
            fill="none"
            stroke={colors.track}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        ))}
      </Svg>
      <IconTile icon={icon} tone={tone} size={76} />
      {PERSON_TILES.map(({ left, top, ...tile }) => (
        <View key={tile.tone} style={{ position: 'absolute', left, top }}>
          <IconTile icon="person" shape="round" {...tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
