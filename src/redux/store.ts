import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { serverApi } from '../api/serverApi';
import { createCacheStorage } from '../storage/cacheStorage';
import { autosave } from './autosave';
import { reducers, type RootState } from './rootReducer';
import type { AppDispatch, ThunkExtra } from './thunk';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Raise it when a cached slice changes shape. A cache of another version is fetched again. */
const CACHE_VERSION = 1;

export function createStore(extra: ThunkExtra): AppStore {
  const storage = createCacheStorage(extra.services.storage);

  // redux-persist overwrites what it fails to read, so it holds only what can be fetched again.
  const cached = <State>(key: string, reducer: Reducer<State>) =>
    persistReducer(
      {
        key,
        keyPrefix: 'cache/',
        storage,
        version: CACHE_VERSION,
        migrate: async stored =>
          stored?._persist.version === CACHE_VERSION ? stored : undefined,
        timeout: 0,
      },
      reducer,
    );

  return configureStore({
    reducer: combineReducers({
      ...reducers,
      account: cached('account', reducers.account),
      catalog: cached('catalog', reducers.catalog),
      suggestions: cached('suggestions', reducers.suggestions),
    }),
    // The two checks walk the whole state on every action, which is too slow with a large catalog.
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware, autosave(extra.work)),
    devTools: false,
  });
}

/** Fills the cached slices from storage, and keeps writing them from then on. */
export function loadCache(store: AppStore): Promise<void> {
  return new Promise(resolve => persistStore(store, null, resolve));
}
