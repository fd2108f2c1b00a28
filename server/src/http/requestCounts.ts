import { sql } from 'kysely';
import type { Database } from '../db/connect';
import type { Dependencies } from '../dependencies';

interface RequestCount {
  current: number;
  /** Milliseconds until the count starts again. */
  ttl: number;
}

/** Counts in the database, so that a limit holds however many processes share the traffic. */
export async function countRequest(
  { db, now }: Dependencies,
  key: string,
  timeWindow: number,
): Promise<RequestCount> {
  const time = now();
  const isOver = sql`request_counts.resets_at <= ${time}`;
  const { count, resetsAt } = await db
    .insertInto('requestCounts')
    .values({ key, count: 1, resetsAt: new Date(time.getTime() + timeWindow) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else request_counts.count + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else request_counts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return { current: count, ttl: resetsAt.getTime() - time.getTime() };
}

export async function uncountRequest(db: Database, key: string): Promise<void> {
  await db
    .updateTable('requestCounts')
    .set(eb => ({ count: eb('count', '-', 1) }))
    .where('key', '=', key)
    .execute();
}

export async function resetCount(db: Database, key: string): Promise<void> {
  await db.deleteFrom('requestCounts').where('key', '=', key).execute();
}

export async function deleteExpiredCounts(
  db: Database,
  now: Date,
): Promise<void> {
  await db.deleteFrom('requestCounts').where('resetsAt', '<=', now).execute();
}
