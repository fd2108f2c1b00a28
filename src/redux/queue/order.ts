import { isRefusal } from '../../api/failures';
import type { QueuedReport, QueueItem } from '../../types/queue';
import { localChangeOf } from '../catalog/localChange';

const facilityIdOf = (item: QueueItem): string =>
  item.kind === 'report' ? item.report.facilityId : item.id;

function closesPlanOf(item: QueuedReport, earlier: QueuedReport): boolean {
  const { closedPlanIds } = localChangeOf(item);
  return earlier.plans.some(plan => closedPlanIds.includes(plan.id));
}

function dependsOn(item: QueuedReport, earlier: QueueItem): boolean {
  if (earlier.kind === 'facility') {
    return true;
  }
  // A refused report may never go, and a plan is not worth stranding a signature for.
  const refused = earlier.syncError !== null && isRefusal(earlier.syncError);
  return !refused && closesPlanOf(item, earlier);
}

/**
 * For each item that must wait, the earlier item that it waits for. A facility's reports go in
 * order, but an item that is stuck holds up only what depends on it.
 */
export function findBlockers(
  itemsInOrder: QueueItem[],
): ReadonlyMap<string, QueueItem> {
  const blockers = new Map<string, QueueItem>();
  const stuck = new Set<QueueItem>();

  itemsInOrder.forEach((item, index) => {
    if (item.status === 'failed') {
      stuck.add(item);
      return;
    }
    if (item.kind === 'facility') {
      return;
    }
    const ahead = itemsInOrder
      .slice(0, index)
      .filter(earlier => facilityIdOf(earlier) === facilityIdOf(item));
    const stuckBehind = ahead.find(
      earlier => stuck.has(earlier) && dependsOn(item, earlier),
    );
    if (stuckBehind) {
      stuck.add(item);
    }
    const blocker = stuckBehind ?? ahead.find(earlier => !stuck.has(earlier));
    if (blocker) {
      blockers.set(item.id, blocker);
    }
  });
  return blockers;
}
