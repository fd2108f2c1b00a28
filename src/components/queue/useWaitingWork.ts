import { useAppSelector } from '../../hooks/useStore';
import { selectDraftsAt } from '../../redux/drafts/selectors';
import { selectQueuedReportsAt } from '../../redux/queue/selectors';
import { countOf } from '../../text/words';

interface WaitingWork {
  reports: number;
  /** "2 signed reports and 1 draft". Empty if nothing waits. */
  summary: string;
}

/** The work on this phone that belongs to a facility. */
export function useWaitingWork(facilityId: string): WaitingWork {
  const reports = useAppSelector(
    state => selectQueuedReportsAt(state, facilityId).length,
  );
  const drafts = useAppSelector(
    state => selectDraftsAt(state, facilityId).length,
  );
  const summary = [
    reports && countOf(reports, 'signed report'),
    drafts && countOf(drafts, 'draft'),
  ]
    .filter(Boolean)
    .join(' and ');
  return { reports, summary };
}
