import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';

/** A feature's routes, typed from their schemas. */
export type Routes = FastifyPluginAsyncZod<Dependencies>;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
