import type { Member } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getRanking, type Ranking, type RankingSubject } from '@alliance/core/stats/rankings';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScrollArea } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatSignedAmount, formatSignedPercent } from './formatStats.ts';
import { RecordedAmount } from './RecordedAmount.tsx';
import { StandingRow } from './StandingRow.tsx';
import { useStatsContext } from './useStatsContext.ts';

/** Up to this position the player's own row is in view without scrolling. */
const MAX_VISIBLE_POSITION = 5;

interface RankingListProps {
  readonly subject: RankingSubject;
  readonly weeks: readonly CalendarDate[];
}

interface RankingItem {
  readonly member: Member;
  readonly standing?: Ranking['standings'][number];
}

export const RankingList = observer(function RankingList({ subject, weeks }: RankingListProps): ReactElement {
  const { ownMember, isOfficer } = useAlliance();
  const { standings, unrecordedMembers } = getRanking(useStatsContext(), subject, weeks);
  if (standings.length === 0) {
    const messagesByType = {
      power: t(isOfficer ? 'stats.officerHint' : 'stats.memberHint'),
      growth: t('stats.rankings.emptyGrowth'),
      sum: t('stats.rankings.emptyPeriod'),
    };
    return (
      <ScrollArea>
        <EmptyState icon={ListOrdered} title={t('stats.rankings.emptyTitle')} message={messagesByType[subject.type]} />
      </ScrollArea>
    );
  }

  function renderItem(item: RankingItem): ReactElement {
    return <RankingItemRow {...item} subject={subject} weeks={weeks} />;
  }

  const ownStanding = standings.find(({ member }) => member.id === ownMember.id);
  const isOwnRowInView = ownStanding !== undefined && ownStanding.position <= MAX_VISIBLE_POSITION;
  return (
    <SectionedList<RankingItem>
      header={!isOwnRowInView && <RowGroup>{renderItem({ member: ownMember, standing: ownStanding })}</RowGroup>}
      sections={[
        { key: 'ranked', items: standings.map((standing) => ({ member: standing.member, standing })) },
        {
          key: 'unrecorded',
          title: t('common.noRecord'),
          trailing: unrecordedMembers.length,
          items: unrecordedMembers.map((member) => ({ member })),
        },
      ]}
      getKey={({ member }) => member.id}
      renderItem={renderItem}
    />
  );
});

function RankingItemRow({ member, standing, subject, weeks }: RankingItem & RankingListProps): ReactElement {
  if (!standing) {
    return (
      <StandingRow member={member}>
        <RecordedAmount value={null} />
      </StandingRow>
    );
  }
  const { position, value, powerChange, recordedWeekCount = weeks.length } = standing;
  const gapNote =
    recordedWeekCount < weeks.length
      ? t('stats.rankings.recordedWeeks', { recordedWeekCount, count: weeks.length })
      : undefined;
  return (
    <StandingRow
      member={member}
      position={position}
      subtitle={powerChange === undefined ? gapNote : formatSignedAmount(powerChange)}
    >
      {subject.type === 'growth' ? (
        <Text variant="number" color={value < 0 ? 'danger' : 'success'}>
          {formatSignedPercent(value)}
        </Text>
      ) : (
        <Text variant="number">{formatCompactAmount(value)}</Text>
      )}
    </StandingRow>
  );
}
