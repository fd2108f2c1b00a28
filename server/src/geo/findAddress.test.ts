import { metresBetween } from '@doorpost/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addressTags,
  aRegion,
  mapAround,
  nowhere,
  rectangle,
  removeRegions,
} from '../../test/geo';
import { aMember, anOwner } from '../../test/members';
import { useServer } from '../../test/server';

useServer();

const { place, house, street, town, point, area } = nowhere;
const HERE = place([0, 0]);

let caretaker;
beforeEach(async () => {
  await removeRegions();
  caretaker = await aMember(await anOwner());
});

const lookUp = async where =>
  (await caretaker.post('/geocode/reverse', where)).body;
const addressAt = async where => (await lookUp(where)).address;

describe('a house', () => {
  test('answers within 50 m, even if a street is nearer', async () => {
    await aRegion([house('8', [0, 49]), street('Mill Lane', [-9, 1], [9, 1])]);
    expect(await lookUp(HERE)).toEqual({
      address: 'Linden Street 8, Eastfield',
      precision: 'house',
    });
  });

  test('is out of reach in the corner of the search box', async () => {
    await aRegion([house('8', [40, 40]), street('Mill Lane', [-9, 1], [9, 1])]);
    expect((await lookUp(HERE)).precision).toBe('street');
  });

  test('comes with its postcode', async () => {
    await aRegion([house('8', [0, 0], { 'addr:postcode': '4711' })]);
    expect(await addressAt(HERE)).toBe('Linden Street 8, 4711 Eastfield');
  });

  test('is measured to its wall, so a long building beats the house across the road', async () => {
    const depot = area(rectangle([2, 0], [200, 40]), {
      building: 'yes',
      ...addressTags('8'),
    });
    await aRegion([depot, house('9', [-10, 0])]);
    expect(await addressAt(HERE)).toBe('Linden Street 8, Eastfield');
  });

  test('answers from deep inside its walls', async () => {
    await aRegion([
      area(rectangle([-90, -90], [90, 90]), {
        building: 'yes',
        ...addressTags('8'),
      }),
    ]);
    expect(await addressAt(HERE)).toBe('Linden Street 8, Eastfield');
  });

  test('beats the grounds that it stands on', async () => {
    const school = area(rectangle([-20, -20], [200, 200]), {
      amenity: 'school',
      ...addressTags('2'),
    });
    await aRegion([school, house('8', [5, 0])]);
    expect(await addressAt(HERE)).toBe('Linden Street 8, Eastfield');
  });

  test('with only a number takes the nearest street and town', async () => {
    await aRegion([
      point([0, 5], { 'addr:housenumber': '3' }),
      street('Mill Lane', [-9, 20], [9, 20]),
      town('Westfield', [900, 0]),
    ]);
    expect(await addressAt(HERE)).toBe('Mill Lane 3, Westfield');
  });

  test('in a hamlet without streets is numbered by its place', async () => {
    await aRegion([
      house('6', [0, 0], { 'addr:street': null, 'addr:place': 'High Farm' }),
    ]);
    expect(await addressAt(HERE)).toBe('High Farm 6, Eastfield');
  });

  test('that two regions hold answers as one', async () => {
    await aRegion([house('8', [0, 0])], 'county');
    await aRegion([house('8', [0, 0])], 'country');
    expect(await addressAt(HERE)).toBe('Linden Street 8, Eastfield');
  });
});

describe('without a house', () => {
  test('a street answers within 100 m, however far away its bends are', async () => {
    await aRegion([
      street('Mill Lane', [-900, 99], [900, 99]),
      town('Eastfield', [900, 0]),
    ]);
    expect(await lookUp(HERE)).toEqual({
      address: 'Mill Lane, Eastfield',
      precision: 'street',
    });
  });

  test('a road without a name is passed over', async () => {
    await aRegion([
      street(null, [-9, 1], [9, 1]),
      street('Mill Lane', [-9, 60], [9, 60]),
    ]);
    expect(await addressAt(HERE)).toBe('Mill Lane');
  });

  test('a town answers within 5 km', async () => {
    await aRegion([
      street('Mill Lane', [-9, 101], [9, 101]),
      town('Eastfield', [0, 4990]),
    ]);
    expect(await lookUp(HERE)).toEqual({
      address: 'Eastfield',
      precision: 'town',
    });
  });

  test('the address is empty when even the town is too far', async () => {
    await aRegion([house('8', [0, 51]), town('Eastfield', [0, 5010])]);
    expect(await lookUp(HERE)).toEqual({ address: '', precision: 'none' });
  });
});

describe.each([
  ['at 70° N', { latitude: 70, longitude: 0 }],
  ['on the antimeridian', { latitude: -30, longitude: 180 }],
])('%s', (_where, origin) => {
  const map = mapAround(origin);
  const metres = fc
    .integer({ min: -3000, max: 3000 })
    .map(centimetres => centimetres / 100);
  const someSpots = seed =>
    fc.sample(fc.noBias(fc.tuple(metres, metres)), { seed, numRuns: 40 });

  test('the house that is nearest in metres answers', async () => {
    const doors = someSpots(1);
    await aRegion(doors.map((spot, number) => map.house(number, spot)));

    for (const where of someSpots(2).map(map.place)) {
      const distances = doors.map(door =>
        metresBetween(where, map.place(door)),
      );
      const nearest = distances.indexOf(Math.min(...distances));
      expect(await addressAt(where)).toBe(
        `Linden Street ${nearest}, Eastfield`,
      );
    }
  });

  test.each([-80, 80])(
    'a street across the meridian answers %i m east of it',
    async east => {
      await aRegion([map.street('Mill Lane', [-400, 30], [400, 30])]);
      expect(await addressAt(map.place([east, 0]))).toBe('Mill Lane');
    },
  );
});

test('a street across the antimeridian does not run round the world', async () => {
  const map = mapAround({ latitude: -30, longitude: 180 });
  await aRegion([map.street('Mill Lane', [-400, 0], [400, 0])]);
  expect(await addressAt({ latitude: -30, longitude: 0 })).toBe('');
});

test('the North Pole has no address', async () => {
  expect(await addressAt({ latitude: 90, longitude: 0 })).toBe('');
});

test('a position that is not on the globe is refused', async () => {
  expect(await lookUp({ latitude: 91, longitude: 0 })).toEqual({
    code: 'invalid_input',
    message: 'A latitude is a number from -90 to 90.',
  });
});
