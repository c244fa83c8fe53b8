import { randomUUID } from 'node:crypto';
import {
  addHivePin,
  applyRingLayout,
  deleteHivePin,
  editHivePin,
  moveHivePin,
  swapHivePins,
} from '@alliance/core/hive/hiveCommands';
import { createPlainImage, uploadHiveImage } from '../../support/hiveImages.ts';
import { MEMBERS, OFFICERS, type PermissionCase, type Scenario } from '../permissionCase.ts';

const details = { memberId: null, label: 'Rally point', coordinates: null };

async function addPin({ leader }: Scenario): Promise<string> {
  const pinId = randomUUID();
  await leader.execute(addHivePin, { pinId, details, imagePosition: { x: 0.5, y: 0.5 } });
  return pinId;
}

export default [
  {
    command: addHivePin,
    allowedRoles: OFFICERS,
    prepare: () => ({ pinId: randomUUID(), details, imagePosition: null }),
  },
  {
    command: editHivePin,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ pinId: await addPin(scenario), details: { ...details, label: 'Farm' } }),
  },
  {
    command: moveHivePin,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ pinId: await addPin(scenario), destination: { coordinates: { x: 5, y: 9 } } }),
  },
  {
    command: swapHivePins,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ pinId: await addPin(scenario), otherPinId: await addPin(scenario) }),
  },
  { command: deleteHivePin, allowedRoles: OFFICERS, prepare: async (scenario) => ({ pinId: await addPin(scenario) }) },
  {
    command: applyRingLayout,
    allowedRoles: OFFICERS,
    prepare: ({ otherMemberId }) => ({
      guardCoordinates: { x: 500, y: 500 },
      gapTileCount: 0,
      guardPinId: randomUUID(),
      placements: [{ memberId: otherMemberId, pinId: randomUUID() }],
    }),
  },
  {
    route: 'PUT /alliances/:allianceId/hive-image',
    allowedRoles: OFFICERS,
    prepare: async ({ allianceId }) => ({
      path: `/alliances/${allianceId}/hive-image`,
      body: { imageBase64: (await createPlainImage().png().toBuffer()).toString('base64') },
    }),
  },
  {
    route: 'GET /alliances/:allianceId/hive-image/:imageId',
    allowedRoles: MEMBERS,
    prepare: async ({ allianceId, leader }) => ({
      path: `/alliances/${allianceId}/hive-image/${(await uploadHiveImage(leader)).id}`,
    }),
  },
  {
    route: 'DELETE /alliances/:allianceId/hive-image',
    allowedRoles: OFFICERS,
    prepare: async ({ allianceId, leader }) => {
      await uploadHiveImage(leader);
      return { path: `/alliances/${allianceId}/hive-image` };
    },
  },
] satisfies PermissionCase[];
