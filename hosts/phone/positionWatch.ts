import Geolocation from '@react-native-community/geolocation';
import type {GeolocationResponse} from '@react-native-community/geolocation';
import type {Fix} from '../../core/model/location';

/** Well inside the 60 s for which a fix may be used. */
export const SILENCE_MS = 15_000;

export const toFix = ({coords, timestamp}: GeolocationResponse): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  takenAt: timestamp,
});

interface WatchOptions {
  precise: boolean;
  onFix(fix: Fix): void;
  onDenied(): void;
  /** Called for each stretch of `SILENCE_MS` in which no fix came. */
  onSilence(watch: {unavailable: boolean; restart(): void}): void;
}

/** Follows the position until the returned function is called. */
export const watchPosition = (options: WatchOptions): (() => void) => {
  let heard = false;
  let unavailable = false;

  const start = () => {
    unavailable = false;
    return Geolocation.watchPosition(
      position => {
        heard = true;
        options.onFix(toFix(position));
      },
      error => {
        if (error.code === error.PERMISSION_DENIED) {
          options.onDenied();
        } else {
          unavailable = true;
        }
      },
      // The default distance is 100 m, so someone at a panel would get one fix.
      {enableHighAccuracy: options.precise, distanceFilter: 0},
    );
  };

  let watchId = start();
  const restart = () => {
    Geolocation.clearWatch(watchId);
    watchId = start();
  };
  const timer = setInterval(() => {
    if (!heard) {
      options.onSilence({unavailable, restart});
    }
    heard = false;
  }, SILENCE_MS);

  return () => {
    clearInterval(timer);
    Geolocation.clearWatch(watchId);
  };
};
