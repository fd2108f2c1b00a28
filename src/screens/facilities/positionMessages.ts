import { REQUIRED_ACCURACY_METRES } from '@doorpost/domain';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import Satellite from 'lucide-react-native/icons/satellite';
import type { MessageProps } from '../../components/ui';
import type { PositionProblem } from './usePosition';

export const POSITION_MESSAGES: Record<PositionProblem, MessageProps> = {
  denied: {
    icon: MapPinOff,
    title: 'Location is not allowed',
    text: 'Doorpost needs it to put the facility on the map. Allow it in the settings, then come back.',
  },
  approximate: {
    icon: Locate,
    title: 'Location is only approximate',
    text: 'Switch on precise location for Doorpost in the settings, then come back.',
  },
  off: {
    icon: LocateOff,
    title: 'Location is switched off',
    text: 'Switch on this phone’s location services in the settings, then come back.',
  },
  mocked: {
    icon: MapPinX,
    title: 'Location is simulated',
    text: 'Switch off the mock location app in the developer options, then come back.',
  },
  timedOut: {
    icon: Satellite,
    title: 'No accurate location',
    text: `It must be accurate to ${REQUIRED_ACCURACY_METRES} m. Step outside and try again. The tag and your typing are kept.`,
  },
};
