import { createSelector } from '@reduxjs/toolkit';
import { selectFacilities } from '../../redux/catalog/selectors';

/** By customer id. */
export const selectFacilityCounts = createSelector(
  [selectFacilities],
  (facilities): ReadonlyMap<string, number> => {
    const counts = new Map<string, number>();
    for (const { customerId } of facilities) {
      counts.set(customerId, (counts.get(customerId) ?? 0) + 1);
    }
    return counts;
  },
);
