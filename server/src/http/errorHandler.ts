import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof Refusal) {
    return reply.status(error.status).send(error.body);
  }
  if (error.statusCode && error.statusCode < 500) {
    const message = error.validation?.[0]?.message ?? error.message;
    return reply
      .status(error.statusCode)
      .send({ code: 'invalid_input', message });
  }
  request.log.error(error);
  return reply
    .status(500)
    .send({
      code: 'server_error',
      message: 'The server had a problem. Try again.',
    });
}
