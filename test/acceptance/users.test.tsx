import { screen } from '@testing-library/react-native';
import {
  addMember,
  anOrganization,
  aPhoneOf,
  mailsTo,
  newEmail,
  see,
  tap,
  type,
} from '../support';

async function openUsers(member) {
  await aPhoneOf(member);
  await tap('Setup');
  await tap('Users');
  await see('Mara Keller');
}

test('the owner invites a colleague, who gets an e-mail', async () => {
  const { owner } = await anOrganization();
  const email = newEmail();
  await openUsers(owner);

  await tap('Invite');
  await type('Name', 'Tomas Brandt');
  await type('E-mail address', email);
  await tap('Send invitation');

  await see('3 active users');
  expect(await mailsTo(email)).toHaveLength(1);
});

test('another administrator is told who invites', async () => {
  const { owner } = await anOrganization();

  await openUsers(
    await addMember(owner, { displayName: 'Aylin Demir', role: 'admin' }),
  );

  expect(screen.getByText(/Olivia Hart invites new ones/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
});

test('a caretaker can be made an administrator', async () => {
  const { owner, caretaker } = await anOrganization();
  await openUsers(owner);

  await tap('Mara Keller');
  await tap('Administrator');
  await tap('Save');
  await see('User saved');

  expect(await caretaker.api.get('/sync')).toMatchObject({
    user: { role: 'admin' },
  });
});

test('deactivating a user says what happens to unsent work, and signs them out', async () => {
  const { owner, caretaker } = await anOrganization();
  await openUsers(owner);

  await tap('Mara Keller');
  await tap('Deactivate user');
  await see(/stays on their phone/);
  await tap('Deactivate');
  await see('Deactivated');

  await expect(caretaker.api.get('/sync')).rejects.toThrow();
});

test('a deactivated user can be reactivated', async () => {
  const { owner, caretaker } = await anOrganization();
  await owner.api.patch(`/users/${caretaker.id}`, { active: false });
  await openUsers(owner);

  await tap('Mara Keller');
  await tap('Reactivate');

  expect(await screen.findByText('2 active users')).toBeVisible();
});

test('the owner can be neither demoted nor deactivated', async () => {
  const { owner } = await anOrganization();
  await openUsers(owner);

  await tap('Olivia Hart');
  await see(/always stays an active administrator/);

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByLabelText('Back'),
  ]);
});
