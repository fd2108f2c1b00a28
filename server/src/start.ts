import type pg from 'pg';
import { buildApp, type AppOptions } from './app';
import { connect, type Connection } from './db/connect';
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

export interface RunningServer extends Connection {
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
    await requireDatabase(pool);
    await migrate(db);
    const app = await buildApp(
      { db, pool, now, ...services },
      { logger, trustProxy },
    );
    const url = await app.listen({ host, port }).catch((error: Error) => {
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
    await pool.end();
    throw error;
  }
}

async function requireDatabase(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    // A host with several addresses fails with a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  }
}
