import type { StorePlatform } from '@doorpost/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Dependencies } from '../dependencies';
import { withDeadline } from './deadline';
import { RETRY_DELAY, settleEntitlement } from './entitlement';
import { recordSubscription } from './subscriptions';

/**
 * True for one of all the requests, in any process, that find a check due. It moves the next check
 * on a little, so a process that dies while asking leaves nothing locked.
 */
export async function claimRecheck(
  { db, now }: Dependencies,
  orgId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('organizations')
    .set({ entitlementRecheckAt: new Date(now().getTime() + RETRY_DELAY) })
    .where('id', '=', orgId)
    .where('entitlementRecheckAt', '<=', now())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Asks the stores about the organization's subscriptions, and says whether it is entitled now. */
export async function recheckEntitlement(
  dependencies: Dependencies,
  orgId: string,
  log: FastifyBaseLogger,
): Promise<boolean> {
  const { db, now } = dependencies;
  const subscriptions = await db
    .selectFrom('subscriptions')
    .select(['platform', 'storeId', 'orgId'])
    .where('orgId', '=', orgId)
    .where('replaced', '=', false)
    .execute();
  await Promise.all(
    subscriptions.map(subscription =>
      refresh(dependencies, subscription, log).catch(error =>
        log.warn(error, 'A subscription could not be checked'),
      ),
    ),
  );
  return settleEntitlement(db, orgId, now());
}

interface KnownSubscription {
  platform: StorePlatform;
  storeId: string;
  orgId: string;
}

async function refresh(
  { db, stores, now }: Dependencies,
  { platform, storeId, orgId }: KnownSubscription,
  log: FastifyBaseLogger,
): Promise<void> {
  const store = stores[platform];
  if (!store) {
    throw new Error(`The ${platform} store has no settings.`);
  }
  const answer = await withDeadline(store.lookUp(storeId));
  const forgotten = { id: storeId, boughtFor: null, paidUntil: null };
  const inquiry = { platform, orgId, checkedAt: now() };
  await recordSubscription(db, inquiry, answer ?? forgotten, log);
}
