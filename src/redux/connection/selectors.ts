import type { ApiFailure } from '../../types/apiFailure';
import type { RootState } from '../rootReducer';

export const selectIsOnline = (state: RootState): boolean =>
  state.connection.online;

export const selectSyncFailure = (state: RootState): ApiFailure | null =>
  state.connection.syncFailure;
