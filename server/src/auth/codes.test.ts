import { MINUTE } from '@doorpost/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { atOnce, countStatuses, refusal } from '../../test/answers';
import { anOwner } from '../../test/members';
import { clientFor, server, useServer } from '../../test/server';
import {
  anAddress,
  askForCode,
  lastCodeFor,
  mailedCode,
  mailsTo,
  otherThan,
  register,
  signIn,
  verify,
} from '../../test/signIn';
import { startServer } from '../start';

useServer();

const WRONG_CODE = refusal(401, 'wrong_code');
const LOCKED = refusal(429, 'locked');

async function aUserWithCode() {
  const { id, email } = await anOwner();
  return { id, email, code: await mailedCode(email) };
}

const guessWrong = (times, { email, code }) =>
  atOnce(times, () => verify(email, otherThan(code)));

describe('a code', () => {
  test('has six digits and is in the mail’s subject', async () => {
    const { email } = await aUserWithCode();
    expect(mailsTo(email)[0].subject).toMatch(/^\d{6} is your Doorpost code$/);
  });

  test('is mailed to an unknown address with the same answer as to a known one', async () => {
    for (const email of [(await anOwner()).email, anAddress()]) {
      expect(await askForCode(email)).toMatchObject({ status: 204, body: '' });
      expect(mailsTo(email)).toHaveLength(1);
    }
  });

  test('gives its user and a token that works', async () => {
    const { id, email, code } = await aUserWithCode();
    const { body } = await verify(email, code);
    expect(body.user).toMatchObject({
      id,
      email,
      role: 'admin',
      isOwner: true,
      active: true,
    });
    expect((await clientFor(body.token).get('/sync')).body.user).toEqual(
      body.user,
    );
  });

  test('is accepted with the spaces and capitals that people type', async () => {
    const { email, code } = await aUserWithCode();
    const spaced = `${code.slice(0, 3)} ${code.slice(3)} `;
    expect((await verify(` ${email.toUpperCase()} `, spaced)).status).toBe(200);
  });

  test('works once, even when sent ten times at once', async () => {
    const { email, code } = await aUserWithCode();
    const answers = await atOnce(10, () => verify(email, code));
    expect(countStatuses(answers)[200]).toBe(1);
  });

  test('still works after exactly 10 minutes', async () => {
    const { email, code } = await aUserWithCode();
    server.advanceClock(10 * MINUTE);
    expect((await verify(email, code)).status).toBe(200);
  });

  test('has expired a moment later', async () => {
    const { email, code } = await aUserWithCode();
    server.advanceClock(10 * MINUTE + 1);
    expect(await verify(email, code)).toMatchObject(WRONG_CODE);
  });

  test('is replaced by a resend', async () => {
    const { email, code } = await aUserWithCode();
    // Once in a million, the new code is the old one.
    while (lastCodeFor(email) === code) {
      await askForCode(email);
    }
    expect(await verify(email, code)).toMatchObject(WRONG_CODE);
  });

  test('gets its own 10 minutes when it is a resend', async () => {
    const { email } = await aUserWithCode();
    server.advanceClock(9 * MINUTE);
    const resent = await mailedCode(email);
    server.advanceClock(9 * MINUTE);
    expect((await verify(email, resent)).status).toBe(200);
  });

  test('does not sign in another address', async () => {
    const { code } = await aUserWithCode();
    expect(await verify((await anOwner()).email, code)).toMatchObject(
      WRONG_CODE,
    );
  });

  test.each(['12345', '1234567', 'abcdef', 123456])('is not %j', async code => {
    expect(await verify(anAddress(), code)).toMatchObject({
      status: 400,
      body: { message: 'Enter the six-digit code from the e-mail.' },
    });
  });

  test('is stored without its digits or its address', async () => {
    const { email, code } = await aUserWithCode();
    const { rows } = await server.pool.query(
      'select * from sign_in_codes, request_counts',
    );
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });

  test('is worthless to a server with another secret', async () => {
    const { email, code } = await aUserWithCode();
    const { databaseUrl } = server;
    const { url, close } = await startServer({
      databaseUrl,
      host: '127.0.0.1',
      port: 0,
      authSecret: 'another secret',
    });
    onTestFinished(close);
    expect(await verify(email, code, clientFor(null, { url }))).toMatchObject(
      WRONG_CODE,
    );
  });
});

describe('wrong tries', () => {
  test('leave the code valid after four', async () => {
    const user = await aUserWithCode();
    await guessWrong(4, user);
    expect((await verify(user.email, user.code)).status).toBe(200);
  });

  test('lock out even the right code after five', async () => {
    const user = await aUserWithCode();
    await guessWrong(5, user);
    expect(await verify(user.email, user.code)).toMatchObject({
      status: 429,
      body: {
        code: 'locked',
        message: 'Too many wrong codes. Try again in 10 minutes.',
      },
    });
  });

  test('keep a new code locked out until 10 minutes have passed', async () => {
    const user = await aUserWithCode();
    await guessWrong(5, user);
    server.advanceClock(10 * MINUTE - 1);
    expect(await signIn(user.email)).toMatchObject(LOCKED);
  });

  test('no longer lock after exactly 10 minutes', async () => {
    const user = await aUserWithCode();
    await guessWrong(5, user);
    server.advanceClock(10 * MINUTE);
    expect((await signIn(user.email)).status).toBe(200);
  });

  test('are five again after a lock', async () => {
    const user = await aUserWithCode();
    await guessWrong(5, user);
    server.advanceClock(10 * MINUTE);
    expect(countStatuses(await guessWrong(6, user))).toEqual({
      401: 5,
      429: 1,
    });
  });

  test('are counted across resends', async () => {
    const { email, code } = await aUserWithCode();
    await guessWrong(3, { email, code });
    await guessWrong(2, { email, code: await mailedCode(email) });
    expect(await signIn(email)).toMatchObject(LOCKED);
  });

  test('are forgotten at a sign-in', async () => {
    const user = await aUserWithCode();
    await guessWrong(4, user);
    await verify(user.email, user.code);
    await guessWrong(4, user);
    expect((await signIn(user.email)).status).toBe(200);
  });

  test('lock an unknown address like a known one', async () => {
    const answers = await guessWrong(6, { email: anAddress() });
    expect(countStatuses(answers)).toEqual({ 401: 5, 429: 1 });
  });

  test('are shared between signing in and signing up', async () => {
    const email = anAddress();
    const code = await mailedCode(email);
    await guessWrong(3, { email, code });
    await atOnce(2, () => register(email, otherThan(code)));
    expect(await register(email, code)).toMatchObject(LOCKED);
  });
});
