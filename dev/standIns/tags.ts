import type { ScanResult, TagReader } from '../../src/services/tags';
import { createListeners } from './listeners';

export type NfcState = 'on' | 'off' | 'unsupported';

export interface FakeTags extends TagReader {
  /** Answers the scan that is waiting, or else the next one. */
  hold(uid: string): void;
  /** Ends the scan that is waiting, or else the next one. */
  fail(status: 'timedOut' | 'failed' | 'cancelled'): void;
  setNfc(state: NfcState): void;
  isScanning(): boolean;
  /** Calls `listener` when a scan starts or stops waiting. */
  subscribe(listener: () => void): () => void;
  settingsOpened: number;
}

export function createFakeTags(): FakeTags {
  const { subscribe, notify } = createListeners();
  const waitingScans = new Set<(result: ScanResult) => void>();
  let nfc: NfcState = 'on';
  let nextResult: ScanResult | null = null;

  function answer(result: ScanResult): void {
    nextResult = waitingScans.size === 0 ? result : null;
    [...waitingScans].forEach(finish => finish(result));
  }

  const waitForTag = (signal: AbortSignal): Promise<ScanResult> =>
    new Promise(resolve => {
      function finish(result: ScanResult): void {
        waitingScans.delete(finish);
        resolve(result);
        notify();
      }
      signal.addEventListener('abort', () => finish({ status: 'cancelled' }));
      waitingScans.add(finish);
      notify();
    });

  const tags: FakeTags = {
    async scan(signal) {
      if (signal.aborted) {
        return { status: 'cancelled' };
      }
      if (nfc !== 'on') {
        return { status: nfc };
      }
      const result = nextResult;
      nextResult = null;
      return result ?? waitForTag(signal);
    },
    async openSettings() {
      tags.settingsOpened += 1;
    },
    hold: uid => answer({ status: 'read', uid }),
    fail: status => answer({ status }),
    setNfc(state) {
      nfc = state;
      if (state !== 'on' && tags.isScanning()) {
        answer({ status: state });
      }
    },
    isScanning: () => waitingScans.size > 0,
    subscribe,
    settingsOpened: 0,
  };
  return tags;
}
