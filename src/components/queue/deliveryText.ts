import { isRefusal } from '../../api/failures';
import { isDue } from '../../redux/queue/backoff';
import { formatDuration, formatMomentInline } from '../../text/time';
import { joinDetails } from '../../text/words';
import type { QueueItem } from '../../types/queue';

interface Circumstances {
  now: number;
  online: boolean;
  blocker: QueueItem | undefined;
}

function nextStep(
  item: QueueItem,
  { now, online, blocker }: Circumstances,
): string {
  if (item.status === 'failed') {
    return '';
  }
  if (!online) {
    return 'waiting for a signal';
  }
  if (blocker) {
    return blocker.kind === 'facility'
      ? 'waiting for its facility'
      : 'waiting for an earlier report';
  }
  return isDue(item, now)
    ? 'sending…'
    : `next try in ${formatDuration(item.nextAttemptAt - now)}`;
}

/** "Signed 08:41 · next try in 2 min" */
export function describeProgress(
  item: QueueItem,
  circumstances: Circumstances,
): string {
  const event = item.kind === 'report' ? 'Signed' : 'New facility, saved';
  const time =
    item.kind === 'report' ? item.report.signature.signedAt : item.queuedAt;
  return joinDetails(
    `${event} ${formatMomentInline(time, circumstances.now)}`,
    nextStep(item, circumstances),
  );
}

export function describeSyncError({
  kind,
  syncError,
}: QueueItem): string | null {
  if (!syncError) {
    return null;
  }
  const trouble =
    syncError.status === null
      ? 'The server did not answer.'
      : 'The server could not take it just now.';
  return `${isRefusal(syncError) ? syncError.message : trouble} The ${kind} is safe on this phone.`;
}
