import type { RootState } from '../rootReducer';
import type { Suggestion } from './slice';

export const selectSuggestions = (state: RootState): Suggestion[] =>
  state.suggestions.consumables;
