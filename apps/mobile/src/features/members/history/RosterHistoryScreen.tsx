import { sortMembersByName } from '@alliance/core/members/memberQueries';
import { listRosterEvents, type RosterEvent } from '@alliance/core/members/rosterHistory';
import { members } from '@alliance/core/members/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import groupBy from 'lodash/groupBy.js';
import Search from 'lucide-react-native/icons/search';
import UserSearch from 'lucide-react-native/icons/user-search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatLocalDay } from '../../../i18n/formatTime.ts';
import { IconButton } from '../../../ui/Button.tsx';
import { SegmentedControl } from '../../../ui/choices.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { StackHeader } from '../../../ui/headers.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { ScreenFrame } from '../../../ui/Screen.tsx';
import { SectionedList } from '../../../ui/SectionedList.tsx';
import { ProGate } from '../../pro/ProGate.tsx';
import { MemberPicker } from '../../shared/MemberPicker.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import { WeeksGate } from '../../stats/WeeksGate.tsx';
import { describeMember } from '../describeMember.ts';
import { describeRosterEvent, getRosterEventKey, getRosterEventStyle } from './rosterEventStyles.ts';
import { useHistoryWeeks } from './useHistoryWeeks.tsx';

const KINDS = ['all', 'membership', 'rank', 'name'] as const;
type Kind = (typeof KINDS)[number];

function getKind({ type }: RosterEvent): Kind {
  return type === 'rank' || type === 'name' ? type : 'membership';
}

function openMemberHistory({ id }: { id: string }): void {
  router.push(`/members/${id}/history`);
}

export function RosterHistoryScreen(): ReactElement {
  return (
    <ProGate feature="rosterHistory" screenHeader={<StackHeader title={t('members.history.rosterTitle')} />}>
      <RosterHistory />
    </ProGate>
  );
}

const RosterHistory = observer(function RosterHistory(): ReactElement {
  const { view, clock } = useAlliance();
  const { weeks, startDate, footer } = useHistoryWeeks();
  const [kind, setKind] = useState<Kind>('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const allMembers = sortMembersByName(view.list(members));
  const events = listRosterEvents(view, allMembers, startDate).filter(
    (event) => kind === 'all' || getKind(event) === kind,
  );
  const eventsByDay = groupBy(events, (event) => formatLocalDay(event.occurredAt, clock.observeMinute()));
  const header = (
    <>
      <StackHeader
        title={t('members.history.rosterTitle')}
        action={<IconButton icon={Search} label={t('common.searchMembers')} onPress={() => setIsPickerOpen(true)} />}
      />
      <SegmentedControl
        label={t('members.history.kind')}
        options={KINDS.map((value) => ({ value, label: t(`members.history.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <WeeksGate weeks={weeks} isPadded>
        <SectionedList
          sections={Object.entries(eventsByDay).map(([day, items]) => ({ key: day, title: day, items }))}
          getKey={getRosterEventKey}
          renderItem={(event) => (
            <ListRow
              title={event.member.name}
              subtitle={describeRosterEvent(event)}
              leading={<IconTile {...getRosterEventStyle(event)} />}
              onPress={() => openMemberHistory(event.member)}
            />
          )}
          empty={
            <EmptyState
              icon={UserSearch}
              color="canyon"
              title={t('members.history.emptyTitle')}
              message={t('members.history.emptyMessage')}
            />
          }
          footer={footer}
        />
      </WeeksGate>
      {isPickerOpen && (
        <MemberPicker
          title={t('members.links.history')}
          members={allMembers}
          getSubtitle={describeMember}
          onSelect={openMemberHistory}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenFrame>
  );
});
