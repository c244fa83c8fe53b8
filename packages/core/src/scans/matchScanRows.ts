import * as v from 'valibot';
import { createNameMatcher, MATCH_CONFIDENCES, type ScanRoster } from './nameMatcher.ts';
import { ScanRowSchema, type ScanRow } from './reading.ts';

/** A row whose `confidence` covers name, match and value. An unmatched row is always below the threshold. */
export const MatchedScanRowSchema = v.object({
  ...ScanRowSchema.entries,
  /** The reader's `confidence`, before the match lowered it. */
  readingConfidence: ScanRowSchema.entries.confidence,
  memberId: v.nullable(v.string()),
  suggestedMemberIds: v.array(v.string()),
  resemblesMember: v.boolean(),
  isOtherAlliance: v.boolean(),
});
export type MatchedScanRow = v.InferOutput<typeof MatchedScanRowSchema>;

/** Matches the `rows` of one image against `roster`. */
export function matchScanRows(rows: readonly ScanRow[], roster: ScanRoster): MatchedScanRow[] {
  const matchName = createNameMatcher(roster);
  const entries = rows.map((row) => ({ row, match: matchName(row) }));

  return entries.map(({ row, match }) => {
    const fields = { ...row, ...match, readingConfidence: row.confidence };
    // A member can repeat only with the same value (the pinned row) or under another label (an MVP).
    const conflicts = entries.filter(
      (other) =>
        match.memberId !== null &&
        other.match.memberId === match.memberId &&
        other.row.label === row.label &&
        other.row.value !== row.value,
    );
    if (conflicts.some((other) => other.match.confidence > match.confidence)) {
      return { ...fields, memberId: null, confidence: Math.min(row.confidence, MATCH_CONFIDENCES.unmatched) };
    }
    const isContested = conflicts.some((other) => other.match.confidence === match.confidence);
    const maxConfidence = isContested ? MATCH_CONFIDENCES.uncertain : 1;
    return { ...fields, confidence: Math.min(row.confidence, match.confidence, maxConfidence) };
  });
}
