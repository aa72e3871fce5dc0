import Geolocation from '@react-native-community/geolocation';
import once from 'lodash-es/once';
import type {PositionService} from '../../core/model/location';
import {watchPosition} from './positionWatch';

const prompt = (): Promise<unknown> =>
  new Promise(resolve =>
    Geolocation.requestAuthorization(() => resolve(null), resolve),
  );

/**
 * The library cannot be asked for its status, but a request that is not
 * permitted fails before it can time out. A request also ends any watch.
 */
const isPermitted = (): Promise<boolean> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code === error.TIMEOUT),
      {timeout: 1},
    ),
  );

export const createIosPositions = (): PositionService => {
  // The library answers only when the status changes, so a second prompt would hang.
  const promptOnce = once(prompt);
  return {
    requestPermission: () => promptOnce().then(isPermitted),
    watch: (onFix, onDenied) =>
      watchPosition({
        precise: true,
        onFix,
        onDenied,
        // iOS goes quiet while the phone is still, but greets a new watch with a fix.
        onSilence: ({restart}) => restart(),
      }),
  };
};
