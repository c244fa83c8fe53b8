import { ACTIVITY_CATEGORIES } from '@alliance/core/activity/actions';
import { listActivityEntries, type ActivityFilter } from '@alliance/core/activity/activityQueries';
import type { ActivityEntry } from '@alliance/core/activity/tables';
import { sortMembersByName } from '@alliance/core/members/memberQueries';
import { members } from '@alliance/core/members/tables';
import { t } from 'i18next';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserSearch from 'lucide-react-native/icons/user-search';
import X from 'lucide-react-native/icons/x';
import groupBy from 'lodash/groupBy.js';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatRelativeDate, getLocalDate } from '../../i18n/formatTime.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, IconButton } from '../../ui/Button.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { describeMember } from '../members/describeMember.ts';
import { useHistoryWeeks } from '../members/history/useHistoryWeeks.tsx';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { EntryRow } from './EntryRow.tsx';
import { EntrySheet } from './EntrySheet.tsx';

type Selection = Omit<ActivityFilter, 'startDate'>;

export const ActivityLogScreen = observer(function ActivityLogScreen(): ReactElement {
  const { view, clock } = useAlliance();
  const { startDate, footer } = useHistoryWeeks();
  // Earlier weeks load under the list, so that it keeps its scroll position.
  const [initialStartDate] = useState(startDate);
  const [selection, setSelection] = useState<Selection>({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openEntry, setOpenEntry] = useState<ActivityEntry>();
  const today = getLocalDate(clock.observeMinute());
  const entries = listActivityEntries(view, { ...selection, startDate });
  const sections = Object.entries(groupBy(entries, (entry) => getLocalDate(entry.occurredAt))).map(([date, items]) => ({
    key: date,
    title: formatRelativeDate(date, today),
    items,
  }));
  const pickerButton = (
    <IconButton icon={UserSearch} label={t('activity.filterByMember')} onPress={() => setIsPickerOpen(true)} />
  );
  const header = (
    <>
      <StackHeader title={t('activity.title')} action={pickerButton} />
      <FilterControls selection={selection} onChange={setSelection} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <HistoryGate from={initialStartDate} isPadded>
        <SectionedList
          // A new selection starts at its latest entry.
          key={JSON.stringify(selection)}
          sections={sections}
          getKey={(entry) => entry.id}
          renderItem={(entry) => (
            <Touchable onPress={() => setOpenEntry(entry)}>
              <EntryRow entry={entry} />
            </Touchable>
          )}
          empty={<NoEntries selection={selection} onChange={setSelection} />}
          footer={<HistoryGate from={startDate}>{footer}</HistoryGate>}
        />
      </HistoryGate>
      {isPickerOpen && (
        <MemberPicker
          title={t('activity.filterByMember')}
          members={sortMembersByName(view.list(members))}
          getSubtitle={describeMember}
          onSelect={({ id }) => setSelection({ ...selection, memberId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
    </ScreenFrame>
  );
});

interface SelectionProps {
  readonly selection: Selection;
  readonly onChange: (selection: Selection) => void;
}

const FilterControls = observer(function FilterControls({ selection, onChange }: SelectionProps): ReactElement {
  const { view } = useAlliance();
  const { category, memberId } = selection;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.categories}
      >
        <ChoiceChips
          label={t('activity.category')}
          options={[undefined, ...ACTIVITY_CATEGORIES].map((value) => ({
            value,
            label: t(`activity.categories.${value ?? 'all'}`),
          }))}
          value={category}
          onChange={(value) => onChange({ memberId, category: value })}
        />
      </ScrollView>
      {memberId !== undefined && (
        <Banner
          icon={UserSearch}
          color="accent"
          message={t('activity.memberFilter', {
            name: view.get(members, { id: memberId })?.name ?? t('common.formerMember'),
          })}
          action={
            <IconButton
              icon={X}
              variant="link"
              label={t('activity.clearMemberFilter')}
              onPress={() => onChange({ category })}
            />
          }
        />
      )}
    </>
  );
});

function NoEntries({ selection, onChange }: SelectionProps): ReactElement {
  if (selection.category === undefined && selection.memberId === undefined) {
    return <EmptyState icon={ScrollText} title={t('activity.emptyTitle')} message={t('activity.emptyMessage')} />;
  }
  return (
    <EmptyState
      icon={ListFilter}
      color="textSecondary"
      title={t('activity.noMatchTitle')}
      message={t('activity.noMatchMessage')}
    >
      <Button label={t('activity.clearFilters')} variant="secondary" onPress={() => onChange({})} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  categories: { paddingHorizontal: spacing.screen },
});
