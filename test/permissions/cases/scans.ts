import { createSaveBody, createUploadBody, uploadScan } from '../../support/scans.ts';
import { OFFICERS, type PermissionCase } from '../permissionCase.ts';

export default [
  {
    route: 'POST /scan',
    allowedRoles: OFFICERS,
    prepare: ({ allianceId }) => ({ path: '/scan', body: createUploadBody(allianceId, 'power') }),
  },
  {
    route: 'GET /alliances/:allianceId/scans/allowance',
    allowedRoles: OFFICERS,
    prepare: ({ allianceId }) => ({ path: `/alliances/${allianceId}/scans/allowance` }),
  },
  {
    route: 'POST /alliances/:allianceId/scans/:batchId/retry',
    allowedRoles: OFFICERS,
    prepare: async ({ allianceId, leader }) => ({
      path: `/alliances/${allianceId}/scans/${(await uploadScan(leader, 'power')).batchId}/retry`,
      body: {},
    }),
  },
  {
    route: 'GET /alliances/:allianceId/scans/:batchId/crop',
    allowedRoles: OFFICERS,
    prepare: async ({ allianceId, leader }) => ({
      path: `/alliances/${allianceId}/scans/${(await uploadScan(leader, 'power')).batchId}/crop?rowIndex=0`,
    }),
  },
  {
    route: 'POST /alliances/:allianceId/scans/save',
    allowedRoles: OFFICERS,
    prepare: async ({ allianceId, leader }) => ({
      path: `/alliances/${allianceId}/scans/save`,
      body: createSaveBody([(await uploadScan(leader, 'power')).batchId]),
    }),
  },
] satisfies PermissionCase[];
