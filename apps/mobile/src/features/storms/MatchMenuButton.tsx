import { cancelMatch } from '@alliance/core/storms/matchCommands';
import { router } from 'expo-router';
import { t } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from './MatchRoute.tsx';
import { getMatchTitle } from './matchTitles.ts';

export function MatchMenuButton({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { confirm, showMenu } = useDialogs();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('storms.cancelDialog.title'),
      message: t('storms.cancelDialog.message'),
      confirmLabel: t('storms.cancelDialog.confirm'),
      cancelLabel: t('storms.cancelDialog.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await alliance.submit(cancelMatch, { matchId: match.id }))) router.dismissTo('/events');
  }

  function openMenu(): void {
    showMenu({
      title: getMatchTitle(match),
      items: [
        { label: t('storms.menu.edit'), icon: CalendarClock, onPress: () => router.push(`/matches/${match.id}/edit`) },
        { label: t('storms.menu.cancel'), icon: CalendarX, isDestructive: true, onPress: confirmCancellation },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />;
}
