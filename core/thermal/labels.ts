// Where the labels of markers go. All sizes are in the units of the picture.
import clamp from 'lodash-es/clamp';
import memoizeOne from 'memoize-one';
import type {Area} from './area';
import {areaAt, around, centreOf, gap, overlap} from './area';
import type {Point, Size} from './grid';
import type {MarkerName, Marks, Places} from './markers';
import {OVERHANG} from './markers';
import type {Outline} from './outlines';
import {gripOf, handleOf, outlinesOf} from './outlines';

export type LabelSizes = Partial<Record<MarkerName, Size>>;

/** Where a label may lie from its marker, in the order of preference. */
const DIRECTIONS = [1, 1.5].flatMap(far =>
  [
    [0, 1],
    [0.5, 1],
    [1, 0],
    [1, 0.5],
    [1, 1],
  ].flatMap(([across, down]) => [
    {x: across * far, y: -down * far},
    {x: across * far, y: down * far},
    {x: -across * far, y: -down * far},
    {x: -across * far, y: down * far},
  ]),
);

/** A label is plainly its marker's once it is this much further from any other. */
const PLAIN_LEAD = 8;
/** The doubt of a label that lies nearer to another marker, which stands apart. */
const MISLEADING = 1000;

/**
 * How far a label is from being plainly its own marker's, by its edge and by its
 * middle. Infinity if it hides a marker.
 */
const doubtOf = (label: Area, own: Outline, outlines: Outline[]): number => {
  const middle = around(centreOf(label));
  const toEdge = gap(label, own.area);
  const toMiddle = gap(middle, own.area);
  const leadOver = (other: Area) =>
    Math.min(gap(label, other) - toEdge, gap(middle, other) - toMiddle);
  let doubt = 0;
  for (const other of outlines) {
    if (overlap(label, other.shape)) {
      return Infinity;
    }
    if (other !== own) {
      const lead = leadOver(other.area);
      if (
        lead < 0 &&
        leadOver(other.pixel) < 0 &&
        gap(own.area, other.pixel) > PLAIN_LEAD
      ) {
        doubt += MISLEADING;
      }
      doubt += Math.max(PLAIN_LEAD - lead, 0);
    }
  }
  return doubt;
};

const cornersAround = (
  {area, shape}: Outline,
  label: Size,
  picture: Size,
): Point[] => {
  const {x, y} = centreOf(area);
  // A box's label keeps clear of its handles.
  const {right, bottom} =
    area.right > area.left
      ? handleOf(gripOf(area), ['right', 'bottom'])
      : shape;
  const across = right - x + label.width / 2;
  const down = bottom - y + label.height / 2;
  return DIRECTIONS.map(direction => ({
    x: clamp(
      x - label.width / 2 + direction.x * across,
      -OVERHANG,
      picture.width - label.width + OVERHANG,
    ),
    y: clamp(
      y - label.height / 2 + direction.y * down,
      0,
      picture.height - label.height,
    ),
  }));
};

/**
 * The top left corner of each label. The most important marker chooses first.
 * MIN and MAX go without a label that would lie nearer to another marker.
 */
export const placeLabels = (
  marks: Marks,
  sizes: LabelSizes,
  picture: Size,
): Places => {
  const outlines = outlinesOf(marks, picture);
  const placed: Area[] = [];
  const corners: Places = {};
  for (const own of outlines.filter(({name}) => sizes[name])) {
    const size = sizes[own.name]!;
    let leastDoubt = own.name in marks.points ? Infinity : MISLEADING;
    for (const corner of cornersAround(own, size, picture)) {
      const label = areaAt(corner, size);
      const doubt = placed.some(other => overlap(label, other))
        ? Infinity
        : doubtOf(label, own, outlines);
      if (doubt < leastDoubt - 1) {
        corners[own.name] = corner;
        leastDoubt = doubt;
      }
    }
    if (corners[own.name]) {
      placed.push(areaAt(corners[own.name]!, size));
    }
  }
  return corners;
};

/**
 * `placeLabels` for a live picture. Labels move only when the points or the size
 * do, because in an even scene MIN and MAX land elsewhere in every frame.
 */
export const createSteadyLabels = (): typeof placeLabels =>
  memoizeOne(
    placeLabels,
    (next, last) => next[0].points === last[0].points && next[2] === last[2],
  );
