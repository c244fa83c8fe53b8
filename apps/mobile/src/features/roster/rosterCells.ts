import type { Member } from '@alliance/core/members/tables';
import type { RosterGroups } from '@alliance/core/storms/autoAssign';
import { ROSTER_GROUP_NAMES, type RosterGroupName } from '@alliance/core/storms/rosterGroups';

/** The three groups as one list, so that a row can be dragged past a heading into another group. */
export type RosterCell =
  | { type: 'heading'; key: string; groupName: RosterGroupName; isEmpty: boolean }
  | { type: 'member'; key: string; member: Member; position: number; isFirst: boolean; isLast: boolean };

export function createRosterCells(groups: RosterGroups): RosterCell[] {
  const cells: RosterCell[] = [];
  let position = 0;
  for (const groupName of ROSTER_GROUP_NAMES) {
    const candidates = groups[groupName];
    cells.push({ type: 'heading', key: groupName, groupName, isEmpty: candidates.length === 0 });
    for (const [index, { member }] of candidates.entries()) {
      position += 1;
      cells.push({
        type: 'member',
        key: member.id,
        member,
        position,
        isFirst: index === 0,
        isLast: index === candidates.length - 1,
      });
    }
  }
  return cells;
}

/** Returns the group of the nearest heading above `index`. */
export function getGroupAtIndex(cells: readonly RosterCell[], index: number): RosterGroupName {
  const headings = cells.slice(0, index).filter((cell) => cell.type === 'heading');
  return headings.at(-1)?.groupName ?? 'starters';
}
