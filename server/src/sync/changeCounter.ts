import { sql, type Transaction } from 'kysely';
import type { Tables } from '../db/tables';

/**
 * The number to stamp on the synced rows that this transaction writes.
 *
 * The counter stays locked until commit, so numbers become visible in order and no sync can pass
 * a row that commits late. Call it just before the first such write: earlier holds up the
 * organization's other writers, and later can deadlock with them.
 */
export async function nextChangeNo(
  trx: Transaction<Tables>,
  orgId: string,
): Promise<number> {
  const { changeNo } = await trx
    .insertInto('changeCounters')
    .values({ orgId, changeNo: 1 })
    .onConflict(conflict =>
      conflict
        .column('orgId')
        .doUpdateSet({ changeNo: sql`change_counters.change_no + 1` }),
    )
    .returning('changeNo')
    .executeTakeFirstOrThrow();
  return changeNo;
}
