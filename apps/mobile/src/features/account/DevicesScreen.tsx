import type { SignedInDevice } from '@alliance/core/accounts/devices';
import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDay } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { Card, RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useSession } from '../shell/contexts.ts';
import { useIsOffline } from './accountContext.ts';
import { useDevices } from './useDevices.ts';

export function DevicesScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title={t('account.devices.title')} />}>
      <DeviceSections />
    </Screen>
  );
}

function DeviceSections(): ReactElement {
  const { devices, errorMessage, loadDevices, signOutDevice } = useDevices();
  if (!devices && errorMessage) {
    return (
      <EmptyState icon={CloudOff} title={t('account.devices.loadFailed')} message={errorMessage}>
        <Button label={t('common.retry')} onPress={loadDevices} />
      </EmptyState>
    );
  }
  if (!devices) return <Skeleton heights={[96, 160]} />;

  const renderRow = (device: SignedInDevice): ReactElement => (
    <DeviceRow key={device.id} device={device} onSignOut={() => signOutDevice(device.id)} />
  );
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Section title={t('account.devices.current')}>
        <RowGroup>{devices.filter(({ isCurrent }) => isCurrent).map(renderRow)}</RowGroup>
      </Section>
      <Section title={t('account.devices.others')}>
        {otherDevices.length > 0 ? (
          <>
            <RowGroup>{otherDevices.map(renderRow)}</RowGroup>
            <Footnote>{t('account.devices.hint')}</Footnote>
          </>
        ) : (
          <Card>
            <Text color="textSecondary">{t('account.devices.none')}</Text>
          </Card>
        )}
      </Section>
    </>
  );
}

interface DeviceRowProps {
  readonly device: SignedInDevice;
  readonly onSignOut: () => Promise<void>;
}

const DeviceRow = observer(function DeviceRow({ device, onSignOut }: DeviceRowProps): ReactElement {
  const currentTime = useSession().clock.observeMinute();
  const isOffline = useIsOffline();
  const { confirm } = useDialogs();
  const name = device.name || t('account.devices.unnamed');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.devices.confirmTitle', { name }),
      message: t('account.devices.confirmMessage'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await onSignOut();
  }

  if (device.isCurrent) {
    return (
      <ListRow
        title={name}
        subtitle={t('account.devices.signedIn', { day: formatLocalDay(device.signedInAt, currentTime) })}
        leading={<IconTile icon={Smartphone} color="success" />}
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={t('account.devices.lastUsed', { day: formatLocalDay(device.lastUsedAt, currentTime) })}
      leading={<IconTile icon={Smartphone} color="textSecondary" />}
      action={
        <Button
          label={t('settings.signOut.action')}
          accessibilityLabel={t('account.devices.signOutNamed', { name })}
          variant="secondary"
          isSmall
          isDisabled={isOffline}
          onPress={confirmSignOut}
        />
      }
    />
  );
});
