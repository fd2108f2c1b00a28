import { aFacility } from './facilities';
import { aConsumable, anEntry, aPlan, aReport } from './reports';
import { anAddress, anInvitation } from './signIn';

const signIn = () => ({ email: anAddress(), code: '000000' });
const signUp = () => ({
  ...signIn(),
  organizationName: 'Hart’s',
  displayName: 'Olivia',
});
const confirmation = () => ({
  organizationName: 'Brightside Facility Services',
});
const purchase = () => ({ platform: 'ios', purchaseToken: 'dev-active' });
const invitation = () => anInvitation();
const userChange = () => ({ role: 'admin', active: true });
const customerInput = () => ({ name: 'Harbour Offices', contactName: 'Jo' });
const groupInput = () => ({ name: 'Garden' });
const taskInput = ({ group }) => ({ groupId: group.id, title: 'Test alarms' });
const orderOf = kind => site => ({ ids: [site[kind].id] });
const facility = site => aFacility(site);
const cancellation = () => ({ status: 'cancelled' });
const position = () => ({ latitude: 52.5, longitude: 13.4 });

const report = (site, sender) =>
  aReport(site, {
    userId: sender.id,
    entries: [anEntry(site, { fromPlannedTaskId: site.plan.id })],
    consumables: [aConsumable()],
    plannedTasks: [aPlan(site)],
  });

const reportFilter = site => ({
  customerId: site.customer.id,
  facilityId: site.facility.id,
  userId: site.caretaker.id,
  from: '1970-01-01',
  to: '2199-12-31',
  timeZone: 'Europe/Berlin',
});

/**
 * Every route, with a valid request to it.
 *
 * - `for`: the lowest role that may call it.
 * - `unpaid`: open to `any` unpaid organization, or only to one that has `lapsed`.
 * - `id`: which of a site's records stands in its path.
 */
export const ROUTES = {
  'GET /health': { for: 'anyone' },
  'GET /openapi.json': { for: 'anyone' },
  'POST /auth/code': { for: 'anyone', body: signIn },
  'POST /auth/verify': { for: 'anyone', body: signIn },
  'POST /auth/register': { for: 'anyone', body: signUp },
  'POST /auth/sign-out': { for: 'caretaker', unpaid: 'any' },
  'DELETE /account': { for: 'caretaker', unpaid: 'any', body: confirmation },
  'POST /billing/purchases': { for: 'owner', unpaid: 'any', body: purchase },
  'GET /sync': {
    for: 'caretaker',
    unpaid: 'any',
    query: () => ({ since: '' }),
  },

  'GET /users': { for: 'admin' },
  'POST /users': { for: 'owner', body: invitation },
  'PATCH /users/:id': { for: 'admin', id: 'caretaker', body: userChange },

  'POST /customers': { for: 'admin', body: customerInput },
  'PATCH /customers/:id': { for: 'admin', id: 'customer', body: customerInput },
  'DELETE /customers/:id': { for: 'admin', id: 'emptyCustomer' },
  'PUT /customers/order': { for: 'admin', body: orderOf('customer') },
  'POST /task-groups': { for: 'admin', body: groupInput },
  'PATCH /task-groups/:id': { for: 'admin', id: 'group', body: groupInput },
  'DELETE /task-groups/:id': { for: 'admin', id: 'group' },
  'PUT /task-groups/order': { for: 'admin', body: orderOf('group') },
  'POST /tasks': { for: 'admin', body: taskInput },
  'PATCH /tasks/:id': { for: 'admin', id: 'task', body: taskInput },
  'DELETE /tasks/:id': { for: 'admin', id: 'task' },
  'PUT /tasks/order': { for: 'admin', body: orderOf('task') },

  'POST /facilities': { for: 'caretaker', unpaid: 'lapsed', body: facility },
  'PATCH /facilities/:id': { for: 'admin', id: 'facility', body: facility },
  'DELETE /facilities/:id': { for: 'admin', id: 'facility' },
  'GET /facilities/:id/reports': { for: 'caretaker', id: 'facility' },

  'POST /reports': { for: 'caretaker', unpaid: 'lapsed', body: report },
  'GET /reports': { for: 'admin', query: reportFilter },
  'GET /reports/totals': { for: 'admin', query: reportFilter },
  'GET /reports/filters': { for: 'admin' },
  'GET /reports/revision': { for: 'admin' },
  'GET /reports/:id': { for: 'admin', id: 'report' },
  'DELETE /reports/:id': { for: 'admin', id: 'report' },
  'PATCH /planned-tasks/:id': { for: 'admin', id: 'plan', body: cancellation },

  'POST /geocode/reverse': { for: 'caretaker', body: position },
  'GET /map/tiles/:x/:y': { for: 'caretaker', params: { x: 1, y: 1 } },
};
