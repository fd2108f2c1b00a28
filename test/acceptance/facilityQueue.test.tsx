import { screen } from '@testing-library/react-native';
import {
  addCustomer,
  addFacility,
  anOrganization,
  newTagUid,
  see,
  tap,
  untilReportsArrive,
} from '../support';
import {
  aPhoneWithAQueuedFacility,
  chooseCustomer,
  facilitiesOf,
  NEW_DOOR,
  openFacility,
  reportTheBulbs,
} from './facilitySteps';

const button = name => screen.queryByRole('button', { name });

let organization;
let phone;

beforeEach(async () => {
  organization = await anOrganization();
  phone = await aPhoneWithAQueuedFacility(organization.owner);
});

describe('a facility that was registered offline', () => {
  test('survives a restart, and its report follows it to the server', async () => {
    await reportTheBulbs();
    await phone.restart();
    await see('2 unsent');

    await phone.goOnline();

    const [report] = await untilReportsArrive(organization);
    expect(report.facilityName).toBe('Maple House');
    expect(phone.link.requests.filter(line => line.startsWith('POST'))).toEqual(
      ['POST /facilities', 'POST /reports'],
    );
  });

  test('says that it is queued, and can be edited only once it has arrived', async () => {
    await tap('Back');
    await openFacility('Maple House');
    await see('Not sent yet');
    expect(button('Edit')).toBeNull();

    await phone.goOnline();

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  });
});

describe('when a colleague’s phone registered the same tag first', () => {
  async function loseTheTag() {
    const { caretaker, customer } = organization;
    const holder = await addFacility(caretaker, customer, {
      ...NEW_DOOR,
      name: 'Maple Flats',
    });
    await phone.goOnline();
    await see('Maple Flats was registered with this tag first.');
    return holder;
  }

  async function sendTheReportThere() {
    await tap('Send 1 report there');
    await tap('Use existing facility');
  }

  test('the waiting report is sent to their facility', async () => {
    await reportTheBulbs();
    const holder = await loseTheTag();

    await sendTheReportThere();

    await see('0 unsent');
    expect(await untilReportsArrive(organization)).toMatchObject([
      { facilityId: holder.id },
    ]);
  });

  test('a draft moves there with its work', async () => {
    await tap('Trim the hedge');
    await tap('Back');
    await loseTheTag();

    await tap('Move the draft there');
    await tap('Use existing facility');
    await tap('Maple Flats');

    expect(
      await screen.findByRole('checkbox', { name: 'Trim the hedge' }),
    ).toBeChecked();
  });

  test('and theirs is deleted since, ours is registered after all', async () => {
    await reportTheBulbs();
    const holder = await loseTheTag();
    await organization.owner.api.delete(`/facilities/${holder.id}`);
    await phone.leaveAndReturn();
    await see('Maple Flats had this tag, but has been deleted.');

    await tap('Register yours now');

    expect(await untilReportsArrive(organization)).toMatchObject([
      { facilityName: 'Maple House' },
    ]);
  });

  test('and theirs is deleted before this phone hears of it, the report still arrives', async () => {
    await reportTheBulbs();
    phone.link.drop('GET /sync');
    const holder = await loseTheTag();
    await organization.owner.api.delete(`/facilities/${holder.id}`);

    await sendTheReportThere();

    expect(await untilReportsArrive(organization)).toMatchObject([
      { facilityId: holder.id },
    ]);
  });

  test.each([
    ['theirs', sendTheReportThere, 'Maple Flats'],
    ['ours', () => tap('Register yours now'), 'Maple House'],
  ])(
    'and theirs has a new tag since, the report can go to %s',
    async (_, choose, facilityName) => {
      await reportTheBulbs();
      const holder = await loseTheTag();
      await organization.owner.api.patch(`/facilities/${holder.id}`, {
        nfcUid: newTagUid(),
      });
      await phone.leaveAndReturn();
      await see('Maple Flats had this tag, but has a new one now.');

      await choose();

      expect(await untilReportsArrive(organization)).toMatchObject([
        { facilityName },
      ]);
    },
  );
});

describe('when its customer was deleted meanwhile', () => {
  async function replaceTheCustomer() {
    const { owner, customer, facility } = organization;
    await owner.api.delete(`/facilities/${facility.id}`);
    await owner.api.delete(`/customers/${customer.id}`);
    await addCustomer(owner, 'Eastfield Logistics');
    const parkview = await addCustomer(owner, 'Parkview Health');
    await phone.goOnline();
    await see('This customer does not exist, or has been deleted.');
    return parkview;
  }

  test('the facility is corrected, and its report follows', async () => {
    await reportTheBulbs();
    const parkview = await replaceTheCustomer();

    await tap('Correct and retry');
    await screen.findByDisplayValue('Choose a customer');
    chooseCustomer(parkview);
    await tap('Save and retry');

    expect(await untilReportsArrive(organization)).toMatchObject([
      { facilityName: 'Maple House', customerName: 'Parkview Health' },
    ]);
  });

  test('the facility cannot be discarded while a report waits on it', async () => {
    await reportTheBulbs();

    await replaceTheCustomer();

    expect(button('Discard facility')).toBeNull();
  });

  test('a facility without a signed report can be discarded', async () => {
    await tap('Back');
    await replaceTheCustomer();

    await tap('Discard facility');
    await tap('Discard');

    await see('Nothing is waiting to be sent');
    expect(await facilitiesOf(organization)).toEqual([]);
  });
});
