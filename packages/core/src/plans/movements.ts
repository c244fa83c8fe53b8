import { filterByPost, type Lineup, type PlannedStarter } from './lineup.ts';
import { BATTLE_MAPS, getPostStartMinute, listPostIds, type PostId } from './maps.ts';

export interface Movement {
  readonly postId: PostId;
  readonly stageIndex: number;
  readonly startMinute: number;
  readonly starters: readonly PlannedStarter[];
}

/** Lists who arrives at each post in each stage, in stage order. Starters who stay where they are do not appear again. */
export function listMovements({ stormType, starters }: Lineup): Movement[] {
  return BATTLE_MAPS[stormType].stageMinutes.flatMap((_stageMinute, stageIndex) =>
    listPostIds(stormType)
      .map((postId) => ({
        postId,
        stageIndex,
        startMinute: getPostStartMinute(stormType, postId, stageIndex),
        starters: filterByPost(starters, stageIndex, postId).filter(
          ({ postIds }) => postIds[stageIndex - 1] !== postId,
        ),
      }))
      .filter((movement) => movement.starters.length > 0),
  );
}
