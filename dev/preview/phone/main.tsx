import { App } from '../../../src/App';
import type { Services } from '../../../src/services';
import { createStandIns, type StandIns } from '../../standIns';
import { createFakeFiles } from '../../standIns/files';
import { createFakeSecrets } from '../../standIns/secrets';
import { settingsFor } from '../../standIns/settings';
import { createFakeStorage } from '../../standIns/storage';
import { mount } from '../mount';
import { changeWorld } from '../world';
import { browserDisk, KEYCHAIN_PREFIX, STORAGE_PREFIX } from './browserDisk';
import { canvasCapture, DateField, saveAsDownload } from './browserServices';
import { followWorld } from './followWorld';
import { SystemBars } from './SystemBars';

declare global {
  interface Window {
    /** For browser tests and screenshots, which play the world without the panel. */
    changeWorld: typeof changeWorld;
  }
}
window.changeWorld = changeWorld;

const standIns: StandIns = {
  ...createStandIns(),
  files: createFakeFiles(saveAsDownload),
  secrets: createFakeSecrets(browserDisk(KEYCHAIN_PREFIX)),
  storage: createFakeStorage(browserDisk(STORAGE_PREFIX)),
};
followWorld(standIns);

const { billing } = standIns;
const services: Services = {
  ...standIns,
  billing: {
    ...billing,
    purchase: buyer =>
      billing
        .purchase(buyer)
        .finally(() => changeWorld({ store: billing.state() })),
  },
  DayPicker: DateField,
  signatureCapture: canvasCapture,
};

const settings = settingsFor(`${window.location.origin}/api`);

mount(
  <>
    <App services={services} settings={settings} />
    <SystemBars />
  </>,
);
