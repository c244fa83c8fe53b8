import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { attendanceMarks } from '../attendance/tables.ts';
import { battlePlans, planAssignments } from '../plans/tables.ts';
import type { WriteContext } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import type { Table } from '../records/table.ts';
import { scores } from '../scores/tables.ts';
import { getGameWeek } from '../time/gameTime.ts';
import { TimestampSchema } from '../time/timestamp.ts';
import { skipImminentSignupReminder } from './signupReminders.ts';
import { applyStandingAvailability } from './signupWrites.ts';
import {
  rosterSlots,
  signupReminders,
  signups,
  stormMatches,
  StormTypeSchema,
  TeamSchema,
  type StormMatch,
} from './tables.ts';

/** The tables whose records belong to one match and repeat its `week`, each with the field that holds the match id. */
const MATCH_CHILD_TABLES: readonly { table: Table; field: string }[] = [
  { table: signups, field: 'matchId' },
  { table: signupReminders, field: 'matchId' },
  { table: rosterSlots, field: 'matchId' },
  { table: battlePlans, field: 'matchId' },
  { table: planAssignments, field: 'matchId' },
  { table: scores, field: 'eventId' },
  { table: attendanceMarks, field: 'matchId' },
];

export const MatchScheduleSchema = v.object({
  matchId: IdSchema,
  team: TeamSchema,
  startsAt: TimestampSchema,
  signupClosesAt: TimestampSchema,
});

export const NewMatchSchema = v.object({
  ...MatchScheduleSchema.entries,
  type: StormTypeSchema,
  opensSignups: v.boolean(),
});

/** Writes `match` after checking its deadline and that its team has no other match of that Storm in that week. */
export async function putScheduledMatch(records: RecordStore, match: StormMatch): Promise<void> {
  if (match.signupClosesAt > match.startsAt) throw new Refusal('deadlineAfterStart');
  const weekMatches = await records.listBy(stormMatches, 'week', match.week);
  if (weekMatches.some(({ id, type, team }) => id !== match.id && type === match.type && team === match.team)) {
    throw new Refusal('matchExists', { team: match.team });
  }
  records.put(stormMatches, match);
}

export async function putNewMatch(
  context: WriteContext,
  input: v.InferOutput<typeof NewMatchSchema> & { autoCreated: boolean },
): Promise<void> {
  const { records, currentTime } = context;
  const { matchId, opensSignups, ...fields } = input;
  const profile = await records.getOrThrow(allianceProfiles, {});
  if (input.type === 'canyon' && !profile.isCanyonEnabled) throw new Refusal('canyonDisabled');
  if (await records.get(stormMatches, { id: matchId })) throw new Refusal('alreadyExists');
  const match: StormMatch = {
    ...fields,
    id: matchId,
    week: getGameWeek(input.startsAt, profile.resetTime),
    preparation: 'draft',
    isClosed: false,
    assignmentBasis: 'hero',
    briefing: '',
    result: null,
    opponent: '',
    ownScore: null,
    opponentScore: null,
  };
  await putScheduledMatch(records, match);
  if (opensSignups && currentTime < match.startsAt) await startSignups(context, match);
}

/** Opens sign-ups for the draft `match`. A deadline that has passed moves to the start of the match. */
export async function startSignups(context: WriteContext, match: StormMatch): Promise<void> {
  const signupClosesAt = context.currentTime < match.signupClosesAt ? match.signupClosesAt : match.startsAt;
  const openMatch: StormMatch = { ...match, preparation: 'signup', signupClosesAt };
  context.records.put(stormMatches, openMatch);
  await applyStandingAvailability(context, openMatch);
  skipImminentSignupReminder(context, openMatch);
  context.emit({ type: 'signupsOpened', matchId: match.id });
}

export async function updateChildWeeks(records: RecordStore, match: StormMatch): Promise<void> {
  for (const { table, field } of MATCH_CHILD_TABLES) {
    for (const record of await records.listBy(table, field, match.id))
      records.put(table, { ...record, week: match.week });
  }
}

export async function deleteMatch(records: RecordStore, match: StormMatch): Promise<void> {
  for (const { table, field } of MATCH_CHILD_TABLES) {
    for (const record of await records.listBy(table, field, match.id)) records.delete(table, record);
  }
  records.delete(stormMatches, match);
}
