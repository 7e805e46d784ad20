// The library is patched: see docs/phone-build.md.

import { Platform, Settings } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyValueStore } from './types';

const INSTALL_MARKER_KEY = 'wardline.hasClearedKeychain';

/** The iOS Keychain survives an uninstall. NSUserDefaults (Settings) does not. */
async function clearPreviousInstall(): Promise<void> {
  if (Platform.OS === 'ios' && !Settings.get(INSTALL_MARKER_KEY)) {
    await EncryptedStorage.clear();
    Settings.set({ [INSTALL_MARKER_KEY]: true });
  }
}

export const secureStore: KeyValueStore = {
  async getItem(key) {
    await clearPreviousInstall();
    // iOS resolves to undefined for a missing key.
    return (await EncryptedStorage.getItem(key)) ?? null;
  },
  async setItem(key, value) {
    await clearPreviousInstall();
    await EncryptedStorage.setItem(key, value);
  },
  async removeItem(key) {
    await EncryptedStorage.removeItem(key);
  },
  async clear() {
    await EncryptedStorage.clear();
  },
};
