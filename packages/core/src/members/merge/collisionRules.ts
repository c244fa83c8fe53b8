import * as v from 'valibot';
import { announcementReads } from '../../announcements/tables.ts';
import { attendanceMarks, type AttendanceStatus } from '../../attendance/tables.ts';
import { donations, vsRecords } from '../../contributions/tables.ts';
import { goals } from '../../goals/tables.ts';
import { kudosCounts } from '../../kudos/tables.ts';
import { mutedCategories } from '../../notifications/tables.ts';
import { formerLinks } from '../../personalData/tables.ts';
import { planAssignments } from '../../plans/tables.ts';
import type { StoredRecord, Table } from '../../records/table.ts';
import { scores } from '../../scores/tables.ts';
import { busterDayMarks, shieldReminders, shields } from '../../shields/tables.ts';
import { rosterSlots, signups, standingAvailabilities } from '../../storms/tables.ts';
import { addDays } from '../../time/calendar.ts';
import { phaseAlerts } from '../../timers/tables.ts';
import { trainTallies, trainVotes } from '../../train/tables.ts';
import { memberChanges, powerSnapshots } from '../tables.ts';
import type { ConflictLog } from './ConflictLog.ts';

/** The two entries' records that have the same key once both name the merged member. */
interface Collision<TRecord> {
  readonly primary: TRecord;
  readonly secondary: TRecord;
  /** Whichever of the two belongs to the entry whose id, and so whose account, remains. */
  readonly surviving: TRecord;
}

interface CollisionRule {
  readonly table: Table;
  /** Returns the one record that replaces both, and logs each recorded value that it leaves out. */
  readonly resolve: (collision: Collision<StoredRecord>, log: ConflictLog) => StoredRecord;
}

function defineRule<TRecord extends StoredRecord>(
  table: Table<TRecord>,
  resolve: (collision: Collision<TRecord>, log: ConflictLog) => NoInfer<TRecord>,
): CollisionRule {
  const parseRecord = (record: StoredRecord): TRecord => v.parse(table.schema, record);
  return {
    table,
    resolve: ({ primary, secondary, surviving }, log) =>
      resolve(
        { primary: parseRecord(primary), secondary: parseRecord(secondary), surviving: parseRecord(surviving) },
        log,
      ),
  };
}

function describeAnswer({ available }: { available: boolean }): 'available' | 'unavailable' {
  return available ? 'available' : 'unavailable';
}

/** A player who played under either name was there. */
const ATTENDANCE_PRIORITIES: Record<AttendanceStatus, number> = { played: 2, excused: 1, noShow: 0 };

/** These hold an account's own choices, which officers may not read, so a collision is not logged. */
const PRIVATE_TABLES: readonly Table[] = [
  announcementReads,
  busterDayMarks,
  formerLinks,
  goals,
  mutedCategories,
  phaseAlerts,
  shieldReminders,
  trainVotes,
];

/** A table needs a rule here when its key names a member and has no `id` of its own. */
export const COLLISION_RULES: readonly CollisionRule[] = [
  defineRule(powerSnapshots, ({ primary, secondary }, log) => ({
    ...primary,
    totalPower: log.selectAmount('totalPower', primary.date, primary.totalPower, secondary.totalPower),
    heroPower: log.selectAmount('heroPower', primary.date, primary.heroPower, secondary.heroPower),
  })),
  defineRule(scores, ({ primary, secondary }, log) => {
    log.add(primary.category, primary.week, primary.value, secondary.value);
    return primary;
  }),
  defineRule(donations, ({ primary, secondary }, log) => {
    log.add('donations', primary.week, primary.amount, secondary.amount);
    return primary;
  }),
  defineRule(vsRecords, ({ primary, secondary }, log) => ({
    ...primary,
    dailyPoints: primary.dailyPoints.map((points, dayIndex) =>
      log.selectAmount('vsDaily', addDays(primary.week, dayIndex), points, secondary.dailyPoints[dayIndex] ?? null),
    ),
    weeklyPoints: log.selectAmount('vsWeekly', primary.week, primary.weeklyPoints, secondary.weeklyPoints),
  })),
  defineRule(signups, ({ primary, secondary }, log) => {
    const [later, earlier] = secondary.answeredAt > primary.answeredAt ? [secondary, primary] : [primary, secondary];
    log.add('signup', later.week, describeAnswer(later), describeAnswer(earlier));
    return later;
  }),
  defineRule(standingAvailabilities, ({ primary, secondary }, log) => {
    log.add('standingAvailability', null, describeAnswer(primary), describeAnswer(secondary));
    return primary;
  }),
  // The starter's slot stays, because plan assignments and no-shows depend on it.
  defineRule(rosterSlots, ({ primary, secondary }, log) => {
    const [kept, discarded] = primary.role === 'sub' ? [secondary, primary] : [primary, secondary];
    log.add('rosterRole', kept.week, kept.role, discarded.role);
    return { ...kept, hasWithdrawn: kept.hasWithdrawn && discarded.hasWithdrawn };
  }),
  defineRule(attendanceMarks, ({ primary, secondary }, log) => {
    const isSecondaryKept = ATTENDANCE_PRIORITIES[secondary.status] > ATTENDANCE_PRIORITIES[primary.status];
    const [kept, discarded] = isSecondaryKept ? [secondary, primary] : [primary, secondary];
    log.add('attendance', kept.week, kept.status, discarded.status);
    return kept;
  }),
  defineRule(planAssignments, ({ primary, secondary }) => ({
    ...primary,
    postIds: primary.postIds.map((postId, stageIndex) => postId ?? secondary.postIds[stageIndex] ?? null),
    isJudicator: primary.isJudicator || secondary.isJudicator,
    substituteId: primary.substituteId ?? secondary.substituteId,
  })),
  defineRule(trainTallies, ({ primary, secondary }) => ({
    ...primary,
    voteCount: primary.voteCount + secondary.voteCount,
    firstVoteIndex: Math.min(primary.firstVoteIndex, secondary.firstVoteIndex),
  })),
  defineRule(kudosCounts, ({ primary, secondary }) => ({ ...primary, count: primary.count + secondary.count })),
  defineRule(shields, ({ primary, secondary }) => (secondary.startsAt > primary.startsAt ? secondary : primary)),
  // Equal keys mean the same new value at the same instant.
  defineRule(memberChanges, ({ primary }) => primary),
  ...PRIVATE_TABLES.map((table) => defineRule(table, ({ surviving }) => surviving)),
];
