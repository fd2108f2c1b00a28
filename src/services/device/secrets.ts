import { Platform, Settings } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../secrets';

const service = 'app.doorpost.session';

// iOS keeps the keychain when the app is deleted, but not its settings. Without this mark, a
// reinstalled app would open as its last user.
const WRITTEN_BY_THIS_INSTALL = 'hasKeychainItem';
const isIos = Platform.OS === 'ios';

export const deviceSecrets: SecretStore = {
  async read() {
    if (isIos && !Settings.get(WRITTEN_BY_THIS_INSTALL)) {
      return null;
    }
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async write(secret) {
    // No backup takes the item to another device, and reading it never prompts.
    const stored = await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the secret.');
    }
    if (isIos) {
      Settings.set({ [WRITTEN_BY_THIS_INSTALL]: true });
    }
  },
  async clear() {
    if (!(await resetGenericPassword({ service }))) {
      throw new Error('The keychain did not remove the secret.');
    }
  },
};
