import type { PlannedTask } from '@doorpost/domain';
import { createSelector } from '@reduxjs/toolkit';
import type {
  SiteChoices,
  SiteFilters,
} from '../../components/filters/SiteChips';
import {
  selectCustomers,
  selectCustomersById,
  selectFacilitiesById,
  selectOpenPlans,
} from '../../redux/catalog/selectors';
import { selectQueueItems } from '../../redux/queue/selectors';
import type { Site } from '../../types/draft';
import { selectListedFacilities } from '../../redux/catalog/facilitySelectors';

export interface OpenTask extends PlannedTask, Site {
  /** Its report is still on this phone, so the server knows nothing of it. */
  unsent: boolean;
}

export const selectOpenTasks = createSelector(
  [
    selectOpenPlans,
    selectFacilitiesById,
    selectCustomersById,
    selectQueueItems,
  ],
  (plans, facilities, customers, queue): OpenTask[] => {
    const unsentIds = new Set(queue.map(item => item.id));
    return plans.map(plan => {
      const { name = '', customerId = '' } =
        facilities.get(plan.facilityId) ?? {};
      return {
        ...plan,
        facilityName: name,
        customerId,
        customerName: customers.get(customerId)?.name ?? '',
        unsent: unsentIds.has(plan.createdInReportId),
      };
    });
  },
);

export function filterTasks(
  tasks: OpenTask[],
  { customer, facility }: SiteFilters,
): OpenTask[] {
  return tasks
    .filter(task => !customer || task.customerId === customer.id)
    .filter(task => !facility || task.facilityId === facility.id);
}

export const selectSiteChoices = createSelector(
  [selectCustomers, selectListedFacilities],
  (customers, facilities): SiteChoices => ({
    customers: customers.map(({ id, name }) => ({ id, title: name })),
    facilities: facilities.map(({ id, name, customerId, customerName }) => ({
      id,
      customerId,
      title: name,
      detail: customerName,
    })),
  }),
);
