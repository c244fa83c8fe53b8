import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useSession } from '../shell/contexts.ts';

export function SignOutFooter({ email }: { readonly email: string }): ReactElement {
  const session = useSession();
  return (
    <Column gap={0} align="center">
      <Text variant="caption" color="textMuted" align="center">
        {t('onboarding.signedInAs', { email })}
      </Text>
      <Row justify="center" gap={0} wraps>
        <Button label={t('account.title')} variant="link" isSmall onPress={() => router.push('/account')} />
        <Button label={t('settings.signOut.action')} variant="link" isSmall onPress={() => session.signOut()} />
      </Row>
    </Column>
  );
}
