import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { SubmitProblem } from '../redux/drafts/submitDraft';
import type { Draft } from '../types/draft';

interface Found {
  problem: SubmitProblem;
  draft: Draft | undefined;
}

// A position arrives by itself, and puts nothing right.
const isUnedited = (before?: Draft, now?: Draft): boolean =>
  shallowEqual({ ...before, fix: null }, { ...now, fix: null });

/** Keeps a problem on show until the user edits the draft or reads its tag again. */
export function useSubmitProblem(
  draft: Draft | undefined,
): [SubmitProblem | null, (problem: SubmitProblem) => void] {
  const [found, setFound] = useState<Found | null>(null);
  const current =
    found && isUnedited(found.draft, draft) ? found.problem : null;
  return [current, problem => setFound({ problem, draft })];
}
