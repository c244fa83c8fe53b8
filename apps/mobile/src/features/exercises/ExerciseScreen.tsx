import { deleteExercise } from '@alliance/core/exercises/exerciseCommands';
import { getExerciseRanking } from '@alliance/core/exercises/exerciseQueries';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getGameDay } from '@alliance/core/time/gameTime';
import { router } from 'expo-router';
import { t } from 'i18next';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDate, formatRelativeDate } from '../../i18n/formatTime.ts';
import { IconButton } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { openScan } from '../scans/scanKinds.ts';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';
import { ExerciseRanking } from './ExerciseRanking.tsx';
import type { ExerciseProps } from './ExerciseRoute.tsx';

/** Ten lines with 20-character names fit the 500 characters of an announcement. */
const COPIED_ENTRY_COUNT = 10;

export const ExerciseScreen = observer(function ExerciseScreen({ exercise }: ExerciseProps): ReactElement {
  const alliance = useAlliance();
  const { confirm, showMenu } = useDialogs();
  const copyText = useCopyText();
  const { id, kind, tier, week } = exercise;
  const name = t(`exercises.kinds.${kind}`);
  const date = formatDate(exercise.date);
  const gameDay = getGameDay(alliance.clock.observeMinute(), alliance.profile.resetTime);
  const topEntries = getExerciseRanking(alliance.view, exercise).entries.slice(0, COPIED_ENTRY_COUNT);

  function copyRanking(): Promise<void> {
    const lines = topEntries.map(({ position, member, value }) =>
      t('exercises.rankingLine', { position, name: member.name, value: formatCompactAmount(value) }),
    );
    return copyText([t('exercises.rankingTitle', { name, tier, date }), ...lines].join('\n'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('exercises.deleteTitle'),
      message: t('exercises.deleteMessage', { name, date }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await alliance.submit(deleteExercise, { exerciseId: id }))) goBack();
  }

  const { isOfficer } = alliance;
  const menuItems = [
    isOfficer && { label: t('exercises.edit'), icon: Pencil, onPress: () => router.push(`/exercises/${id}/edit`) },
    isOfficer && { label: t('scans.link'), icon: ScanText, onPress: () => openScan({ kind: 'exercise', eventId: id }) },
    isOfficer && {
      label: t('imports.link'),
      icon: ClipboardPaste,
      onPress: () => router.push(`/import?eventId=${id}&subject=damage`),
    },
    topEntries.length > 0 && { label: t('exercises.copyRanking'), icon: Copy, onPress: copyRanking },
    isOfficer && { label: t('exercises.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  const menuButton = menuItems.some(Boolean) && (
    <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => showMenu({ title: name, items: menuItems })} />
  );
  return (
    <ScreenFrame
      header={<StackHeader title={name} subtitle={formatRelativeDate(exercise.date, gameDay)} action={menuButton} />}
    >
      <HistoryGate from={week} isPadded>
        <ExerciseRanking exercise={exercise} />
      </HistoryGate>
    </ScreenFrame>
  );
});
