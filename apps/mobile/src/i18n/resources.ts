import { accountText } from '../features/account/text.ts';
import { activityText } from '../features/activity/text.ts';
import { allianceText } from '../features/alliance/text.ts';
import { announcementsText } from '../features/announcements/text.ts';
import { authText } from '../features/auth/text.ts';
import { briefingsText } from '../features/briefings/text.ts';
import { discordText } from '../features/discord/text.ts';
import { eventsText } from '../features/events/text.ts';
import { exercisesText } from '../features/exercises/text.ts';
import { goalText } from '../features/goal/text.ts';
import { hiveText } from '../features/hive/text.ts';
import { hubText } from '../features/hub/text.ts';
import { kudosText } from '../features/kudos/text.ts';
import { matchTemplatesText } from '../features/matchTemplates/text.ts';
import { membersText } from '../features/members/text.ts';
import { notificationsText } from '../features/notifications/text.ts';
import { onboardingText } from '../features/onboarding/text.ts';
import { proText } from '../features/pro/text.ts';
import { resultsText } from '../features/results/text.ts';
import { scansText } from '../features/scans/text.ts';
import { scheduledEventsText } from '../features/scheduledEvents/text.ts';
import { scoresText } from '../features/scores/text.ts';
import { seasonText } from '../features/season/text.ts';
import { settingsText } from '../features/settings/text.ts';
import { pactsText } from '../features/pacts/text.ts';
import { plansText } from '../features/plans/text.ts';
import { exportsText } from '../features/exports/text.ts';
import { importsText } from '../features/imports/text.ts';
import { recordsText } from '../features/records/text.ts';
import { rosterText } from '../features/roster/text.ts';
import { shellText } from '../features/shell/text.ts';
import { shieldsText } from '../features/shields/text.ts';
import { statsText } from '../features/stats/text.ts';
import { signupsText } from '../features/signups/text.ts';
import { stormsText } from '../features/storms/text.ts';
import { timeOffText } from '../features/timeOff/text.ts';
import { timersText } from '../features/timers/text.ts';
import { trainText } from '../features/train/text.ts';
import { commandText } from './commandText.ts';
import { commonText, timeText, timeZonesText } from './commonText.ts';
import { refusalText } from './refusalText.ts';
import { validationText } from './validationText.ts';

export const translation = {
  account: accountText,
  activity: activityText,
  alliance: allianceText,
  announcements: announcementsText,
  auth: authText,
  briefings: briefingsText,
  commands: commandText,
  common: commonText,
  discord: discordText,
  events: eventsText,
  exercises: exercisesText,
  exports: exportsText,
  goal: goalText,
  hive: hiveText,
  hub: hubText,
  imports: importsText,
  kudos: kudosText,
  matchTemplates: matchTemplatesText,
  members: membersText,
  notifications: notificationsText,
  onboarding: onboardingText,
  pacts: pactsText,
  plans: plansText,
  pro: proText,
  records: recordsText,
  refusals: refusalText,
  results: resultsText,
  roster: rosterText,
  scans: scansText,
  scheduledEvents: scheduledEventsText,
  scores: scoresText,
  season: seasonText,
  settings: settingsText,
  shell: shellText,
  shields: shieldsText,
  signups: signupsText,
  stats: statsText,
  storms: stormsText,
  time: timeText,
  timeOff: timeOffText,
  timers: timersText,
  timeZones: timeZonesText,
  train: trainText,
  validation: validationText,
} as const;
