import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { DayPicker } from './dayPicker';
import type { FileService } from './files';
import type { ForegroundMonitor } from './foreground';
import type { NetworkMonitor } from './network';
import type { PositionService } from './position';
import type { SecretStore } from './secrets';
import type { SignatureCapture } from './signatureCapture';
import type { KeyValueStorage } from './storage';
import type { TagReader } from './tags';

/** Everything that the app needs from the device. An entry file hands it to <App>. */
export interface Services {
  billing: BillingService;
  clock: Clock;
  DayPicker: DayPicker;
  files: FileService;
  foreground: ForegroundMonitor;
  network: NetworkMonitor;
  position: PositionService;
  secrets: SecretStore;
  signatureCapture: SignatureCapture;
  storage: KeyValueStorage;
  tags: TagReader;
}

/** Fixed when the app is built. */
export interface BuildSettings {
  serverUrl: string;
  termsUrl: string;
  privacyUrl: string;
  version: string;
}
