import type { NetworkMonitor, NetworkStatus } from '../../src/services/network';
import { createListeners } from './listeners';

/** What the phone knows of its connection. It does not stop a request by itself. */
export interface FakeNetwork extends NetworkMonitor {
  setStatus(status: NetworkStatus): void;
  setOnline(online: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { subscribe, notify } = createListeners();
  let status: NetworkStatus = { connected: true, reachable: true };

  function setStatus(next: NetworkStatus): void {
    status = next;
    notify();
  }

  return {
    status: () => status,
    subscribe,
    setStatus,
    setOnline: online => setStatus({ connected: online, reachable: online }),
  };
}
