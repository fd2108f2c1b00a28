import { DAY } from '@doorpost/domain';
import {
  addMember,
  endSubscription,
  registerOwner,
} from '../../builders/members';
import type { StoreState } from '../../standIns/billing';
import type { Scene } from '../scene';

const buyingEndsIn = (store: StoreState, notice: string): Scene => ({
  name: `buy-${store}`,
  as: 'unpaidOwner',
  async play(phone) {
    await phone.see('€29.99');
    await phone.changeWorld({ store });
    await phone.tap('Buy');
    await phone.see(notice);
  },
});

export const scenes: Scene[] = [
  {
    name: 'owner',
    as: 'unpaidOwner',
    everySize: true,
    play: phone => phone.see('€29.99'),
  },
  buyingEndsIn('cancelled', 'Nothing was charged'),
  buyingEndsIn('pending', 'Your payment is pending'),
  buyingEndsIn('refused', 'The store does not know this'),
  buyingEndsIn('failing', 'The store could not complete this'),
  {
    name: 'not-reported',
    as: 'unpaidOwner',
    world: { device: 'smallPhone' },
    async play(phone) {
      await phone.drop('POST /billing');
      await phone.tap('Buy');
      await phone.see('not confirmed yet');
    },
  },
  {
    name: 'store-unreachable',
    as: 'unpaidOwner',
    world: { store: 'failing' },
    play: phone => phone.see('The store cannot be reached.'),
  },
  {
    name: 'caretaker',
    as: 'unpaidCaretaker',
    everySize: true,
    play: phone => phone.see('Ask your administrator'),
  },
  {
    name: 'admin',
    everySize: true,
    async as(backend) {
      const owner = await registerOwner(backend);
      const admin = await addMember(owner, {
        displayName: 'Daniel Okafor',
        role: 'admin',
      });
      await endSubscription(owner);
      return admin;
    },
    play: phone => phone.see('€29.99'),
  },
  {
    name: 'reconnect',
    as: 'caretaker',
    everySize: true,
    async play(phone) {
      await phone.scan();
      await phone.changeWorld({ connection: 'offline' });
      await phone.tap(/^Replace stairwell bulbs/);
      await phone.sign();
      await phone.tap('Submit');
      await phone.see('1 unsent');
      await phone.changeWorld({ clockOffset: 8 * DAY });
      await phone.restart();
      await phone.see('Connect to continue');
    },
  },
];
