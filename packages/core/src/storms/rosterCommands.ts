import * as v from 'valibot';
import { MAX_STARTER_COUNT, MAX_SUBSTITUTE_COUNT } from '../game/storms.ts';
import { getActiveMember } from '../members/memberQueries.ts';
import { PowerBasisSchema } from '../members/power.ts';
import { requireOfficer, requireSelfOrOfficer } from '../members/ranks.ts';
import { copyAssignment, copySwappedAssignment } from '../plans/planWrites.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { requireUnclosedMatch, requireUpcomingMatch } from './matchState.ts';
import { applyAnswerToRoster, publishRoster, putRosterRole, requireValidRoster } from './rosterWrites.ts';
import { putSignup } from './signupWrites.ts';
import { RosterRoleSchema, rosterSlots, stormMatches } from './tables.ts';

/** Moves members between roles in one step, so that a swap works on a full roster. A null `role` removes. */
export const setRosterRoles = defineCommand({
  name: 'setRosterRoles',
  input: v.object({
    matchId: IdSchema,
    moves: v.pipe(
      v.array(v.object({ memberId: IdSchema, role: v.nullable(RosterRoleSchema) })),
      v.maxLength(2 * (MAX_STARTER_COUNT + MAX_SUBSTITUTE_COUNT)),
    ),
  }),
  async execute({ records, actor, emit }, { matchId, moves }) {
    requireOfficer(actor);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    requireUnclosedMatch(match);
    await copySwappedAssignment(records, matchId, moves);
    for (const { memberId, role } of moves) {
      if (role !== null) await getActiveMember(records, memberId);
      const previousRole = (await records.get(rosterSlots, { matchId, memberId }))?.role ?? null;
      await putRosterRole(records, match, memberId, role);
      if (match.preparation === 'rostered' && role !== previousRole)
        emit({ type: 'rosterRoleChanged', matchId, memberId, role });
    }
    await requireValidRoster(records, match);
  },
});

export const confirmRoster = defineCommand({
  name: 'confirmRoster',
  input: v.object({ matchId: IdSchema }),
  async execute(context, { matchId }) {
    requireOfficer(context.actor);
    const match = await context.records.getOrThrow(stormMatches, { id: matchId });
    requireUnclosedMatch(match);
    if (match.preparation !== 'rostered') await publishRoster(context, match);
  },
});

/** Replaces the roster with a reviewed proposal and confirms it. */
export const applyRosterProposal = defineCommand({
  name: 'applyRosterProposal',
  input: v.object({
    matchId: IdSchema,
    basis: PowerBasisSchema,
    slots: v.pipe(
      v.array(v.object({ memberId: IdSchema, role: RosterRoleSchema })),
      v.maxLength(MAX_STARTER_COUNT + MAX_SUBSTITUTE_COUNT),
    ),
  }),
  async execute(context, { matchId, basis, slots }) {
    const { records, actor } = context;
    requireOfficer(actor);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    requireUnclosedMatch(match);
    const proposedIds = new Set(slots.map((slot) => slot.memberId));
    for (const { memberId } of await records.listBy(rosterSlots, 'matchId', matchId)) {
      if (!proposedIds.has(memberId)) await putRosterRole(records, match, memberId, null);
    }
    for (const { memberId, role } of slots) {
      await getActiveMember(records, memberId);
      await putRosterRole(records, match, memberId, role);
    }
    await requireValidRoster(records, match);
    await publishRoster(context, { ...match, assignmentBasis: basis });
  },
});

/** "Can't make it" for a rostered member. A starter who has not been replaced yet can take it back. */
export const setWithdrawal = defineCommand({
  name: 'setWithdrawal',
  input: v.object({ matchId: IdSchema, memberId: IdSchema, hasWithdrawn: v.boolean() }),
  async execute(context, { matchId, memberId, hasWithdrawn }) {
    const { records, actor, currentTime } = context;
    requireSelfOrOfficer(actor, memberId);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    requireUpcomingMatch(match, currentTime);
    const { name } = await getActiveMember(records, memberId);
    if (!(await records.get(rosterSlots, { matchId, memberId }))) throw new Refusal('notRostered', { name });
    const source = actor.memberId === memberId ? 'member' : 'officer';
    await putSignup(context, match, { memberId, available: !hasWithdrawn, source });
    await applyAnswerToRoster(context, match, memberId, !hasWithdrawn);
  },
});

/** Takes the starter `memberId` off the roster and gives their slot and their posts to `replacementId`. */
export const replaceStarter = defineCommand({
  name: 'replaceStarter',
  input: v.object({ matchId: IdSchema, memberId: IdSchema, replacementId: IdSchema }),
  async execute({ records, actor, emit }, { matchId, memberId, replacementId }) {
    requireOfficer(actor);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    requireUnclosedMatch(match);
    const { name } = await getActiveMember(records, replacementId);
    const slot = await records.get(rosterSlots, { matchId, memberId });
    if (slot?.role !== 'starter') throw new Refusal('alreadyReplaced');
    const replacementSlot = await records.get(rosterSlots, { matchId, memberId: replacementId });
    if (replacementSlot?.role === 'starter') throw new Refusal('alreadyStarter', { name });
    await copyAssignment(records, matchId, memberId, replacementId);
    await putRosterRole(records, match, memberId, null);
    await putRosterRole(records, match, replacementId, 'starter');
    await requireValidRoster(records, match);
    emit({ type: 'starterReplaced', matchId, memberId, replacementId });
  },
});
