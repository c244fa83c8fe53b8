import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import { isOfficer } from '../members/ranks.ts';
import { members, type Member } from '../members/tables.ts';
import { areSignupsOpen, getMatchState } from '../storms/matchState.ts';
import { findBestReplacement, getOtherTeamMemberIds } from '../storms/rosterQueries.ts';
import { rosterSlots, signups, stormMatches, type RosterRole, type StormMatch } from '../storms/tables.ts';
import { addMinutes, MINUTES_PER_DAY } from '../time/timestamp.ts';
import type { BaseHubItem, HubContext } from './hubItem.ts';

/** Older matches without a result share one item, so that they cannot crowd out the rest. */
const RESULT_WINDOW_MINUTES = 14 * MINUTES_PER_DAY;
const DRAFT_WINDOW_MINUTES = 3 * MINUTES_PER_DAY;
/** This close to the start, a roster is due even while sign-ups are open. */
const ROSTER_WINDOW_MINUTES = MINUTES_PER_DAY;

export type StormHubItem = BaseHubItem & { readonly match: StormMatch } & (
    | { readonly type: 'openSignup' }
    | { readonly type: 'availableForMatch' }
    | { readonly type: 'rosterSlot'; readonly role: RosterRole }
    | { readonly type: 'draftMatch' }
    | { readonly type: 'unconfirmedRoster'; readonly availableCount: number }
    | { readonly type: 'withdrawnStarter'; readonly member: Member; readonly replacement: Member | undefined }
    | { readonly type: 'unrecordedResult' }
    | { readonly type: 'overdueResults'; readonly count: number }
  );

export function listStormItems(context: HubContext): StormHubItem[] {
  const oldestStart = addMinutes(context.currentTime, -RESULT_WINDOW_MINUTES);
  const [recentMatches, oldMatches] = partition(
    context.view.list(stormMatches).filter((match) => !match.isClosed),
    (match) => match.startsAt >= oldestStart,
  );
  const ownItems = recentMatches.flatMap((match) => listOwnItems(context, match));
  if (!isOfficer(context.actor)) return ownItems;
  return [
    ...ownItems,
    ...recentMatches.flatMap((match) => listOfficerItems(context, match)),
    ...listOverdueResults(oldMatches),
  ];
}

/** The item leads to the oldest match. A draft that nobody opened or recorded did not take place. */
function listOverdueResults(oldMatches: readonly StormMatch[]): StormHubItem[] {
  const heldMatches = oldMatches.filter((match) => match.preparation !== 'draft' || match.result !== null);
  const match = minBy(heldMatches, 'startsAt');
  if (!match) return [];
  return [
    { type: 'overdueResults', key: match.id, match, section: 'needsYou', dueAt: null, count: heldMatches.length },
  ];
}

function listOwnItems({ view, actor: { memberId }, currentTime }: HubContext, match: StormMatch): StormHubItem[] {
  const state = getMatchState(match, currentTime);
  const duty = { key: match.id, match, section: 'comingUp', dueAt: match.startsAt } as const;
  if (match.preparation === 'rostered') {
    const slot = view.get(rosterSlots, { matchId: match.id, memberId });
    return slot && !slot.hasWithdrawn && state !== 'review' ? [{ ...duty, type: 'rosterSlot', role: slot.role }] : [];
  }
  if (state !== 'signup' || getOtherTeamMemberIds(view, match).has(memberId)) return [];
  const signup = view.get(signups, { matchId: match.id, memberId });
  if (signup) return signup.available ? [{ ...duty, type: 'availableForMatch' }] : [];
  if (!areSignupsOpen(match, currentTime)) return [];
  return [{ type: 'openSignup', key: match.id, match, section: 'needsYou', dueAt: match.signupClosesAt }];
}

function listOfficerItems(context: HubContext, match: StormMatch): StormHubItem[] {
  const { view, currentTime } = context;
  const action = { key: match.id, match, section: 'needsYou' } as const;
  switch (getMatchState(match, currentTime)) {
    case 'draft': {
      const isDue = match.signupClosesAt <= addMinutes(currentTime, DRAFT_WINDOW_MINUTES);
      return isDue ? [{ ...action, type: 'draftMatch', dueAt: match.signupClosesAt }] : [];
    }
    case 'signup': {
      const startsSoon = match.startsAt <= addMinutes(currentTime, ROSTER_WINDOW_MINUTES);
      if (areSignupsOpen(match, currentTime) && !startsSoon) return [];
      const availableCount = view.listBy(signups, 'matchId', match.id).filter((signup) => signup.available).length;
      return [{ ...action, type: 'unconfirmedRoster', dueAt: match.startsAt, availableCount }];
    }
    case 'rostered':
      return listWithdrawals(context, match);
    case 'review':
      return [{ ...action, type: 'unrecordedResult', dueAt: null }];
    case 'live':
    case 'closed':
      return [];
  }
}

function listWithdrawals({ view }: HubContext, match: StormMatch): StormHubItem[] {
  return view.listBy(rosterSlots, 'matchId', match.id).flatMap((slot): StormHubItem[] => {
    const member = slot.hasWithdrawn ? view.get(members, { id: slot.memberId }) : undefined;
    if (!member) return [];
    const replacement = findBestReplacement(view, match, member.id)?.member;
    const key = `${match.id}/${member.id}`;
    return [{ type: 'withdrawnStarter', key, section: 'needsYou', dueAt: match.startsAt, match, member, replacement }];
  });
}
