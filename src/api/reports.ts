import {
  SECOND,
  type FilterChoices,
  type ReportDetail,
  type ReportFilter,
  type ReportOrder,
  type ReportPage,
  type ReportRevision,
  type ReportTotals,
} from '@doorpost/domain';
import type { ApiClient, ApiRequest } from './client';
import { serverApi } from './serverApi';

export type ListQuery = ReportFilter & ReportOrder;

const reportsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    reports: build.infiniteQuery<ReportPage, ListQuery, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/reports',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Reports'],
    }),
    reportTotals: build.query<ReportTotals, ReportFilter>({
      query: params => ({ url: '/reports/totals', params }),
      providesTags: ['Reports'],
    }),
    filterChoices: build.query<FilterChoices, void>({
      query: () => ({ url: '/reports/filters' }),
    }),
    report: build.query<ReportDetail, string>({
      query: id => ({ url: `/reports/${id}` }),
      providesTags: ['Reports'],
    }),
    deleteReport: build.mutation<void, string>({
      query: id => ({ url: `/reports/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useReportsInfiniteQuery,
  useReportTotalsQuery,
  useFilterChoicesQuery,
  useReportQuery,
  useDeleteReportMutation,
} = reportsApi;

// Short, so that unanswered polls cannot pile up and crowd out an upload.
const REVISION_TIMEOUT = 5 * SECOND;

/** A number that changes whenever the reports do, or null if the server cannot be asked. */
export async function fetchRevision(client: ApiClient): Promise<number | null> {
  const { data } = await client.request<ReportRevision>({
    url: '/reports/revision',
    timeout: REVISION_TIMEOUT,
  });
  return data?.revision ?? null;
}

export function csvRequest(query: ListQuery): ApiRequest {
  return { url: '/reports', params: { ...query, format: 'csv' } };
}
