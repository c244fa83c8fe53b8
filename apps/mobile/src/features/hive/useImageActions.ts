import { t } from 'i18next';
import { useState } from 'react';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { useDialogs } from '../../ui/dialogs.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance } from '../shell/contexts.ts';
import { TRANSFER_TIMEOUT_MILLISECONDS } from './imageCache.ts';

interface ImageActions {
  readonly isUploading: boolean;
  readonly errorMessage?: string;
  readonly uploadImage: () => Promise<unknown>;
  readonly removeImage: () => Promise<void>;
}

export function useImageActions(onUploaded: () => void): ImageActions {
  const alliance = useAlliance();
  const { imagePicker } = useServices();
  const { confirm } = useDialogs();
  const { errorMessage, runRequest } = useRequest();
  const [isUploading, setIsUploading] = useState(false);
  const request = { path: `/alliances/${alliance.id}/hive-image`, reply: v.object({}) };

  async function offerPermissionSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hive.image.deniedTitle'),
      message: t('hive.image.deniedMessage'),
      confirmLabel: t('hive.image.openSettings'),
    });
    if (isConfirmed) await imagePicker.openPermissionSettings();
  }

  async function pickAndUploadImage(): Promise<void> {
    const result = await imagePicker.pickCroppedImage();
    if (result === 'denied') return offerPermissionSettings();
    const [uri] = result;
    if (uri === undefined) return;
    setIsUploading(true);
    try {
      const body = { imageBase64: await imagePicker.readBase64(uri) };
      await alliance.api.request({
        ...request,
        method: 'PUT',
        body,
        timeoutMilliseconds: TRANSFER_TIMEOUT_MILLISECONDS,
      });
      await alliance.refresh();
      onUploaded();
    } finally {
      setIsUploading(false);
    }
  }

  async function removeImage(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hive.image.removeTitle'),
      message: t('hive.image.removeMessage'),
      confirmLabel: t('hive.image.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await runRequest(() => alliance.api.request({ ...request, method: 'DELETE' })))) {
      await alliance.refresh();
    }
  }

  return { isUploading, errorMessage, uploadImage: () => runRequest(pickAndUploadImage), removeImage };
}
