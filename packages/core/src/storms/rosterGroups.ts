import { MAX_STARTER_COUNT, MAX_SUBSTITUTE_COUNT } from '../game/storms.ts';
import { getPower, type PowerBasis } from '../members/power.ts';
import type { RosterCandidate, RosterGroups } from './autoAssign.ts';
import type { RosterRole } from './tables.ts';

export type RosterGroupName = keyof RosterGroups;

export const ROSTER_GROUP_NAMES: readonly RosterGroupName[] = ['starters', 'substitutes', 'unassigned'];

export const ROLES_BY_GROUP: Record<RosterGroupName, RosterRole | null> = {
  starters: 'starter',
  substitutes: 'sub',
  unassigned: null,
};

export const CAPACITIES_BY_GROUP: Record<RosterGroupName, number> = {
  starters: MAX_STARTER_COUNT,
  substitutes: MAX_SUBSTITUTE_COUNT,
  unassigned: Infinity,
};

export function findGroupOf(groups: RosterGroups, memberId: string): RosterGroupName | undefined {
  return ROSTER_GROUP_NAMES.find((name) => groups[name].some(({ member }) => member.id === memberId));
}

export function listSlots({ starters, substitutes }: RosterGroups): { memberId: string; role: RosterRole }[] {
  return [
    ...starters.map(({ member }) => ({ memberId: member.id, role: 'starter' as const })),
    ...substitutes.map(({ member }) => ({ memberId: member.id, role: 'sub' as const })),
  ];
}

/** Members without a reading add nothing. */
export function sumPower(candidates: readonly RosterCandidate[], basis: PowerBasis): number {
  return candidates.reduce((sum, { member }) => sum + (getPower(member, basis) ?? 0), 0);
}
