import type {Fix, PositionService} from '../../../core/model/location';

/** A watch reports only movement, so it is begun anew well within a fix's life. */
const RENEW_MS = 20_000;

const isDenial = (error: GeolocationPositionError): boolean =>
  error.code === error.PERMISSION_DENIED;

const toFix = ({coords, timestamp}: GeolocationPosition): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  takenAt: timestamp,
});

export const positionService: PositionService = {
  // Only a request brings up the prompt. Its time-out starts at the answer.
  requestPermission: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(!isDenial(error)),
        {maximumAge: Infinity, timeout: 1},
      ),
    ),

  watch: (onFix, onDenied) => {
    const begin = () =>
      navigator.geolocation.watchPosition(
        position => onFix(toFix(position)),
        error => isDenial(error) && onDenied(),
        {enableHighAccuracy: true},
      );
    let watch = begin();
    const timer = setInterval(() => {
      navigator.geolocation.clearWatch(watch);
      watch = begin();
    }, RENEW_MS);
    return () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watch);
    };
  },
};
