import type {LocationSource} from '../../core/model/location';
import {createLocationSource} from '../../core/model/location';

/** A desktop has no receiver: nothing is refused, and no fix ever comes. */
export const createLocation = (): LocationSource =>
  createLocationSource({
    requestPermission: async () => true,
    watch: () => () => {},
  });
