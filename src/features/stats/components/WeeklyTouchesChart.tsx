import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { useFormatters } from '@/i18n/formatters';
import { FONTS, TYPOGRAPHY } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { useLayoutWidth } from '@/utils/useLayoutWidth';
import type { WeekTouchCount } from '../networkStats';
import { calculateGridStep, selectWeekLabels } from '../weeklyChartAxes';

const CHART_HEIGHT = 124;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 102;
const PLOT_LEFT = 32;
/** Leaves room for the label of the last week. */
const PLOT_RIGHT_MARGIN = 6;
const BAR_WIDTH_SHARE = 0.68;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 5;
const FONT_SIZE = TYPOGRAPHY.badge.fontSize;

/** Screen readers skip the chart and read the summary beside it. */
export function WeeklyTouchesChart({ weeks }: { weeks: readonly WeekTouchCount[] }): ReactNode {
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const { width, onLayout } = useLayoutWidth();

  const gridStep = calculateGridStep(Math.max(...weeks.map((week) => week.touchCount)));
  const columnWidth = Math.max(0, width - PLOT_LEFT - PLOT_RIGHT_MARGIN) / weeks.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_SHARE, MAX_BAR_WIDTH);
  const getCenterX = (weekIndex: number): number => PLOT_LEFT + (weekIndex + 0.5) * columnWidth;
  const getY = (value: number): number => PLOT_BOTTOM - (value / (2 * gridStep)) * (PLOT_BOTTOM - PLOT_TOP);
  const textProps = { fill: colors.secondary, fontFamily: FONTS.regular, fontSize: FONT_SIZE };

  function getBarColor(touchCount: number, weekIndex: number): string {
    if (touchCount === 0) return colors.track;
    return weekIndex === weeks.length - 1 ? colors.primary : colors.chartMuted;
  }

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width={width} height={CHART_HEIGHT}>
        {[0, gridStep, 2 * gridStep].map((value) => (
          <Fragment key={value}>
            <Line
              x1={PLOT_LEFT}
              x2={width}
              y1={getY(value)}
              y2={getY(value)}
              stroke={colors.track}
              strokeDasharray="3 4"
            />
            <SvgText x={0} y={getY(value) + FONT_SIZE / 3} {...textProps}>
              {formatNumber(value)}
            </SvgText>
          </Fragment>
        ))}
        {weeks.map(({ startDate, touchCount }, weekIndex) => {
          const y = Math.min(getY(touchCount), PLOT_BOTTOM - MIN_BAR_HEIGHT);
          return (
            <Rect
              key={startDate}
              x={getCenterX(weekIndex) - barWidth / 2}
              y={y}
              width={barWidth}
              height={PLOT_BOTTOM - y}
              rx={Math.min(BAR_RADIUS, barWidth / 2, (PLOT_BOTTOM - y) / 2)}
              fill={getBarColor(touchCount, weekIndex)}
            />
          );
        })}
        {selectWeekLabels(weeks.map((week) => week.startDate)).map(({ weekIndex, date, dateStyle }) => (
          <SvgText
            key={date}
            x={getCenterX(weekIndex)}
            y={CHART_HEIGHT - FONT_SIZE / 3}
            textAnchor="middle"
            {...textProps}
          >
            {formatDate(date, dateStyle)}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
