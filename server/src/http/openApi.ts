import { refusalSchema } from '@doorpost/domain';
import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accessOf } from '../auth/guard';
import type { Routes } from './routes';

const WHO_MAY_CALL = {
  public: 'Needs no token.',
  member: 'For every member.',
  admin: 'For administrators.',
  owner: 'For the account owner.',
};

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Doorpost', version: '1' },
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    },
  },
  // Adds what no route's schema says: who may call it, and what a refusal looks like.
  transform: ({ schema = {}, ...input }) => {
    const access = accessOf(input.route.config);
    return jsonSchemaTransform({
      ...input,
      schema: {
        description: WHO_MAY_CALL[access],
        security: access === 'public' ? [] : [{ token: [] }],
        ...schema,
        response: Object.assign(
          { default: refusalSchema.describe('A refusal') },
          schema.response,
        ),
      },
    });
  },
};

export const openApiRoutes: Routes = async app => {
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { hide: true } },
    async () => app.swagger(),
  );
};
