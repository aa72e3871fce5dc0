import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import {RADIOMETRY_QUANTITIES} from '../../thermal/radiometry';

/** Any radiometry that a user can set, in hundredths. */
export const anyRadiometry = fc.record(
  mapValues(RADIOMETRY_QUANTITIES, ({min, max}) =>
    fc.integer({min: min * 100, max: max * 100}).map(value => value / 100),
  ),
);
