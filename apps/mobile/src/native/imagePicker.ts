import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import CropPicker from 'react-native-image-crop-picker';
import * as v from 'valibot';
import type { ImagePicker, ImagePickResult } from '../services.ts';

/** The server reads no HEIC, and the library's default JPEG quality blurs small digits. */
const PHOTO_OPTIONS = { mediaType: 'photo', forceJpg: true, compressImageQuality: 0.95 } as const;

const PickerErrorSchema = v.object({ code: v.string() });

/** iOS gives a path and Android a URI. */
function toUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}

function handlePickerError(error: unknown): ImagePickResult {
  const code = v.is(PickerErrorSchema, error) ? error.code : null;
  if (code === 'E_PICKER_CANCELLED') return [];
  if (code === 'E_NO_LIBRARY_PERMISSION') return 'denied';
  throw error;
}

async function pickImages(maxCount: number): Promise<string[]> {
  const images = await CropPicker.openPicker({ ...PHOTO_OPTIONS, multiple: true, maxFiles: maxCount });
  return images.map(({ path }) => toUri(path));
}

async function pickCroppedImage(): Promise<string[]> {
  const { path, width, height } = await CropPicker.openPicker(PHOTO_OPTIONS);
  // iOS fits the crop into `width` and `height`, which default to 200 pixels. Android would stretch it to that size.
  const size = Platform.OS === 'ios' ? { width, height } : {};
  const image = await CropPicker.openCropper({ ...PHOTO_OPTIONS, ...size, path, freeStyleCropEnabled: true });
  return [toUri(image.path)];
}

export const imagePicker: ImagePicker = {
  pickImages: (maxCount) => pickImages(maxCount).catch(handlePickerError),
  pickCroppedImage: () => pickCroppedImage().catch(handlePickerError),
  readBase64: (uri) => new File(uri).base64(),
  openPermissionSettings: () => Linking.openSettings(),
};
