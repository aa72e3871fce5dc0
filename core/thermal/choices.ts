import type {ImageMode} from './modes';
import type {PaletteName} from './palettes';
import type {Points, Probe} from './points';
import {FIRST_POINTS} from './points';
import type {Radiometry} from './radiometry';
import {FACTORY_RADIOMETRY} from './radiometry';
import type {ScaleSetting} from './scale';

/** All that the user decides about how a frame is measured and shown. */
export interface Choices {
  radiometry: Radiometry;
  points: Points;
  /** Where the reference was when it was last switched off. */
  lastReference: Probe | null;
  scale: ScaleSetting;
  palette: PaletteName;
  mode: ImageMode;
  /** Clockwise, from the picture as it was captured. Points lie on the turned one. */
  quarterTurns: number;
}

export const FIRST_CHOICES: Choices = {
  radiometry: FACTORY_RADIOMETRY,
  points: FIRST_POINTS,
  lastReference: null,
  scale: {mode: 'auto'},
  palette: 'iron',
  mode: 'thermal',
  quarterTurns: 0,
};
