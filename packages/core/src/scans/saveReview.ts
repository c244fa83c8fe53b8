import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { putDonations, putVsPoints } from '../contributions/contributionWrites.ts';
import type { MetricPeriod } from '../contributions/metrics.ts';
import { putExerciseScores } from '../exercises/exerciseWrites.ts';
import { exercises } from '../exercises/tables.ts';
import { addMember, restoreMember } from '../members/memberCommands.ts';
import { setPower } from '../members/powerCommands.ts';
import { requireOfficer } from '../members/ranks.ts';
import { members } from '../members/tables.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import type { CommandContext, WriteContext } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { requireMatchInReview } from '../storms/matchState.ts';
import { putMatchScores } from '../storms/results.ts';
import { setRosterRoles } from '../storms/rosterCommands.ts';
import { setAvailability } from '../storms/signupCommands.ts';
import { MatchResultSchema, rosterSlots, signups, stormMatches } from '../storms/tables.ts';
import { getWeekdayIndex, getWeekStart } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { MAX_REVIEW_IMAGE_COUNT, type ScanResult } from './batch.ts';
import { mergeRows } from './mergeRows.ts';
import { getFoldedKey } from './nameFolding.ts';
import { createReview, findReturningMember, ReviewChoicesSchema, type ReviewRow, type RowEntry } from './review.ts';
import { scanCorrections } from './tables.ts';
import { ScanTargetSchema, type ScanTarget } from './target.ts';

const MAX_CORRECTION_COUNT_PER_MEMBER = 10;

export const SaveReviewSchema = v.object({
  batchIds: v.pipe(v.array(IdSchema), v.minLength(1), v.maxLength(MAX_REVIEW_IMAGE_COUNT)),
  target: ScanTargetSchema,
  choices: ReviewChoicesSchema,
  /** For `resultsMail`, which saves no rows. */
  outcome: v.optional(
    v.object({
      result: MatchResultSchema,
      ownScore: v.nullable(AmountSchema),
      opponentScore: v.nullable(AmountSchema),
    }),
  ),
  isConfirmed: v.optional(v.boolean(), false),
});
export type SaveReviewInput = v.InferOutput<typeof SaveReviewSchema>;

export interface UploadedResult extends ScanResult {
  readonly uploadedAt: Timestamp;
}

interface SavedRow extends ReviewRow {
  readonly memberId: string;
  readonly value: number;
}

/** Writes a confirmed review of `results`, or refuses it while a row or a question is open. */
export async function saveReview(
  context: CommandContext,
  results: readonly UploadedResult[],
  { target, choices, outcome, isConfirmed }: SaveReviewInput,
): Promise<void> {
  const { records, actor, currentTime } = context;
  requireOfficer(actor);
  if (!isConfirmed) throw new Refusal('scanNotConfirmed');
  if (target.kind === 'resultsMail') {
    if (!outcome) throw new Refusal('scanNotConfirmed');
    const match = await records.getOrThrow(stormMatches, { id: target.eventId });
    requireMatchInReview(match, currentTime);
    // The match stays in review, because its leaderboards follow.
    records.put(stormMatches, { ...match, ...outcome });
    return;
  }

  const activeMemberIds = new Set((await records.listBy(members, 'status', 'active')).map(({ id }) => id));
  const review = createReview(target, mergeRows(results), choices, activeMemberIds);
  if (review.blocker) throw new Refusal('scanNotConfirmed');
  const savedRows: SavedRow[] = [];
  for (const row of review.rows) {
    if (!row.entry) continue;
    const memberId = await resolveMemberId(context, row.entry);
    if (row.isDecided) await putCorrection(context, row.reading.name, memberId);
    savedRows.push({ ...row, memberId, value: row.entry.value });
  }
  await putValues(context, target, savedRows, results);
  if (target.kind === 'participants' && choices.savesRoster) await putRoster(context, target.eventId, savedRows);
}

/** A new member is an R1, since a scan never sets a rank. A returning player gets their history back. */
async function resolveMemberId(context: CommandContext, entry: RowEntry): Promise<string> {
  if (entry.action === 'match') return entry.memberId;
  const { memberId, name } = entry;
  const formerMember = findReturningMember(await context.records.listBy(members, 'status', 'left'), name);
  if (formerMember) await restoreMember.execute(context, { memberId: formerMember.id, name });
  else await addMember.execute(context, { memberId, name, rank: 'R1' });
  return formerMember?.id ?? memberId;
}

async function putCorrection(context: WriteContext, scannedName: string, memberId: string): Promise<void> {
  const { records, currentTime } = context;
  const scannedKey = getFoldedKey(scannedName);
  const member = await records.getOrThrow(members, { id: memberId });
  // An earlier correction of this reading may name another member.
  records.delete(scanCorrections, { scannedName });
  if (scannedKey === '' || scannedKey === getFoldedKey(member.name)) return;
  const corrections = sortBy(await records.listBy(scanCorrections, 'memberId', memberId), 'correctedAt').reverse();
  for (const correction of corrections.slice(MAX_CORRECTION_COUNT_PER_MEMBER - 1)) {
    records.delete(scanCorrections, correction);
  }
  records.put(scanCorrections, { scannedName, memberId, correctedAt: currentTime });
}

async function putValues(
  context: CommandContext,
  target: ScanTarget,
  rows: readonly SavedRow[],
  results: readonly UploadedResult[],
): Promise<void> {
  const { records } = context;
  if (!('eventId' in target)) return putPeriodValues(context, target, rows);
  const { kind, eventId } = target;
  if (kind === 'participants') return putParticipants(context, eventId, rows, results);
  if (kind === 'resultsMail') throw new Error('putValues was called with kind resultsMail, which has no rows');
  const category = kind === 'exercise' ? 'damage' : kind;
  const entries = rows.map(({ memberId, value }) => ({ memberId, category, value }) as const);
  return kind === 'exercise'
    ? putExerciseScores(records, await records.getOrThrow(exercises, { id: eventId }), entries, 'scan')
    : putMatchScores(context, await records.getOrThrow(stormMatches, { id: eventId }), entries, 'scan');
}

function putPeriodValues(
  context: CommandContext,
  { metric, date }: MetricPeriod,
  rows: readonly SavedRow[],
): Promise<void> {
  if (metric === 'donations') return putDonations(context, date, rows);
  if (metric === 'vsDaily' || metric === 'vsWeekly') {
    const dayIndex = metric === 'vsDaily' ? getWeekdayIndex(date) : null;
    const entries = rows.map(({ memberId, value }) => ({ memberId, dayIndex, value }));
    return putVsPoints(context, getWeekStart(date), entries);
  }
  const basis = metric === 'heroPower' ? 'hero' : 'total';
  return setPower.execute(context, { date, entries: rows.map(({ memberId, value }) => ({ memberId, basis, value })) });
}

async function putParticipants(
  context: CommandContext,
  matchId: string,
  rows: readonly SavedRow[],
  results: readonly UploadedResult[],
): Promise<void> {
  const { records } = context;
  const { resetTime } = await records.getOrThrow(allianceProfiles, {});
  // Power is dated by its image, so that a review that is saved days later does not replace newer power.
  for (const { batchId, uploadedAt } of results) {
    const entries = rows
      .filter(({ reading }) => reading.batchId === batchId)
      .map(({ memberId, basis, value }) => ({ memberId, basis, value }));
    await setPower.execute(context, { date: getGameDay(uploadedAt, resetTime), entries });
  }
  for (const { memberId } of rows) {
    // A member's own "Can't make it" is newer than the game's list, which locks before the match.
    const signup = await records.get(signups, { matchId, memberId });
    if (signup?.source !== 'member') await setAvailability.execute(context, { matchId, memberId, available: true });
  }
}

async function putRoster(context: CommandContext, matchId: string, rows: readonly SavedRow[]): Promise<void> {
  const moves = rows.filter(({ role }) => role !== null).map(({ memberId, role }) => ({ memberId, role }));
  const removals = (await context.records.listBy(rosterSlots, 'matchId', matchId))
    .filter((slot) => !moves.some(({ memberId }) => memberId === slot.memberId))
    .map(({ memberId }) => ({ memberId, role: null }));
  await setRosterRoles.execute(context, { matchId, moves: [...removals, ...moves] });
}
