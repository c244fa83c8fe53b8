import { deleteTimeOff, setTimeOff } from '@alliance/core/attendance/attendanceCommands';
import type { TimeOff } from '@alliance/core/attendance/tables';
import { getDayCount, TimeOffDetailsSchema } from '@alliance/core/attendance/timeOff';
import { getGameDay } from '@alliance/core/time/gameTime';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack } from '../../ui/headers.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import type { MemberProps } from '../members/MemberRoute.tsx';
import { FormDateRow } from '../shared/FormDateRow.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { formatPeriod } from './formatPeriod.ts';
import { useConflictTitles } from './useConflictTitles.ts';

interface TimeOffFormProps extends MemberProps {
  /** The period to edit. Omit it for a new one. */
  readonly period?: TimeOff;
}

export const TimeOffForm = observer(function TimeOffForm({ member, period }: TimeOffFormProps): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const gameDay = getGameDay(alliance.clock.observeMinute(), alliance.profile.resetTime);
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: valibotResolver(TimeOffDetailsSchema),
    defaultValues: period ?? { startDate: gameDay, endDate: gameDay, reason: '' },
  });
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const dayCount = getDayCount({ startDate, endDate });
  const conflictTitles = useConflictTitles(member.id, { startDate, endDate });
  // The last day follows a first day that moves past it, as in the system calendars.
  useEffect(() => {
    if (getValues('endDate') < startDate) setValue('endDate', startDate, { shouldValidate: true });
  }, [startDate, getValues, setValue]);

  const saveTimeOff = handleSubmit(async (details) => {
    const timeOffId = period?.id ?? alliance.createId();
    if (await alliance.submit(setTimeOff, { memberId: member.id, timeOffId, details })) leaveWithoutAsking(goBack);
  });

  async function confirmRemoval(storedPeriod: TimeOff): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timeOff.form.removeTitle'),
      message: formatPeriod(storedPeriod),
      confirmLabel: t('timeOff.form.removeConfirm'),
      isDestructive: true,
    });
    // The removal unmounts this form, and its discard guard with it.
    if (isConfirmed && (await alliance.submit(deleteTimeOff, { memberId: member.id, timeOffId: storedPeriod.id }))) {
      goBack();
    }
  }

  const privacyScope = alliance.actor.memberId === member.id ? 'own' : 'other';
  return (
    <>
      <ScrollArea>
        <FormDateRow
          control={control}
          name="startDate"
          label={t('timeOff.form.startDate')}
          detail={t('timeOff.form.startDetail')}
        />
        <FormDateRow
          control={control}
          name="endDate"
          label={t('timeOff.form.endDate')}
          detail={dayCount > 0 ? t('timeOff.dayCount', { count: dayCount }) : undefined}
        />
        {conflictTitles !== '' && (
          <Banner
            icon={TriangleAlert}
            color="accent"
            message={t('timeOff.form.conflict', { matches: conflictTitles })}
          />
        )}
        <FormTextField
          control={control}
          name="reason"
          label={t('timeOff.form.reason')}
          placeholder={t('timeOff.form.reasonPlaceholder')}
          hint={t(`timeOff.privacy.${privacyScope}`, { name: member.name })}
          returnKeyType="done"
        />
        {period && (
          <Button label={t('timeOff.form.remove')} variant="danger" onPress={() => void confirmRemoval(period)} />
        )}
      </ScrollArea>
      <Footer>
        <Button label={t('common.save')} onPress={saveTimeOff} />
      </Footer>
    </>
  );
});
