import { SECOND } from '@doorpost/domain';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { every } from '../../sync/watch';

const INTERVAL = 30 * SECOND;

/** Repeats `task`, so that a screen that waits for news opens by itself. */
export function usePolling(task: () => void, enabled = true): void {
  const { clock } = useServices();
  useEffect(
    () => (enabled ? every(clock, INTERVAL, task) : undefined),
    [clock, enabled, task],
  );
}
