import type { Fix } from '@doorpost/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useRuntime';
import type { PositionFailure } from '../../services/position';

export type PositionProblem = Exclude<PositionFailure, 'cancelled'>;

interface Progress {
  status: 'idle' | 'searching' | 'captured' | PositionProblem;
  /** The best fix so far, which may be too poor to save. */
  best: Fix | null;
  captured: { fix: Fix; at: number } | null;
  sentToSettings: boolean;
}

export interface Position extends Omit<Progress, 'sentToSettings'> {
  capture(): void;
  forget(): void;
  openSettings(problem: PositionProblem): void;
}

const IDLE: Progress = {
  status: 'idle',
  best: null,
  captured: null,
  sentToSettings: false,
};
const SEARCHING: Progress = { ...IDLE, status: 'searching' };

/** Takes a position that is good enough to put a facility on the map. */
export function usePosition(initially: 'idle' | 'searching'): Position {
  const { position, clock, foreground } = useServices();
  const [{ sentToSettings, ...progress }, setProgress] = useState<Progress>({
    ...IDLE,
    status: initially,
  });
  const searching = progress.status === 'searching';

  useEffect(() => {
    if (!searching) {
      return;
    }
    const search = new AbortController();
    void position
      .capture({
        signal: search.signal,
        onProgress: best => setProgress({ ...SEARCHING, best }),
      })
      .then(({ status, fix }) => {
        if (status !== 'cancelled') {
          const captured =
            status === 'captured' ? { fix, at: clock.now() } : null;
          setProgress({ ...IDLE, status, best: fix, captured });
        }
      });
    return () => search.abort();
  }, [position, clock, searching]);

  // Only after the settings: Android's permission request also leaves the foreground, and would loop.
  useEffect(() => {
    if (sentToSettings) {
      return foreground.subscribe(
        () => foreground.isActive() && setProgress(SEARCHING),
      );
    }
  }, [foreground, sentToSettings]);

  return {
    ...progress,
    capture: () => setProgress(SEARCHING),
    forget: () => setProgress(IDLE),
    openSettings(problem) {
      setProgress({ ...progress, sentToSettings: true });
      void position.openSettings(problem);
    },
  };
}
