import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import {
  KUDOS_RELEASE_INTERVAL_MINUTES,
  KudosReasonSchema,
  MAX_KUDOS_REASON_LENGTH,
  MAX_WEEKLY_KUDOS_COUNT,
} from '@alliance/core/kudos/limits';
import { IdSchema } from '@alliance/core/records/id';
import { countCharacters } from '@alliance/core/text/characters';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Field } from '../../ui/TextField.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { TeammateField } from './TeammateField.tsx';
import { useKudosAllowance } from './useKudosAllowance.ts';

const KudosFormSchema = v.object({ memberId: IdSchema, reason: KudosReasonSchema });
const SUGGESTION_KEYS = ['storm', 'rally', 'reinforce', 'advice', 'chat', 'organize'] as const;

/** The route's `memberId` parameter preselects the teammate. */
export const SendKudosScreen = observer(function SendKudosScreen(): ReactElement {
  const alliance = useAlliance();
  const { showToast, playHaptic } = useServices();
  const { memberId: initialMemberId } = useLocalSearchParams();
  const count = useKudosAllowance();
  const teammates = alliance.activeMembers.filter(({ id }) => id !== alliance.actor.memberId);
  const { control, handleSubmit, setValue } = useForm<v.InferInput<typeof KudosFormSchema>>({
    resolver: valibotResolver(KudosFormSchema),
    defaultValues: { memberId: teammates.find(({ id }) => id === initialMemberId)?.id ?? '', reason: '' },
  });
  const { field: memberField, fieldState: memberState } = useController({ control, name: 'memberId' });
  const reason = useWatch({ control, name: 'reason' });
  const teammate = teammates.find(({ id }) => id === memberField.value);
  const leave = useDiscardGuard(reason !== '');
  const suggestions = SUGGESTION_KEYS.map((key): string => t(`kudos.send.suggestions.${key}`));

  const submitKudos = handleSubmit(async (kudos) => {
    if (!(await alliance.submit(sendKudos, { kudosId: alliance.createId(), ...kudos }))) return;
    playHaptic('success');
    const title = alliance.isOffline ? t('kudos.send.queued') : t('kudos.send.sent');
    showToast({ kind: 'success', title });
    leave(goBack);
  });

  const subtitle = count === undefined ? undefined : t('kudos.remaining', { count });
  return (
    <Screen
      header={<StackHeader title={t('kudos.send.title')} subtitle={subtitle} />}
      footer={<Button label={t('kudos.send.submit')} isDisabled={count === 0} onPress={submitKudos} />}
    >
      {count === 0 && (
        <Banner icon={HeartOff} color="kudos" message={t('refusals.kudosLimit', { limit: MAX_WEEKLY_KUDOS_COUNT })} />
      )}
      <TeammateField
        teammates={teammates}
        value={teammate}
        hasError={memberState.invalid}
        onChange={(member) => memberField.onChange(member.id)}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('kudos.send.reason')}
        placeholder={t('kudos.send.reasonPlaceholder')}
        hint={t('kudos.send.reasonCount', { count: countCharacters(reason), limit: MAX_KUDOS_REASON_LENGTH })}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Field label={t('kudos.send.suggestionsLabel')}>
        <ChoiceChips
          label={t('kudos.send.suggestionsLabel')}
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={reason}
          onChange={(suggestion) => setValue('reason', suggestion, { shouldValidate: true })}
        />
      </Field>
      <Banner icon={EyeOff} message={t('kudos.send.anonymous', { minutes: KUDOS_RELEASE_INTERVAL_MINUTES })} />
    </Screen>
  );
});
