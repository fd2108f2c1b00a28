import { ENTITLEMENT_RECHECK } from '@doorpost/domain';
import { serverApi } from '../api/serverApi';
import { onlineChanged } from '../redux/connection/slice';
import { selectQueueItems } from '../redux/queue/selectors';
import { selectToken } from '../redux/session/selectors';
import type { AppStore } from '../redux/store';
import type { Services } from '../services';
import type { NetworkMonitor } from '../services/network';
import type { Pull } from './pull';
import type { Sender } from './sender';
import { every, onChange, type Stop } from './watch';

function onReconnect(network: NetworkMonitor, react: () => void): Stop {
  let last = network.status();
  return network.subscribe(() => {
    const current = network.status();
    const improved =
      (current.connected && !last.connected) ||
      (current.reachable && !last.reachable);
    last = current;
    if (improved) {
      react();
    }
  });
}

/** Everything that starts a sync or a send, apart from an upload and the user. */
export function watchTriggers(
  store: AppStore,
  { network, foreground, clock }: Services,
  sender: Sender,
  pull: Pull,
): Stop {
  const mirrorNetwork = (): void => {
    store.dispatch(onlineChanged(network.status().connected));
  };
  mirrorNetwork();

  const stops = [
    network.subscribe(mirrorNetwork),
    onChange(store, selectToken, pull),
    onChange(store, selectQueueItems, sender.sendDue),
    onReconnect(network, () => {
      sender.sendNow();
      void pull();
      store.dispatch(serverApi.internalActions.onOnline());
    }),
    foreground.subscribe(() => {
      if (foreground.isActive()) {
        // Timers stand still in the background.
        sender.sendDue();
        void pull();
      }
    }),
    // A sync brings the entitlement.
    every(clock, ENTITLEMENT_RECHECK, pull),
  ];
  return () => stops.forEach(stop => stop());
}
