import type {
  FastifyRateLimitStore,
  RateLimitPluginOptions,
} from '@fastify/rate-limit';
import type { Dependencies } from '../dependencies';
import { Refusal, tryAgainIn } from './refusal';
import { countRequest } from './requestCounts';

/** Limits each client on the routes that set `config.rateLimit`. */
export function rateLimitOptions(
  dependencies: Dependencies,
): RateLimitPluginOptions {
  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, done, timeWindow) => {
      countRequest(dependencies, key, timeWindow).then(
        count => done(null, count),
        done,
      );
    };

    // The `groupId` of a route's limit keeps its keys apart from the others'.
    child(): FastifyRateLimitStore {
      return this;
    }
  }

  return {
    global: false,
    store: DatabaseStore,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal(429, {
        code: 'too_many_requests',
        message: `Too many requests have come from this network. ${tryAgainIn(ttl)}`,
      }),
  };
}
