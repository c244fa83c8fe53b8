import { isCategoryEnabled } from '@alliance/core/notifications/listAlerts';
import { findNextStart, listUnrecordedExercises } from '@alliance/core/scheduledEvents/occurrences';
import { deleteScheduledEvent, setOccurrenceSkipped } from '@alliance/core/scheduledEvents/scheduledEventCommands';
import { scheduledEvents } from '@alliance/core/scheduledEvents/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatEventTime, formatLocalDay } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { Card, RowGroup } from '../../ui/Card.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { PermissionBanner } from '../notifications/PermissionBanner.tsx';
import { Countdown } from '../shared/Countdown.tsx';
import { EditMenuButton } from '../shared/EditMenuButton.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { TextSection } from '../shared/TextSection.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatInterval, getEventStyle, getRecordHref } from './describeEvent.ts';
import { getEventTitle } from './eventTitle.ts';
import { NextDates } from './NextDates.tsx';
import type { ScheduledEventProps } from './ScheduledEventRoute.tsx';

export const ScheduledEventScreen = observer(function ScheduledEventScreen({
  event,
}: ScheduledEventProps): ReactElement {
  const alliance = useAlliance();
  const title = getEventTitle(event);
  const isRepeating = event.intervalDays !== null;
  const hasNextStart = findNextStart(event, alliance.clock.observeMinute()) !== undefined;

  async function removeEvent(): Promise<void> {
    if (await alliance.submit(deleteScheduledEvent, { eventId: event.id })) goBack();
  }

  const menuButton = (
    <EditMenuButton
      title={title}
      editHref={`/schedule/${event.id}/edit`}
      deleteMessage={isRepeating ? t('scheduledEvents.deleteRepeating') : t('scheduledEvents.deleteOnce')}
      onDelete={removeEvent}
    />
  );
  return (
    <Screen header={<StackHeader title={title} action={alliance.isOfficer && menuButton} />}>
      <EventHero event={event} />
      {alliance.isOfficer && <RecordPrompt event={event} />}
      {hasNextStart && <ReminderRow event={event} />}
      <TextSection title={t('scheduledEvents.form.notes')} text={event.notes} />
      {isRepeating && <NextDates event={event} />}
    </Screen>
  );
});

const EventHero = observer(function EventHero({ event }: ScheduledEventProps): ReactElement {
  const { view, clock, profile } = useAlliance();
  const currentTime = clock.observeMinute();
  const nextStart = findNextStart(event, currentTime);
  const { color } = getEventStyle(event);
  return (
    <HeroCard color={color}>
      <Row justify="space-between" wraps>
        <Text variant="label" color={color}>
          {formatInterval(event.intervalDays)}
        </Text>
        <PendingChip isPending={view.isPending(scheduledEvents, event)} />
      </Row>
      {nextStart && nextStart > currentTime ? (
        <Countdown until={nextStart} />
      ) : (
        <Text variant="hero">{nextStart ? t('scheduledEvents.live') : t('scheduledEvents.over')}</Text>
      )}
      <Text variant="caption" color="textSecondary">
        {formatEventTime(nextStart ?? event.startsAt, currentTime, profile.resetTime)}
      </Text>
    </HeroCard>
  );
});

const RecordPrompt = observer(function RecordPrompt({ event }: ScheduledEventProps): ReactElement | null {
  const alliance = useAlliance();
  const currentTime = alliance.clock.observeMinute();
  const exercise = listUnrecordedExercises(alliance.view, alliance.profile.resetTime, currentTime).find(
    (candidate) => candidate.event.id === event.id,
  );
  if (!exercise) return null;
  const { startsAt } = exercise;
  return (
    <Card>
      <Text variant="bodyStrong">
        {t('scheduledEvents.notRecorded', { day: formatLocalDay(startsAt, currentTime) })}
      </Text>
      <Text color="textSecondary">{t('scheduledEvents.recordPrompt')}</Text>
      <Row wraps>
        <Button label={t('scheduledEvents.record')} isSmall onPress={() => router.push(getRecordHref(exercise))} />
        <Button
          label={t('scheduledEvents.notHeld')}
          variant="secondary"
          isSmall
          onPress={() => alliance.submit(setOccurrenceSkipped, { eventId: event.id, startsAt, isSkipped: true })}
        />
      </Row>
    </Card>
  );
});

const ReminderRow = observer(function ReminderRow({ event }: ScheduledEventProps): ReactElement {
  const { view, actor } = useAlliance();
  const isEnabled = isCategoryEnabled(view, actor.memberId, 'eventReminder');
  if (event.reminderMinutes === null) {
    return (
      <RowGroup>
        <ListRow title={t('scheduledEvents.noReminder')} leading={<IconTile icon={BellOff} color="textMuted" />} />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('scheduledEvents.reminder', { minutes: event.reminderMinutes })}
          subtitle={isEnabled ? t('scheduledEvents.reminderDetail') : t('scheduledEvents.reminderMuted')}
          leading={<IconTile icon={isEnabled ? Bell : BellOff} color={isEnabled ? 'accent' : 'textMuted'} />}
          onPress={() => router.push('/settings/alerts')}
        />
      </RowGroup>
      {isEnabled && <PermissionBanner />}
    </>
  );
});
