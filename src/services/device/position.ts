import { Linking, Platform } from 'react-native';
import type { PositionFailure, PositionService } from '../position';
import { requestPositionPermission } from './positionPermission';
import { watchForFix } from './positionWatch';

// iOS lets an app open only its own page of the settings.
const ANDROID_SETTINGS: Partial<Record<PositionFailure, string>> = {
  off: 'android.settings.LOCATION_SOURCE_SETTINGS',
  mocked: 'android.settings.APPLICATION_DEVELOPMENT_SETTINGS',
};

export const devicePosition: PositionService = {
  async capture(options = {}) {
    const permission = await requestPositionPermission();
    if (options.signal?.aborted) {
      return { status: 'cancelled', fix: null };
    }
    if (permission !== 'granted') {
      return { status: permission, fix: null };
    }
    return watchForFix(options);
  },
  openSettings(failure) {
    const page = Platform.OS === 'android' && ANDROID_SETTINGS[failure];
    return page ? Linking.sendIntent(page) : Linking.openSettings();
  },
};
