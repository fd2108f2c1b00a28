import { MINUTE, SECOND } from '@doorpost/domain';
import { Linking, Platform } from 'react-native';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcEvents,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';
import type { ScanFailure, ScanResult, TagReader } from '../tags';

const isAndroid = Platform.OS === 'android';

// iOS gives up after about this long. Android would wait for ever.
const SCAN_WAIT = MINUTE;
// Android opens its own tag viewer if the phone is still on the tag when we let go of the radio.
const TIME_TO_LIFT_PHONE = 3 * SECOND;

function requestTag(): Promise<unknown> {
  if (isAndroid) {
    return NfcManager.requestTechnology([NfcTech.NfcA, NfcTech.NfcV], {
      isReaderModeEnabled: true,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A +
        NfcAdapter.FLAG_READER_NFC_V +
        NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
    });
  }
  return NfcManager.requestTechnology(
    [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep],
    { alertMessage: 'Hold the top of your iPhone to the tag.' },
  );
}

function resultOf(tag: TagEvent | null): ScanResult {
  const bytes = tag?.id?.match(/[0-9A-F]{2}/g);
  if (!bytes) {
    return { status: 'failed' };
  }
  // Android reports an ISO 15693 UID backwards.
  if (tag?.techTypes?.includes('android.nfc.tech.NfcV')) {
    bytes.reverse();
  }
  return { status: 'read', uid: bytes.join('') };
}

function failureOf(error: unknown): ScanFailure {
  if (error instanceof NfcError.UserCancel) {
    return 'cancelled';
  }
  if (error instanceof NfcError.Timeout) {
    return 'timedOut';
  }
  if (error instanceof NfcError.RadioDisabled) {
    return 'off';
  }
  if (error instanceof NfcError.UnsupportedFeature) {
    return 'unsupported';
  }
  return 'failed';
}

async function prepareRadio(): Promise<'ready' | ScanFailure> {
  try {
    if (!(await NfcManager.isSupported())) {
      return 'unsupported';
    }
    await NfcManager.start();
    return (await NfcManager.isEnabled()) ? 'ready' : 'off';
  } catch (error) {
    return failureOf(error);
  }
}

async function readTag(): Promise<ScanResult> {
  try {
    await requestTag();
    return resultOf(await NfcManager.getTag({ readNdef: false }));
  } catch (error) {
    return { status: failureOf(error) };
  }
}

/** Gives the outcome of `reading`, unless an abort, the time limit or the NFC switch comes first. */
function unlessInterrupted(
  reading: Promise<ScanResult>,
  signal: AbortSignal,
): Promise<ScanResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => finish({ status: 'timedOut' }), SCAN_WAIT);
    function finish(result: ScanResult): void {
      clearTimeout(timer);
      resolve(result);
    }
    signal.addEventListener('abort', () => finish({ status: 'cancelled' }));
    NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
      if (state === 'off') {
        finish({ status: 'off' });
      }
    });
    void reading.then(finish);
  });
}

/** Hands over the result as soon as there is one, and resolves once the radio is free again. */
async function runSession(
  signal: AbortSignal,
  onResult: (result: ScanResult) => void,
): Promise<void> {
  const radio = await prepareRadio();
  if (signal.aborted) {
    return onResult({ status: 'cancelled' });
  }
  if (radio !== 'ready') {
    return onResult({ status: radio });
  }

  let requestOpen = true;
  const reading = readTag().finally(() => {
    requestOpen = false;
  });
  const result = await unlessInterrupted(reading, signal);
  onResult(result);

  const delayMsAndroid = result.status === 'read' ? TIME_TO_LIFT_PHONE : 0;
  // Android places a request in several steps, and misses a cancel that comes between them.
  do {
    await NfcManager.cancelTechnologyRequest({ delayMsAndroid });
  } while (isAndroid && requestOpen);
}

export function createDeviceTags(): TagReader {
  // A session that starts while the one before it is still closing never sees a tag.
  let radioFree = Promise.resolve();

  return {
    scan: signal =>
      new Promise(resolve => {
        radioFree = radioFree.then(() => runSession(signal, resolve));
      }),
    async openSettings() {
      const opened = isAndroid && (await NfcManager.goToNfcSetting());
      if (!opened) {
        await Linking.openSettings();
      }
    },
  };
}
