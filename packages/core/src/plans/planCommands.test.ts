import { describe, expect, test } from 'vitest';
import { stormMatches } from '../storms/tables.ts';
import { PlannedMatch } from '../testing/PlannedMatch.ts';
import { hasAssignments } from './lineup.ts';
import type { Faction } from './maps.ts';
import {
  applyStrategy,
  clearAssignments,
  pairSubstitute,
  setBuildingLabel,
  setFaction,
  setJudicator,
  unassignPost,
} from './planCommands.ts';

function changeFaction({ alliance, matchId }: PlannedMatch, faction: Faction | null): Promise<void> {
  return alliance.execute(setFaction, { matchId, faction });
}

describe('posts', () => {
  test('a post continues into later stages that have no other post', async () => {
    const planned = await PlannedMatch.create('canyon');
    await planned.assignPost(1, 'lab', 2);

    await planned.assignPost(1, 'tower');

    expect(planned.getAssignment(1)?.postIds).toEqual(['tower', 'tower', 'lab']);
  });

  test('a post does not continue into a stage in which it is full', async () => {
    const planned = await PlannedMatch.create('canyon');
    for (const playerNumber of [1, 2, 3, 4, 5]) await planned.assignPost(playerNumber, 'tower', 2);

    await planned.assignPost(6, 'tower');

    expect(planned.getAssignment(6)?.postIds).toEqual(['tower', 'tower', null]);
  });

  test('refuses a sixth player in a Canyon building', async () => {
    const planned = await PlannedMatch.create('canyon');
    for (const playerNumber of [1, 2, 3, 4, 5]) await planned.assignPost(playerNumber, 'tower');

    await expect(planned.assignPost(6, 'tower')).rejects.toMatchObject({ code: 'buildingFull', values: { limit: 5 } });
  });

  test.each([
    ['desert', 'refinery1'],
    ['canyon', 'roaming'],
  ] as const)('accepts a sixth player in %s at %s', async (stormType, postId) => {
    const planned = await PlannedMatch.create(stormType);

    for (const playerNumber of [1, 2, 3, 4, 5, 6]) await planned.assignPost(playerNumber, postId);

    expect(planned.getAssignment(6)?.postIds[0]).toBe(postId);
  });

  test.each([
    ['a building that opens later', 1, 'silo', 0, 'buildingNotOpen'],
    ['a building of the other map', 1, 'tower', 0, 'buildingNotOpen'],
    ['a stage that the map lacks', 1, 'silo', 2, 'invalidInput'],
    ['a substitute', 7, 'info', 0, 'notStarter'],
  ] as const)('refuses %s', async (_description, playerNumber, postId, stageIndex, code) => {
    const planned = await PlannedMatch.create('desert');

    await expect(planned.assignPost(playerNumber, postId, stageIndex)).rejects.toMatchObject({ code });
  });

  test('refuses a change to a closed match', async () => {
    const planned = await PlannedMatch.create('desert');
    planned.alliance.put(stormMatches, { ...planned.match, isClosed: true });

    await expect(planned.assignPost(1, 'info')).rejects.toMatchObject({ code: 'matchClosed' });
  });

  test('unassigning keeps a different post of a later stage', async () => {
    const planned = await PlannedMatch.create('canyon');
    await planned.assignPost(1, 'tower');
    await planned.assignPost(1, 'lab', 2);

    await planned.alliance.execute(unassignPost, { ...planned.getKey(1), stageIndex: 0, postId: 'tower' });

    expect(planned.getAssignment(1)?.postIds).toEqual([null, null, 'lab']);
  });

  test('clearing removes the strategy and every post', async () => {
    const planned = await PlannedMatch.create('desert');
    await planned.applyStrategy('balanced');

    await planned.alliance.execute(clearAssignments, { matchId: planned.matchId });

    expect(planned.lineup.strategyId).toBeNull();
    expect(hasAssignments(planned.lineup)).toBe(false);
  });
});

describe('labels', () => {
  test('an empty label restores the usual name', async () => {
    const planned = await PlannedMatch.create('desert');
    const { alliance, matchId } = planned;
    await alliance.execute(setBuildingLabel, { matchId, buildingId: 'silo', label: 'Middle' });
    await alliance.execute(setBuildingLabel, { matchId, buildingId: 'info', label: ' Top  left ' });

    await alliance.execute(setBuildingLabel, { matchId, buildingId: 'silo', label: ' ' });

    expect(planned.lineup.labels).toEqual({ info: 'Top left' });
  });

  test.each([
    ['of 15 characters', 'silo', 'x'.repeat(15)],
    ['for a building of the other map', 'tower', 'North'],
  ] as const)('refuses a label %s', async (_description, buildingId, label) => {
    const { alliance, matchId } = await PlannedMatch.create('desert');

    await expect(alliance.execute(setBuildingLabel, { matchId, buildingId, label })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('factions', () => {
  test.each(['dawnbreakers', null] as const)('a change from Rulebringers to %s clears the plan', async (faction) => {
    const planned = await PlannedMatch.create('canyon');
    await changeFaction(planned, 'rulebringers');
    await planned.applyStrategy('defensive');

    await changeFaction(planned, faction);

    expect(planned.lineup).toMatchObject({ faction, strategyId: null });
    expect(planned.getAssignment(1)).toMatchObject({ postIds: [null, null, null], isJudicator: false });
  });

  test('a plan made before the faction was known stays', async () => {
    const planned = await PlannedMatch.create('canyon');
    await planned.applyStrategy('evenSpread');

    await changeFaction(planned, 'dawnbreakers');

    expect(planned.lineup.strategyId).toBe('evenSpread');
    expect(planned.getAssignment(1)?.postIds).toEqual(['tower', 'tower', 'tower']);
  });

  test('refuses a faction in Desert Storm', async () => {
    await expect(changeFaction(await PlannedMatch.create('desert'), 'rulebringers')).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('refuses a strategy of the other faction', async () => {
    const planned = await PlannedMatch.create('canyon');
    await changeFaction(planned, 'dawnbreakers');

    await expect(planned.applyStrategy('defensive')).rejects.toMatchObject({ code: 'factionChanged' });
  });

  test.each([
    ['a third Judicator', 'rulebringers', 'judicatorsFull'],
    ['a Judicator for Dawnbreakers', 'dawnbreakers', 'factionChanged'],
  ] as const)('refuses %s', async (_description, faction, code) => {
    const planned = await PlannedMatch.create('canyon');
    await changeFaction(planned, faction);
    await planned.applyStrategy('evenSpread');

    await expect(
      planned.alliance.execute(setJudicator, { ...planned.getKey(3), isJudicator: true }),
    ).rejects.toMatchObject({ code });
  });
});

describe('strategies', () => {
  test('ignores a proposed player who is no longer a starter', async () => {
    const planned = await PlannedMatch.create('desert');

    await planned.alliance.execute(applyStrategy, {
      matchId: planned.matchId,
      strategyId: 'balanced',
      assignments: [{ memberId: planned.getId(7), postIds: ['info', 'info'], isJudicator: false }],
    });

    expect(planned.getAssignment(7)).toBeUndefined();
  });

  test('refuses an assignment with a missing stage', async () => {
    const planned = await PlannedMatch.create('desert');

    const result = planned.alliance.execute(applyStrategy, {
      matchId: planned.matchId,
      strategyId: 'balanced',
      assignments: [{ memberId: planned.getId(1), postIds: ['info'], isJudicator: false }],
    });

    await expect(result).rejects.toMatchObject({ code: 'invalidInput', values: { field: 'postIds' } });
  });

  test('keeps the pairings', async () => {
    const planned = await PlannedMatch.create('desert');
    const substituteId = planned.getId(7);
    await planned.alliance.execute(pairSubstitute, {
      matchId: planned.matchId,
      substituteId,
      starterId: planned.getId(1),
    });

    await planned.applyStrategy('flanks');

    expect(planned.getAssignment(1)?.substituteId).toBe(substituteId);
  });
});
