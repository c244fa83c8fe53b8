import { router, type Href } from 'expo-router';
import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import { useDialogs, type MenuItem } from '../../ui/dialogs.tsx';

interface EditMenuButtonProps {
  /** The record's name. */
  readonly title: string;
  /** For screen readers, when a screen has several of these buttons. */
  readonly label?: string;
  readonly editHref: Href;
  readonly extraItems?: readonly (MenuItem | false)[];
  readonly deleteMessage: string;
  /** Runs after the player has confirmed. */
  readonly onDelete: () => Promise<unknown>;
}

/** A menu that edits or deletes one record. */
export function EditMenuButton({
  title,
  label = t('common.more'),
  editHref,
  extraItems = [],
  deleteMessage,
  onDelete,
}: EditMenuButtonProps): ReactElement {
  const { confirm, showMenu } = useDialogs();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.deleteTitle', { title }),
      message: deleteMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  }

  const items = [
    { label: t('common.edit'), icon: Pencil, onPress: () => router.push(editHref) },
    ...extraItems,
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  return <IconButton icon={Ellipsis} label={label} onPress={() => showMenu({ title, items })} />;
}
