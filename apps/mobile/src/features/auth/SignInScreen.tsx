import { SignInSchema } from '@alliance/core/accounts/schemas';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Logo } from '../../ui/Logo.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';

export function SignInScreen(): ReactElement {
  const session = useSession();
  const { errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(SignInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = handleSubmit((credentials) => runRequest(() => session.signIn('/auth/sign-in', credentials)));
  return (
    <Screen header={null} footer={<Button label={t('auth.signIn')} onPress={signIn} />}>
      <HeroCard color="accent">
        <Logo size={56} />
        <Text role="heading" variant="title">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary">{t('auth.tagline')}</Text>
      </HeroCard>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void signIn()}
      />
      <ErrorBanner message={errorMessage} />
    </Screen>
  );
}
