import type { Facility, PlannedTask } from '@doorpost/domain';
import type { QueueItem } from '../../types/queue';

/** What a queued item does to the catalog. The phone shows it before any sync can. */
export interface LocalChange {
  itemId: string;
  facilities: Facility[];
  plans: PlannedTask[];
  closedPlanIds: string[];
}

export function localChangeOf(item: QueueItem): LocalChange {
  if (item.kind === 'facility') {
    return {
      itemId: item.id,
      facilities: [item.facility],
      plans: [],
      closedPlanIds: [],
    };
  }
  const closedPlanIds = item.report.entries
    .filter(entry => entry.done)
    .flatMap(entry => entry.fromPlannedTaskId ?? []);
  return { itemId: item.id, facilities: [], plans: item.plans, closedPlanIds };
}
