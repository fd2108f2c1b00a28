import { pathToLines } from '@doorpost/domain';
import { beforeEach, expect, test } from 'vitest';
import {
  addressTags,
  aRegion,
  mapAround,
  rectangle,
  removeRegions,
} from '../../../test/geo';
import { aMember, anOwner } from '../../../test/members';
import { useServer } from '../../../test/server';

useServer();
beforeEach(removeRegions);

// This tile has its top left corner at 0°, 0°. It is 611 m wide, so 100 m are 671 of its units.
const TILE = '32768/32768';
const { house, street, line, area } = mapAround({ latitude: 0, longitude: 0 });
const BUILDING = area(rectangle([100, -200], [200, -100]), {
  building: 'yes',
  ...addressTags('8'),
});
const aCoast = north =>
  line(
    [
      [-2000, north],
      [2000, north],
    ],
    { natural: 'coastline' },
  );

async function getTile(id = TILE) {
  const caretaker = await aMember(await anOwner());
  return (await caretaker.get(`/map/tiles/${id}`)).body;
}

const cornersOf = path => new Set(pathToLines(path).flat().map(String));

test('a building is drawn where it stands', async () => {
  await aRegion([BUILDING]);
  const { layers } = await getTile();
  expect(cornersOf(layers.building)).toEqual(
    new Set(['671,671', '1341,671', '1341,1341', '671,1341']),
  );
});

test('a house number stands in the middle of its building', async () => {
  await aRegion([BUILDING]);
  expect((await getTile()).houses).toEqual([{ number: '8', x: 1006, y: 1006 }]);
});

test('a long road is cut a little outside the tile', async () => {
  await aRegion([street('Mill Lane', [-5000, -100], [5000, -100])]);
  expect((await getTile()).layers).toEqual({ street: 'M-256 671L4352 671' });
});

test('the pieces of a street are joined, to leave room for its name', async () => {
  await aRegion([
    street('Mill Lane', [100, -100], [200, -100]),
    street('Mill Lane', [0, -100], [100, -100]),
  ]);
  expect((await getTile()).streets).toEqual([
    { name: 'Mill Lane', path: 'M0 671L671 671L1341 671' },
  ]);
});

test('what two regions both hold is drawn once', async () => {
  await aRegion([BUILDING], 'county');
  await aRegion([BUILDING], 'country');
  expect(pathToLines((await getTile()).layers.building)).toHaveLength(1);
});

test('a tile off the coast is all sea', async () => {
  await aRegion([house('8', [0, 200]), aCoast(100)]);
  const { layers } = await getTile();
  expect(cornersOf(layers.sea)).toEqual(
    new Set(['-4096,-671', '8192,-671', '8192,8192', '-4096,8192']),
  );
});

test('two regions that disagree about a coast make one sea', async () => {
  await aRegion([BUILDING, aCoast(-300)], 'county');
  await aRegion([BUILDING, aCoast(-301)], 'country');
  expect(pathToLines((await getTile()).layers.sea)).toHaveLength(1);
});

test.each(['65535/32768', '0/32768'])(
  'a street across the antimeridian is on tile %s',
  async id => {
    const dateLine = mapAround({ latitude: 0, longitude: 180 });
    await aRegion([dateLine.street('Mill Lane', [-200, -100], [200, -100])]);
    expect((await getTile(id)).streets).toMatchObject([{ name: 'Mill Lane' }]);
  },
);

test('a tile outside every region is empty', async () => {
  await aRegion([BUILDING]);
  expect(await getTile('100/100')).toEqual({
    layers: {},
    streets: [],
    houses: [],
  });
});

test.each(['65536/0', '0/-1', '1.5/2', 'a/b'])(
  'there is no tile %s',
  async id => {
    expect(await getTile(id)).toEqual({
      code: 'invalid_input',
      message: 'There is no such map tile.',
    });
  },
);
