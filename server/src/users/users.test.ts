import { describe, expect, test } from 'vitest';
import { atOnce, countStatuses, refusal } from '../../test/answers';
import { aMember, anOwner } from '../../test/members';
import { aReport, aSite } from '../../test/reports';
import { clientFor, useServer } from '../../test/server';
import { anAddress, anInvitation, mailsTo, signIn } from '../../test/signIn';

useServer();

const EMAIL_IN_USE = refusal(409, 'email_in_use');

const invite = (owner, overrides?) =>
  owner.post('/users', anInvitation(overrides));
const change = (admin, { id }, body) => admin.patch(`/users/${id}`, body);

async function aDeactivatedMember() {
  const owner = await anOwner();
  const member = await aMember(owner);
  await change(owner, member, { active: false });
  return { owner, member };
}

describe('an invitation', () => {
  test('lets its address sign in to the organization with its role', async () => {
    const owner = await anOwner();
    const email = anAddress();
    await invite(owner, { email: ` ${email.toUpperCase()}`, role: 'admin' });
    expect((await signIn(email)).body.user).toMatchObject({
      orgId: owner.orgId,
      email,
      role: 'admin',
    });
  });

  test('takes neither organization nor ownership from the body', async () => {
    const [owner, stranger] = await atOnce(2, () => anOwner());
    const { body } = await invite(owner, {
      orgId: stranger.orgId,
      isOwner: true,
    });
    expect(body).toMatchObject({ orgId: owner.orgId, isOwner: false });
  });

  test('is refused, and not mailed, for an address that is active elsewhere', async () => {
    const { email } = await anOwner();
    expect(await invite(await anOwner(), { email })).toMatchObject(
      EMAIL_IN_USE,
    );
    expect(mailsTo(email)).toEqual([]);
  });

  test('succeeds for one of five organizations that send it at once', async () => {
    const email = anAddress();
    const owners = await atOnce(5, () => anOwner());
    const answers = await Promise.all(
      owners.map(owner => invite(owner, { email })),
    );
    expect(countStatuses(answers)).toEqual({ 201: 1, 409: 4 });
  });

  test('gives someone who returns their old account, however the name is typed', async () => {
    const { owner, member } = await aDeactivatedMember();
    const { body } = await invite(owner, {
      email: member.email,
      displayName: 'mára keller',
      role: 'admin',
    });
    expect(body).toMatchObject({ id: member.id, role: 'admin', active: true });
  });

  test('gives a successor at the same address a new account', async () => {
    const { owner, member } = await aDeactivatedMember();
    await invite(owner, { email: member.email, displayName: 'Nils Berg' });
    expect((await signIn(member.email)).body.user.id).not.toBe(member.id);
  });
});

test('the list holds deactivated users too, in the order that people expect', async () => {
  const owner = await anOwner();
  await aMember(owner, { displayName: 'Zoe' });
  await aMember(owner, { displayName: 'Ärne', active: false });
  await aMember(owner, { displayName: 'anna' });
  const { items } = (await owner.get('/users')).body;
  expect(items.map(user => user.displayName)).toEqual([
    'anna',
    'Ärne',
    'Olivia Hart',
    'Zoe',
  ]);
});

describe('a role', () => {
  test.each([
    ['caretaker', 'admin', 200],
    ['admin', 'caretaker', 403],
  ])(
    'changed from %s to %s counts from the next request',
    async (before, role, status) => {
      const owner = await anOwner();
      const member = await aMember(owner, { role: before });
      await change(owner, member, { role });
      expect((await member.get('/users')).status).toBe(status);
    },
  );

  test('can be changed without reactivating', async () => {
    const { owner, member } = await aDeactivatedMember();
    expect((await change(owner, member, { role: 'admin' })).body).toMatchObject(
      { role: 'admin', active: false },
    );
  });
});

test.each([{ role: 'caretaker' }, { active: false }])(
  'the owner cannot be given %j',
  async body => {
    const owner = await anOwner();
    const admin = await aMember(owner, { role: 'admin' });
    expect(await change(admin, owner, body)).toMatchObject(
      refusal(409, 'owner_protected'),
    );
  },
);

describe('a deactivated user', () => {
  test('gets 401 at once', async () => {
    const { member } = await aDeactivatedMember();
    expect((await member.get('/sync')).status).toBe(401);
  });

  test('can be invited by another organization', async () => {
    const { member } = await aDeactivatedMember();
    const next = await anOwner();
    await invite(next, { email: member.email });
    expect((await signIn(member.email)).body.user.orgId).toBe(next.orgId);
  });

  test('cannot be reactivated while active elsewhere', async () => {
    const { owner, member } = await aDeactivatedMember();
    await invite(await anOwner(), { email: member.email });
    expect(await change(owner, member, { active: true })).toMatchObject(
      EMAIL_IN_USE,
    );
  });

  test('stays signed out on a lost phone after being reactivated', async () => {
    const { owner, member } = await aDeactivatedMember();
    await change(owner, member, { active: true });
    expect((await member.get('/sync')).status).toBe(401);
  });

  test('can send their unsent report after being reactivated', async () => {
    const site = await aSite();
    const unsent = aReport(site);
    await change(site.owner, site.caretaker, { active: false });
    await change(site.owner, site.caretaker, { active: true });
    const { token } = (await signIn(site.caretaker.email)).body;
    expect((await clientFor(token).post('/reports', unsent)).status).toBe(201);
  });
});
