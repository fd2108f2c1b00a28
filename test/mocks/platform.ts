import { Platform } from 'react-native';

/** Every adapter's tests run once as each platform. These run as one of them only. */
export function describeOn(platform, tests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, tests);
  }
}
