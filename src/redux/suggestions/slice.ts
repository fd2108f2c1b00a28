import type { Unit } from '@doorpost/domain';
import { createReducer } from '@reduxjs/toolkit';
import { foldText } from '../../text/search';
import { syncSucceeded } from '../connection/slice';
import { itemStored } from '../queue/slice';

export interface Suggestion {
  name: string;
  unit: Unit;
}

/** Consumables used before on this phone, the latest first. Colleagues share them. */
interface SuggestionsState {
  orgId: string | null;
  consumables: Suggestion[];
}

const REMEMBERED = 200;

const initialState: SuggestionsState = { orgId: null, consumables: [] };

export const suggestionsReducer = createReducer(initialState, builder =>
  builder
    .addCase(itemStored, (state, { payload: item }) => {
      for (const { name, unit } of item.kind === 'report'
        ? item.report.consumables
        : []) {
        const others = state.consumables.filter(
          other => foldText(other.name) !== foldText(name),
        );
        state.consumables = [{ name, unit }, ...others].slice(0, REMEMBERED);
      }
    })
    .addCase(syncSucceeded, (state, { payload }) => {
      const orgId = payload.changes.organization.id;
      return orgId === state.orgId ? state : { ...initialState, orgId };
    }),
);
