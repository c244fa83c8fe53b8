import { randomUUID } from 'node:crypto';
import {
  applyStrategy,
  assignPost,
  clearAssignments,
  pairSubstitute,
  setBuildingLabel,
  setFaction,
  setJudicator,
  unassignPost,
} from '@alliance/core/plans/planCommands';
import { applySavedPlan, deleteSavedPlan, savePlan } from '@alliance/core/plans/savedPlanCommands';
import { setRosterRoles } from '@alliance/core/storms/rosterCommands';
import { addMatch } from '../../support/alliances.ts';
import { OFFICERS, type CommandCase, type PermissionCase, type Scenario } from '../permissionCase.ts';

/** A case on a saved Rulebringers plan, in which the other member holds the Tower and the leader is a substitute. */
function createPlanCase(
  command: { name: string },
  getFields: (scenario: Scenario) => object = () => ({}),
): CommandCase {
  return {
    command,
    allowedRoles: OFFICERS,
    async prepare(scenario) {
      const { leader, otherMemberId: memberId } = scenario;
      const matchId = await addMatch(leader, { type: 'canyon' });
      const planId = randomUUID();
      await leader.execute(setRosterRoles, {
        matchId,
        moves: [
          { memberId, role: 'starter' },
          { memberId: leader.memberId, role: 'sub' },
        ],
      });
      await leader.execute(setFaction, { matchId, faction: 'rulebringers' });
      await leader.execute(assignPost, { matchId, memberId, stageIndex: 0, postId: 'tower' });
      await leader.execute(savePlan, { matchId, planId, name: 'Tower' });
      return { matchId, memberId, planId, ...getFields(scenario) };
    },
  };
}

export default [
  createPlanCase(assignPost, () => ({ stageIndex: 0, postId: 'data1' })),
  createPlanCase(unassignPost, () => ({ stageIndex: 0, postId: 'tower' })),
  createPlanCase(setBuildingLabel, () => ({ buildingId: 'tower', label: 'Top' })),
  createPlanCase(setFaction, () => ({ faction: 'dawnbreakers' })),
  createPlanCase(setJudicator, () => ({ isJudicator: true })),
  createPlanCase(pairSubstitute, ({ leader, otherMemberId }) => ({
    substituteId: leader.memberId,
    starterId: otherMemberId,
  })),
  createPlanCase(applyStrategy, () => ({ strategyId: 'defensive', assignments: [] })),
  createPlanCase(clearAssignments),
  createPlanCase(savePlan, () => ({ planId: randomUUID(), name: 'Second plan' })),
  createPlanCase(applySavedPlan, () => ({ assignments: [], replacesBriefing: true })),
  createPlanCase(deleteSavedPlan),
] satisfies PermissionCase[];
