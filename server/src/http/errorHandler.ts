import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/errors';
import { Refusal } from './refusal';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return new Refusal(413, {
      code: 'too_large',
      message: 'This is too large to send.',
    });
  }
  if (error.statusCode === 415) {
    return new Refusal(415, {
      code: 'invalid_input',
      message: 'Send the body as application/json.',
    });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, {
      code: 'invalid_input',
      message: error.message,
    });
  }
  if (isDatabaseUnavailable(error)) {
    return new Refusal(503, {
      code: 'unavailable',
      message: 'The server is unavailable just now. Try again in a moment.',
    });
  }
  return new Refusal(500, {
    code: 'server_error',
    message: 'The server had a problem. Try again.',
  });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, body } = toRefusal(error);
  if (status >= 500) {
    request.log.error(error);
  }
  return reply.status(status).type('application/json').send(body);
}

export function handleUnknownRoute(): never {
  throw new Refusal(404, {
    code: 'not_found',
    message: 'The server has nothing at this address.',
  });
}
