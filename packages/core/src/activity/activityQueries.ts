import isEqual from 'lodash/isEqual.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';
import { memberChanges } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { addMinutes } from '../time/timestamp.ts';
import { ACTIVITY_ACTIONS, getCategory, type ActivityCategory } from './actions.ts';
import { activityEntries, type ActivityEntry } from './tables.ts';

const REPETITION_WINDOW_MINUTES = 10;

export interface ActivityFilter {
  readonly startDate: CalendarDate;
  readonly category?: ActivityCategory;
  /** Matches the entries that this member made or is affected by. */
  readonly memberId?: string;
}

/** Returns the entries that match `filter`, latest first. Edits that an officer made one tap at a time become one. */
export function listActivityEntries(view: RecordView, filter: ActivityFilter): ActivityEntry[] {
  const sortedEntries = orderBy(
    view.list(activityEntries).filter((entry) => isMatch(entry, filter)),
    ['occurredAt', ({ action }) => ACTIVITY_ACTIONS.indexOf(action), 'id'],
    ['desc', 'asc', 'asc'],
  );
  const entries: ActivityEntry[] = [];
  for (const entry of sortedEntries) {
    const laterEntry = entries.at(-1);
    if (laterEntry && isRepetition(entry, laterEntry)) {
      entries[entries.length - 1] = { ...laterEntry, memberIds: uniq([...entry.memberIds, ...laterEntry.memberIds]) };
    } else {
      // A member merge can leave the same id twice.
      entries.push({ ...entry, memberIds: uniq(entry.memberIds) });
    }
  }
  return entries;
}

function isMatch(entry: ActivityEntry, { startDate, category, memberId }: ActivityFilter): boolean {
  if (entry.date < startDate) return false;
  if (category !== undefined && getCategory(entry.action) !== category) return false;
  return memberId === undefined || entry.actorId === memberId || entry.memberIds.includes(memberId);
}

function isRepetition(entry: ActivityEntry, laterEntry: ActivityEntry): boolean {
  const fields = ['actorId', 'action', 'source', 'subject', 'fieldChanges'] as const;
  return (
    entry.memberIds.length > 0 &&
    fields.every((field) => isEqual(entry[field], laterEntry[field])) &&
    addMinutes(entry.occurredAt, REPETITION_WINDOW_MINUTES) >= laterEntry.occurredAt
  );
}

/** Returns the name that a `memberRenamed` entry replaced, as long as the member's own history holds it. */
export function findPreviousName(view: RecordView, entry: ActivityEntry): string | undefined {
  const [memberId, ...otherMemberIds] = entry.memberIds;
  if (entry.action !== 'memberRenamed' || memberId === undefined || otherMemberIds.length > 0) return undefined;
  return view
    .listBy(memberChanges, 'memberId', memberId)
    .find(({ field, changedAt }) => field === 'name' && changedAt === entry.occurredAt)?.previousValue;
}
