import sumBy from 'lodash/sumBy.js';
import type { StormType } from '../game/storms.ts';
import { getPower } from '../members/power.ts';
import { isOfficer, type Actor } from '../members/ranks.ts';
import type { Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getRosterGroups } from '../storms/rosterQueries.ts';
import { rosterSlots, type StormMatch } from '../storms/tables.ts';
import { BATTLE_MAPS, type PostId } from './maps.ts';
import { battlePlans, createEmptyPlan, planAssignments, type Assignment, type BattlePlan } from './tables.ts';

export interface PlannedStarter extends Assignment {
  /** 0 for a member without a reading. */
  readonly power: number;
  readonly member: Member;
  readonly substitute: Member | undefined;
}

/** A match's plan joined with its roster. Every list is in order of power. */
export interface Lineup extends Pick<BattlePlan, 'faction' | 'strategyId' | 'labels'> {
  readonly stormType: StormType;
  /** The starters who are expected to play. */
  readonly starters: readonly PlannedStarter[];
  /** They keep their posts only so that their replacements can inherit them. */
  readonly withdrawnStarters: readonly PlannedStarter[];
  readonly substitutes: readonly Member[];
}

/** Returns the stored lineup of `match`, or the one that `proposedAssignments` would give. */
export function getLineup(view: RecordView, match: StormMatch, proposedAssignments?: readonly Assignment[]): Lineup {
  const { faction, strategyId, labels } = view.get(battlePlans, { matchId: match.id }) ?? createEmptyPlan(match);
  const storedAssignments = view.listBy(planAssignments, 'matchId', match.id);
  const roster = getRosterGroups(view, match);
  const substitutes = roster.substitutes.map(({ member }) => member);

  const allStarters = roster.starters.map(({ member }): PlannedStarter => {
    const isOwn = ({ memberId }: Assignment): boolean => memberId === member.id;
    const assignment = (proposedAssignments ?? storedAssignments).find(isOwn);
    const substituteId = storedAssignments.find(isOwn)?.substituteId;
    return {
      member,
      memberId: member.id,
      power: getPower(member, match.assignmentBasis) ?? 0,
      postIds: assignment?.postIds ?? BATTLE_MAPS[match.type].stageMinutes.map(() => null),
      isJudicator: assignment?.isJudicator ?? false,
      substitute: substitutes.find(({ id }) => id === substituteId),
    };
  });
  const hasWithdrawn = ({ memberId }: PlannedStarter): boolean =>
    view.get(rosterSlots, { matchId: match.id, memberId })?.hasWithdrawn ?? false;

  return {
    stormType: match.type,
    faction,
    strategyId,
    labels,
    starters: allStarters.filter((starter) => !hasWithdrawn(starter)),
    withdrawnStarters: allStarters.filter(hasWithdrawn),
    substitutes,
  };
}

/** Returns the stored lineup as `actor` sees it: until the roster is confirmed, only officers see its players. */
export function getVisibleLineup(view: RecordView, match: StormMatch, actor: Actor): Lineup {
  const lineup = getLineup(view, match);
  if (isOfficer(actor) || match.preparation === 'rostered') return lineup;
  return { ...lineup, starters: [], withdrawnStarters: [], substitutes: [] };
}

/** A `postId` of null selects the starters who are unassigned in that stage. */
export function filterByPost(
  starters: readonly PlannedStarter[],
  stageIndex: number,
  postId: PostId | null,
): PlannedStarter[] {
  return starters.filter(({ postIds }) => postIds[stageIndex] === postId);
}

export function getTotalPower(starters: readonly PlannedStarter[]): number {
  return sumBy(starters, 'power');
}

export function hasAssignments({ starters }: Lineup): boolean {
  return starters.some(({ postIds }) => postIds.some((postId) => postId !== null));
}

export function findCoveredStarter(lineup: Lineup, substituteId: string): PlannedStarter | undefined {
  return [...lineup.starters, ...lineup.withdrawnStarters].find(({ substitute }) => substitute?.id === substituteId);
}
