import type { Member } from '@alliance/core/members/tables';
import { getComparedSeries } from '@alliance/core/stats/comparison';
import type { StatMetric } from '@alliance/core/stats/weeklyValues';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatMetricValue } from './formatStats.ts';
import { useStatsContext } from './useStatsContext.ts';
import { WeeklyChart } from './WeeklyChart.tsx';
import type { ChartSeries } from './WeeklyPlot.tsx';

export const SIDE_COLORS = { first: 'accent', second: 'shield' } as const;

export interface Sides {
  readonly first: Member;
  /** Null stands for the alliance mean. */
  readonly second: Member | null;
}

interface ComparisonProps {
  readonly sides: Sides;
  readonly metric: StatMetric;
  readonly weeks: readonly CalendarDate[];
}

export function getSideName(member: Member | null): string {
  return member?.name ?? t('stats.compare.average');
}

export const ComparisonChart = observer(function ComparisonChart({
  sides,
  metric,
  weeks,
}: ComparisonProps): ReactElement {
  const context = useStatsContext();
  function createSeries(sideKey: keyof Sides): ChartSeries {
    const { values } = getComparedSeries(context, sides[sideKey], metric, weeks);
    return { name: getSideName(sides[sideKey]), color: SIDE_COLORS[sideKey], values };
  }
  return (
    <WeeklyChart
      title={t(`stats.metrics.${metric}`)}
      kind="line"
      weeks={weeks}
      series={[createSeries('first'), createSeries('second')]}
      maxValue={metric === 'participation' ? 1 : undefined}
      formatValue={(value) => formatMetricValue(metric, value)}
    />
  );
});

interface ComparisonRowProps extends ComparisonProps {
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** The higher of the two values has its side's colour. */
export const ComparisonRow = observer(function ComparisonRow({
  sides,
  metric,
  weeks,
  isSelected,
  onPress,
}: ComparisonRowProps): ReactElement {
  const context = useStatsContext();
  const firstValue = getComparedSeries(context, sides.first, metric, weeks).summaryValue;
  const secondValue = getComparedSeries(context, sides.second, metric, weeks).summaryValue;
  const difference = firstValue === null || secondValue === null ? 0 : firstValue - secondValue;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Text variant="number" color={difference > 0 ? SIDE_COLORS.first : 'textSecondary'} style={styles.value}>
        {formatMetricValue(metric, firstValue)}
      </Text>
      <Text variant="captionStrong" align="center" style={styles.label}>
        {t(`stats.metrics.${metric}`)}
      </Text>
      <Text
        variant="number"
        color={difference < 0 ? SIDE_COLORS.second : 'textSecondary'}
        align="right"
        style={styles.value}
      >
        {formatMetricValue(metric, secondValue)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.screen },
  selectedRow: { backgroundColor: colors.surfaceRaised },
  value: { minWidth: 64 },
  label: { flex: 1 },
});
