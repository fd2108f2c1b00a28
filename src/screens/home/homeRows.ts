import { createSelector } from '@reduxjs/toolkit';
import { selectDrafts } from '../../redux/drafts/selectors';
import { keepEqualResult } from '../../redux/keepEqualResult';
import { selectQueueItems, selectReceipts } from '../../redux/queue/selectors';
import type { Receipt } from '../../redux/queue/slice';
import type { QueueItem } from '../../types/queue';

export type HomeRow =
  | { type: 'draft'; id: string }
  | { type: 'unsent'; id: string; item: QueueItem }
  | { type: 'receipt'; id: string; receipt: Receipt };

// Ids alone, so that typing in the editor does not render Home behind it.
const selectDraftIds = createSelector(
  [selectDrafts],
  drafts => drafts.map(draft => draft.id),
  keepEqualResult,
);

export const selectHomeRows = createSelector(
  [selectDraftIds, selectQueueItems, selectReceipts],
  (draftIds, items, receipts): HomeRow[] => [
    ...draftIds.map(id => ({ type: 'draft' as const, id })),
    ...items
      .map(item => ({ type: 'unsent' as const, id: item.id, item }))
      .reverse(),
    ...receipts.map(receipt => ({
      type: 'receipt' as const,
      id: `receipt/${receipt.id}`,
      receipt,
    })),
  ],
);
