import { expect, test } from 'vitest';
import { aRegion, mapAround } from '../../test/geo';
import { server, useServer } from '../../test/server';
import { findAddress } from './findAddress';
import { boundsAround } from './geometry';
import { worldTownsWithin } from './worldTowns';

useServer();

const ALICE_SPRINGS = { latitude: -23.6975, longitude: 133.8836 };
const HAMMERFEST = { latitude: 70.6634, longitude: 23.6821 };

test('the first look-ups of a new install, made at once, load each town once', async () => {
  await server.db.deleteFrom('worldTowns').execute();
  const search = () =>
    worldTownsWithin(server.db, boundsAround(HAMMERFEST, 500));
  await Promise.all([search(), search(), search()]);
  expect(await search()).toMatchObject([{ name: 'Hammerfest' }]);
});

test('a town is found with no import', async () => {
  expect(await findAddress(server.db, HAMMERFEST)).toEqual({
    address: 'Hammerfest',
    precision: 'town',
  });
});

test('a town just outside an imported region keeps its own name', async () => {
  const { house, town } = mapAround(ALICE_SPRINGS);
  await aRegion([house('8', [3000, 0]), town('Eastfield', [3000, 0])]);
  expect((await findAddress(server.db, ALICE_SPRINGS)).address).toBe(
    'Alice Springs',
  );
});
