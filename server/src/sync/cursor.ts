import { randomUUID } from 'node:crypto';
import type { Database } from '../db/connect';

/** How far an organization's changes have come. */
interface SyncPoint {
  epoch: string;
  orgId: string;
  changeNo: number;
}

export async function readSyncPoint(
  db: Database,
  orgId: string,
): Promise<SyncPoint> {
  const { epoch, changeNo } = await db
    .selectFrom('syncEpoch')
    .leftJoin('changeCounters', join => join.on('orgId', '=', orgId))
    .select(['epoch', 'changeNo'])
    .executeTakeFirstOrThrow();
  return { epoch, orgId, changeNo: changeNo ?? 0 };
}

export function toCursor({ epoch, orgId, changeNo }: SyncPoint): string {
  return `${epoch}.${orgId}.${changeNo}`;
}

/** The cursor's change number, or null if it does not lie in the history that leads to `now`. */
export function placeCursor(cursor: string, now: SyncPoint): number | null {
  const changeNo = Number(/\.(\d+)$/.exec(cursor)?.[1]);
  const isOurs = cursor === toCursor({ ...now, changeNo });
  return isOurs && changeNo <= now.changeNo ? changeNo : null;
}

/** Voids every cursor. A restored backup reuses change numbers that phones have already seen. */
export async function renewEpoch(db: Database): Promise<void> {
  await db.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute();
}
