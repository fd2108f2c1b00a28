import { organizationSchema, purchaseSchema } from '@doorpost/domain';
import type { FastifyBaseLogger } from 'fastify';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { readOrganization } from '../users/organization';
import { withDeadline } from './deadline';
import { settleEntitlement } from './entitlement';
import type {
  PurchaseClaim,
  StoreSubscription,
  StoreVerifier,
} from './storeVerifier';
import { recordSubscription } from './subscriptions';

export const billingRoutes: Routes = async (app, { db, stores, now }) => {
  app.post(
    '/billing/purchases',
    {
      config: { access: 'owner', subscription: 'none' },
      schema: {
        summary:
          'Verify a purchase with its store and activate the organization',
        tags: ['Billing'],
        body: purchaseSchema,
        response: { 200: organizationSchema },
      },
    },
    async ({ body: { platform, purchaseToken }, caller: { orgId }, log }) => {
      const claim = { purchaseToken, orgId };
      const subscription = await verify(stores[platform], claim, log);
      const inquiry = { platform, orgId, checkedAt: now() };
      const standing = await recordSubscription(db, inquiry, subscription, log);
      if (standing === 'heldByAnother') {
        throw new Refusal(409, {
          code: 'purchase_in_use',
          message:
            'This subscription belongs to another organization. Use a different store account.',
        });
      }
      await settleEntitlement(db, orgId, now());
      if (standing === 'unpaid') {
        throw new Refusal(422, {
          code: 'purchase_inactive',
          message:
            'This subscription has ended or is not paid. Check it in your store account.',
        });
      }
      return readOrganization(db, orgId);
    },
  );
};

async function verify(
  store: StoreVerifier | undefined,
  claim: PurchaseClaim,
  log: FastifyBaseLogger,
): Promise<StoreSubscription> {
  if (!store) {
    throw new Refusal(422, {
      code: 'store_not_set_up',
      message: 'This server is not set up for purchases from this store.',
    });
  }
  const subscription = await withDeadline(store.verify(claim)).catch(error => {
    log.warn(error, 'A purchase could not be verified');
    throw new Refusal(503, {
      code: 'store_unreachable',
      message: 'The store cannot confirm the purchase just now. Try again.',
    });
  });
  if (!subscription) {
    throw new Refusal(422, {
      code: 'purchase_invalid',
      message: 'The store does not know this as a Doorpost subscription.',
    });
  }
  return subscription;
}
