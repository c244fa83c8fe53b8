import { formatAmount } from '@alliance/core/numbers/formatAmount';
import type { RecordView } from '@alliance/core/records/recordStore';
import {
  countAttendance,
  listMatchMvps,
  listMatchParticipants,
  type MatchMvp,
} from '@alliance/core/storms/matchReview';
import type { StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import { getMatchTitle } from '../storms/matchTitles.ts';
import { formatAttendanceCounts } from './participantText.ts';

/** `286,560 – 239,665`, or undefined when neither alliance score is recorded. */
export function formatAllianceScores({ ownScore, opponentScore }: StormMatch): string | undefined {
  if (ownScore === null && opponentScore === null) return undefined;
  const formatScore = (score: number | null): string =>
    score === null ? t('results.unknownScore') : formatAmount(score);
  return t('results.allianceScores', { ownScore: formatScore(ownScore), opponentScore: formatScore(opponentScore) });
}

export function formatMvpNames({ members }: MatchMvp): string {
  return members.map(({ name }) => name).join(', ');
}

/** Returns the result of `match` for alliance chat. It counts no-shows and does not name them. */
export function createSummaryText(view: RecordView, match: StormMatch): string {
  const outcomeParts = [
    match.result && t(`storms.results.${match.result}`),
    formatAllianceScores(match),
    match.opponent && t('results.versus', { opponent: match.opponent }),
  ];
  const mvpLines = listMatchMvps(view, match).map((mvp) =>
    t('results.mvpLine', {
      category: t(`scores.categories.${mvp.category}`),
      names: formatMvpNames(mvp),
      value: formatAmount(mvp.value),
    }),
  );
  const attendanceLine = formatAttendanceCounts(countAttendance(listMatchParticipants(view, match)));
  return [getMatchTitle(match), outcomeParts.filter(Boolean).join(' '), ...mvpLines, attendanceLine]
    .filter(Boolean)
    .join('\n');
}
