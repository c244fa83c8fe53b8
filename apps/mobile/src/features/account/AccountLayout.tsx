import { Stack } from 'expo-router';
import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { ScreenDefaultsContext } from '../../ui/Screen.tsx';
import { useSession } from '../shell/contexts.ts';
import { STACK_OPTIONS } from '../shell/stackOptions.ts';
import { AccountContext, useIsOffline } from './accountContext.ts';

const OfflineBanner = observer(function OfflineBanner(): ReactElement | null {
  return useIsOffline() ? <Banner icon={CloudOff} message={t('common.needsConnection')} /> : null;
});

const SCREEN_DEFAULTS = { banner: <OfflineBanner /> };

/** The screens that every signed-in user reaches, with or without an alliance. */
export const AccountLayout = observer(function AccountLayout(): ReactElement | null {
  const { state } = useSession();
  if (!('account' in state)) return null;
  return (
    <AccountContext value={state.account}>
      <ScreenDefaultsContext value={SCREEN_DEFAULTS}>
        <Stack screenOptions={STACK_OPTIONS} />
      </ScreenDefaultsContext>
    </AccountContext>
  );
});
