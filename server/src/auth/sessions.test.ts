import { DAY, HOUR } from '@doorpost/domain';
import { expect, test } from 'vitest';
import { refusal } from '../../test/answers';
import { anOwner } from '../../test/members';
import { clientFor, server, useServer } from '../../test/server';
import { signIn } from '../../test/signIn';

useServer();

const SIGNED_OUT = refusal(401, 'signed_out');

const sessionOf = ({ id }) =>
  server.db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', id)
    .executeTakeFirstOrThrow();

test.each(['latin1', 'hex', 'base64url'])(
  'what is stored of a token does not work as one, read as %s',
  async encoding => {
    const { tokenHash } = await sessionOf(await anOwner());
    const stolen = encodeURIComponent(tokenHash.toString(encoding));
    expect(await clientFor(stolen).get('/sync')).toMatchObject(SIGNED_OUT);
  },
);

test('a token still works after exactly 90 days unused', async () => {
  const owner = await anOwner();
  server.advanceClock(90 * DAY);
  expect((await owner.get('/sync')).status).toBe(200);
});

test('a token that is unused for longer has expired', async () => {
  const owner = await anOwner();
  server.advanceClock(90 * DAY + 1);
  expect(await owner.get('/sync')).toMatchObject(SIGNED_OUT);
});

test('using a token gives it another 90 days', async () => {
  const owner = await anOwner();
  server.advanceClock(HOUR);
  await owner.get('/sync');
  server.advanceClock(90 * DAY);
  expect((await owner.get('/sync')).status).toBe(200);
});

test('requests within the hour write nothing to the session', async () => {
  const owner = await anOwner();
  const before = await sessionOf(owner);
  server.advanceClock(HOUR - 1);
  await owner.get('/sync');
  expect(await sessionOf(owner)).toEqual(before);
});

test('signing out ends the session', async () => {
  const owner = await anOwner();
  expect((await owner.post('/auth/sign-out')).status).toBe(204);
  expect(await owner.get('/sync')).toMatchObject(SIGNED_OUT);
});

test('signing out leaves the user’s other device signed in', async () => {
  const owner = await anOwner();
  const tablet = clientFor((await signIn(owner.email)).body.token);
  await owner.post('/auth/sign-out');
  expect((await tablet.get('/sync')).status).toBe(200);
});
