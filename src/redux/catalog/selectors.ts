import type {
  Customer,
  Facility,
  PlannedTask,
  TaskDefinition,
  TaskGroup,
} from '@doorpost/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { Site } from '../../types/draft';
import { keepEqualResult } from '../keepEqualResult';
import { selectQueueItems } from '../queue/selectors';
import type { RootState } from '../rootReducer';
import { localChangeOf } from './localChange';
import { mergeRows } from './mergeRows';

function inSortOrder<Row extends { sortOrder: number }>(rows: Row[]): Row[] {
  return [...rows].sort((a, b) => a.sortOrder - b.sortOrder);
}

function byId<Row extends { id: string }>(
  rows: Row[],
): ReadonlyMap<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/** False until a sync has filled the catalog, so that "not fetched" is not taken for "empty". */
export const selectHasCatalog = (state: RootState): boolean =>
  state.catalog.cursor !== null;

const selectLocalChanges = createSelector(
  [(state: RootState) => state.catalog.delivered, selectQueueItems],
  (delivered, items) => [...delivered, ...items.map(localChangeOf)],
);

export const selectCustomers = createSelector(
  [(state: RootState) => state.catalog.customers],
  inSortOrder<Customer>,
);

export const selectCustomersById = createSelector(
  [selectCustomers],
  byId<Customer>,
);

const selectLocalFacilities = createSelector(
  [selectLocalChanges],
  changes => changes.flatMap(change => change.facilities),
  // A queued report adds no facility, and should not rebuild what hangs on the facilities.
  keepEqualResult,
);

/** The server's facilities and those registered on this phone, in no order. */
export const selectFacilities = createSelector(
  [selectLocalFacilities, (state: RootState) => state.catalog.facilities],
  (local, synced) => mergeRows(local, synced, []),
);

export const selectFacilitiesById = createSelector(
  [selectFacilities],
  byId<Facility>,
);

/** When two phones have registered one tag, the server's facility is the one that counts. */
export function selectFacilityByTag(
  state: RootState,
  tagUid: string,
): Facility | undefined {
  const hasTag = (facility: Facility): boolean => facility.nfcUid === tagUid;
  return (
    state.catalog.facilities.find(hasTag) ??
    selectFacilities(state).find(hasTag)
  );
}

export function selectSiteOf(
  state: RootState,
  facility: Pick<Facility, 'id' | 'name' | 'customerId'>,
): Site {
  return {
    facilityId: facility.id,
    facilityName: facility.name,
    customerId: facility.customerId,
    customerName:
      selectCustomersById(state).get(facility.customerId)?.name ?? '',
  };
}

export interface GroupWithTasks extends TaskGroup {
  tasks: TaskDefinition[];
}

export const selectTaskGroups = createSelector(
  [
    (state: RootState) => state.catalog.taskGroups,
    (state: RootState) => state.catalog.tasks,
  ],
  (groups, tasks): GroupWithTasks[] =>
    inSortOrder(groups).map(group => ({
      ...group,
      tasks: inSortOrder(tasks.filter(task => task.groupId === group.id)),
    })),
);

const selectTaskNames = createSelector(
  [selectTaskGroups],
  groups =>
    new Map(
      groups.flatMap(group =>
        group.tasks.map(task => [
          task.id,
          { title: task.title, groupName: group.name },
        ]),
      ),
    ),
);

/** Oldest first, with this phone's unsent reports taken into account. */
export const selectOpenPlans = createSelector(
  [
    (state: RootState) => state.catalog.plannedTasks,
    selectLocalChanges,
    selectFacilitiesById,
    selectTaskNames,
  ],
  (synced, changes, facilities, taskNames): PlannedTask[] =>
    mergeRows(
      changes.flatMap(change => change.plans),
      synced,
      changes.flatMap(change => change.closedPlanIds),
    )
      .filter(plan => facilities.has(plan.facilityId))
      .map(plan => ({ ...plan, ...taskNames.get(plan.taskDefinitionId) }))
      .sort((a, b) => Date.parse(a.plannedAt) - Date.parse(b.plannedAt)),
);
