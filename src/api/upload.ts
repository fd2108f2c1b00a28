import { MINUTE } from '@doorpost/domain';
import type { ApiFailure } from '../types/apiFailure';
import type { QueueItem } from '../types/queue';
import type { ApiClient } from './client';
import { NO_ANSWER } from './failures';

// Long enough for the largest signature on one bar of signal.
const UPLOAD_TIMEOUT = MINUTE;

/** Gives null once the server has stored the item, which it shows by echoing the id. */
export async function upload(
  client: ApiClient,
  item: QueueItem,
): Promise<ApiFailure | null> {
  const target =
    item.kind === 'report'
      ? { url: '/reports', data: item.report }
      : { url: '/facilities', data: item.facility };
  const { data, error } = await client.request<{ id?: string }>({
    ...target,
    method: 'POST',
    timeout: UPLOAD_TIMEOUT,
  });
  if (error) {
    return error;
  }
  return data.id === item.id ? null : NO_ANSWER;
}
