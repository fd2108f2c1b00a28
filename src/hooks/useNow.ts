import { MINUTE } from '@doorpost/domain';
import { useEffect, useReducer } from 'react';
import { useServices } from './useRuntime';

/** The time. Renders again every `step`, and when the app returns to the foreground. */
export function useNow(step: number = MINUTE): number {
  const { clock, foreground } = useServices();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => clock.after(step, tick), [clock, step, ticks]);
  useEffect(() => foreground.subscribe(tick), [foreground]);

  return clock.now();
}
