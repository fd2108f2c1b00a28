import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import type { WorkStorage } from '../storage/workStorage';
import { saveDraft } from './drafts/thunks';
import { itemStored } from './queue/slice';
import type { RootState } from './rootReducer';
import { workLoaded } from './session/slice';
import type { AppDispatch } from './thunk';

function changedRows<Row extends { id: string }>(
  before: Record<string, Row>,
  after: Record<string, Row>,
): Row[] {
  return before === after
    ? []
    : Object.values(after).filter(row => row !== before[row.id]);
}

const cameFromStorage = isAnyOf(workLoaded, itemStored);

/** Writes each draft and each queued item that an action changed, and nothing else. */
export function autosave(
  work: WorkStorage,
): Middleware<object, RootState, AppDispatch> {
  return store => next => action => {
    const before = store.getState();
    const result = next(action);
    if (cameFromStorage(action)) {
      return result;
    }
    const after = store.getState();
    for (const draft of changedRows(before.drafts.byId, after.drafts.byId)) {
      void store.dispatch(saveDraft(draft.id));
    }
    for (const item of changedRows(before.queue.items, after.queue.items)) {
      // Only the retry schedule changed. If this fails, the stored item is merely tried sooner.
      work.saveItem(item).catch(() => {});
    }
    return result;
  };
}
