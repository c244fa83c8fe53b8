import { listEntryRows, summarizeEntryRows, type EntryRow, type EntrySummary } from '../contributions/entryRows.ts';
import { getMinimum } from '../contributions/minimums.ts';
import type { RecordView } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { rankMembers } from './standings.ts';
import { getMean } from './weeklyValues.ts';

export interface DonationRow extends EntryRow {
  /** Omitted for a member with no record. */
  readonly position?: number;
}

export interface DonationWeek extends EntrySummary {
  /** Highest first. */
  readonly recordedRows: readonly DonationRow[];
  readonly unrecordedRows: readonly DonationRow[];
  readonly minimum: number | null;
  /** Over the members with a record. */
  readonly mean: number | null;
}

/** Summarizes the game week `week`, including the members who have left since. */
export function getDonationWeek(view: RecordView, week: CalendarDate): DonationWeek {
  const period = { metric: 'donations', date: week } as const;
  const rows = listEntryRows(view, period);
  const rowsByMember = new Map(rows.map((row) => [row.member, row]));
  const standings = rankMembers([...rowsByMember.keys()], (member) => rowsByMember.get(member)?.value);
  return {
    ...summarizeEntryRows(rows, period),
    recordedRows: standings.flatMap(({ member, position }) => {
      const row = rowsByMember.get(member);
      return row ? [{ ...row, position }] : [];
    }),
    unrecordedRows: rows.filter(({ value }) => value === null),
    minimum: getMinimum(view, 'donations', week),
    mean: getMean(rows.map(({ value }) => value)),
  };
}
