import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

const TrainSettingsSchema = v.object({ departureTime: v.string(), timeZone: v.string(), reminderMinutes: v.number() });
export type TrainSettings = v.InferOutput<typeof TrainSettingsSchema>;

/** At most one record per alliance, so its key is `{}`. `getTrainSettings` supplies the defaults. */
export const trainSettings = defineTable({
  name: 'trainSettings',
  schema: TrainSettingsSchema,
  keyFields: [],
  indexFields: [],
  readers: 'alliance',
});

const TrainDaySchema = v.object({
  /** A date in the time zone of the train settings. */
  date: v.string(),
  /** Stored, so that a change of the settings leaves departed trains alone. */
  departsAt: v.string(),
  conductorId: v.nullable(v.string()),
  /** An officer's choice, which replaces the vote. */
  assignedVipId: v.nullable(v.string()),
  /** The leading candidate in `trainTallies`, which leave the phone with the history window. */
  topCandidateId: v.nullable(v.string()),
});
export type TrainDay = v.InferOutput<typeof TrainDaySchema>;

/** Has no history window, because fairness counts every past turn. */
export const trainDays = defineTable({
  name: 'trainDays',
  schema: TrainDaySchema,
  keyFields: ['date'],
  indexFields: [],
  readers: 'alliance',
});

/** Only the voter reads a vote. The alliance reads `trainTallies`. */
export const trainVotes = defineTable({
  name: 'trainVotes',
  schema: v.object({ date: v.string(), memberId: v.string(), candidateId: v.string() }),
  keyFields: ['date', 'memberId'],
  indexFields: ['date'],
  readers: 'owner',
  historyField: 'date',
});

const TrainTallySchema = v.object({
  date: v.string(),
  candidateId: v.string(),
  voteCount: v.number(),
  /** Orders the day's candidates by their first vote, which breaks a tie. */
  firstVoteIndex: v.number(),
});
export type TrainTally = v.InferOutput<typeof TrainTallySchema>;

export const trainTallies = defineTable({
  name: 'trainTallies',
  schema: TrainTallySchema,
  keyFields: ['date', 'candidateId'],
  indexFields: ['date'],
  readers: 'alliance',
  historyField: 'date',
});

/** The winner of a day's vote who has been notified. */
export const vipNotices = defineTable({
  name: 'vipNotices',
  schema: v.object({ date: v.string(), memberId: v.string() }),
  keyFields: ['date'],
  indexFields: [],
  readers: 'server',
});
