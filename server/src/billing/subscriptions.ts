import { idSchema, type StorePlatform } from '@doorpost/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/connect';
import { withDeadline } from './deadline';
import type { StoreSubscription } from './storeVerifier';

/** Which store was asked, for whom and when. */
interface Inquiry {
  platform: StorePlatform;
  orgId: string;
  checkedAt: Date;
}

export type Standing = 'paid' | 'unpaid' | 'heldByAnother';

/** Keeps a store's answer, and says what it means for the organization that asked. */
export async function recordSubscription(
  db: Database,
  inquiry: Inquiry,
  subscription: StoreSubscription,
  log: FastifyBaseLogger,
): Promise<Standing> {
  const { paidUntil, replaces, acknowledge } = subscription;
  const { orgId, replaced } = await save(db, inquiry, subscription);
  if (orgId !== inquiry.orgId) {
    return 'heldByAnother';
  }
  if (replaced || paidUntil === null || paidUntil <= inquiry.checkedAt) {
    return 'unpaid';
  }
  if (replaces) {
    await markReplaced(db, inquiry, replaces);
  }
  if (acknowledge) {
    // The phone acknowledges too, and so does the next check.
    await withDeadline(acknowledge()).catch(error =>
      log.warn(error, 'A purchase could not be acknowledged'),
    );
  }
  return 'paid';
}

/**
 * A subscription belongs to the organization that it was bought for. If it names none, or one
 * that has been deleted, it stays with the first to report it.
 */
async function save(
  db: Database,
  inquiry: Inquiry,
  { id: storeId, boughtFor, paidUntil }: StoreSubscription,
): Promise<{ orgId: string; replaced: boolean }> {
  const buyerId = await findOrganizationId(db, boughtFor);
  return db
    .insertInto('subscriptions')
    .values({ ...inquiry, storeId, paidUntil, orgId: buyerId ?? inquiry.orgId })
    .onConflict(conflict =>
      conflict.columns(['platform', 'storeId']).doUpdateSet({
        paidUntil,
        checkedAt: inquiry.checkedAt,
        ...(buyerId && { orgId: buyerId }),
      }),
    )
    .returning(['orgId', 'replaced'])
    .executeTakeFirstOrThrow();
}

async function findOrganizationId(
  db: Database,
  boughtFor: string | null,
): Promise<string | undefined> {
  const { data: id } = idSchema.safeParse(boughtFor);
  if (!id) {
    return undefined;
  }
  const organization = await db
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return organization?.id;
}

async function markReplaced(
  db: Database,
  inquiry: Inquiry,
  storeId: string,
): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values({ ...inquiry, storeId, replaced: true })
    .onConflict(conflict =>
      conflict.columns(['platform', 'storeId']).doUpdateSet({ replaced: true }),
    )
    .execute();
}
