import * as fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { describe, expect, test } from 'vitest';
import { BATTLE_MAPS, getPostCapacity, isPostOpen, listPostIds, type PostId } from './maps.ts';
import { proposeAssignments, type RatedPlayer } from './proposeAssignments.ts';
import { listStrategyIds, resolveStrategyId, STRATEGIES, STRATEGY_IDS } from './strategies.ts';
import type { Assignment } from './tables.ts';

/** The member id is the index in `powers`. */
function createPlayers(powers: readonly number[]): RatedPlayer[] {
  return powers.map((power, index) => ({ memberId: String(index), power }));
}

function filterAssignments(assignments: readonly Assignment[], stageIndex: number, postId: PostId): Assignment[] {
  return assignments.filter(({ postIds }) => postIds[stageIndex] === postId);
}

/** Powers 200, 190, … 10. */
const FULL_TEAM = createPlayers(range(200, 0, -10));

describe.each(STRATEGY_IDS)('strategy %s', (strategyId) => {
  const { stormType, faction, stages } = STRATEGIES[strategyId];

  async function checkProposals(
    check: (assignments: Assignment[], players: RatedPlayer[]) => void,
    minLength = 0,
  ): Promise<void> {
    const powers = fc.array(fc.oneof(fc.constant(0), fc.nat(400e6)), { minLength, maxLength: 20, size: 'max' });
    const property = fc.property(powers.map(createPlayers), (players) =>
      check(proposeAssignments(strategyId, faction, players), players),
    );
    await fc.assert(property, { seed: 3, numRuns: 60 });
  }

  test('has 20 slots in every stage of its map', () => {
    const slotCounts = stages.map((tiers) => sumBy(tiers.flat(), ([, playerCount]) => playerCount));

    expect(slotCounts).toEqual(BATTLE_MAPS[stormType].stageMinutes.map(() => 20));
  });

  test('assigns each player of any roster exactly once', () =>
    checkProposals((assignments, players) => {
      expect(assignments.map(({ memberId }) => memberId).sort()).toEqual(
        players.map(({ memberId }) => memberId).sort(),
      );
    }));

  test('gives each player an open post in every stage', () =>
    checkProposals((assignments) => {
      for (const { postIds } of assignments) {
        const openStates = postIds.map((postId, stageIndex) => postId && isPostOpen(stormType, postId, stageIndex));
        expect(openStates).toEqual(stages.map(() => true));
      }
    }));

  test('keeps every building within its capacity', () =>
    checkProposals((assignments) => {
      for (const stageIndex of stages.keys()) {
        for (const postId of listPostIds(stormType)) {
          expect(filterAssignments(assignments, stageIndex, postId).length).toBeLessThanOrEqual(
            getPostCapacity(stormType, postId),
          );
        }
      }
    }));

  test('never puts the five strongest in one building', () =>
    checkProposals((assignments) => {
      for (const stageIndex of stages.keys()) {
        for (const { id } of BATTLE_MAPS[stormType].buildings) {
          expect(filterAssignments(assignments.slice(0, 5), stageIndex, id).length).toBeLessThan(5);
        }
      }
    }, 5));

  test('opens with equally sized posts of equal priority within one player’s power of each other', () =>
    checkProposals((assignments, players) => {
      const getPower = ({ memberId }: Assignment): number => players[Number(memberId)]?.power ?? 0;
      for (const tier of stages[0] ?? []) {
        const groups = tier.map(([postId]) => filterAssignments(assignments, 0, postId));
        for (const group of groups) {
          const peers = groups.filter(({ length }) => length === group.length);
          const difference = sumBy(group, getPower) - Math.min(...peers.map((peer) => sumBy(peer, getPower)));
          expect(difference).toBeLessThanOrEqual(Math.max(0, ...group.map(getPower)));
        }
      }
    }));
});

test('balances power between buildings of equal priority', () => {
  const assignments = proposeAssignments('balanced', null, FULL_TEAM);
  const getPostPower = (postId: PostId): number =>
    sumBy(filterAssignments(assignments, 0, postId), ({ memberId }) => FULL_TEAM[Number(memberId)]?.power ?? 0);

  expect((['refinery1', 'refinery2'] as const).map(getPostPower)).toEqual([290, 290]);
  expect((['hospital1', 'hospital2', 'hospital3', 'hospital4'] as const).map(getPostPower)).toEqual([
    170, 170, 170, 170,
  ]);
});

test('sends the four strongest roaming and then to the Silo in the balanced strategy', () => {
  const routes = proposeAssignments('balanced', null, FULL_TEAM).map(({ postIds }) => postIds);

  expect(routes.slice(0, 4)).toEqual(range(4).map(() => ['roaming', 'silo']));
});

test('moves only the players that a new stage needs', () => {
  const movers = proposeAssignments('balanced', null, FULL_TEAM).filter(({ postIds }) => postIds[0] !== postIds[1]);

  expect(countBy(movers, ({ postIds }) => postIds[1])).toEqual({ silo: 4, arsenal: 1, mercenary: 1 });
});

test('staffs the best buildings once each when players are few', () => {
  const openingPosts = proposeAssignments('balanced', null, FULL_TEAM.slice(0, 5)).map(({ postIds }) => postIds[0]);

  expect(openingPosts).toEqual(['roaming', 'refinery1', 'refinery2', 'hospital1', 'hospital2']);
});

test('appoints the two strongest as Judicators for Rulebringers only', () => {
  const players = createPlayers([10, 30, 20]);
  const getJudicatorIds = (assignments: Assignment[]): string[] =>
    assignments.filter(({ isJudicator }) => isJudicator).map(({ memberId }) => memberId);

  expect(getJudicatorIds(proposeAssignments('evenSpread', 'rulebringers', players))).toEqual(['1', '2']);
  expect(getJudicatorIds(proposeAssignments('evenSpread', 'dawnbreakers', players))).toEqual([]);
});

test('offers each faction its own strategies and the neutral one', () => {
  expect(listStrategyIds('canyon', 'rulebringers')).toEqual(['defensive', 'aggressive', 'evenSpread']);
  expect(listStrategyIds('canyon', 'dawnbreakers')).toEqual(['labRush', 'holding', 'attacking', 'evenSpread']);
  expect(listStrategyIds('canyon', null)).toEqual(['evenSpread']);
});

test('replaces a preferred strategy of the other faction', () => {
  expect(resolveStrategyId('canyon', 'dawnbreakers', 'aggressive')).toBe('labRush');
});
