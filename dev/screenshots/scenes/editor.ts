import { HOUR } from '@doorpost/domain';
import type { BrowserPhone } from '../../browser/BrowserPhone';
import { LONG_NAMES } from '../longNames';
import type { Scene } from '../scene';

async function tickTasks(phone: BrowserPhone): Promise<void> {
  await phone.scan();
  await phone.tap('Clear the gutters');
  await phone.tap('Replace stairwell bulbs');
  await phone.tap('Add a comment on Replace stairwell bulbs');
  await phone.type(
    'Comment on Replace stairwell bulbs',
    'Second and third floor',
  );

  await phone.tap('Edit the comment on Replace stairwell bulbs');
  await phone.tap('Test emergency lighting');
}

async function addBulbs(phone: BrowserPhone, quantity = '3'): Promise<void> {
  await phone.tap('Consumables');
  await phone.tap('Add consumable');
  await phone.type('Consumable', 'Bulb');
  await phone.type('Quantity', quantity);
}

async function tickLongTasks(phone: BrowserPhone): Promise<void> {
  await phone.scan();
  await phone.tap(LONG_NAMES.hedge);
}

export const scenes: Scene[] = [
  { name: 'tasks', as: 'caretaker', everySize: true, play: tickTasks },
  {
    name: 'long-names',
    as: 'longCaretaker',
    everySize: true,
    play: tickLongTasks,
  },
  {
    name: 'nothing-used',
    as: 'caretaker',
    async play(phone) {
      await phone.scan();
      await phone.tap('Consumables');
      await phone.tap('Sign & submit');
      await phone.see('Tick at least one task');
    },
  },
  {
    name: 'consumables',
    as: 'caretaker',
    everySize: true,
    async play(phone) {
      await tickTasks(phone);
      await addBulbs(phone, '1,500');
      await phone.tap('Sign & submit');
      await phone.see('ambiguous');
    },
  },
  {
    name: 'choose-plan',
    as: 'caretaker',
    async play(phone) {
      await phone.scan();
      await phone.tap('Next visit');
      await phone.tap('Plan a task');
    },
  },
  {
    name: 'next-visit',
    as: 'caretaker',
    everySize: true,
    async play(phone) {
      await tickTasks(phone);
      await addBulbs(phone);
      await phone.tap('Next visit');
      await phone.tap('Plan a task');
      await phone.tap('Trim the hedge');
      await phone.type('Note on Trim the hedge', 'By the bins');
    },
  },
  {
    name: 'expired',
    as: 'caretaker',
    async play(phone) {
      await tickTasks(phone);
      await phone.changeWorld({ clockOffset: 13 * HOUR });
      await phone.tap('Sign & submit');
      await phone.see('Scan the tag again.');
    },
  },
  {
    name: 'signature',
    as: 'caretaker',
    everySize: true,
    async play(phone) {
      await tickTasks(phone);
      await addBulbs(phone);
      await phone.sign();
    },
  },
  {
    name: 'signature-missing',
    as: 'longCaretaker',
    async play(phone) {
      await tickLongTasks(phone);
      await phone.tap('Sign & submit');
      await phone.tap('Submit');
      await phone.see('A dot is not enough');
    },
  },
  {
    name: 'signature-storage-full',
    as: 'caretaker',
    async play(phone) {
      await tickTasks(phone);
      await phone.sign();
      await phone.changeWorld({ storage: 'full' });
      await phone.tap('Submit');
      await phone.see('could not be saved');
    },
  },
];
