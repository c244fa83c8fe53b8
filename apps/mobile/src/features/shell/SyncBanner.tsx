import { router, usePathname } from 'expo-router';
import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useAlliance } from './contexts.ts';

const UNSAVED_CHANGES_PATH = '/unsaved-changes';

export const SyncBanner = observer(function SyncBanner(): ReactElement | null {
  const alliance = useAlliance();
  if (alliance.isOffline) {
    const count = alliance.pendingCount;
    return (
      <Banner icon={CloudOff} message={count > 0 ? t('shell.offlineWithChanges', { count }) : t('shell.offline')} />
    );
  }
  const refusedCount = alliance.refusedCommands.length;
  return refusedCount > 0 ? <RefusalBanner count={refusedCount} /> : null;
});

function RefusalBanner({ count }: { readonly count: number }): ReactElement | null {
  if (usePathname() === UNSAVED_CHANGES_PATH) return null;
  return (
    <Banner
      icon={TriangleAlert}
      color="danger"
      message={t('shell.unsaved.banner', { count })}
      action={
        <Button
          label={t('shell.unsaved.review')}
          variant="secondary"
          isSmall
          onPress={() => router.push(UNSAVED_CHANGES_PATH)}
        />
      }
    />
  );
}
