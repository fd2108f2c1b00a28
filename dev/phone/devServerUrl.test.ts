import { NativeModules } from 'react-native';
import { devServerUrl } from './devServerUrl';

test.each([
  ['http://10.0.2.2:8081/dev/phone/index.bundle', 'http://10.0.2.2:3000'],
  ['file:///Doorpost.app/main.jsbundle', 'http://localhost:3000'],
])('a bundle from %s looks for the server at %s', (scriptURL, address) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });
  expect(devServerUrl()).toBe(address);
});
