import { STORM_TYPES } from '@alliance/core/game/storms';
import { countResults, getStreak, listDecidedMatches } from '@alliance/core/stats/stormRecord';
import type { StormMatch } from '@alliance/core/storms/tables';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import Medal from 'lucide-react-native/icons/medal';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDay } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Screen, ScreenFrame } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getShortMatchTitle } from '../storms/matchTitles.ts';
import { formatPercent, joinDetails } from './formatStats.ts';
import { METRIC_STYLES } from './metricStyles.ts';
import { openMatchResults } from './openEvent.ts';

const RESULT_COLORS = { win: 'success', loss: 'danger' } as const;

export const StormRecordScreen = observer(function StormRecordScreen(): ReactElement {
  const { view, clock, isOfficer } = useAlliance();
  const matches = listDecidedMatches(view);
  const currentTime = clock.observeMinute();
  const header = <StackHeader title={t('stats.record.title')} />;
  if (matches.length === 0) {
    const message = t(isOfficer ? 'stats.record.emptyOfficer' : 'stats.memberHint');
    return (
      <Screen header={header}>
        <EmptyState icon={Medal} title={t('stats.record.emptyTitle')} message={message} />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <SectionedList
        header={<RecordSummary matches={matches} />}
        sections={[{ key: 'results', title: t('stats.record.results'), trailing: matches.length, items: matches }]}
        getKey={({ id }) => id}
        renderItem={(match) => <ResultRow match={match} currentTime={currentTime} />}
      />
    </ScreenFrame>
  );
});

function RecordSummary({ matches }: { readonly matches: readonly StormMatch[] }): ReactElement {
  const { winCount, lossCount, winRatio } = countResults(matches);
  const streak = getStreak(matches);
  return (
    <>
      <HeroCard color="accent">
        <Row justify="space-between" wraps>
          <Text variant="label" color="accent">
            {t('stats.record.allTime')}
          </Text>
          {streak && streak.length > 1 && (
            <Chip
              label={t(`stats.record.streak.${streak.result}`, { count: streak.length })}
              color={RESULT_COLORS[streak.result]}
            />
          )}
        </Row>
        <Text variant="hero">{t('stats.record.winRate', { percent: formatPercent(winRatio) })}</Text>
        <ProgressBar fraction={winRatio ?? 0} color="success" />
        <Text color="textSecondary">{t('stats.record.counts', { winCount, lossCount })}</Text>
      </HeroCard>
      <RowGroup>
        {STORM_TYPES.map((type) => {
          const counts = countResults(matches.filter((match) => match.type === type));
          return (
            counts.winRatio !== null && (
              <ListRow
                key={type}
                title={t(`storms.types.${type}`)}
                subtitle={t('stats.record.counts', { winCount: counts.winCount, lossCount: counts.lossCount })}
                leading={<IconTile {...METRIC_STYLES[type]} />}
                trailing={<Text variant="number">{formatPercent(counts.winRatio)}</Text>}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
}

function ResultRow({
  match,
  currentTime,
}: {
  readonly match: StormMatch;
  readonly currentTime: Timestamp;
}): ReactElement {
  const { type, startsAt, opponent, result } = match;
  return (
    <ListRow
      title={getShortMatchTitle(match)}
      subtitle={joinDetails([
        formatLocalDay(startsAt, currentTime),
        opponent && t('stats.record.versus', { opponent }),
      ])}
      leading={<IconTile {...METRIC_STYLES[type]} />}
      trailing={result && <Chip label={t(`storms.results.${result}`)} color={RESULT_COLORS[result]} />}
      onPress={() => openMatchResults(match)}
    />
  );
}
