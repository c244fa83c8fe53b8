import { hiveImages } from '@alliance/core/hive/tables';
import noop from 'lodash/noop.js';
import { useEffect, useState } from 'react';
import { useServices } from '../../services.ts';
import { useAlliance } from '../shell/contexts.ts';
import { deleteCachedImage, loadHiveImage } from './imageCache.ts';

export interface HiveImageState {
  /** Undefined without an image, while it loads and after a failure. */
  readonly uri: string | undefined;
  readonly hasFailed: boolean;
  readonly retry: () => void;
}

/** Loads the alliance's image, and tries again when the connection returns. Call it in an observer. */
export function useHiveImage(): HiveImageState {
  const alliance = useAlliance();
  const { database } = useServices();
  const imageId = alliance.view.get(hiveImages, {})?.id;
  const [loadedImage, setLoadedImage] = useState<{ imageId: string; uri: string }>();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const uri = loadedImage?.imageId === imageId ? loadedImage?.uri : undefined;
  const attemptKey = `${imageId}/${alliance.isOffline}`;
  const hasFailed = failedAttemptKey === attemptKey;

  useEffect(() => {
    // After a failed deletion, the next visit or the sign-out deletes the copy.
    if (imageId === undefined) deleteCachedImage(database).catch(noop);
    if (imageId === undefined || uri !== undefined || hasFailed) return undefined;
    let isCurrent = true;
    loadHiveImage(database, alliance, imageId).then(
      (imageBase64) => isCurrent && setLoadedImage({ imageId, uri: `data:image/jpeg;base64,${imageBase64}` }),
      () => isCurrent && setFailedAttemptKey(attemptKey),
    );
    return () => {
      isCurrent = false;
    };
  }, [alliance, database, imageId, uri, attemptKey, hasFailed]);

  return { uri, hasFailed, retry: () => setFailedAttemptKey(undefined) };
}
