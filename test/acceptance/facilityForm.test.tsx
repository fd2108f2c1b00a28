import { MINUTE } from '@doorpost/domain';
import { screen } from '@testing-library/react-native';
import {
  addCustomer,
  addFacility,
  anOrganization,
  anOwner,
  aPhoneOf,
  see,
  tap,
  type,
  untilGone,
  untilReportsArrive,
} from '../support';
import {
  chooseCustomer,
  NEW_DOOR,
  openFormAtNewDoor,
  reportTheBulbs,
  saveAsMapleHouse,
  untilEditor,
  untilField,
  untilServerHas,
} from './facilitySteps';

async function anOpenForm(member) {
  const phone = await aPhoneOf(member);
  await openFormAtNewDoor(phone);
  return phone;
}

test('a blank tag is registered with coordinates and an address, and its report opens', async () => {
  const organization = await anOrganization();
  await anOpenForm(organization.caretaker);
  await untilField('Address', NEW_DOOR.address);

  await saveAsMapleHouse();

  await untilEditor();
  expect(screen.getByRole('heading', { name: 'Maple House' })).toBeVisible();
  await untilServerHas(organization, { ...NEW_DOOR, name: 'Maple House' });
});

test('the first report is on site, however long the form took', async () => {
  const organization = await anOrganization();
  const phone = await anOpenForm(organization.caretaker);
  await phone.passTime(4 * MINUTE);

  await saveAsMapleHouse();
  await reportTheBulbs();

  const [report] = await untilReportsArrive(organization);
  expect(report.presence.verdict).toBe('onSite');
});

test('a missing name and customer are each asked for', async () => {
  const { owner } = await anOrganization();
  await addCustomer(owner, 'Parkview Health');
  await anOpenForm(owner);

  await tap('Save');

  expect(await screen.findByText('Enter the facility’s name.')).toBeVisible();
  expect(screen.getByText('Choose a customer.')).toBeVisible();
});

test('the facility belongs to the chosen customer', async () => {
  const organization = await anOrganization();
  const parkview = await addCustomer(organization.owner, 'Parkview Health');
  await anOpenForm(organization.caretaker);

  chooseCustomer(parkview);
  await saveAsMapleHouse();

  await untilServerHas(organization, {
    name: 'Maple House',
    customerId: parkview.id,
  });
});

test('a full phone keeps the form, which saves once there is room', async () => {
  const organization = await anOrganization();
  const phone = await anOpenForm(organization.caretaker);
  phone.storage.setFull(true);
  await saveAsMapleHouse();
  await see(/Free up some storage/);

  phone.storage.setFull(false);
  await tap('Save');

  await untilServerHas(organization, { name: 'Maple House' });
});

test('going back asks before it drops what was typed', async () => {
  const { caretaker } = await anOrganization();
  await anOpenForm(caretaker);
  await type('Name', 'Maple House');

  await tap('Back');
  await tap('Keep editing');

  await untilField('Name', 'Maple House');
});

test('going back from a form that only filled itself in asks nothing', async () => {
  const { caretaker } = await anOrganization();
  await anOpenForm(caretaker);
  await untilField('Address', NEW_DOOR.address);

  await tap('Back');

  expect(
    await screen.findByText('Nothing is waiting to be sent'),
  ).toBeVisible();
});

test('a chosen customer that the office deletes has to be chosen anew', async () => {
  const { owner, caretaker } = await anOrganization();
  const parkview = await addCustomer(owner, 'Parkview Health');
  const phone = await anOpenForm(caretaker);
  chooseCustomer(parkview);
  await screen.findByDisplayValue('Parkview Health');

  await owner.api.delete(`/customers/${parkview.id}`);
  await phone.leaveAndReturn();
  await screen.findByDisplayValue('Choose a customer');
  await saveAsMapleHouse();

  expect(await screen.findByText('Choose a customer.')).toBeVisible();
});

describe('the tag', () => {
  async function aFormOpenedFromFacilities(member) {
    const phone = await aPhoneOf(member);
    await tap('Facilities');
    await tap('New facility');
    await see('Hold your phone to the tag');
    return phone;
  }

  test('is read by a form that was opened from Facilities', async () => {
    const organization = await anOrganization();
    const phone = await aFormOpenedFromFacilities(organization.caretaker);

    phone.holdTag(NEW_DOOR);
    await see('Location captured');
    await saveAsMapleHouse();

    await untilEditor();
    await untilServerHas(organization, { nfcUid: NEW_DOOR.nfcUid });
  });

  test('of a live facility is refused, naming it', async () => {
    const { caretaker, facility } = await anOrganization();
    const phone = await aFormOpenedFromFacilities(caretaker);

    phone.holdTag(facility);

    expect(
      await screen.findByText(/already belongs to Linden Court/),
    ).toBeVisible();
  });

  test('is refused if a colleague has registered it since the last sync', async () => {
    const { owner, caretaker, customer } = await anOrganization();
    const phone = await aFormOpenedFromFacilities(caretaker);
    await addFacility(owner, customer, { ...NEW_DOOR, name: 'Maple Flats' });

    phone.holdTag(NEW_DOOR);

    expect(
      await screen.findByText(/already belongs to Maple Flats/),
    ).toBeVisible();
  });

  test('leads to a colleague’s facility if they register it while the form is open', async () => {
    const { owner, caretaker, customer } = await anOrganization();
    const phone = await anOpenForm(caretaker);
    await type('Name', 'Maple House');
    await addFacility(owner, customer, { ...NEW_DOOR, name: 'Maple Flats' });

    await phone.leaveAndReturn();
    await tap('Start a report there');

    expect(
      await screen.findByRole('heading', { name: 'Maple Flats' }),
    ).toBeVisible();
  });
});

describe('with no customers yet', () => {
  test('an administrator adds one and comes back to the form as it was', async () => {
    const owner = await anOwner();
    await anOpenForm(owner);
    await type('Name', 'Maple House');

    await tap('Add a customer');
    await untilGone('Location captured');
    await type('Name', 'Northgate Housing');
    await tap('Save');
    await see('Location captured');
    await tap('Save');

    await untilServerHas(
      { owner },
      { name: 'Maple House', nfcUid: NEW_DOOR.nfcUid },
    );
  });

  test('a caretaker asks the office, and carries on once it has added one', async () => {
    const { owner, caretaker, customer, facility } = await anOrganization();
    await owner.api.delete(`/facilities/${facility.id}`);
    await owner.api.delete(`/customers/${customer.id}`);
    await anOpenForm(caretaker);
    await see(/Ask your administrator to add one/);
    const parkview = await addCustomer(owner, 'Parkview Health');

    await tap('Check again');
    await untilGone(/no customers yet/);
    await saveAsMapleHouse();

    await untilServerHas({ owner }, { customerId: parkview.id });
  });
});
