import countBy from 'lodash/countBy.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { MAX_JUDICATOR_COUNT, type Faction, type PostId } from './maps.ts';
import { STRATEGIES, type StrategyId, type Tier } from './strategies.ts';
import type { Assignment } from './tables.ts';

export interface RatedPlayer {
  readonly memberId: string;
  /** 0 for a member without a reading. */
  readonly power: number;
}

interface Group {
  readonly postId: PostId;
  readonly size: number;
  readonly players: RatedPlayer[];
}

type PostsByPlayer = ReadonlyMap<RatedPlayer, PostId>;

/** Gives each of at most 20 `players` a post in every stage of the strategy. */
export function proposeAssignments(
  strategyId: StrategyId,
  faction: Faction | null,
  players: readonly RatedPlayer[],
): Assignment[] {
  const sortedPlayers = sortBy(players, ({ power }) => -power);
  const stages: PostsByPlayer[] = [];
  for (const tiers of STRATEGIES[strategyId].stages) {
    stages.push(assignStage(tiers, sortedPlayers, stages.at(-1) ?? new Map()));
  }
  return sortedPlayers.map((player, index) => ({
    memberId: player.memberId,
    postIds: stages.map((postsByPlayer) => postsByPlayer.get(player) ?? null),
    isJudicator: faction === 'rulebringers' && index < MAX_JUDICATOR_COUNT,
  }));
}

/** The first tier takes the strongest players. Everyone else keeps their previous post while it has room. */
function assignStage(
  tiers: readonly Tier[],
  sortedPlayers: readonly RatedPlayer[],
  previousPosts: PostsByPlayer,
): PostsByPlayer {
  const groupTiers = createGroups(tiers, sortedPlayers.length);
  const groups = groupTiers.flat();
  const [firstTier = [], ...otherTiers] = groupTiers;

  const movingPlayers: RatedPlayer[] = [];
  for (const player of fillTier(firstTier, sortedPlayers)) {
    const previousGroup = groups.find((group) => group.postId === previousPosts.get(player) && hasRoom(group));
    if (previousGroup) previousGroup.players.push(player);
    else movingPlayers.push(player);
  }

  let remainingPlayers = movingPlayers;
  for (const tier of otherTiers) remainingPlayers = fillTier(tier, remainingPlayers);
  return new Map(groups.flatMap(({ postId, players }) => players.map((player) => [player, postId] as const)));
}

/**
 * Scales the counts of `tiers` down to `playerCount` by Adams's apportionment method:
 * every post gets one player, in order of priority, before any post gets a second.
 */
function createGroups(tiers: readonly Tier[], playerCount: number): Group[][] {
  const slots = tiers
    .flat()
    .flatMap(([postId, fullSize]) => range(fullSize).map((index) => ({ postId, filledFraction: index / fullSize })));
  const sizesByPostId = countBy(sortBy(slots, 'filledFraction').slice(0, playerCount), 'postId');
  return tiers.map((tier) => tier.map(([postId]) => ({ postId, size: sizesByPostId[postId] ?? 0, players: [] })));
}

/** Adds each player to the weakest group that has room, and returns the players who are left. */
function fillTier(groups: readonly Group[], sortedPlayers: readonly RatedPlayer[]): RatedPlayer[] {
  const remainingPlayers: RatedPlayer[] = [];
  for (const player of sortedPlayers) {
    // Sorting by count first spreads players whose power is unknown.
    const openGroups = sortBy(groups.filter(hasRoom), ({ players }) => players.length);
    const weakestGroup = minBy(openGroups, ({ players, size }) => sumBy(players, 'power') / size);
    if (weakestGroup) weakestGroup.players.push(player);
    else remainingPlayers.push(player);
  }
  return remainingPlayers;
}

function hasRoom(group: Group): boolean {
  return group.players.length < group.size;
}
