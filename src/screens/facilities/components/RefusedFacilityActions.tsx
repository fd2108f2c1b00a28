import type { FC } from 'react';
import type { QueuedFacility } from '../../../types/queue';

export const RefusedFacilityActions: FC<{ item: QueuedFacility }> = () => null;
