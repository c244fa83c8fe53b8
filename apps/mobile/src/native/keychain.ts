import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../sync/syncServices.ts';

const TOKEN_KEY = 'sessionToken';
/** The token is readable while the phone is locked, and is not copied to another phone by a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
