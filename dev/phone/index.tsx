// The entry of debug builds: the real device, but the fake store and the development server.
import 'react-native-get-random-values';
import type { FC } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { version } from '../../package.json';
import { App } from '../../src/App';
import type { BuildSettings, Services } from '../../src/services';
import { createDeviceServices } from '../../src/services/device';
import { createFakeBilling } from '../standIns/billing';
import { devServerUrl } from './devServerUrl';
import { createTagSimulator } from './tagSimulator';
import { TagChooser } from './TagChooser';

const settings: BuildSettings = {
  serverUrl: devServerUrl(),
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  version,
};

const device = createDeviceServices({
  serverUrl: settings.serverUrl,
  productId: 'unused',
});
const simulator = createTagSimulator(device);

const services: Services = {
  ...device,
  billing: createFakeBilling(),
  position: simulator.position,
  tags: simulator.tags,
};

const DebugDoorpost: FC = () => (
  <>
    <App services={services} settings={settings} />
    <TagChooser simulator={simulator} />
  </>
);

AppRegistry.registerComponent(name, () => DebugDoorpost);
