import type { SyncChanges } from '@doorpost/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../types/apiFailure';
import { sessionStarted } from '../session/slice';

interface ConnectionState {
  online: boolean;
  syncFailure: ApiFailure | null;
}

interface SyncResult {
  changes: SyncChanges;
  at: number;
  /** Items that the server had acknowledged before this sync began, and so are part of it. */
  coveredItemIds: string[];
}

const initialState: ConnectionState = { online: true, syncFailure: null };

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    syncSucceeded(state, _action: PayloadAction<SyncResult>) {
      state.syncFailure = null;
    },
    syncFailed(state, { payload }: PayloadAction<ApiFailure>) {
      state.syncFailure = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, state => {
      state.syncFailure = null;
    }),
});

export const connectionReducer = slice.reducer;
export const { onlineChanged, syncSucceeded, syncFailed } = slice.actions;
