import { SECOND } from '@doorpost/domain';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { every } from '../../sync/watch';

const INTERVAL = 30 * SECOND;

/** Repeats `task`, so that a screen that waits for news opens by itself. */
export function usePolling(task: () => void): void {
  const { clock } = useServices();
  const onTick = useEffectEvent(task);
  useEffect(() => every(clock, INTERVAL, () => onTick()), [clock]);
}
