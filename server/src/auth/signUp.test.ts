import { expect, test } from 'vitest';
import { refusal } from '../../test/answers';
import { aMember, anOwner } from '../../test/members';
import { clientFor, server, useServer } from '../../test/server';
import {
  anAddress,
  lastCodeFor,
  mailedCode,
  otherThan,
  register,
  signIn,
  signUp,
  verify,
} from '../../test/signIn';

useServer();

const countOrganizations = async () =>
  (await server.pool.query('select from organizations')).rowCount;

test('a right code for an unknown address says how to get an account', async () => {
  expect(await signIn(anAddress())).toMatchObject({
    status: 404,
    body: {
      code: 'no_account',
      message:
        'Ask your administrator for an invitation, or create an organization.',
    },
  });
});

test('a code that found no account stays valid for signing up', async () => {
  const email = anAddress();
  await signIn(email);
  expect((await register(email, lastCodeFor(email))).status).toBe(201);
});

test('whoever creates an organization owns it, unpaid', async () => {
  const { body } = await signUp(anAddress());
  expect((await clientFor(body.token).get('/sync')).body).toMatchObject({
    user: { displayName: 'Olivia Hart', role: 'admin', isOwner: true },
    organization: { name: 'Hart’s Services', entitlementActive: false },
  });
});

test('signing up spends the code', async () => {
  const email = anAddress();
  await signUp(email);
  expect((await verify(email, lastCodeFor(email))).status).toBe(401);
});

test('a wrong code creates no organization', async () => {
  const email = anAddress();
  const before = await countOrganizations();
  expect(
    (await register(email, otherThan(await mailedCode(email)))).status,
  ).toBe(401);
  expect(await countOrganizations()).toBe(before);
});

test('an active user cannot create a second organization', async () => {
  const { email } = await anOwner();
  const before = await countOrganizations();
  expect(await signUp(email)).toMatchObject(refusal(409, 'email_in_use'));
  expect(await countOrganizations()).toBe(before);
});

test('a deactivated user cannot sign in', async () => {
  const { email } = await aMember(await anOwner(), { active: false });
  expect(await signIn(email)).toMatchObject(refusal(404, 'no_account'));
});

test('a deactivated user can create an organization of their own', async () => {
  const { email } = await aMember(await anOwner(), { active: false });
  expect((await signUp(email)).body.user).toMatchObject({
    email,
    isOwner: true,
  });
});
