import { LONG_NAMES } from '../longNames';
import type { Scene } from '../scene';

const tapping = (
  name: string,
  as: Scene['as'],
  taps: string[],
  text: string,
): Scene => ({
  name,
  as,
  async play(phone) {
    for (const control of ['Setup', ...taps]) {
      await phone.tap(control);
    }
    await phone.see(text);
  },
});

const NORTHGATE = 'Northgate Housing';

export const scenes: Scene[] = [
  {
    name: 'first-steps',
    as: 'emptyOwner',
    play: phone => phone.see('First steps'),
  },
  { ...tapping('customers', 'owner', [], 'Reorder'), everySize: true },
  tapping('customers-empty', 'emptyOwner', [], 'No customers yet'),
  tapping('customers-long-names', 'longOwner', [], '1 customer'),
  tapping(
    'customer-form',
    'owner',
    ['Add customer', 'Save'],
    'Enter the customer’s name',
  ),
  tapping(
    'customer-in-use',
    'owner',
    [NORTHGATE, `Delete ${NORTHGATE}`, 'Delete'],
    'still has',
  ),
  tapping('groups', 'owner', ['Tasks'], 'task groups'),
  tapping('groups-empty', 'emptyOwner', ['Tasks'], 'No tasks yet'),
  tapping('group', 'owner', ['Tasks', 'Gardening'], 'Mow the lawn'),
  tapping(
    'group-long-names',
    'longOwner',
    ['Tasks', LONG_NAMES.electrical],
    'Add task',
  ),
  tapping(
    'task-form',
    'owner',
    ['Tasks', 'Gardening', 'Mow the lawn'],
    'Edit task',
  ),
  {
    ...tapping('reorder', 'owner', ['Reorder'], 'Save order'),
    everySize: true,
  },
  tapping('users', 'owner', ['Users'], 'Account owner'),
  {
    ...tapping('invite', 'owner', ['Users', 'Invite'], 'Send invitation'),
    everySize: true,
  },
  tapping(
    'deactivate',
    'owner',
    ['Users', 'Mara Keller', 'Deactivate user'],
    'signed out at once',
  ),
  {
    name: 'users-loading',
    as: 'owner',
    async play(phone) {
      await phone.stall('GET /users');
      await phone.tap('Setup');
      await phone.tap('Users');
    },
  },
  {
    name: 'users-error',
    as: 'owner',
    async play(phone) {
      await phone.drop('GET /users');
      await phone.tap('Setup');
      await phone.tap('Users');
      await phone.see('could not be loaded');
    },
  },
  {
    name: 'offline',
    as: 'owner',
    async play(phone) {
      await phone.tap('Setup');
      await phone.changeWorld({ connection: 'offline' });
      await phone.see('need a connection');
    },
  },
];
