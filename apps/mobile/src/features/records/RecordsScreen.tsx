import { getCurrentPeriod, getPeriod } from '@alliance/core/contributions/entryPeriods';
import {
  listEntryRows,
  selectEntryRows,
  summarizeEntryRows,
  type EntryFilter,
  type EntryOrder,
} from '@alliance/core/contributions/entryRows';
import type { MetricPeriod } from '@alliance/core/contributions/metrics';
import { DateSchema, getWeekStart } from '@alliance/core/time/calendar';
import { getGameDay } from '@alliance/core/time/gameTime';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { ChoiceChips } from '../../ui/choices.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/TextField.tsx';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { NoSearchResults } from '../shared/NoSearchResults.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { PeriodCard } from './PeriodCard.tsx';
import { PeriodTabs, type PeriodProps } from './PeriodTabs.tsx';
import { formatWeekRange } from '../stats/formatStats.ts';
import { RECORD_KINDS, type RecordKind } from './recordKinds.ts';
import { RecordsEditor } from './RecordsEditor.tsx';
import { RecordsList } from './RecordsList.tsx';
import { RecordsMenuButton } from './RecordsMenuButton.tsx';

/** Opens on the current game day, or on the `date` of the link. */
export const RecordsScreen = observer(function RecordsScreen({ kind }: { readonly kind: RecordKind }): ReactElement {
  const { clock, profile, isOfficer } = useAlliance();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const currentTime = clock.observeMinute();
  const today = getGameDay(currentTime, profile.resetTime);
  const { defaultMetric } = RECORD_KINDS[kind];
  // The period stays put when reset passes while an officer is typing.
  const [period, setPeriod] = useState(() =>
    v.is(DateSchema, date) && date <= today
      ? getPeriod(defaultMetric, date)
      : getCurrentPeriod(defaultMetric, currentTime, profile.resetTime),
  );
  const [order, setOrder] = useState<EntryOrder>(isOfficer ? 'name' : 'value');
  const periodProps = { period, today, onChange: setPeriod };
  const week = getWeekStart(period.date);

  const header = (
    <>
      <StackHeader
        title={t(`records.titles.${kind}`)}
        subtitle={kind === 'power' ? undefined : formatWeekRange(week)}
        action={<RecordsMenuButton {...periodProps} order={order} onOrderChange={setOrder} />}
      />
      <PeriodTabs {...periodProps} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <HistoryGate from={week} isPadded>
        <RecordsBody {...periodProps} kind={kind} order={order} />
      </HistoryGate>
    </ScreenFrame>
  );
});

interface RecordsBodyProps extends PeriodProps {
  readonly kind: RecordKind;
  readonly order: EntryOrder;
}

const RecordsBody = observer(function RecordsBody({ kind, order, ...periodProps }: RecordsBodyProps): ReactElement {
  const { period } = periodProps;
  const { view, isOfficer } = useAlliance();
  const [filter, setFilter] = useState<EntryFilter>('all');
  const [query, setQuery] = useState('');
  const allRows = listEntryRows(view, period);
  const { recordedCount, shortCount } = summarizeEntryRows(allRows, period);

  function revealCell(cellPeriod: MetricPeriod, memberName: string): void {
    periodProps.onChange(cellPeriod);
    setFilter('all');
    setQuery(memberName);
  }

  const header = (
    <>
      <PeriodCard {...periodProps} color={RECORD_KINDS[kind].color} rows={allRows} />
      <SearchField label={t('common.searchMembers')} value={query} onChange={setQuery} />
      <ChoiceChips<EntryFilter>
        label={t('records.filters.label')}
        options={[
          { value: 'all', label: t('records.filters.all') },
          { value: 'missing', label: t('records.filters.missing', { count: allRows.length - recordedCount }) },
          { value: 'short', label: t('records.filters.short', { count: shortCount }) },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const empty =
    query !== '' || filter === 'all' ? (
      <NoSearchResults query={query} />
    ) : (
      <EmptyState
        icon={CircleCheck}
        color="success"
        title={t(`records.empty.${filter}.title`)}
        message={t(`records.empty.${filter}.message`)}
      />
    );
  const listProps = { period, rows: selectEntryRows(allRows, period, { filter, query, order }), header, empty };
  if (!isOfficer) return <RecordsList {...listProps} />;
  return <RecordsEditor {...listProps} draftKey={`records/${kind}`} onReveal={revealCell} />;
});
