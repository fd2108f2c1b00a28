import { expect, onTestFinished, test } from 'vitest';
import { anOwner } from '../../test/members';
import { aSite, postReport } from '../../test/reports';
import { clientFor, server, useServer } from '../../test/server';
import { lastCodeFor, signIn } from '../../test/signIn';

let log = '';
useServer(undefined, {
  logger: { base: null, stream: { write: line => (log += line) } },
});

async function postAReportThatTheDatabaseRefuses() {
  await server.pool.query(
    'alter table signatures add constraint broken check (false) not valid',
  );
  onTestFinished(() =>
    server.pool.query('alter table signatures drop constraint broken'),
  );
  return postReport(await aSite());
}

test('a sign-in is logged without its address, code or token', async () => {
  const { email } = await anOwner();
  const { token } = (await signIn(email)).body;
  await clientFor(token).get('/sync');
  expect(log).toContain('/auth/verify');
  expect(log).not.toMatch(
    new RegExp(`${email}|\\b${lastCodeFor(email)}\\b|${token}`),
  );
});

test('a database error is logged without the signature that it quotes', async () => {
  const pngInHex = '89504e47';
  await postAReportThatTheDatabaseRefuses();
  expect(log).toContain('violates check constraint');
  expect(log).not.toMatch(new RegExp(`Jo Brandt|${pngInHex}`));
});

test('the client learns nothing about an unexpected error', async () => {
  const { status, body } = await postAReportThatTheDatabaseRefuses();
  expect(status).toBe(500);
  expect(body).toEqual({
    code: 'server_error',
    message: 'The server had a problem. Try again.',
  });
});
