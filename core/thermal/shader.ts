import type {Size} from './grid';
import {CODE_COLD, CODE_OVERFLOW, CODE_ZERO_C, CODES_PER_DEGREE} from './grid';
import type {ImageMode} from './modes';
import {longSideOf} from './pictures';
import type {TemperatureRange} from './scale';

const MODE_NUMBERS: Record<ImageMode, number> = {thermal: 0, msx: 1, visual: 2};

/** How far around a point MSX looks for edges, as a share of the long side. */
const EDGE_REACH = 1 / 400;

/**
 * Draws every mode, on the GPU for the live view and on the CPU for files.
 *
 * `grid` is the codes as 8-bit grey at double width, low byte first: that is
 * the one format that every backend and colour space passes on unchanged. Its
 * bytes cannot be filtered, so temperatures are interpolated here.
 */
export const SHADER_SOURCE = `
uniform shader grid;
uniform shader palette;
uniform shader photo;
uniform float2 toGrid;
uniform float2 toPhoto;
uniform float2 lastCell;
uniform float2 scale;
uniform float edgeReach;
uniform float mode;

const half EDGE_GAIN = 4.0;
const half EDGE_NOISE = 0.005;
const half EDGE_LIMIT = 0.55;
const half DIM_LIGHT = 0.2;

float4 samplesAt(float2 xs, float2 ys) {
  return float4(
    grid.eval(float2(xs.x, ys.x)).r, grid.eval(float2(xs.y, ys.x)).r,
    grid.eval(float2(xs.x, ys.y)).r, grid.eval(float2(xs.y, ys.y)).r);
}

// A phone's GPU samples at half precision, so high bytes are rounded. The error
// in a low byte is a small part of one code.
float interpolatedCode(float2 xy) {
  float2 place = clamp(xy * toGrid - 0.5, float2(0.0), lastCell);
  float2 near = floor(place);
  float2 xs = 2.0 * float2(near.x, min(near.x + 1.0, lastCell.x)) + 0.5;
  float2 ys = near.y + float2(0.5, 1.5);
  float4 codes = 255.0 * samplesAt(xs, ys) +
    256.0 * floor(255.0 * samplesAt(xs + 1.0, ys) + 0.5);
  // A cold or overflowed pixel has no temperature to blend, so it stands for
  // the scale's end and does not flood its neighbours.
  codes = mix(codes, scale.xxxx, step(codes, float4(${CODE_COLD + 0.5})));
  codes = mix(codes, scale.yyyy, step(${CODE_OVERFLOW - 0.5}, codes));
  float2 share = place - near;
  float2 row = mix(codes.xy, codes.zw, share.y);
  return mix(row.x, row.y, share.x);
}

// At the grid's own size there is nothing to blend, which halves the CPU's work.
float exactCode(float2 xy) {
  float x = 2.0 * floor(xy.x);
  float low = grid.eval(float2(x + 0.5, xy.y)).r;
  float high = grid.eval(float2(x + 1.5, xy.y)).r;
  return 255.0 * low + 256.0 * floor(255.0 * high + 0.5);
}

// How much lighter or darker the photo is than its surroundings, by its green,
// which carries most of the brightness. Dim photos are boosted and harsh ones
// held back, so that heat still shows between the edges.
half edgeAt(float2 p) {
  float2 down = float2(edgeReach);
  float2 up = float2(edgeReach, -edgeReach);
  half around = 0.25 * (photo.eval(p + down).g + photo.eval(p - down).g +
    photo.eval(p + up).g + photo.eval(p - up).g);
  half detail = photo.eval(p).g - around;
  detail -= clamp(detail, -EDGE_NOISE, EDGE_NOISE);
  half edge = EDGE_GAIN * detail / (around + DIM_LIGHT);
  return edge / (1.0 + abs(edge) / EDGE_LIMIT);
}

half4 main(float2 xy) {
  half3 colour;
  if (mode == ${MODE_NUMBERS.visual}) {
    colour = photo.eval(xy * toPhoto).rgb;
  } else {
    float code;
    if (toGrid == float2(1.0)) {
      code = exactCode(xy);
    } else {
      code = interpolatedCode(xy);
    }
    colour = palette.eval(float2((code - scale.x) / (scale.y - scale.x), 0.0)).rgb;
    if (mode == ${MODE_NUMBERS.msx}) {
      colour = saturate(colour + edgeAt(xy * toPhoto));
    }
  }
  return half4(colour, 1.0);
}`;

export interface ShaderInputs {
  size: Size;
  grid: Size;
  photo: Size;
  scale: TemperatureRange;
  mode: ImageMode;
}

/** In the order in which the shader declares them. */
export const toUniforms = ({
  size,
  grid,
  photo,
  scale,
  mode,
}: ShaderInputs): number[] => [
  grid.width / size.width,
  grid.height / size.height,
  photo.width / size.width,
  photo.height / size.height,
  grid.width - 1,
  grid.height - 1,
  (scale.lowC - CODE_ZERO_C) * CODES_PER_DEGREE,
  (scale.highC - CODE_ZERO_C) * CODES_PER_DEGREE,
  longSideOf(photo) * EDGE_REACH,
  MODE_NUMBERS[mode],
];
