import { createSelector } from '@reduxjs/toolkit';
import type { QueuedReport, QueueItem } from '../../types/queue';
import type { RootState } from '../rootReducer';
import { findBlockers } from './order';
import type { Receipt } from './slice';

/** Queued and failed items, oldest first. */
export const selectQueueItems = createSelector(
  [(state: RootState) => state.queue.items],
  items => Object.values(items).sort((a, b) => a.queuedAt - b.queuedAt),
);

export const selectQueueItem = (
  state: RootState,
  itemId: string,
): QueueItem | undefined => state.queue.items[itemId];

export const selectUnsentCount = (state: RootState): number =>
  selectQueueItems(state).length;

export const selectReceipts = (state: RootState): Receipt[] =>
  state.queue.receipts;

export const selectBlockers = createSelector([selectQueueItems], findBlockers);

/** Items that wait for nothing but their time. */
export const selectSendableItems = createSelector(
  [selectQueueItems, selectBlockers],
  (items, blockers) =>
    items.filter(item => item.status === 'queued' && !blockers.has(item.id)),
);

export const selectQueuedReportsAt = createSelector(
  [selectQueueItems, (_state: RootState, facilityId: string) => facilityId],
  (items, facilityId): QueuedReport[] =>
    items
      .filter(item => item.kind === 'report')
      .filter(item => item.report.facilityId === facilityId),
);
