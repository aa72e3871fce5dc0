// Where the labels of markers go. All sizes are in the units of the picture.
import clamp from 'lodash-es/clamp';
import type {Area} from './area';
import {areaAt, around, centreOf, gap, overlap} from './area';
import type {Point, Size} from './grid';
import type {MarkerName, Marks, Places} from './markers';
import {OVERHANG} from './markers';
import type {Outline} from './outlines';
import {outlinesOf} from './outlines';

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
const BOX_EDGE = 6;

/**
 * How far a label is from being plainly its own marker's, by its edge and by its
 * middle. Infinity if it hides a marker, or lies nearer to another that stands apart.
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
        return Infinity;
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
  const reach = (shape.right - shape.left) / 2;
  const across = Math.max(area.right - x + BOX_EDGE, reach) + label.width / 2;
  const down = Math.max(area.bottom - y + BOX_EDGE, reach) + label.height / 2;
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
 * The top left corner of each label. The most important marker chooses first,
 * and a label that could only mislead gets none.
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
    let leastDoubt = Infinity;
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

/** In an even scene MIN and MAX land anywhere, for a frame each. This is over a second. */
const FRAMES_A_CHECK = 3;
const CHECKS_TO_WAIT = 4;

/**
 * For a live picture whose points, labels and size stay as they are. Labels hold
 * still until an extreme has stayed in the way of one.
 */
export const createSteadyLabels = (
  sizes: LabelSizes,
  picture: Size,
): ((marks: Marks) => Places) => {
  let corners: Places | undefined;
  let frames = 0;
  let failedChecks = 0;
  const arePlain = (placed: Places, outlines: Outline[]) =>
    outlines.every(own => {
      const [size, corner] = [sizes[own.name], placed[own.name]];
      return (
        !size ||
        (corner && doubtOf(areaAt(corner, size), own, outlines) < Infinity)
      );
    });
  return marks => {
    if (corners && ++frames % FRAMES_A_CHECK === 0) {
      failedChecks = arePlain(corners, outlinesOf(marks, picture))
        ? 0
        : failedChecks + 1;
    }
    if (!corners || failedChecks > CHECKS_TO_WAIT) {
      corners = placeLabels(marks, sizes, picture);
      failedChecks = 0;
    }
    return corners;
  };
};
