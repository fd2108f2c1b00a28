import type { Transaction } from 'kysely';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';
import { notFound } from '../http/refusal';
import { nextChangeNo } from '../sync/changeCounter';

const ROW_NAMES = {
  customers: 'customer',
  taskGroups: 'task group',
  tasks: 'task',
  facilities: 'facility',
};
type SyncedTable = keyof typeof ROW_NAMES;

/** A transaction on one organization's synced rows. Each row that it writes takes `changeNo`. */
export interface Edit {
  trx: Transaction<Tables>;
  orgId: string;
  changeNo: number;
}

/**
 * An organization's edits run one at a time, since each holds its change counter. So whatever an
 * edit has checked, such as that a customer has no facilities, is still true when it commits.
 */
export function runEdit<Result>(
  db: Database,
  orgId: string,
  work: (edit: Edit) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    const changeNo = await nextChangeNo(trx, orgId);
    return work({ trx, orgId, changeNo });
  });
}

export async function hasRow(
  { trx, orgId }: Edit,
  table: SyncedTable,
  id: string,
): Promise<boolean> {
  const row = await trx
    .selectFrom(table)
    .select('id')
    .where(eb => eb.and({ orgId, id }))
    .executeTakeFirst();
  return row !== undefined;
}

export async function requireLiveRow(
  { trx, orgId }: Edit,
  table: SyncedTable,
  id: string,
): Promise<void> {
  await trx
    .selectFrom(table)
    .select('id')
    .where(eb => eb.and({ orgId, id }))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound(ROW_NAMES[table]));
}

export async function softDelete(
  edit: Edit,
  table: SyncedTable,
  id: string,
  deletedAt: Date,
): Promise<void> {
  const { trx, orgId, changeNo } = edit;
  await requireLiveRow(edit, table, id);
  await trx
    .updateTable(table)
    .set({ deletedAt, changeNo })
    .where(eb => eb.and({ orgId, id }))
    .execute();
}
