import { createHash, randomBytes } from 'node:crypto';
import type { Role } from '@doorpost/domain';
import type { Database } from '../db/connect';

/** Who is asking, as the database has it now. */
export interface Caller {
  userId: string;
  orgId: string;
  role: Role;
  isOwner: boolean;
  entitlementActive: boolean;
  entitlementCheckedAt: Date | null;
  everPaid: boolean;
}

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

export function findCaller(
  db: Database,
  token: string,
): Promise<Caller | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .select([
      'userId',
      'orgId',
      'role',
      'isOwner',
      'entitlementActive',
      'entitlementCheckedAt',
      'everPaid',
    ])
    .where('tokenHash', '=', hashToken(token))
    .where('active', '=', true)
    .executeTakeFirst();
}
