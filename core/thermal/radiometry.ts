import mapValues from 'lodash-es/mapValues';
import pick from 'lodash-es/pick';
import {object} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Quantity} from './quantity';
import {quantitySchema} from './quantity';
import type {Unit} from './units';

/** The five values with which a camera turns radiation into temperatures. */
export interface Radiometry {
  emissivity: number;
  reflectedC: number;
  distanceM: number;
  airC: number;
  humidityPct: number;
}

export const RADIOMETRY_QUANTITIES: Record<keyof Radiometry, Quantity> = {
  emissivity: {label: 'Emissivity', suffix: '', min: 0.01, max: 1},
  reflectedC: {
    label: 'Reflected temperature',
    suffix: 'temperature',
    min: -50,
    max: 200,
  },
  distanceM: {label: 'Distance', suffix: 'length', min: 0.2, max: 100},
  airC: {label: 'Air temperature', suffix: 'temperature', min: -40, max: 60},
  humidityPct: {label: 'Humidity', suffix: '%', min: 0, max: 100},
};

export const RADIOMETRY_KEYS = Object.keys(
  RADIOMETRY_QUANTITIES,
) as (keyof Radiometry)[];

export const FACTORY_RADIOMETRY: Radiometry = {
  emissivity: 0.95,
  reflectedC: 20,
  distanceM: 1,
  airC: 20,
  humidityPct: 50,
};

/** Guards forms and storage alike. `unit` is that of typed text and messages. */
export const radiometrySchema = (unit: Unit = 'C'): ObjectSchema<Radiometry> =>
  object(
    mapValues(RADIOMETRY_QUANTITIES, quantity =>
      quantitySchema(quantity, unit),
    ),
  );

/** Just the five values, of any record that has them. */
export const radiometryOf = (record: Radiometry): Radiometry =>
  pick(record, RADIOMETRY_KEYS);
