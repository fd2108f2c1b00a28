import pg from 'pg';

// Connection failure, deadlock, no resources, shutting down or starting up, read-only standby.
const PASSING_STATES = /^(08|40|53|57P|25006)/;
const NETWORK_CODES =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own errors no code. The last one is a Unix socket that is gone.
const LOST_CONNECTION =
  /^Connection terminated|is not queryable$|^timeout (expired|exceeded)|^connect ENOENT/;

/** Nothing is wrong with the request, and the same one may succeed in a moment. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  return error instanceof pg.DatabaseError
    ? PASSING_STATES.test(code)
    : NETWORK_CODES.test(code) || LOST_CONNECTION.test(error.message);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
