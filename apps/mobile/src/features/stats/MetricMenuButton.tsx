import type { StatMetric } from '@alliance/core/stats/weeklyValues';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { MenuButton } from './MenuButton.tsx';
import { METRIC_STYLES } from './metricStyles.ts';

interface MetricMenuButtonProps<TMetric> {
  readonly metrics: readonly TMetric[];
  readonly metric: TMetric;
  readonly onChange: (metric: TMetric) => void;
}

export function MetricMenuButton<TMetric extends StatMetric>({
  metrics,
  metric,
  onChange,
}: MetricMenuButtonProps<TMetric>): ReactElement {
  return (
    <MenuButton
      label={t('stats.metric')}
      values={metrics}
      value={metric}
      getLabel={(option: StatMetric) => t(`stats.metrics.${option}`)}
      getIcon={(option) => METRIC_STYLES[option].icon}
      onChange={onChange}
    />
  );
}
