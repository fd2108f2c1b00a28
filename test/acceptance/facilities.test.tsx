import { screen } from '@testing-library/react-native';
import {
  addFacility,
  anOrganization,
  anOwner,
  aPhoneOf,
  aSentReport,
  see,
  tap,
  type,
} from '../support';
import { openFacility } from './facilitySteps';
import { aPhoneWithAnUnsentReport } from './offlineReport';

const button = name => screen.queryByRole('button', { name });

async function anOrganizationWithTwoFacilities() {
  const organization = await anOrganization();
  await addFacility(organization.owner, organization.customer, {
    name: 'Ärztehaus',
    address: 'Park Avenue 4',
  });
  return organization;
}

describe('the list', () => {
  test('is searched offline, regardless of case and accents', async () => {
    const { caretaker } = await anOrganizationWithTwoFacilities();
    const phone = await aPhoneOf(caretaker);
    await phone.goOffline();
    await tap('Facilities');

    await type('Search facilities', 'ARZTE');

    await see('1 of 2 facilities');
    expect(button('Ärztehaus')).toBeVisible();
    expect(button('Linden Court')).toBeNull();
  });

  test('comes back whole after a search without a match is cleared', async () => {
    const { caretaker } = await anOrganization();
    await aPhoneOf(caretaker);
    await tap('Facilities');
    await type('Search facilities', 'lighthouse');

    await tap('Clear filters');

    expect(await screen.findByText('Linden Court')).toBeVisible();
  });

  test('of an empty organization leads to a scan', async () => {
    await aPhoneOf(await anOwner());
    await tap('Facilities');

    await tap('Register a facility');

    expect(await screen.findByText('Hold your phone to the tag')).toBeVisible();
  });

  test.each([
    ['upright', false],
    ['on its side', true],
  ])('stays beside the detail on a tablet held %s', async (_, landscape) => {
    const { caretaker } = await anOrganizationWithTwoFacilities();
    await aPhoneOf(caretaker, { device: 'tablet', landscape });

    await openFacility('Linden Court');

    expect(
      await screen.findByRole('heading', { name: 'Linden Court' }),
    ).toBeVisible();
    expect(button('Ärztehaus')).toBeVisible();
  });
});

describe('the detail', () => {
  test('has the facility’s pin on a map', async () => {
    const { caretaker, facility } = await anOrganization();
    await aPhoneOf(caretaker);

    await openFacility();

    const name = `Map with a pin at ${facility.latitude.toFixed(5)}, ${facility.longitude.toFixed(5)}`;
    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  test('lists the open planned tasks of this facility alone', async () => {
    const organization = await anOrganizationWithTwoFacilities();
    await aSentReport(organization, { plans: [organization.tasks.hedge] });
    await aPhoneOf(organization.caretaker);
    await openFacility('Linden Court');
    await see('Trim the hedge');

    await tap('Back');
    await openFacility('Ärztehaus');

    expect(
      screen.getByText('Nothing is planned for the next visit.'),
    ).toBeVisible();
  });

  test('tells a caretaker what was done, without the way to the signed report', async () => {
    const organization = await anOrganization();
    await aSentReport(organization, {
      consumables: [{ name: 'Bulb', quantity: 3, unit: 'pcs' }],
    });
    await aPhoneOf(organization.caretaker);
    await openFacility();

    await tap('Replace stairwell bulbs, Bulb');

    expect(await screen.findByText('3 pcs')).toBeVisible();
    expect(button('Open report')).toBeNull();
  });

  test('lets an administrator open a report in full', async () => {
    const organization = await anOrganization();
    await aSentReport(organization);
    await aPhoneOf(organization.owner);
    await openFacility();

    await tap(/Mara Keller/);
    await tap('Open report');

    expect(await screen.findByText('Proof of presence')).toBeVisible();
  });

  test('has a calm note offline, and loads the reports once connected', async () => {
    const organization = await anOrganization();
    await aSentReport(organization);
    const phone = await aPhoneOf(organization.caretaker);
    await phone.goOffline();
    await openFacility();
    await see(/Earlier reports appear once you are connected/);
    expect(screen.queryByRole('alert')).toBeNull();

    await phone.goOnline();

    await see('Replace stairwell bulbs');
  });

  test('offers Retry when the reports do not load', async () => {
    const { caretaker } = await anOrganization();
    const phone = await aPhoneOf(caretaker);
    phone.link.drop('GET /facilities');
    await openFacility();
    await see(/The server did not answer/);

    phone.link.restore();
    await tap('Retry');

    expect(await screen.findByText(/No reports yet/)).toBeVisible();
  });

  test('mentions a report that is still on this phone', async () => {
    await aPhoneWithAnUnsentReport(await anOrganization());

    await openFacility();

    expect(
      await screen.findByText('1 report on this phone, not sent yet'),
    ).toBeVisible();
  });

  test('gives a caretaker no way to change the facility or to start a report', async () => {
    const { caretaker } = await anOrganization();
    await aPhoneOf(caretaker);

    await openFacility();

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });

  test('says so when the office deletes the facility meanwhile', async () => {
    const { owner, caretaker, facility } = await anOrganization();
    const phone = await aPhoneOf(caretaker);
    await openFacility();

    await owner.api.delete(`/facilities/${facility.id}`);
    await phone.leaveAndReturn();

    expect(
      await screen.findByText('This facility has been removed'),
    ).toBeVisible();
  });
});
