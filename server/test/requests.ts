import { aMember } from './members';
import { aSite, aStoredPlan } from './reports';
import { ROUTES } from './routeTable';

/** A site with one of everything that a request can name. */
export async function aFullSite() {
  const site = await aSite();
  const plan = await aStoredPlan(site);
  return {
    ...site,
    plan,
    report: { id: plan.createdInReportId },
    admin: await aMember(site.owner, { role: 'admin' }),
    emptyCustomer: (await site.owner.post('/customers', { name: 'New Homes' }))
      .body,
  };
}

/** The names of the routes whose row passes the check. */
export const routesWhere = check =>
  Object.keys(ROUTES).filter(route => check(ROUTES[route]));

export function aRequest(route, site, sender = site.owner) {
  const { id, params, query, body } = ROUTES[route];
  return {
    params: id ? { id: site[id].id } : params,
    query: query?.(site),
    body: body?.(site, sender),
  };
}

export function targetOf(route, { params, query }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return {
    method,
    url: query ? `${path}?${new URLSearchParams(query)}` : path,
  };
}

export function send(route, request, client) {
  const { method, url } = targetOf(route, request);
  return client[method.toLowerCase()](url, request.body);
}
