import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/doorpost_dev';

function urlOfDatabase(name: string): string {
  return Object.assign(new URL(devDatabaseUrl), { pathname: `/${name}` }).href;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(urlOfDatabase('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the dev server, for a test or a benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `doorpost_tmp_${randomUUID().replaceAll('-', '')}`;
  await administer(
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  return {
    url: urlOfDatabase(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
