import { randomInt } from 'node:crypto';
import { DAY } from '@doorpost/domain';
import Fastify from 'fastify';
import { afterAll, beforeEach } from 'vitest';
import { server } from './server';

export const APP_ID = 'app.doorpost';
export const PRODUCT_ID = 'app.doorpost.team';

export const inDays = days => server.time + days * DAY;

/** What both mock stores share: their books, and an HTTP server that can be made to fail. */
export function useMockStore(platform) {
  const http = Fastify({ routerOptions: { maxParamLength: 20_000 } });
  const store = {
    platform,
    http,
    subscriptions: new Map(),
    requests: [],
    /** The status that every request gets, while set. */
    failWith: null,
    listen: () => http.listen({ host: '127.0.0.1', port: 0 }),

    /** Sells a subscription. Change the result to change what the store says of it. */
    sell({ orgId }, overrides = {}) {
      const subscription = {
        id: String(randomInt(2 ** 47)),
        orgId,
        productId: PRODUCT_ID,
        state: 'active',
        expiresAt: inDays(30),
        ...overrides,
      };
      store.subscriptions.set(subscription.id, subscription);
      return subscription;
    },

    reportToken: (member, purchaseToken) =>
      member.post('/billing/purchases', { platform, purchaseToken }),
    report: async (member, subscription) =>
      store.reportToken(member, await store.tokenOf(subscription)),
  };

  http.addHook('onRequest', async (request, reply) => {
    store.requests.push(request.url);
    if (store.failWith) {
      return reply.status(store.failWith).send({});
    }
  });
  beforeEach(() => {
    Object.assign(store, { requests: [], failWith: null });
  });
  afterAll(() => http.close());
  return store;
}
