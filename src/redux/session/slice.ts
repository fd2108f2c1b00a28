import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Credentials } from '../../storage/credentials';
import type { StoredWork } from '../../storage/workStorage';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn';
  credentials: Credentials | null;
  /** The server ended the last session, not the user. */
  expired: boolean;
  hasUnreadableWork: boolean;
}

const initialState: SessionState = {
  phase: 'starting',
  credentials: null,
  expired: false,
  hasUnreadableWork: false,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<Credentials>,
    ): SessionState => ({
      ...initialState,
      credentials: payload,
    }),
    workLoaded(state, { payload }: PayloadAction<StoredWork>) {
      state.phase = 'signedIn';
      state.hasUnreadableWork = !payload.complete;
    },
    sessionEnded: (
      _state,
      { payload }: PayloadAction<{ expired: boolean }>,
    ): SessionState => ({
      ...initialState,
      phase: 'signedOut',
      expired: payload.expired,
    }),
  },
});

export const sessionReducer = slice.reducer;
export const { sessionStarted, workLoaded, sessionEnded } = slice.actions;
