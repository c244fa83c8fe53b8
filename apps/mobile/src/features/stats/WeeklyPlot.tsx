import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import findLastIndex from 'lodash/findLastIndex.js';
import type { ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { Circle, DashPathEffect, LinearGradient, Rect, useFont, vec } from 'react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';
import {
  Area,
  Bar,
  CartesianChart,
  Line,
  Scatter,
  useChartPressState,
  type ChartBounds,
  type PointsArray,
} from 'victory-native';
import { colors, getTint, type ColorName } from '../../ui/theme.ts';

const AXIS_FONT_SIZE = 11;
/** The axis labels are drawn inside the plot, to the left of the first week. */
export const AXIS_LABEL_WIDTH = 40;
const BAR_PADDING = { left: AXIS_LABEL_WIDTH + 12, right: 14, top: 18 };
const LINE_PADDING = { left: AXIS_LABEL_WIDTH + 6, right: 8, top: 20, bottom: 20 };
/** A horizontal drag reads values, and a vertical one scrolls the screen. */
const PRESS_CONFIG = {
  tap: true,
  selectOnRelease: true,
  pan: { activeOffsetX: [-8, 8], failOffsetY: [-12, 12] },
} as const;

export interface ChartSeries {
  /** Shown in the legend of a chart with two series. */
  readonly name: string;
  readonly color: ColorName;
  /** One per week. Null is a week without a record, and is drawn as a gap. */
  readonly values: readonly (number | null)[];
}

export interface WeeklyPlotProps {
  /** Bars draw the first series only. */
  readonly kind: 'line' | 'bar';
  readonly series: readonly [ChartSeries] | readonly [ChartSeries, ChartSeries];
  readonly formatValue: (value: number) => string;
  /** Fixes the top of the axis, such as 1 for a share. */
  readonly maxValue?: number;
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number | null) => void;
}

export function WeeklyPlot({
  kind,
  series,
  formatValue,
  maxValue,
  selectedIndex,
  onSelect,
}: WeeklyPlotProps): ReactElement {
  const [firstSeries, secondSeries] = series;
  const font = useFont(Inter_400Regular, AXIS_FONT_SIZE);
  const { state } = useChartPressState({ x: 0, y: { first: 0, second: 0 } });
  useAnimatedReaction(
    () => (state.isActive.get() || state.isSelected.get() ? state.matchedIndex.get() : -1),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(onSelect, index < 0 ? null : index);
    },
  );

  const data = firstSeries.values.map((first, index) => ({
    index,
    first,
    second: secondSeries?.values[index] ?? null,
  }));
  const highestValue = Math.max(...firstSeries.values.map((value) => value ?? 0));
  const isZeroBased = kind === 'bar' || maxValue !== undefined;
  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={['first', 'second']}
      domain={isZeroBased ? { y: [0, maxValue ?? Math.max(highestValue, 1)] } : undefined}
      domainPadding={kind === 'bar' ? BAR_PADDING : LINE_PADDING}
      chartPressState={state}
      chartPressConfig={PRESS_CONFIG}
      xAxis={{ lineWidth: 0, tickCount: 0 }}
      yAxis={[
        {
          font,
          tickCount: 3,
          labelPosition: 'inset',
          labelOffset: 0,
          labelColor: colors.textMuted,
          lineColor: colors.border,
          lineWidth: 1,
          linePathEffect: <DashPathEffect intervals={[3, 4]} />,
          formatYLabel: (value) => (value ? formatValue(value).replace(/\.0+(?=\D*$)/, '') : ''),
        },
      ]}
    >
      {({ points, chartBounds }) => {
        const markProps = { chartBounds, selectedIndex };
        const cursorX = selectedIndex === null ? undefined : points.first[selectedIndex]?.x;
        const { top, bottom } = chartBounds;
        return (
          <>
            {cursorX !== undefined && (
              <Rect x={cursorX - 0.5} y={top} width={1} height={bottom - top} color={colors.textMuted} />
            )}
            {kind === 'bar' ? (
              <BarMarks {...markProps} points={points.first} color={firstSeries.color} />
            ) : (
              <LineMarks {...markProps} points={points.first} color={firstSeries.color} hasArea={!secondSeries} />
            )}
            {kind === 'line' && secondSeries && (
              <LineMarks {...markProps} points={points.second} color={secondSeries.color} />
            )}
          </>
        );
      }}
    </CartesianChart>
  );
}

interface MarksProps {
  readonly points: PointsArray;
  readonly chartBounds: ChartBounds;
  readonly color: ColorName;
  readonly selectedIndex: number | null;
}

function hasValue(point: PointsArray[number] | undefined): boolean {
  return typeof point?.y === 'number';
}

function LineMarks({
  points,
  chartBounds,
  color,
  selectedIndex,
  hasArea,
}: MarksProps & { readonly hasArea?: boolean }): ReactElement {
  const markedPoint = points[selectedIndex ?? findLastIndex(points, hasValue)];
  // A value between two gaps has no line segment, so it needs a dot to be visible.
  const isolatedPoints = points.filter((_, index) => !hasValue(points[index - 1]) && !hasValue(points[index + 1]));
  return (
    <>
      {hasArea && (
        <Area points={points} y0={chartBounds.bottom} connectMissingData={false}>
          <LinearGradient
            start={vec(0, chartBounds.top)}
            end={vec(0, chartBounds.bottom)}
            colors={[getTint(color, 0.32), getTint(color, 0)]}
          />
        </Area>
      )}
      <Line
        points={points}
        color={colors[color]}
        strokeWidth={2.5}
        strokeCap="round"
        strokeJoin="round"
        connectMissingData={false}
      />
      <Scatter points={isolatedPoints} radius={3} color={colors[color]} />
      {typeof markedPoint?.y === 'number' && (
        <>
          <Circle cx={markedPoint.x} cy={markedPoint.y} r={7} color={colors.surface} />
          <Circle cx={markedPoint.x} cy={markedPoint.y} r={4.5} color={colors[color]} />
        </>
      )}
    </>
  );
}

function BarMarks({ points, chartBounds, color, selectedIndex }: MarksProps): ReactElement {
  const markedIndex = selectedIndex ?? findLastIndex(points, hasValue);
  const barProps = {
    chartBounds,
    barWidth: (0.55 * (chartBounds.right - chartBounds.left - BAR_PADDING.left)) / points.length,
    roundedCorners: { topLeft: 4, topRight: 4 },
    // A recorded zero keeps a visible bar, unlike a week without a record.
    minBarLength: 2,
  };
  return (
    <>
      <Bar {...barProps} points={points} color={getTint(color, 0.45)} />
      <Bar {...barProps} points={points.filter((_, index) => index === markedIndex)} color={colors[color]} />
    </>
  );
}
