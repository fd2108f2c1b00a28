import type { Coordinates } from '@doorpost/domain';

/** To five decimals, which is about a metre. */
export function formatCoordinates({
  latitude,
  longitude,
}: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}
