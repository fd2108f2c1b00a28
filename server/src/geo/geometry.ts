import {
  EARTH_RADIUS_METRES,
  metresBetween,
  segmentsOf,
  type Coordinates,
  type MapPoint,
} from '@doorpost/domain';
import type { Geometry, Position } from '../db/tables/geo';

/** In degrees. Across the antimeridian it runs on past ±180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

type Segment = [MapPoint, MapPoint];

const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

function metresPerDegreeEast(latitude: number): number {
  return METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

/** The same meridian, counted from the side of `reference`: next to 179, -179 is 181. */
export function longitudeNear(reference: number, longitude: number): number {
  return longitude + 360 * Math.round((reference - longitude) / 360);
}

export function boundsAround(place: Coordinates, metres: number): Bounds {
  const height = metres / METRES_PER_DEGREE;
  const width = Math.min(180, metres / metresPerDegreeEast(place.latitude));
  return {
    west: place.longitude - width,
    south: place.latitude - height,
    east: place.longitude + width,
    north: place.latitude + height,
  };
}

export function positionsOf({ type, coordinates }: Geometry): Position[] {
  if (type === 'Point') {
    return [coordinates];
  }
  return type === 'LineString' ? coordinates : coordinates.flat();
}

export function boundsOf(geometry: Geometry): Bounds {
  return positionsOf(geometry).reduce(
    (bounds, [longitude, latitude]) => ({
      west: Math.min(bounds.west, longitude),
      south: Math.min(bounds.south, latitude),
      east: Math.max(bounds.east, longitude),
      north: Math.max(bounds.north, latitude),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

export function centreOf(geometry: Geometry): Geometry {
  const { west, south, east, north } = boundsOf(geometry);
  return {
    type: 'Point',
    coordinates: [(west + east) / 2, (south + north) / 2],
  };
}

function distanceFromOrigin([[x, y], [endX, endY]]: Segment): number {
  const [dx, dy] = [endX - x, endY - y];
  const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(x + share * dx, y + share * dy);
}

function surroundsOrigin(outline: Segment[]): boolean {
  const crossingsToTheEast = outline.filter(
    ([[x, y], [endX, endY]]) =>
      y > 0 !== endY > 0 && x - (y * (endX - x)) / (endY - y) > 0,
  );
  return crossingsToTheEast.length % 2 === 1;
}

/** The distance to the nearest part of a geometry, which is 0 inside a polygon. */
export function metresTo(place: Coordinates, geometry: Geometry): number {
  const { type, coordinates } = geometry;
  if (type === 'Point') {
    const [longitude, latitude] = coordinates;
    return metresBetween(place, { latitude, longitude });
  }
  // At the size of a street the earth is flat, so work in metres from the place.
  const toMetres = ([longitude, latitude]: Position): MapPoint => [
    longitudeNear(0, longitude - place.longitude) *
      metresPerDegreeEast(place.latitude),
    (latitude - place.latitude) * METRES_PER_DEGREE,
  ];
  const lines = type === 'Polygon' ? coordinates : [coordinates];
  const segments = lines.flatMap(line => segmentsOf(line.map(toMetres)));
  if (type === 'Polygon' && surroundsOrigin(segments)) {
    return 0;
  }
  return segments.reduce(
    (least, segment) => Math.min(least, distanceFromOrigin(segment)),
    Infinity,
  );
}
