import Geolocation from '@react-native-community/geolocation';
import noop from 'lodash-es/noop';
import {PermissionsAndroid} from 'react-native';
import type {PositionService} from '../../core/model/location';
import {SILENCE_MS, toFix, watchPosition} from './positionWatch';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

export const createAndroidPositions = (): PositionService => {
  // Left to itself, the library asks again for precise location on every call.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
  let precise = false;

  return {
    requestPermission: async () => {
      if (!(await PermissionsAndroid.check(COARSE))) {
        await PermissionsAndroid.requestMultiple([COARSE, FINE]);
      }
      precise = await PermissionsAndroid.check(FINE);
      return PermissionsAndroid.check(COARSE);
    },

    watch: (onFix, onDenied) => {
      let newest = 0;
      const report: typeof onFix = fix => {
        // If `newest` is in the future, the clock has been set back since.
        if (fix.takenAt >= newest || newest > Date.now() + SILENCE_MS) {
          newest = fix.takenAt;
          onFix(fix);
        }
      };
      // A precise watch hears only satellites, which do not reach indoors.
      const askNetwork = () =>
        Geolocation.getCurrentPosition(
          position => report(toFix(position)),
          noop,
          {
            enableHighAccuracy: false,
            maximumAge: SILENCE_MS,
            timeout: SILENCE_MS,
          },
        );

      askNetwork();
      const unwatch = watchPosition({
        precise,
        onFix: report,
        onDenied,
        onSilence: ({unavailable, restart}) => {
          // A watch begun with location switched off never starts by itself.
          if (unavailable) {
            restart();
          }
          askNetwork();
        },
      });
      return () => {
        // A request to the network cannot be called off, so its answer is dropped.
        newest = Infinity;
        unwatch();
      };
    },
  };
};
