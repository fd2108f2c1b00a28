import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { Services } from '../services';
import type { WorkStorage } from '../storage/workStorage';
import type { RootState } from './rootReducer';

export interface ThunkExtra {
  services: Services;
  client: ApiClient;
  work: WorkStorage;
}

export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
