import { importDistrict } from '../demo/district';
import { seedDemoOnce } from '../demo/seedOnce';
import { startBackend, type Backend } from './backend';
import { createThrowawayDatabase } from './databases';

/** A backend for tests and screenshots, on free ports and a database that goes when it closes. */
export async function startThrowawayBackend({
  demo = false,
} = {}): Promise<Backend> {
  const database = await createThrowawayDatabase();
  try {
    if (demo) {
      await seedDemoOnce(database.url);
    }
    const backend: Backend = await startBackend({
      databaseUrl: database.url,
      // Every test signs in from one client, which would reach its limit. Each address keeps its own.
      onMail: () =>
        backend.db
          .deleteFrom('requestCounts')
          .where('key', 'like', '127.0.0.1%')
          .execute(),
    });
    await importDistrict(backend);
    return { ...backend, close: () => backend.close().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
