import type { Invitation, User, UserChange } from '@doorpost/domain';
import type { NotNull } from 'kysely';
import { endSessionsOf } from '../auth/sessions';
import type { Database } from '../db/connect';
import { violates } from '../db/errors';
import { notFound, Refusal } from '../http/refusal';
import { isSameName } from './sameName';

/** Leaves out deleted accounts, which have no address. */
function selectUsers(db: Database) {
  return db
    .selectFrom('users')
    .select([
      'id',
      'orgId',
      'email',
      'displayName',
      'role',
      'isOwner',
      'active',
    ])
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>();
}

export const EMAIL_IN_USE = new Refusal(409, {
  code: 'email_in_use',
  message:
    'This address already has an active Doorpost account, and can have only one at a time. Its holder can delete that one under Account.',
});

/** The database holds these rules, so they also hold between simultaneous requests. */
function refuseBrokenRule(error: unknown): never {
  if (violates(error, 'users_active_email')) {
    throw EMAIL_IN_USE;
  }
  if (violates(error, 'owner_is_active_admin')) {
    throw new Refusal(409, {
      code: 'owner_protected',
      message: 'The account owner cannot be made a caretaker or deactivated.',
    });
  }
  throw error;
}

export function readUser(db: Database, id: string): Promise<User> {
  return selectUsers(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('user'));
}

export function findActiveUser(
  db: Database,
  email: string,
): Promise<User | undefined> {
  return selectUsers(db)
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function findDeactivatedUser(
  db: Database,
  orgId: string,
  { email, displayName }: Invitation,
): Promise<User | undefined> {
  const former = await selectUsers(db)
    .where(eb => eb.and({ orgId, email, active: false }))
    .execute();
  return former.find(user => isSameName(user.displayName, displayName));
}

export function listUsers(db: Database, orgId: string): Promise<User[]> {
  return selectUsers(db)
    .where('orgId', '=', orgId)
    .orderBy('displayName')
    .orderBy('id')
    .execute();
}

export async function addUser(
  db: Database,
  user: Omit<User, 'id' | 'active'>,
): Promise<User> {
  const generated = await db
    .insertInto('users')
    .values(user)
    .returning(['id', 'active'])
    .executeTakeFirstOrThrow()
    .catch(refuseBrokenRule);
  return { ...user, ...generated };
}

export async function changeUser(
  trx: Database,
  orgId: string,
  id: string,
  change: UserChange,
): Promise<User> {
  const user = await selectUsers(trx)
    .where(eb => eb.and({ orgId, id }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('user'));
  const { role = user.role, active = user.active } = change;
  await trx
    .updateTable('users')
    .set({ role, active })
    .where('id', '=', id)
    .execute()
    .catch(refuseBrokenRule);
  if (!active) {
    // Otherwise reactivating someone would sign their lost phone in again.
    await endSessionsOf(trx, id);
  }
  return { ...user, role, active };
}

/** The row stays, since signed reports keep the name. */
export async function eraseUser(db: Database, id: string): Promise<void> {
  await db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set({ email: null, active: false })
      .where('id', '=', id)
      .execute();
    await endSessionsOf(trx, id);
  });
}
