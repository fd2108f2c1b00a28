import { MINUTE } from '@doorpost/domain';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  addMember,
  anOwner,
  aPhone,
  buySubscription,
  endSubscription,
  see,
  tap,
  untilHome,
} from '../support';

const ASK = 'Ask your administrator to activate the subscription.';

const button = name => screen.queryByRole('button', { name });

async function anUnpaidOrganization(role = 'caretaker') {
  const owner = await anOwner();
  const member = await addMember(owner, { role });
  await endSubscription(owner);
  return { owner, member };
}

async function launchAs(member, storeState = 'inactive') {
  const phone = await aPhone({ signedInAs: member });
  phone.billing.setState(storeState);
  phone.launch();
  await see(/^Hello/);
  return phone;
}

const launchAsUnpaidOwner = async (storeState?) =>
  launchAs(await anOwner({ paid: false }), storeState);

async function buyWithoutTheServerHearing() {
  const phone = await launchAsUnpaidOwner();
  phone.link.drop('POST /billing/purchases');
  await tap('Buy');
  await see(/Your purchase is not confirmed yet/);
  phone.link.restore();
  return phone;
}

describe('a caretaker of an unpaid organization', () => {
  test('signs in to the paywall’s message, and Home is blocked', async () => {
    const { member } = await anUnpaidOrganization();
    const phone = await aPhone();
    phone.launch();
    await phone.signIn(member);

    await see(ASK);
    expect(button('Scan facility tag')).toBeNull();
    expect(button('Buy')).toBeNull();
  });

  test('is let in without a tap once the owner has paid', async () => {
    const { owner, member } = await anUnpaidOrganization();
    const phone = await launchAs(member);
    await buySubscription(owner);
    await phone.passTime(MINUTE);
    expect(await untilHome()).toBeOnTheScreen();
  });

  test('is told when checking again has changed nothing', async () => {
    await launchAs((await anUnpaidOrganization()).member);
    await tap('Check again');
    expect(await see('The subscription is still not active.')).toHaveLength(1);
  });
});

test('another administrator sees the plan and whom to ask, and cannot buy', async () => {
  await launchAs((await anUnpaidOrganization('admin')).member);
  await see('Ask Olivia Hart to activate the subscription.');
  await see('€29.99');
  expect(button('Buy')).toBeNull();
});

describe('the owner', () => {
  test('sees the store’s plan and how it renews', async () => {
    await launchAsUnpaidOwner();
    await see('Doorpost Team');
    expect(
      await see(/€29.99 every month. The subscription renews/),
    ).toHaveLength(1);
  });

  test.each([
    ['Terms of use', 'termsUrl'],
    ['Privacy policy', 'privacyUrl'],
  ])('can open the %s', async (link, setting) => {
    Linking.openURL.mockResolvedValue();
    const phone = await launchAsUnpaidOwner();
    await tap(link);
    expect(Linking.openURL).toHaveBeenLastCalledWith(phone.settings[setting]);
  });

  test.each([
    ['cancelled', /Nothing was charged/],
    ['pending', /Your payment is pending/],
    ['refused', /The store does not know this as a Doorpost subscription/],
    ['failing', /The store could not complete this/],
  ])(
    'stays at the paywall, and is told why, when the purchase is %s',
    async (state, reason) => {
      const phone = await launchAsUnpaidOwner();
      await see('€29.99');
      phone.billing.setState(state);
      await tap('Buy');
      await see(reason);
      expect(button('Buy')).toBeEnabled();
    },
  );

  test('can buy once an unreachable store is back', async () => {
    const phone = await launchAsUnpaidOwner('failing');
    await see('The store cannot be reached.');
    expect(button('Buy')).toBeDisabled();

    phone.billing.setState('inactive');
    await tap('Retry');
    await tap('Buy');
    expect(await untilHome()).toBeOnTheScreen();
  });

  test('restores a subscription that the store account holds', async () => {
    const phone = await launchAsUnpaidOwner();
    await see('€29.99');
    phone.billing.setState('active');
    await tap('Restore');
    expect(await untilHome()).toBeOnTheScreen();
  });

  test('is told when there is nothing to restore', async () => {
    await launchAsUnpaidOwner();
    await tap('Restore');
    expect(await see(/no subscription to restore/)).toHaveLength(1);
  });

  test('is let in without a tap when a pending payment goes through', async () => {
    const phone = await launchAsUnpaidOwner('pending');
    await see(/Your payment is pending/);
    phone.billing.setState('active');
    await phone.passTime(MINUTE);
    expect(await untilHome()).toBeOnTheScreen();
  });
});

describe('a purchase whose report failed', () => {
  test('is reported again while the paywall is open', async () => {
    const phone = await buyWithoutTheServerHearing();
    await phone.passTime(MINUTE);
    expect(await untilHome()).toBeOnTheScreen();
  });

  test('is reported again at the next launch', async () => {
    const phone = await buyWithoutTheServerHearing();
    await phone.restart();
    expect(await untilHome()).toBeOnTheScreen();
  });
});
