import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getColor, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { Card } from './Card';
import { Text } from './Text';

interface MetricTileProps {
  value: string;
  label: string;
  color: ColorName;
}

/** Shares the width of a `Row` with its siblings. */
export function MetricTile({ value, label, color }: MetricTileProps): ReactNode {
  const theme = useTheme();
  return (
    <Card accessible aria-label={`${label}, ${value}`} gap={0} style={styles.tile}>
      <View style={[styles.marker, { backgroundColor: getColor(theme, color) }]} />
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: 14, paddingLeft: 14, paddingRight: 6 },
  marker: { width: 24, height: 4, borderRadius: 2, marginBottom: 8 },
});
