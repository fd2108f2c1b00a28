import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { SettingsError } from '../../server/src/settings';

const NO_SUCH_DATABASE = '3D000';

export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/doorpost_dev';

function urlOfDatabase(name: string): string {
  return Object.assign(new URL(devDatabaseUrl), { pathname: `/${name}` }).href;
}

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function administer(statement: string): Promise<void> {
  await execute(urlOfDatabase('postgres'), statement).catch(explain);
}

// A host with several addresses fails with a code and no message.
function explain({ message, code }: NodeJS.ErrnoException): never {
  throw new SettingsError(
    `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  await execute(devDatabaseUrl, 'select 1').catch(error =>
    error.code === NO_SUCH_DATABASE
      ? createDatabase(decodeURI(new URL(devDatabaseUrl).pathname.slice(1)))
      : explain(error),
  );
}

function createDatabase(name: string): Promise<void> {
  return administer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the dev server, for a test or a benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `doorpost_tmp_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name);
  return {
    url: urlOfDatabase(name),
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}
