import {
  findCurrentGoal,
  getGoalProgress,
  listPastProgress,
  type GoalProgress,
} from '@alliance/core/goals/goalProgress';
import { goals, type Goal } from '@alliance/core/goals/tables';
import { formatAmount, formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { addWeeks, type CalendarDate } from '@alliance/core/time/calendar';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import { router } from 'expo-router';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressBar, ProgressRing } from '../../ui/progress.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors } from '../../ui/theme.ts';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';

const PAST_WEEK_COUNT = 8;

interface GoalWeekProps {
  readonly goal: Goal;
  readonly currentWeek: CalendarDate;
}

export const GoalScreen = observer(function GoalScreen(): ReactElement {
  const { view, actor, clock, profile } = useAlliance();
  const goal = findCurrentGoal(view, actor.memberId);
  const currentWeek = getZonedWeek(clock.observeMinute(), profile.timeZone);
  const header = <StackHeader title={t('goal.weeklyGoal')} />;
  const openForm = (): void => router.push('/goal/edit');
  if (!goal) {
    return (
      <Screen header={header} footer={<Button label={t('goal.set')} onPress={openForm} />}>
        <EmptyState icon={Target} title={t('goal.empty.title')} message={t('goal.empty.message')} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Button label={t('goal.change')} variant="secondary" onPress={openForm} />}>
      <CurrentWeekCard goal={goal} currentWeek={currentWeek} />
      <HistoryGate from={addWeeks(currentWeek, -PAST_WEEK_COUNT - 1)}>
        <PastWeeks goal={goal} currentWeek={currentWeek} />
      </HistoryGate>
      <Footnote>{t('goal.pastHint')}</Footnote>
    </Screen>
  );
});

const CurrentWeekCard = observer(function CurrentWeekCard({ goal, currentWeek }: GoalWeekProps): ReactElement {
  const { view } = useAlliance();
  const { value, percent, isReached } = getGoalProgress(view, goal, currentWeek);
  const target = formatAmount(goal.target);
  return (
    <HeroCard color="accent">
      <Row justify="space-between" wraps>
        <Text variant="label" color="accent">
          {t(`goal.metrics.${goal.metric}`)}
        </Text>
        <PendingChip isPending={view.isPending(goals, goal)}>
          {isReached && <Chip label={t('goal.reached')} color="success" icon={Check} />}
        </PendingChip>
      </Row>
      <Text variant="hero">{t('goal.percent', { percent })}</Text>
      <ProgressBar fraction={percent / 100} color={isReached ? 'success' : 'accent'} />
      <Text variant="bodyStrong">
        {value === null ? t('goal.nothingRecorded') : t('goal.valueOfTarget', { value: formatAmount(value), target })}
      </Text>
      {!isReached && (
        <Text variant="caption" color="textSecondary">
          {t('goal.remaining', { amount: formatCompactAmount(goal.target - (value ?? 0)) })}
        </Text>
      )}
    </HeroCard>
  );
});

const PastWeeks = observer(function PastWeeks({ goal, currentWeek }: GoalWeekProps): ReactElement | null {
  const { view } = useAlliance();
  const weeks = listPastProgress(view, goal.memberId, currentWeek, PAST_WEEK_COUNT);
  if (weeks.length === 0) return null;
  const reachedCount = weeks.filter(({ isReached }) => isReached).length;
  return (
    <Section title={t('goal.pastWeeks')} trailing={t('goal.reachedCount', { reachedCount, count: weeks.length })}>
      <RowGroup>
        {weeks.map((progress) => (
          <PastWeekRow key={progress.week} progress={progress} />
        ))}
      </RowGroup>
    </Section>
  );
});

function PastWeekRow({ progress }: { readonly progress: GoalProgress }): ReactElement {
  const { goal, week, value, percent, isReached } = progress;
  const metric = t(`goal.metrics.${goal.metric}`);
  const target = formatCompactAmount(goal.target);
  return (
    <ListRow
      title={t('goal.weekOf', { date: formatDayAndMonth(week) })}
      subtitle={
        value === null
          ? t('goal.pastTarget', { metric, target })
          : t('goal.pastResult', { metric, target, value: formatCompactAmount(value) })
      }
      leading={
        <ProgressRing fraction={percent / 100} color={isReached ? 'success' : 'accent'} size={36}>
          {isReached && <Check size={16} color={colors.success} />}
        </ProgressRing>
      }
      trailing={
        value === null ? (
          <Chip label={t('common.noRecord')} isDashed />
        ) : (
          <Text variant="number">{t('goal.percent', { percent })}</Text>
        )
      }
    />
  );
}
