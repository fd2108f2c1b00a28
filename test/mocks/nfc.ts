// The native half of react-native-nfc-manager, so that tests run its real JavaScript.
// Import this before the library.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

const idleRadio = () => ({
  supported: true,
  enabled: true,
  /** Android's reader mode, or the sheet on iOS. */
  listening: false,
  /** Lasts until it is cancelled, even once a tag has answered it. */
  request: null,
  tag: null,
  calls: [],
  brokenCall: null,
});

export const radio = {
  ...idleRadio(),
  reset: () => Object.assign(radio, idleRadio()),
  touch(tag, { connects = true } = {}) {
    radio.tag = tag;
    if (radio.listening) {
      radio.request?.answer(null, connects ? radio.request.techs[0] : null);
    }
  },
  /** iOS ends the session with one of Core NFC's error codes. */
  endSession(code) {
    radio.request?.answer(`NFCError:${code}`);
    Object.assign(radio, { request: null, listening: false });
  },
  switchOff: () =>
    DeviceEventEmitter.emit('NfcManagerStateChanged', { state: 'off' }),
};

const methods = {
  isSupported: (_tech, done) => done(null, radio.supported),
  start: done => done(radio.supported ? null : 'no nfc support'),
  isEnabled: done => done(null, radio.enabled),
  hasTagEventRegistration: done => done(null, radio.listening),
  registerTagEvent(_options, done) {
    radio.listening = true;
    done();
  },
  unregisterTagEvent(done) {
    radio.listening = false;
    done();
  },
  requestTechnology(techs, options, answer) {
    if (radio.request) {
      return answer('You can only issue one request at a time');
    }
    radio.request = { techs, options, answer };
    radio.listening ||= !isAndroid;
  },
  goToNfcSetting: done => done(null, true),
  getTag: (_readNdef, done) => done(null, radio.tag),
  cancelTechnologyRequest(done) {
    if (isAndroid) {
      radio.request?.answer('cancelled');
      radio.request = null;
    } else {
      radio.endSession(200);
    }
    done();
  },
};

// Calls reach the native side in order, a millisecond later.
const overTheBridge =
  name =>
  (...args) =>
    setTimeout(() => {
      radio.calls.push(name);
      if (name === radio.brokenCall) {
        args.at(-1)('fail to get current activity');
      } else {
        methods[name](...args);
      }
    }, 1);

NativeModules.NfcManager = {
  ...Object.fromEntries(
    Object.keys(methods).map(name => [name, overTheBridge(name)]),
  ),
  addListener() {},
  removeListeners() {},
};
