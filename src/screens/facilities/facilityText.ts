import type { Coordinates } from '@doorpost/domain';

export const NOT_STORED =
  'This could not be saved on the phone. Free up some storage and try again.';

export const formatCoordinates = ({
  latitude,
  longitude,
}: Coordinates): string => `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
