import { existsSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { inProject, readXml, runReactNative } from './project';

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-picker/picker',
  'react-native-geolocation-service',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-iap',
  'react-native-keychain',
  'react-native-nfc-manager',
  'react-native-nitro-modules',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-view-shot',
];

let libraries;
beforeAll(async () => {
  const { dependencies } = JSON.parse(await runReactNative(['config']));
  libraries = Object.values(dependencies);
});

/** From our manifest and those in node_modules. Libraries that Gradle downloads are not seen. */
function mergedPermissions() {
  const requests = [
    'android/app',
    ...libraries.map(({ platforms }) => platforms.android.sourceDir),
  ]
    .map(folder => inProject(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(path => readXml(path).manifest['uses-permission'] ?? []);
  const removed = requests
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  return new Set(
    requests.map(({ name }) => name).filter(name => !removed.includes(name)),
  );
}

test.each(['android', 'ios'])(
  'every native library, and no other, is linked on %s',
  platform => {
    const linked = libraries.filter(({ platforms }) => platforms[platform]);
    expect(linked.map(({ name }) => name).sort()).toEqual(NATIVE_LIBRARIES);
  },
);

test('with its libraries, the Android app asks only for permissions that it uses', () => {
  expect(mergedPermissions()).toEqual(
    new Set([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.NFC',
      'android.permission.VIBRATE',
    ]),
  );
});
