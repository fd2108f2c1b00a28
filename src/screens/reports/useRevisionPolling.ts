import { SECOND } from '@doorpost/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { fetchRevision } from '../../api/reports';
import { useRuntime } from '../../hooks/useRuntime';
import { every } from '../../sync/watch';

// A new report should show within 5 s. This leaves 3 s for loading a long list again.
const POLL_INTERVAL = 2 * SECOND;

/** Keeps asking for the reports' revision while the screen is in view. Null is no answer. */
export function useRevisionPolling(
  listener: (revision: number | null) => void,
): void {
  const { client, services } = useRuntime();
  const { clock, foreground } = services;
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(
    foreground.subscribe,
    foreground.isActive,
  );
  const onAnswer = useEffectEvent(listener);

  useEffect(() => {
    if (!isFocused || !isActive) {
      return;
    }
    let watching = true;
    const poll = async (): Promise<void> => {
      const revision = await fetchRevision(client);
      if (watching) {
        onAnswer(revision);
      }
    };
    void poll();
    const stop = every(clock, POLL_INTERVAL, poll);
    return () => {
      watching = false;
      stop();
    };
  }, [client, clock, isFocused, isActive]);
}
