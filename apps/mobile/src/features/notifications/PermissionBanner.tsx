import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useNotifications } from './NotificationProvider.tsx';

interface RemedyBannerProps {
  readonly problem: 'undetermined' | 'denied' | 'inexact' | 'failed' | 'muted';
  readonly icon: LucideIcon;
  /** Replaces the problem's own message. */
  readonly message?: string;
  readonly onPress: () => unknown;
}

export function RemedyBanner({ problem, icon, message, onPress }: RemedyBannerProps): ReactElement {
  return (
    <Banner
      icon={icon}
      color={problem === 'denied' || problem === 'failed' ? 'danger' : 'accent'}
      message={message ?? t(`notifications.problems.${problem}.message`)}
      action={
        <Button label={t(`notifications.problems.${problem}.action`)} variant="secondary" isSmall onPress={onPress} />
      }
    />
  );
}

/** Offers the system prompt to a player who has not decided yet. */
export const PermissionOffer = observer(function PermissionOffer({
  message,
}: {
  readonly message?: string;
}): ReactElement | null {
  const store = useNotifications();
  if (store.permission !== 'undetermined') return null;
  return (
    <RemedyBanner problem="undetermined" icon={BellRing} message={message} onPress={() => store.requestPermission()} />
  );
});

/** Says why this device would not deliver an alert on time, and offers the remedy. */
export const PermissionBanner = observer(function PermissionBanner(): ReactElement {
  const store = useNotifications();
  const { notifications } = useServices();
  if (store.permission === 'denied') {
    return <RemedyBanner problem="denied" icon={BellOff} onPress={notifications.openSystemSettings} />;
  }
  if (store.hasSchedulingFailed) {
    return <RemedyBanner problem="failed" icon={TriangleAlert} onPress={() => store.refresh()} />;
  }
  if (store.permission === 'inexact') {
    const allowExactAlarms = (): Promise<void> => notifications.requestExactAlarms().then(() => store.refresh());
    return <RemedyBanner problem="inexact" icon={AlarmClock} onPress={allowExactAlarms} />;
  }
  return <PermissionOffer />;
});
