import { timeOffPeriods } from '@alliance/core/attendance/tables';
import type { MatchCancelledEvent, StormEvent } from '@alliance/core/storms/events';
import { areSignupsOpen } from '@alliance/core/storms/matchState';
import { findOtherTeamMatch } from '@alliance/core/storms/rosterQueries';
import { rosterSlots, signups, stormMatches, type RosterRole, type StormMatch } from '@alliance/core/storms/tables';
import { getGameDay } from '@alliance/core/time/gameTime';
import { findMemberName, formatServerTime, listOfficerIds, type Push, type PushContext } from './push.ts';

export const STORM_NAMES = { desert: 'Desert Storm', canyon: 'Canyon Storm' };
const ROLE_TITLES = { starter: 'You’re a starter', sub: 'You’re a substitute' };

export async function createStormPushes(context: PushContext, event: StormEvent): Promise<Push[]> {
  const match = await context.records.get(stormMatches, { id: event.matchId });
  if (!match || match.startsAt <= context.currentTime) return [];
  switch (event.type) {
    case 'signupsOpened':
      return createSignupPushes(context, match, 'Sign-ups are open');
    case 'signupReminderDue':
      return createSignupPushes(context, match, 'Sign-ups close soon');
    case 'rosterPublished':
      return [await createRolePush(context, match, 'starter'), await createRolePush(context, match, 'sub')];
    case 'rosterRoleChanged':
      return createRoleChangePushes(context, match, event);
    case 'matchRescheduled':
      return [await createReschedulePush(context, match)];
    case 'starterWithdrew':
      return createStarterWithdrawalPushes(context, match, event.memberId);
    case 'substituteWithdrew':
      return [createWithdrawalPush(context, match, event.memberId, 'You have one substitute fewer.')];
    case 'starterReplaced':
      return createReplacementPushes(context, match, event);
  }
}

export function createCancellationPushes(context: PushContext, { match, memberIds }: MatchCancelledEvent): Push[] {
  if (match.startsAt <= context.currentTime) return [];
  const body = describeMatch(context, match);
  return [
    {
      category: 'roster',
      memberIds,
      title: 'Your match is cancelled',
      body,
      path: '/events',
      expiresAt: match.startsAt,
    },
  ];
}

function describeMatch(context: PushContext, match: MatchCancelledEvent['match']): string {
  return `${STORM_NAMES[match.type]}, team ${match.team}: ${formatServerTime(context, match.startsAt)}.`;
}

async function createSignupPushes(context: PushContext, match: StormMatch, title: string): Promise<Push[]> {
  if (!areSignupsOpen(match, context.currentTime)) return [];
  return [
    {
      category: 'signups',
      memberIds: await listMemberIdsToAsk(context, match),
      title,
      body: `${describeMatch(context, match)} Can you play?`,
      path: `/matches/${match.id}?tab=signups`,
      expiresAt: match.signupClosesAt,
    },
  ];
}

/** Leaves out those who have answered, have time off that day or play for the other team. */
async function listMemberIdsToAsk(context: PushContext, match: StormMatch): Promise<string[]> {
  const { records, profile, activeMembers } = context;
  const gameDay = getGameDay(match.startsAt, profile.resetTime);
  const otherMatch = findOtherTeamMatch(match, await records.listBy(stormMatches, 'week', match.week));
  const exclusions = [
    ...(await records.listBy(signups, 'matchId', match.id)),
    ...(await records.list(timeOffPeriods)).filter(
      ({ startDate, endDate }) => startDate <= gameDay && gameDay <= endDate,
    ),
    ...(otherMatch ? await records.listBy(rosterSlots, 'matchId', otherMatch.id) : []),
  ];
  const excludedIds = new Set(exclusions.map((record) => record.memberId));
  return activeMembers.map((member) => member.id).filter((memberId) => !excludedIds.has(memberId));
}

function createRosterContent(match: StormMatch): Pick<Push, 'category' | 'path' | 'expiresAt'> {
  return { category: 'roster', path: `/matches/${match.id}?tab=roster`, expiresAt: match.startsAt };
}

async function createRolePush(context: PushContext, match: StormMatch, role: RosterRole): Promise<Push> {
  const slots = await context.records.listBy(rosterSlots, 'matchId', match.id);
  return {
    ...createRosterContent(match),
    memberIds: slots.filter((slot) => slot.role === role && !slot.hasWithdrawn).map((slot) => slot.memberId),
    title: ROLE_TITLES[role],
    body: describeMatch(context, match),
  };
}

async function createRoleChangePushes(
  context: PushContext,
  match: StormMatch,
  { memberId, role }: { memberId: string; role: RosterRole | null },
): Promise<Push[]> {
  const slot = await context.records.get(rosterSlots, { matchId: match.id, memberId });
  if ((slot?.role ?? null) !== role) return [];
  const title = role === null ? 'You’re off the roster' : ROLE_TITLES[role];
  return [{ ...createRosterContent(match), memberIds: [memberId], title, body: describeMatch(context, match) }];
}

/** A phone keeps the reminder for the old time until it next syncs. */
async function createReschedulePush(context: PushContext, match: StormMatch): Promise<Push> {
  const slots = await context.records.listBy(rosterSlots, 'matchId', match.id);
  return {
    ...createRosterContent(match),
    memberIds: slots.filter((slot) => !slot.hasWithdrawn).map((slot) => slot.memberId),
    title: 'Your match has a new time',
    body: describeMatch(context, match),
  };
}

function createWithdrawalPush(context: PushContext, match: StormMatch, memberId: string, consequence: string): Push {
  return {
    ...createRosterContent(match),
    memberIds: listOfficerIds(context).filter((officerId) => officerId !== memberId),
    title: `${findMemberName(context, memberId) ?? 'A player'} can’t make it`,
    body: `${describeMatch(context, match)} ${consequence}`,
  };
}

async function createStarterWithdrawalPushes(
  context: PushContext,
  match: StormMatch,
  memberId: string,
): Promise<Push[]> {
  const slot = await context.records.get(rosterSlots, { matchId: match.id, memberId });
  return slot?.hasWithdrawn ? [createWithdrawalPush(context, match, memberId, 'Pick a substitute.')] : [];
}

async function createReplacementPushes(
  context: PushContext,
  match: StormMatch,
  { memberId, replacementId }: { memberId: string; replacementId: string },
): Promise<Push[]> {
  const slot = await context.records.get(rosterSlots, { matchId: match.id, memberId: replacementId });
  if (slot?.role !== 'starter') return [];
  return [
    {
      ...createRosterContent(match),
      memberIds: [replacementId],
      title: 'You’re a starter now',
      body: `You step in for ${findMemberName(context, memberId) ?? 'a teammate'}. ${describeMatch(context, match)}`,
    },
  ];
}
