import {
  findLatestExerciseKind,
  listPeriodWeeks,
  RANKING_PERIODS,
  type RankingPeriod,
  type RankingSubject,
} from '@alliance/core/stats/rankings';
import { t } from 'i18next';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChips } from '../../ui/choices.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';
import { MenuButton } from './MenuButton.tsx';
import { MetricMenuButton } from './MetricMenuButton.tsx';
import { RankingList } from './RankingList.tsx';
import { useStatsContext } from './useStatsContext.ts';
import { WeeksGate } from './WeeksGate.tsx';

const BOARDS = ['power', 'growth', 'storms', 'exercise', 'vs', 'donations'] as const;
type Board = (typeof BOARDS)[number];

/** The two Storms and the three Exercises score on different scales, so each is ranked by itself. */
const SUBJECTS_BY_BOARD: Record<Board, readonly [RankingSubject, ...RankingSubject[]]> = {
  power: [
    { type: 'power', metric: 'heroPower' },
    { type: 'power', metric: 'totalPower' },
  ],
  growth: [
    { type: 'growth', metric: 'heroPower' },
    { type: 'growth', metric: 'totalPower' },
  ],
  storms: [
    { type: 'sum', metric: 'desert' },
    { type: 'sum', metric: 'canyon' },
  ],
  exercise: [
    { type: 'sum', metric: 'marshal' },
    { type: 'sum', metric: 'sandworm' },
    { type: 'sum', metric: 'plague' },
  ],
  vs: [{ type: 'sum', metric: 'vs' }],
  donations: [{ type: 'sum', metric: 'donations' }],
};

export const RankingsTab = observer(function RankingsTab(): ReactElement {
  const [board, setBoard] = useState<Board>('power');
  const [metric, setMetric] = useState<RankingSubject['metric']>();
  const context = useStatsContext();
  const [period, setPeriod] = useState<RankingPeriod>('fourWeeks');
  const subjects = SUBJECTS_BY_BOARD[board];
  const subject =
    subjects.find((candidate) => candidate.metric === metric) ??
    subjects.find((candidate) => candidate.metric === findLatestExerciseKind(context.view)) ??
    subjects[0];
  const hasPeriod = subject.type !== 'power';
  const weeks = listPeriodWeeks(context, hasPeriod ? period : 'thisWeek');
  const boardOptions = BOARDS.map((value) => ({ value, label: t(`stats.rankings.boards.${value}`) }));
  return (
    <>
      <Column gap={0} style={styles.controls}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.margins}>
          <ChoiceChips label={t('stats.rankings.board')} options={boardOptions} value={board} onChange={setBoard} />
        </ScrollView>
        <Row wraps style={styles.margins}>
          {subjects.length > 1 && (
            <MetricMenuButton
              metrics={subjects.map((option) => option.metric)}
              metric={subject.metric}
              onChange={setMetric}
            />
          )}
          {hasPeriod && (
            <MenuButton
              label={t('stats.rankings.period')}
              values={RANKING_PERIODS}
              value={period}
              getLabel={(option) => t(`stats.rankings.periods.${option}`)}
              getIcon={() => CalendarRange}
              onChange={setPeriod}
            />
          )}
        </Row>
      </Column>
      <WeeksGate weeks={weeks} isPadded>
        <RankingList key={`${board}/${subject.metric}/${period}`} subject={subject} weeks={weeks} />
      </WeeksGate>
    </>
  );
});

const styles = StyleSheet.create({
  controls: { marginTop: -spacing.tiny, paddingBottom: spacing.small },
  margins: { paddingHorizontal: spacing.screen },
});
