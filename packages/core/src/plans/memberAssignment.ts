import type { Member } from '../members/tables.ts';
import { filterByPost, findCoveredStarter, type Lineup } from './lineup.ts';
import { getPostStartMinute, type PostId } from './maps.ts';

export interface MemberPost {
  readonly postId: PostId;
  readonly stageIndex: number;
  /** The minute of the battle at which the member moves to this post. */
  readonly startMinute: number;
  /** Who else is at the post in that stage. */
  readonly teammates: readonly Member[];
}

export interface MemberAssignment {
  /** In order of time. A post that the member keeps through several stages is listed once. */
  readonly posts: readonly MemberPost[];
  readonly isJudicator: boolean;
  /** For a paired substitute, the starter whose posts are listed. */
  readonly coveredStarter: Member | undefined;
}

/** Returns undefined when `memberId` is neither a starter who will play nor a paired substitute. */
export function getMemberAssignment(lineup: Lineup, memberId: string): MemberAssignment | undefined {
  const coveredStarter = findCoveredStarter(lineup, memberId);
  const starter = coveredStarter ?? lineup.starters.find((candidate) => candidate.memberId === memberId);
  if (!starter) return undefined;
  const posts = starter.postIds.flatMap((postId, stageIndex) => {
    if (postId === null || postId === starter.postIds[stageIndex - 1]) return [];
    const teammates = filterByPost(lineup.starters, stageIndex, postId)
      .filter((teammate) => teammate !== starter)
      .map(({ member }) => member);
    return [{ postId, stageIndex, startMinute: getPostStartMinute(lineup.stormType, postId, stageIndex), teammates }];
  });
  return { posts, isJudicator: starter.isJudicator && !coveredStarter, coveredStarter: coveredStarter?.member };
}
