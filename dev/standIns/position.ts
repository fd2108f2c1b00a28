import {
  POSITION_WAIT,
  REQUIRED_ACCURACY_METRES,
  type Coordinates,
  type Fix,
} from '@doorpost/domain';
import type { Clock } from '../../src/services/clock';
import type {
  CaptureOptions,
  PositionFailure,
  PositionResult,
  PositionService,
} from '../../src/services/position';
import { createListeners } from './listeners';

const GOOD_ACCURACY_METRES = 12;

/** Each control also reaches a capture that is already waiting. */
export interface FakePosition extends PositionService {
  /** A fix worse than 50 m shows as progress, until `clock` has moved on by 15 s. */
  moveTo(place: Coordinates, accuracy?: number): void;
  fail(failure: PositionFailure): void;
  /** No fix comes, so a capture waits until `clock` has moved on by 15 s. */
  loseSignal(): void;
  settingsOpened: PositionFailure[];
}

/** Starts without a signal. */
export function createFakePosition(clock: Clock): FakePosition {
  const changes = createListeners();
  const settingsOpened: PositionFailure[] = [];
  let sky: { fix?: Fix; failure?: PositionFailure } = {};

  function change(next: typeof sky): void {
    sky = next;
    changes.notify();
  }

  const capture = ({
    signal,
    onProgress,
  }: CaptureOptions = {}): Promise<PositionResult> =>
    new Promise(resolve => {
      let best: Fix | null = null;
      const stopWatching = changes.subscribe(look);
      const cancelTimer = clock.after(POSITION_WAIT, () =>
        finish({ status: 'timedOut', fix: best }),
      );

      function finish(result: PositionResult): void {
        stopWatching();
        cancelTimer();
        resolve(result);
      }

      function look(): void {
        const { fix } = sky;
        const failure = signal?.aborted ? 'cancelled' : sky.failure;
        if (failure) {
          finish({ status: failure, fix: best });
        } else if (fix && fix.accuracy < (best?.accuracy ?? Infinity)) {
          best = fix;
          onProgress?.(fix);
          if (fix.accuracy <= REQUIRED_ACCURACY_METRES) {
            finish({ status: 'captured', fix });
          }
        }
      }

      signal?.addEventListener('abort', look);
      look();
    });

  return {
    capture,
    async openSettings(failure) {
      settingsOpened.push(failure);
    },
    moveTo: ({ latitude, longitude }, accuracy = GOOD_ACCURACY_METRES) =>
      change({ fix: { latitude, longitude, accuracy } }),
    fail: failure => change({ failure }),
    loseSignal: () => change({}),
    settingsOpened,
  };
}
