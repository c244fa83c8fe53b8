import { usePreventRemove } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useDialogs } from '../../ui/dialogs.tsx';

/**
 * Asks before the player leaves a screen that `hasChanges`.
 * Returns a function that runs `navigate` without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean): (navigate: () => void) => void {
  const { confirm } = useDialogs();
  const [exit, setExit] = useState<{ navigate: () => void }>();

  async function confirmDiscard(navigate: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) setExit({ navigate });
  }

  usePreventRemove(hasChanges && !exit, ({ repeat }) => void confirmDiscard(repeat));
  // Navigation waits for the render in which the guard is off.
  useEffect(() => exit?.navigate(), [exit]);
  return (navigate) => setExit({ navigate });
}
