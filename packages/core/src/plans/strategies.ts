import type { StormType } from '../game/storms.ts';
import type { Faction, PostId } from './maps.ts';

export const STRATEGY_IDS = [
  'balanced',
  'flanks',
  'refineryRush',
  'buffs',
  'defensive',
  'aggressive',
  'labRush',
  'holding',
  'attacking',
  'evenSpread',
] as const;
export type StrategyId = (typeof STRATEGY_IDS)[number];

/** Posts of equal priority, each with its player count for a team of 20. */
export type Tier = readonly (readonly [postId: PostId, playerCount: number])[];

interface Strategy {
  readonly stormType: StormType;
  /** Null when the strategy suits any faction. */
  readonly faction: Faction | null;
  /** The tiers of each stage, from the one that gets the strongest players to the one that gets the weakest. */
  readonly stages: readonly (readonly Tier[])[];
}

const REFINERIES = ['refinery1', 'refinery2'] as const;
const HOSPITALS = ['hospital1', 'hospital2', 'hospital3', 'hospital4'] as const;
const SUPPORT = ['info', 'science'] as const;
const BUFFS = ['arsenal', 'mercenary'] as const;
const DATA = ['data1', 'data2'] as const;
const SERUM = ['serum1', 'serum2'] as const;
const DEFENSE = ['defense1', 'defense2'] as const;
const WAREHOUSES = ['warehouse1', 'warehouse2', 'warehouse3', 'warehouse4'] as const;

function createTier(playerCount: number, ...postIds: PostId[]): Tier {
  return postIds.map((postId) => [postId, playerCount]);
}

const DESERT_OPENING = [
  createTier(4, 'roaming'),
  createTier(2, ...REFINERIES),
  createTier(2, ...HOSPITALS),
  createTier(2, ...SUPPORT),
];
const WAREHOUSE_OPENING = [[...createTier(5, 'tower'), ...createTier(3, 'roaming')], createTier(3, ...WAREHOUSES)];

export const STRATEGIES: Record<StrategyId, Strategy> = {
  balanced: {
    stormType: 'desert',
    faction: null,
    stages: [
      DESERT_OPENING,
      [
        createTier(4, 'silo'),
        createTier(2, ...REFINERIES),
        createTier(2, ...HOSPITALS),
        createTier(1, ...BUFFS, ...SUPPORT),
      ],
    ],
  },
  flanks: {
    stormType: 'desert',
    faction: null,
    stages: [
      [createTier(6, 'roaming'), createTier(2, ...REFINERIES, ...HOSPITALS), createTier(1, ...SUPPORT)],
      [
        [...createTier(4, 'silo'), ...createTier(2, 'roaming')],
        createTier(2, ...REFINERIES, ...HOSPITALS),
        createTier(1, ...SUPPORT),
      ],
    ],
  },
  refineryRush: {
    stormType: 'desert',
    faction: null,
    stages: [
      [
        [...createTier(3, ...REFINERIES), ...createTier(2, 'roaming')],
        createTier(2, ...HOSPITALS),
        createTier(2, ...SUPPORT),
      ],
      [
        createTier(4, 'silo'),
        createTier(3, ...REFINERIES),
        createTier(1, ...HOSPITALS),
        createTier(2, ...BUFFS),
        createTier(1, ...SUPPORT),
      ],
    ],
  },
  buffs: {
    stormType: 'desert',
    faction: null,
    stages: [
      [createTier(4, 'roaming'), createTier(2, ...HOSPITALS), createTier(2, ...REFINERIES), createTier(2, ...SUPPORT)],
      [
        createTier(2, 'silo', ...BUFFS),
        createTier(2, ...HOSPITALS),
        createTier(2, ...REFINERIES),
        createTier(1, ...SUPPORT),
      ],
    ],
  },
  defensive: {
    stormType: 'canyon',
    faction: 'rulebringers',
    stages: [
      [createTier(5, 'tower', 'roaming'), createTier(3, ...DATA), createTier(1, ...WAREHOUSES)],
      [createTier(4, 'tower', 'roaming'), createTier(2, ...DATA, ...SERUM, ...DEFENSE)],
      [
        createTier(4, 'lab'),
        createTier(4, 'tower'),
        createTier(2, ...SERUM, ...DEFENSE, 'roaming'),
        createTier(1, ...DATA),
      ],
    ],
  },
  aggressive: {
    stormType: 'canyon',
    faction: 'rulebringers',
    stages: [
      [createTier(6, 'roaming'), [...createTier(4, 'tower'), ...createTier(3, ...DATA)], createTier(1, ...WAREHOUSES)],
      [createTier(3, 'roaming'), createTier(3, 'tower', ...SERUM), createTier(2, ...DATA, ...DEFENSE)],
      [
        [...createTier(5, 'lab'), ...createTier(4, 'roaming')],
        createTier(3, 'tower'),
        createTier(2, ...SERUM),
        createTier(1, ...DATA, ...DEFENSE),
      ],
    ],
  },
  labRush: {
    stormType: 'canyon',
    faction: 'dawnbreakers',
    stages: [
      WAREHOUSE_OPENING,
      [createTier(4, 'tower', 'roaming'), createTier(2, ...SERUM, ...DEFENSE), createTier(1, ...WAREHOUSES)],
      [
        [...createTier(5, 'lab'), ...createTier(3, 'roaming')],
        createTier(4, 'tower'),
        createTier(1, ...SERUM, ...DEFENSE, ...WAREHOUSES),
      ],
    ],
  },
  holding: {
    stormType: 'canyon',
    faction: 'dawnbreakers',
    stages: [WAREHOUSE_OPENING, WAREHOUSE_OPENING, WAREHOUSE_OPENING],
  },
  attacking: {
    stormType: 'canyon',
    faction: 'dawnbreakers',
    stages: [
      [[...createTier(5, ...DATA), ...createTier(10, 'roaming')]],
      [createTier(2, 'roaming'), createTier(3, ...DATA, ...SERUM, ...DEFENSE)],
      [
        [...createTier(5, 'lab'), ...createTier(1, 'roaming')],
        createTier(3, ...SERUM, ...DEFENSE),
        createTier(1, ...DATA),
      ],
    ],
  },
  evenSpread: {
    stormType: 'canyon',
    faction: null,
    stages: [
      [createTier(4, 'tower', 'roaming'), createTier(2, ...DATA, ...WAREHOUSES)],
      [createTier(2, 'tower', 'roaming'), createTier(2, ...DATA, ...SERUM, ...DEFENSE), createTier(1, ...WAREHOUSES)],
      [createTier(2, 'tower', 'lab'), createTier(2, ...DATA, ...SERUM, ...DEFENSE), createTier(1, ...WAREHOUSES)],
    ],
  },
};

/** Returns whether something made for `requiredFaction`, where null means any, can be used by `faction`. */
export function suitsFaction(requiredFaction: Faction | null, faction: Faction | null): boolean {
  return requiredFaction === null || requiredFaction === faction;
}

export function listStrategyIds(stormType: StormType, faction: Faction | null): StrategyId[] {
  return STRATEGY_IDS.filter(
    (id) => STRATEGIES[id].stormType === stormType && suitsFaction(STRATEGIES[id].faction, faction),
  );
}

/** Returns `preferredId` when it suits the Storm and faction, and otherwise the first strategy that does. */
export function resolveStrategyId(
  stormType: StormType,
  faction: Faction | null,
  preferredId: StrategyId | null,
): StrategyId {
  const strategyIds = listStrategyIds(stormType, faction);
  const strategyId = strategyIds.find((id) => id === preferredId) ?? strategyIds[0];
  if (!strategyId) throw new Error(`No strategy exists for stormType ${stormType} and faction ${faction}`);
  return strategyId;
}
