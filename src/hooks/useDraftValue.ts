import { shallowEqual } from 'react-redux';
import { selectDraft } from '../redux/drafts/selectors';
import type { Draft } from '../types/draft';
import { useAppSelector } from './useStore';

/** Renders only when the picked part changes. Undefined once the draft is submitted or deleted. */
export function useDraftValue<Value>(
  draftId: string,
  pick: (draft: Draft) => Value,
): Value | undefined {
  return useAppSelector(state => {
    const draft = selectDraft(state, draftId);
    return draft && pick(draft);
  }, shallowEqual);
}
