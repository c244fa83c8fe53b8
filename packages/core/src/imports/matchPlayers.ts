import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { getNameKey } from '../members/names.ts';
import type { Member } from '../members/tables.ts';
import { getFoldedKey } from '../scans/nameFolding.ts';
import type { PlayerRow } from './SheetReader.ts';

/** The rows that carry one name, and the roster entry that the name belongs to. */
export interface Player {
  /** Identifies the player among the rows of the sheet. */
  readonly key: string;
  readonly name: string;
  readonly rows: readonly PlayerRow[];
  readonly member: Member | null;
  /** A member with a similar name. Only the officer can say whether it is the same player. */
  readonly suggestion: Member | null;
}

/** Groups `rows` by name, and matches each name exactly: with a current name first, and then with a former one. */
export function matchPlayers(rows: readonly PlayerRow[], allMembers: readonly Member[], tag: string): Player[] {
  const activeFirst = sortBy(allMembers, (member) => member.status !== 'active');
  const membersByName = indexMembers(activeFirst, (member) => [member.name]);
  const membersByAlias = indexMembers(activeFirst, (member) => member.aliases);
  const getCachedNameKey = memoize(getNameKey);
  const getName = memoize((name: string) => (membersByName.has(getNameKey(name)) ? name : removeTag(name, tag)));

  const rowsByKey = groupBy(rows, (row) => `${getCachedNameKey(getName(row.name))}|${row.memberId}`);
  const players = Object.entries(rowsByKey).map(([key, playerRows]) => {
    const name = getName(playerRows[0]?.name ?? '');
    // The id only tells namesakes apart, so that a row copied for a new player cannot overwrite the original.
    const namesakes = membersByName.get(getNameKey(name)) ?? [];
    const member = namesakes.find(({ id }) => id === playerRows[0]?.memberId) ?? namesakes[0] ?? null;
    return { key, name, rows: playerRows, member, suggestion: null };
  });

  const listedMembers = new Set(players.map(({ member }) => member));
  const unlistedNames = allMembers
    .filter((member) => member.status === 'active' && !listedMembers.has(member))
    .map((member) => ({ member, foldedKey: getFoldedKey(member.name) }));
  return players.map((player) => {
    if (player.member) return player;
    const [renamedMember] = membersByAlias.get(getNameKey(player.name)) ?? [];
    if (!renamedMember) return { ...player, suggestion: findSimilarMember(player.name, unlistedNames) };
    // When the sheet also lists the member's current name, a newcomer may have taken the old one.
    return listedMembers.has(renamedMember)
      ? { ...player, suggestion: renamedMember }
      : { ...player, member: renamedMember };
  });
}

function indexMembers(
  allMembers: readonly Member[],
  listNames: (member: Member) => readonly string[],
): Map<string, Member[]> {
  const membersByNameKey = new Map<string, Member[]>();
  for (const member of allMembers) {
    for (const nameKey of listNames(member).map(getNameKey)) {
      membersByNameKey.set(nameKey, [...(membersByNameKey.get(nameKey) ?? []), member]);
    }
  }
  return membersByNameKey;
}

function removeTag(name: string, tag: string): string {
  const prefix = `[${tag}]`.toLowerCase();
  return name.toLowerCase().startsWith(prefix) ? name.slice(prefix.length).trim() || name : name;
}

function findSimilarMember(name: string, candidates: readonly { member: Member; foldedKey: string }[]): Member | null {
  const foldedKey = getFoldedKey(name);
  const maxDistance = Math.min(2, Math.floor(foldedKey.length / 4));
  const closest = minBy(candidates, (candidate) => distance(foldedKey, candidate.foldedKey));
  return closest && distance(foldedKey, closest.foldedKey) <= maxDistance ? closest.member : null;
}
