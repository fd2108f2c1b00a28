import { screen } from '@testing-library/react-native';
import {
  addCustomer,
  addFacility,
  anOrganization,
  aPhoneOf,
  aSentReport,
  reportsOf,
  see,
  tap,
  type,
  untilGone,
  untilReportsArrive,
} from '../support';
import {
  chooseCustomer,
  facilitiesOf,
  NEW_DOOR,
  openFacility,
  untilField,
  untilServerHas,
} from './facilitySteps';
import { aPhoneWithAnUnsentReport } from './offlineReport';

let organization;

beforeEach(async () => {
  organization = await anOrganization();
});

/** An administrator's phone, after a tap on that button in Linden Court's detail. */
async function startTo(action) {
  const phone = await aPhoneOf(organization.owner);
  await openFacility();
  await tap(action);
  return phone;
}

describe('editing', () => {
  test('changes the name, the customer and the address', async () => {
    const parkview = await addCustomer(organization.owner, 'Parkview Health');
    await startTo('Edit');

    await type('Name', ' Linden Clinic ');
    await type('Address', 'Linden Street 8a');
    chooseCustomer(parkview);
    await tap('Save');

    await screen.findByRole('heading', { name: 'Linden Clinic' });
    expect(await facilitiesOf(organization)).toEqual([
      {
        ...organization.facility,
        name: 'Linden Clinic',
        customerId: parkview.id,
        address: 'Linden Street 8a',
      },
    ]);
  });

  test('takes the position again, and offers the address there', async () => {
    const { latitude, longitude, address } = NEW_DOOR;
    const phone = await startTo('Edit');
    phone.position.moveTo(NEW_DOOR);

    await tap('Use where I am standing');
    await see(/This moves the pin by \d+ m/);
    await tap('Use');
    await tap('Save');

    await untilServerHas(organization, { latitude, longitude, address });
  });

  test('fills in an address that the facility never got', async () => {
    const { owner, facility } = organization;
    await owner.api.patch(`/facilities/${facility.id}`, { address: '' });

    await startTo('Edit');

    await untilField('Address', 'Linden Street 8, Eastfield');
  });

  test('can go back to the saved position', async () => {
    const phone = await startTo('Edit');
    phone.position.moveTo(NEW_DOOR);
    await tap('Use where I am standing');
    await see(/Found here/);

    await tap('Keep the saved location');
    await tap('Save');

    await see('Planned tasks');
    expect(await facilitiesOf(organization)).toEqual([organization.facility]);
  });

  test('offline says why it cannot save, and keeps the typing', async () => {
    const phone = await startTo('Edit');
    await type('Name', 'Linden Clinic');
    await phone.goOffline();

    await tap('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /You are offline/,
    );
    await untilField('Name', 'Linden Clinic');
  });
});

test('a renamed facility stays open beside a tablet’s list', async () => {
  const { owner, customer } = organization;
  await addFacility(owner, customer, { name: 'Mill Lane School' });
  await aPhoneOf(owner, { device: 'tablet' });
  await tap('Facilities');
  await tap('Edit');

  await type('Name', 'Willow Court');
  await tap('Save');

  expect(
    await screen.findByRole('heading', { name: 'Willow Court' }),
  ).toBeVisible();
});

describe('deleting', () => {
  test('keeps the facility’s reports, as the confirmation says', async () => {
    await aSentReport(organization);
    await startTo('Delete facility');
    await see(/Its reports stay, and its tag is freed/);

    await tap('Delete');

    await see('No facilities yet');
    expect(await reportsOf(organization)).toMatchObject([
      { facilityName: 'Linden Court' },
    ]);
  });

  test('frees the tag', async () => {
    const phone = await startTo('Delete facility');
    await tap('Delete');

    phone.holdTag(organization.facility);
    await tap('Register a facility');

    expect(await screen.findByText('Location captured')).toBeVisible();
  });

  test('succeeds when a colleague was quicker', async () => {
    await startTo('Delete facility');
    await organization.owner.api.delete(
      `/facilities/${organization.facility.id}`,
    );

    await tap('Delete');

    expect(await screen.findByText('No facilities yet')).toBeVisible();
  });

  test('does not stop a report that was signed there offline', async () => {
    const phone = await aPhoneWithAnUnsentReport(organization);
    await organization.owner.api.delete(
      `/facilities/${organization.facility.id}`,
    );

    await phone.goOnline();

    expect(await untilReportsArrive(organization)).toMatchObject([
      { facilityName: 'Linden Court' },
    ]);
  });
});

describe('replacing the tag', () => {
  const giveNewTagToMapleFlats = () =>
    addFacility(organization.owner, organization.customer, {
      ...NEW_DOOR,
      name: 'Maple Flats',
    });

  test('binds the facility to the tag that was read', async () => {
    const phone = await startTo('Replace tag');

    phone.holdTag(NEW_DOOR);
    await tap('Use the new tag');

    await untilGone('Use the new tag');
    expect(screen.getByText(NEW_DOOR.nfcUid)).toBeVisible();
    await untilServerHas(organization, {
      ...organization.facility,
      nfcUid: NEW_DOOR.nfcUid,
    });
  });

  test('refuses a tag that is bound to another facility', async () => {
    await giveNewTagToMapleFlats();
    const phone = await startTo('Replace tag');

    phone.holdTag(NEW_DOOR);

    await see(/already belongs to Maple Flats/);
    expect(await facilitiesOf(organization)).toContainEqual(
      organization.facility,
    );
  });

  test('shows the server’s refusal of a tag that was bound after the read', async () => {
    const phone = await startTo('Replace tag');
    phone.holdTag(NEW_DOOR);
    await see('Use the new tag');
    await giveNewTagToMapleFlats();

    await tap('Use the new tag');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This tag already belongs to Maple Flats.',
    );
  });

  test('does not stop a report that was signed with the former tag', async () => {
    const { owner, facility } = organization;
    const phone = await aPhoneWithAnUnsentReport(organization);
    await owner.api.patch(`/facilities/${facility.id}`, {
      nfcUid: NEW_DOOR.nfcUid,
    });

    await phone.goOnline();

    expect(await untilReportsArrive(organization)).toMatchObject([
      { tagUid: facility.nfcUid, tagReplaced: true },
    ]);
  });
});
