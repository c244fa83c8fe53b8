import { distance as getEditDistance } from 'fastest-levenshtein';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { sortMembersByName } from '../members/memberQueries.ts';
import { findMemberByName, getNameKey } from '../members/names.ts';
import { canManageMember, type Actor } from '../members/ranks.ts';
import type { Member } from '../members/tables.ts';
import { getFoldedKey } from '../scans/nameFolding.ts';

const MAX_SUGGESTION_COUNT = 3;
/** The share of a name's characters that may differ. */
const MAX_DISTANCE_RATIO = 0.34;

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

  const similarMembers = listSimilarMembers(linkable, requestedName);
  const suggested = uniq(sameName ? [sameName, ...similarMembers] : similarMembers).slice(0, MAX_SUGGESTION_COUNT);
  return { linkable, sameName, suggested, canCreate: !nameHolder, obstacle };
}

function getObstacle(nameHolder: Member | undefined, actor: Actor): LinkOptions['obstacle'] {
  if (!nameHolder) return undefined;
  if (nameHolder.hasAccount) return 'hasAccount';
  return canManageMember(actor, nameHolder) ? undefined : 'needsLeader';
}

/** Returns the `candidates` whose name differs by look-alike characters or a typo, most similar first. */
function listSimilarMembers(candidates: readonly Member[], name: string): Member[] {
  const key = getFoldedKey(name);
  if (key === '') return [];
  const comparisons = candidates.map((member) => ({
    member,
    distance: getEditDistance(key, getFoldedKey(member.name)),
  }));
  return sortBy(comparisons, 'distance')
    .filter(({ distance }) => distance <= key.length * MAX_DISTANCE_RATIO)
    .map(({ member }) => member);
}
