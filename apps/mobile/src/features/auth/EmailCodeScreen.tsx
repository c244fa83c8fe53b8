import {
  CodeCredentialsSchema,
  MIN_PASSWORD_LENGTH,
  RequestCodeSchema,
  type CodePurpose,
} from '@alliance/core/accounts/schemas';
import { getMillisecondsBetween } from '@alliance/core/time/timestamp';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import type { ApiClient } from '../../sync/ApiClient.ts';
import { Button } from '../../ui/Button.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { CODE_INPUT_STYLE } from '../shared/codeInputStyle.ts';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormIntro } from '../shared/FormIntro.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';
import { EmailField, PasswordField } from './authFields.tsx';

/** The server sends five codes an hour, and each replaces the last, so the first mail gets time to arrive. */
const RESEND_DELAY_SECONDS = 30;

const PURPOSES = {
  register: { icon: UserPlus, path: '/auth/register' },
  resetPassword: { icon: KeyRound, path: '/auth/reset-password' },
} as const;

function requestCode(api: ApiClient, email: string, purpose: CodePurpose): Promise<unknown> {
  return api.request({ method: 'POST', path: '/auth/codes', body: { email, purpose }, reply: v.unknown() });
}

/** Registration and password reset: the player proves the address with a code, then chooses a password. */
export function EmailCodeScreen({ purpose }: { readonly purpose: CodePurpose }): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const [step, setStep] = useState({ email: params.email ?? '', isCodeSent: false });
  return step.isCodeSent ? (
    <CodeStep purpose={purpose} email={step.email} onDone={(email) => setStep({ email, isCodeSent: false })} />
  ) : (
    <EmailStep purpose={purpose} email={step.email} onDone={(email) => setStep({ email, isCodeSent: true })} />
  );
}

interface StepProps {
  readonly purpose: CodePurpose;
  readonly email: string;
  /** Switches to the other step. */
  readonly onDone: (email: string) => void;
}

function EmailStep({ purpose, email, onDone }: StepProps): ReactElement {
  const { api } = useSession();
  const { errorMessage, runRequest } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(v.pick(RequestCodeSchema, ['email'])),
    defaultValues: { email },
  });
  const sendCode = handleSubmit(async (values) => {
    if (await runRequest(() => requestCode(api, values.email, purpose))) onDone(values.email);
  });
  return (
    <Screen header={<StackHeader title="" />} footer={<Button label={t('auth.sendCode')} onPress={sendCode} />}>
      <FormIntro
        icon={PURPOSES[purpose].icon}
        title={t(`auth.${purpose}.title`)}
        message={t(`auth.${purpose}.message`)}
      />
      <EmailField
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void sendCode()}
      />
      <ErrorBanner message={errorMessage} />
    </Screen>
  );
}

function CodeStep({ purpose, email, onDone }: StepProps): ReactElement {
  const session = useSession();
  const { errorMessage, runRequest } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(CodeCredentialsSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submit = handleSubmit((credentials) => runRequest(() => session.signIn(PURPOSES[purpose].path, credentials)));
  return (
    <Screen header={<StackHeader title="" />} footer={<Button label={t(`auth.${purpose}.submit`)} onPress={submit} />}>
      <FormIntro icon={MailCheck} title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })} />
      <ErrorBanner message={errorMessage} />
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={CODE_INPUT_STYLE}
      />
      <PasswordField
        control={control}
        name="password"
        label={t(`auth.${purpose}.password`)}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        onSubmitEditing={() => void submit()}
      />
      <Row justify="space-around" gap={0} wraps>
        <ResendButton onResend={() => runRequest(() => requestCode(session.api, email, purpose))} />
        <Button label={t('auth.changeEmail')} variant="link" isSmall onPress={() => onDone(email)} />
      </Row>
    </Screen>
  );
}

const ResendButton = observer(function ResendButton({
  onResend,
}: {
  readonly onResend: () => Promise<boolean>;
}): ReactElement {
  const { showToast } = useServices();
  const { clock } = useSession();
  const [sentAt, setSentAt] = useState(() => clock.getCurrentTime());
  const elapsedSeconds = Math.floor(getMillisecondsBetween(sentAt, clock.observeSecond()) / 1000);
  const seconds = RESEND_DELAY_SECONDS - Math.max(0, elapsedSeconds);
  async function resend(): Promise<void> {
    if (!(await onResend())) return;
    setSentAt(clock.getCurrentTime());
    showToast({ kind: 'success', title: t('auth.resent') });
  }
  return (
    <Button
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      variant="link"
      isSmall
      isDisabled={seconds > 0}
      onPress={resend}
    />
  );
});
