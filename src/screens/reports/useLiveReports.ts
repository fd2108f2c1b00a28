import type { ReportSummary, ReportTotals } from '@doorpost/domain';
import { useEffect, useMemo, useState } from 'react';
import {
  useReportsInfiniteQuery,
  useReportTotalsQuery,
  type ListQuery,
} from '../../api/reports';
import { toFailure } from '../../api/serverApi';
import type { ApiFailure } from '../../types/apiFailure';
import { useRevisionPolling } from './useRevisionPolling';

export interface LiveReports {
  /** The pages loaded so far. */
  reports: ReportSummary[];
  totals: ReportTotals | undefined;
  /** The first page is on its way. */
  loading: boolean;
  /** Why the last load failed. What was loaded before it stays. */
  failure: ApiFailure | null;
  /** The server answers, so new reports are coming in. */
  isLive: boolean;
  hasMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

/** A list and its totals. Each is loaded again only when the server's revision is not its own. */
export function useLiveReports({
  sort,
  order,
  ...filter
}: ListQuery): LiveReports {
  const list = useReportsInfiniteQuery({ ...filter, sort, order });
  const totals = useReportTotalsQuery(filter);
  const [lastAnswer, setLastAnswer] = useState<number | null>();
  const [wantsMore, setWantsMore] = useState(false);
  const { isFetching, hasNextPage, fetchNextPage } = list;
  const pages = list.currentData?.pages;
  const shownRevision = pages?.[0]?.revision;
  const cannotCatchUp = list.error && lastAnswer !== shownRevision;

  useRevisionPolling(revision => {
    setLastAnswer(revision);
    if (revision === null) {
      return;
    }
    if (!isFetching && revision !== shownRevision) {
      void list.refetch();
    }
    if (!totals.isFetching && revision !== totals.currentData?.revision) {
      void totals.refetch();
    }
  });

  // A page that is asked for while the list is being refreshed would be ignored, so it waits.
  useEffect(() => {
    if (wantsMore && !isFetching) {
      setWantsMore(false);
      void fetchNextPage();
    }
  }, [wantsMore, isFetching, fetchNextPage]);

  const reports = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  return {
    reports,
    totals: totals.currentData,
    loading: !pages && !list.isError,
    failure: list.isError ? toFailure(list.error) : null,
    isLive: lastAnswer !== null && !cannotCatchUp,
    hasMore: hasNextPage,
    loadMore: () => setWantsMore(hasNextPage),
    refresh: () => Promise.all([list.refetch(), totals.refetch()]),
  };
}
