import { expect, test } from 'vitest';
import { atOnce } from '../../test/answers';
import { aFacility } from '../../test/facilities';
import { anOwner } from '../../test/members';
import { useServer } from '../../test/server';

useServer();

async function aCustomer() {
  const owner = await anOwner();
  const { body: customer } = await owner.post('/customers', {
    name: 'Linden Housing',
    contactName: 'Jo Brandt',
  });
  const addFacility = () => owner.post('/facilities', aFacility({ customer }));
  return { owner, path: `/customers/${customer.id}`, addFacility };
}

test('renaming a customer keeps the contact', async () => {
  const { owner, path } = await aCustomer();
  expect(
    (await owner.patch(path, { name: 'Linden Homes' })).body.contactName,
  ).toBe('Jo Brandt');
});

test.each([null, ' '])(
  'a contact of %j removes the contact',
  async contactName => {
    const { owner, path } = await aCustomer();
    expect(
      (await owner.patch(path, { contactName })).body.contactName,
    ).toBeNull();
  },
);

test.each([
  [1, 'This customer still has 1 facility. Move or delete it first.'],
  [3, 'This customer still has 3 facilities. Move or delete them first.'],
])(
  'deleting a customer is refused with its number of facilities, %i',
  async (count, message) => {
    const { owner, path, addFacility } = await aCustomer();
    await atOnce(count, addFacility);
    expect(await owner.delete(path)).toMatchObject({
      status: 409,
      body: { code: 'customer_has_facilities', message },
    });
  },
);

test('a deleted facility does not hold its customer', async () => {
  const { owner, path, addFacility } = await aCustomer();
  await owner.delete(`/facilities/${(await addFacility()).body.id}`);
  expect((await owner.delete(path)).status).toBe(204);
});

test('when a customer is deleted just as it gets a facility, only one of the two happens', async () => {
  for (const { owner, path, addFacility } of await atOnce(20, aCustomer)) {
    const [added, deleted] = await Promise.all([
      addFacility(),
      owner.delete(path),
    ]);
    expect([added.status, deleted.status]).toBeOneOf([
      [201, 409],
      [404, 204],
    ]);
  }
});
