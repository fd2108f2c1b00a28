import { upload } from '../api/upload';
import { selectIsOnline } from '../redux/connection/selectors';
import { isDue } from '../redux/queue/backoff';
import {
  selectQueueItems,
  selectSendableItems,
} from '../redux/queue/selectors';
import { attemptFailed, itemDelivered } from '../redux/queue/slice';
import { selectToken } from '../redux/session/selectors';
import type { AppStore } from '../redux/store';
import type { ThunkExtra } from '../redux/thunk';
import type { QueueItem } from '../types/queue';

export interface Sender {
  /** Sends what is due, one item at a time, and sets a timer for the rest. */
  sendDue(): void;
  /** Gives every queued item one try ahead of its schedule. */
  sendNow(): void;
  start(): void;
  stop(): void;
}

export function createSender(
  store: AppStore,
  { client, work, services: { clock } }: ThunkExtra,
  onDelivered: () => void,
): Sender {
  const hurriedIds = new Set<string>();
  let sending = false;
  let stopped = true;
  let cancelTimer = (): void => {};

  function sendableItems(): QueueItem[] {
    const state = store.getState();
    return !stopped && selectIsOnline(state) ? selectSendableItems(state) : [];
  }

  function nextItem(): QueueItem | undefined {
    return sendableItems().find(
      item => isDue(item, clock.now()) || hurriedIds.has(item.id),
    );
  }

  async function send(item: QueueItem): Promise<void> {
    const token = selectToken(store.getState());
    const early = !isDue(item, clock.now());
    hurriedIds.delete(item.id);

    const failure = await upload(client, item);

    // After a sign-out or a 401 the item stays in storage as it is, until its author is back.
    if (stopped || token !== selectToken(store.getState())) {
      return;
    }
    if (!failure) {
      store.dispatch(itemDelivered({ item, at: clock.now() }));
      // If this fails, the next launch sends the item again and the server ignores the replay.
      work.removeItem(item).catch(() => {});
      onDelivered();
    } else if (selectIsOnline(store.getState())) {
      store.dispatch(
        attemptFailed({ itemId: item.id, failure, early, at: clock.now() }),
      );
    }
  }

  async function sendDue(): Promise<void> {
    if (sending) {
      return;
    }
    sending = true;
    cancelTimer();
    for (let item = nextItem(); item; item = nextItem()) {
      await send(item);
    }
    sending = false;

    const attemptTimes = sendableItems().map(item => item.nextAttemptAt);
    if (attemptTimes.length > 0) {
      cancelTimer = clock.after(
        Math.min(...attemptTimes) - clock.now(),
        sendDue,
      );
    }
  }

  return {
    sendDue,
    sendNow() {
      selectQueueItems(store.getState()).forEach(item =>
        hurriedIds.add(item.id),
      );
      void sendDue();
    },
    start() {
      stopped = false;
    },
    stop() {
      stopped = true;
      cancelTimer();
    },
  };
}
