import { members, type Member } from '@alliance/core/members/tables';
import { getShieldEnd, getShieldStatus, STANDARD_DURATION_HOURS } from '@alliance/core/shields/shield';
import { createShieldFormSchema, type ShieldEntry, type ShieldFormInput } from '@alliance/core/shields/shieldForm';
import { addMinutes } from '@alliance/core/time/timestamp';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { getValidationMessage } from '../../i18n/messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ChoiceChips, SegmentedControl } from '../../ui/choices.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Field } from '../../ui/TextField.tsx';
import { DateTimeRow } from '../shared/DateTimeRow.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { OfficersOnly } from '../shared/OfficersOnly.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';
import { formatMoment } from './formatMoment.ts';
import { formatShortLead } from './formatShortLead.ts';
import { useShieldActions } from './useShieldActions.ts';

const ELAPSED_MINUTE_OPTIONS = [0, 15, 30, 60, 120, 240];

/** Logs the player's own shield, or that of the member in the `memberId` parameter. */
export const LogShieldScreen = observer(function LogShieldScreen(): ReactElement {
  const { view, actor } = useAlliance();
  const { memberId = actor.memberId } = useLocalSearchParams<{ memberId?: string }>();
  const member = view.get(members, { id: memberId });
  if (member?.status !== 'active') return <NotFoundScreen />;
  const form = <ShieldForm member={member} />;
  return member.id === actor.memberId ? form : <OfficersOnly>{form}</OfficersOnly>;
});

const ShieldForm = observer(function ShieldForm({ member }: { readonly member: Member }): ReactElement {
  const { view, clock, actor } = useAlliance();
  const { saveShield } = useShieldActions(member.id);
  const [openedAt] = useState(() => clock.getCurrentTime());
  const schema = createShieldFormSchema(clock);
  const { control, handleSubmit, formState } = useForm<ShieldFormInput, unknown, ShieldEntry>({
    resolver: valibotResolver(schema),
    defaultValues: { startsAt: openedAt, durationHours: String(STANDARD_DURATION_HOURS[0]) },
  });
  const { field: durationField } = useController({ control, name: 'durationHours' });
  const { field: startField, fieldState: startState } = useController({ control, name: 'startsAt' });
  const leave = useDiscardGuard(formState.isDirty);
  const submitShield = handleSubmit(async (entry) => {
    if (await saveShield(entry)) leave(goBack);
  });

  const currentTime = clock.observeMinute();
  const runningStatus = getShieldStatus(view, member.id, currentTime);
  const preview = v.safeParse(schema, { startsAt: startField.value, durationHours: durationField.value });
  const subtitle = member.id === actor.memberId ? undefined : t('shields.form.forMember', { name: member.name });
  return (
    <Screen
      header={<StackHeader title={t('shields.log.title')} subtitle={subtitle} />}
      footer={<Button label={t('shields.form.submit')} onPress={submitShield} />}
    >
      <Field label={t('shields.form.duration')}>
        <SegmentedControl
          label={t('shields.form.duration')}
          options={STANDARD_DURATION_HOURS.map((hours) => ({
            value: String(hours),
            label: t('shields.hours', { hours }),
          }))}
          value={durationField.value}
          onChange={durationField.onChange}
        />
      </Field>
      <FormTextField control={control} name="durationHours" label={t('shields.form.hours')} keyboardType="number-pad" />
      <Field
        label={t('shields.form.start')}
        error={startState.error && getValidationMessage(startState.error.message ?? '')}
      >
        <ChoiceChips
          label={t('shields.form.start')}
          options={ELAPSED_MINUTE_OPTIONS.map((minutes) => ({
            value: addMinutes(openedAt, -minutes),
            label:
              minutes === 0 ? t('shields.form.now') : t('shields.form.ago', { duration: formatShortLead(minutes) }),
          }))}
          value={startField.value}
          onChange={startField.onChange}
        />
        <DateTimeRow label={t('shields.form.exactStart')} value={startField.value} onChange={startField.onChange} />
      </Field>
      {preview.success && (
        <Banner
          icon={ShieldCheck}
          color="shield"
          message={t('shields.drops', {
            time: formatMoment(getShieldEnd({ ...preview.output, endedAt: null }), currentTime),
          })}
        />
      )}
      {runningStatus && runningStatus.state !== 'expired' && (
        <Banner
          icon={RefreshCw}
          message={t('shields.form.replaces', { time: formatMoment(runningStatus.endsAt, currentTime) })}
        />
      )}
    </Screen>
  );
});
