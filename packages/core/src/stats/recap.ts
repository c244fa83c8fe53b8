import sum from 'lodash/sum.js';
import { getKudosBoard } from '../kudos/kudosQueries.ts';
import { sortMembersByName } from '../members/memberQueries.ts';
import { members, type Member } from '../members/tables.ts';
import type { StormMatch } from '../storms/tables.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { listHeldEvents, type HeldEvent } from './heldEvents.ts';
import { getParticipation, isCountedFor, type Participation } from './participation.ts';
import { rankMembers, type Standing } from './standings.ts';
import type { StatsContext } from './statsContext.ts';
import { countResults, type ResultCounts } from './stormRecord.ts';
import { getWeeklyValues, sumScores, type AmountMetric } from './weeklyValues.ts';

const TOP_PERFORMER_COUNT = 3;

/** A recorded value and how it compares with the other recorded values. */
export interface Placement {
  readonly value: number;
  readonly position: number;
  readonly fieldSize: number;
}

export interface EventResult {
  readonly event: HeldEvent;
  readonly isRecorded: boolean;
  /** The match in which the member has a score. */
  readonly match: StormMatch | undefined;
  /** Among the member's own team. Null without a record, or without a total. */
  readonly placement: Placement | null;
}

export interface MemberRecap {
  /** Leaves out the events held while the player was not a member. */
  readonly results: readonly EventResult[];
  readonly participation: Participation;
  readonly vs: Placement | null;
  readonly donations: Placement | null;
  readonly heroPower: Placement | null;
  readonly kudosCount: number;
}

export interface Leaderboard {
  /** Null when nobody has a value. */
  readonly total: number | null;
  readonly recordedCount: number;
  /** The highest values above zero. */
  readonly topPerformers: readonly Standing[];
}

export interface AllianceRecap {
  readonly events: readonly { readonly event: HeldEvent; readonly leaderboard: Leaderboard }[];
  readonly participation: Participation;
  readonly stormResults: ResultCounts;
  readonly vs: Leaderboard;
  readonly donations: Leaderboard;
  readonly kudos: Leaderboard;
}

export function getMemberRecap(context: StatsContext, member: Member, week: CalendarDate): MemberRecap {
  const events = listHeldEvents(context, week).filter((event) => isCountedFor(event, member));
  function getMetricPlacement(metric: AmountMetric): Placement | null {
    const values = getWeeklyValues(context, metric, week);
    return getPlacement(values.get(member.id) ?? null, [...values.values()]);
  }
  return {
    results: events.map((event) => getEventResult(event, member)),
    participation: getParticipation(events, [member]),
    vs: getMetricPlacement('vs'),
    donations: getMetricPlacement('donations'),
    heroPower: getMetricPlacement('heroPower'),
    kudosCount: getKudosCounts(context, week).get(member.id) ?? 0,
  };
}

/** Includes the members who have left since, so that a past week does not change. */
export function getAllianceRecap(context: StatsContext, week: CalendarDate): AllianceRecap {
  const allMembers = sortMembersByName(context.view.list(members));
  const events = listHeldEvents(context, week);
  return {
    events: events.map((event) => ({ event, leaderboard: createLeaderboard(allMembers, sumScores([event])) })),
    participation: getParticipation(events, allMembers),
    stormResults: countResults(events.flatMap(({ matches }) => matches)),
    vs: createLeaderboard(allMembers, getWeeklyValues(context, 'vs', week)),
    donations: createLeaderboard(allMembers, getWeeklyValues(context, 'donations', week)),
    kudos: createLeaderboard(allMembers, getKudosCounts(context, week)),
  };
}

function getEventResult(event: HeldEvent, member: Member): EventResult {
  const score = event.scoresByMemberId.get(member.id);
  const teamValues = [...event.scoresByMemberId.values()]
    .filter(({ eventId }) => eventId === score?.eventId)
    .flatMap(({ value }) => value ?? []);
  return {
    event,
    isRecorded: score !== undefined,
    match: event.matches.find(({ id }) => id === score?.eventId),
    placement: getPlacement(score?.value ?? null, teamValues),
  };
}

function getPlacement(value: number | null, allValues: readonly number[]): Placement | null {
  if (value === null) return null;
  return { value, position: allValues.filter((other) => other > value).length + 1, fieldSize: allValues.length };
}

function getKudosCounts({ view }: StatsContext, week: CalendarDate): Map<string, number> {
  return new Map(getKudosBoard(view, week).map(({ member, count }) => [member.id, count]));
}

function createLeaderboard(allMembers: readonly Member[], values: ReadonlyMap<string, number>): Leaderboard {
  const standings = rankMembers(allMembers, ({ id }) => values.get(id));
  return {
    total: values.size === 0 ? null : sum([...values.values()]),
    recordedCount: values.size,
    topPerformers: standings.slice(0, TOP_PERFORMER_COUNT).filter(({ value }) => value > 0),
  };
}
