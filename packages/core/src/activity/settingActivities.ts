import { allianceProfiles, inviteCodes } from '../alliance/tables.ts';
import { minimums } from '../contributions/tables.ts';
import { discordSettings, discordWebhooks } from '../discord/tables.ts';
import { themeCorrections } from '../timers/tables.ts';
import { trainSettings } from '../train/tables.ts';
import { createActivity, type Activity } from './tables.ts';
import { listFieldChanges, type WriteDiff } from './WriteDiff.ts';

const PROFILE_FIELDS = ['name', 'tag', 'server', 'timeZone', 'resetTime', 'isCanyonEnabled'] as const;
const TRAIN_FIELDS = ['departureTime', 'timeZone', 'reminderMinutes'] as const;

/** The invite code and the webhook are secrets, so their entries hold no value. */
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
  if ((await write.list(inviteCodes)).length > 0) activities.push(createActivity('inviteCodeChanged'));
  if ((await write.list(themeCorrections)).length > 0) activities.push(createActivity('themesChanged'));
  return [...activities, ...(await listDiscordActivities(write))];
}

async function listDiscordActivities(write: WriteDiff): Promise<Activity[]> {
  if ((await write.list(discordWebhooks)).some(({ after }) => after)) return [createActivity('discordConnected')];
  return (await write.list(discordSettings)).flatMap(({ before, after }) => {
    if (!after) return [createActivity('discordRemoved')];
    return before?.topics.join() === after.topics.join() ? [] : [createActivity('discordTopicsChanged')];
  });
}
