import {CENTRE} from './grid';
import type {ImageMode} from './modes';
import type {PaletteName} from './palettes';
import type {Aim} from './points';
import type {Radiometry} from './radiometry';
import {FACTORY_RADIOMETRY} from './radiometry';
import type {ScaleSetting} from './scale';

/** All that the user decides about how a frame is measured and shown. */
export interface Choices extends Aim {
  radiometry: Radiometry;
  scale: ScaleSetting;
  palette: PaletteName;
  mode: ImageMode;
  /** Clockwise, from the picture as it was captured. Points lie on the turned one. */
  quarterTurns: number;
}

export const FIRST_CHOICES: Choices = {
  radiometry: FACTORY_RADIOMETRY,
  points: {spot: CENTRE},
  selected: 'spot',
  lastReference: null,
  scale: {mode: 'auto'},
  palette: 'iron',
  mode: 'thermal',
  quarterTurns: 0,
};
