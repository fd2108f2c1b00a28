import type { ForegroundMonitor } from '../../src/services/foreground';
import { createListeners } from './listeners';

export interface FakeForeground extends ForegroundMonitor {
  setActive(active: boolean): void;
}

export function createFakeForeground(): FakeForeground {
  const { subscribe, notify } = createListeners();
  let active = true;
  return {
    isActive: () => active,
    subscribe,
    setActive(next) {
      active = next;
      notify();
    },
  };
}
