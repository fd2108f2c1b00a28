import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import type { Delivery } from '../../types/queue';
import { Pill } from '../ui';

const PILLS = {
  queued: <Pill icon={Clock} tone="waiting" text="Queued" />,
  failed: <Pill icon={TriangleAlert} tone="failed" text="Failed" />,
};

export const DeliveryPill: FC<Pick<Delivery, 'status'>> = ({ status }) =>
  PILLS[status];
