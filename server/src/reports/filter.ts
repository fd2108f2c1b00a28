import type {
  FilterChoices,
  ReportFilter,
  ReportTotals,
} from '@doorpost/domain';
import {
  sql,
  type Expression,
  type OrderByDirection,
  type SelectQueryBuilder,
} from 'kysely';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';
import { endOfDay, startOfDay } from './localTime';
import { readRevision } from './revision';
import type { ReportRow } from './summary';

type Reports<Row = object> = SelectQueryBuilder<Tables, 'reports', Row>;

export function matchingReports(
  db: Database,
  orgId: string,
  { customerId, facilityId, userId, from, to, timeZone }: ReportFilter,
): Reports {
  let reports = db
    .selectFrom('reports')
    .where(eb => eb.and({ orgId, customerId, facilityId, userId }));
  if (from && timeZone) {
    reports = reports.where('submittedAt', '>=', startOfDay(from, timeZone));
  }
  if (to && timeZone) {
    reports = reports.where('submittedAt', '<', endOfDay(to, timeZone));
  }
  return reports;
}

/** In the order of the indexes, and past the given report if there is one. */
export function byDate(
  reports: Reports,
  order: OrderByDirection,
  after?: { submittedAt: Date | Expression<Date>; id: string },
): Reports<ReportRow> {
  const ordered = reports
    .selectAll()
    .orderBy('submittedAt', order)
    .orderBy('id', order);
  if (!after) {
    return ordered;
  }
  return ordered.where(({ eb, refTuple, tuple }) =>
    eb(
      refTuple('submittedAt', 'id'),
      order === 'asc' ? '>' : '<',
      tuple(after.submittedAt, after.id),
    ),
  );
}

export async function readTotals(
  db: Database,
  orgId: string,
  filter: ReportFilter,
): Promise<ReportTotals> {
  const revision = await readRevision(db, orgId);
  const totals = await matchingReports(db, orgId, filter)
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('reports'),
      fn.coalesce(fn.sum<number>('tasksDone'), lit(0)).as('tasksDone'),
      fn.count<number>('facilityId').distinct().as('facilities'),
    ])
    .executeTakeFirstOrThrow();
  return { ...totals, revision };
}

export async function readFilterChoices(
  db: Database,
  orgId: string,
): Promise<FilterChoices> {
  const deleted = sql<boolean>`deleted_at is not null`.as('retired');
  const deactivated = sql<boolean>`not active`.as('retired');
  return {
    customers: await db
      .selectFrom('customers')
      .select(['id', 'name', deleted])
      .where('orgId', '=', orgId)
      .orderBy('name')
      .execute(),
    facilities: await db
      .selectFrom('facilities')
      .select(['id', 'name', 'customerId', deleted])
      .where('orgId', '=', orgId)
      .orderBy('name')
      .execute(),
    users: await db
      .selectFrom('users')
      .select(['id', 'displayName as name', deactivated])
      .where('orgId', '=', orgId)
      .orderBy('name')
      .execute(),
  };
}
