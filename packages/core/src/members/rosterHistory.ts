import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import type { RecordView } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { getPower, type PowerBasis } from './power.ts';
import { memberChanges, powerSnapshots, type Member } from './tables.ts';

export interface RosterEvent {
  readonly member: Member;
  readonly occurredAt: Timestamp;
  readonly type: 'joined' | 'returned' | 'left' | 'name' | 'rank';
  /** For a change of name or rank. */
  readonly previousValue?: string;
  readonly newValue?: string;
}

function listTenureEvents(member: Member): RosterEvent[] {
  // A player who was imported as a former member has a tenure of no length, whose dates mean nothing.
  const tenures = member.tenures.filter(({ joinedAt, leftAt }) => joinedAt !== leftAt);
  return tenures.flatMap(({ joinedAt, leftAt }, index): RosterEvent[] => {
    const arrival: RosterEvent = { member, occurredAt: joinedAt, type: index === 0 ? 'joined' : 'returned' };
    return leftAt === null ? [arrival] : [arrival, { member, occurredAt: leftAt, type: 'left' }];
  });
}

/** Returns the arrivals, departures, renames and rank changes of `members` since `startDate`, latest first. */
export function listRosterEvents(view: RecordView, members: readonly Member[], startDate: CalendarDate): RosterEvent[] {
  const events = members.flatMap((member) => [
    ...view.listBy(memberChanges, 'memberId', member.id).map(({ changedAt, field, previousValue, newValue }) => ({
      member,
      occurredAt: changedAt,
      type: field,
      previousValue,
      newValue,
    })),
    ...listTenureEvents(member),
  ]);
  return orderBy(
    events.filter(({ occurredAt }) => occurredAt >= startDate),
    'occurredAt',
    'desc',
  );
}

export interface PowerReading {
  readonly date: CalendarDate;
  readonly value: number;
  /** The change since the previous reading, or null for the first. */
  readonly change: number | null;
}

/** Returns the readings of `memberId` since `startDate`, latest first. */
export function listPowerReadings(
  view: RecordView,
  memberId: string,
  basis: PowerBasis,
  startDate: CalendarDate,
): PowerReading[] {
  const readings: PowerReading[] = [];
  for (const snapshot of sortBy(view.listBy(powerSnapshots, 'memberId', memberId), 'date')) {
    const value = getPower(snapshot, basis);
    const previousReading = readings.at(-1);
    if (value !== null)
      readings.push({ date: snapshot.date, value, change: previousReading ? value - previousReading.value : null });
  }
  return readings.filter(({ date }) => date >= startDate).reverse();
}
