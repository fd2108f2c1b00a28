import type { Database } from '../../server/src/db/connect';
import { deleteOrganization } from '../../server/src/users/organization';
import { startBackend } from '../server/backend';
import { importDistrict } from './district';
import { createBrightside, createKeystone } from './organizations';
import { PEOPLE } from './people';

// Created last, so it exists only beside a whole demo.
const MARKER_TABLE = 'dev_demo_complete';

async function isSeeded(db: Database): Promise<boolean> {
  const tables = await db.introspection.getTables();
  return tables.some(({ name }) => name === MARKER_TABLE);
}

async function removeInterruptedDemo(db: Database): Promise<void> {
  const organizations = await db
    .selectFrom('organizations')
    .innerJoin('users', 'users.orgId', 'organizations.id')
    .select(['organizations.id', 'organizations.name'])
    .where('isOwner', '=', true)
    .where('email', 'in', [PEOPLE.olivia.email, PEOPLE.nora.email])
    .execute();
  for (const { id, name } of organizations) {
    await deleteOrganization(db, id, name);
  }
}

/** Makes the demo through the HTTP API, on a server of its own whose clock can be set back. */
export async function seedDemoOnce(databaseUrl: string): Promise<void> {
  let serverTime = Date.now();
  const backend = await startBackend({
    databaseUrl,
    now: () => new Date(serverTime),
  });
  try {
    if (await isSeeded(backend.db)) {
      return;
    }
    await removeInterruptedDemo(backend.db);
    await importDistrict(backend);
    await createBrightside(backend, time => {
      serverTime = Math.min(time, Date.now());
    });
    await createKeystone(backend);
    await backend.db.schema
      .createTable(MARKER_TABLE)
      .addColumn('unused', 'boolean')
      .execute();
  } finally {
    await backend.close();
  }
}
