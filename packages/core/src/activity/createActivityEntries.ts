import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { importRecords } from '../imports/importCommands.ts';
import { mergeMembers } from '../members/merge/mergeCommands.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { listDatedActivities } from './datedActivities.ts';
import { listEventActivities } from './eventActivities.ts';
import { listMemberActivities, listMergeActivities } from './memberActivities.ts';
import { listSettingActivities } from './settingActivities.ts';
import type { Activity, ActivityEntry, ActivitySource } from './tables.ts';
import type { WriteDiff } from './WriteDiff.ts';

interface WriteOrigin {
  readonly actorId: string;
  readonly source: ActivitySource;
  readonly occurredAt: Timestamp;
}

export function getCommandSource(commandName: string): ActivitySource {
  if (commandName === importRecords.name) return 'import';
  return commandName === mergeMembers.name ? 'merge' : 'manual';
}

/**
 * Derives the log entries of a member's write from the records that it changes, so that no command logs by itself.
 * Only the tables that the `list…Activities` functions name are compared. Kudos and votes must never be among them.
 */
export async function createActivityEntries(
  write: WriteDiff,
  origin: WriteOrigin,
  createId: () => string,
): Promise<ActivityEntry[]> {
  const activities = await listActivities(write, origin);
  const activitiesByKey = groupBy(activities, getGroupKey);
  return uniqBy(activities, getGroupKey).map((activity) => ({
    ...activity,
    ...origin,
    id: createId(),
    date: origin.occurredAt.slice(0, 10),
    memberIds: uniq(activitiesByKey[getGroupKey(activity)]?.flatMap(({ memberIds }) => memberIds)),
  }));
}

/** Activities that differ only in their members share an entry. */
function getGroupKey({ action, subject, fieldChanges }: Activity): string {
  return JSON.stringify([action, subject, fieldChanges]);
}

async function listActivities(write: WriteDiff, { actorId, source }: WriteOrigin): Promise<Activity[]> {
  if (source === 'merge') return listMergeActivities(write);
  return [
    ...(await listMemberActivities(write, actorId)),
    ...(await listEventActivities(write)),
    ...(await listDatedActivities(write, actorId)),
    ...(await listSettingActivities(write)),
  ];
}
