import type { ImagePicker, ImagePickResult } from '@alliance/mobile/services';
import { getDocumentAsync } from 'expo-document-picker';

/** Set `photoPermission` to `denied` in `sessionStorage` to see the app without photo access. */
async function pickImages(maxCount: number): Promise<ImagePickResult> {
  if (sessionStorage.getItem('photoPermission') === 'denied') return 'denied';
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: maxCount > 1, base64: false });
  return (assets ?? []).map(({ uri }) => uri);
}

async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** The browser's file dialog. It has no cropper. */
export const browserImagePicker: ImagePicker = {
  pickImages,
  pickCroppedImage: () => pickImages(1),
  readBase64,
  openPermissionSettings: async () => sessionStorage.removeItem('photoPermission'),
};
