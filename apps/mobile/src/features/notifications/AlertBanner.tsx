import type { NotificationCategory } from '@alliance/core/notifications/categories';
import { isCategoryEnabled } from '@alliance/core/notifications/listAlerts';
import { setNotificationCategory } from '@alliance/core/notifications/notificationCommands';
import { t } from 'i18next';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { PermissionBanner, RemedyBanner } from './PermissionBanner.tsx';

/** For a screen that sets up alerts of `category`: shows whatever would keep them from arriving. */
export const AlertBanner = observer(function AlertBanner({
  category,
}: {
  readonly category: NotificationCategory;
}): ReactElement {
  const alliance = useAlliance();
  if (isCategoryEnabled(alliance.view, alliance.actor.memberId, category)) return <PermissionBanner />;
  return (
    <RemedyBanner
      problem="muted"
      icon={BellOff}
      message={t('notifications.mutedCategory', { category: t(`notifications.categories.${category}.title`) })}
      onPress={() => alliance.submit(setNotificationCategory, { category, isEnabled: true })}
    />
  );
});
