import { JoinAllianceSchema } from '@alliance/core/alliance/profile';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { NAME_INPUT_PROPS } from '../members/nameInputProps.ts';
import { CODE_INPUT_STYLE } from '../shared/codeInputStyle.ts';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormIntro } from '../shared/FormIntro.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';

export function JoinScreen(): ReactElement {
  const session = useSession();
  const { errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(JoinAllianceSchema),
    defaultValues: { inviteCode: '', memberName: '' },
  });
  const requestToJoin = handleSubmit(async (body) => {
    if (session.state.status !== 'withoutAlliance') return;
    const path = `/users/${session.state.account.id}/join-request`;
    await runRequest(() => session.updateAccount({ method: 'POST', path, body }));
  });
  return (
    <Screen
      header={<StackHeader title="" />}
      footer={<Button label={t('onboarding.join.submit')} onPress={requestToJoin} />}
    >
      <FormIntro icon={Ticket} title={t('onboarding.join.title')} message={t('onboarding.join.message')} />
      <ErrorBanner message={errorMessage} />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="inviteCode"
        label={t('alliance.invite.label')}
        autoCapitalize="characters"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('memberName')}
        style={CODE_INPUT_STYLE}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="memberName"
        label={t('onboarding.ownName')}
        hint={t('onboarding.join.nameHint')}
        returnKeyType="send"
        onSubmitEditing={() => void requestToJoin()}
      />
    </Screen>
  );
}
