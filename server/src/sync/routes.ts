import { syncChangesSchema, type SyncChanges } from '@doorpost/domain';
import { z } from 'zod';
import type { Caller } from '../auth/sessions';
import type { Database } from '../db/connect';
import type { Routes } from '../http/routes';
import { readOrganization } from '../users/organization';
import { readUser } from '../users/users';
import { NO_CHANGES, readChanges } from './changes';
import { placeCursor, readSyncPoint, toCursor } from './cursor';

export const syncRoutes: Routes = async (app, { db }) => {
  app.get(
    '/sync',
    {
      config: { access: 'member', subscription: 'none' },
      schema: {
        summary: 'Fetch what a phone caches, or what changed since a cursor',
        tags: ['Sync'],
        querystring: z.object({ since: z.string().default('') }),
        response: { 200: syncChangesSchema },
      },
    },
    ({ caller, query }) =>
      db
        .transaction()
        // One snapshot, so that the cursor and every list tell of the same moment.
        .setIsolationLevel('repeatable read')
        .execute(trx => sync(trx, caller, query.since)),
  );
};

async function sync(
  db: Database,
  { orgId, userId }: Caller,
  cursor: string,
): Promise<SyncChanges> {
  const point = await readSyncPoint(db, orgId);
  const since = placeCursor(cursor, point);
  const changes =
    since === point.changeNo ? NO_CHANGES : await readChanges(db, orgId, since);
  return {
    cursor: toCursor(point),
    full: since === null,
    user: await readUser(db, userId),
    organization: await readOrganization(db, orgId),
    ...changes,
  };
}
