import {
  isTagReadValid,
  SCAN_AGAIN,
  type SignedReport,
} from '@doorpost/domain';
import pg from 'pg';
import type { Caller } from '../auth/sessions';
import type { Database } from '../db/connect';
import { notFound, Refusal } from '../http/refusal';
import { withdrawReportFromPlans } from '../plans/write';
import { insertReport } from './insertReport';

/** The foreign keys decide what a report may name. Soft-deleted rows and former tags satisfy them. */
const REFUSAL_BY_CONSTRAINT: Record<string, Refusal> = {
  report_facility: notFound('facility'),
  report_customer: notFound('customer'),
  entry_task: notFound('task'),
  plan_task: notFound('task'),
  report_tag: new Refusal(422, {
    code: 'tag_not_bound',
    message: 'The tag that was read does not belong to this facility.',
  }),
};

/** Stores the report whole or not at all. A replay succeeds and changes nothing. */
export async function storeReport(
  pool: pg.Pool,
  { orgId, userId }: Pick<Caller, 'orgId' | 'userId'>,
  report: SignedReport,
  receivedAt: Date,
): Promise<void> {
  if (report.userId !== userId) {
    throw new Refusal(403, {
      code: 'forbidden',
      message: 'Only the person who wrote a report can send it.',
    });
  }
  if (!isTagReadValid(report.tagReadAt, report.submittedAt)) {
    throw new Refusal(422, { code: 'tag_read_stale', message: SCAN_AGAIN });
  }
  try {
    await insertReport(pool, orgId, report, receivedAt);
  } catch (error) {
    const constraint = error instanceof pg.DatabaseError && error.constraint;
    throw (constraint && REFUSAL_BY_CONSTRAINT[constraint]) || error;
  }
}

export function deleteReport(
  db: Database,
  orgId: string,
  id: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await withdrawReportFromPlans(trx, orgId, id);
    await trx
      .deleteFrom('reports')
      .where(eb => eb.and({ orgId, id }))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('report'));
  });
}
