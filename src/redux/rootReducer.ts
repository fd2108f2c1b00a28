import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import { serverApi } from '../api/serverApi';
import { accountReducer } from './account/slice';
import { catalogReducer } from './catalog/slice';
import { connectionReducer } from './connection/slice';
import { draftsReducer } from './drafts/slice';
import { queueReducer } from './queue/slice';
import { sessionReducer } from './session/slice';
import { suggestionsReducer } from './suggestions/slice';

export const reducers = {
  account: accountReducer,
  catalog: catalogReducer,
  connection: connectionReducer,
  drafts: draftsReducer,
  queue: queueReducer,
  server: serverApi.reducer,
  session: sessionReducer,
  suggestions: suggestionsReducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;
