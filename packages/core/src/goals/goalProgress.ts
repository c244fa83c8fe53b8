import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { allianceProfiles } from '../alliance/tables.ts';
import { donations, vsRecords } from '../contributions/tables.ts';
import { getVsTotal } from '../contributions/vsPoints.ts';
import type { RecordView } from '../records/recordStore.ts';
import { scores, type Score } from '../scores/tables.ts';
import { stormMatches } from '../storms/tables.ts';
import { addWeeks, type CalendarDate } from '../time/calendar.ts';
import { getZonedTimestamp, SERVER_TIME_ZONE } from '../time/timeZone.ts';
import { goals, type Goal } from './tables.ts';

type GoalSubject = Pick<Goal, 'memberId' | 'metric'>;

export interface GoalProgress {
  readonly goal: Goal;
  readonly week: CalendarDate;
  /** Null means "no record", which differs from a recorded zero. */
  readonly value: number | null;
  /** From 0 to 100. It is 100 only when the target is reached. */
  readonly percent: number;
  readonly isReached: boolean;
}

/** A Storm score belongs to the week of its start in the alliance time zone, which can differ from its game week. */
function listWeekScores(view: RecordView, { memberId, metric }: GoalSubject, week: CalendarDate): Score[] {
  const timeZone = view.get(allianceProfiles, {})?.timeZone ?? SERVER_TIME_ZONE;
  const weekStart = getZonedTimestamp(week, '00:00', timeZone);
  const weekEnd = getZonedTimestamp(addWeeks(week, 1), '00:00', timeZone);
  return view.listBy(scores, 'memberId', memberId).filter((score) => {
    if (score.category !== metric) return false;
    const match = view.get(stormMatches, { id: score.eventId });
    return match ? weekStart <= match.startsAt && match.startsAt < weekEnd : score.week === week;
  });
}

/** Returns the member's total for the metric in `week`, or null when nothing is recorded. */
export function getGoalValue(view: RecordView, subject: GoalSubject, week: CalendarDate): number | null {
  const { memberId, metric } = subject;
  if (metric === 'donations') return view.get(donations, { memberId, week })?.amount ?? null;
  if (metric === 'vs') {
    const vsRecord = view.get(vsRecords, { memberId, week });
    return vsRecord ? getVsTotal(vsRecord) : null;
  }
  const weekScores = listWeekScores(view, subject, week);
  return weekScores.length > 0 ? sumBy(weekScores, 'value') : null;
}

export function getGoalProgress(view: RecordView, goal: Goal, week: CalendarDate): GoalProgress {
  const value = getGoalValue(view, goal, week);
  const isReached = value !== null && value >= goal.target;
  const percent = isReached ? 100 : Math.min(99, Math.round(((value ?? 0) / goal.target) * 100));
  return { goal, week, value, percent, isReached };
}

export function findCurrentGoal(view: RecordView, memberId: string): Goal | undefined {
  return maxBy(view.listBy(goals, 'memberId', memberId), 'startWeek');
}

/** Measures each of the `weekCount` weeks before `currentWeek` against its own goal, latest first. */
export function listPastProgress(
  view: RecordView,
  memberId: string,
  currentWeek: CalendarDate,
  weekCount: number,
): GoalProgress[] {
  const memberGoals = view.listBy(goals, 'memberId', memberId);
  return range(1, weekCount + 1).flatMap((offset) => {
    const week = addWeeks(currentWeek, -offset);
    const goal = maxBy(
      memberGoals.filter(({ startWeek }) => startWeek <= week),
      'startWeek',
    );
    return goal ? [getGoalProgress(view, goal, week)] : [];
  });
}
