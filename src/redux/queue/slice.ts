import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueItem } from '../../types/queue';
import { sessionEnded, workLoaded } from '../session/slice';
import { afterFailure, FRESH_DELIVERY, type FailedAttempt } from './backoff';

/** Shows the caretaker that a report has reached the office. */
export interface Receipt {
  id: string;
  facilityName: string;
  deliveredAt: number;
}

interface QueueState {
  items: Record<string, QueueItem>;
  receipts: Receipt[];
}

const RECEIPTS_SHOWN = 3;

const initialState: QueueState = { items: {}, receipts: [] };

const slice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** Only for an item that is in storage already. */
    itemStored(state, { payload: item }: PayloadAction<QueueItem>) {
      state.items[item.id] = item;
    },
    attemptFailed(
      state,
      { payload }: PayloadAction<FailedAttempt & { itemId: string }>,
    ) {
      const item = state.items[payload.itemId];
      if (item) {
        Object.assign(item, afterFailure(item, payload));
      }
    },
    retryTapped(state, { payload: itemIds }: PayloadAction<string[]>) {
      for (const item of Object.values(state.items)) {
        if (itemIds.includes(item.id)) {
          Object.assign(item, FRESH_DELIVERY);
        }
      }
    },
    itemDelivered(
      state,
      { payload: { item, at } }: PayloadAction<{ item: QueueItem; at: number }>,
    ) {
      delete state.items[item.id];
      if (item.kind === 'report') {
        const receipt = {
          id: item.id,
          facilityName: item.facilityName,
          deliveredAt: at,
        };
        const others = state.receipts.filter(({ id }) => id !== item.id);
        state.receipts = [receipt, ...others].slice(0, RECEIPTS_SHOWN);
      }
    },
    facilityWithdrawn(state, { payload: facilityId }: PayloadAction<string>) {
      delete state.items[facilityId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(workLoaded, (state, { payload }) => {
        for (const item of payload.items) {
          state.items[item.id] ??= item;
        }
      })
      .addCase(sessionEnded, () => initialState),
});

export const queueReducer = slice.reducer;
export const {
  itemStored,
  attemptFailed,
  retryTapped,
  itemDelivered,
  facilityWithdrawn,
} = slice.actions;
