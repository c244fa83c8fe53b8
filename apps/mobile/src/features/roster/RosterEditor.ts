import type { PowerBasis } from '@alliance/core/members/power';
import type { RosterGroups } from '@alliance/core/storms/autoAssign';
import type { RosterGroupName } from '@alliance/core/storms/rosterGroups';

export interface RosterMove {
  readonly memberId: string;
  readonly groupName: RosterGroupName;
}

/** The observable state behind a `RosterList`: either the stored roster or a proposal. */
export interface RosterEditor {
  readonly groups: RosterGroups;
  readonly basis: PowerBasis;
  /** Applies all `moves` together, so that a swap works on a full group. */
  applyMoves(moves: readonly RosterMove[]): Promise<void>;
}
