import { REQUIRED_ACCURACY_METRES } from '@doorpost/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { FC, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { FacilityMap } from '../../../components/map/FacilityMap';
import { MapCard } from '../../../components/MapCard';
import { Card, Pill, Row } from '../../../components/ui';
import { formatCoordinates } from '../../../text/coordinates';
import { theme } from '../../../theme';
import type { Position } from '../usePosition';
import { PositionSearch } from './PositionSearch';
import { PositionTrouble } from './PositionTrouble';

interface Props {
  position: Position;
  /** Shown at the foot of the card. */
  children?: ReactNode;
}

/** A position being taken: the search, the fix, or what stands in its way. */
export const PositionCard: FC<Props> = ({ position, children }) => {
  const { status, best, captured } = position;

  if (status !== 'idle' && status !== 'searching' && status !== 'captured') {
    return (
      <Card>
        <PositionTrouble problem={status} position={position} />
        {children}
      </Card>
    );
  }

  const accuracy = best ? (
    <Pill
      icon={LocateFixed}
      tone={captured ? 'good' : 'waiting'}
      text={`± ${Math.ceil(best.accuracy)} m`}
    />
  ) : (
    <ActivityIndicator aria-hidden color={theme.colors.primary} />
  );
  const map = (
    <>
      {best && <FacilityMap center={best} accuracy={best.accuracy} />}
      {!captured && <PositionSearch hasMap={best !== null} />}
    </>
  );
  const words = captured
    ? { title: 'Location captured', detail: formatCoordinates(captured.fix) }
    : {
        title: 'Finding your location…',
        detail: `Waiting for ± ${REQUIRED_ACCURACY_METRES} m or better`,
      };

  return (
    <MapCard map={map}>
      <Row {...words} trailing={accuracy} />
      {children}
    </MapCard>
  );
};
