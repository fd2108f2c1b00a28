import type { ReportDetail, Visit } from '@doorpost/domain';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';
import { notFound } from '../http/refusal';
import { findPlans } from '../plans/read';
import { byDate, matchingReports } from './filter';
import { toSummary, withNames, type ReportRow } from './summary';

const VISITS_SHOWN = 20;

const { selectFrom } = expressionBuilder<
  Tables & { report: ReportRow },
  'report'
>();

const entriesOfReport = jsonArrayFrom(
  selectFrom('taskEntries as entry')
    .leftJoin('plannedTasks as plan', join =>
      join
        .onRef('plan.orgId', '=', 'entry.orgId')
        .onRef('plan.id', '=', 'entry.fromPlannedTaskId'),
    )
    .leftJoin('reports as origin', join =>
      join
        .onRef('origin.orgId', '=', 'plan.orgId')
        .onRef('origin.id', '=', 'plan.createdInReportId'),
    )
    .select([
      'entry.id',
      'entry.taskDefinitionId',
      'groupName',
      'title',
      'done',
      'comment',
      // From the join, so that it is null once the plan has been removed.
      'plan.id as fromPlannedTaskId',
      'origin.submittedAt as plannedAt',
    ])
    .whereRef('entry.orgId', '=', 'report.orgId')
    .whereRef('entry.reportId', '=', 'report.id')
    .orderBy('entry.sortOrder'),
).as('entries');

const consumablesOfReport = jsonArrayFrom(
  selectFrom('consumableUses as use')
    .select(['use.id', 'name', 'quantity', 'unit'])
    .whereRef('use.orgId', '=', 'report.orgId')
    .whereRef('use.reportId', '=', 'report.id')
    .orderBy('use.sortOrder'),
).as('consumables');

export async function readReport(
  db: Database,
  orgId: string,
  id: string,
): Promise<ReportDetail> {
  const report = await withNames(
    db,
    matchingReports(db, orgId, {}).selectAll().where('id', '=', id),
  )
    .innerJoin('signatures', join =>
      join
        .onRef('signatures.orgId', '=', 'report.orgId')
        .onRef('signatures.reportId', '=', 'report.id'),
    )
    .select(['address', 'nfcUid', entriesOfReport, consumablesOfReport])
    .select(['signerType', 'signerName', 'png', 'signedAt'])
    .executeTakeFirstOrThrow(() => notFound('report'));
  return {
    ...toSummary(report),
    facilityAddress: report.address,
    facilityLatitude: report.facilityLatitude,
    facilityLongitude: report.facilityLongitude,
    tagUid: report.tagUid,
    tagReplaced: report.tagUid !== report.nfcUid,
    tagReadAt: report.tagReadAt.toISOString(),
    startedAt: report.startedAt.toISOString(),
    receivedAt: report.receivedAt.toISOString(),
    deviceLat: report.deviceLat,
    deviceLng: report.deviceLng,
    deviceAccuracy: report.deviceAccuracy,
    entries: report.entries.map(({ plannedAt, ...entry }) => ({
      ...entry,
      plannedAt: plannedAt && new Date(plannedAt).toISOString(),
    })),
    consumables: report.consumables,
    plannedTasks: await findPlans(db, orgId, eb =>
      eb('createdInReportId', '=', id),
    ),
    signature: {
      signerType: report.signerType,
      signerName: report.signerName,
      pngBase64: report.png.toString('base64'),
      signedAt: report.signedAt.toISOString(),
    },
  };
}

/** A facility's latest reports, as every member may see them. */
export async function readVisits(
  db: Database,
  orgId: string,
  facilityId: string,
): Promise<Visit[]> {
  await db
    .selectFrom('facilities')
    .select('id')
    .where(eb => eb.and({ orgId, id: facilityId }))
    .executeTakeFirstOrThrow(() => notFound('facility'));
  const newestFirst = byDate(
    matchingReports(db, orgId, { facilityId }),
    'desc',
  );
  const visits = await db
    .selectFrom(newestFirst.limit(VISITS_SHOWN).as('report'))
    .innerJoin('users', 'users.id', 'report.userId')
    .select(['report.id', 'displayName as userName', 'submittedAt'])
    .select([entriesOfReport, consumablesOfReport])
    .orderBy('submittedAt', 'desc')
    .orderBy('report.id', 'desc')
    .execute();
  return visits.map(visit => ({
    ...visit,
    submittedAt: visit.submittedAt.toISOString(),
  }));
}
