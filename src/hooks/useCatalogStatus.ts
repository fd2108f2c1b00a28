import { selectHasCatalog } from '../redux/catalog/selectors';
import { selectSyncFailure } from '../redux/connection/selectors';
import type { Pull } from '../sync/pull';
import type { ApiFailure } from '../types/apiFailure';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

interface CatalogStatus {
  loading: boolean;
  failure: ApiFailure | null;
  onRefresh: Pull;
}

/** CardList's props for a list from the catalog. A failed sync matters only if nothing is cached. */
export function useCatalogStatus(): CatalogStatus {
  const hasCatalog = useAppSelector(selectHasCatalog);
  const failure = useAppSelector(state =>
    hasCatalog ? null : selectSyncFailure(state),
  );
  return {
    loading: !hasCatalog && !failure,
    failure,
    onRefresh: useRuntime().pull,
  };
}
