import sortBy from 'lodash/sortBy.js';
import { listActiveMembers } from '../members/memberQueries.ts';
import type { Member } from '../members/tables.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { listHeldEvents } from './heldEvents.ts';
import { getParticipation } from './participation.ts';
import type { StatsContext } from './statsContext.ts';
import { getMean, getWeeklyValues } from './weeklyValues.ts';
import { getLastCompletedWeek, listWeeks } from './weeks.ts';

export const RECENT_WEEK_COUNT = 3;
export const BASELINE_WEEK_COUNT = 6;
export const MIN_DECLINE_RATIO = 0.35;
/** With fewer recorded weeks or events in the baseline, a decline is likely to be chance. */
const MIN_BASELINE_RECORD_COUNT = 3;

const ACTIVITY_METRICS = ['participation', 'vs', 'donations'] as const;
type ActivityMetric = (typeof ACTIVITY_METRICS)[number];

export interface Decline {
  readonly metric: ActivityMetric;
  readonly baselineValue: number;
  readonly recentValue: number;
  /** The relative change, from −1 to −`MIN_DECLINE_RATIO`. */
  readonly ratio: number;
}

export interface FallingMember {
  readonly member: Member;
  /** Steepest first, and at least one. */
  readonly declines: readonly Decline[];
}

/** Returns the baseline weeks followed by the recent weeks. All are completed. */
export function listActivityWeeks(context: StatsContext): CalendarDate[] {
  return listWeeks(getLastCompletedWeek(context), BASELINE_WEEK_COUNT + RECENT_WEEK_COUNT);
}

/** Returns the active members whose recent weeks are well below their own baseline, most declines first. */
export function listFallingMembers(context: StatsContext): FallingMember[] {
  const weeks = listActivityWeeks(context);
  const windows = ACTIVITY_METRICS.map((metric) => ({
    metric,
    getBaselineLevel: createLevelGetter(context, metric, weeks.slice(0, BASELINE_WEEK_COUNT)),
    getRecentLevel: createLevelGetter(context, metric, weeks.slice(BASELINE_WEEK_COUNT)),
  }));
  const fallingMembers = listActiveMembers(context.view).flatMap((member) => {
    const declines = windows.flatMap(({ metric, getBaselineLevel, getRecentLevel }): Decline[] => {
      const { value: baselineValue, recordCount } = getBaselineLevel(member);
      const { value: recentValue } = getRecentLevel(member);
      if (!baselineValue || recentValue === null || recordCount < MIN_BASELINE_RECORD_COUNT) return [];
      const ratio = recentValue / baselineValue - 1;
      return ratio <= -MIN_DECLINE_RATIO ? [{ metric, baselineValue, recentValue, ratio }] : [];
    });
    return declines.length > 0 ? [{ member, declines: sortBy(declines, 'ratio') }] : [];
  });
  return sortBy(fallingMembers, [({ declines }) => -declines.length, ({ declines }) => declines[0]?.ratio]);
}

/** A member's mean or participation over some weeks, and the number of records behind it. */
interface Level {
  readonly value: number | null;
  readonly recordCount: number;
}

function createLevelGetter(
  context: StatsContext,
  metric: ActivityMetric,
  weeks: readonly CalendarDate[],
): (member: Member) => Level {
  if (metric === 'participation') {
    // An event whose scores nobody entered says nothing about any one member.
    const events = weeks
      .flatMap((week) => listHeldEvents(context, week))
      .filter((event) => event.scoresByMemberId.size > 0);
    return (member) => {
      const { ratio, recordedCount } = getParticipation(events, [member]);
      return { value: ratio, recordCount: recordedCount };
    };
  }
  const valuesByWeek = weeks.map((week) => getWeeklyValues(context, metric, week));
  return (member) => {
    const recordedValues = valuesByWeek.flatMap((values) => values.get(member.id) ?? []);
    return { value: getMean(recordedValues), recordCount: recordedValues.length };
  };
}
