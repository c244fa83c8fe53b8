import { getExerciseRanking } from '@alliance/core/exercises/exerciseQueries';
import { exercises } from '@alliance/core/exercises/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getGameDay } from '@alliance/core/time/gameTime';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatRelativeDate } from '../../i18n/formatTime.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { EXERCISE_ICONS } from './exerciseIcons.ts';
import type { ExerciseProps } from './ExerciseRoute.tsx';

/** An Exercise on the Events tab. One whose scores are outside the phone's history window shows no figures. */
export const ExerciseRow = observer(function ExerciseRow({ exercise }: ExerciseProps): ReactElement {
  const { view, clock, profile } = useAlliance();
  const { id, kind, tier } = exercise;
  const date = formatRelativeDate(exercise.date, getGameDay(clock.observeMinute(), profile.resetTime));
  const { entries, total } = getExerciseRanking(view, exercise);
  return (
    <ListRow
      title={t(`exercises.kinds.${kind}`)}
      subtitle={t('exercises.rowSubtitle', { date, tier, count: entries.length })}
      leading={<IconTile icon={EXERCISE_ICONS[kind]} color="shield" />}
      trailing={
        <PendingChip isPending={view.isPending(exercises, exercise)}>
          {entries.length > 0 && <Text variant="number">{formatCompactAmount(total)}</Text>}
        </PendingChip>
      }
      onPress={() => router.push(`/exercises/${id}`)}
    />
  );
});
