import { judgePresence, type ReportSummary } from '@doorpost/domain';
import type { AliasableExpression, SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';

export type ReportRow = Tables['reports'];

export interface NamedReport extends ReportRow {
  customerName: string;
  userName: string;
  facilityName: string;
  facilityLatitude: number;
  facilityLongitude: number;
}

export type NamedReports = SelectQueryBuilder<
  Tables & { report: ReportRow },
  'report' | 'facilities' | 'customers' | 'users',
  NamedReport
>;

/** Adds the current names of facility, customer and caretaker to the reports of a subquery. */
export function withNames(
  db: Database,
  reports: AliasableExpression<ReportRow>,
): NamedReports {
  return db
    .selectFrom(reports.as('report'))
    .innerJoin('facilities', join =>
      join
        .onRef('facilities.orgId', '=', 'report.orgId')
        .onRef('facilities.id', '=', 'report.facilityId'),
    )
    .innerJoin('customers', join =>
      join
        .onRef('customers.orgId', '=', 'report.orgId')
        .onRef('customers.id', '=', 'report.customerId'),
    )
    .innerJoin('users', 'users.id', 'report.userId')
    .selectAll('report')
    .select([
      'customers.name as customerName',
      'users.displayName as userName',
      'facilities.name as facilityName',
      'facilities.latitude as facilityLatitude',
      'facilities.longitude as facilityLongitude',
    ]);
}

export function toSummary(report: NamedReport): ReportSummary {
  const {
    deviceLat: latitude,
    deviceLng: longitude,
    deviceAccuracy: accuracy,
  } = report;
  const hasFix = latitude !== null && longitude !== null && accuracy !== null;
  return {
    id: report.id,
    facilityId: report.facilityId,
    facilityName: report.facilityName,
    customerId: report.customerId,
    customerName: report.customerName,
    userId: report.userId,
    userName: report.userName,
    submittedAt: report.submittedAt.toISOString(),
    tasksDone: report.tasksDone,
    consumableCount: report.consumableCount,
    presence: judgePresence(
      {
        latitude: report.facilityLatitude,
        longitude: report.facilityLongitude,
      },
      hasFix ? { latitude, longitude, accuracy } : null,
    ),
  };
}
