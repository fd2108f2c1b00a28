import type { Fix, ReportDetail } from '@doorpost/domain';
import type { FC } from 'react';
import { FacilityMap } from '../../../components/map/FacilityMap';
import { MapCard } from '../../../components/MapCard';
import { Row } from '../../../components/ui';
import { formatCoordinates } from '../../../text/coordinates';

interface Props {
  report: ReportDetail;
}

function fixOf({
  deviceLat: latitude,
  deviceLng: longitude,
  deviceAccuracy: accuracy,
}: ReportDetail): Fix | null {
  return latitude === null || longitude === null || accuracy === null
    ? null
    : { latitude, longitude, accuracy };
}

/** A map of where the phone was, or of the facility if the phone could not tell. */
export const PositionCard: FC<Props> = ({ report }) => {
  const fix = fixOf(report);
  const pin = fix ?? {
    latitude: report.facilityLatitude,
    longitude: report.facilityLongitude,
  };
  return (
    <MapCard map={<FacilityMap center={pin} accuracy={fix?.accuracy} />}>
      <Row
        title={fix ? 'Where the phone was' : 'Where the facility is'}
        detail={formatCoordinates(pin)}
      />
    </MapCard>
  );
};
