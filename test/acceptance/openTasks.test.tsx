import { screen, waitFor } from '@testing-library/react-native';
import {
  anOrganization,
  aPhoneOf,
  aSentReport,
  reportsOf,
  see,
  signAndSubmit,
  tap,
} from '../support';
import { aBusyOrganization, choose } from './officeSteps';

const CANCEL_HEDGE = 'Cancel Trim the hedge at Linden Court';
const TASK_TITLES =
  /^(Replace stairwell bulbs|Test emergency lighting|Trim the hedge)$/;

const listedTasks = () =>
  screen.queryAllByText(TASK_TITLES).map(title => title.props.children);

const untilTasks = (...titles) =>
  waitFor(() => expect(listedTasks()).toEqual(titles));

async function openTasks({ owner }) {
  const phone = await aPhoneOf(owner);
  await tap('Open tasks');
  return phone;
}

async function anOrganizationWithAPlan() {
  const org = await anOrganization();
  const { plannedTasks } = await aSentReport(org, { plans: [org.tasks.hedge] });
  return { ...org, planId: plannedTasks[0].id };
}

describe('open tasks', () => {
  let busy;
  beforeAll(async () => {
    busy = await aBusyOrganization();
  });

  test('are listed oldest first', async () => {
    await openTasks(busy);

    await untilTasks(
      'Test emergency lighting',
      'Replace stairwell bulbs',
      'Trim the hedge',
    );
  });

  test('filtered by a customer are only that customer’s', async () => {
    await openTasks(busy);

    await choose('Filter by customer', 'Eastfield Logistics');

    await untilTasks('Test emergency lighting');
  });

  test('filtered by a facility are only that facility’s', async () => {
    await openTasks(busy);

    await choose('Filter by facility', 'Orchard House');

    await untilTasks('Replace stairwell bulbs');
  });

  test('of one customer can be narrowed only to its own facilities', async () => {
    await openTasks(busy);
    await choose('Filter by customer', 'Eastfield Logistics');

    await tap('Filter by facility');

    await see('Harbour Depot');
    expect(screen.queryByText('Orchard House')).toBeNull();
  });

  test('say who planned them, when, and with what note', async () => {
    await openTasks(busy);

    await choose('Filter by facility', 'Linden Court');

    await see('Planned by Mara Keller');
    await see('12 Mar 2021 09:47');
    await see('By the bins');
  });

  test('can be read after a restart without a connection', async () => {
    const phone = await aPhoneOf(busy.owner);
    await phone.goOffline();
    await phone.restart();

    await tap('Open tasks');

    await see('3 open tasks · oldest first');
  });

  test('include what has been planned since the last sync', async () => {
    const org = await anOrganization();
    await aPhoneOf(org.owner);
    await aSentReport(org, { plans: [org.tasks.hedge] });

    await tap('Open tasks');

    await untilTasks('Trim the hedge');
  });
});

describe('cancelling', () => {
  test('takes the task off the list, and marks it cancelled', async () => {
    const org = await anOrganizationWithAPlan();
    await openTasks(org);

    await choose(CANCEL_HEDGE, 'Cancel task');

    await see('No open tasks');
    const [{ plannedTasks }] = await reportsOf(org);
    expect(plannedTasks).toMatchObject([{ status: 'cancelled' }]);
  });

  test('can be called off', async () => {
    const org = await anOrganizationWithAPlan();
    await openTasks(org);

    await choose(CANCEL_HEDGE, 'Keep it');

    const [{ plannedTasks }] = await reportsOf(org);
    expect(plannedTasks).toMatchObject([{ status: 'open' }]);
  });

  test('offline keeps the task, and asks for a connection', async () => {
    const phone = await openTasks(await anOrganizationWithAPlan());
    await phone.goOffline();

    await choose(CANCEL_HEDGE, 'Cancel task');

    await see('You are offline. Connect to the internet and try again.');
    expect(listedTasks()).toEqual(['Trim the hedge']);
  });

  test('a task that has been done meanwhile says so', async () => {
    const org = await anOrganizationWithAPlan();
    await openTasks(org);
    await tap(CANCEL_HEDGE);
    await aSentReport(org, {
      tasks: [{ ...org.tasks.hedge, fromPlannedTaskId: org.planId }],
    });

    await tap('Cancel task');

    await see('This task has been done in the meantime.');
  });
});

describe('a task whose report is still on this phone', () => {
  async function planOffline() {
    const org = await anOrganization();
    const phone = await aPhoneOf(org.owner);
    await phone.goOffline();
    await phone.scan(org.facility);
    await tap('Replace stairwell bulbs');
    await tap('Next visit');
    await choose('Plan a task', 'Trim the hedge');
    await signAndSubmit();
    await tap('Open tasks');
    return phone;
  }

  test('is listed, but cannot be cancelled yet', async () => {
    await planOffline();

    await see('It can be cancelled once its report has left this phone.');
    expect(screen.queryByRole('button', { name: CANCEL_HEDGE })).toBeNull();
  });

  test('can be cancelled once the report has been sent', async () => {
    const phone = await planOffline();
    await phone.goOnline();

    await choose(CANCEL_HEDGE, 'Cancel task');

    await see('Task cancelled');
  });
});
