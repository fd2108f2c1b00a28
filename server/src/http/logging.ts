import type { FastifyError, FastifyServerOptions } from 'fastify';

type LoggerOptions = FastifyServerOptions['logger'];

// By default every property of an error is logged. PostgreSQL's `detail` quotes the refused row,
// signature included, and an HTTP client's error carries its request with the keys.
const serializers = {
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    cause: error.cause instanceof Error ? error.cause.message : undefined,
    stack: error.stack ?? '',
  }),
};

export function withoutErrorDetails(logger: LoggerOptions): LoggerOptions {
  return logger === true
    ? { serializers }
    : logger && { ...logger, serializers };
}
