import { setDonations, setVsPoints } from '@alliance/core/contributions/contributionCommands';
import { getMetricValue, type MetricPeriod } from '@alliance/core/contributions/metrics';
import { RecordMetricSchema } from '@alliance/core/contributions/tables';
import type { PowerBasis } from '@alliance/core/members/power';
import { setPower } from '@alliance/core/members/powerCommands';
import { members } from '@alliance/core/members/tables';
import { getWeekdayIndex, getWeekStart } from '@alliance/core/time/calendar';
import groupBy from 'lodash/groupBy';
import * as v from 'valibot';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { useAmountDraft, type AmountDraft } from '../shared/useAmountDraft.ts';
import { useAlliance } from '../shell/contexts.ts';

interface RecordCell extends MetricPeriod {
  readonly memberId: string;
}

export interface RecordsDraft extends AmountDraft {
  readonly firstInvalidCell?: RecordCell;
  /** Submits the changed cells, and resolves with whether all were taken. Otherwise the draft stays. */
  readonly save: () => Promise<boolean>;
}

export function getCellKey({ metric, date }: MetricPeriod, memberId: string): string {
  return [metric, date, memberId].join('|');
}

function parseCellKey(cellKey: string): RecordCell {
  const [metric, date = '', memberId = ''] = cellKey.split('|');
  return { metric: v.parse(RecordMetricSchema, metric), date, memberId };
}

/** One draft covers all the days and tabs of a screen, so that an edit on another day is saved too. */
export function useRecordsDraft(draftKey: string): RecordsDraft {
  const alliance = useAlliance();
  const draft = useAmountDraft(draftKey, (cellKey) => {
    const cell = parseCellKey(cellKey);
    return getMetricValue(alliance.view, cell.memberId, cell);
  });

  async function save(): Promise<boolean> {
    // A member who was merged away has no row left to edit, and would get the other cells refused.
    const changes = draft.changes
      .map(({ cellKey, value }) => ({ ...parseCellKey(cellKey), value }))
      .filter(({ memberId }) => alliance.view.get(members, { id: memberId }));
    for (const periodChanges of Object.values(groupBy(changes, ({ metric, date }) => `${metric}|${date}`))) {
      const entries = periodChanges.map(({ memberId, value }) => ({ memberId, value }));
      const [period] = periodChanges;
      if (period && !(await submitEntries(alliance, period, entries))) return false;
    }
    draft.clear();
    return true;
  }

  const [invalidCellKey] = draft.invalidCellKeys;
  return { ...draft, firstInvalidCell: invalidCellKey ? parseCellKey(invalidCellKey) : undefined, save };
}

function submitEntries(
  alliance: AllianceStore,
  { metric, date }: MetricPeriod,
  entries: { memberId: string; value: number | null }[],
): Promise<boolean> {
  switch (metric) {
    case 'totalPower':
    case 'heroPower': {
      const basis: PowerBasis = metric === 'heroPower' ? 'hero' : 'total';
      return alliance.submit(setPower, { date, entries: entries.map((entry) => ({ ...entry, basis })) });
    }
    case 'donations':
      return alliance.submit(setDonations, { week: date, entries });
    case 'vsDaily':
    case 'vsWeekly': {
      const dayIndex = metric === 'vsDaily' ? getWeekdayIndex(date) : null;
      const week = getWeekStart(date);
      return alliance.submit(setVsPoints, { week, entries: entries.map((entry) => ({ ...entry, dayIndex })) });
    }
  }
}
