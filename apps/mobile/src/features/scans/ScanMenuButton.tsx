import { t } from 'i18next';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import type { ScanStepProps } from './useImagePicker.ts';

export function ScanMenuButton({ draft, picker }: ScanStepProps): ReactElement {
  const { confirm, showMenu } = useDialogs();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('scans.review.discardTitle'),
      message: t('scans.review.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) draft.discard();
  }

  function openMenu(): void {
    showMenu({
      title: t(`scans.kinds.${draft.state.target.kind}`),
      items: [
        picker.canPick && { label: t('scans.pick.addMore'), icon: ImagePlus, onPress: picker.pickImages },
        picker.canPick && { label: t('scans.pick.crop'), icon: Crop, onPress: picker.pickCroppedImage },
        { label: t('scans.review.discard'), icon: Trash, isDestructive: true, onPress: confirmDiscard },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />;
}
