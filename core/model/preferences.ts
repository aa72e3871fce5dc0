import {boolean, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import type {PaletteName} from '../thermal/palettes';
import {PALETTE_NAMES} from '../thermal/palettes';
import type {Radiometry} from '../thermal/radiometry';
import {FACTORY_RADIOMETRY, radiometrySchema} from '../thermal/radiometry';
import type {Unit} from '../thermal/units';
import {UNITS} from '../thermal/units';

/** The settings that the user may change. */
export interface Preferences {
  unit: Unit;
  defaultPalette: PaletteName;
  defaultRadiometry: Radiometry;
  autoNuc: boolean;
}

export const FACTORY_PREFERENCES: Preferences = {
  unit: 'C',
  defaultPalette: 'iron',
  defaultRadiometry: FACTORY_RADIOMETRY,
  autoNuc: true,
};

/** `unit` is that of typed text and messages. */
export const preferencesSchema = (unit: Unit): ObjectSchema<Preferences> =>
  object({
    unit: string().oneOf(UNITS).required(),
    defaultPalette: string().oneOf(PALETTE_NAMES).required(),
    defaultRadiometry: radiometrySchema(unit),
    autoNuc: boolean().required(),
  });
