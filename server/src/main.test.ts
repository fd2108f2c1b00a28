import { describe, expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/server/databases';
import { atOnce, countStatuses, refusal } from '../test/answers';
import { aDatabaseProxy } from '../test/databaseProxy';
import { anOwner } from '../test/members';
import { server, useServer } from '../test/server';
import { aServerProcess, spawnServer } from '../test/serverProcess';
import {
  anAddress,
  askForCode,
  mailedCode,
  otherThan,
  signIn,
  verify,
} from '../test/signIn';
import { smtp, useSmtp } from '../test/smtp';

useSmtp();
useServer();

describe('the production entry', () => {
  const aFailureSaying = line => ({
    exitCode: 1,
    stderr: expect.stringMatching(line),
  });

  test('signs a user in with a code sent by SMTP', async () => {
    const api = await aServerProcess();
    const { id, email } = await anOwner();
    expect((await signIn(email, api.as())).body.user.id).toBe(id);
  });

  test('starts while SMTP is down, and asks users to try again', async () => {
    smtp.isDown = true;
    const api = await aServerProcess();
    expect(await askForCode(anAddress(), api.as())).toMatchObject(
      refusal(503, 'mail_failed'),
    );
  });

  test('activates nothing for the development store’s token', async () => {
    const owner = (await aServerProcess()).as(await anOwner({ paid: false }));
    for (const platform of ['ios', 'android']) {
      const { status } = await owner.post('/billing/purchases', {
        platform,
        purchaseToken: 'dev-active',
      });
      expect(status).toBe(422);
    }
    expect((await owner.get('/users')).status).toBe(402);
  });

  test('stops with one line for a missing setting', async () => {
    const { ended } = spawnServer({ AUTH_SECRET: '' });
    expect(await ended).toEqual(aFailureSaying(/^Set AUTH_SECRET to .*\n$/));
  });

  test('stops with one line, and no password, when PostgreSQL is away', async () => {
    const database = await aDatabaseProxy();
    database.goAway();
    const { href } = Object.assign(new URL(database.url), {
      password: 'open-sesame',
    });
    const ending = await spawnServer({ DATABASE_URL: href }).ended;
    expect(ending).toEqual(
      aFailureSaying(/^Cannot connect to PostgreSQL .* DATABASE_URL .*\n$/),
    );
    expect(ending.stderr).not.toContain('open-sesame');
  });

  test('stops with one line when the database cannot hold every character', async () => {
    const url = new URL(server.databaseUrl);
    url.pathname += '_latin';
    const name = url.pathname.slice(1);
    await server.pool.query(
      `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
    );
    onTestFinished(() =>
      server.pool.query(`drop database ${name} with (force)`),
    );
    const { ended } = spawnServer({ DATABASE_URL: url.href });
    expect(await ended).toEqual(
      aFailureSaying(/^Set DATABASE_URL .* UTF8.\n$/),
    );
  });

  test('stops with one line when its port is taken', async () => {
    const { ended } = spawnServer({ PORT: new URL(server.url).port });
    expect(await ended).toEqual(aFailureSaying(/^Cannot listen .* PORT .*\n$/));
  });
});

describe('two processes', () => {
  const twoProcesses = (settings?) =>
    atOnce(2, async () => (await aServerProcess(settings)).as());

  test('start together on an empty database, and one knows the other’s code', async () => {
    const database = await createThrowawayDatabase();
    onTestFinished(database.drop);
    const [first, second] = await twoProcesses({ DATABASE_URL: database.url });
    const email = anAddress();
    expect(
      await verify(email, await mailedCode(email, first), second),
    ).toMatchObject(refusal(404, 'no_account'));
  });

  test('judge five of 50 simultaneous wrong codes', async () => {
    const clients = await twoProcesses();
    const { email } = await anOwner();
    const wrongCode = otherThan(await mailedCode(email, clients[0]));
    const answers = await atOnce(50, index =>
      verify(email, wrongCode, clients[index % 2]),
    );
    expect(countStatuses(answers)).toEqual({ 401: 5, 429: 45 });
  });

  test('count a client’s requests together', async () => {
    const [first, second] = await twoProcesses();
    const codesLeftAt = async client =>
      Number(
        (await askForCode(anAddress(), client)).headers.get(
          'x-ratelimit-remaining',
        ),
      );
    const before = await codesLeftAt(first);
    expect(await codesLeftAt(second)).toBe(before - 1);
  });
});
