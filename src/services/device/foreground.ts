import { AppState } from 'react-native';
import type { ForegroundMonitor } from '../foreground';

// iOS is `inactive` behind its NFC sheet and permission prompts, where the user has not left.
const isActive = (): boolean => AppState.currentState !== 'background';

export const deviceForeground: ForegroundMonitor = {
  isActive,
  subscribe(listener) {
    let wasActive = isActive();
    const subscription = AppState.addEventListener('change', () => {
      if (isActive() !== wasActive) {
        wasActive = isActive();
        listener();
      }
    });
    return () => subscription.remove();
  },
};
