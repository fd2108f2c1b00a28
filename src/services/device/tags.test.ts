import { Linking, Platform } from 'react-native';
import { radio } from '../../../test/mocks/nfc';
import { describeOn } from '../../../test/mocks/platform';
import { createDeviceTags } from './tags';

const NTAG = { id: '04A2B3C4D5E680' };
const READ = { status: 'read', uid: NTAG.id };

let tags;

beforeEach(() => {
  jest.useFakeTimers();
  radio.reset();
  tags = createDeviceTags();
});
afterEach(() => jest.clearAllTimers());

const pass = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

async function aScan({ runningFor = 100 } = {}) {
  const controller = new AbortController();
  const scan = { result: 'waiting', abort: () => controller.abort() };
  void tags.scan(controller.signal).then(result => (scan.result = result));
  await pass(runningFor);
  return scan;
}

async function resultAfter(event) {
  const scan = await aScan();
  event(scan);
  await pass(100);
  return scan.result;
}

test('a tag gives its UID at once', async () => {
  expect(await resultAfter(() => radio.touch(NTAG))).toEqual(READ);
});

test('the radio is checked, started, read and released, in that order', async () => {
  await resultAfter(() => radio.touch(NTAG));
  await pass(5000);
  expect(radio.calls.join(' ')).toMatch(
    Platform.select({
      ios: /^isSupported start requestTechnology getTag cancelTechnologyRequest$/,
      android:
        /^isSupported start isEnabled .* requestTechnology getTag cancelTechnologyRequest unregisterTagEvent$/,
    }),
  );
});

test('a device without NFC is unsupported', async () => {
  radio.supported = false;
  expect((await aScan()).result).toEqual({ status: 'unsupported' });
});

test.each([null, {}, { id: '' }])(
  'the tag %j has no UID and fails',
  async tag => {
    expect(await resultAfter(() => radio.touch(tag))).toEqual({
      status: 'failed',
    });
  },
);

test.each(['isSupported', 'start', 'requestTechnology', 'getTag'])(
  'an error in %s fails the scan',
  async call => {
    radio.brokenCall = call;
    expect(await resultAfter(() => radio.touch(NTAG))).toEqual({
      status: 'failed',
    });
  },
);

test('a scan times out after a minute', async () => {
  const scan = await aScan({ runningFor: 59_000 });
  expect(scan.result).toBe('waiting');
  await pass(2000);
  expect(scan.result).toEqual({ status: 'timedOut' });
});

test('aborting cancels the scan', async () => {
  expect(await resultAfter(scan => scan.abort())).toEqual({
    status: 'cancelled',
  });
});

test.each([0, 1, 2, 3, 4, 5, 6, 100])(
  'an abort after %i ms leaves the radio free',
  async runningFor => {
    (await aScan({ runningFor })).abort();
    await pass(100);
    expect(radio).toMatchObject({ listening: false, request: null });
  },
);

test('a scan that starts right after a read still sees its tag', async () => {
  await resultAfter(() => radio.touch(NTAG));
  const second = await aScan({ runningFor: 5000 });
  radio.touch(NTAG);
  await pass(100);
  expect(second.result).toEqual(READ);
});

describeOn('android', () => {
  test('reader mode polls for types A and V, formatted or not', async () => {
    await aScan();
    expect(radio.request).toMatchObject({
      techs: ['NfcA', 'NfcV'],
      options: { isReaderModeEnabled: true, readerModeFlags: 0x89 },
    });
  });

  test('an ISO 15693 UID is turned round to match iOS', async () => {
    const tag = {
      id: 'AD3C117E000104E0',
      techTypes: ['android.nfc.tech.NfcV'],
    };
    const { uid } = await resultAfter(() => radio.touch(tag));
    expect(uid).toBe('E00401007E113CAD');
  });

  test('a tag that is seen but not connected to is still read', async () => {
    expect(
      await resultAfter(() => radio.touch(NTAG, { connects: false })),
    ).toEqual(READ);
  });

  test('a scan with NFC switched off says so', async () => {
    radio.enabled = false;
    expect((await aScan()).result).toEqual({ status: 'off' });
  });

  test('switching NFC off ends a waiting scan', async () => {
    expect(await resultAfter(radio.switchOff)).toEqual({ status: 'off' });
  });

  test('the settings link opens the NFC page', async () => {
    await Promise.all([tags.openSettings(), pass(100)]);
    expect(radio.calls).toEqual(['goToNfcSetting']);
  });
});

describeOn('ios', () => {
  test('the session takes MIFARE, ISO 15693 and ISO 7816 tags', async () => {
    await aScan();
    expect(radio.request.techs).toEqual(['mifare', 'iso15693', 'IsoDep']);
  });

  test('an ISO 15693 UID keeps its order', async () => {
    const tag = { id: 'E00401007E113CAD', tech: 'iso15693' };
    const { uid } = await resultAfter(() => radio.touch(tag));
    expect(uid).toBe('E00401007E113CAD');
  });

  test.each([
    [200, 'cancelled'],
    [201, 'timedOut'],
    [6, 'off'],
    [1, 'unsupported'],
    [2, 'failed'],
    [100, 'failed'],
    [202, 'failed'],
    [203, 'failed'],
  ])('Core NFC’s error %i counts as %s', async (code, status) => {
    expect(await resultAfter(() => radio.endSession(code))).toEqual({ status });
  });

  test('the settings link opens the app’s page', async () => {
    await tags.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
