import {
  ROAD_LAYERS,
  type Coordinates,
  type FoundAddress,
} from '@doorpost/domain';
import type { Database } from '../db/connect';
import type { GeoFeature } from '../db/tables/geo';
import { featuresWithin } from './features';
import { boundsAround, metresTo, type Bounds } from './geometry';
import { worldTownsWithin } from './worldTowns';

const HOUSE_REACH_METRES = 50;
const STREET_REACH_METRES = 100;
const TOWN_REACH_METRES = 5000;

/** The index narrows the search to a box. Metres decide, as a degree east is shorter than one north. */
async function nearestNamed<T extends Pick<GeoFeature, 'name' | 'geometry'>>(
  place: Coordinates,
  reach: number,
  search: (bounds: Bounds) => Promise<T[]>,
): Promise<T | undefined> {
  const candidates = await search(boundsAround(place, reach));
  const [nearest] = candidates
    .filter(feature => feature.name)
    .map(feature => ({ feature, metres: metresTo(place, feature.geometry) }))
    .filter(({ metres }) => metres <= reach)
    .sort((a, b) => a.metres - b.metres);
  return nearest?.feature;
}

function nearestHouse(db: Database, place: Coordinates) {
  return nearestNamed(place, HOUSE_REACH_METRES, bounds =>
    featuresWithin(db, bounds, ['house']),
  );
}

async function nearestStreetName(db: Database, place: Coordinates) {
  const street = await nearestNamed(place, STREET_REACH_METRES, bounds =>
    featuresWithin(db, bounds, ROAD_LAYERS),
  );
  return street?.name;
}

async function nearestImportedTownName(db: Database, place: Coordinates) {
  const town = await nearestNamed(place, TOWN_REACH_METRES, bounds =>
    featuresWithin(db, bounds, ['town']),
  );
  return town?.name;
}

async function nearestTownName(db: Database, place: Coordinates) {
  const town = await nearestNamed(place, TOWN_REACH_METRES, async bounds => [
    ...(await featuresWithin(db, bounds, ['town'])),
    ...(await worldTownsWithin(db, bounds)),
  ]);
  return town?.name;
}

const join = (separator: string, parts: (string | null | undefined)[]) =>
  parts.filter(Boolean).join(separator);

export async function findAddress(
  db: Database,
  place: Coordinates,
): Promise<FoundAddress> {
  const house = await nearestHouse(db, place);
  const street = house?.street ?? (await nearestStreetName(db, place));
  if (!street) {
    const town = await nearestTownName(db, place);
    return { address: town ?? '', precision: town ? 'town' : 'none' };
  }

  // A region knows its towns by their local names, so it is asked before the world's list.
  const town =
    house?.town ??
    (await nearestImportedTownName(db, place)) ??
    (await nearestTownName(db, place));
  const lines = [
    join(' ', [street, house?.name]),
    join(' ', [house?.postcode, town]),
  ];
  return { address: join(', ', lines), precision: house ? 'house' : 'street' };
}
