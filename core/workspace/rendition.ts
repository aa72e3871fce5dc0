import isEqual from 'lodash-es/isEqual';
import omit from 'lodash-es/omit';
import pick from 'lodash-es/pick';
import {checked} from '../model/checked';
import type {Rendition} from '../model/image';
import type {Choices} from '../thermal/choices';
import {fixedScaleSchema} from '../thermal/fixedScale';
import {placesOf, toPlaceFields} from '../thermal/markers';
import {encodeJpeg} from '../thermal/pictures';
import type {Points} from '../thermal/points';
import {POINT_NAMES} from '../thermal/points';
import {radiometryOf} from '../thermal/radiometry';
import type {TemperatureRange} from '../thermal/range';
import {endsOf} from '../thermal/stops';
import type {Analysis} from './analyse';
import type {Workspace} from './workspace';

/** What is stored of an analysis, with its pictures in `folder`. */
export const toRendition = (
  {frame, readings, places, style}: Analysis,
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
    ...toPlaceFields(places),
    gridWidth: frame.grid.width,
    gridHeight: frame.grid.height,
    quarterTurns,
    ...frame.radiometry,
    thermalPngPath: `${folder}/thermal.png`,
    visualJpgPath: frame.photoJpeg && `${folder}/visual.jpg`,
  };
};

/** The choices that gave a rendition. */
export const choicesOf = (rendition: Rendition): Choices => ({
  radiometry: radiometryOf(rendition),
  points: pick(placesOf(rendition), POINT_NAMES) as Points,
  scale:
    rendition.scaleMode === 'fix'
      ? {mode: 'fix', lowC: rendition.scaleLowC, highC: rendition.scaleHighC}
      : {mode: 'auto'},
  ...pick(rendition, 'palette', 'mode', 'quarterTurns'),
});

/** Whether choices would give that rendition again. */
export const givesRendition = (
  choices: Choices,
  rendition: Rendition,
): boolean =>
  isEqual(
    {...choices, scale: omit(choices.scale, 'lastFixed')},
    choicesOf(rendition),
  );

export const assertValidScale = (
  {scale}: Choices,
  limits: TemperatureRange,
): void => {
  if (scale.mode === 'fix') {
    checked(fixedScaleSchema(limits, 'C'), scale);
  }
};

/** Draws an analysis for a file, and runs a job while the picture lasts. */
export const withStill = async <Result>(
  {painter, host}: Workspace,
  {frame, style}: Analysis,
  job: (still: {png(): Uint8Array; jpeg(): Uint8Array}) => Promise<Result>,
): Promise<Result> => {
  const picture = await painter.render(frame, style, host.pause);
  try {
    await host.pause();
    return await job({
      png: () => picture.encodeToBytes(host.skia.ImageFormat.PNG),
      jpeg: () => encodeJpeg(host.skia, picture),
    });
  } finally {
    picture.dispose();
  }
};
