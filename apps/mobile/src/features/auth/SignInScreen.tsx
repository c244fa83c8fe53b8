import { SignInSchema } from '@alliance/core/accounts/schemas';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';
import { EmailField, PasswordField } from './authFields.tsx';
import { BrandArtwork } from './BrandArtwork.tsx';

export const SignInScreen = observer(function SignInScreen(): ReactElement {
  const session = useSession();
  const expiredAccount = session.state.status === 'signedOut' ? session.state.expiredAccount : null;
  const { errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: valibotResolver(SignInSchema),
    defaultValues: { email: expiredAccount?.email ?? '', password: '' },
  });
  const signIn = handleSubmit((credentials) => runRequest(() => session.signIn('/auth/sign-in', credentials)));
  const openWithEmail = (pathname: '/register' | '/reset-password'): void =>
    router.push({ pathname, params: { email: getValues('email') } });

  return (
    <Screen header={null}>
      <BrandArtwork />
      {expiredAccount && <Banner icon={Clock} color="accent" message={t('auth.expired')} />}
      <EmailField control={control} name="email" returnKeyType="next" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={() => void signIn()}
      />
      <ErrorBanner message={errorMessage} />
      <Button label={t('auth.signIn')} onPress={signIn} />
      <Row justify="space-around" gap={0} wraps>
        <Button label={t('auth.createAccount')} variant="link" isSmall onPress={() => openWithEmail('/register')} />
        <Button
          label={t('auth.forgotPassword')}
          variant="link"
          isSmall
          onPress={() => openWithEmail('/reset-password')}
        />
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.unofficial')}
      </Text>
    </Screen>
  );
});
