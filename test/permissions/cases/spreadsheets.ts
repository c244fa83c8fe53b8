import { randomUUID } from 'node:crypto';
import { setDonations, setMinimum, setVsPoints } from '@alliance/core/contributions/contributionCommands';
import { importRecords } from '@alliance/core/imports/importCommands';
import type { ImportedPlayer, ImportInput } from '@alliance/core/imports/importInput';
import { LEADER, MEMBERS, OFFICERS, type PermissionCase } from '../permissionCase.ts';

const WEEK = '2027-01-11';

function createImportInput(fields: Partial<ImportedPlayer>): ImportInput {
  return {
    players: [{ memberId: randomUUID(), name: 'Pim', action: 'add', rank: null, aliases: [], values: [], ...fields }],
  };
}

export default [
  {
    command: setDonations,
    allowedRoles: OFFICERS,
    prepare: ({ caller }) => ({ week: WEEK, entries: [{ memberId: caller.memberId, value: 35_000 }] }),
  },
  {
    command: setVsPoints,
    allowedRoles: OFFICERS,
    prepare: ({ caller }) => ({ week: WEEK, entries: [{ memberId: caller.memberId, dayIndex: 0, value: 7_200_000 }] }),
  },
  { command: setMinimum, allowedRoles: OFFICERS, prepare: () => ({ metric: 'donations', week: WEEK, value: 25_000 }) },
  { command: importRecords, variant: 'without ranks', allowedRoles: OFFICERS, prepare: () => createImportInput({}) },
  {
    command: importRecords,
    variant: 'adding an R4',
    allowedRoles: LEADER,
    prepare: () => createImportInput({ rank: 'R4' }),
  },
  {
    command: importRecords,
    variant: 'adding a former R4',
    allowedRoles: LEADER,
    prepare: () => createImportInput({ action: 'addAsFormer', rank: 'R4' }),
  },
  {
    command: importRecords,
    variant: 'changing a rank',
    allowedRoles: LEADER,
    prepare: ({ otherMemberId }) => createImportInput({ memberId: otherMemberId, action: 'update', rank: 'R2' }),
  },
  {
    // As on every command route, a refused command is reported in a successful reply.
    route: 'POST /alliances/:allianceId/commands/importRecords',
    allowedRoles: MEMBERS,
    prepare: ({ allianceId }) => ({
      path: `/alliances/${allianceId}/commands/importRecords`,
      body: { clientId: randomUUID(), sequence: 1, cursor: null, input: { players: [] } },
    }),
  },
  {
    route: 'POST /alliances/:allianceId/spreadsheets',
    allowedRoles: OFFICERS,
    prepare: ({ allianceId }) => ({ path: `/alliances/${allianceId}/spreadsheets`, body: { text: 'Pim' } }),
  },
  {
    route: 'GET /alliances/:allianceId/spreadsheets',
    allowedRoles: OFFICERS,
    prepare: ({ allianceId }) => ({ path: `/alliances/${allianceId}/spreadsheets?table=members&delimiter=comma` }),
  },
] satisfies PermissionCase[];
