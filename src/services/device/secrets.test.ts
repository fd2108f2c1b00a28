import { Platform, Settings } from 'react-native';
import * as keychain from 'react-native-keychain';
import { deviceSecrets } from './secrets';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no authentication' },
    getGenericPassword: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => {
      items.delete(service);
      return true;
    }),
  };
});

jest.mock('react-native/Libraries/Settings/Settings', () => {
  const values = {};
  return {
    default: {
      get: key => values[key],
      set: change => Object.assign(values, change),
    },
  };
});

if (Platform.OS === 'ios') {
  test('an item that a deleted install left behind is not read', async () => {
    await deviceSecrets.write('token');
    Settings.set({ hasKeychainItem: undefined });
    expect(await deviceSecrets.read()).toBeNull();
  });
}

test('a secret is read back', async () => {
  await deviceSecrets.write('token');
  expect(await deviceSecrets.read()).toBe('token');
});

test('a cleared keychain reads as null', async () => {
  await deviceSecrets.write('token');
  await deviceSecrets.clear();
  expect(await deviceSecrets.read()).toBeNull();
});

test('the item stays on this device and never prompts', async () => {
  await deviceSecrets.write('token');
  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token',
    {
      service: 'app.doorpost.session',
      accessible: 'this device only',
      storage: 'no authentication',
    },
  );
});

test('a keychain that cannot be read is not taken for an empty one', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));
  await expect(deviceSecrets.read()).rejects.toThrow('locked');
});

test('a write that the keychain declines is an error', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(deviceSecrets.write('token')).rejects.toThrow('did not store');
});

test('a removal that the keychain declines is an error', async () => {
  keychain.resetGenericPassword.mockResolvedValueOnce(false);
  await expect(deviceSecrets.clear()).rejects.toThrow('did not remove');
});
