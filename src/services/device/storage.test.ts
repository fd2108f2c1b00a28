import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deviceStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('values go to the database that installed phones already have', async () => {
  await deviceStorage.setItem('report', 'signed');
  expect(await createAsyncStorage('doorpost').getItem('report')).toBe('signed');
});

test('a removed value is no longer listed', async () => {
  await deviceStorage.setItem('draft', 'half done');
  await deviceStorage.removeItem('draft');
  expect(await deviceStorage.getAllKeys()).not.toContain('draft');
});
