import type { FastifyRequest } from 'fastify';

/** Many clients name a content type on every request. Without a body, Fastify would refuse it. */
export async function ignoreTypeOfEmptyBody({
  headers,
}: FastifyRequest): Promise<void> {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
}
