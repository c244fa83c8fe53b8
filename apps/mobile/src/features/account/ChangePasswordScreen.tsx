import { ChangePasswordSchema, MIN_PASSWORD_LENGTH } from '@alliance/core/accounts/schemas';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PasswordField } from '../auth/authFields.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';
import { useAccount, useIsOffline } from './accountContext.ts';

export const ChangePasswordScreen = observer(function ChangePasswordScreen(): ReactElement {
  const { api } = useSession();
  const { id } = useAccount();
  const isOffline = useIsOffline();
  const { showToast } = useServices();
  const { errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(ChangePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const savePassword = handleSubmit((body) =>
    runRequest(async () => {
      await api.request({ method: 'PUT', path: `/users/${id}/password`, body, reply: v.unknown() });
      showToast({ kind: 'success', title: t('account.password.saved') });
      goBack();
    }),
  );

  return (
    <Screen
      header={<StackHeader title={t('account.password.title')} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={t('account.password.submit')} isDisabled={isOffline} onPress={savePassword} />
        </>
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('account.password.current')}
        hint={t('account.password.forgotten')}
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <Banner icon={Smartphone} message={t('account.password.signsOut')} />
    </Screen>
  );
});
