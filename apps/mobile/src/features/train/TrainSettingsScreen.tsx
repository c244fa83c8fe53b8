import type { TimeOfDay } from '@alliance/core/time/calendar';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { getDepartureTime, getTrainSettings, TrainSettingsInputSchema } from '@alliance/core/train/schedule';
import type { TrainSettings } from '@alliance/core/train/tables';
import { setTrainSettings } from '@alliance/core/train/trainCommands';
import { getTrainDate } from '@alliance/core/train/trainQueries';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { formatLocalTime } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Field } from '../../ui/TextField.tsx';
import { DateTimeRow } from '../shared/DateTimeRow.tsx';
import { TimeZoneField } from '../shared/TimeZoneField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';

const REMINDER_MINUTE_OPTIONS = [5, 15, 30, 60];

/** The picker edits an instant in the device's zone. This one reads `time` there, on a date without a clock change. */
function toPickerValue(time: TimeOfDay): Timestamp {
  return new Date(`2027-01-15T${time}:00`).toISOString();
}

export const TrainSettingsScreen = observer(function TrainSettingsScreen(): ReactElement {
  const alliance = useAlliance();
  const { control, handleSubmit, formState } = useForm<TrainSettings>({
    resolver: valibotResolver(TrainSettingsInputSchema),
    defaultValues: getTrainSettings(alliance.view),
  });
  const { field: time } = useController({ control, name: 'departureTime' });
  const { field: zone } = useController({ control, name: 'timeZone' });
  const { field: reminder } = useController({ control, name: 'reminderMinutes' });
  const leave = useDiscardGuard(formState.isDirty);
  const saveSettings = handleSubmit(async (settings) => {
    if (await alliance.submit(setTrainSettings, settings)) leave(goBack);
  });

  const today = getTrainDate(alliance.view, alliance.clock.observeMinute());
  const departsAt = getDepartureTime(today, { departureTime: time.value, timeZone: zone.value });
  return (
    <Screen
      header={<StackHeader title={t('train.settings.title')} />}
      footer={<Button label={t('common.save')} onPress={saveSettings} />}
    >
      <DateTimeRow
        label={t('train.settings.departure')}
        detail={t('train.settings.departureDetail')}
        modes={['time']}
        value={toPickerValue(time.value)}
        onChange={(value) => time.onChange(formatLocalTime(value))}
      />
      <TimeZoneField
        label={t('train.settings.timeZone')}
        hint={t('train.settings.preview', { time: formatLocalTime(departsAt) })}
        value={zone.value}
        onChange={zone.onChange}
      />
      <Field label={t('train.settings.reminder')}>
        <ChoiceChips
          label={t('train.settings.reminder')}
          options={REMINDER_MINUTE_OPTIONS.map((count) => ({
            value: count,
            label: t('train.settings.reminderOption', { count }),
          }))}
          value={reminder.value}
          onChange={reminder.onChange}
        />
      </Field>
      <Footnote>{t('train.settings.pastHint')}</Footnote>
    </Screen>
  );
});
