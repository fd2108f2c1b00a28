import {
  ENTITLEMENT_GRACE,
  ENTITLEMENT_RECHECK,
  MINUTE,
} from '@doorpost/domain';
import type { Database } from '../db/connect';

/** How soon a silent store, or one that reported a lapse, is asked again. */
export const RETRY_DELAY = 5 * MINUTE;

/** What a store last said of a subscription, and when. */
interface Answer {
  paidUntil: Date | null;
  checkedAt: Date;
}

// The period may have ended since the answer. Most renew, so only the store can end the access.
function grantsAccess({ paidUntil, checkedAt }: Answer, now: Date): boolean {
  const wasPaid = paidUntil !== null && paidUntil > checkedAt;
  return wasPaid && now.getTime() - checkedAt.getTime() <= ENTITLEMENT_GRACE;
}

function nextCheck({ paidUntil, checkedAt }: Answer, now: Date): number {
  const freshUntil = Math.min(
    paidUntil?.getTime() ?? 0,
    checkedAt.getTime() + ENTITLEMENT_RECHECK,
  );
  return freshUntil > now.getTime() ? freshUntil : now.getTime() + RETRY_DELAY;
}

/** Works out from its subscriptions whether the organization is entitled. Nothing else sets that. */
export function settleEntitlement(
  db: Database,
  orgId: string,
  now: Date,
): Promise<boolean> {
  return db.transaction().execute(async trx => {
    // This kind of lock lets the organization's reports be stored meanwhile.
    await trx
      .selectFrom('organizations')
      .select('id')
      .where('id', '=', orgId)
      .forNoKeyUpdate()
      .execute();
    const answers = await trx
      .selectFrom('subscriptions')
      .select(['paidUntil', 'checkedAt'])
      .where('orgId', '=', orgId)
      .where('replaced', '=', false)
      .orderBy('checkedAt', 'desc')
      .execute();

    const granting = answers.find(answer => grantsAccess(answer, now));
    const deciding = granting ?? answers[0];
    await trx
      .updateTable('organizations')
      .set({
        entitlementActive: granting !== undefined,
        entitlementCheckedAt: deciding?.checkedAt ?? now,
        entitlementRecheckAt: deciding
          ? new Date(nextCheck(deciding, now))
          : null,
        ...(granting && { everPaid: true }),
      })
      .where('id', '=', orgId)
      .execute();
    return granting !== undefined;
  });
}
