import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../secrets';

const service = 'app.doorpost.session';

export const deviceSecrets: SecretStore = {
  async read() {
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
  },
  async clear() {
    if (!(await resetGenericPassword({ service }))) {
      throw new Error('The keychain did not remove the secret.');
    }
  },
};
