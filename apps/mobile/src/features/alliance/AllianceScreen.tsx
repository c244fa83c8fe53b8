import { router } from 'expo-router';
import { t } from 'i18next';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import { TabHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { AllianceOverview } from './AllianceOverview.tsx';

export const AllianceScreen = observer(function AllianceScreen(): ReactElement {
  const { profile } = useAlliance();
  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('shell.tabs.alliance')}
          overline={`[${profile.tag}] ${profile.name}`}
          actions={
            <IconButton
              icon={Settings}
              label={t('alliance.settings.title')}
              onPress={() => router.push('/alliance-settings')}
            />
          }
        />
      }
    >
      <AllianceOverview />
    </ScreenFrame>
  );
});
