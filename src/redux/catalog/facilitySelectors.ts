import type { Facility, PlannedTask } from '@doorpost/domain';
import { createSelector } from '@reduxjs/toolkit';
import {
  selectCustomersById,
  selectFacilities,
  selectFacilitiesById,
  selectOpenPlans,
} from './selectors';
import type { RootState } from '../rootReducer';
import { listFacilities } from './facilityList';

export const selectListedFacilities = createSelector(
  [selectFacilities, selectCustomersById],
  listFacilities,
);

export const selectFacility = (
  state: RootState,
  facilityId: string,
): Facility | undefined => selectFacilitiesById(state).get(facilityId);

export const selectOpenPlansAt = createSelector(
  [selectOpenPlans, (_state: RootState, facilityId: string) => facilityId],
  (plans, facilityId): PlannedTask[] =>
    plans.filter(plan => plan.facilityId === facilityId),
);
