import type { Services } from '../../src/services';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeClock, type FakeClock } from './clock';
import { FakeDayPicker } from './DayPicker';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeForeground, type FakeForeground } from './foreground';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePosition, type FakePosition } from './position';
import { createFakeSecrets, type FakeSecrets } from './secrets';
import {
  createFakeSignatureCapture,
  type FakeSignatureCapture,
} from './signatureCapture';
import { createFakeStorage, type FakeStorage } from './storage';
import { createFakeTags, type FakeTags } from './tags';

export interface StandIns extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  files: FakeFiles;
  foreground: FakeForeground;
  network: FakeNetwork;
  position: FakePosition;
  secrets: FakeSecrets;
  signatureCapture: FakeSignatureCapture;
  storage: FakeStorage;
  tags: FakeTags;
}

/** A new phone: online, with NFC on, no position yet and nothing stored. */
export function createStandIns(): StandIns {
  const clock = createFakeClock();
  return {
    billing: createFakeBilling(),
    clock,
    DayPicker: FakeDayPicker,
    files: createFakeFiles(),
    foreground: createFakeForeground(),
    network: createFakeNetwork(),
    position: createFakePosition(clock),
    secrets: createFakeSecrets(),
    signatureCapture: createFakeSignatureCapture(),
    storage: createFakeStorage(),
    tags: createFakeTags(),
  };
}
