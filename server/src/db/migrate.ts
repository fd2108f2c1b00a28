import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connect';
import { accounts } from './migrations/001-accounts';
import { setup } from './migrations/002-setup';
import { reports } from './migrations/003-reports';
import { billing } from './migrations/004-billing';
import { geo } from './migrations/005-geo';

const run = (statements: string): Migration => ({
  up: async db => {
    await sql.raw(statements).execute(db);
  },
});

// A released migration never changes. Add a new one instead.
const migrations = {
  '001-accounts': run(accounts),
  '002-setup': run(setup),
  '003-reports': run(reports),
  '004-billing': run(billing),
  '005-geo': run(geo),
};

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
