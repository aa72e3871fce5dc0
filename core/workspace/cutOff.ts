// A wrong emissivity can push pixels past either end of what a camera reports.
// The kept grid then has no figure for them, or only the limit that they passed.
import {censusOf} from '../radiometric/census';
import type {Calibration, Counts, Equations} from '../radiometric/equations';
import {ZERO_C_IN_K} from '../radiometric/equations';
import type {Grid} from '../thermal/grid';
import {
  CODE_COLD,
  CODE_OVERFLOW,
  CODES_PER_DEGREE,
  toCelsius,
  toCode,
} from '../thermal/grid';

/** The cold or the hot end of a kept grid, in codes. */
export interface GridEnd {
  outwards: -1 | 1;
  noFigure: number;
  /** The camera gives figures at least up to here, so cut-off pixels lie beyond. */
  inner: number;
  /** The camera is not known to give a figure beyond this. */
  outer: number;
  /** The codes of the cut-off pixels, if the grid has any. */
  cutOff: number[];
}

export const gridEndsOf = (
  {codes}: Grid,
  {rangeBottomK, clipBottomK, rangeTopK, clipTopK}: Calibration,
): GridEnd[] => {
  const {distinct} = censusOf(codes);
  const endOf = (outwards: -1 | 1, noFigure: number, limitsK: number[]) => {
    const [inner, outer] = limitsK.map(kelvin =>
      distinct.reduce(
        (last, code) =>
          code !== noFigure && (code - last) * outwards > 0 ? code : last,
        toCode(kelvin - ZERO_C_IN_K),
      ),
    );
    // An SDK may stop at a limit without saying so, and its limits are whole degrees.
    const suspects = inner % CODES_PER_DEGREE ? [noFigure] : [noFigure, inner];
    const cutOff = suspects.filter(code => distinct.includes(code));
    return {outwards, noFigure, inner, outer, cutOff};
  };
  return [
    endOf(-1, CODE_COLD, [rangeBottomK, clipBottomK]),
    endOf(1, CODE_OVERFLOW, [rangeTopK, clipTopK]),
  ];
};

/** Whether other radiometry may give a cut-off pixel a figure, wherever the camera's limit is. */
export const mayUncover = (
  {outwards, noFigure, inner, cutOff}: GridEnd,
  before: Equations,
  after: Equations,
): boolean =>
  cutOff.length > 0 &&
  [inner, noFigure - outwards]
    .map(toCelsius)
    .some(at => (after.countFor(at) - before.countFor(at)) * outwards > 0);

/** Whether a file's counts can give the cut-off pixels. A saturated sensor's stop where the grid does. */
export const holdsCutOff = (
  {values}: Counts,
  {inner, cutOff}: GridEnd,
  before: Equations,
): boolean => {
  const highest = before.countFor(toCelsius(inner) + 0.5);
  return (
    !cutOff.includes(CODE_OVERFLOW) ||
    censusOf(values).distinct.some(count => count > highest)
  );
};

/**
 * Writes the file's figures for the cut-off pixels into `codes`. They all stay
 * beyond `newInner`, which tells them from the pixels that the camera measured.
 * Those beyond `outer` stay cut off, as they would in a fresh capture.
 */
export const fillCutOff = (
  codes: Uint16Array,
  {codes: kept}: Grid,
  {codes: inFile}: Grid,
  {outwards, noFigure, outer, cutOff}: GridEnd,
  newInner: number,
): void => {
  const nearest = newInner === noFigure ? noFigure : newInner + outwards;
  // A plain loop: under Hermes a call for each pixel costs more than the rest.
  const [first, second = first] = cutOff;
  for (let i = 0, end = kept.length; i < end; i += 1) {
    const code = kept[i];
    if (code === first || code === second) {
      let found = inFile[i];
      if ((found - outer) * outwards > 0) {
        found = code === noFigure ? noFigure : outer;
      }
      codes[i] = (found - nearest) * outwards > 0 ? found : nearest;
    }
  }
};
