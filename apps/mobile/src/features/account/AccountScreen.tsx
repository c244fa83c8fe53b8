import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { AccountSections } from './AccountSections.tsx';

/** For a user who is pending or has no alliance. A member finds the same sections in Settings. */
export function AccountScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title={t('account.title')} />}>
      <AccountSections />
    </Screen>
  );
}
