import range from 'lodash/range.js';
import { describe, expect, test } from 'vitest';
import { removeMember } from '../members/memberCommands.ts';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { addHivePin, applyRingLayout, deleteHivePin, editHivePin, moveHivePin, swapHivePins } from './hiveCommands.ts';
import { deleteDuplicatePins } from './pinWrites.ts';
import { hivePins, type HivePin } from './tables.ts';

const DETAILS = { memberId: null, label: 'Rally point', coordinates: null };

async function addPin(alliance: TestAlliance, fields: Partial<HivePin> = {}): Promise<string> {
  const pinId = alliance.createId();
  const { imagePosition = null, ...details } = fields;
  await alliance.execute(addHivePin, { pinId, details: { ...DETAILS, ...details }, imagePosition });
  return pinId;
}

function applyLayout(alliance: TestAlliance, roster: readonly Member[]): Promise<void> {
  return alliance.execute(applyRingLayout, {
    guardCoordinates: { x: 500, y: 500 },
    gapTileCount: 0,
    guardPinId: alliance.createId(),
    placements: roster.map(({ id }) => ({ memberId: id, pinId: alliance.createId() })),
  });
}

describe('adding a pin', () => {
  test.each<[string, Partial<HivePin>, string]>([
    ['without a member or label', { label: ' ' }, 'hivePinUnnamed'],
    ['with a label of 31 characters', { label: 'a'.repeat(31) }, 'invalidInput'],
    ['off the game’s map', { coordinates: { x: 1000, y: 5 } }, 'invalidInput'],
    ['off the image', { imagePosition: { x: 1.1, y: 0 } }, 'invalidInput'],
    ['that shares a tile with another', { coordinates: { x: 12, y: 8 } }, 'hiveSpotTaken'],
  ])('%s is refused', async (_name, fields, expectedCode) => {
    const alliance = new TestAlliance();
    await addPin(alliance, { coordinates: { x: 10, y: 10 } });

    await expect(addPin(alliance, fields)).rejects.toMatchObject({ code: expectedCode });
  });

  test('is refused for a member who has one', async () => {
    const alliance = new TestAlliance();
    await addPin(alliance, { memberId: alliance.leader.id });

    await expect(addPin(alliance, { memberId: alliance.leader.id })).rejects.toMatchObject({
      code: 'memberHasHivePin',
    });
  });

  test('is refused beyond 200', async () => {
    const alliance = new TestAlliance();
    for (const index of range(200)) await addPin(alliance, { label: `Pin ${index}` });

    await expect(addPin(alliance)).rejects.toMatchObject({ code: 'tooManyHivePins' });
  });
});

test('an edit does not restore a deleted pin', async () => {
  const alliance = new TestAlliance();
  const pinId = await addPin(alliance);
  await alliance.execute(deleteHivePin, { pinId });

  await expect(alliance.execute(editHivePin, { pinId, details: DETAILS })).rejects.toMatchObject({ code: 'notFound' });
});

test('a move on the image keeps the coordinates', async () => {
  const alliance = new TestAlliance();
  const pinId = await addPin(alliance, { coordinates: { x: 10, y: 10 } });

  await alliance.execute(moveHivePin, { pinId, destination: { imagePosition: { x: 0.5, y: 0.25 } } });

  expect(alliance.view.list(hivePins)).toMatchObject([
    { coordinates: { x: 10, y: 10 }, imagePosition: { x: 0.5, y: 0.25 } },
  ]);
});

test('a swap exchanges the coordinates and image positions', async () => {
  const alliance = new TestAlliance();
  const first = { coordinates: { x: 10, y: 10 }, imagePosition: null };
  const second = { coordinates: { x: 13, y: 10 }, imagePosition: { x: 1, y: 1 } };
  const pinId = await addPin(alliance, first);
  const otherPinId = await addPin(alliance, second);

  await alliance.execute(swapHivePins, { pinId, otherPinId });

  expect([pinId, otherPinId].map((id) => alliance.view.get(hivePins, { id }))).toMatchObject([second, first]);
});

describe('applying a ring layout', () => {
  test('a second time adds no pins', async () => {
    const alliance = new TestAlliance();
    const member = alliance.addMember();
    await applyLayout(alliance, [alliance.leader, member]);

    await applyLayout(alliance, [member, alliance.leader]);

    expect(alliance.view.list(hivePins)).toHaveLength(3);
  });

  test('skips a member who has left since the preview', async () => {
    const alliance = new TestAlliance();

    await applyLayout(alliance, [alliance.addMember({ status: 'left' })]);

    expect(alliance.view.list(hivePins)).toMatchObject([{ isGuard: true }]);
  });

  test('is refused when a landmark is in the Guard’s spot', async () => {
    const alliance = new TestAlliance();
    await addPin(alliance, { coordinates: { x: 501, y: 500 } });

    await expect(applyLayout(alliance, [alliance.leader])).rejects.toMatchObject({ code: 'hiveSpotTaken' });
  });
});

test('removing a member frees the spot', async () => {
  const alliance = new TestAlliance();
  const { id: memberId } = alliance.addMember();
  await addPin(alliance, { memberId });

  await alliance.execute(removeMember, { memberId });

  expect(alliance.view.list(hivePins)).toEqual([]);
});

test('a merged member keeps the pin that has coordinates', async () => {
  const alliance = new TestAlliance();
  const pin = { ...DETAILS, isGuard: false, memberId: alliance.leader.id, imagePosition: null };
  alliance.put(hivePins, { ...pin, id: alliance.createId() });
  const locatedPin = alliance.put(hivePins, { ...pin, id: alliance.createId(), coordinates: { x: 10, y: 10 } });

  await alliance.write(({ records }) => deleteDuplicatePins(records, alliance.leader.id));

  expect(alliance.view.list(hivePins)).toEqual([locatedPin]);
});
