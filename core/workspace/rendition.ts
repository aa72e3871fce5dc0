import isEqual from 'lodash-es/isEqual';
import mapValues from 'lodash-es/mapValues';
import omit from 'lodash-es/omit';
import pick from 'lodash-es/pick';
import {checked} from '../model/checked';
import type {Rendition} from '../model/image';
import {gridSizeOf} from '../model/image';
import type {Choices} from '../thermal/choices';
import {fixedScaleSchema} from '../thermal/fixedScale';
import {pointsOf, toPlaceFields} from '../thermal/markers';
import {radiometryOf} from '../thermal/radiometry';
import type {TemperatureRange} from '../thermal/range';
import {endsOf} from '../thermal/stops';
import {turnProbe} from '../thermal/turns';
import type {Analysis} from './analyse';

/** What is stored of an analysis, with its pictures in `folder`. */
export const toRendition = (
  {frame, subject, readings, places, points, style}: Analysis,
  {scale, quarterTurns}: Choices,
  folder: string,
): Rendition => {
  const {lowC, highC} = endsOf(style.stopsC);
  return {
    mode: style.mode,
    palette: style.palette,
    scaleMode: scale.mode,
    scaleLowC: lowC,
    scaleHighC: highC,
    scaleStopsC: style.stopsC,
    ...readings,
    ...toPlaceFields({places, points}),
    gridWidth: subject.grid.width,
    gridHeight: subject.grid.height,
    quarterTurns,
    ...frame.radiometry,
    thermalPngPath: `${folder}/thermal.png`,
    visualJpgPath: frame.photoJpeg && `${folder}/visual.jpg`,
  };
};

/** The choices that gave a rendition. */
export const choicesOf = (rendition: Rendition): Choices => ({
  radiometry: radiometryOf(rendition),
  points: pointsOf(rendition),
  selected: 'spot',
  lastReference: null,
  scale:
    rendition.scaleMode === 'fix'
      ? {mode: 'fix', lowC: rendition.scaleLowC, highC: rendition.scaleHighC}
      : {mode: 'auto'},
  ...pick(rendition, 'palette', 'mode', 'quarterTurns'),
});

/** Whether choices would give that rendition again. A point stands for its pixels. */
export const givesRendition = (
  choices: Choices,
  rendition: Rendition,
): boolean => {
  const grid = gridSizeOf(rendition);
  const effectOf = ({scale, points, ...rest}: Choices) => ({
    ...omit(rest, 'selected', 'lastReference'),
    scale: omit(scale, 'lastFixed'),
    pixels: mapValues(points, probe => turnProbe(grid, probe!, 0)),
  });
  return isEqual(effectOf(choices), effectOf(choicesOf(rendition)));
};

export const assertValidScale = (
  {scale}: Choices,
  limits: TemperatureRange,
): void => {
  if (scale.mode === 'fix') {
    checked(fixedScaleSchema(limits, 'C'), scale);
  }
};
