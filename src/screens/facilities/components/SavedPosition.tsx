import type { Coordinates } from '@doorpost/domain';
import type { FC, ReactNode } from 'react';
import { FacilityMap } from '../../../components/map/FacilityMap';
import { Row } from '../../../components/ui';
import { formatCoordinates } from '../facilityText';
import { MapCard } from './MapCard';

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
