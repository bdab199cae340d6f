import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/Text';
import { getColor, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { useLayoutWidth } from '@/utils/useLayoutWidth';
import type { FunnelCounts } from '@domain/simulator';
import { formatStepCount, FUNNEL_STEPS, type FunnelStep } from '../funnelTexts';

export const BAR_GAP = 40;

const CHART_HEIGHT = 98;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 6;
const BAR_RADIUS = 10;
/** Up to this count the scale is fixed, so the bars grow with the target instead of always filling the chart. */
const MIN_SCALE_COUNT = 25;
const STEP_COLORS: Record<FunnelStep, ColorName> = {
  contacts: 'chartMuted',
  mandates: 'accent',
  sales: 'primary',
};

interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
}

/** A square-root scale keeps one sale visible beside twenty contacts. */
function calculateBarHeight(counts: FunnelCounts | null, step: FunnelStep): number {
  if (!counts) return MIN_BAR_HEIGHT;
  const share = counts[step] / Math.max(counts.contacts, MIN_SCALE_COUNT);
  return MIN_BAR_HEIGHT + Math.sqrt(share) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
}

function calculateBar(counts: FunnelCounts | null, step: FunnelStep, chartWidth: number): Bar {
  const width = Math.max(0, (chartWidth + BAR_GAP) / FUNNEL_STEPS.length - BAR_GAP);
  const height = calculateBarHeight(counts, step);
  const x = FUNNEL_STEPS.indexOf(step) * (width + BAR_GAP);
  return { x, y: CHART_HEIGHT - height, width, height, rx: Math.min(BAR_RADIUS, height / 2) };
}

/** Returns the slope between two bars. It extends under both, to fill their rounded corners. */
function buildSlopePath(left: Bar, right: Bar): string {
  const startX = left.x + left.width - left.rx;
  const endX = right.x + right.rx;
  const middleX = (startX + endX) / 2;
  const curve = `C ${middleX} ${left.y} ${middleX} ${right.y} ${endX} ${right.y}`;
  return `M ${startX} ${left.y} ${curve} V ${CHART_HEIGHT} H ${startX} Z`;
}

export function FunnelBars({ counts }: { counts: FunnelCounts | null }): ReactNode {
  const theme = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const bars: Record<FunnelStep, Bar> = {
    contacts: calculateBar(counts, 'contacts', width),
    mandates: calculateBar(counts, 'mandates', width),
    sales: calculateBar(counts, 'sales', width),
  };
  return (
    <View onLayout={onLayout} style={styles.chart}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={buildSlopePath(bars.contacts, bars.mandates)} fill={theme.colors.inset} />
        <Path d={buildSlopePath(bars.mandates, bars.sales)} fill={theme.colors.inset} />
        {FUNNEL_STEPS.map((step) => (
          <Rect key={step} {...bars[step]} fill={getColor(theme, counts ? STEP_COLORS[step] : 'track')} />
        ))}
      </Svg>
      {FUNNEL_STEPS.map((step) => (
        <Text
          key={step}
          variant="title"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          style={[styles.count, { left: bars[step].x, width: bars[step].width, bottom: bars[step].height }]}
        >
          {formatStepCount(counts, step)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginTop: -8 },
  count: { position: 'absolute' },
});
