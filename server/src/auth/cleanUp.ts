import { HOUR } from '@doorpost/domain';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/connect';
import type { Dependencies } from '../dependencies';
import { deleteExpiredCounts } from '../http/requestCounts';
import { deleteStaleCodes } from './codes';
import { deleteExpiredSessions } from './sessions';

/** Only frees space: whatever has expired is refused whether or not its row is still there. */
export async function cleanUp(db: Database, now: Date): Promise<void> {
  await deleteStaleCodes(db, now);
  await deleteExpiredCounts(db, now);
  await deleteExpiredSessions(db, now);
}

export function cleanUpHourly(
  app: FastifyInstance,
  { db, now }: Dependencies,
): void {
  const run = (): Promise<void> =>
    cleanUp(db, now()).catch(error => app.log.warn(error));
  const timer = setInterval(run, HOUR);
  app.addHook('onReady', run);
  app.addHook('onClose', async () => clearInterval(timer));
}
