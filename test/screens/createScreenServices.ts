import { randomUUID } from 'node:crypto';
import type { Services } from '@alliance/mobile/services';
import { NativeDateTimePicker } from '../../apps/mobile/src/native/NativeDateTimePicker.tsx';
import { FakeNotifications } from '../support/FakeNotifications.ts';
import { createNodeSqlDatabase } from '../support/nodeSqlDatabase.ts';

/** Real SQLite, HTTP and WebSocket, and spies for the rest of the device. */
export function createScreenServices(): Services {
  const { demoServer } = nodeRuntime;
  let token: string | null = null;
  return {
    apiUrl: demoServer.url,
    fetch: (url, init) => nodeRuntime.fetch(url, init),
    createSocket: (url) => new nodeRuntime.WebSocket(url),
    database: createNodeSqlDatabase(new nodeRuntime.DatabaseSync(':memory:')),
    keychain: {
      getToken: async () => token,
      setToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    deviceClock: { getCurrentTime: () => demoServer.currentTime },
    createId: randomUUID,
    subscribeToConnectivity: () => () => {},
    showToast: jest.fn(),
    copyText: jest.fn(async () => {}),
    readClipboardText: async () => '',
    pickFile: async () => null,
    imagePicker: {
      pickImages: async () => [],
      pickCroppedImage: async () => [],
      readBase64: jest.fn(),
      openPermissionSettings: jest.fn(),
    },
    playHaptic: jest.fn(),
    sharing: { shareText: jest.fn(), shareFile: jest.fn(), shareView: jest.fn() },
    notifications: new FakeNotifications(),
    DateTimePicker: NativeDateTimePicker,
  };
}
