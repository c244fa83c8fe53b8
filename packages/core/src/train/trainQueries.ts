import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import type { RecordView } from '../records/recordStore.ts';
import { addDays, type CalendarDate } from '../time/calendar.ts';
import { getZonedDateTime } from '../time/timeZone.ts';
import { addMinutes, type Timestamp } from '../time/timestamp.ts';
import { createTrainDay, getTrainSettings, getVipId, hasDeparted } from './schedule.ts';
import { trainDays, type TrainDay, type TrainTally } from './tables.ts';

export type TrainRole = 'conductor' | 'vip';

/** One member's seat on one train. */
export interface TrainTurn {
  readonly date: CalendarDate;
  readonly departsAt: Timestamp;
  readonly memberId: string;
  readonly role: TrainRole;
}

export interface TrainDuty extends TrainTurn {
  readonly remindsAt: Timestamp;
}

/** Returns the stored day, or an unassigned one. */
export function getTrainDay(view: RecordView, date: CalendarDate): TrainDay {
  return view.get(trainDays, { date }) ?? createTrainDay(date, getTrainSettings(view));
}

/** Returns today's date in the time zone of the train. */
export function getTrainDate(view: RecordView, currentTime: Timestamp): CalendarDate {
  return getZonedDateTime(currentTime, getTrainSettings(view).timeZone).date;
}

/** Returns today's train until it departs, and then tomorrow's. */
export function getNextTrainDay(view: RecordView, currentTime: Timestamp): TrainDay {
  const today = getTrainDay(view, getTrainDate(view, currentTime));
  return hasDeparted(today, currentTime) ? getTrainDay(view, addDays(today.date, 1)) : today;
}

/** Returns the stored days whose train has not departed, earliest first. */
export function listUpcomingTrainDays(view: RecordView, currentTime: Timestamp): TrainDay[] {
  return sortBy(
    view.list(trainDays).filter((day) => !hasDeparted(day, currentTime)),
    'date',
  );
}

/** Returns the stored days whose train has departed, latest first. */
export function listDepartedTrainDays(view: RecordView, currentTime: Timestamp): TrainDay[] {
  return orderBy(
    view.list(trainDays).filter((day) => hasDeparted(day, currentTime)),
    'date',
    'desc',
  );
}

function listTurnsOfDay(day: TrainDay, currentTime: Timestamp): TrainTurn[] {
  const { date, departsAt, conductorId } = day;
  const vipId = getVipId(day, currentTime);
  const turns: TrainTurn[] = [];
  if (conductorId !== null) turns.push({ date, departsAt, memberId: conductorId, role: 'conductor' });
  if (vipId !== null) turns.push({ date, departsAt, memberId: vipId, role: 'vip' });
  return turns;
}

/** Returns every member's turns on departed trains, latest first. */
export function listPastTrainTurns(view: RecordView, currentTime: Timestamp): TrainTurn[] {
  return listDepartedTrainDays(view, currentTime).flatMap((day) => listTurnsOfDay(day, currentTime));
}

/** Returns the turns of `memberId` on trains that have not departed, earliest first. */
export function listTrainDuties(view: RecordView, memberId: string, currentTime: Timestamp): TrainDuty[] {
  const { reminderMinutes } = getTrainSettings(view);
  return listUpcomingTrainDays(view, currentTime)
    .flatMap((day) => listTurnsOfDay(day, currentTime))
    .filter((turn) => turn.memberId === memberId)
    .map((turn) => ({ ...turn, remindsAt: addMinutes(turn.departsAt, -reminderMinutes) }));
}

/** Most votes first. The earliest vote breaks a tie. */
export function sortTallies(tallies: readonly TrainTally[]): TrainTally[] {
  return orderBy(tallies, ['voteCount', 'firstVoteIndex'], ['desc', 'asc']);
}
