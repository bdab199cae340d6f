import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { getColor, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const BAR_HEIGHTS = { progress: 6, funnel: 20 };
const MAX_BAR_RADIUS = 6;

interface BarListRow {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  share: number;
  color: ColorName;
}

interface BarListProps {
  rows: readonly BarListRow[];
  /** A `progress` bar fills a track from its start. A `funnel` bar is centred. */
  variant?: keyof typeof BAR_HEIGHTS;
}

export function BarList({ rows, variant = 'progress' }: BarListProps): ReactNode {
  const theme = useTheme();
  const isFunnel = variant === 'funnel';
  const height = BAR_HEIGHTS[variant];
  const barProps = { height, rx: Math.min(MAX_BAR_RADIUS, height / 2) };
  return (
    <Column gap={isFunnel ? 6 : 12}>
      {rows.map(({ label, valueText, share, color }) => (
        <Row key={label} accessible aria-label={`${label}, ${valueText}`} gap={8}>
          <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
          <Column flex={1}>
            <Svg width="100%" height={height}>
              <Rect {...barProps} width="100%" fill={isFunnel ? theme.colors.inset : theme.colors.track} />
              <Rect
                {...barProps}
                x={isFunnel ? `${(1 - share) * 50}%` : 0}
                width={`${share * 100}%`}
                fill={getColor(theme, color)}
              />
            </Svg>
          </Column>
          <Text variant="label" align="right" maxFontSizeMultiplier={1.3} style={styles.value}>
            {valueText}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { width: 102 }, value: { minWidth: 40 } });
