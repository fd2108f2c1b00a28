import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';

/** A feature's routes, typed from their schemas. */
export type Routes = FastifyPluginAsyncZod<Dependencies>;
