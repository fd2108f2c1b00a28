import { importRegion } from '../src/geo/import/importRegion';
import { sourceFeatureSchema } from '../src/geo/import/sourceFeature';
import { server } from './server';

const METRES_PER_DEGREE = 111_195;

/** Builds places and OpenStreetMap features from spots, which are metres east and north of an origin. */
export function mapAround(origin) {
  const narrowing = Math.cos((origin.latitude * Math.PI) / 180);
  const place = ([east, north]) => {
    const longitude = origin.longitude + east / METRES_PER_DEGREE / narrowing;
    return {
      latitude: origin.latitude + north / METRES_PER_DEGREE,
      longitude: longitude > 180 ? longitude - 360 : longitude,
    };
  };
  const position = spot => [place(spot).longitude, place(spot).latitude];
  const feature = (type, coordinates, properties) => ({
    type: 'Feature',
    geometry: { type, coordinates },
    properties,
  });

  const point = (spot, tags) => feature('Point', position(spot), tags);
  const line = (spots, tags) =>
    feature('LineString', spots.map(position), tags);
  const area = (spots, tags) =>
    feature('MultiPolygon', [[spots.map(position)]], tags);
  return {
    place,
    point,
    line,
    area,
    house: (number, spot, tags?) =>
      point(spot, { ...addressTags(number), ...tags }),
    street: (name, ...spots) => line(spots, { highway: 'residential', name }),
    town: (name, spot) => point(spot, { place: 'town', name }),
  };
}

export const addressTags = number => ({
  'addr:housenumber': number,
  'addr:street': 'Linden Street',
  'addr:city': 'Eastfield',
});

export const rectangle = ([west, south], [east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** In the middle of the Atlantic, where no real town can answer. */
export const nowhere = mapAround({ latitude: 45, longitude: -35 });

export const aRegion = (features, name = 'eastfield') =>
  importRegion(server.db, name, sourceFeatureSchema.array().parse(features));

export async function removeRegions() {
  await server.db.deleteFrom('geoFeatures').execute();
}

export async function storedHouseNumbers() {
  const houses = await server.db
    .selectFrom('geoFeatures')
    .select('name')
    .where('kind', '=', 'house')
    .orderBy('name')
    .execute();
  return houses.map(({ name }) => name);
}
