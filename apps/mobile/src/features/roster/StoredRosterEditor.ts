import type { PowerBasis } from '@alliance/core/members/power';
import type { RosterGroups } from '@alliance/core/storms/autoAssign';
import { setRosterRoles } from '@alliance/core/storms/rosterCommands';
import { ROLES_BY_GROUP } from '@alliance/core/storms/rosterGroups';
import { getRosterGroups } from '@alliance/core/storms/rosterQueries';
import type { StormMatch } from '@alliance/core/storms/tables';
import { computed, makeObservable } from 'mobx';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { RosterEditor, RosterMove } from './RosterEditor.ts';

/** Saves each move at once, so several officers can edit together. */
export class StoredRosterEditor implements RosterEditor {
  readonly basis: PowerBasis;
  private readonly alliance: AllianceStore;
  private readonly match: StormMatch;

  constructor(alliance: AllianceStore, match: StormMatch) {
    this.alliance = alliance;
    this.match = match;
    this.basis = match.assignmentBasis;
    makeObservable(this, { groups: computed });
  }

  get groups(): RosterGroups {
    return getRosterGroups(this.alliance.view, this.match);
  }

  async applyMoves(moves: readonly RosterMove[]): Promise<void> {
    const roleMoves = moves.map(({ memberId, groupName }) => ({ memberId, role: ROLES_BY_GROUP[groupName] }));
    await this.alliance.submit(setRosterRoles, { matchId: this.match.id, moves: roleMoves });
  }
}
