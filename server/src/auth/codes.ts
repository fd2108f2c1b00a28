import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH, DAY, MINUTE, type SignIn } from '@doorpost/domain';
import type { Database } from '../db/connect';
import type { Dependencies } from '../dependencies';
import { Refusal, tryAgainIn } from '../http/refusal';
import {
  countRequest,
  resetCount,
  uncountRequest,
} from '../http/requestCounts';
import { deliver } from '../mail/mailer';
import { codeMail } from '../mail/mails';

const CODE_LIFETIME = 10 * MINUTE;
const MAX_WRONG_TRIES = 5;
const LOCK_TIME = 10 * MINUTE;
const MAILS_PER_ADDRESS = { max: 5, timeWindow: 10 * MINUTE };

// There are only a million codes, so a hash without a key would hide nothing.
const keyedHash = (secret: string, text: string): string =>
  createHmac('sha256', secret).update(text).digest('base64url');

const hashCode = (secret: string, { email, code }: SignIn): string =>
  keyedHash(secret, `${email} ${code}`);

/** Never looks at the users, so its answer cannot tell whether an address is known. */
export async function mailCode(
  dependencies: Dependencies,
  email: string,
): Promise<void> {
  const { db, mailer, authSecret, now } = dependencies;
  const addressHash = keyedHash(authSecret, email);
  const mails = await countRequest(
    dependencies,
    addressHash,
    MAILS_PER_ADDRESS.timeWindow,
  );
  if (mails.current > MAILS_PER_ADDRESS.max) {
    throw new Refusal(429, {
      code: 'too_many_requests',
      message: `Too many codes have been sent to this address. ${tryAgainIn(mails.ttl)}`,
    });
  }

  // The mail goes first, so that one that fails leaves the previous code valid.
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await deliver(mailer, codeMail(email, code, CODE_LIFETIME / MINUTE));
  } catch (error) {
    await uncountRequest(db, addressHash);
    throw error;
  }

  const fresh = {
    codeHash: hashCode(authSecret, { email, code }),
    expiresAt: new Date(now().getTime() + CODE_LIFETIME),
  };
  await db
    .insertInto('signInCodes')
    .values({ addressHash, ...fresh })
    .onConflict(conflict => conflict.column('addressHash').doUpdateSet(fresh))
    .execute();
}

/** Runs `admit` if the code is right, and spends the code. If `admit` throws, the code stays valid. */
export async function redeemCode<Result>(
  { db, authSecret, now }: Dependencies,
  signIn: SignIn,
  admit: (trx: Database) => Promise<Result>,
): Promise<Result> {
  const addressHash = keyedHash(authSecret, signIn.email);

  // A refusal is returned, not thrown, so that the wrong try is committed.
  const outcome = await db.transaction().execute(async trx => {
    const stored = await holdCode(trx, addressHash, now());
    const lockedFor = (stored.lockedUntil?.getTime() ?? 0) - now().getTime();
    if (lockedFor > 0) {
      return new Refusal(429, {
        code: 'locked',
        message: `Too many wrong codes. ${tryAgainIn(lockedFor)}`,
      });
    }
    if (
      stored.codeHash !== hashCode(authSecret, signIn) ||
      stored.expiresAt < now()
    ) {
      await countWrongTry(trx, addressHash, stored.wrongTries + 1, now());
      return new Refusal(401, {
        code: 'wrong_code',
        message: 'This code is wrong or has expired.',
      });
    }
    await trx
      .deleteFrom('signInCodes')
      .where('addressHash', '=', addressHash)
      .execute();
    await resetCount(trx, addressHash);
    return admit(trx);
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

/** Holds the address's row until commit, so that simultaneous tries are judged one by one. */
function holdCode(trx: Database, addressHash: string, now: Date) {
  return trx
    .insertInto('signInCodes')
    .values({ addressHash, codeHash: null, expiresAt: now })
    .onConflict(conflict =>
      conflict.column('addressHash').doUpdateSet({ addressHash }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function countWrongTry(
  trx: Database,
  addressHash: string,
  wrongTries: number,
  now: Date,
): Promise<void> {
  const lockedUntil = new Date(now.getTime() + LOCK_TIME);
  await trx
    .updateTable('signInCodes')
    .set(
      wrongTries < MAX_WRONG_TRIES
        ? { wrongTries }
        : { wrongTries: 0, lockedUntil },
    )
    .where('addressHash', '=', addressHash)
    .execute();
}

/** A row outlives its code by a day, since it also counts the wrong tries. */
export async function deleteStaleCodes(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('signInCodes')
    .where('expiresAt', '<', new Date(now.getTime() - DAY))
    .where(eb => eb('lockedUntil', 'is', null).or('lockedUntil', '<=', now))
    .execute();
}
