import type {
  Customer,
  Facility,
  PlannedTask,
  TaskDefinition,
  TaskGroup,
} from '@doorpost/domain';
import { createAction, createReducer, original } from '@reduxjs/toolkit';
import { syncSucceeded } from '../connection/slice';
import { itemDelivered } from '../queue/slice';
import { sessionEnded, sessionStarted } from '../session/slice';
import { localChangeOf, type LocalChange } from './localChange';
import { mergeRows } from './mergeRows';

/** The organization's data as of `cursor`, kept for working offline. */
interface CatalogState {
  userId: string | null;
  cursor: string | null;
  customers: Customer[];
  facilities: Facility[];
  taskGroups: TaskGroup[];
  tasks: TaskDefinition[];
  plannedTasks: PlannedTask[];
  /** Uploaded, but not yet seen in a sync. */
  delivered: LocalChange[];
}

const initialState: CatalogState = {
  userId: null,
  cursor: null,
  customers: [],
  facilities: [],
  taskGroups: [],
  tasks: [],
  plannedTasks: [],
  delivered: [],
};

/** The server's answer to an edit. The phone must know a new tag even if the next sync fails. */
export const facilityEdited = createAction<Facility>('catalog/facilityEdited');

export const catalogReducer = createReducer(initialState, builder =>
  builder
    .addCase(
      syncSucceeded,
      (state, { payload: { changes, coveredItemIds } }) => {
        // The plain state spares Immer a proxy for each of thousands of rows.
        const known = changes.full ? initialState : (original(state) ?? state);
        const { removed } = changes;
        state.userId = changes.user.id;
        state.cursor = changes.cursor;
        state.customers = mergeRows(
          known.customers,
          changes.customers,
          removed.customers,
        );
        state.facilities = mergeRows(
          known.facilities,
          changes.facilities,
          removed.facilities,
        );
        state.taskGroups = mergeRows(
          known.taskGroups,
          changes.taskGroups,
          removed.taskGroups,
        );
        state.tasks = mergeRows(known.tasks, changes.tasks, removed.tasks);
        state.plannedTasks = mergeRows(
          known.plannedTasks,
          changes.plannedTasks,
          removed.plannedTasks,
        );
        if (coveredItemIds.length > 0) {
          state.delivered = state.delivered.filter(
            ({ itemId }) => !coveredItemIds.includes(itemId),
          );
        }
      },
    )
    .addCase(facilityEdited, (state, { payload }) => {
      const { facilities } = original(state) ?? state;
      state.facilities = mergeRows(facilities, [payload], []);
    })
    .addCase(itemDelivered, (state, { payload }) => {
      state.delivered.push(localChangeOf(payload.item));
    })
    .addCase(sessionStarted, (state, { payload }) =>
      state.userId === payload.userId ? state : initialState,
    )
    .addCase(sessionEnded, () => initialState),
);
