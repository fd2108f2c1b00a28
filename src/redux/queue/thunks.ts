import type {
  Delivery,
  QueuedFacility,
  QueuedReport,
  QueueItem,
} from '../../types/queue';
import { selectUserId } from '../session/selectors';
import type { Thunk } from '../thunk';
import { FRESH_DELIVERY } from './backoff';
import { selectQueueItems } from './selectors';
import { itemStored } from './slice';

/** Storage first: an item joins the queue only once it is really written. Rejects otherwise. */
export const storeItem =
  (item: QueueItem): Thunk<Promise<void>> =>
  async (dispatch, getState, { work }) => {
    await work.saveItem(item);
    // The phone may have changed hands during the write.
    if (selectUserId(getState()) === item.userId) {
      dispatch(itemStored(item));
    }
  };

type Unqueued<Item> = Omit<Item, keyof Delivery | 'queuedAt'>;

export const enqueue =
  (
    item: Unqueued<QueuedReport> | Unqueued<QueuedFacility>,
  ): Thunk<Promise<void>> =>
  (dispatch, getState, { services }) => {
    const lastQueuedAt = selectQueueItems(getState()).at(-1)?.queuedAt ?? 0;
    const queuedAt = Math.max(services.clock.now(), lastQueuedAt + 1);
    return dispatch(storeItem({ ...item, ...FRESH_DELIVERY, queuedAt }));
  };
