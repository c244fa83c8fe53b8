import type { Member } from '@alliance/core/members/tables';
import type { StormMatch } from '@alliance/core/storms/tables';

export interface CandidateNote {
  readonly text: string;
  readonly isWarning: boolean;
}

/** Returns the line under a name in the roster editor. Call it in an observer. */
export function useCandidateNote(_match: StormMatch, member: Member): CandidateNote | undefined {
  return { text: member.rank, isWarning: false };
}
