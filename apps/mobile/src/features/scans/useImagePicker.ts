import { t } from 'i18next';
import { useState } from 'react';
import { useServices, type ImagePickResult } from '../../services.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { ScanDraft } from './ScanDraft.ts';
import { useAllowance } from './useAllowance.ts';

interface PickerControls {
  readonly canPick: boolean;
  readonly isDenied: boolean;
  readonly pickImages: () => Promise<void>;
  readonly pickCroppedImage: () => Promise<void>;
}

export interface ScanStepProps {
  readonly draft: ScanDraft;
  readonly picker: PickerControls;
}

/** Adds the officer's screenshots to `draft`. Call it in an `observer`. */
export function useImagePicker(draft: ScanDraft): PickerControls {
  const { imagePicker, showToast } = useServices();
  const { isOffline } = useAlliance();
  const allowance = useAllowance();
  const [isDenied, setIsDenied] = useState(false);
  const maxCount = Math.min(draft.freeImageCount, allowance ? allowance.limit - allowance.usedCount : Infinity);

  async function addPickedImages(pick: Promise<ImagePickResult>): Promise<void> {
    try {
      const result = await pick;
      setIsDenied(result === 'denied');
      if (result === 'denied') return;
      // Android's picker ignores the maximum.
      if (result.length > maxCount) showToast({ kind: 'info', title: t('scans.pick.tooMany', { count: maxCount }) });
      void draft.addImages(result.slice(0, maxCount));
    } catch {
      showToast({ kind: 'error', title: t('scans.pick.failed') });
    }
  }

  return {
    canPick: !isOffline && maxCount > 0,
    isDenied,
    pickImages: () => addPickedImages(imagePicker.pickImages(maxCount)),
    pickCroppedImage: () => addPickedImages(imagePicker.pickCroppedImage()),
  };
}
