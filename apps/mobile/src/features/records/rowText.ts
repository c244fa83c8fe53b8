import type { EntryRow } from '@alliance/core/contributions/entryRows';
import { isPowerMetric, type MetricPeriod } from '@alliance/core/contributions/metrics';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';

/** Returns the line under a member's name: what needs attention, or else a value to compare with. */
export function getRowSubtitle(row: EntryRow, period: MetricPeriod, isPending: boolean): string | undefined {
  const parts = [
    isPending && t('common.pending'),
    row.member.status !== 'active' && t('common.formerMember'),
    row.shortfall > 0 && t('records.row.short', { amount: formatCompactAmount(row.shortfall) }),
  ];
  return parts.filter(Boolean).join(' · ') || describeContext(row, period);
}

function describeContext(
  { value, countedValue, previousValue }: EntryRow,
  { metric }: MetricPeriod,
): string | undefined {
  if (metric === 'vsWeekly' && value === null && countedValue !== null) {
    return t('records.row.sumOfDays', { amount: formatCompactAmount(countedValue) });
  }
  if (previousValue === null) return undefined;
  const amount = formatCompactAmount(previousValue);
  return isPowerMetric(metric) ? t('records.row.previousPower', { amount }) : t('records.row.previousWeek', { amount });
}
