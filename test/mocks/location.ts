// The native half of react-native-geolocation-service, so that tests run its real JavaScript.
// Import this before the library.
import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
} from 'react-native';

const idleReceiver = () => ({
  /** The running watch's options. */
  watch: null,
  /** As iOS words it, or `coarse` for Android's approximate location. */
  permission: 'granted',
  prompts: 0,
});

export const receiver = {
  ...idleReceiver(),
  reset: () => Object.assign(receiver, idleReceiver()),
  report: (accuracy, { age = 0, mocked = false } = {}) =>
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { latitude: 47.1, longitude: 9.5, accuracy, altitude: 455 },
      timestamp: Date.now() - age,
      mocked,
    }),
  fail: code => DeviceEventEmitter.emit('geolocationError', { code }),
};

async function prompt() {
  receiver.prompts += 1;
  if (receiver.permission instanceof Error) {
    throw receiver.permission;
  }
  return receiver.permission;
}

PermissionsAndroid.requestMultiple = async permissions => {
  const answer = await prompt();
  const isGranted = permission =>
    answer === 'granted' ||
    (answer === 'coarse' && permission.includes('COARSE'));
  return Object.fromEntries(
    permissions.map(name => [name, isGranted(name) ? 'granted' : 'denied']),
  );
};

NativeModules.RNFusedLocation = {
  requestAuthorization: prompt,
  startObserving(options) {
    receiver.watch = options;
  },
  stopObserving() {
    receiver.watch = null;
  },
  addListener() {},
  removeListeners() {},
};
