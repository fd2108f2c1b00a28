import type { Organization, SignUp, User } from '@doorpost/domain';
import type { Database } from '../db/connect';
import { Refusal } from '../http/refusal';
import { isSameName } from './sameName';
import { addUser } from './users';

export async function readOrganization(
  db: Database,
  orgId: string,
): Promise<Organization> {
  const row = await db
    .selectFrom('organizations')
    .innerJoin('users', 'users.orgId', 'organizations.id')
    .select([
      'organizations.id',
      'name',
      'displayName as ownerName',
      'entitlementActive',
      'entitlementCheckedAt',
    ])
    .where('organizations.id', '=', orgId)
    .where('isOwner', '=', true)
    .executeTakeFirstOrThrow();
  return {
    ...row,
    entitlementCheckedAt: row.entitlementCheckedAt?.toISOString() ?? null,
  };
}

/** Returns the owner. */
export async function createOrganization(
  trx: Database,
  { organizationName, email, displayName }: SignUp,
): Promise<User> {
  const { id: orgId } = await trx
    .insertInto('organizations')
    .values({ name: organizationName })
    .returning('id')
    .executeTakeFirstOrThrow();
  return addUser(trx, {
    orgId,
    email,
    displayName,
    role: 'admin',
    isOwner: true,
  });
}

export async function deleteOrganization(
  db: Database,
  orgId: string,
  typedName: string | undefined,
): Promise<void> {
  const { name } = await readOrganization(db, orgId);
  if (!typedName || !isSameName(typedName, name)) {
    throw new Refusal(400, {
      code: 'invalid_input',
      message: `Type the organization’s name, ${name}, to delete it.`,
    });
  }
  await db.deleteFrom('organizations').where('id', '=', orgId).execute();
}
