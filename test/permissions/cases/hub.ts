import { randomUUID } from 'node:crypto';
import { removeGoal, setGoal } from '@alliance/core/goals/goalCommands';
import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import {
  applyTrainProposal,
  setTrainConductor,
  setTrainSettings,
  setTrainVip,
  voteForVip,
} from '@alliance/core/train/trainCommands';
import { MEMBERS, OFFICERS, type PermissionCase, type Scenario } from '../permissionCase.ts';

const DATE = '2027-01-12';

function createSeatInput({ otherMemberId }: Scenario): object {
  return { date: DATE, memberId: otherMemberId };
}

function createKudosInput({ otherMemberId }: Scenario): object {
  return { kudosId: randomUUID(), memberId: otherMemberId, reason: 'Always answers a rally' };
}

export default [
  {
    command: setTrainSettings,
    allowedRoles: OFFICERS,
    prepare: () => ({ departureTime: '21:00', timeZone: 'Asia/Tokyo', reminderMinutes: 30 }),
  },
  { command: setTrainConductor, allowedRoles: OFFICERS, prepare: createSeatInput },
  { command: setTrainVip, allowedRoles: OFFICERS, prepare: createSeatInput },
  {
    command: applyTrainProposal,
    allowedRoles: OFFICERS,
    prepare: (scenario) => ({ picks: [createSeatInput(scenario)] }),
  },
  {
    command: voteForVip,
    allowedRoles: MEMBERS,
    async prepare({ leader, otherMemberId }) {
      await leader.execute(setTrainConductor, { date: DATE, memberId: leader.memberId });
      return { date: DATE, candidateId: otherMemberId };
    },
  },
  { command: setGoal, allowedRoles: MEMBERS, prepare: () => ({ metric: 'total', target: 50_000_000 }) },
  { command: removeGoal, allowedRoles: MEMBERS, prepare: () => ({}) },
  { command: sendKudos, allowedRoles: MEMBERS, prepare: createKudosInput },
  {
    route: 'POST /alliances/:allianceId/commands/sendKudos',
    allowedRoles: MEMBERS,
    prepare: (scenario) => ({
      path: `/alliances/${scenario.allianceId}/commands/sendKudos`,
      body: { clientId: randomUUID(), sequence: 1, cursor: null, input: createKudosInput(scenario) },
    }),
  },
  {
    route: 'GET /alliances/:allianceId/kudos/allowance',
    allowedRoles: MEMBERS,
    prepare: ({ allianceId }) => ({ path: `/alliances/${allianceId}/kudos/allowance` }),
  },
] satisfies PermissionCase[];
