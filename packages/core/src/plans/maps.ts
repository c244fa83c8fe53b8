import type { StormType } from '../game/storms.ts';

export const FACTIONS = ['rulebringers', 'dawnbreakers'] as const;
export type Faction = (typeof FACTIONS)[number];

export const MAX_JUDICATOR_COUNT = 2;
export const MAX_LABEL_LENGTH = 14;

/** `x` and `y` are fractions of the map's width and height, from the top left. They are schematic, not to scale. */
const DESERT_BUILDINGS = [
  { id: 'silo', kind: 'silo', opensAtMinute: 10, pointsPerSecond: 80, x: 0.5, y: 0.43 },
  { id: 'refinery1', kind: 'refinery', opensAtMinute: 0, pointsPerSecond: 50, x: 0.14, y: 0.31 },
  { id: 'refinery2', kind: 'refinery', opensAtMinute: 0, pointsPerSecond: 50, x: 0.86, y: 0.59 },
  { id: 'hospital1', kind: 'hospital', opensAtMinute: 0, pointsPerSecond: 30, x: 0.14, y: 0.59 },
  { id: 'hospital2', kind: 'hospital', opensAtMinute: 0, pointsPerSecond: 30, x: 0.86, y: 0.31 },
  { id: 'hospital3', kind: 'hospital', opensAtMinute: 0, pointsPerSecond: 30, x: 0.24, y: 0.79 },
  { id: 'hospital4', kind: 'hospital', opensAtMinute: 0, pointsPerSecond: 30, x: 0.76, y: 0.12 },
  { id: 'info', kind: 'info', opensAtMinute: 0, pointsPerSecond: 10, x: 0.24, y: 0.12 },
  { id: 'science', kind: 'science', opensAtMinute: 0, pointsPerSecond: 10, x: 0.76, y: 0.79 },
  { id: 'arsenal', kind: 'arsenal', opensAtMinute: 10, pointsPerSecond: 10, x: 0.5, y: 0.14 },
  { id: 'mercenary', kind: 'mercenary', opensAtMinute: 10, pointsPerSecond: 10, x: 0.5, y: 0.72 },
] as const;

const CANYON_BUILDINGS = [
  { id: 'lab', kind: 'lab', opensAtMinute: 12, pointsPerSecond: 120, x: 0.5, y: 0.49 },
  { id: 'tower', kind: 'tower', opensAtMinute: 0, pointsPerSecond: 50, x: 0.5, y: 0.25 },
  { id: 'data1', kind: 'data', opensAtMinute: 0, pointsPerSecond: 20, x: 0.21, y: 0.11 },
  { id: 'data2', kind: 'data', opensAtMinute: 0, pointsPerSecond: 20, x: 0.79, y: 0.11 },
  { id: 'serum1', kind: 'serum', opensAtMinute: 5, pointsPerSecond: 20, x: 0.15, y: 0.32 },
  { id: 'serum2', kind: 'serum', opensAtMinute: 5, pointsPerSecond: 20, x: 0.85, y: 0.53 },
  { id: 'defense1', kind: 'defense', opensAtMinute: 8, pointsPerSecond: 20, x: 0.85, y: 0.32 },
  { id: 'defense2', kind: 'defense', opensAtMinute: 8, pointsPerSecond: 20, x: 0.15, y: 0.53 },
  { id: 'warehouse1', kind: 'warehouse', opensAtMinute: 0, pointsPerSecond: 15, x: 0.135, y: 0.74 },
  { id: 'warehouse2', kind: 'warehouse', opensAtMinute: 0, pointsPerSecond: 15, x: 0.378, y: 0.74 },
  { id: 'warehouse3', kind: 'warehouse', opensAtMinute: 0, pointsPerSecond: 15, x: 0.622, y: 0.74 },
  { id: 'warehouse4', kind: 'warehouse', opensAtMinute: 0, pointsPerSecond: 15, x: 0.865, y: 0.74 },
] as const;

export type Building = (typeof DESERT_BUILDINGS | typeof CANYON_BUILDINGS)[number];
export type BuildingId = Building['id'];
export const BUILDING_IDS = [...DESERT_BUILDINGS, ...CANYON_BUILDINGS].map(({ id }) => id);

/** Where a starter is during one stage: a building, or roaming between them. */
export type PostId = BuildingId | 'roaming';

export interface Spawn {
  readonly x: number;
  readonly y: number;
  /** Null in Desert Storm, where a team may get either side. */
  readonly faction: Faction | null;
}

interface BattleMap {
  /** In order of value. */
  readonly buildings: readonly Building[];
  readonly spawns: readonly Spawn[];
  /** The minute of the battle at which each stage starts. */
  readonly stageMinutes: readonly number[];
  readonly buildingCapacity: number;
}

export const BATTLE_MAPS: Record<StormType, BattleMap> = {
  desert: {
    buildings: DESERT_BUILDINGS,
    spawns: [
      { x: 0, y: 0.47, faction: null },
      { x: 1, y: 0.47, faction: null },
    ],
    stageMinutes: [0, 10],
    buildingCapacity: Infinity,
  },
  canyon: {
    buildings: CANYON_BUILDINGS,
    spawns: [
      { x: 0.5, y: 0, faction: 'rulebringers' },
      { x: 0.16, y: 1, faction: 'dawnbreakers' },
      { x: 0.84, y: 1, faction: 'dawnbreakers' },
    ],
    stageMinutes: [0, 5, 12],
    buildingCapacity: 5,
  },
};

export function findBuilding(stormType: StormType, postId: PostId): Building | undefined {
  return BATTLE_MAPS[stormType].buildings.find(({ id }) => id === postId);
}

export function listPostIds(stormType: StormType): PostId[] {
  return [...BATTLE_MAPS[stormType].buildings.map(({ id }) => id), 'roaming'];
}

export function getPostCapacity(stormType: StormType, postId: PostId): number {
  return postId === 'roaming' ? Infinity : BATTLE_MAPS[stormType].buildingCapacity;
}

/** Returns the index of the stage during which `postId` opens, or -1 when the map has no such post. */
export function getOpeningStageIndex(stormType: StormType, postId: PostId): number {
  if (postId === 'roaming') return 0;
  const building = findBuilding(stormType, postId);
  if (!building) return -1;
  return BATTLE_MAPS[stormType].stageMinutes.filter((minute) => minute <= building.opensAtMinute).length - 1;
}

export function isPostOpen(stormType: StormType, postId: PostId, stageIndex: number): boolean {
  const openingStageIndex = getOpeningStageIndex(stormType, postId);
  return openingStageIndex !== -1 && openingStageIndex <= stageIndex;
}

/** Returns the start of the stage, or the opening time of a building that opens during the stage. */
export function getPostStartMinute(stormType: StormType, postId: PostId, stageIndex: number): number {
  const stageMinute = BATTLE_MAPS[stormType].stageMinutes[stageIndex] ?? 0;
  return Math.max(stageMinute, findBuilding(stormType, postId)?.opensAtMinute ?? 0);
}
