import { expect, onTestFinished } from 'vitest';
import { sql } from 'kysely';
import { server } from './server';

/** A transaction that stays open until the test commits it, or ends. */
export async function anOpenTransaction() {
  const trx = await server.db.startTransaction().execute();
  onTestFinished(async () => {
    if (!trx.isCommitted) {
      await trx.rollback().execute();
    }
  });
  return trx;
}

/** Holds up every query of the table until the transaction commits. */
export async function aTransactionLocking(table) {
  const trx = await anOpenTransaction();
  await sql`lock table ${sql.table(table)}`.execute(trx);
  return trx;
}

const WAITING = `pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and wait_event_type = 'Lock'`;

export const untilQueriesWait = (count = 1) =>
  expect
    .poll(
      async () => (await server.pool.query(`select from ${WAITING}`)).rowCount,
      { timeout: 30_000 },
    )
    .toBe(count);

export async function failTheWaitingQuery() {
  await untilQueriesWait();
  await server.pool.query(`select pg_cancel_backend(pid) from ${WAITING}`);
}
