export interface Coordinates {
  latitude: number;
  longitude: number;
}

export const EARTH_RADIUS_METRES = 6_371_008.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The haversine distance. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  const northSouth = Math.sin(radians(b.latitude - a.latitude) / 2) ** 2;
  const eastWest = Math.sin(radians(b.longitude - a.longitude) / 2) ** 2;
  const narrowing =
    Math.cos(radians(a.latitude)) * Math.cos(radians(b.latitude));
  const halfChord = Math.min(1, Math.sqrt(northSouth + narrowing * eastWest));
  return 2 * EARTH_RADIUS_METRES * Math.asin(halfChord);
}
