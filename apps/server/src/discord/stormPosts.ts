import { sortMembersByName } from '@alliance/core/members/memberQueries';
import { members } from '@alliance/core/members/tables';
import type { MatchCancelledEvent, StormEvent } from '@alliance/core/storms/events';
import { areSignupsOpen } from '@alliance/core/storms/matchState';
import { rosterSlots, stormMatches, type RosterRole, type StormMatch } from '@alliance/core/storms/tables';
import { STORM_NAMES } from '../notifications/stormPushes.ts';
import { escapeMarkdown, formatReaderTime } from './markdown.ts';
import { formatEventTime, formatMemberName, type PostContext } from './postContext.ts';

type PostedStormEvent = Exclude<StormEvent, { type: 'starterWithdrew' | 'substituteWithdrew' }>;

const ROLE_PHRASES = { starter: 'is now a starter', sub: 'is now a substitute' };

export async function createStormLines(context: PostContext, event: PostedStormEvent): Promise<string[]> {
  const match = await context.records.get(stormMatches, { id: event.matchId });
  if (!match || match.startsAt <= context.currentTime) return [];
  switch (event.type) {
    case 'signupsOpened':
      return createSignupLines(context, match, 'Sign-ups are open');
    case 'signupReminderDue':
      return createSignupLines(context, match, 'Sign-ups close soon');
    case 'rosterPublished':
      return createRosterLines(context, match);
    case 'rosterRoleChanged':
      return createRoleChangeLines(context, match, event);
    case 'matchRescheduled':
      return createHeaderLines(context, match, 'New time');
    case 'starterReplaced':
      return createReplacementLines(context, match, event);
  }
}

export function createCancellationLines(context: PostContext, { match }: MatchCancelledEvent): string[] {
  if (match.startsAt <= context.currentTime) return [];
  return [formatTitle(match, 'Cancelled'), `It was planned for ${formatEventTime(context, match.startsAt)}`];
}

function formatTitle({ type, team }: Pick<StormMatch, 'type' | 'team'>, title: string): string {
  return `**${title}: ${STORM_NAMES[type]}, team ${team}**`;
}

function createHeaderLines(context: PostContext, match: StormMatch, title: string): string[] {
  return [formatTitle(match, title), `Starts ${formatEventTime(context, match.startsAt)}`];
}

function createSignupLines(context: PostContext, match: StormMatch, title: string): string[] {
  if (!areSignupsOpen(match, context.currentTime)) return [];
  return [
    ...createHeaderLines(context, match, title),
    `Answer in the app, or tell an officer, by ${formatReaderTime(match.signupClosesAt)}`,
  ];
}

async function createRosterLines(context: PostContext, match: StormMatch): Promise<string[]> {
  const slots = await context.records.listBy(rosterSlots, 'matchId', match.id);
  const activeMembers = sortMembersByName(await context.records.listBy(members, 'status', 'active'));
  function createRoleLines(role: RosterRole, title: string): string[] {
    const memberIds = slots.filter((slot) => slot.role === role && !slot.hasWithdrawn).map((slot) => slot.memberId);
    const names = activeMembers.filter(({ id }) => memberIds.includes(id)).map(({ name }) => escapeMarkdown(name));
    return names.length > 0 ? ['', `**${title} (${names.length})**`, names.join(' · ')] : [];
  }
  return [
    ...createHeaderLines(context, match, 'Roster'),
    ...createRoleLines('starter', 'Starters'),
    ...createRoleLines('sub', 'Substitutes'),
  ];
}

async function createRoleChangeLines(
  context: PostContext,
  match: StormMatch,
  { memberId, role }: { memberId: string; role: RosterRole | null },
): Promise<string[]> {
  const slot = await context.records.get(rosterSlots, { matchId: match.id, memberId });
  if ((slot?.role ?? null) !== role) return [];
  return [
    ...createHeaderLines(context, match, 'Roster change'),
    `${await formatMemberName(context, memberId)} ${role ? ROLE_PHRASES[role] : 'is off the roster'}`,
  ];
}

/** A roster that is not confirmed has not been posted, so a change to it is not either. */
async function createReplacementLines(
  context: PostContext,
  match: StormMatch,
  { memberId, replacementId }: { memberId: string; replacementId: string },
): Promise<string[]> {
  const slot = await context.records.get(rosterSlots, { matchId: match.id, memberId: replacementId });
  if (match.preparation !== 'rostered' || slot?.role !== 'starter') return [];
  return [
    ...createHeaderLines(context, match, 'Roster change'),
    `${await formatMemberName(context, replacementId)} starts instead of ${await formatMemberName(context, memberId)}`,
  ];
}
