import { t } from 'i18next';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';

/** Tells the player that the screen opened with an earlier draft, and offers to discard it. */
export function DraftBanner({ onDiscard }: { readonly onDiscard: () => void }): ReactElement {
  const { confirm } = useDialogs();
  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('scores.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('scores.discardDraft'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }
  return (
    <Banner
      icon={PencilLine}
      message={t('scores.draftRestored')}
      action={<Button label={t('common.discard')} variant="link" isSmall onPress={() => void confirmDiscard()} />}
    />
  );
}
