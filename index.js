// uuid needs this before anything else loads.
import 'react-native-get-random-values';
import {
  APP_VERSION,
  PRIVACY_URL,
  SERVER_URL,
  SUBSCRIPTION_PRODUCT_ID,
  TERMS_URL,
} from '@env';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device';

const settings = {
  serverUrl: SERVER_URL,
  termsUrl: TERMS_URL,
  privacyUrl: PRIVACY_URL,
  version: APP_VERSION,
};

const services = createDeviceServices({
  serverUrl: SERVER_URL,
  productId: SUBSCRIPTION_PRODUCT_ID,
});

function Doorpost() {
  return <App services={services} settings={settings} />;
}

AppRegistry.registerComponent(name, () => Doorpost);
