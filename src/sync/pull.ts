import { MINUTE, type SyncChanges } from '@doorpost/domain';
import { NO_ANSWER } from '../api/failures';
import { syncFailed, syncSucceeded } from '../redux/connection/slice';
import { selectToken } from '../redux/session/selectors';
import type { AppStore } from '../redux/store';
import type { ThunkExtra } from '../redux/thunk';

/** Resolves after a sync that began after the call, whether or not that sync succeeded. */
export type Pull = () => Promise<void>;

// A large organization's first sync is a long download on a weak signal.
const SYNC_TIMEOUT = MINUTE;

export function createPull(
  store: AppStore,
  { client, services: { clock } }: ThunkExtra,
): Pull {
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  async function pullOnce(): Promise<void> {
    const token = selectToken(store.getState());
    if (!token) {
      return;
    }
    const { cursor, delivered } = store.getState().catalog;
    const { data: changes, error } = await client.request<SyncChanges>({
      url: '/sync',
      params: { since: cursor },
      timeout: SYNC_TIMEOUT,
    });
    if (token !== selectToken(store.getState())) {
      return;
    }
    if (changes?.cursor) {
      const coveredItemIds = delivered.map(change => change.itemId);
      store.dispatch(
        syncSucceeded({ changes, coveredItemIds, at: clock.now() }),
      );
    } else {
      store.dispatch(syncFailed(error ?? NO_ANSWER));
    }
  }

  // One sync at a time, so that cursors are applied in order. Callers meanwhile share the next.
  return () => {
    waiting ??= running.then(() => {
      waiting = null;
      running = pullOnce();
      return running;
    });
    return waiting;
  };
}
