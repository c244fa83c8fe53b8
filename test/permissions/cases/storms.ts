import { randomUUID } from 'node:crypto';
import {
  cancelMatch,
  createMatch,
  openSignups,
  rescheduleMatch,
  setBriefing,
} from '@alliance/core/storms/matchCommands';
import { closeMatch, reopenMatch, setMatchScores } from '@alliance/core/storms/resultCommands';
import {
  applyRosterProposal,
  confirmRoster,
  replaceStarter,
  setRosterRoles,
  setWithdrawal,
} from '@alliance/core/storms/rosterCommands';
import { copyPreviousSignups, setAvailability, setStandingAvailability } from '@alliance/core/storms/signupCommands';
import { addMatch } from '../../support/alliances.ts';
import {
  createSelfOrOfficerCases,
  OFFICERS,
  type CommandCase,
  type PermissionCase,
  type Scenario,
} from '../permissionCase.ts';

const SCHEDULE = { team: 'B', startsAt: '2027-01-15T11:00:00.000Z', signupClosesAt: '2027-01-14T02:00:00.000Z' };

async function addRosteredMatch({ leader }: Scenario, memberId: string): Promise<string> {
  const matchId = await addMatch(leader);
  await leader.execute(setRosterRoles, { matchId, moves: [{ memberId, role: 'starter' }] });
  return matchId;
}

export function addPlayedMatch({ leader }: Scenario): Promise<string> {
  return addMatch(leader, { startsAt: '2027-01-08T20:00:00.000Z' });
}

/** A case for an officers' command on an upcoming match in which the other member is a starter. */
function createMatchCase(
  command: { name: string },
  getFields: (scenario: Scenario) => object = () => ({}),
): CommandCase {
  return {
    command,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({
      matchId: await addRosteredMatch(scenario, scenario.otherMemberId),
      ...getFields(scenario),
    }),
  };
}

export default [
  {
    command: createMatch,
    allowedRoles: OFFICERS,
    prepare: () => ({ matchId: randomUUID(), type: 'desert', opensSignups: true, ...SCHEDULE }),
  },
  createMatchCase(rescheduleMatch, () => SCHEDULE),
  createMatchCase(cancelMatch),
  createMatchCase(openSignups),
  createMatchCase(confirmRoster),
  createMatchCase(reopenMatch),
  createMatchCase(setBriefing, () => ({ briefing: 'Hold the Silo.' })),
  createMatchCase(setRosterRoles, ({ otherMemberId }) => ({ moves: [{ memberId: otherMemberId, role: 'sub' }] })),
  createMatchCase(applyRosterProposal, ({ leader }) => ({
    basis: 'total',
    slots: [{ memberId: leader.memberId, role: 'starter' }],
  })),
  createMatchCase(replaceStarter, ({ leader, otherMemberId }) => ({
    memberId: otherMemberId,
    replacementId: leader.memberId,
  })),
  {
    command: copyPreviousSignups,
    allowedRoles: OFFICERS,
    async prepare(scenario) {
      await addPlayedMatch(scenario);
      return { matchId: await addMatch(scenario.leader) };
    },
  },
  {
    command: setMatchScores,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({
      matchId: await addPlayedMatch(scenario),
      entries: [{ memberId: scenario.caller.memberId, category: 'total', value: 5 }],
    }),
  },
  {
    command: closeMatch,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({
      matchId: await addPlayedMatch(scenario),
      result: 'win',
      opponent: '',
      ownScore: null,
      opponentScore: null,
    }),
  },
  ...createSelfOrOfficerCases(setAvailability, async (memberId, { leader }) => ({
    matchId: await addMatch(leader),
    memberId,
    available: true,
  })),
  ...createSelfOrOfficerCases(setStandingAvailability, (memberId) => ({
    memberId,
    stormType: 'desert',
    startTime: '18:00',
    available: true,
  })),
  ...createSelfOrOfficerCases(setWithdrawal, async (memberId, scenario) => ({
    matchId: await addRosteredMatch(scenario, memberId),
    memberId,
    hasWithdrawn: true,
  })),
] satisfies PermissionCase[];
