import orderBy from 'lodash/orderBy.js';
import { MAX_STARTER_COUNT, MAX_SUBSTITUTE_COUNT } from '../game/storms.ts';
import { getPower, type PowerBasis } from '../members/power.ts';
import type { Member } from '../members/tables.ts';
import type { Timestamp } from '../time/timestamp.ts';

export interface RosterCandidate {
  readonly member: Member;
  /** Null for a member whom an officer rostered without a sign-up. */
  readonly signedUpAt: Timestamp | null;
}

export interface RosterGroups {
  readonly starters: RosterCandidate[];
  readonly substitutes: RosterCandidate[];
  /** Available, but not on the roster. */
  readonly unassigned: RosterCandidate[];
}

/** Sorts by power, descending. The earlier sign-up wins a tie, and members without a reading come last. */
export function sortCandidates(candidates: readonly RosterCandidate[], basis: PowerBasis): RosterCandidate[] {
  return orderBy(
    candidates,
    [({ member }) => getPower(member, basis) ?? -1, ({ signedUpAt }) => signedUpAt, ({ member }) => member.name],
    ['desc', 'asc', 'asc'],
  );
}

export function proposeRoster(candidates: readonly RosterCandidate[], basis: PowerBasis): RosterGroups {
  const sortedCandidates = sortCandidates(candidates, basis);
  const rosterSize = MAX_STARTER_COUNT + MAX_SUBSTITUTE_COUNT;
  return {
    starters: sortedCandidates.slice(0, MAX_STARTER_COUNT),
    substitutes: sortedCandidates.slice(MAX_STARTER_COUNT, rosterSize),
    unassigned: sortedCandidates.slice(rosterSize),
  };
}
