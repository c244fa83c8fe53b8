import { router } from 'expo-router';
import { t } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';

/** For an unknown link, and for a record that was deleted while its screen was open. */
export function NotFoundScreen({
  title,
  message,
}: {
  readonly title?: string;
  readonly message?: string;
}): ReactElement {
  return (
    <Screen header={<StackHeader title="" />}>
      <EmptyState
        icon={SearchX}
        title={title ?? t('shell.notFound.title')}
        message={message ?? t('shell.notFound.message')}
      >
        <Button label={t('shell.notFound.home')} variant="secondary" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
