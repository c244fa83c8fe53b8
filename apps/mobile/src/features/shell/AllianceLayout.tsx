import { Stack } from 'expo-router';
import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { TabHeader } from '../../ui/headers.tsx';
import { Screen, ScreenDefaultsContext } from '../../ui/Screen.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { TappedNotificationOpener } from '../notifications/NotificationProvider.tsx';
import { AllianceContext, useSession } from './contexts.ts';
import { STACK_OPTIONS } from './stackOptions.ts';
import { SyncBanner } from './SyncBanner.tsx';

/** Holds back the alliance's screens until it has records, and gives them the store, banner and pull to refresh. */
export const AllianceLayout = observer(function AllianceLayout(): ReactElement | null {
  const { state } = useSession();
  if (state.status !== 'active') return null;
  if (!state.alliance.isReady)
    return <FirstSyncScreen alliance={state.alliance} allianceName={state.account.membership?.allianceName ?? ''} />;
  return <AllianceStack alliance={state.alliance} />;
});

function AllianceStack({ alliance }: { readonly alliance: AllianceStore }): ReactElement {
  const screenDefaults = useMemo(() => ({ banner: <SyncBanner />, onRefresh: () => alliance.refresh() }), [alliance]);
  return (
    <AllianceContext value={alliance}>
      <ScreenDefaultsContext value={screenDefaults}>
        <Stack screenOptions={STACK_OPTIONS} />
        <TappedNotificationOpener />
      </ScreenDefaultsContext>
    </AllianceContext>
  );
}

const FirstSyncScreen = observer(function FirstSyncScreen({
  alliance,
  allianceName,
}: {
  readonly alliance: AllianceStore;
  readonly allianceName: string;
}): ReactElement {
  const session = useSession();
  return (
    <Screen header={<TabHeader title={allianceName} />}>
      {alliance.isOffline ? (
        <EmptyState icon={CloudOff} title={t('shell.firstSync.title')} message={t('shell.firstSync.message')}>
          <Button label={t('common.retry')} onPress={() => alliance.refresh()} />
          <Button label={t('shell.firstSync.signOut')} variant="link" onPress={() => session.signOut()} />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
});
