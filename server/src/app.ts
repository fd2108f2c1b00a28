import Fastify, {
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { guardAccess } from './auth/guard';
import { authRoutes } from './auth/routes';
import { guardSubscription } from './billing/paywall';
import { billingRoutes } from './billing/routes';
import type { Dependencies } from './dependencies';
import { facilityRoutes } from './facilities/routes';
import { geoRoutes } from './geo/routes';
import { handleError } from './http/errorHandler';
import { reportRoutes } from './reports/routes';
import { setupRoutes } from './setup/routes';
import { syncRoutes } from './sync/routes';
import { userRoutes } from './users/routes';

export type AppOptions = Pick<FastifyServerOptions, 'logger' | 'trustProxy'>;

const FEATURES = [
  authRoutes,
  syncRoutes,
  reportRoutes,
  facilityRoutes,
  setupRoutes,
  userRoutes,
  billingRoutes,
  geoRoutes,
];

export async function buildApp(
  dependencies: Dependencies,
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify(options);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.addHook('onRequest', guardAccess(dependencies));
  app.addHook('onRequest', guardSubscription(dependencies));
  for (const routes of FEATURES) {
    await app.register(routes, dependencies);
  }
  return app;
}
