import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { cleanUpHourly } from './auth/cleanUp';
import { guardAccess } from './auth/guard';
import { authRoutes } from './auth/routes';
import { guardSubscription } from './billing/paywall';
import { billingRoutes } from './billing/routes';
import type { Dependencies } from './dependencies';
import { facilityRoutes } from './facilities/routes';
import { geoRoutes } from './geo/routes';
import { ignoreTypeOfEmptyBody } from './http/emptyBody';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { healthRoutes } from './http/health';
import { withoutErrorDetails } from './http/logging';
import { openApiOptions, openApiRoutes } from './http/openApi';
import { rateLimitOptions } from './http/rateLimit';
import { hangUpWhileClosing } from './http/shutdown';
import { validatorCompiler } from './http/validation';
import { planRoutes } from './plans/routes';
import { reportRoutes } from './reports/routes';
import { setupRoutes } from './setup/routes';
import { syncRoutes } from './sync/routes';
import { userRoutes } from './users/routes';

export type AppOptions = Pick<FastifyServerOptions, 'logger' | 'trustProxy'>;

const FEATURES = [
  healthRoutes,
  openApiRoutes,
  authRoutes,
  syncRoutes,
  reportRoutes,
  planRoutes,
  facilityRoutes,
  setupRoutes,
  userRoutes,
  billingRoutes,
  geoRoutes,
];

export async function buildApp(
  dependencies: Dependencies,
  { logger, trustProxy }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: withoutErrorDetails(logger),
    trustProxy,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(rateLimit, rateLimitOptions(dependencies));
  await app.register(swagger, openApiOptions);

  // A phone's HTTP cache would outlast a sign-out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.addHook('onRequest', guardAccess(dependencies));
  app.addHook('onRequest', guardSubscription(dependencies));
  for (const routes of FEATURES) {
    await app.register(routes, dependencies);
  }
  cleanUpHourly(app, dependencies);
  hangUpWhileClosing(app);
  return app;
}
