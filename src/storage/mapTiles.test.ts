import { createFakeStorage } from '../../dev/standIns/storage';
import { forgetTiles, keepTile, readKeptTile } from './mapTiles';

const aTile = (building = 'M0 0L9 9') => ({
  layers: { building },
  streets: [],
  houses: [],
});
const aTileOfLength = length =>
  aTile('0'.repeat(length - JSON.stringify(aTile('')).length));

let storage;
beforeEach(() => {
  storage = createFakeStorage();
});

/** Keeps tiles 0/0, 1/0 and so on, each seen later than the last. */
async function keepMany(count, tile) {
  for (let x = 0; x < count; x++) {
    await keepTile(storage, `${x}/0`, tile, x);
  }
}

const isKept = async id => (await readKeptTile(storage, id)) !== null;

test('a kept tile is read back', async () => {
  await keepTile(storage, '1/2', aTile(), 0);
  expect(await readKeptTile(storage, '1/2')).toEqual(aTile());
});

test('a tile replaces its earlier copy, even after the clock was set back', async () => {
  await keepTile(storage, '1/2', aTile('M1 1'), 500);
  await keepTile(storage, '1/2', aTile('M2 2'), 100);
  expect(await readKeptTile(storage, '1/2')).toEqual(aTile('M2 2'));
});

test('no more than 1,000 tiles are kept', async () => {
  await keepMany(1002, aTile());
  expect(await storage.getAllKeys()).toHaveLength(1000);
});

test('past 20 MB, the tile seen longest ago goes', async () => {
  const large = aTileOfLength(250_000);
  await keepMany(80, large);
  await keepTile(storage, '0/0', large, 100);
  await keepTile(storage, '80/0', large, 101);
  expect(await Promise.all(['0/0', '1/0', '2/0'].map(isKept))).toEqual([
    true,
    false,
    true,
  ]);
});

test('a tile that could come near Android’s limit is not written', async () => {
  await keepTile(storage, '1/2', aTileOfLength(300_001), 0);
  expect(storage.writes).toEqual([]);
});

test.each(['{"layers":', '{"from":"another version"}'])(
  'the stored value %s counts as no tile',
  async value => {
    await keepTile(storage, '1/2', aTile(), 0);
    await storage.setItem(storage.writes[0], value);
    expect(await isKept('1/2')).toBe(false);
  },
);

test('forgetting the tiles leaves everything else', async () => {
  await storage.setItem('a signed report', '{}');
  await keepMany(3, aTile());
  await forgetTiles(storage);
  expect(await storage.getAllKeys()).toEqual(['a signed report']);
});
