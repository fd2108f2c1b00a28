import { sql, type Transaction } from 'kysely';
import type { Tables } from '../db/tables';
import { notFound } from '../http/refusal';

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
  // Locking the organization first rules out a deadlock with its deletion.
  const firstChange = trx
    .selectFrom('organizations')
    .select(['id', sql.lit(1).as('changeNo')])
    .where('id', '=', orgId)
    .forKeyShare();
  const { changeNo } = await trx
    .insertInto('changeCounters')
    .columns(['orgId', 'changeNo'])
    .expression(firstChange)
    .onConflict(conflict =>
      conflict
        .column('orgId')
        .doUpdateSet({ changeNo: sql`change_counters.change_no + 1` }),
    )
    .returning('changeNo')
    .executeTakeFirstOrThrow(() => notFound('organization'));
  return changeNo;
}
