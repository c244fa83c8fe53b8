import type { PowerBasis } from '@alliance/core/members/power';
import {
  proposeRoster,
  sortCandidates,
  type RosterCandidate,
  type RosterGroups,
} from '@alliance/core/storms/autoAssign';
import { applyRosterProposal } from '@alliance/core/storms/rosterCommands';
import { listSlots, ROLES_BY_GROUP } from '@alliance/core/storms/rosterGroups';
import { getRosterGroups, listRosterCandidates } from '@alliance/core/storms/rosterQueries';
import type { RosterRole, StormMatch } from '@alliance/core/storms/tables';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { RosterEditor, RosterMove } from './RosterEditor.ts';

/** An auto-assign proposal. It exists only on this phone until `confirm`. */
export class ProposalEditor implements RosterEditor {
  basis: PowerBasis;
  /** Null until the officer moves someone. From then on, a new sign-up no longer displaces anyone. */
  editedRoles: ReadonlyMap<string, RosterRole | null> | null = null;
  private readonly alliance: AllianceStore;
  private readonly match: StormMatch;

  constructor(alliance: AllianceStore, match: StormMatch) {
    this.alliance = alliance;
    this.match = match;
    this.basis = match.assignmentBasis;
    makeObservable(this, {
      basis: observableRef,
      editedRoles: observableRef,
      candidates: computed,
      groups: computed,
      setBasis: action,
      applyMoves: action,
    });
  }

  get candidates(): RosterCandidate[] {
    return listRosterCandidates(this.alliance.view, this.match);
  }

  get groups(): RosterGroups {
    const { editedRoles } = this;
    if (!editedRoles) return proposeRoster(this.candidates, this.basis);
    const sortedCandidates = sortCandidates(this.candidates, this.basis);
    const listByRole = (role: RosterRole | null): RosterCandidate[] =>
      sortedCandidates.filter(({ member }) => (editedRoles.get(member.id) ?? null) === role);
    return { starters: listByRole('starter'), substitutes: listByRole('sub'), unassigned: listByRole(null) };
  }

  /** The names of those on the stored roster whom `confirm` would remove, such as a member added without a sign-up. */
  get removedNames(): string[] {
    const proposedIds = new Set(listSlots(this.groups).map((slot) => slot.memberId));
    const { starters, substitutes } = getRosterGroups(this.alliance.view, this.match);
    return [...starters, ...substitutes]
      .filter(({ member }) => !proposedIds.has(member.id))
      .map(({ member }) => member.name);
  }

  /** Proposes afresh, without the officer's moves. */
  setBasis(basis: PowerBasis): void {
    if (basis === this.basis) return;
    this.basis = basis;
    this.editedRoles = null;
  }

  async applyMoves(moves: readonly RosterMove[]): Promise<void> {
    const roles = new Map<string, RosterRole | null>(
      listSlots(this.groups).map(({ memberId, role }) => [memberId, role]),
    );
    for (const { memberId, groupName } of moves) roles.set(memberId, ROLES_BY_GROUP[groupName]);
    this.editedRoles = roles;
  }

  confirm(): Promise<boolean> {
    return this.alliance.submit(applyRosterProposal, {
      matchId: this.match.id,
      basis: this.basis,
      slots: listSlots(this.groups),
    });
  }
}
