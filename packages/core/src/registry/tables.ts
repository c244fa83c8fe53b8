import { activityEntries } from '../activity/tables.ts';
import { accountLinks, allianceProfiles, inviteCodes, joinRequests } from '../alliance/tables.ts';
import { announcementReads, announcements } from '../announcements/tables.ts';
import { attendanceMarks, timeOffPeriods } from '../attendance/tables.ts';
import { donations, minimums, vsRecords } from '../contributions/tables.ts';
import { discordSettings, discordWebhooks } from '../discord/tables.ts';
import { exercises } from '../exercises/tables.ts';
import { goals } from '../goals/tables.ts';
import { hiveImages, hivePins } from '../hive/tables.ts';
import { kudosCounts, kudosSenders, pendingKudos, receivedKudos } from '../kudos/tables.ts';
import { matchTemplates } from '../matchTemplates/tables.ts';
import { memberChanges, memberMerges, memberNotes, members, powerSnapshots } from '../members/tables.ts';
import { mutedCategories } from '../notifications/tables.ts';
import { pacts } from '../pacts/tables.ts';
import { formerLinks } from '../personalData/tables.ts';
import { battlePlans, planAssignments, savedPlans } from '../plans/tables.ts';
import type { Table } from '../records/table.ts';
import { scheduledEvents } from '../scheduledEvents/tables.ts';
import { scanCorrections } from '../scans/tables.ts';
import { scores } from '../scores/tables.ts';
import { objectives, seasonStarts, territoryTargets } from '../season/tables.ts';
import { busterDayMarks, shieldReminders, shields } from '../shields/tables.ts';
import { rosterSlots, signupReminders, signups, standingAvailabilities, stormMatches } from '../storms/tables.ts';
import { phaseAlerts, themeCorrections } from '../timers/tables.ts';
import { trainDays, trainSettings, trainTallies, trainVotes, vipNotices } from '../train/tables.ts';

/** Every table that commands write. */
export const TABLES: readonly Table[] = [
  accountLinks,
  activityEntries,
  allianceProfiles,
  announcementReads,
  announcements,
  attendanceMarks,
  battlePlans,
  busterDayMarks,
  discordSettings,
  discordWebhooks,
  donations,
  exercises,
  formerLinks,
  goals,
  hiveImages,
  hivePins,
  inviteCodes,
  joinRequests,
  kudosCounts,
  kudosSenders,
  matchTemplates,
  memberChanges,
  memberMerges,
  memberNotes,
  members,
  minimums,
  mutedCategories,
  objectives,
  pacts,
  pendingKudos,
  phaseAlerts,
  planAssignments,
  powerSnapshots,
  receivedKudos,
  rosterSlots,
  savedPlans,
  scheduledEvents,
  scanCorrections,
  scores,
  seasonStarts,
  shieldReminders,
  shields,
  signupReminders,
  signups,
  standingAvailabilities,
  stormMatches,
  territoryTargets,
  themeCorrections,
  timeOffPeriods,
  trainDays,
  trainSettings,
  trainTallies,
  trainVotes,
  vipNotices,
  vsRecords,
];

const tablesByName = new Map(TABLES.map((table) => [table.name, table]));

export function findTable(name: string): Table | undefined {
  return tablesByName.get(name);
}
