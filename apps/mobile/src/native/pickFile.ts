import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../services.ts';

/** Offers every file, because Android's providers report CSV under many types. The server checks the content. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBase64: () => file.base64() };
}
