import { SECOND } from '@doorpost/domain';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import type { ForegroundMonitor } from '../foreground';
import type { NetworkMonitor, NetworkStatus } from '../network';

const OFFLINE_CHECK_INTERVAL = 15 * SECOND;

function answers(healthUrl: string): Promise<boolean> {
  return axios.head(healthUrl, { timeout: OFFLINE_CHECK_INTERVAL }).then(
    response => response.status === 204,
    () => false,
  );
}

/** Call it once: configuring NetInfo again drops its listeners. */
export function createDeviceNetwork(
  serverUrl: string,
  foreground: ForegroundMonitor,
): NetworkMonitor {
  const healthUrl = `${serverUrl}/health`;
  const listeners = new Set<() => void>();
  let status: NetworkStatus = { connected: true, reachable: false };

  function publish(next: NetworkStatus): void {
    if (
      next.connected !== status.connected ||
      next.reachable !== status.reachable
    ) {
      status = next;
      listeners.forEach(listener => listener());
    }
  }

  // NetInfo can miss a reconnection in the background, and even `refresh` then
  // repeats the last event that it saw. An answer from our server overrules it.
  async function doubtOffline(): Promise<void> {
    const inDoubt = !status.connected && foreground.isActive();
    if (inDoubt && (await answers(healthUrl))) {
      publish({ connected: true, reachable: true });
    }
  }

  NetInfo.configure({
    reachabilityUrl: healthUrl,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    publish({
      connected: isConnected !== false,
      reachable: isInternetReachable === true,
    }),
  );
  foreground.subscribe(() => {
    if (foreground.isActive()) {
      void NetInfo.refresh().then(doubtOffline);
    }
  });
  setInterval(doubtOffline, OFFLINE_CHECK_INTERVAL);

  return {
    status: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
