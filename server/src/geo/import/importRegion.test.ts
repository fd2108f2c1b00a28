import { beforeEach, expect, test } from 'vitest';
import {
  aRegion,
  nowhere,
  rectangle,
  removeRegions,
  storedHouseNumbers,
} from '../../../test/geo';
import { server, useServer } from '../../../test/server';
import { importRegion } from './importRegion';

useServer();
beforeEach(removeRegions);

const { house, street, area, point } = nowhere;
const aHouse = number => house(number, [0, 0]);
const aBatchFillingRoad = () =>
  street(
    'Long Road',
    ...Array.from({ length: 10_000 }, (_, east) => [east, 0]),
  );

test('an import counts what it stored', async () => {
  const counts = await aRegion([
    aHouse('8'),
    aHouse('9'),
    area(rectangle([0, 0], [9, 9]), { building: 'yes' }),
    street('Mill Lane', [0, 0], [9, 9]),
  ]);
  expect(counts).toEqual({ addresses: 2, buildings: 1, roads: 1 });
});

test('an import replaces its own region and leaves the others', async () => {
  await aRegion([aHouse('1')], 'north');
  await aRegion([aHouse('2')], 'south');
  await aRegion([aHouse('3')], 'north');
  expect(await storedHouseNumbers()).toEqual(['2', '3']);
});

test('of several imports of one region at once, one stays', async () => {
  await Promise.all(
    ['1', '2', '3'].map(number =>
      aRegion([aHouse(number), aBatchFillingRoad()]),
    ),
  );
  expect(await storedHouseNumbers()).toHaveLength(1);
});

test('the old data answers until the new is complete', async () => {
  await aRegion([aHouse('1')]);
  let seenMidway;
  async function* source() {
    yield* [aHouse('2'), aBatchFillingRoad()];
    seenMidway = await storedHouseNumbers();
  }
  await importRegion(server.db, 'eastfield', source());
  expect(seenMidway).toEqual(['1']);
});

test('a batch is stored before more of the file is read', async () => {
  const events = [];
  function* source() {
    yield aBatchFillingRoad();
    events.push('read on');
  }
  await importRegion(server.db, 'eastfield', source(), () =>
    events.push('stored'),
  );
  expect(events.slice(0, 2)).toEqual(['stored', 'read on']);
});

test('a file that fails halfway leaves the old data', async () => {
  await aRegion([aHouse('1')]);
  function* source() {
    yield* [aHouse('2'), aBatchFillingRoad()];
    throw new Error('cut off');
  }
  await expect(importRegion(server.db, 'eastfield', source())).rejects.toThrow(
    'cut off',
  );
  expect(await storedHouseNumbers()).toEqual(['1']);
});

test('a file with nothing of use leaves the old data', async () => {
  await aRegion([aHouse('1')]);
  await expect(aRegion([point([0, 0], { natural: 'tree' })])).rejects.toThrow(
    'no addresses, buildings or roads',
  );
  expect(await storedHouseNumbers()).toEqual(['1']);
});

test('characters that PostgreSQL refuses are dropped from a tag', async () => {
  await aRegion([aHouse('8\u0000a')]);
  expect(await storedHouseNumbers()).toEqual(['8a']);
});
