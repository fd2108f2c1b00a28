import { sql } from 'kysely';
import type { Database } from '../db/connect';

/**
 * A number that grows with every upload, deletion and rename, and costs the same to read however
 * long the history is. Read it before the rows that it stands for: then it can be too old, which
 * makes the phone load them again, but never too new.
 */
export async function readRevision(
  db: Database,
  orgId: string,
): Promise<number> {
  const { revision } = await db
    .selectNoFrom(
      sql<number>`
        coalesce((select sum(uploads) from upload_counts where org_id = ${orgId}), 0) +
        coalesce((select change_no from change_counters where org_id = ${orgId}), 0)
      `.as('revision'),
    )
    .executeTakeFirstOrThrow();
  return revision;
}
