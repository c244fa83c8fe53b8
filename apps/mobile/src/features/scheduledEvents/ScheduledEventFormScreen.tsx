import {
  createEventFormSchema,
  INTERVAL_DAY_OPTIONS,
  REMINDER_MINUTE_OPTIONS,
  type EventDetails,
} from '@alliance/core/scheduledEvents/eventDetails';
import { findNextStart } from '@alliance/core/scheduledEvents/occurrences';
import { createScheduledEvent, updateScheduledEvent } from '@alliance/core/scheduledEvents/scheduledEventCommands';
import { SCHEDULED_EVENT_KINDS } from '@alliance/core/scheduledEvents/tables';
import { addDays } from '@alliance/core/time/calendar';
import { getGameDay, getGameTimestamp, getServerTime } from '@alliance/core/time/gameTime';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { getValidationMessage } from '../../i18n/messages.ts';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { DateTimeRow } from '../shared/DateTimeRow.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormChoiceChips } from '../shared/FormChoiceChips.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { formatInterval } from './describeEvent.ts';
import type { ScheduledEventProps } from './ScheduledEventRoute.tsx';

const DEFAULT_SERVER_TIME = '18:00';

function createDefaultDetails({ clock, profile: { resetTime } }: AllianceStore, title: string): EventDetails {
  const nextGameDay = addDays(getGameDay(clock.observeMinute(), resetTime), 1);
  const startsAt = getGameTimestamp(nextGameDay, DEFAULT_SERVER_TIME, resetTime);
  return { kind: 'other', title, notes: '', startsAt, intervalDays: null, reminderMinutes: 15 };
}

/** Edits `event`, or schedules a new one, whose name the route's `title` may supply. */
export const ScheduledEventFormScreen = observer(function ScheduledEventFormScreen({
  event,
}: Partial<ScheduledEventProps>): ReactElement {
  const alliance = useAlliance();
  const { title = '' } = useLocalSearchParams<{ title?: string }>();
  const currentTime = alliance.clock.observeMinute();
  // A repeating event is shown with its next start, because its first may be months ago.
  const [initialDetails] = useState<EventDetails>(() =>
    event
      ? { ...event, startsAt: findNextStart(event, currentTime) ?? event.startsAt }
      : createDefaultDetails(alliance, title),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(createEventFormSchema(currentTime, event && initialDetails.startsAt)),
    defaultValues: initialDetails,
    // By default the resolver stops at the first failed rule of the schema, which would hide the start's error.
    criteriaMode: 'all',
  });
  const { field: startField, fieldState: startState } = useController({ control, name: 'startsAt' });
  const [kind, intervalDays] = useWatch({ control, name: ['kind', 'intervalDays'] });
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);

  const saveEvent = handleSubmit(async (details) => {
    if (!event) {
      const eventId = alliance.createId();
      const isCreated = await alliance.submit(createScheduledEvent, { eventId, details });
      if (isCreated) leaveWithoutAsking(() => router.replace(`/schedule/${eventId}`));
      return;
    }
    // An unchanged schedule keeps its first start, and with it a past Exercise that still needs a record.
    const isRescheduled = details.startsAt !== initialDetails.startsAt || details.intervalDays !== event.intervalDays;
    const startsAt = isRescheduled ? details.startsAt : event.startsAt;
    const isUpdated = await alliance.submit(updateScheduledEvent, {
      eventId: event.id,
      details: { ...details, startsAt },
    });
    if (isUpdated) leaveWithoutAsking(goBack);
  });

  return (
    <Screen
      header={<StackHeader title={event ? t('scheduledEvents.form.editTitle') : t('scheduledEvents.form.newTitle')} />}
      footer={<Button label={t('common.save')} onPress={saveEvent} />}
    >
      <FormChoiceChips
        control={control}
        name="kind"
        label={t('scheduledEvents.form.kind')}
        options={SCHEDULED_EVENT_KINDS.map((value) => ({
          value,
          label: value === 'other' ? t('scheduledEvents.other') : t(`exercises.kinds.${value}`),
        }))}
      />
      {kind === 'other' && (
        <FormTextField
          control={control}
          name="title"
          label={t('scheduledEvents.form.name')}
          placeholder={t('scheduledEvents.form.namePlaceholder')}
          autoCapitalize="words"
        />
      )}
      <DateTimeRow
        label={t('scheduledEvents.form.start')}
        detail={t('time.serverTime', { serverTime: getServerTime(startField.value, alliance.profile.resetTime) })}
        value={startField.value}
        onChange={startField.onChange}
      />
      <ErrorBanner message={startState.error && getValidationMessage(startState.error.message ?? '')} />
      <FormChoiceChips
        control={control}
        name="intervalDays"
        label={t('scheduledEvents.form.repeat')}
        hint={intervalDays === null ? undefined : t('scheduledEvents.form.repeatHint')}
        options={[null, ...INTERVAL_DAY_OPTIONS].map((value) => ({ value, label: formatInterval(value) }))}
      />
      <FormChoiceChips
        control={control}
        name="reminderMinutes"
        label={t('scheduledEvents.form.reminder')}
        options={[
          { value: null, label: t('scheduledEvents.form.none') },
          ...REMINDER_MINUTE_OPTIONS.map((value) => ({
            value,
            label: t('time.minutes', { minutes: value }),
          })),
        ]}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('scheduledEvents.form.notes')}
        placeholder={t('scheduledEvents.form.notesPlaceholder')}
        multiline
      />
    </Screen>
  );
});
