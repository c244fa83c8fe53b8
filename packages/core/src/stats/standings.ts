import type { Member } from '../members/tables.ts';

export interface Standing {
  readonly member: Member;
  readonly value: number;
  /** Starts at 1. Equal values share a position. */
  readonly position: number;
}

/** Ranks those of `members` who have a value, highest first. Equal values keep the order of `members`. */
export function rankMembers(
  members: readonly Member[],
  getValue: (member: Member) => number | null | undefined,
): Standing[] {
  const entries = members.flatMap((member) => {
    const value = getValue(member);
    return typeof value === 'number' ? [{ member, value }] : [];
  });
  entries.sort((first, second) => second.value - first.value);
  const standings: Standing[] = [];
  for (const { member, value } of entries) {
    const previous = standings.at(-1);
    standings.push({ member, value, position: previous?.value === value ? previous.position : standings.length + 1 });
  }
  return standings;
}
