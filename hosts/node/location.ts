import type {LocationSource} from '../../core/inspection/location';
import {createLocationSource} from '../../core/inspection/location';

/** A desktop has no receiver: nothing is refused, and no fix ever comes. */
export const createLocation = (): LocationSource =>
  createLocationSource({
    requestPermission: async () => true,
    watch: () => () => {},
  });
