import clamp from 'lodash-es/clamp';
import minBy from 'lodash-es/minBy';
import sumBy from 'lodash-es/sumBy';
import type {Point, Size} from './grid';
import type {MarkerName, Places} from './markers';
import {MARKER_NAMES, MARKER_RADIUS} from './markers';

interface Box extends Point, Size {}

/** Where a label's middle may lie from its marker, in the order of preference. */
const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  [0, -1.8],
  [0, 1.8],
];

const overlap = (a: Box, b: Box): number =>
  Math.max(Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x), 0) *
  Math.max(Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y), 0);

const covered = (box: Box, others: Box[]): number =>
  sumBy(others, other => overlap(box, other));

/** Hiding part of a marker is this much worse than hiding part of a label. */
const MARKER_WEIGHT = 2;

/**
 * The top left corner of each label, on the side of its marker where it hides
 * the least of any marker or other label. All sizes are in the units of `picture`.
 */
export const placeLabels = (
  places: Places,
  labels: Partial<Record<MarkerName, Size>>,
  picture: Size,
  markerRadius = MARKER_RADIUS,
): Places => {
  const inPicture = ({x, y}: Point): Point => ({
    x: x * picture.width,
    y: y * picture.height,
  });
  const markers = Object.values(places)
    .map(inPicture)
    .map(({x, y}) => ({
      x: x - markerRadius,
      y: y - markerRadius,
      width: 2 * markerRadius,
      height: 2 * markerRadius,
    }));
  const placed: Box[] = [];
  const corners: Places = {};
  for (const name of [...MARKER_NAMES].reverse()) {
    const [place, size] = [places[name], labels[name]];
    if (place && size) {
      const {x, y} = inPicture(place);
      const {width, height} = size;
      const options = DIRECTIONS.map(([across, down]) => ({
        ...size,
        x: clamp(
          x - width / 2 + across * (markerRadius + width / 2),
          0,
          picture.width - width,
        ),
        y: clamp(
          y - height / 2 + down * (markerRadius + height / 2),
          0,
          picture.height - height,
        ),
      }));
      const best = minBy(options, box =>
        Math.round(
          MARKER_WEIGHT * covered(box, markers) + covered(box, placed),
        ),
      )!;
      placed.push(best);
      corners[name] = {x: best.x, y: best.y};
    }
  }
  return corners;
};
