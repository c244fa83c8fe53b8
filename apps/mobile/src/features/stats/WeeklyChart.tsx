import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import findLastIndex from 'lodash/findLastIndex.js';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { AXIS_LABEL_WIDTH, WeeklyPlot, type WeeklyPlotProps } from './WeeklyPlot.tsx';

const PLOT_HEIGHT = 128;

interface WeeklyChartProps extends Pick<WeeklyPlotProps, 'kind' | 'series' | 'maxValue'> {
  readonly title: string;
  /** Mondays, oldest first. */
  readonly weeks: readonly CalendarDate[];
  readonly formatValue?: (value: number) => string;
  /** A chip beside the title of a single series. */
  readonly badge?: ReactNode;
  /** Says what to do when no week has a value. */
  readonly emptyMessage?: string;
  /** Controls under the chart. */
  readonly children?: ReactNode;
}

/** A card that reads out the latest value, or that of the touched week. Screen readers get every value as text. */
export function WeeklyChart(props: WeeklyChartProps): ReactElement {
  const {
    title,
    weeks,
    series,
    kind,
    maxValue,
    badge,
    emptyMessage,
    children,
    formatValue = formatCompactAmount,
  } = props;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const latestIndex = findLastIndex(weeks, (_, index) =>
    series.some(({ values }) => typeof values[index] === 'number'),
  );
  const shownIndex = selectedIndex ?? latestIndex;
  const shownWeek = latestIndex < 0 ? undefined : weeks[shownIndex];
  const isComparison = series.length > 1;
  const weekLabel = shownWeek && (
    <Text variant="caption" color="textSecondary">
      {t('stats.chart.weekOf', { date: formatDayAndMonth(shownWeek) })}
    </Text>
  );

  function formatReading(value: number | null | undefined): string {
    return typeof value === 'number' ? formatValue(value) : t('common.noRecord');
  }

  function describeWeek(week: CalendarDate, index: number): string {
    const readings = series.map(({ name, values }) => {
      const value = formatReading(values[index]);
      return isComparison ? t('stats.chart.namedValue', { name, value }) : value;
    });
    return t('stats.chart.point', { date: formatDayAndMonth(week), value: readings.join(', ') });
  }

  return (
    <Card style={styles.card}>
      <Column gap={0}>
        <Row justify="space-between" wraps gap={spacing.tiny} style={styles.titleRow}>
          <Text role="heading" variant="label" color="textMuted">
            {title}
          </Text>
          {isComparison ? weekLabel : badge}
        </Row>
        {shownWeek && (
          <Row align="baseline" justify="space-between" wraps aria-live="polite">
            {series.map(({ name, color, values }) => (
              <Column key={color} gap={0} fills={isComparison}>
                <Text
                  variant={isComparison ? 'heading' : 'title'}
                  color={values[shownIndex] === null ? 'textMuted' : 'textPrimary'}
                >
                  {formatReading(values[shownIndex])}
                </Text>
                {isComparison && (
                  <Text variant="captionStrong" color={color} numberOfLines={1}>
                    {name}
                  </Text>
                )}
              </Column>
            ))}
            {!isComparison && weekLabel}
          </Row>
        )}
      </Column>
      {shownWeek ? (
        <View
          accessible
          role="img"
          aria-label={t('stats.chart.description', { title, points: weeks.map(describeWeek).join(' ') })}
        >
          <View style={styles.plot}>
            <WeeklyPlot
              kind={kind}
              series={series}
              maxValue={maxValue}
              formatValue={formatValue}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          </View>
          <WeekLabels weeks={weeks} />
        </View>
      ) : (
        <Text color="textSecondary">{emptyMessage ?? t('stats.chart.empty')}</Text>
      )}
      {children}
    </Card>
  );
}

function WeekLabels({ weeks }: { readonly weeks: readonly CalendarDate[] }): ReactElement {
  const labelledWeeks = weeks.filter((_, index) => index === 0 || index === weeks.length - 1);
  return (
    <Row justify="space-between" style={styles.weekLabels}>
      {labelledWeeks.map((week) => (
        <Text key={week} variant="caption" color="textMuted">
          {formatDayAndMonth(week)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  titleRow: { minHeight: 24 },
  plot: { height: PLOT_HEIGHT },
  weekLabels: { paddingTop: spacing.tiny, paddingLeft: AXIS_LABEL_WIDTH },
});
