// The one rule for MSX's edges, on screen and in files. It adds to a thermal
// picture how much lighter or darker the photo is than its surroundings, by its
// green, which carries most of the brightness.
import type {Size} from './grid';
import {longSideOf} from './pictures';

/** How far away a point's surroundings lie: two whole pixels in a file of 640. */
export const reachIn = (size: Size): number => longSideOf(size) / 320;

/** Where they lie, as x and y in reaches. */
export const SURROUNDINGS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
];

/** Dim photos are boosted and harsh ones held back, so that heat still shows between the edges. */
const EDGE_FUNCTION = `
const half GAIN = 4.0;
const half NOISE = 0.005;
const half LIMIT = 0.55;
const half DIM_LIGHT = 0.2;

half edgeOf(half here, half around) {
  half detail = here - around;
  detail -= clamp(detail, -NOISE, NOISE);
  half edge = GAIN * detail / (around + DIM_LIGHT);
  return edge / (1.0 + abs(edge) / LIMIT);
}`;

const SUM_AROUND = SURROUNDINGS.map(
  ([x, y]) => `greenAt(xy + reach * float2(${x}, ${y}))`,
).join(' + ');

/** Draws the live MSX picture, on the GPU. */
export const MSX_SHADER = `
uniform shader thermal;
uniform shader photo;
uniform float2 toPhoto;
uniform float reach;
${EDGE_FUNCTION}

half greenAt(float2 xy) {
  return photo.eval(xy * toPhoto).g;
}

half4 main(float2 xy) {
  half edge = edgeOf(greenAt(xy), 0.25 * (${SUM_AROUND}));
  return half4(saturate(thermal.eval(xy).rgb + edge), 1.0);
}`;

export const msxUniforms = (size: Size, photo: Size): number[] => [
  photo.width / size.width,
  photo.height / size.height,
  reachIn(size),
];

/** An edge as a byte: what it adds to each colour is `EDGE_STEP * (byte - NO_EDGE)`. */
export const NO_EDGE = 128;
export const EDGE_STEP = 2;

/** Draws as that byte the edge of a green of x amid greens of y. */
export const EDGE_TABLE_SHADER = `
${EDGE_FUNCTION}

half4 main(float2 xy) {
  float2 greens = floor(xy) / 255.0;
  half edge = edgeOf(greens.x, greens.y);
  return half4(half3(${NO_EDGE}.0 / 255.0 + edge / ${EDGE_STEP}.0), 1.0);
}`;
