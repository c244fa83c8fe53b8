import type { Lineup } from '@alliance/core/plans/lineup';
import { getMemberAssignment } from '@alliance/core/plans/memberAssignment';
import { useState } from 'react';
import type { MapSelection } from './BattleMap.tsx';

const DEFAULT_POST_IDS = { desert: 'refinery1', canyon: 'tower' } as const;

/** The selection starts at the first post of `memberId`, or else at the best building of the opening. */
export function useMapSelection(lineup: Lineup, memberId: string): [MapSelection, (selection: MapSelection) => void] {
  return useState<MapSelection>(() => {
    const ownPost = getMemberAssignment(lineup, memberId)?.posts[0];
    return { stageIndex: ownPost?.stageIndex ?? 0, postId: ownPost?.postId ?? DEFAULT_POST_IDS[lineup.stormType] };
  });
}
