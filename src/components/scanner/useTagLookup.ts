import { SECOND, type TagRead } from '@doorpost/domain';
import { useRuntime } from '../../hooks/useRuntime';
import { selectFacilityByTag } from '../../redux/catalog/selectors';

const SYNC_WAIT = 3 * SECOND;

/** Gives a tag that this phone does not know one short sync: a colleague may just have registered it. */
export function useTagLookup(): (tagRead: TagRead) => Promise<void> {
  const { store, pull, services } = useRuntime();

  return async ({ tagUid }) => {
    if (selectFacilityByTag(store.getState(), tagUid)) {
      return;
    }
    await new Promise<void>(resolve => {
      services.clock.after(SYNC_WAIT, resolve);
      void pull().then(resolve);
    });
  };
}
