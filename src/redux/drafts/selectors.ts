import { createSelector } from '@reduxjs/toolkit';
import type { Draft } from '../../types/draft';
import type { RootState } from '../rootReducer';

/** The most recently read first. */
export const selectDrafts = createSelector(
  [(state: RootState) => state.drafts.byId],
  byId =>
    Object.values(byId).sort(
      (a, b) => Date.parse(b.tagReadAt) - Date.parse(a.tagReadAt),
    ),
);

export const selectDraft = (
  state: RootState,
  draftId: string,
): Draft | undefined => state.drafts.byId[draftId];

export const selectDraftsAt = (state: RootState, facilityId: string): Draft[] =>
  selectDrafts(state).filter(draft => draft.facilityId === facilityId);

export const selectIsDraftUnsaved = (
  state: RootState,
  draftId: string,
): boolean => state.drafts.unsavedIds.includes(draftId);
