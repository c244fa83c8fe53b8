import type { MemberSort, MemberSummary } from '@alliance/core/members/memberList';
import { searchMembers } from '@alliance/core/members/names';
import { members } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDay } from '../../../i18n/formatTime.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MemberRow } from '../../shared/MemberRow.tsx';
import { PendingChip } from '../../shared/PendingChip.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import { formatPercent, formatSignedPercent, joinDetails } from '../../stats/formatStats.ts';

interface MemberListRowProps {
  readonly summary: MemberSummary;
  readonly sort: MemberSort;
  readonly query: string;
}

function formatSortValue({ member, growth, participation }: MemberSummary, sort: MemberSort): string | null {
  if (sort === 'growth') return growth === null ? null : formatSignedPercent(growth);
  if (sort === 'activity') return participation.ratio === null ? null : formatPercent(participation.ratio);
  const power = sort === 'heroPower' ? member.heroPower : member.totalPower;
  return power === null ? null : formatCompactAmount(power);
}

export const MemberListRow = observer(function MemberListRow({
  summary,
  sort,
  query,
}: MemberListRowProps): ReactElement {
  const { view, actor, clock } = useAlliance();
  const { member, participation } = summary;
  const value = formatSortValue(summary, sort);
  const leftAt = member.tenures.at(-1)?.leftAt;
  const isMatch = (name: string): boolean => searchMembers([{ name, aliases: [] }], query).length > 0;
  const matchedAlias = isMatch(member.name) ? undefined : member.aliases.find(isMatch);
  const accountLabel = member.id === actor.memberId ? t('common.you') : t('members.onTheApp');
  const subtitle = joinDetails([
    leftAt ? t('members.list.leftOn', { date: formatLocalDay(leftAt, clock.observeMinute()) }) : member.rank,
    matchedAlias && t('members.list.formerly', { name: matchedAlias }),
    sort === 'activity' ? t('members.list.recordedEvents', { ...participation }) : undefined,
    member.hasAccount && sort !== 'activity' ? accountLabel : undefined,
  ]);
  return (
    <MemberRow
      member={member}
      subtitle={subtitle}
      onPress={() => router.push(`/members/${member.id}`)}
      trailing={
        <PendingChip isPending={view.isPending(members, member)}>
          {value === null ? <Chip label={t('common.noRecord')} isDashed /> : <Text variant="number">{value}</Text>}
        </PendingChip>
      }
    />
  );
});
