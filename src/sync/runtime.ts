import type { AxiosInstance } from 'axios';
import { createApiClient, type ApiClient } from '../api/client';
import { serverApi } from '../api/serverApi';
import { selectToken } from '../redux/session/selectors';
import { expireSession, resumeSession } from '../redux/session/thunks';
import { createStore, loadCache, type AppStore } from '../redux/store';
import type { Services } from '../services';
import { createWorkStorage } from '../storage/workStorage';
import { createPull, type Pull } from './pull';
import {
  createCallBilling,
  watchPurchase,
  type CallBilling,
} from './purchaseCheck';
import { createSender } from './sender';
import { watchTriggers } from './triggers';

/** The app without its screens. It lives outside React, so the queue is sent whatever is shown. */
export interface Runtime {
  store: AppStore;
  services: Services;
  client: ApiClient;
  pull: Pull;
  callBilling: CallBilling;
  /** Resolves once the cache, the session and its stored work are loaded. */
  start(): Promise<void>;
  stop(): void;
}

export function createRuntime(
  services: Services,
  http: AxiosInstance,
): Runtime {
  const client = createApiClient({
    http,
    currentToken: () => selectToken(store.getState()),
    isOnline: () => services.network.status().connected,
    onFailure({ status }) {
      if (status === 401) {
        store.dispatch(expireSession());
      } else if (status === 402) {
        // The subscription has lapsed. A sync brings that news, and with it the paywall.
        void pull();
      }
    },
  });
  const extra = { services, client, work: createWorkStorage(services.storage) };
  const store: AppStore = createStore(extra);
  const pull = createPull(store, extra);
  const sender = createSender(store, extra, () => {
    void pull();
    store.dispatch(serverApi.util.invalidateTags(['Reports']));
  });
  const callBilling = createCallBilling(store, extra, pull);
  let watchers: (() => void)[] = [];

  return {
    store,
    services,
    client,
    pull,
    callBilling,
    async start() {
      sender.start();
      watchers = [
        watchTriggers(store, services, sender, pull),
        watchPurchase(store, services.clock, callBilling),
      ];
      await loadCache(store);
      await store.dispatch(resumeSession());
    },
    stop() {
      watchers.forEach(stop => stop());
      sender.stop();
      store.dispatch(serverApi.util.resetApiState());
    },
  };
}
