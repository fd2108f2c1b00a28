import { ASK_TO_SUBSCRIBE } from '@doorpost/domain';
import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusal';
import { claimRecheck, recheckEntitlement } from './recheck';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What the organization must have paid. An active subscription, unless the route says otherwise. */
    subscription?: 'none' | 'everPaid' | 'active';
  }
}

export function guardSubscription(
  dependencies: Dependencies,
): onRequestAsyncHookHandler {
  return async request => {
    const { access, subscription = 'active' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    // No answer could turn an upload away, so none waits for a store.
    if (subscription === 'everPaid' && request.caller.everPaid) {
      return;
    }
    // Free routes check as well, since a sync tells the phone the result.
    const entitled = await isEntitled(dependencies, request);
    if (!entitled && subscription !== 'none') {
      throw new Refusal(402, {
        code: 'subscription_required',
        message: ASK_TO_SUBSCRIBE,
      });
    }
  };
}

async function isEntitled(
  dependencies: Dependencies,
  { caller, log }: FastifyRequest,
): Promise<boolean> {
  const { orgId, entitlementActive, entitlementRecheckAt } = caller;
  const isDue =
    entitlementRecheckAt !== null && entitlementRecheckAt <= dependencies.now();
  return isDue && (await claimRecheck(dependencies, orgId))
    ? recheckEntitlement(dependencies, orgId, log)
    : entitlementActive;
}
