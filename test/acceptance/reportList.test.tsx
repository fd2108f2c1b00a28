import { DAY } from '@doorpost/domain';
import { screen } from '@testing-library/react-native';
import { anOrganization, aPhoneOf, aSentReport, see, tap } from '../support';
import {
  aBusyOrganization,
  choose,
  chooseDays,
  openReports,
  reportCards,
  seeTotal,
  untilListed,
} from './officeSteps';

// For the tests that only read.
let busy;
beforeAll(async () => {
  busy = await aBusyOrganization();
});

describe('the list', () => {
  test('starts unfiltered, with the newest report first', async () => {
    await openReports(busy);

    await untilListed('Linden Court', 'Orchard House', 'Harbour Depot');
  });

  test('shows who worked where, when and how much on each card', async () => {
    await openReports(busy);
    await see('Linden Court');

    expect(reportCards()[0]).toHaveTextContent(
      /Linden Court.*Northgate Housing.*Mara Keller.*12 Mar 2021 09:47.*2 tasks/,
    );
  });

  test('gives each card its verdict', async () => {
    const org = await anOrganization();
    const { latitude, longitude } = org.facility;
    const farAway = { latitude: latitude + 0.0216, longitude, accuracy: 10 };
    await aSentReport(org);
    await aSentReport(org, { fix: farAway });
    await aSentReport(org, { fix: null });

    await openReports(org);

    await see('On site');
    await see('2.4 km away');
    await see('No position');
  });
});

describe('sorting', () => {
  test('by caretaker and then by date changes the order each time', async () => {
    await openReports(busy);

    await choose('Sort', 'Caretaker A to Z');
    await untilListed('Orchard House', 'Linden Court', 'Harbour Depot');

    await choose('Sort', 'Newest first');
    await untilListed('Linden Court', 'Orchard House', 'Harbour Depot');
  });

  test.each([
    ['Oldest first', ['Harbour Depot', 'Orchard House', 'Linden Court']],
    ['Customer A to Z', ['Harbour Depot', 'Linden Court', 'Orchard House']],
    ['Caretaker Z to A', ['Linden Court', 'Harbour Depot', 'Orchard House']],
  ])('"%s" orders the cards so', async (sorting, facilities) => {
    await openReports(busy);

    await choose('Sort', sorting);

    await untilListed(...facilities);
  });
});

describe('filtering', () => {
  test.each([
    ['customer', 'Northgate Housing', ['Linden Court', 'Orchard House']],
    ['facility', 'Orchard House', ['Orchard House']],
    ['caretaker', 'Mara Keller', ['Linden Court', 'Harbour Depot']],
  ])('by %s leaves the reports of %s', async (chip, choice, facilities) => {
    await openReports(busy);

    await choose(`Filter by ${chip}`, choice);

    await untilListed(...facilities);
  });

  test('narrows the totals too', async () => {
    await openReports(busy);

    await choose('Filter by facility', 'Linden Court');

    await seeTotal('1 report');
    await seeTotal('2 tasks done');
    await seeTotal('1 facility');
  });

  test('by another customer drops the chosen facility', async () => {
    await openReports(busy);
    await choose('Filter by facility', 'Orchard House');

    await choose('Filter by customer', 'Eastfield Logistics');

    await untilListed('Harbour Depot');
  });

  test('ends with a tap on the chip’s cross', async () => {
    await openReports(busy);
    await choose('Filter by facility', 'Orchard House');

    await tap('Clear facility filter');

    await untilListed('Linden Court', 'Orchard House', 'Harbour Depot');
  });

  test('offers a deleted facility', async () => {
    const org = await aBusyOrganization();
    await org.owner.api.delete(`/facilities/${org.depot.id}`);
    await openReports(org);

    await choose('Filter by facility', 'Eastfield Logistics · Deleted');

    await untilListed('Harbour Depot');
  });

  test('offers a deactivated caretaker', async () => {
    const org = await aBusyOrganization();
    await org.owner.api.patch(`/users/${org.aylin.id}`, { active: false });
    await openReports(org);

    await choose('Filter by caretaker', 'Deactivated');

    await untilListed('Orchard House');
  });

  test('by a preset moves on with the calendar', async () => {
    const phone = await openReports(busy);
    phone.clock.setTime(Date.parse('2021-03-31T12:00'));
    await choose('Filter by date', 'Last month');
    await untilListed('Harbour Depot');

    phone.clock.setTime(phone.clock.now() + DAY);
    await phone.leaveAndReturn();

    await untilListed('Linden Court', 'Orchard House');
  });

  test('by a custom range includes its first and its last day', async () => {
    await openReports(busy);

    await chooseDays('2021-02-20', '2021-03-10');

    await untilListed('Orchard House', 'Harbour Depot');
  });

  test('counts days in the phone’s time zone', async () => {
    const org = await anOrganization();
    await aSentReport(org, { submittedAt: '2021-05-31T23:30+12:00' });
    await aSentReport(org, { submittedAt: '2021-06-01T00:30+12:00' });
    const phone = await openReports(org);
    phone.clock.setTimeZone('Pacific/Auckland');

    await chooseDays('2021-06-01', '2021-06-30');

    await seeTotal('1 report');
  });
});

describe('with nothing to show', () => {
  test('a new organization learns where reports come from', async () => {
    await aPhoneOf((await anOrganization()).owner);

    await tap('Reports');

    await see('No reports yet');
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('filters that match nothing can be cleared at once', async () => {
    await openReports(busy);
    await choose('Filter by caretaker', 'Olivia Hart');

    await tap('Clear filters');

    await seeTotal('3 reports');
  });

  test('a skeleton replaces the old cards while another list loads', async () => {
    const phone = await openReports(busy);
    phone.link.stall('GET /reports?');

    await choose('Sort', 'Oldest first');

    await screen.findByRole('progressbar', { name: 'Loading' });
    expect(reportCards()).toHaveLength(0);
  });

  test('a list that failed to load can be retried', async () => {
    const phone = await aPhoneOf(busy.owner);
    phone.link.drop('GET /reports');
    await tap('Reports');
    await see('This could not be loaded');
    phone.link.restore();
    // Or the list would recover by itself.
    phone.link.drop('GET /reports/revision');

    await tap('Retry');

    await see('Linden Court');
  });

  test('a chip whose choices failed to load says so in its sheet', async () => {
    const phone = await aPhoneOf(busy.owner);
    phone.link.drop('GET /reports/filters');
    await tap('Reports');

    await tap('Filter by customer');

    await see('This could not be loaded');
  });

  test('a list opened offline loads once the phone is connected', async () => {
    const phone = await aPhoneOf(busy.owner);
    await phone.goOffline();
    await tap('Reports');
    await see('You are offline');

    await phone.goOnline();

    await see('Linden Court');
  });
});
