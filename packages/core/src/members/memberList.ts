import orderBy from 'lodash/orderBy.js';
import { listHeldEvents } from '../stats/heldEvents.ts';
import { getParticipation, type Participation } from '../stats/participation.ts';
import { getRanking, listPeriodWeeks } from '../stats/rankings.ts';
import type { StatsContext } from '../stats/statsContext.ts';
import { getMean } from '../stats/weeklyValues.ts';
import { addDays, type CalendarDate } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import { sortMembersByName } from './memberQueries.ts';
import { RANKS, type Rank } from './ranks.ts';
import { members, type Member } from './tables.ts';

export const MEMBER_SORTS = ['rank', 'name', 'totalPower', 'heroPower', 'growth', 'activity'] as const;
export type MemberSort = (typeof MEMBER_SORTS)[number];

export const FILTER_VALUES = {
  status: ['active', 'withAccount', 'withoutAccount', 'former'],
  power: ['any', 'aboveAverage', 'belowAverage', 'outdated'],
  growth: ['any', 'growing', 'notGrowing'],
  activity: ['any', 'high', 'low'],
} as const;

export interface MemberFilter {
  readonly status: (typeof FILTER_VALUES.status)[number];
  readonly rank: Rank | 'any';
  readonly power: (typeof FILTER_VALUES.power)[number];
  readonly growth: (typeof FILTER_VALUES.growth)[number];
  readonly activity: (typeof FILTER_VALUES.activity)[number];
}

export const DEFAULT_MEMBER_FILTER: MemberFilter = {
  status: 'active',
  rank: 'any',
  power: 'any',
  growth: 'any',
  activity: 'any',
};

const MAX_READING_AGE_DAYS = 14;
const MIN_HIGH_ACTIVITY_RATIO = 0.5;

/** A member with the figures that the list sorts and filters by. */
export interface MemberSummary {
  readonly member: Member;
  /** The relative change in total power, or null without two readings. */
  readonly growth: number | null;
  readonly participation: Participation;
}

/** Returns the weeks that growth and activity cover, oldest first. They are those of the four-week rankings. */
export function listSummaryWeeks(context: StatsContext): CalendarDate[] {
  return listPeriodWeeks(context, 'fourWeeks');
}

/** Returns every member, former ones included, in name order. */
export function listMemberSummaries(context: StatsContext): MemberSummary[] {
  const weeks = listSummaryWeeks(context);
  const events = weeks.flatMap((week) => listHeldEvents(context, week));
  const { standings } = getRanking(context, { type: 'growth', metric: 'totalPower' }, weeks);
  const growthByMemberId = new Map(standings.map(({ member, value }) => [member.id, value]));
  return sortMembersByName(context.view.list(members)).map((member) => ({
    member,
    growth: growthByMemberId.get(member.id) ?? null,
    participation: getParticipation(events, [member]),
  }));
}

/** A member without a figure matches neither its high nor its low filter, since no record is not a zero. */
export function filterMemberSummaries(
  { profile, currentTime }: StatsContext,
  summaries: readonly MemberSummary[],
  filter: MemberFilter,
): MemberSummary[] {
  const activeSummaries = summaries.filter(({ member }) => member.status === 'active');
  const averagePower = getMean(activeSummaries.map(({ member }) => member.totalPower)) ?? 0;
  const oldestReadingDate = addDays(getGameDay(currentTime, profile.resetTime), -MAX_READING_AGE_DAYS);
  return summaries.filter(({ member, growth, participation: { ratio } }) => {
    const { totalPower, hasAccount } = member;
    const isActive = member.status === 'active';
    const statusMatches = {
      active: isActive,
      withAccount: hasAccount,
      withoutAccount: isActive && !hasAccount,
      former: !isActive,
    };
    const powerMatches = {
      any: true,
      aboveAverage: totalPower !== null && totalPower >= averagePower,
      belowAverage: totalPower !== null && totalPower < averagePower,
      outdated: [member.totalPowerDate, member.heroPowerDate].every(
        (date) => date === null || date < oldestReadingDate,
      ),
    };
    const growthMatches = {
      any: true,
      growing: growth !== null && growth > 0,
      notGrowing: growth !== null && growth <= 0,
    };
    const activityMatches = {
      any: true,
      high: ratio !== null && ratio >= MIN_HIGH_ACTIVITY_RATIO,
      low: ratio !== null && ratio < MIN_HIGH_ACTIVITY_RATIO,
    };
    return (
      (filter.rank === 'any' || filter.rank === member.rank) &&
      statusMatches[filter.status] &&
      powerMatches[filter.power] &&
      growthMatches[filter.growth] &&
      activityMatches[filter.activity]
    );
  });
}

function getSortValue(
  { member, growth, participation }: MemberSummary,
  sort: Exclude<MemberSort, 'name'>,
): number | null {
  if (sort === 'rank') return RANKS.indexOf(member.rank);
  if (sort === 'growth') return growth;
  return sort === 'activity' ? participation.ratio : member[sort];
}

/** Sorts `summaries`, which are in name order, highest first unless `isReversed`. No record goes last either way. */
export function sortMemberSummaries(
  summaries: readonly MemberSummary[],
  sort: MemberSort,
  isReversed: boolean,
): MemberSummary[] {
  if (sort === 'name') return isReversed ? [...summaries].reverse() : [...summaries];
  return orderBy(
    summaries,
    [(summary) => getSortValue(summary, sort) === null, (summary) => getSortValue(summary, sort)],
    ['asc', isReversed ? 'asc' : 'desc'],
  );
}
