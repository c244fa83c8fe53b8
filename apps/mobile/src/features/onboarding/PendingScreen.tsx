import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PermissionOffer } from '../notifications/PermissionBanner.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';
import { SignOutFooter } from './SignOutFooter.tsx';

const POLL_INTERVAL_MILLISECONDS = 3000;

/** Polls the account, since a pending user may not open the alliance's socket. Returns whether the last poll failed. */
function useAccountPolling(): boolean {
  const session = useSession();
  const [hasFailed, setHasFailed] = useState(false);
  const [pollCount, setPollCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => {
      void session
        .refreshAccount()
        .then(
          () => setHasFailed(false),
          () => setHasFailed(true),
        )
        .then(() => setPollCount(pollCount + 1));
    }, POLL_INTERVAL_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [session, pollCount]);
  return hasFailed;
}

export const PendingScreen = observer(function PendingScreen(): ReactElement | null {
  const session = useSession();
  const isOffline = useAccountPolling();
  const { confirm } = useDialogs();
  const { errorMessage, runRequest } = useRequest();
  const { state } = session;
  if (state.status !== 'pending' || !state.account.membership) return null;
  const { allianceName, memberName } = state.account.membership;
  const path = `/users/${state.account.id}/join-request`;

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('onboarding.pending.withdrawTitle'),
      message: t('onboarding.pending.withdrawMessage'),
      confirmLabel: t('onboarding.pending.withdraw'),
      cancelLabel: t('onboarding.pending.keepWaiting'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(() => session.updateAccount({ method: 'DELETE', path }));
  }

  return (
    <Screen header={isOffline && <Banner icon={CloudOff} message={t('onboarding.pending.offline')} />}>
      <EmptyState
        icon={Hourglass}
        title={t('onboarding.pending.title', { allianceName })}
        message={t('onboarding.pending.message', { name: memberName })}
      >
        <Row justify="center">
          <Chip label={t('onboarding.pending.status')} color="accent" />
        </Row>
      </EmptyState>
      <PermissionOffer message={t('notifications.approvalOffer')} />
      <ErrorBanner message={errorMessage} />
      <Button
        label={t('onboarding.pending.withdraw')}
        variant="secondary"
        isDisabled={isOffline}
        onPress={withdrawRequest}
      />
      <SignOutFooter email={state.account.email} />
    </Screen>
  );
});
