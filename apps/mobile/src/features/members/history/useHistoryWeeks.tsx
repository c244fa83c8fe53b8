import { CHART_WEEK_COUNT, getCurrentWeek, listWeeks } from '@alliance/core/stats/weeks';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { formatDayAndMonth } from '../../../i18n/formatTime.ts';
import { Button } from '../../../ui/Button.tsx';
import { Footnote } from '../../../ui/Section.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import { useStatsContext } from '../../stats/useStatsContext.ts';

const WEEK_COUNT_STEP = 40;

interface HistoryWeeks {
  /** Oldest first. */
  readonly weeks: readonly CalendarDate[];
  readonly startDate: CalendarDate;
  /** States where the history starts, and extends it. Imported records can be older than the alliance, so it has no end. */
  readonly footer: ReactElement;
}

/** The calling component must be an `observer`. */
export function useHistoryWeeks(): HistoryWeeks {
  const { isOffline } = useAlliance();
  const [weekCount, setWeekCount] = useState(CHART_WEEK_COUNT);
  const currentWeek = getCurrentWeek(useStatsContext());
  const weeks = listWeeks(currentWeek, weekCount);
  const startDate = weeks[0] ?? currentWeek;
  const footer = (
    <>
      <Footnote>
        {t('members.history.since', { date: `${formatDayAndMonth(startDate)} ${startDate.slice(0, 4)}` })}
      </Footnote>
      <Button
        label={t('members.history.earlier')}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setWeekCount(weekCount + WEEK_COUNT_STEP)}
      />
      {isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
    </>
  );
  return { weeks, startDate, footer };
}
