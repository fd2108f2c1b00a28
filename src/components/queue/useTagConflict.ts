import type { TagHolder } from '@doorpost/domain';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectFacilityByTag } from '../../redux/catalog/selectors';
import { selectSyncFailure } from '../../redux/connection/selectors';
import type { QueuedFacility } from '../../types/queue';
import { selectFacility } from '../../redux/catalog/facilitySelectors';

export interface TagConflict {
  holder: TagHolder;
  holderNow: 'hasTag' | 'hasOtherTag' | 'deleted';
}

/** Syncs, and tells whether the catalog is newer than the component. */
function useFreshCatalog(): boolean {
  const { pull } = useRuntime();
  const failure = useAppSelector(selectSyncFailure);
  const [pulled, setPulled] = useState(false);
  useEffect(() => {
    void pull().then(() => setPulled(true));
  }, [pull]);
  return pulled && !failure;
}

/** What has become of the facility that a refusal named, which may be days ago. */
export function useTagConflict(
  item: QueuedFacility,
  named: TagHolder,
): TagConflict {
  const isFresh = useFreshCatalog();
  const withTag = useAppSelector(state =>
    selectFacilityByTag(state, item.facility.nfcUid),
  );
  const namedNow = useAppSelector(state => selectFacility(state, named.id));

  if (withTag && withTag.id !== item.id) {
    return { holder: withTag, holderNow: 'hasTag' };
  }
  // An older catalog may simply not have heard of the holder yet.
  if (!isFresh) {
    return { holder: named, holderNow: 'hasTag' };
  }
  return namedNow
    ? { holder: namedNow, holderNow: 'hasOtherTag' }
    : { holder: named, holderNow: 'deleted' };
}
