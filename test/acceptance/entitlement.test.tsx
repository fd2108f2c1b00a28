import { DAY, MINUTE } from '@doorpost/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  anOrganization,
  anOwner,
  aPhoneOf,
  buySubscription,
  endSubscription,
  reportsOf,
  see,
  untilGone,
  untilHome,
  untilReportsArrive,
} from '../support';
import { aPhoneWithAnUnsentReport } from './offlineReport';

const PAYWALL = 'No active subscription';
const RECONNECT = 'Connect to continue';

const RECHECKS = [
  ['at launch', phone => phone.restart()],
  ['after 24 hours', phone => phone.passTime(DAY)],
];

async function reopenAfter(duration, phone) {
  await phone.quit();
  await phone.passTime(duration);
  phone.launch();
}

async function anOfflinePhone() {
  const phone = await aPhoneOf((await anOrganization()).caretaker);
  await phone.goOffline();
  return phone;
}

test.each(RECHECKS)('a lapse is noticed %s', async (_when, recheck) => {
  const { owner, caretaker } = await anOrganization();
  const phone = await aPhoneOf(caretaker);
  await endSubscription(owner);
  await recheck(phone);
  expect(await see(PAYWALL)).toHaveLength(1);
});

test.each(RECHECKS)(
  'the owner’s purchase is silently reported again %s',
  async (_when, recheck) => {
    const phone = await aPhoneOf(await anOwner());
    phone.billing.setState('active');
    await recheck(phone);
    await waitFor(() =>
      expect(phone.link.requests).toContain('POST /billing/purchases'),
    );
  },
);

test('a caretaker’s phone never asks the store', async () => {
  const phone = await aPhoneOf((await anOrganization()).caretaker);
  const getEntitlement = jest.spyOn(phone.billing, 'getEntitlement');
  await phone.restart();
  await untilHome();
  await phone.passTime(DAY);
  expect(getEntitlement).not.toHaveBeenCalled();
});

test('an unreachable store leaves the owner’s entitlement in force', async () => {
  const phone = await aPhoneOf(await anOwner());
  phone.billing.setState('failing');
  const getEntitlement = jest.spyOn(phone.billing, 'getEntitlement');
  await reopenAfter(DAY, phone);
  await waitFor(() => expect(getEntitlement).toHaveBeenCalled());
  expect(await untilHome()).toBeOnTheScreen();
});

test('the app works on day 7 offline', async () => {
  await reopenAfter(7 * DAY, await anOfflinePhone());
  expect(await untilHome()).toBeOnTheScreen();
});

test('on day 8 offline the app asks to connect, and Home is blocked', async () => {
  await reopenAfter(7 * DAY + 1, await anOfflinePhone());
  await see(RECONNECT);
  expect(screen.queryByText('Scan facility tag')).toBeNull();
});

test('an app that is left open also asks to connect on day 8', async () => {
  const phone = await anOfflinePhone();
  await phone.passTime(8 * DAY);
  expect(await see(RECONNECT)).toHaveLength(1);
});

test('connecting after day 8 opens Home and sends the work that was kept', async () => {
  const organization = await anOrganization();
  const phone = await aPhoneWithAnUnsentReport(organization);
  await reopenAfter(8 * DAY, phone);
  await see('1 unsent item on this phone');

  await phone.goOnline();
  await untilHome();
  expect(await untilReportsArrive(organization)).toHaveLength(1);
});

test('a report queued before a lapse arrives after it', async () => {
  const organization = await anOrganization();
  const phone = await aPhoneWithAnUnsentReport(organization);
  await endSubscription(organization.owner);
  phone.link.drop('POST /reports');
  await phone.goOnline();
  await see(PAYWALL);
  await see('Send now');

  phone.link.restore();
  await phone.passTime(MINUTE);
  await untilGone('1 unsent item on this phone');
  await buySubscription(organization.owner);
  expect(await reportsOf(organization)).toHaveLength(1);
});
