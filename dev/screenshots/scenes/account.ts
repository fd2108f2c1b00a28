import type { BrowserPhone } from '../../browser/BrowserPhone';
import type { Scene } from '../scene';

async function openAccount(phone: BrowserPhone): Promise<void> {
  await phone.tap(/^Account/);
  await phone.see('Subscription');
}

async function openDeletion(phone: BrowserPhone): Promise<void> {
  await openAccount(phone);
  await phone.tap('Delete account');
  await phone.see('This cannot be undone');
}

export const scenes: Scene[] = [
  { name: 'owner', as: 'owner', everySize: true, play: openAccount },
  {
    name: 'long-names',
    as: 'longCaretaker',
    world: { device: 'smallPhone' },
    play: openAccount,
  },
  {
    name: 'delete-organization',
    as: 'owner',
    everySize: true,
    play: openDeletion,
  },
  {
    name: 'delete-wrong-name',
    as: 'longOwner',
    world: { device: 'smallPhone' },
    async play(phone) {
      await openDeletion(phone);
      await phone.tap('Delete organization');
      await phone.see('Type the organization’s name');
    },
  },
  {
    name: 'delete-confirm',
    as: 'caretaker',
    async play(phone) {
      await openDeletion(phone);
      await phone.tap('Delete my account');
      await phone.see('Delete for good');
    },
  },
  {
    name: 'delete-unsent',
    as: 'caretaker',
    async play(phone) {
      await phone.drop('POST /reports');
      await phone.scan();
      await phone.tap(/^Replace stairwell bulbs/);
      await phone.sign();
      await phone.tap('Submit');
      await phone.see('1 unsent');
      await phone.restart();
      await openDeletion(phone);
      await phone.see('Send now');
    },
  },
];
