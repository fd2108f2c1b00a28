import type { Organization } from '@doorpost/domain';
import type { Database } from '../db/connect';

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
