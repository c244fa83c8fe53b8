import orderBy from 'lodash/orderBy.js';
import { members, type Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { kudosCounts, receivedKudos, type Kudos } from './tables.ts';

export interface KudosBoardEntry {
  readonly member: Member;
  readonly count: number;
  /** Starts at 1. Equal counts share a position. */
  readonly position: number;
}

/** Returns the kudos that `memberId` received, latest week first and by reason within a week. */
export function listReceivedKudos(view: RecordView, memberId: string): Kudos[] {
  return orderBy(view.listBy(receivedKudos, 'memberId', memberId), ['week', 'reason', 'id'], ['desc', 'asc', 'asc']);
}

export function countReceivedKudos(view: RecordView, memberId: string, week: CalendarDate): number {
  return view.listBy(receivedKudos, 'memberId', memberId).filter((kudos) => kudos.week === week).length;
}

/** Returns the members who received kudos in `week`, most first. It is empty until the week is completed. */
export function getKudosBoard(view: RecordView, week: CalendarDate): KudosBoardEntry[] {
  const entries = view.listBy(kudosCounts, 'week', week).flatMap(({ memberId, count }) => {
    const member = view.get(members, { id: memberId });
    return member ? [{ member, count }] : [];
  });
  const sortedEntries = orderBy(entries, ['count', ({ member }) => member.name.toLowerCase()], ['desc', 'asc']);
  return sortedEntries.map((entry) => ({
    ...entry,
    position: sortedEntries.findIndex(({ count }) => count === entry.count) + 1,
  }));
}
