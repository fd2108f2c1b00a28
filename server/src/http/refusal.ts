import { MINUTE, type RefusalBody } from '@doorpost/domain';

/** Thrown to turn a request down with a message that a user can act on. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
    options?: ErrorOptions,
  ) {
    super(body.message, options);
  }
}

/** Also the answer to another organization's id. */
export function notFound(what: string): Refusal {
  return new Refusal(404, {
    code: 'not_found',
    message: `This ${what} does not exist, or has been deleted.`,
  });
}

export function tryAgainIn(milliseconds: number): string {
  const minutes = Math.ceil(milliseconds / MINUTE);
  return `Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
}
