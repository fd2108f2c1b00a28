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

/** An imported region knows its towns by their local names, so it is asked first. */
async function nearestTownName(db: Database, place: Coordinates) {
  const town =
    (await nearestNamed(place, TOWN_REACH_METRES, bounds =>
      featuresWithin(db, bounds, ['town']),
    )) ??
    (await nearestNamed(place, TOWN_REACH_METRES, bounds =>
      worldTownsWithin(db, bounds),
    ));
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
  const town = house?.town ?? (await nearestTownName(db, place));

  if (house && street) {
    const firstLine = `${street} ${house.name}`;
    const secondLine = join(' ', [house.postcode, town]);
    return { address: join(', ', [firstLine, secondLine]), precision: 'house' };
  }
  if (street) {
    return { address: join(', ', [street, town]), precision: 'street' };
  }
  return town
    ? { address: town, precision: 'town' }
    : { address: '', precision: 'none' };
}
