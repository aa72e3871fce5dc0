import compact from 'lodash-es/compact';
import isEqual from 'lodash-es/isEqual';
import mapValues from 'lodash-es/mapValues';
import memoizeOne from 'memoize-one';
import type {Frame} from '../camera/camera';
import type {Exposure} from '../camera/exposure';
import {frameOf} from '../camera/exposure';
import {turnCounts} from '../radiometric/orientation';
import {centreOf} from '../thermal/area';
import type {Choices} from '../thermal/choices';
import type {Finding, Findings} from '../thermal/findings';
import {findingsOf} from '../thermal/findings';
import type {Grid, Point} from '../thermal/grid';
import type {Marks, Places} from '../thermal/markers';
import type {PictureStyle, SkiaKit, Subject} from '../thermal/painter';
import type {Probe} from '../thermal/points';
import {isBox, POINT_NAMES} from '../thermal/points';
import type {TemperatureRange} from '../thermal/range';
import type {Readings} from '../thermal/readings';
import {toReadings} from '../thermal/readings';
import {scaleFor} from '../thermal/scale';
import {turnJpeg} from '../thermal/turnJpeg';
import {turnPoint, turnProbe, turnSize} from '../thermal/turns';
import type {KeptExposure} from './keptExposure';

/** A camera's frame has its radiometry applied. An exposure takes the chosen one. */
export type Source = Frame | Exposure | KeptExposure;

/** A frame's readings, and how its picture is drawn. */
export interface Analysis extends Marks {
  /** As it was captured, whatever the turn. */
  frame: Frame;
  /** The frame as it is shown, turned. Places lie on this. */
  subject: Subject;
  readings: Readings;
  style: PictureStyle;
}

export type Analyse = (source: Source, choices: Choices) => Analysis;

const turnGrid = ({codes, ...size}: Grid, quarterTurns: number): Grid => {
  const {values, ...turned} = turnCounts(
    {...size, values: codes},
    quarterTurns,
  );
  return {...turned, codes: values};
};

/**
 * Points are turned back onto the frame, and what they find is turned forward.
 * So no figure, and no choice among equal pixels, depends on the turn.
 */
const findTurned = (
  frame: Frame,
  {points, quarterTurns}: Choices,
): Findings => {
  const shown = turnSize(frame.grid, quarterTurns);
  const findings = findingsOf(
    frame,
    mapValues(points, probe => turnProbe(shown, probe!, -quarterTurns)),
  );
  for (const found of compact(Object.values(findings))) {
    found.place = turnPoint(frame.grid, found.place, quarterTurns);
  }
  return findings;
};

/** A marker lies where the user put it, unless it follows an extreme. */
const placeOf = (probe: Probe, found: Finding): Point => {
  if (!isBox(probe)) {
    return probe;
  }
  return probe.reads === 'average' ? centreOf(probe) : found.place;
};

/**
 * The one way from a source and the user's choices to readings and a picture.
 * The function repeats only the steps whose input has changed since its last call.
 */
export const createAnalyser = (
  skia: SkiaKit,
  range: TemperatureRange,
): Analyse => {
  const convert = memoizeOne(
    (exposure: Exposure | KeptExposure, radiometry: Choices['radiometry']) =>
      'counts' in exposure
        ? frameOf(exposure, radiometry)
        : exposure.frameFor(radiometry),
    (next, last) => next[0] === last[0] && isEqual(next[1], last[1]),
  );
  const turnPhoto = memoizeOne(turnJpeg);
  const turn = memoizeOne(
    ({grid, photoJpeg}: Frame, quarterTurns: number): Subject => ({
      grid: turnGrid(grid, quarterTurns),
      photoJpeg: photoJpeg && turnPhoto(skia, photoJpeg, quarterTurns),
    }),
  );
  const stopsFor = memoizeOne(scaleFor);

  return (source, choices) => {
    const {radiometry, points, scale, palette, mode, quarterTurns} = choices;
    const frame = 'grid' in source ? source : convert(source, radiometry);
    const findings = findTurned(frame, choices);
    const places: Places = {min: findings.min.place, max: findings.max.place};
    for (const name of POINT_NAMES) {
      if (points[name]) {
        places[name] = placeOf(points[name], findings[name]!);
      }
    }
    return {
      frame,
      subject: quarterTurns === 0 ? frame : turn(frame, quarterTurns),
      readings: toReadings(findings, frame, range),
      places,
      points,
      style: {
        mode: frame.photoJpeg ? mode : 'thermal',
        palette,
        stopsC: stopsFor(scale, frame, range),
      },
    };
  };
};
