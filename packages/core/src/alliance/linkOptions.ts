import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { sortMembersByName } from '../members/memberQueries.ts';
import { findMemberByName, getNameKey } from '../members/names.ts';
import { canManageMember, type Actor } from '../members/ranks.ts';
import type { Member } from '../members/tables.ts';
import { createNameMatcher } from '../scans/nameMatcher.ts';

/** The roster entries to which an officer can link a join request. */
export interface LinkOptions {
  /** Active members first, each group in name order. */
  readonly linkable: readonly Member[];
  /** The linkable entry that has or had the requested name. Only this one is safe to preselect. */
  readonly sameName: Member | undefined;
  /** `sameName`, then linkable entries with similar names. */
  readonly suggested: readonly Member[];
  /** No active member has the requested name, so a new entry can take it. */
  readonly canCreate: boolean;
  /** Why the active member with the requested name is not linkable. */
  readonly obstacle: 'hasAccount' | 'needsLeader' | undefined;
}

export function getLinkOptions(allMembers: readonly Member[], actor: Actor, requestedName: string): LinkOptions {
  const linkable = sortBy(
    sortMembersByName(allMembers.filter((member) => !member.hasAccount && canManageMember(actor, member))),
    (member) => member.status,
  );
  const nameKey = getNameKey(requestedName);
  const nameHolder = allMembers.find(({ status, name }) => status === 'active' && getNameKey(name) === nameKey);
  const obstacle = getObstacle(nameHolder, actor);
  const sameName = obstacle ? undefined : findMemberByName(linkable, requestedName);

  const matchName = createNameMatcher({ allianceTag: null, members: linkable, corrections: [] });
  const { suggestedMemberIds } = matchName({ name: requestedName, alternativeNames: [], tag: null });
  const suggested = uniq([sameName?.id, ...suggestedMemberIds]).flatMap(
    (id) => linkable.find((member) => member.id === id) ?? [],
  );
  return { linkable, sameName, suggested, canCreate: !nameHolder, obstacle };
}

function getObstacle(nameHolder: Member | undefined, actor: Actor): LinkOptions['obstacle'] {
  if (!nameHolder) return undefined;
  if (nameHolder.hasAccount) return 'hasAccount';
  return canManageMember(actor, nameHolder) ? undefined : 'needsLeader';
}
