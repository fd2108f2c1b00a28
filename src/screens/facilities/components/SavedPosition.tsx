import type { Coordinates } from '@doorpost/domain';
import type { FC, ReactNode } from 'react';
import { FacilityMap } from '../../../components/map/FacilityMap';
import { MapCard } from '../../../components/MapCard';
import { Row } from '../../../components/ui';
import { formatCoordinates } from '../../../text/coordinates';

interface Props {
  place: Coordinates;
  children?: ReactNode;
}

export const SavedPosition: FC<Props> = ({ place, children }) => (
  <MapCard map={<FacilityMap center={place} />}>
    <Row title="Saved location" detail={formatCoordinates(place)} />
    {children}
  </MapCard>
);
