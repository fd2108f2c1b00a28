import { metresBetween, type Coordinates } from '@doorpost/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Undo from 'lucide-react-native/icons/undo-2';
import type { FC } from 'react';
import { Button, Notice } from '../../../components/ui';
import { formatDistance } from '../../../text/distance';
import type { Position } from '../usePosition';
import { PositionCard } from './PositionCard';
import { SavedPosition } from './SavedPosition';

interface Props {
  saved: Coordinates;
  position: Position;
}

/** A facility's position, which someone who stands there can take again. */
export const RetakePosition: FC<Props> = ({ saved, position }) => {
  if (position.status === 'idle') {
    return (
      <SavedPosition place={saved}>
        <Button
          small
          look="tinted"
          icon={LocateFixed}
          title="Use where I am standing"
          onPress={position.capture}
        />
      </SavedPosition>
    );
  }
  const distance =
    position.captured &&
    formatDistance(metresBetween(saved, position.captured.fix));
  return (
    <PositionCard position={position}>
      {distance ? (
        <Notice
          tone="waiting"
          icon={MapPinPen}
          text={`This moves the pin by ${distance}. Save only if you are at the facility.`}
        />
      ) : null}
      <Button
        small
        look="tinted"
        icon={Undo}
        title="Keep the saved location"
        onPress={position.forget}
      />
    </PositionCard>
  );
};
