import { Readable } from 'node:stream';
import {
  filterChoicesSchema,
  idParamsSchema,
  idSchema,
  reportDetailSchema,
  reportFilterSchema,
  reportPageSchema,
  reportQuerySchema,
  reportRevisionSchema,
  reportTotalsSchema,
  signedReportSchema,
  visitListSchema,
} from '@doorpost/domain';
import { z } from 'zod';
import { NO_CONTENT, type Routes } from '../http/routes';
import { readReport, readVisits } from './detail';
import { exportReports } from './export';
import { readFilterChoices, readTotals } from './filter';
import { listReports } from './list';
import { knownTimeZone } from './localTime';
import { readRevision } from './revision';
import { deleteReport, storeReport } from './store';

// The largest valid report is about 2 MB, with every text at its limit and none of it ASCII.
const REPORT_BODY_LIMIT = 3 * 1024 * 1024;

const tags = ['Reports'];
const office = { access: 'admin', subscription: 'active' } as const;

export const reportRoutes: Routes = async (app, { db, pool, now }) => {
  app.post(
    '/reports',
    {
      // A lapsed subscription strands no signed work.
      config: { access: 'member', subscription: 'everPaid' },
      bodyLimit: REPORT_BODY_LIMIT,
      schema: {
        summary: 'Upload a signed report, idempotent on its id',
        tags,
        body: signedReportSchema,
        response: { 201: z.object({ id: idSchema }) },
      },
    },
    async ({ caller, body }, reply) => {
      await storeReport(pool, caller, body, now());
      return reply.status(201).send({ id: body.id });
    },
  );

  app.get(
    '/reports',
    {
      config: office,
      // A HEAD request would run a whole export and throw it away.
      exposeHeadRoute: false,
      schema: {
        summary: 'List a page of reports, or export them all as CSV',
        tags,
        querystring: reportQuerySchema.check(knownTimeZone),
        response: {
          200: {
            content: {
              'application/json': { schema: reportPageSchema },
              'text/csv': { schema: z.instanceof(Readable) },
            },
          },
        },
      },
    },
    async ({ caller, query }, reply) => {
      if (query.format !== 'csv') {
        return listReports(db, caller.orgId, query);
      }
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="reports.csv"')
        .send(exportReports({ db, pool }, caller.orgId, query));
    },
  );

  app.get(
    '/reports/totals',
    {
      config: office,
      schema: {
        summary: 'Total the reports that match a filter',
        tags,
        querystring: reportFilterSchema.check(knownTimeZone),
        response: { 200: reportTotalsSchema },
      },
    },
    ({ caller, query }) => readTotals(db, caller.orgId, query),
  );

  app.get(
    '/reports/revision',
    {
      config: office,
      schema: {
        summary: 'Read a number that grows whenever the report list changes',
        tags,
        response: { 200: reportRevisionSchema },
      },
    },
    async ({ caller }) => ({ revision: await readRevision(db, caller.orgId) }),
  );

  app.get(
    '/reports/filters',
    {
      config: office,
      schema: {
        summary: 'List the customers, facilities and users to filter by',
        tags,
        response: { 200: filterChoicesSchema },
      },
    },
    ({ caller }) => readFilterChoices(db, caller.orgId),
  );

  app.get(
    '/reports/:id',
    {
      config: office,
      schema: {
        summary: 'Read a report with its proof and signature',
        tags,
        params: idParamsSchema,
        response: { 200: reportDetailSchema },
      },
    },
    ({ caller, params }) => readReport(db, caller.orgId, params.id),
  );

  app.delete(
    '/reports/:id',
    {
      config: office,
      schema: {
        summary: 'Delete a report, and undo what it did to planned tasks',
        tags,
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteReport(db, caller.orgId, params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/facilities/:id/reports',
    {
      config: { access: 'member', subscription: 'active' },
      schema: {
        summary:
          'List a facility’s last 20 reports, without signatures or positions',
        tags,
        params: idParamsSchema,
        response: { 200: visitListSchema },
      },
    },
    async ({ caller, params }) => ({
      items: await readVisits(db, caller.orgId, params.id),
    }),
  );
};
