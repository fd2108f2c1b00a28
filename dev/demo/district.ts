import type { Connection } from '../../server/src/db/connect';
import type { Position } from '../../server/src/db/tables/geo';
import { importRegion } from '../../server/src/geo/import/importRegion';
import type { SourceFeature } from '../../server/src/geo/import/sourceFeature';
import { closed, HOUSES } from './districtHouses';
import {
  FOOTPATHS,
  PARKS,
  STREETS,
  toCoordinates,
  TOWN,
  WATERS,
  type Spot,
} from './districtPlan';

type Tags = Record<string, string>;

function toPosition(spot: Spot): Position {
  const { longitude, latitude } = toCoordinates(spot);
  return [longitude, latitude];
}

const point = (spot: Spot, properties: Tags): SourceFeature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: toPosition(spot) },
});

const line = (course: Spot[], properties: Tags): SourceFeature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: course.map(toPosition) },
});

const area = (outline: Spot[], properties: Tags): SourceFeature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Polygon', coordinates: [closed(outline).map(toPosition)] },
});

/** Loads the invented district through the real importer, tagged as OpenStreetMap would tag it. */
export async function importDistrict({
  db,
}: Pick<Connection, 'db'>): Promise<void> {
  await importRegion(db, 'invented-eastfield', [
    point([0, 0], { place: 'town', name: TOWN }),
    ...STREETS.map(({ course, ...tags }) => line(course, tags)),
    ...FOOTPATHS.map(course => line(course, { highway: 'footway' })),
    ...PARKS.map(outline => area(outline, { leisure: 'park' })),
    ...WATERS.map(outline => area(outline, { natural: 'water' })),
    ...HOUSES.map(({ outline, street, number }) =>
      area(outline, {
        building: 'yes',
        'addr:street': street,
        'addr:housenumber': String(number),
        'addr:city': TOWN,
      }),
    ),
  ]);
}
