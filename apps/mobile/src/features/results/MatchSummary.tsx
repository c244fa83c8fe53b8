import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { getEventRanking, type RankedScore } from '@alliance/core/scores/eventRanking';
import type { ScoreCategory } from '@alliance/core/scores/tables';
import { listMatchMvps, listMatchParticipants, type MatchParticipant } from '@alliance/core/storms/matchReview';
import { reopenMatch } from '@alliance/core/storms/resultCommands';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { RankingRow } from '../scores/RankingRow.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { AttendanceFigures } from './AttendanceFigures.tsx';
import { BoardPicker } from './BoardPicker.tsx';
import { MvpSection } from './MvpSection.tsx';
import { OutcomeCard } from './OutcomeCard.tsx';
import { ATTENDANCE_COLORS, getRoleLabel } from './participantText.ts';
import { createSummaryText } from './summaryText.ts';

interface SummaryRow extends MatchParticipant {
  readonly score?: RankedScore;
}

/** The read-only Results tab: outcome, attendance, MVPs and each leaderboard. */
export const MatchSummary = observer(function MatchSummary({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { view } = alliance;
  const copyText = useCopyText();
  const [category, setCategory] = useState<ScoreCategory>('total');
  const participants = listMatchParticipants(view, match);
  const hasScores = participants.some(({ hasScore }) => hasScore);
  const hasAttendance = participants.some(({ status }) => status !== null);
  const { entries } = getEventRanking(view, match.id, category);
  const rankedRows = entries.flatMap((score) =>
    participants
      .filter(({ member }) => member.id === score.member.id)
      .map((participant) => ({ ...participant, score })),
  );
  const unrankedRows = participants.filter(
    ({ member, role, status }) =>
      (status !== null || (hasScores && role !== null)) && !entries.some((score) => score.member.id === member.id),
  );
  return (
    <>
      <SectionedList<SummaryRow>
        sections={[
          {
            key: 'ranked',
            title: t('scores.ranking'),
            trailing: t('scores.recorded', { count: entries.length }),
            items: rankedRows,
          },
          { key: 'unranked', title: t('results.noScore'), trailing: unrankedRows.length, items: unrankedRows },
        ]}
        getKey={({ member }) => member.id}
        renderItem={(row) => (
          <RankingRow
            member={row.member}
            position={row.score?.position}
            subtitle={getRoleLabel(match, row.role)}
            trailing={<RowValue row={row} />}
          />
        )}
        header={
          <>
            <OutcomeCard match={match} />
            {hasAttendance && <AttendanceFigures participants={participants} />}
            <MvpSection mvps={listMatchMvps(view, match)} />
            {hasScores && <BoardPicker match={match} value={category} onChange={setCategory} />}
            {!hasScores && match.isClosed && <Footnote>{t('results.noScores')}</Footnote>}
          </>
        }
      />
      {match.isClosed && (
        <Footer>
          <Row>
            {alliance.isOfficer && (
              <Button
                label={t('results.reopen')}
                variant="secondary"
                onPress={() => alliance.submit(reopenMatch, { matchId: match.id })}
              />
            )}
            <Button
              label={t('results.copySummary')}
              icon={Copy}
              variant={alliance.isOfficer ? 'primary' : 'secondary'}
              fills
              onPress={() => copyText(createSummaryText(view, match))}
            />
          </Row>
        </Footer>
      )}
    </>
  );
});

function RowValue({ row: { score, status } }: { readonly row: SummaryRow }): ReactElement {
  if (score) return <Text variant="number">{formatAmount(score.value)}</Text>;
  if (!status) return <Chip label={t('common.noRecord')} isDashed />;
  return <Chip label={t(`results.attendance.statuses.${status}`)} color={ATTENDANCE_COLORS[status]} />;
}
