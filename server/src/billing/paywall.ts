import type { onRequestAsyncHookHandler } from 'fastify';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What the organization must have paid. An active subscription, unless the route says otherwise. */
    subscription?: 'none' | 'everPaid' | 'active';
  }
}

export function guardSubscription(
  _dependencies: Dependencies,
): onRequestAsyncHookHandler {
  return async request => {
    const { access, subscription = 'active' } = request.routeOptions.config;
    if (access === 'public' || request.is404 || subscription === 'none') {
      return;
    }
    const { entitlementActive, everPaid } = request.caller;
    if (!entitlementActive && !(subscription === 'everPaid' && everPaid)) {
      throw new Refusal(402, {
        code: 'subscription_required',
        message: 'Ask your administrator to activate the subscription.',
      });
    }
  };
}
