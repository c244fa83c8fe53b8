import { getPeriod } from '@alliance/core/contributions/entryPeriods';
import { isWeeklyMetric, type MetricPeriod } from '@alliance/core/contributions/metrics';
import { getGameDay } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { PeriodTabs } from '../records/PeriodTabs.tsx';
import { formatPeriod } from '../records/periodText.ts';
import { DateRow } from '../shared/DateRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { ScanDraftProps } from './ScanDraft.ts';

/** The metric and date of a scan that belongs to no event. */
export const TargetPeriodFields = observer(function TargetPeriodFields({ draft }: ScanDraftProps): ReactElement | null {
  const { clock, profile } = useAlliance();
  const { target } = draft.state;
  if ('eventId' in target) return null;
  const today = getGameDay(clock.observeMinute(), profile.resetTime);
  const setPeriod = (period: MetricPeriod): void => draft.setTarget({ ...target, ...period });
  return (
    <>
      {target.kind !== 'members' && <PeriodTabs period={target} today={today} onChange={setPeriod} />}
      <RowGroup>
        <DateRow
          label={t(isWeeklyMetric(target.metric) ? 'scans.pick.week' : 'scans.pick.date')}
          detail={formatPeriod(target, today)}
          date={target.date}
          maxDate={today}
          onChange={(date) => setPeriod(getPeriod(target.metric, date))}
        />
      </RowGroup>
    </>
  );
});
