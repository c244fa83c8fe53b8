import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getAllianceRecap } from '@alliance/core/stats/recap';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { METRIC_STYLES } from './metricStyles.ts';
import { openEvent } from './openEvent.ts';
import { ParticipationSummary } from './ParticipationSummary.tsx';
import { describeAllianceWeek, listRecapBoards, type RecapBoard } from './recapBoards.ts';
import { RecordedAmount } from './RecordedAmount.tsx';
import { StandingRow } from './StandingRow.tsx';
import { useStatsContext } from './useStatsContext.ts';

export const AllianceRecapCards = observer(function AllianceRecapCards({
  week,
}: {
  readonly week: CalendarDate;
}): ReactElement {
  const { profile, isOfficer } = useAlliance();
  const recap = getAllianceRecap(useStatsContext(), week);
  const boards = listRecapBoards(recap, profile.resetTime);
  if (boards.length === 0) {
    const message = t(isOfficer ? 'stats.officerHint' : 'stats.memberHint');
    return <EmptyState icon={CalendarOff} title={t('stats.recap.emptyTitle')} message={message} />;
  }
  return (
    <>
      <RowGroup>
        <ParticipationSummary ratio={recap.participation.ratio} {...describeAllianceWeek(recap)} />
      </RowGroup>
      <SectionHeader title={t('stats.recap.topPerformers')} />
      {boards.map((board) => (
        <BoardCard key={board.key} board={board} />
      ))}
    </>
  );
});

function BoardCard({ board }: { readonly board: RecapBoard }): ReactElement {
  const { metric, title, subtitle, leaderboard, event } = board;
  const style = METRIC_STYLES[metric];
  const total =
    leaderboard.total === null ? (
      <RecordedAmount value={null} />
    ) : (
      <Chip label={t('stats.recap.total', { amount: formatCompactAmount(leaderboard.total) })} color={style.color} />
    );
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile {...style} />}
        trailing={total}
        onPress={event && (() => openEvent(event))}
      />
      {leaderboard.topPerformers.map(({ member, position, value }) => (
        <StandingRow key={member.id} member={member} position={position}>
          <RecordedAmount value={value} />
        </StandingRow>
      ))}
    </RowGroup>
  );
}
