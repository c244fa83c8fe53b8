import type { PickedFile } from '@alliance/mobile/services';
import { getDocumentAsync } from 'expo-document-picker';

/** In a browser, the picker returns the content as a data URL. */
export async function pickBrowserFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: true })).assets ?? [];
  if (!asset) return null;
  return { name: asset.name, byteCount: asset.size ?? 0, readBase64: async () => asset.base64?.split(',')[1] ?? '' };
}
