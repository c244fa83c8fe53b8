import { getAllianceSeries, STAT_METRICS, type StatMetric } from '@alliance/core/stats/weeklyValues';
import { CHART_WEEK_COUNT, getLastCompletedWeek, listWeeks } from '@alliance/core/stats/weeks';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../ui/choices.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { ProGate } from '../pro/ProGate.tsx';
import { MetricChart } from './MetricChart.tsx';
import { MetricMenuButton } from './MetricMenuButton.tsx';
import { useStatsContext } from './useStatsContext.ts';
import { WeeksGate } from './WeeksGate.tsx';

const WEEK_COUNTS = [CHART_WEEK_COUNT, 26, 52];

export const TrendsScreen = observer(function TrendsScreen(): ReactElement {
  const [weekCount, setWeekCount] = useState(CHART_WEEK_COUNT);
  const [metric, setMetric] = useState<StatMetric>('vs');
  const weeks = listWeeks(getLastCompletedWeek(useStatsContext()), weekCount);
  const header = <StackHeader title={t('stats.trends.title')} subtitle={t('stats.trends.subtitle')} />;
  const options = WEEK_COUNTS.map((value) => ({ value, label: t('stats.weekCount', { count: value }) }));
  return (
    <ProGate feature="charts" screenHeader={header}>
      <Screen header={header}>
        <SegmentedControl label={t('stats.trends.range')} options={options} value={weekCount} onChange={setWeekCount} />
        <WeeksGate key={weekCount} weeks={weeks}>
          <AllianceChart metric="heroPower" weeks={weeks} />
          <AllianceChart metric="participation" weeks={weeks} />
          <Section
            title={t('stats.me.byWeek')}
            trailing={<MetricMenuButton metrics={STAT_METRICS} metric={metric} onChange={setMetric} />}
          >
            <AllianceChart key={metric} metric={metric} weeks={weeks} />
          </Section>
          <Footnote>{t('stats.trends.note')}</Footnote>
        </WeeksGate>
      </Screen>
    </ProGate>
  );
});

const AllianceChart = observer(function AllianceChart({
  metric,
  weeks,
}: {
  readonly metric: StatMetric;
  readonly weeks: readonly CalendarDate[];
}): ReactElement {
  return <MetricChart metric={metric} weeks={weeks} values={getAllianceSeries(useStatsContext(), metric, weeks)} />;
});
