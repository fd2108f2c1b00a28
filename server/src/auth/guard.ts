import type {
  FastifyContextConfig,
  FastifyRequest,
  onRequestAsyncHookHandler,
} from 'fastify';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusal';
import { findCaller, type Caller } from './sessions';

type Access = 'public' | 'member' | 'admin' | 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Administrators, unless it says otherwise. */
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export function accessOf(config?: FastifyContextConfig): Access {
  return config?.access ?? 'admin';
}

export function bearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}

export function guardAccess(
  dependencies: Dependencies,
): onRequestAsyncHookHandler {
  return async request => {
    const access = accessOf(request.routeOptions.config);
    if (access === 'public' || request.is404) {
      return;
    }
    const token = bearerToken(request);
    const caller = token && (await findCaller(dependencies, token));
    if (!caller) {
      throw new Refusal(401, { code: 'signed_out', message: 'Sign in again.' });
    }
    if (access === 'admin' && caller.role !== 'admin') {
      throw new Refusal(403, {
        code: 'forbidden',
        message: 'Only an administrator can do this.',
      });
    }
    if (access === 'owner' && !caller.isOwner) {
      throw new Refusal(403, {
        code: 'forbidden',
        message: 'Only the account owner can do this.',
      });
    }
    request.caller = caller;
  };
}
