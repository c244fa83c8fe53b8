import { isPowerMetric } from '@alliance/core/contributions/metrics';
import { getSeriesChange, type StatMetric, type WeeklySeries } from '@alliance/core/stats/weeklyValues';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { formatMetricValue, formatSignedPercent } from './formatStats.ts';
import { METRIC_STYLES } from './metricStyles.ts';
import { WeeklyChart } from './WeeklyChart.tsx';

interface MetricChartProps {
  readonly metric: StatMetric;
  readonly weeks: readonly CalendarDate[];
  readonly values: WeeklySeries;
  readonly emptyMessage?: string;
  readonly children?: ReactNode;
}

/** Power is a level, drawn as a line with its change. Every other metric is earned per week, and drawn as bars. */
export function MetricChart({ metric, weeks, values, emptyMessage, children }: MetricChartProps): ReactElement {
  const title = t(`stats.metrics.${metric}`);
  const change = isPowerMetric(metric) ? getSeriesChange(values) : null;
  const badge = change && (
    <Chip
      label={t('stats.change', { change: formatSignedPercent(change.ratio), count: change.weekCount })}
      color={change.ratio < 0 ? 'danger' : 'success'}
    />
  );
  return (
    <WeeklyChart
      title={title}
      kind={isPowerMetric(metric) ? 'line' : 'bar'}
      weeks={weeks}
      series={[{ name: title, color: METRIC_STYLES[metric].color, values }]}
      maxValue={metric === 'participation' ? 1 : undefined}
      formatValue={(value) => formatMetricValue(metric, value)}
      badge={badge}
      emptyMessage={emptyMessage}
    >
      {children}
    </WeeklyChart>
  );
}
