import { POSITION_WAIT } from '@doorpost/domain';
import { screen } from '@testing-library/react-native';
import {
  anOrganization,
  aPhoneOf,
  see,
  tap,
  type,
  untilGone,
} from '../support';
import {
  NEW_DOOR,
  openFormAtNewDoor,
  openFormHere,
  saveAsMapleHouse,
  untilEditor,
  untilField,
  untilServerHas,
} from './facilitySteps';

const GEOCODE = 'POST /geocode/reverse';
const BLOCKED = 'The facility can be saved once its location is captured.';

let organization;
let phone;

beforeEach(async () => {
  organization = await anOrganization();
  phone = await aPhoneOf(organization.caretaker);
});

describe('the position of a new facility', () => {
  test('shows its progress and the accuracy so far', async () => {
    phone.position.moveTo(NEW_DOOR, 140);
    await openFormHere(phone);
    await see('± 140 m');

    await phone.passTime(POSITION_WAIT / 2);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 50,
    });
  });

  test('cannot be saved at 51 m', async () => {
    phone.position.moveTo(NEW_DOOR, 51);
    await openFormHere(phone);

    await saveAsMapleHouse();

    expect(await screen.findByText(BLOCKED)).toBeVisible();
  });

  test('times out after 15 s, and another try keeps the tag and the typing', async () => {
    phone.position.moveTo(NEW_DOOR, 140);
    await openFormHere(phone);
    await type('Name', 'Maple House');
    await phone.passTime(POSITION_WAIT);
    await see(/Step outside and try again/);

    phone.position.moveTo(NEW_DOOR, 50);
    await tap('Try again');
    await see('Location captured');
    await tap('Save');

    await untilServerHas(organization, {
      name: 'Maple House',
      nfcUid: NEW_DOOR.nfcUid,
    });
  });

  test.each([
    ['denied', 'Location is not allowed'],
    ['approximate', 'Location is only approximate'],
    ['off', 'Location is switched off'],
    ['mocked', 'Location is simulated'],
  ])(
    'blocks saving when %s, and leads to the right settings',
    async (failure, message) => {
      phone.position.fail(failure);
      await openFormHere(phone);
      await see(message);
      await saveAsMapleHouse();
      await see(BLOCKED);

      await tap('Open settings');

      expect(phone.position.settingsOpened).toEqual([failure]);
    },
  );

  test('is taken again on coming back from the settings', async () => {
    phone.position.fail('denied');
    await openFormHere(phone);
    await tap('Open settings');

    phone.position.moveTo(NEW_DOOR);
    await phone.leaveAndReturn();

    expect(await screen.findByText('Location captured')).toBeVisible();
  });

  test('is not asked for again on any other return to the app', async () => {
    phone.position.fail('denied');
    await openFormHere(phone);
    await see('Location is not allowed');

    phone.position.moveTo(NEW_DOOR);
    await phone.leaveAndReturn();

    expect(screen.getByText('Location is not allowed')).toBeVisible();
  });
});

describe('the address of a new facility', () => {
  test('can be changed after it was filled in', async () => {
    await openFormAtNewDoor(phone);
    await untilField('Address', NEW_DOOR.address);

    await type('Address', 'Linden Street 11, rear');
    await saveAsMapleHouse();

    await untilServerHas(organization, { address: 'Linden Street 11, rear' });
  });

  test.each([
    ['street', 'Linden Street, Eastfield', /Add the house number/],
    ['town', 'Eastfield', /Add the street and the house number/],
  ])(
    'asks to be completed while it names only the %s',
    async (precision, address, request) => {
      phone.link.answer(GEOCODE, 200, { address, precision });
      await openFormAtNewDoor(phone);
      await see(request);

      await type('Address', NEW_DOOR.address);

      await untilGone(request);
    },
  );

  test.each([
    [
      'the server knows none',
      () => phone.link.answer(GEOCODE, 200, { address: '', precision: 'none' }),
    ],
    ['the server does not answer', () => phone.link.drop(GEOCODE)],
    ['the phone is offline', () => phone.goOffline()],
  ])(
    'is not found when %s, which does not block saving',
    async (_, arrange) => {
      await arrange();
      await openFormAtNewDoor(phone);
      await see('Address not found');

      await saveAsMapleHouse();

      await untilEditor();
    },
  );

  test('is filled in when the signal comes back', async () => {
    await phone.goOffline();
    await openFormAtNewDoor(phone);
    await see('Address not found');

    await phone.goOnline();

    await untilField('Address', NEW_DOOR.address);
  });

  test('keeps what was typed before a late answer, and only offers that answer', async () => {
    phone.link.stall(GEOCODE);
    await openFormAtNewDoor(phone);
    await type('Address', 'Behind the bakery');

    phone.link.restore();

    await see(`Found here: ${NEW_DOOR.address}`);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      'Behind the bakery',
    );
  });
});
