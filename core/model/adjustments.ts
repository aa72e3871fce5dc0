import isEqual from 'lodash-es/isEqual';
import pick from 'lodash-es/pick';
import type {Choices} from '../thermal/choices';
import {FIRST_CHOICES} from '../thermal/choices';
import type {Size} from '../thermal/grid';
import {pointsOf} from '../thermal/markers';
import type {Probe} from '../thermal/points';
import {radiometryOf} from '../thermal/radiometry';
import {turnProbe, turnSize} from '../thermal/turns';
import type {Rendition, ThermalImage} from './image';
import {capturedRendition, gridSizeOf} from './image';

/** The choices that gave a rendition. */
export const choicesOf = (rendition: Rendition): Choices => ({
  ...FIRST_CHOICES,
  ...pick(rendition, 'palette', 'mode', 'quarterTurns'),
  radiometry: radiometryOf(rendition),
  points: pointsOf(rendition),
  scale:
    rendition.scaleMode === 'fix'
      ? {mode: 'fix', lowC: rendition.scaleLowC, highC: rendition.scaleHighC}
      : {mode: 'auto'},
});

/** A point counts as the pixels that it reads on the captured grid, so a turn moves none. */
const effectOf = (choices: Choices, captured: Size) => {
  const {radiometry, points, quarterTurns, scale, palette, mode} = choices;
  const pixelsOf = (probe?: Probe) =>
    probe && turnProbe(turnSize(captured, quarterTurns), probe, -quarterTurns);
  return {
    radiometry,
    spot: pixelsOf(points.spot),
    reference: pixelsOf(points.reference),
    turn: quarterTurns,
    scale: scale.mode === 'fix' && [scale.lowC, scale.highC],
    palette,
    mode,
  };
};

export type Adjustment = keyof ReturnType<typeof effectOf>;

/** What these choices would change in a rendition. */
export const differencesOf = (
  choices: Choices,
  rendition: Rendition,
): Adjustment[] => {
  const captured = turnSize(gridSizeOf(rendition), rendition.quarterTurns);
  const wanted = effectOf(choices, captured);
  const stored = effectOf(choicesOf(rendition), captured);
  return (Object.keys(stored) as Adjustment[]).filter(
    name => !isEqual(wanted[name], stored[name]),
  );
};

/** What differs from the image as it was captured. */
export const adjustmentsOf = (image: ThermalImage): Adjustment[] =>
  differencesOf(choicesOf(image), capturedRendition(image));
