import { sql } from 'kysely';
import { buildApp, type AppOptions } from './app';
import { connect, type Connection, type Database } from './db/connect';
import { migrate } from './db/migrate';
import type { Dependencies } from './dependencies';
import { SettingsError } from './settings';

interface StartOptions
  extends AppOptions, Pick<Dependencies, 'mailer' | 'stores' | 'authSecret'> {
  databaseUrl: string;
  host: string;
  port: number;
  now?: Dependencies['now'];
}

interface RunningServer extends Connection {
  url: string;
  /** Finishes the requests in flight, then closes the database connections. */
  close(): Promise<void>;
}

/** Connects, migrates, builds the app and listens. */
export async function startServer({
  databaseUrl,
  host,
  port,
  logger,
  trustProxy,
  now = () => new Date(),
  ...services
}: StartOptions): Promise<RunningServer> {
  const { db, pool } = connect(databaseUrl);
  try {
    await requireDatabase(db);
    await migrate(db);
    const app = await buildApp(
      { db, pool, now, ...services },
      { logger, trustProxy },
    );
    const url = await app.listen({ host, port }).catch(async (error: Error) => {
      await app.close();
      throw new SettingsError(
        `Cannot listen (${error.message}). Set HOST and PORT to a free address.`,
      );
    });
    const close = async (): Promise<void> => {
      await app.close();
      await db.destroy();
    };
    return { url, db, pool, close };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

async function requireDatabase(db: Database): Promise<void> {
  const { rows } = await sql<{ serverEncoding: string }>`show server_encoding`
    .execute(db)
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      // A host with several addresses fails with a code and no message.
      throw new SettingsError(
        `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      );
    });
  // Any other would refuse a signed report for an emoji in a comment.
  if (rows[0]?.serverEncoding !== 'UTF8') {
    throw new SettingsError(
      'Set DATABASE_URL to a database with the encoding UTF8.',
    );
  }
}
