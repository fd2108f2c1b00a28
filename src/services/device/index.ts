import type { Services } from '..';
import { createDeviceBilling } from './billing';
import { deviceClock } from './clock';
import { DeviceDayPicker } from './DayPicker';
import { deviceFiles } from './files';
import { deviceForeground } from './foreground';
import { createDeviceNetwork } from './network';
import { devicePosition } from './position';
import { deviceSecrets } from './secrets';
import { deviceSignatureCapture } from './signatureCapture';
import { deviceStorage } from './storage';
import { createDeviceTags } from './tags';

interface DeviceSettings {
  serverUrl: string;
  /** The subscription's id in both stores. */
  productId: string;
}

/** An entry file calls this once. The services live as long as the process. */
export function createDeviceServices({
  serverUrl,
  productId,
}: DeviceSettings): Services {
  return {
    billing: createDeviceBilling(productId),
    clock: deviceClock,
    DayPicker: DeviceDayPicker,
    files: deviceFiles,
    foreground: deviceForeground,
    network: createDeviceNetwork(serverUrl, deviceForeground),
    position: devicePosition,
    secrets: deviceSecrets,
    signatureCapture: deviceSignatureCapture,
    storage: deviceStorage,
    tags: createDeviceTags(),
  };
}
