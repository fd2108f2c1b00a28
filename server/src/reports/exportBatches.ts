import type { ReportFilter, ReportQuery } from '@doorpost/domain';
import { sql, type OrderByDirection } from 'kysely';
import type { Database } from '../db/connect';
import { byDate, matchingReports } from './filter';
import { sectionsInOrder } from './sections';
import { withNames } from './summary';

export const REPORTS_PER_BATCH = 200;

/** A task or a consumable, as the CSV's last five columns. */
type Item = [
  group: string,
  item: string,
  amount: string,
  unit: string,
  comment: string,
];

export interface ExportedReport {
  id: string;
  submittedAt: Date;
  customer: string;
  facility: string;
  caretaker: string;
  items: Item[];
}

const itemsOfReport = sql<Item[]>`to_json(
  array(
    select array[group_name, title, case when done then 'yes' else 'no' end, '', comment]
    from task_entries
    where org_id = report.org_id and report_id = report.id
    order by sort_order
  ) || array(
    select array['Consumables', name, trim_scale(quantity)::text, unit, '']
    from consumable_uses
    where org_id = report.org_id and report_id = report.id
    order by sort_order
  )
)`.as('items');

/**
 * The whole list in its order. Each batch is one short query, so however slowly an export is
 * read, it holds no database connection while it waits.
 */
export async function* batchesInOrder(
  db: Database,
  orgId: string,
  query: ReportQuery,
): AsyncGenerator<ExportedReport[]> {
  if (query.sort === 'date') {
    yield* batchesByDate(db, orgId, query, query.order);
    return;
  }
  // Read once, so that a rename during the export cannot skip or repeat a section.
  const sections = await sectionsInOrder(db, orgId, query).execute();
  for (const { id } of sections) {
    const section =
      query.sort === 'customer' ? { customerId: id } : { userId: id };
    yield* batchesByDate(db, orgId, { ...query, ...section }, 'desc');
  }
}

async function* batchesByDate(
  db: Database,
  orgId: string,
  filter: ReportFilter,
  order: OrderByDirection,
): AsyncGenerator<ExportedReport[]> {
  const reports = matchingReports(db, orgId, filter);
  let batch: ExportedReport[] = [];
  do {
    const next = byDate(reports, order, batch.at(-1)).limit(REPORTS_PER_BATCH);
    batch = await withNames(db, next)
      .clearSelect()
      .select([
        'report.id',
        'submittedAt',
        'customers.name as customer',
        'facilities.name as facility',
        'displayName as caretaker',
        itemsOfReport,
      ])
      .orderBy('submittedAt', order)
      .orderBy('report.id', order)
      .execute();
    if (batch.length > 0) {
      yield batch;
    }
  } while (batch.length === REPORTS_PER_BATCH);
}
