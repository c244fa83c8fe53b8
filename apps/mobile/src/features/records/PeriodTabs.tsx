import { getPeriod } from '@alliance/core/contributions/entryPeriods';
import { isPowerMetric, type MetricPeriod } from '@alliance/core/contributions/metrics';
import { VS_DAY_COUNT } from '@alliance/core/contributions/vsPoints';
import { addDays, getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { formatWeekday } from '../../i18n/formatTime.ts';
import { SegmentedControl } from '../../ui/choices.tsx';

const POWER_METRICS = ['totalPower', 'heroPower'] as const;

export interface PeriodProps {
  readonly period: MetricPeriod;
  /** The current game day. */
  readonly today: CalendarDate;
  readonly onChange: (period: MetricPeriod) => void;
}

/** Total or hero power, or the VS days so far and their week. Donations have no tabs. */
export function PeriodTabs({ period, today, onChange }: PeriodProps): ReactElement | null {
  if (period.metric === 'donations') return null;
  if (isPowerMetric(period.metric)) {
    return (
      <SegmentedControl
        label={t('records.powerBasis')}
        options={POWER_METRICS.map((metric) => ({ value: metric, label: t(`records.metrics.${metric}`) }))}
        value={period.metric}
        onChange={(metric) => onChange({ ...period, metric })}
      />
    );
  }
  const week = getWeekStart(period.date);
  const days = times(VS_DAY_COUNT, (dayIndex) => addDays(week, dayIndex)).filter((day) => day <= today);
  return (
    <SegmentedControl
      label={t('records.vsPeriod')}
      options={[
        ...days.map((day) => ({ value: day, label: formatWeekday(day) })),
        { value: 'week', label: t('records.week') },
      ]}
      value={period.metric === 'vsWeekly' ? 'week' : period.date}
      onChange={(value) => onChange(value === 'week' ? getPeriod('vsWeekly', week) : getPeriod('vsDaily', value))}
    />
  );
}
