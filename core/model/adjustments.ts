import isEqual from 'lodash-es/isEqual';
import {pointsOf} from '../thermal/markers';
import type {PointName} from '../thermal/points';
import {radiometryOf} from '../thermal/radiometry';
import {turnProbe} from '../thermal/turns';
import type {Rendition, ThermalImage} from './image';
import {capturedRendition, gridSizeOf} from './image';

/** On the picture as it was captured, so that a turn moves no point. */
const pixelsRead = (name: PointName) => (rendition: Rendition) => {
  const probe = pointsOf(rendition)[name];
  return (
    probe && turnProbe(gridSizeOf(rendition), probe, -rendition.quarterTurns)
  );
};

/** All of a rendition that the user chooses. */
const CHOSEN = {
  radiometry: radiometryOf,
  spot: pixelsRead('spot'),
  reference: pixelsRead('reference'),
  turn: ({quarterTurns}) => quarterTurns,
  scale: ({scaleMode, scaleLowC, scaleHighC}) =>
    scaleMode === 'fix' && [scaleLowC, scaleHighC],
  palette: ({palette}) => palette,
  mode: ({mode}) => mode,
} satisfies Record<string, (rendition: Rendition) => unknown>;

export type Adjustment = keyof typeof CHOSEN;

export const differencesOf = (one: Rendition, other: Rendition): Adjustment[] =>
  (Object.keys(CHOSEN) as Adjustment[]).filter(
    name => !isEqual(CHOSEN[name](one), CHOSEN[name](other)),
  );

/** What differs from the image as it was captured. */
export const adjustmentsOf = (image: ThermalImage): Adjustment[] =>
  differencesOf(image, capturedRendition(image));
