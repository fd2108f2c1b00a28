import { sql } from 'kysely';
import type { Edit } from './syncedRows';

export type SortedTable = 'customers' | 'taskGroups' | 'tasks';

export async function lastPlace(
  { trx, orgId }: Edit,
  table: SortedTable,
): Promise<number> {
  const { place } = await trx
    .selectFrom(table)
    .select(sql<number>`coalesce(max(sort_order) + 1, 0)`.as('place'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return place;
}

/**
 * The listed rows trade places among themselves, and the others stay where they are. So a list
 * may hold just one group's tasks, and a list that is out of date does no harm.
 */
export async function reorder(
  { trx, orgId, changeNo }: Edit,
  table: SortedTable,
  ids: string[],
): Promise<void> {
  const rows = await trx
    .selectFrom(table)
    .select(['id', 'sortOrder'])
    .where('orgId', '=', orgId)
    .where('id', '=', sql<string>`any(${ids})`)
    .where('deletedAt', 'is', null)
    .orderBy('sortOrder')
    .execute();
  const liveIds = new Set(rows.map(row => row.id));
  const orderedIds = [...new Set(ids)].filter(id => liveIds.has(id));
  const places = rows.map(row => row.sortOrder);

  await sql`
    update ${sql.table(table)} set sort_order = place, change_no = ${changeNo}
    from unnest(${orderedIds}::uuid[], ${places}::integer[]) as moves (moved_id, place)
    where org_id = ${orgId} and id = moved_id and sort_order <> place
  `.execute(trx);
}
