import {
  POSITION_WAIT,
  REQUIRED_ACCURACY_METRES,
  SECOND,
  type Fix,
} from '@doorpost/domain';
import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type {
  CaptureOptions,
  PositionFailure,
  PositionResult,
} from '../position';

const isAndroid = Platform.OS === 'android';

const MAX_FIX_AGE = 10 * SECOND;
// iOS doesn't tell us that Precise Location is off. Its fixes then stay at least this coarse.
const APPROXIMATE_METRES = 1000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: SECOND,
  fastestInterval: SECOND / 2,
  // Make do with GPS alone, or Google's accuracy dialog would interrupt every report.
  showLocationDialog: false,
  forceRequestLocation: true,
};

/** Null for an error after which a fix may still come. */
function failureOf({ code }: GeoError): PositionFailure | null {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'off';
    case PositionError.POSITION_UNAVAILABLE:
      return isAndroid ? 'off' : null;
    default:
      return null;
  }
}

/**
 * A watch may open with a remembered position. Android's live fixes can carry
 * satellite time, which looks old to a phone whose clock runs fast, so there
 * only the first is judged by its age.
 */
function isRemembered(position: GeoPosition, isFirst: boolean): boolean {
  const looksOld = Date.now() - position.timestamp > MAX_FIX_AGE;
  return looksOld && (isFirst || !isAndroid);
}

export function watchForFix({
  signal,
  onProgress,
}: CaptureOptions): Promise<PositionResult> {
  return new Promise(resolve => {
    let best: Fix | null = null;
    let positionsSeen = 0;
    const deadline = Date.now() + POSITION_WAIT;
    const timer = setTimeout(timeOut, POSITION_WAIT);
    const watch = Geolocation.watchPosition(onPosition, onError, WATCH_OPTIONS);
    // The watch ends with its next event: one that is cleared while Android starts it runs for ever.
    signal?.addEventListener('abort', () =>
      resolve({ status: 'cancelled', fix: best }),
    );

    function finish(result: PositionResult): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watch);
      resolve(result);
    }

    function fail(status: PositionFailure): void {
      finish({ status, fix: best });
    }

    function timeOut(): void {
      const coarse = best !== null && best.accuracy >= APPROXIMATE_METRES;
      fail(coarse && !isAndroid ? 'approximate' : 'timedOut');
    }

    function onError(error: GeoError): void {
      const failure = failureOf(error);
      if (failure) {
        fail(failure);
      }
    }

    function onPosition(position: GeoPosition): void {
      positionsSeen += 1;
      if (signal?.aborted) {
        fail('cancelled');
      } else if (Date.now() > deadline) {
        // Timers stand still in the background, and by now the phone may be somewhere else.
        timeOut();
      } else if (position.mocked) {
        fail('mocked');
      } else if (!isRemembered(position, positionsSeen === 1)) {
        consider(position.coords);
      }
    }

    function consider({ latitude, longitude, accuracy }: Fix): void {
      const isKnown = accuracy > 0;
      if (!isKnown || (best && best.accuracy <= accuracy)) {
        return;
      }
      best = { latitude, longitude, accuracy };
      onProgress?.(best);
      if (accuracy <= REQUIRED_ACCURACY_METRES) {
        finish({ status: 'captured', fix: best });
      }
    }
  });
}
