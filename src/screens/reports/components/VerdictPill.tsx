import type { Presence } from '@doorpost/domain';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { FC } from 'react';
import { Pill } from '../../../components/ui';
import { describeVerdict } from '../proofText';

interface Props {
  presence: Presence;
}

const LOOKS = {
  onSite: { icon: MapPinCheck, tone: 'good' },
  away: { icon: MapPinX, tone: 'waiting' },
  noPosition: { icon: MapPinOff, tone: 'neutral' },
} as const;

export const VerdictPill: FC<Props> = ({ presence }) => (
  <Pill {...LOOKS[presence.verdict]} text={describeVerdict(presence)} />
);
