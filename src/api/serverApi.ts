import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiFailure } from '../types/apiFailure';
import type { ApiClient, ApiRequest } from './client';
import { NO_ANSWER } from './failures';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = (
  request,
  { extra },
) => (extra as { client: ApiClient }).client.request(request);

/** Server data that the phone does not keep. Each resource's file adds its endpoints. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: ['Reports', 'Users'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Narrows the error of a query or a mutation. */
export function toFailure(error: ApiFailure | SerializedError): ApiFailure {
  return 'status' in error ? error : NO_ANSWER;
}
