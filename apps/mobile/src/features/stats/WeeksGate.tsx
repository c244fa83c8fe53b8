import { getHistoryStart } from '@alliance/core/stats/heldEvents';
import { getCurrentWeek } from '@alliance/core/stats/weeks';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { useStatsContext } from './useStatsContext.ts';

interface WeeksGateProps {
  /** Oldest first. */
  readonly weeks: readonly CalendarDate[];
  readonly isPadded?: boolean;
  readonly children: ReactNode;
}

/** Shows `children` once the phone holds every record of `weeks`, and loads older weeks on demand. */
export const WeeksGate = observer(function WeeksGate({ weeks, ...gateProps }: WeeksGateProps): ReactElement {
  const context = useStatsContext();
  return <HistoryGate from={getHistoryStart(context, weeks[0] ?? getCurrentWeek(context))} {...gateProps} />;
});
