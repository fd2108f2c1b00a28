import { screen, waitFor } from '@testing-library/react-native';
import {
  anOrganization,
  anOwner,
  aPhone,
  aPhoneOf,
  reportsOf,
  see,
  tap,
  type,
} from '../support';
import { aPhoneWithAnUnsentReport } from './offlineReport';

const DELETED = 'Your account has been deleted';

const openAccount = () => tap(/^Account/);

async function openDeletion() {
  await openAccount();
  await tap('Delete account');
}

async function confirmDeletion() {
  await tap('Delete my account');
  await tap('Delete for good');
}

async function deleteOrganization(typedName) {
  await openDeletion();
  await type('Organization’s name', typedName);
  await tap('Delete organization');
}

async function namesIn({ owner }) {
  const { items } = await owner.api.get('/users');
  return items.map(user => user.displayName);
}

describe('Account', () => {
  test('shows the name, the organization, the role and the app’s version', async () => {
    await aPhoneOf((await anOrganization()).caretaker);
    await openAccount();
    for (const text of [
      'Mara Keller',
      'Brightside Facility Services',
      'Caretaker',
      'Doorpost 1.0.0',
    ]) {
      expect(await see(text)).toHaveLength(1);
    }
  });

  test('takes the owner to the store’s subscription settings', async () => {
    const phone = await aPhoneOf(await anOwner());
    const open = jest.spyOn(phone.billing, 'openSubscriptionSettings');
    await openAccount();
    await tap('Manage subscription');
    expect(open).toHaveBeenCalled();
  });

  test('says so when the store cannot be opened', async () => {
    const phone = await aPhoneOf(await anOwner());
    phone.billing.setState('failing');
    await openAccount();
    await tap('Manage subscription');
    expect(await see(/The store could not be opened/)).toHaveLength(1);
  });

  test('leaves the subscription to the owner', async () => {
    await aPhoneOf((await anOrganization()).caretaker);
    await openAccount();
    await see('Olivia Hart, the account owner, looks after it.');
    expect(screen.queryByText('Manage subscription')).toBeNull();
  });

  test('signs out', async () => {
    await aPhoneOf(await anOwner());
    await openAccount();
    await tap('Sign out');
    await tap('Sign out now');
    expect(await see('Send code')).toHaveLength(1);
  });
});

describe('deleting a member’s account', () => {
  test('removes the member and returns to sign-in', async () => {
    const organization = await anOrganization();
    await aPhoneOf(organization.caretaker);
    await openDeletion();
    await confirmDeletion();
    await see('Send code');
    expect(await namesIn(organization)).toEqual(['Olivia Hart']);
  });

  test('sends unsent work first', async () => {
    const organization = await anOrganization();
    const phone = await aPhoneWithAnUnsentReport(organization);
    phone.link.drop('POST /reports');
    await phone.goOnline();
    await see(/next try in/);
    phone.link.restore();

    await openDeletion();
    await confirmDeletion();
    await see(DELETED);
    expect(await reportsOf(organization)).toMatchObject([
      { userName: 'Mara Keller' },
    ]);
  });

  test('waits for as long as a report cannot be sent', async () => {
    const phone = await aPhoneWithAnUnsentReport(await anOrganization());
    phone.link.drop('POST /reports');
    await phone.goOnline();
    await openDeletion();
    await see('Send now');
    const deleteButton = screen.getByRole('button', {
      name: 'Delete my account',
    });
    expect(deleteButton).toBeDisabled();

    phone.link.restore();
    await tap('Send now');
    await waitFor(() => expect(deleteButton).toBeEnabled());
  });

  test('names the drafts that go, and takes them off the phone', async () => {
    const { caretaker, facility } = await anOrganization();
    const phone = await aPhoneOf(caretaker);
    await phone.scan(facility);
    await tap('Replace stairwell bulbs');
    await tap('Back');

    await openDeletion();
    await see('1 draft on this phone');
    await confirmDeletion();
    await see(DELETED);
    expect((await phone.storage.getAllKeys()).join()).not.toContain(
      caretaker.id,
    );
  });

  test('says so, and stays signed in, when the server does not answer', async () => {
    const phone = await aPhoneOf((await anOrganization()).caretaker);
    phone.link.drop('DELETE /account');
    await openDeletion();
    await confirmDeletion();
    await see(/The server did not answer/);
    expect(await phone.secrets.read()).not.toBeNull();
  });

  test('returns to sign-in even when the keychain fails', async () => {
    const phone = await aPhoneOf((await anOrganization()).caretaker);
    phone.secrets.setFailing(true);
    await openDeletion();
    await confirmDeletion();
    expect(await see('Send code')).toHaveLength(1);
  });
});

describe('deleting the owner’s account', () => {
  test('deletes the whole organization', async () => {
    const { owner, caretaker } = await anOrganization();
    await aPhoneOf(owner);
    await deleteOrganization('brightside facility services ');
    await see(DELETED);
    await expect(caretaker.api.get('/sync')).rejects.toThrow('401');
  });

  test.each(['', 'Brightside'])(
    'deletes nothing when “%s” is typed as the name',
    async typedName => {
      const organization = await anOrganization();
      await aPhoneOf(organization.owner);
      await deleteOrganization(typedName);
      await see(/^Type the organization’s name/);
      expect(await namesIn(organization)).toHaveLength(2);
    },
  );

  test('is possible from behind the paywall', async () => {
    const phone = await aPhone({ signedInAs: await anOwner({ paid: false }) });
    phone.launch();
    await deleteOrganization('Brightside Facility Services');
    expect(await see(DELETED)).toHaveLength(1);
  });
});
