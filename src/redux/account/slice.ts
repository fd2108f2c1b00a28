import type { Organization, User } from '@doorpost/domain';
import { createReducer } from '@reduxjs/toolkit';
import { syncSucceeded } from '../connection/slice';
import { sessionEnded, sessionStarted } from '../session/slice';

interface AccountState {
  user: User | null;
  organization: Organization | null;
  /** By this phone's clock, which is the only one there is while offline. */
  syncedAt: number;
}

const initialState: AccountState = {
  user: null,
  organization: null,
  syncedAt: 0,
};

export const accountReducer = createReducer(initialState, builder =>
  builder
    .addCase(syncSucceeded, (_state, { payload: { changes, at } }) => ({
      user: changes.user,
      organization: changes.organization,
      syncedAt: at,
    }))
    // A kill during sign-out can leave the last user's cache behind.
    .addCase(sessionStarted, (state, { payload }) =>
      state.user?.id === payload.userId ? state : initialState,
    )
    .addCase(sessionEnded, () => initialState),
);
