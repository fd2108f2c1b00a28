import type { ReportFilter, ReportQuery } from '@doorpost/domain';
import { sql, type InferResult, type OrderByDirection } from 'kysely';
import type { Connection } from '../db/connect';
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
  submitted: Date;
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
  connection: Connection,
  orgId: string,
  query: ReportQuery,
): AsyncGenerator<ExportedReport[]> {
  if (query.sort === 'date') {
    yield* batchesByDate(connection, orgId, query, query.order);
    return;
  }
  // Read once, so that a rename during the export cannot skip or repeat a section.
  const sections = await sectionsInOrder(connection.db, orgId, query).execute();
  for (const { id } of sections) {
    const section =
      query.sort === 'customer' ? { customerId: id } : { userId: id };
    yield* batchesByDate(connection, orgId, { ...query, ...section }, 'desc');
  }
}

async function* batchesByDate(
  { db, pool }: Connection,
  orgId: string,
  filter: ReportFilter,
  order: OrderByDirection,
): AsyncGenerator<ExportedReport[]> {
  const reports = matchingReports(db, orgId, filter);
  let batch: ExportedReport[] = [];
  do {
    const last = batch.at(-1);
    const after = last && { submittedAt: last.submitted, id: last.id };
    const next = byDate(reports, order, after).limit(REPORTS_PER_BATCH);
    const query = withNames(db, next)
      .clearSelect()
      .select([
        'report.id',
        'submittedAt as submitted',
        'customers.name as customer',
        'facilities.name as facility',
        'displayName as caretaker',
        itemsOfReport,
      ])
      .orderBy('submittedAt', order)
      .orderBy('report.id', order)
      .compile();
    // Rows read through Kysely linger until a full garbage collection, which doubles the memory.
    const values = [...query.parameters];
    batch = (
      await pool.query<InferResult<typeof query>[number]>(query.sql, values)
    ).rows;
    if (batch.length > 0) {
      yield batch;
    }
  } while (batch.length === REPORTS_PER_BATCH);
}
