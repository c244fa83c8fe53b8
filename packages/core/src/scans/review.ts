import countBy from 'lodash/countBy.js';
import * as v from 'valibot';
import type { RecordMetric } from '../contributions/tables.ts';
import { MAX_STARTER_COUNT, MAX_SUBSTITUTE_COUNT } from '../game/storms.ts';
import { getNameKey, MemberNameSchema } from '../members/names.ts';
import { PowerBasisSchema, type PowerBasis } from '../members/power.ts';
import type { Member } from '../members/tables.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { IdSchema } from '../records/id.ts';
import { RosterRoleSchema, type RosterRole } from '../storms/tables.ts';
import type { MergedRow } from './mergeRows.ts';
import { CONFIDENCE_THRESHOLD, type ScanKind } from './reading.ts';
import { BoardKindSchema } from './target.ts';

const RowDecisionSchema = v.variant('action', [
  v.object({ action: v.literal('skip') }),
  v.object({ action: v.literal('match'), memberId: IdSchema, value: AmountSchema }),
  v.object({ action: v.literal('add'), memberId: IdSchema, name: MemberNameSchema, value: AmountSchema }),
]);
export type RowDecision = v.InferOutput<typeof RowDecisionSchema>;
export type RowEntry = Exclude<RowDecision, { action: 'skip' }>;

/** Everything that the officer decides in a review. Both records are keyed by row key. */
export const ReviewChoicesSchema = v.object({
  decisions: v.record(v.string(), RowDecisionSchema),
  /** For `participants` rows whose label is unreadable. */
  basis: v.nullable(PowerBasisSchema),
  savesRoster: v.boolean(),
  roles: v.record(v.string(), v.nullable(RosterRoleSchema)),
  /** The images that show the requested board, even if the reader saw another tab selected. */
  boardConfirmedBatchIds: v.array(IdSchema),
});
export type ReviewChoices = v.InferOutput<typeof ReviewChoicesSchema>;

export const EMPTY_CHOICES: ReviewChoices = {
  decisions: {},
  basis: null,
  savesRoster: false,
  roles: {},
  boardConfirmedBatchIds: [],
};

/** The fields of a `ScanTarget` that a review depends on. */
export interface ReviewTarget {
  readonly kind: ScanKind;
  readonly metric?: RecordMetric;
}

export type RowProblem = 'unmatched' | 'uncertain' | 'unreadableValue' | 'duplicate';

export interface ReviewRow {
  readonly reading: MergedRow;
  /** What the row saves. Null when it is skipped or waits for a decision. */
  readonly entry: RowEntry | null;
  /** Why the row waits for a decision. */
  readonly problem: RowProblem | null;
  readonly isDecided: boolean;
  readonly basis: PowerBasis | null;
  readonly role: RosterRole | null;
}

export interface Review {
  readonly rows: readonly ReviewRow[];
  /** The Canyon board that the images show instead of the requested one. */
  readonly otherBoard: v.InferOutput<typeof BoardKindSchema> | null;
  /** The first reason why the review cannot be confirmed. */
  readonly blocker: 'otherBoard' | 'rows' | 'otherPower' | 'basis' | 'empty' | null;
}

/** A choice stays with its line when a later image becomes the line's most confident reading. */
function findChoice<TChoice>(choicesByKey: Record<string, TChoice>, row: MergedRow): TChoice | undefined {
  return row.sourceKeys.map((key) => choicesByKey[key]).find((choice) => choice !== undefined);
}

function resolveRow(
  { memberId, value, confidence, isOtherAlliance }: MergedRow,
  decision: RowDecision | undefined,
  activeMemberIds: ReadonlySet<string>,
): Pick<ReviewRow, 'entry' | 'problem'> {
  if (decision?.action === 'skip' || (!decision && isOtherAlliance)) return { entry: null, problem: null };
  if (decision?.action === 'match' && !activeMemberIds.has(decision.memberId)) {
    return { entry: null, problem: 'unmatched' };
  }
  if (decision) return { entry: decision, problem: null };
  if (value === null) return { entry: null, problem: 'unreadableValue' };
  if (memberId === null || !activeMemberIds.has(memberId)) return { entry: null, problem: 'unmatched' };
  if (confidence < CONFIDENCE_THRESHOLD) return { entry: null, problem: 'uncertain' };
  return { entry: { action: 'match', memberId, value }, problem: null };
}

function getBasis({ label }: MergedRow, choices: ReviewChoices): PowerBasis | null {
  if (label === 'heroPower') return 'hero';
  return label === 'totalPower' ? 'total' : choices.basis;
}

function getEntryKey({ entry, basis }: ReviewRow): string {
  return `${entry?.action === 'add' ? getNameKey(entry.name) : entry?.memberId}|${basis}`;
}

function flagDuplicates(rows: readonly ReviewRow[]): ReviewRow[] {
  const countsByKey = countBy(rows, getEntryKey);
  return rows.map((row) =>
    row.entry && countsByKey[getEntryKey(row)] !== 1 ? { ...row, entry: null, problem: 'duplicate' } : row,
  );
}

/** The officer's own choices come first. The remaining slots go to the other members in list order. */
function assignRoles(rows: readonly ReviewRow[], choices: ReviewChoices): ReviewRow[] {
  const rolesByMemberId = new Map<string, RosterRole | null>();
  for (const { entry, reading } of rows) {
    const role = findChoice(choices.roles, reading);
    if (entry && role !== undefined) rolesByMemberId.set(entry.memberId, role);
  }
  for (const { entry } of rows) {
    if (!entry || rolesByMemberId.has(entry.memberId)) continue;
    const { starter = 0, sub = 0 } = countBy([...rolesByMemberId.values()]);
    const benchRole = sub < MAX_SUBSTITUTE_COUNT ? 'sub' : null;
    rolesByMemberId.set(entry.memberId, starter < MAX_STARTER_COUNT ? 'starter' : benchRole);
  }
  return rows.map((row) => ({ ...row, role: rolesByMemberId.get(row.entry?.memberId ?? '') ?? null }));
}

function findOtherBoard(kind: ScanKind, rows: readonly ReviewRow[], choices: ReviewChoices): Review['otherBoard'] {
  if (!v.is(BoardKindSchema, kind)) return null;
  const labels = rows
    .filter(({ reading }) => !choices.boardConfirmedBatchIds.includes(reading.batchId))
    .map(({ reading }) => reading.label);
  return BoardKindSchema.options.find((board) => board !== kind && labels.includes(board)) ?? null;
}

function hasOtherPowerLabel({ label }: MergedRow, metric: RecordMetric): boolean {
  return (label === 'totalPower' || label === 'heroPower') && label !== metric;
}

function findBlocker({ kind, metric }: ReviewTarget, rows: readonly ReviewRow[]): Review['blocker'] {
  if (rows.some(({ problem }) => problem !== null)) return 'rows';
  if (metric && rows.some(({ entry, reading }) => entry && hasOtherPowerLabel(reading, metric))) return 'otherPower';
  if (kind === 'participants' && rows.some(({ entry, basis }) => entry && basis === null)) return 'basis';
  return rows.some(({ entry }) => entry !== null) ? null : 'empty';
}

/** Applies `choices` to `mergedRows`. The phone shows the result, and the server computes it again before saving. */
export function createReview(
  target: ReviewTarget,
  mergedRows: readonly MergedRow[],
  choices: ReviewChoices,
  activeMemberIds: ReadonlySet<string>,
): Review {
  const isParticipantList = target.kind === 'participants';
  const checkedRows = flagDuplicates(
    mergedRows.map((reading) => {
      const decision = findChoice(choices.decisions, reading);
      return {
        reading,
        ...resolveRow(reading, decision, activeMemberIds),
        isDecided: decision !== undefined,
        basis: isParticipantList ? getBasis(reading, choices) : null,
        role: null,
      };
    }),
  );
  const rows = isParticipantList && choices.savesRoster ? assignRoles(checkedRows, choices) : checkedRows;
  const otherBoard = findOtherBoard(target.kind, rows, choices);
  return { rows, otherBoard, blocker: otherBoard ? 'otherBoard' : findBlocker(target, rows) };
}

/** Returns `choicesByKey` with `choice` for every reading of `row`, so that it outlasts the removal of an image. */
export function applyChoice<TChoice>(
  choicesByKey: Record<string, TChoice>,
  row: MergedRow,
  choice: TChoice,
): Record<string, TChoice> {
  return { ...choicesByKey, ...Object.fromEntries(row.sourceKeys.map((key) => [key, choice])) };
}

/** Returns the members that a waiting row most probably shows, without those that another row saves. */
export function listSuggestedMemberIds(review: Review, { reading, basis }: ReviewRow): string[] {
  const takenIds = review.rows.flatMap((row) => (row.entry && row.basis === basis ? row.entry.memberId : []));
  const memberIds = new Set([...(reading.memberId ? [reading.memberId] : []), ...reading.suggestedMemberIds]);
  return [...memberIds].filter((memberId) => !takenIds.includes(memberId));
}

/** Returns the unmatched rows that were read clearly and resemble no member, so they can be added as they were read. */
export function listAddableRows(review: Review): { reading: MergedRow; name: string; value: number }[] {
  return review.rows.flatMap(({ reading, problem }) => {
    if (reading.readingConfidence < CONFIDENCE_THRESHOLD || reading.resemblesMember) return [];
    const name = v.safeParse(MemberNameSchema, reading.name);
    const { value } = reading;
    return problem === 'unmatched' && name.success && value !== null ? { reading, name: name.output, value } : [];
  });
}

/** Returns the one of `formerMembers` that adding `name` restores. An alias may be another player's name by now. */
export function findReturningMember(formerMembers: readonly Member[], name: string): Member | undefined {
  return formerMembers.find((member) => getNameKey(member.name) === getNameKey(name));
}

/** Returns the `activeMembers` that no row shows. A skipped row still shows the member that it was matched to. */
export function listUnseenMembers(review: Review, activeMembers: readonly Member[]): Member[] {
  const seenIds = new Set(review.rows.map(({ entry, reading }) => entry?.memberId ?? reading.memberId));
  // A returning player keeps their former id, not the one in the decision.
  const addedNameKeys = new Set(review.rows.map(({ entry }) => entry?.action === 'add' && getNameKey(entry.name)));
  return activeMembers.filter(({ id, name }) => !seenIds.has(id) && !addedNameKeys.has(getNameKey(name)));
}
