import {checked} from '../model/checked';
import type {Rendition} from '../model/image';
import type {Choices} from '../thermal/choices';
import {fixedScaleSchema} from '../thermal/fixedScale';
import {toPlaceFields} from '../thermal/markers';
import type {TemperatureRange} from '../thermal/range';
import {endsOf} from '../thermal/stops';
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

export const assertValidScale = (
  {scale}: Choices,
  limits: TemperatureRange,
): void => {
  if (scale.mode === 'fix') {
    checked(fixedScaleSchema(limits, 'C'), scale);
  }
};
