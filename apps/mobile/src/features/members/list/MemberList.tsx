import {
  DEFAULT_MEMBER_FILTER,
  filterMemberSummaries,
  listMemberSummaries,
  sortMemberSummaries,
  type MemberFilter,
  type MemberSort,
  type MemberSummary,
} from '@alliance/core/members/memberList';
import { searchMembers } from '@alliance/core/members/names';
import { t } from 'i18next';
import groupBy from 'lodash/groupBy.js';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../ui/Button.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SectionedList, type ListSection } from '../../../ui/SectionedList.tsx';
import { SearchField } from '../../../ui/TextField.tsx';
import { spacing } from '../../../ui/theme.ts';
import { NoSearchResults } from '../../shared/NoSearchResults.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import { useStatsContext } from '../../stats/useStatsContext.ts';
import { getFilterLabel, MemberFilterSheet, type ListSettings } from './MemberFilterSheet.tsx';
import { MemberListRow } from './MemberListRow.tsx';

const FILTER_NAMES = ['status', 'rank', 'power', 'growth', 'activity'] as const;

function listFilterLabels(filter: MemberFilter): string[] {
  return FILTER_NAMES.filter((name) => filter[name] !== DEFAULT_MEMBER_FILTER[name]).map((name) =>
    getFilterLabel(filter[name]),
  );
}

function createSections(summaries: readonly MemberSummary[], sort: MemberSort): ListSection<MemberSummary>[] {
  const trailing = t(`members.list.sorts.${sort === 'rank' || sort === 'name' ? 'totalPower' : sort}`);
  const groups = groupBy(summaries, ({ member }) => {
    if (member.status === 'left') return t('members.list.former');
    return sort === 'rank' ? member.rank : '';
  });
  return Object.entries(groups).map(([groupName, items]) => ({
    key: `group-${groupName}`,
    title: groupName === '' ? t('members.list.count', { count: items.length }) : `${groupName} · ${items.length}`,
    trailing,
    items,
  }));
}

export const MemberList = observer(function MemberList(): ReactElement {
  const alliance = useAlliance();
  const context = useStatsContext();
  const [query, setQuery] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [settings, setSettings] = useState<ListSettings>({
    sort: 'rank',
    isReversed: false,
    filter: DEFAULT_MEMBER_FILTER,
  });
  // A computed value, so that a keystroke in the search field does not read four weeks of scores again.
  const [summaries] = useState(() =>
    computed(() =>
      listMemberSummaries({
        view: alliance.view,
        profile: alliance.profile,
        currentTime: alliance.clock.observeMinute(),
      }),
    ),
  );
  const { sort, isReversed, filter } = settings;
  const filterLabels = listFilterLabels(filter);
  const clearFilter = (): void => setSettings({ ...settings, filter: DEFAULT_MEMBER_FILTER });

  function listMatches(memberFilter: MemberFilter): MemberSummary[] {
    const candidates = filterMemberSummaries(context, summaries.get(), memberFilter);
    const matchingMembers = new Set(
      searchMembers(
        candidates.map(({ member }) => member),
        query,
      ),
    );
    return sortMemberSummaries(
      candidates.filter(({ member }) => matchingMembers.has(member)),
      sort,
      isReversed,
    );
  }
  // A search also finds former members, under the active ones.
  const formerMatches = query !== '' && filter.status === 'active' ? listMatches({ ...filter, status: 'former' }) : [];
  const matches = [...listMatches(filter), ...formerMatches];

  const noFilterMatches = (
    <EmptyState
      icon={ListFilter}
      color="textSecondary"
      title={t('members.list.emptyTitle')}
      message={t('members.list.emptyMessage')}
    />
  );
  return (
    <>
      <Column gap={spacing.tiny} style={styles.toolbar}>
        <Row>
          <Column fills>
            <SearchField label={t('common.searchMembers')} value={query} onChange={setQuery} />
          </Column>
          <IconButton
            icon={ListFilter}
            label={t('members.list.sortAndFilter')}
            variant={filterLabels.length > 0 ? 'primary' : 'secondary'}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
        {filterLabels.length > 0 && (
          <Row>
            <Row gap={6} fills wraps>
              {filterLabels.map((label) => (
                <Chip key={label} label={label} color="accent" />
              ))}
            </Row>
            <Button label={t('members.list.clear')} variant="link" isSmall onPress={clearFilter} />
          </Row>
        )}
      </Column>
      <SectionedList
        // A new order or filter starts at the top.
        key={JSON.stringify(settings)}
        sections={createSections(matches, sort)}
        getKey={({ member }) => member.id}
        renderItem={(summary) => <MemberListRow summary={summary} sort={sort} query={query} />}
        empty={query === '' ? noFilterMatches : <NoSearchResults query={query} />}
      />
      {isSheetOpen && (
        <MemberFilterSheet
          settings={settings}
          matchCount={matches.length}
          onChange={setSettings}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: spacing.screen, paddingBottom: spacing.tiny } });
