import { allianceProfiles, inviteCodes } from '../alliance/tables.ts';
import { minimums } from '../contributions/tables.ts';
import { discordSettings, discordWebhooks } from '../discord/tables.ts';
import { matchTemplates } from '../matchTemplates/tables.ts';
import type { Table } from '../records/table.ts';
import { seasonStarts } from '../season/tables.ts';
import { themeCorrections } from '../timers/tables.ts';
import { trainSettings } from '../train/tables.ts';
import type { ActivityAction } from './actions.ts';
import { createActivity, type Activity } from './tables.ts';
import { listFieldChanges, type WriteDiff } from './WriteDiff.ts';

const PROFILE_FIELDS = ['name', 'tag', 'server', 'timeZone', 'resetTime', 'isCanyonEnabled'] as const;
const TRAIN_FIELDS = ['departureTime', 'timeZone', 'reminderMinutes'] as const;

/** Any change to one of these tables is logged, without its values. */
const ACTIONS_BY_TABLE = new Map<Table, ActivityAction>([
  [inviteCodes, 'inviteCodeChanged'],
  [matchTemplates, 'matchTemplatesChanged'],
  [seasonStarts, 'seasonStartChanged'],
  [themeCorrections, 'themesChanged'],
]);

export async function listSettingActivities(write: WriteDiff): Promise<Activity[]> {
  const activities: Activity[] = [];
  for (const diff of await write.list(allianceProfiles)) {
    const fieldChanges = listFieldChanges(diff, PROFILE_FIELDS);
    if (fieldChanges.length > 0) activities.push(createActivity('allianceSettingsChanged', { fieldChanges }));
  }
  for (const diff of await write.list(trainSettings)) {
    activities.push(createActivity('trainSettingsChanged', { fieldChanges: listFieldChanges(diff, TRAIN_FIELDS) }));
  }
  for (const { before, after, latest } of await write.list(minimums)) {
    const change = { field: latest.metric, previousValue: before?.value ?? null, newValue: after?.value ?? null };
    activities.push(createActivity('minimumChanged', { fieldChanges: [change] }));
  }
  for (const [table, action] of ACTIONS_BY_TABLE) {
    if ((await write.list(table)).length > 0) activities.push(createActivity(action));
  }
  return [...activities, ...(await listDiscordActivities(write))];
}

async function listDiscordActivities(write: WriteDiff): Promise<Activity[]> {
  if ((await write.list(discordWebhooks)).some(({ after }) => after)) return [createActivity('discordConnected')];
  return (await write.list(discordSettings)).flatMap(({ before, after }) => {
    if (!after) return [createActivity('discordRemoved')];
    return before?.topics.join() === after.topics.join() ? [] : [createActivity('discordTopicsChanged')];
  });
}
