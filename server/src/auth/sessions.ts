import { createHash, randomBytes } from 'node:crypto';
import { DAY, HOUR, type Role } from '@doorpost/domain';
import type { Database } from '../db/connect';
import type { Dependencies } from '../dependencies';

const UNUSED_LIFETIME = 90 * DAY;
// A session's last use is noted this coarsely, so that most requests write nothing.
const USE_NOTED_EVERY = HOUR;

/** Who is asking, as the database has it now. */
export interface Caller {
  userId: string;
  orgId: string;
  role: Role;
  isOwner: boolean;
  entitlementActive: boolean;
  entitlementRecheckAt: Date | null;
  everPaid: boolean;
}

// Every request runs this, and planning it costs more than running it. Its name makes it a
// prepared statement, which Kysely cannot do.
const FIND_CALLER = {
  name: 'find-caller',
  text: `
    select user_id as "userId", org_id as "orgId", role, is_owner as "isOwner",
      entitlement_active as "entitlementActive", entitlement_recheck_at as "entitlementRecheckAt",
      ever_paid as "everPaid", last_used_at as "lastUsedAt"
    from sessions
    join users on users.id = sessions.user_id
    join organizations on organizations.id = users.org_id
    where token_hash = $1 and users.active`,
};

const hashToken = (token: string): Buffer =>
  createHash('sha256').update(token).digest();

export async function startSession(
  db: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function findCaller(
  { db, pool, now }: Dependencies,
  token: string,
): Promise<Caller | undefined> {
  const tokenHash = hashToken(token);
  const { rows } = await pool.query<Caller & { lastUsedAt: Date }>({
    ...FIND_CALLER,
    values: [tokenHash],
  });
  if (!rows[0]) {
    return undefined;
  }
  const { lastUsedAt, ...caller } = rows[0];
  const unusedFor = now().getTime() - lastUsedAt.getTime();
  if (unusedFor > UNUSED_LIFETIME) {
    return undefined;
  }
  if (unusedFor >= USE_NOTED_EVERY) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return caller;
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', hashToken(token))
    .execute();
}

export async function endSessionsOf(
  db: Database,
  userId: string,
): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteExpiredSessions(
  db: Database,
  now: Date,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', new Date(now.getTime() - UNUSED_LIFETIME))
    .execute();
}
