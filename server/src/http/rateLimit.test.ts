import { MINUTE } from '@doorpost/domain';
import { describe, expect, test } from 'vitest';
import { atOnce, countStatuses, refusal } from '../../test/answers';
import { aMember, anOwner } from '../../test/members';
import { clientFor, server, useServer } from '../../test/server';
import {
  anAddress,
  askForCode,
  mailsTo,
  signIn,
  verify,
} from '../../test/signIn';

useServer(undefined, { trustProxy: 'loopback' });

const TOO_MANY = refusal(429, 'too_many_requests');

const behindProxy = forwardedFor =>
  clientFor(null, { headers: { 'x-forwarded-for': forwardedFor } });

const remainingAfter = ({ headers }) =>
  Number(headers.get('x-ratelimit-remaining'));

const codesLeftFor = async forwardedFor =>
  remainingAfter(await askForCode(anAddress(), behindProxy(forwardedFor)));

describe('an address', () => {
  async function anAddressAtItsLimit() {
    const email = anAddress();
    await atOnce(5, index =>
      askForCode(email, behindProxy(`192.0.2.${index}`)),
    );
    return email;
  }

  test('gets five codes at most, whoever asks', async () => {
    const email = await anAddressAtItsLimit();
    expect(await askForCode(email)).toMatchObject(TOO_MANY);
    expect(mailsTo(email)).toHaveLength(5);
  });

  test('is told how long to wait', async () => {
    const email = await anAddressAtItsLimit();
    server.advanceClock(10 * MINUTE - 1);
    expect((await askForCode(email)).body.message).toMatch(
      'Try again in a minute.',
    );
  });

  test('gets five more after 10 minutes', async () => {
    const email = await anAddressAtItsLimit();
    server.advanceClock(10 * MINUTE);
    expect(countStatuses(await atOnce(6, () => askForCode(email)))).toEqual({
      204: 5,
      429: 1,
    });
  });

  test('is not held to the codes that it has signed in with', async () => {
    const { email } = await anOwner();
    for (let times = 0; times < 6; times++) {
      expect((await signIn(email)).status).toBe(200);
    }
  });
});

describe('a client', () => {
  test('can be an office where 100 colleagues sign in at once', async () => {
    const owner = await anOwner();
    const office = behindProxy('198.51.100.1');
    const answers = await atOnce(100, async () =>
      signIn((await aMember(owner)).email, office),
    );
    expect(countStatuses(answers)).toEqual({ 200: 100 });
  });

  test('gets 300 codes at most', async () => {
    const client = behindProxy('198.51.100.2');
    const answers = await atOnce(300, () => askForCode(anAddress(), client));
    expect(countStatuses(answers)).toEqual({ 204: 300 });
    expect(await askForCode(anAddress(), client)).toMatchObject(TOO_MANY);
  });

  test('has 600 tries, counted apart from its codes', async () => {
    const client = behindProxy('198.51.100.3');
    await askForCode(anAddress(), client);
    expect(remainingAfter(await verify(anAddress(), '000000', client))).toBe(
      599,
    );
  });

  test('is counted apart from another behind the same proxy', async () => {
    await codesLeftFor('198.51.100.4');
    expect(await codesLeftFor('198.51.100.5')).toBe(299);
  });

  test('cannot escape by forwarding an address of its own', async () => {
    await codesLeftFor('203.0.113.1, 198.51.100.6');
    expect(await codesLeftFor('203.0.113.2, 198.51.100.6')).toBe(298);
  });

  test('cannot escape within its IPv6 network', async () => {
    await codesLeftFor('2001:db8::1');
    expect(await codesLeftFor('2001:db8::2')).toBe(298);
  });
});
