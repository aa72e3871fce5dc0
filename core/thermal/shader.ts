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

const half3 LUMA = half3(0.299, 0.587, 0.114);
const half EDGE_GAIN = 5.0;
const half EDGE_NOISE = 0.004;
const half EDGE_LIMIT = 0.6;

float4 bytesAt(float2 xs, float2 ys) {
  return floor(0.5 + 255.0 * float4(
    grid.eval(float2(xs.x, ys.x)).r, grid.eval(float2(xs.y, ys.x)).r,
    grid.eval(float2(xs.x, ys.y)).r, grid.eval(float2(xs.y, ys.y)).r));
}

float interpolatedCode(float2 xy) {
  float2 place = clamp(xy * toGrid - 0.5, float2(0.0), lastCell);
  float2 near = floor(place);
  float2 far = min(near + 1.0, lastCell);
  float2 xs = 2.0 * float2(near.x, far.x) + 0.5;
  float2 ys = float2(near.y, far.y) + 0.5;
  float4 codes = bytesAt(xs, ys) + 256.0 * bytesAt(xs + 1.0, ys);
  // A cold or overflowed pixel has no temperature to blend, so it stands for
  // the scale's end and does not flood its neighbours.
  codes = mix(codes, scale.xxxx, step(codes, float4(${CODE_COLD})));
  codes = mix(codes, scale.yyyy, step(float4(${CODE_OVERFLOW}), codes));
  float2 share = place - near;
  float2 row = mix(codes.xy, codes.zw, share.y);
  return mix(row.x, row.y, share.x);
}

float exactCode(float2 xy) {
  float2 low = float2(2.0 * floor(xy.x) + 0.5, xy.y);
  float2 bytes = float2(grid.eval(low).r, grid.eval(low + float2(1.0, 0.0)).r);
  return dot(floor(0.5 + 255.0 * bytes), float2(1.0, 256.0));
}

// How much lighter or darker the photo is than its surroundings.
half edgeAt(float2 p) {
  float2 down = float2(edgeReach);
  float2 up = float2(edgeReach, -edgeReach);
  half4 around = photo.eval(p + down) + photo.eval(p - down) +
    photo.eval(p + up) + photo.eval(p - up);
  half detail = dot((photo.eval(p) - 0.25 * around).rgb, LUMA);
  half edge = EDGE_GAIN * (detail - clamp(detail, -EDGE_NOISE, EDGE_NOISE));
  return clamp(edge, -EDGE_LIMIT, EDGE_LIMIT);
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
