import { DAY, MINUTE } from '@doorpost/domain';
import { expect, test } from 'vitest';
import { atOnce, refusal } from '../../test/answers';
import { anOwner } from '../../test/members';
import { server, useServer } from '../../test/server';
import { askForCode, mailedCode, signIn, verify } from '../../test/signIn';
import { cleanUp } from './cleanUp';

useServer();

const cleanUpNow = () => cleanUp(server.db, new Date(server.time));

test.each(['sign_in_codes', 'request_counts', 'sessions'])(
  'expired rows of %s are deleted',
  async table => {
    await askForCode((await anOwner()).email);
    server.advanceClock(100 * DAY);
    await cleanUpNow();
    expect((await server.pool.query(`select from ${table}`)).rowCount).toBe(0);
  },
);

test('a valid code is kept', async () => {
  const { email } = await anOwner();
  const code = await mailedCode(email);
  server.advanceClock(10 * MINUTE);
  await cleanUpNow();
  expect((await verify(email, code)).status).toBe(200);
});

test('a valid session is kept', async () => {
  const owner = await anOwner();
  server.advanceClock(90 * DAY);
  await cleanUpNow();
  expect((await owner.get('/sync')).status).toBe(200);
});

test('a lock is kept, however old its code', async () => {
  const { email } = await anOwner();
  const code = await mailedCode(email);
  server.advanceClock(2 * DAY);
  await atOnce(5, () => verify(email, code));
  await cleanUpNow();
  expect(await signIn(email)).toMatchObject(refusal(429, 'locked'));
});
