import { expect, test, vi } from 'vitest';
import { imagePicker } from './imagePicker.ts';

const { platform, openCropper } = vi.hoisted(() => ({
  platform: { OS: 'ios' },
  openCropper: vi.fn<(options: object) => Promise<{ path: string }>>(() => Promise.resolve({ path: '/crop.jpg' })),
}));

vi.mock('expo-file-system', () => ({}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('react-native-image-crop-picker', () => ({
  default: { openPicker: () => Promise.resolve({ path: '/screenshot.jpg', width: 1080, height: 2400 }), openCropper },
}));

async function getCropperOptions(platformName: 'ios' | 'android'): Promise<object | undefined> {
  platform.OS = platformName;
  await imagePicker.pickCroppedImage();
  return openCropper.mock.lastCall?.[0];
}

test("passes the screenshot's size to the iOS cropper, which defaults to 200 pixels", async () => {
  expect(await getCropperOptions('ios')).toMatchObject({ width: 1080, height: 2400 });
});

test('passes no size to the Android cropper, which would stretch the crop to it', async () => {
  const options = await getCropperOptions('android');

  expect(options).not.toHaveProperty('width');
  expect(options).not.toHaveProperty('height');
});
