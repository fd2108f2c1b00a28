import { randomBytes, randomUUID } from 'node:crypto';
import { MINUTE } from '@doorpost/domain';
import { PNG } from 'pngjs';
import { expect } from 'vitest';
import { storeReport } from '../src/reports/store';
import { nextChangeNo } from '../src/sync/changeCounter';
import { aMember, anOwner } from './members';
import { server } from './server';

function insertSynced(table, row) {
  return server.db.transaction().execute(async trx =>
    trx
      .insertInto(table)
      .values({ ...row, changeNo: await nextChangeNo(trx, row.orgId) })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

/** All that a report needs, in a new organization: `{ owner, caretaker, customer, facility, group, task }`. */
export async function aSite({
  customerName = 'Linden Housing',
  caretakerName = 'Mara Keller',
} = {}) {
  const owner = await anOwner();
  const { orgId } = owner;
  const caretaker = await aMember(owner, { displayName: caretakerName });
  const group = await insertSynced('taskGroups', {
    orgId,
    name: 'Electrical',
    sortOrder: 0,
  });
  const task = await insertSynced('tasks', {
    orgId,
    groupId: group.id,
    title: 'Replace bulbs',
    sortOrder: 0,
  });
  return withAnotherCustomer({ owner, caretaker, group, task }, customerName);
}

/** The site with a new customer, and a facility of theirs. */
export async function withAnotherCustomer(site, name = 'Harbour Offices') {
  const { orgId } = site.owner;
  const customer = await insertSynced('customers', {
    orgId,
    name,
    sortOrder: 0,
  });
  return withAnotherFacility({ ...site, customer });
}

export async function withAnotherFacility(site) {
  const { orgId, id: createdBy } = site.owner;
  const nfcUid = `04${randomBytes(6).toString('hex').toUpperCase()}`;
  const facility = await insertSynced('facilities', {
    orgId,
    id: randomUUID(),
    customerId: site.customer.id,
    name: 'Linden Court',
    nfcUid,
    latitude: 52.5,
    longitude: 13.4,
    address: '12 Linden Road',
    createdBy,
  });
  await server.db
    .insertInto('facilityTags')
    .values({ orgId, facilityId: facility.id, nfcUid })
    .execute();
  return { ...site, facility };
}

export async function withAnotherCaretaker(site, displayName = 'Tom Reed') {
  return { ...site, caretaker: await aMember(site.owner, { displayName }) };
}

export const anEntry = ({ task, group }, overrides = {}) => ({
  id: randomUUID(),
  taskDefinitionId: task.id,
  groupName: group.name,
  title: task.title,
  done: true,
  comment: '',
  fromPlannedTaskId: null,
  ...overrides,
});

export const aConsumable = (overrides = {}) => ({
  id: randomUUID(),
  name: 'Bulb',
  quantity: 3,
  unit: 'pcs',
  ...overrides,
});

export const aPlan = ({ task }, overrides = {}) => ({
  id: randomUUID(),
  taskDefinitionId: task.id,
  note: 'Bring the long ladder',
  ...overrides,
});

export const aSignature = (overrides = {}) => ({
  signerType: 'manager',
  signerName: 'Jo Brandt',
  pngBase64: PNG.sync
    .write(new PNG({ width: 4, height: 2 }))
    .toString('base64'),
  signedAt: new Date(server.time).toISOString(),
  ...overrides,
});

/** A valid body for POST /reports, by the site's caretaker. Its tag was read 20 minutes before. */
export function aReport(site, overrides = {}) {
  const { submittedAt = new Date(server.time).toISOString() } = overrides;
  const tagReadAt = new Date(
    Date.parse(submittedAt) - 20 * MINUTE,
  ).toISOString();
  return {
    id: randomUUID(),
    facilityId: site.facility.id,
    customerId: site.customer.id,
    userId: site.caretaker.id,
    tagUid: site.facility.nfcUid,
    tagReadAt,
    startedAt: tagReadAt,
    submittedAt,
    deviceLat: site.facility.latitude,
    deviceLng: site.facility.longitude,
    deviceAccuracy: 12,
    entries: [anEntry(site)],
    consumables: [],
    plannedTasks: [],
    signature: aSignature(),
    ...overrides,
  };
}

export const postReport = (site, overrides = {}) =>
  site.caretaker.post('/reports', aReport(site, overrides));

/** The body of a report that the server has accepted. */
export async function aStoredReport(site, overrides = {}) {
  const report = aReport(site, overrides);
  const { body } = await site.caretaker.post('/reports', report);
  expect(body).toEqual({ id: report.id });
  return report;
}

export const newestFirst = reports =>
  reports.toSorted((a, b) =>
    a.submittedAt + a.id < b.submittedAt + b.id ? 1 : -1,
  );

/** Reports of the last few hours, newest first. Three share each minute, so that pages end on ties. */
export async function manyReports(site, count) {
  const sender = { orgId: site.owner.orgId, userId: site.caretaker.id };
  const reports = Array.from({ length: count }, (_, index) => {
    const age = (1 + Math.floor(index / 3)) * MINUTE;
    return aReport(site, {
      submittedAt: new Date(server.time - age).toISOString(),
    });
  });
  for (const report of reports) {
    await storeReport(server.pool, sender, report, new Date(server.time));
  }
  return newestFirst(reports);
}

/** An open plan, with the id of the report that made it. */
export async function aStoredPlan(site) {
  const plan = aPlan(site);
  const report = await aStoredReport(site, { plannedTasks: [plan] });
  return { ...plan, createdInReportId: report.id };
}

export const aReportClosing = (site, plan) =>
  aStoredReport(site, {
    entries: [anEntry(site, { fromPlannedTaskId: plan.id })],
  });

export const detailOf = async ({ owner }, { id }) =>
  (await owner.get(`/reports/${id}`)).body;

export const pageOf = async ({ owner }, query = {}) =>
  (await owner.get(`/reports?${new URLSearchParams(query)}`)).body;

export const idsOf = rows => rows.map(({ id }) => id);

export const listedIds = async (site, query = {}) =>
  idsOf((await pageOf(site, query)).items);

export const syncOf = async ({ caretaker }, since = '') =>
  (await caretaker.get(`/sync?${new URLSearchParams({ since })}`)).body;
