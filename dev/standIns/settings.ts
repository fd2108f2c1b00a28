import { version } from '../../package.json';
import type { BuildSettings } from '../../src/services';

export function settingsFor(serverUrl: string): BuildSettings {
  return {
    serverUrl,
    termsUrl: 'https://doorpost.example/terms',
    privacyUrl: 'https://doorpost.example/privacy',
    version,
  };
}
