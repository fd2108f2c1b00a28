import { screen } from '@testing-library/react-native';
import {
  addCustomer,
  anOrganization,
  anOwner,
  aPhoneOf,
  catalogOf,
  see,
  tap,
  type,
  untilHome,
} from '../support';
import {
  NEW_DOOR,
  openFormAtNewDoor,
  saveAsMapleHouse,
  untilField,
  untilServerHas,
} from './facilitySteps';

/** The owner has opened Setup, and tapped on through `path`. */
async function inSetup(path = [], prepare = _org => {}) {
  const org = await anOrganization();
  await prepare(org);
  const phone = await aPhoneOf(org.owner);
  for (const control of ['Setup', ...path]) {
    await tap(control);
  }
  return { org, phone };
}

async function save(label, text, confirmation) {
  await type(label, text);
  await tap('Save');
  await see(confirmation);
}

async function confirmDelete(name) {
  await tap(`Delete ${name}`);
  await tap('Delete');
}

const namesInOrder = rows =>
  rows
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map(row => row.name ?? row.title);

async function takeFirstSteps() {
  const owner = await anOwner();
  const phone = await aPhoneOf(owner);
  await tap('Add a customer');
  await save('Name', 'Northgate Housing', 'Customer saved');
  await tap('Add tasks');
  await save('Name', 'Electrical', 'Group saved');
  await tap('Add task');
  await save('Title', 'Test the lights', 'Task saved');
  await tap('Back');
  await openFormAtNewDoor(phone);
  await untilField('Address', NEW_DOOR.address);
  await saveAsMapleHouse();
  await screen.findByRole('checkbox', { name: 'Test the lights' });
  return owner;
}

describe('an empty organization', () => {
  test('gets a customer, a task and a facility with its address, and then the editor opens', async () => {
    const owner = await takeFirstSteps();

    expect(screen.getByRole('heading', { name: 'Maple House' })).toBeVisible();
    const { latitude, longitude, address } = NEW_DOOR;
    await untilServerHas(
      { owner },
      { name: 'Maple House', latitude, longitude, address },
    );
  });

  test('loses its first steps once they are taken', async () => {
    await takeFirstSteps();

    await tap('Back');
    await untilHome();

    expect(screen.queryByText('First steps')).toBeNull();
  });
});

describe.each([
  {
    kind: 'customer',
    list: 'customers',
    path: ['Parkview Health'],
    name: 'Parkview Health',
    field: 'Name',
  },
  {
    kind: 'group',
    list: 'taskGroups',
    path: ['Tasks', 'Gardening', 'Edit group'],
    name: 'Gardening',
    field: 'Name',
  },
  {
    kind: 'task',
    list: 'tasks',
    path: ['Tasks', 'Gardening', 'Trim the hedge'],
    name: 'Trim the hedge',
    field: 'Title',
  },
])('a $kind', ({ list, path, name, field }) => {
  const inItsForm = () =>
    inSetup(path, org => addCustomer(org.owner, 'Parkview Health'));

  test('can be renamed, and the list shows it', async () => {
    await inItsForm();

    await save(field, ' Renamed ', /saved$/);

    expect(await screen.findByText('Renamed')).toBeVisible();
  });

  test('can be deleted, also from a form that was typed in', async () => {
    const { org } = await inItsForm();
    await type(field, 'Second thoughts');

    await confirmDelete(name);

    await see(`“${name}” deleted`);
    expect(namesInOrder((await catalogOf(org))[list])).not.toContain(name);
    expect(screen.queryByText('Save')).toBeNull();
  });
});

test.each([
  ['customers', [], 'Parkview Health', 'Northgate Housing'],
  ['taskGroups', ['Tasks'], 'Gardening', 'Electrical'],
  [
    'tasks',
    ['Tasks', 'Electrical'],
    'Test emergency lighting',
    'Replace stairwell bulbs',
  ],
])('the list of %s can be reordered', async (list, path, second, first) => {
  const { org } = await inSetup([...path, 'Reorder'], ({ owner }) =>
    addCustomer(owner, 'Parkview Health'),
  );

  await tap(`Move ${second} up`);
  await tap('Save order');
  await see('Order saved');

  const names = namesInOrder((await catalogOf(org))[list]);
  expect(names.indexOf(second)).toBeLessThan(names.indexOf(first));
});

test('deleting a customer with a live facility is refused with their number', async () => {
  await inSetup(['Northgate Housing']);

  await confirmDelete('Northgate Housing');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /still has 1 facility/,
  );
});

test('a missing name is pointed out beside its field', async () => {
  await inSetup(['Add customer', 'Save']);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter the customer’s name.',
  );
});

test('a form keeps its typing when saving fails', async () => {
  const { phone } = await inSetup(['Add customer']);
  phone.link.drop('POST /customers');

  await save('Name', 'Parkview Health', /did not answer/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Parkview Health');
});

test('leaving a form that was typed in asks first', async () => {
  await inSetup(['Add customer']);
  await type('Name', 'Parkview Health');

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Parkview Health');
});
