import type { RefusalBody } from '@doorpost/domain';

/** Thrown to turn a request down with a message that a user can act on. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }
}

/** Also the answer to another organization's id. */
export function notFound(what: string): Refusal {
  return new Refusal(404, {
    code: 'not_found',
    message: `This ${what} does not exist, or has been deleted.`,
  });
}
