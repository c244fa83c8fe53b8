import type { Occurrence, UnrecordedExercise } from '@alliance/core/scheduledEvents/occurrences';
import { scheduledEvents } from '@alliance/core/scheduledEvents/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatEventTime, formatLocalDay } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatInterval, getEventStyle, getRecordHref } from './describeEvent.ts';
import { getEventTitle } from './eventTitle.ts';

export const OccurrenceCard = observer(function OccurrenceCard({
  occurrence: { event, startsAt },
}: {
  readonly occurrence: Occurrence;
}): ReactElement {
  const { view, clock, profile } = useAlliance();
  const currentTime = clock.observeMinute();
  const isLive = startsAt <= currentTime;
  return (
    <Card onPress={() => router.push(`/schedule/${event.id}`)}>
      <Row gap={spacing.card}>
        <IconTile {...getEventStyle(event)} />
        <Column gap={0} fills>
          <Row justify="space-between" wraps gap={spacing.tiny}>
            <Text variant="heading" style={{ flexShrink: 1 }}>
              {getEventTitle(event)}
            </Text>
            <PendingChip isPending={view.isPending(scheduledEvents, event)}>
              {isLive && <Chip label={t('scheduledEvents.live')} color="danger" />}
              {!isLive && event.intervalDays !== null && <Chip label={formatInterval(event.intervalDays)} />}
            </PendingChip>
          </Row>
          <Text variant="caption" color="textSecondary">
            {formatEventTime(startsAt, currentTime, profile.resetTime)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});

export const UnrecordedExerciseRow = observer(function UnrecordedExerciseRow({
  exercise,
}: {
  readonly exercise: UnrecordedExercise;
}): ReactElement {
  const { event, startsAt } = exercise;
  const title = getEventTitle(event);
  return (
    <ListRow
      title={title}
      subtitle={t('scheduledEvents.notRecorded', {
        day: formatLocalDay(startsAt, useAlliance().clock.observeMinute()),
      })}
      leading={<IconTile {...getEventStyle(event)} />}
      action={
        <Button
          label={t('scheduledEvents.record')}
          accessibilityLabel={t('scheduledEvents.recordNamed', { title })}
          variant="secondary"
          isSmall
          onPress={() => router.push(getRecordHref(exercise))}
        />
      }
      onPress={() => router.push(`/schedule/${event.id}`)}
    />
  );
});
