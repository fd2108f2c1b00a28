import {
  isTagReadValid,
  SCAN_AGAIN,
  type SignedReport,
} from '@doorpost/domain';
import type { Transaction } from 'kysely';
import pg from 'pg';
import type { Caller } from '../auth/sessions';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import { applyReportToPlans, withdrawReportFromPlans } from '../plans/write';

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
  db: Database,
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
    await db.transaction().execute(async trx => {
      if (await claimReceipt(trx, orgId, report.id)) {
        await insertReport(trx, orgId, report, receivedAt);
        // Last, since it locks the organization's change counter until commit.
        await applyReportToPlans(trx, orgId, report);
      }
    });
  } catch (error) {
    const constraint = error instanceof pg.DatabaseError && error.constraint;
    throw (constraint && REFUSAL_BY_CONSTRAINT[constraint]) || error;
  }
}

/** True for the first upload of a report. A simultaneous one waits here for its outcome. */
async function claimReceipt(
  trx: Transaction<Tables>,
  orgId: string,
  reportId: string,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('reportReceipts')
    .values({ orgId, reportId })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

async function insertReport(
  trx: Transaction<Tables>,
  orgId: string,
  report: SignedReport,
  receivedAt: Date,
): Promise<void> {
  const { facilityId, entries, consumables, signature } = report;
  const parent = { orgId, reportId: report.id };
  const planIfKnown = (id: string) =>
    trx
      .selectFrom('plannedTasks')
      .select('id')
      .where(eb => eb.and({ orgId, facilityId, id }));

  await trx
    .insertInto('reports')
    .values({
      orgId,
      id: report.id,
      facilityId,
      customerId: report.customerId,
      userId: report.userId,
      tagUid: report.tagUid,
      tagReadAt: new Date(report.tagReadAt),
      startedAt: new Date(report.startedAt),
      submittedAt: new Date(report.submittedAt),
      receivedAt,
      deviceLat: report.deviceLat,
      deviceLng: report.deviceLng,
      deviceAccuracy: report.deviceAccuracy,
      tasksDone: entries.filter(entry => entry.done).length,
      consumableCount: consumables.length,
    })
    .execute();
  await trx
    .insertInto('signatures')
    .values({
      ...parent,
      signerType: signature.signerType,
      signerName: signature.signerName,
      png: Buffer.from(signature.pngBase64, 'base64'),
      signedAt: new Date(signature.signedAt),
    })
    .execute();
  if (entries.length > 0) {
    await trx
      .insertInto('taskEntries')
      .values(
        entries.map(({ fromPlannedTaskId: planId, ...entry }, sortOrder) => ({
          ...parent,
          ...entry,
          sortOrder,
          fromPlannedTaskId: planId && planIfKnown(planId),
        })),
      )
      .execute();
  }
  if (consumables.length > 0) {
    await trx
      .insertInto('consumableUses')
      .values(
        consumables.map((use, sortOrder) => ({ ...parent, ...use, sortOrder })),
      )
      .execute();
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
