import type {Size} from './grid';
import {CODE_COLD, CODE_OVERFLOW, toExactCode} from './grid';
import type {TemperatureRange} from './range';

/**
 * Draws the live thermal picture, on the GPU.
 *
 * `grid` is the codes as 8-bit grey at double width, low byte first: that is
 * the one format that every backend and colour space passes on unchanged. Its
 * bytes cannot be filtered, so temperatures are interpolated here.
 */
export const THERMAL_SHADER = `
uniform shader grid;
uniform shader colours;
uniform float2 toGrid;
uniform float2 lastCell;
uniform float2 ends;

float4 samplesAt(float2 xs, float2 ys) {
  return float4(
    grid.eval(float2(xs.x, ys.x)).r, grid.eval(float2(xs.y, ys.x)).r,
    grid.eval(float2(xs.x, ys.y)).r, grid.eval(float2(xs.y, ys.y)).r);
}

// A phone's GPU samples at half precision, so high bytes are rounded. The error
// in a low byte is a small part of one code.
half4 main(float2 xy) {
  float2 place = clamp(xy * toGrid - 0.5, float2(0.0), lastCell);
  float2 near = floor(place);
  float2 xs = 2.0 * float2(near.x, min(near.x + 1.0, lastCell.x)) + 0.5;
  float2 ys = near.y + float2(0.5, 1.5);
  float4 codes = 255.0 * samplesAt(xs, ys) +
    256.0 * floor(255.0 * samplesAt(xs + 1.0, ys) + 0.5);
  // A cold or overflowed pixel has no temperature to blend, so it stands for
  // the scale's end and does not flood its neighbours.
  codes = mix(codes, ends.xxxx, step(codes, float4(${CODE_COLD + 0.5})));
  codes = mix(codes, ends.yyyy, step(${CODE_OVERFLOW - 0.5}, codes));
  float2 weight = place - near;
  float2 row = mix(codes.xy, codes.zw, weight.y);
  return colours.eval(float2(mix(row.x, row.y, weight.x), 0.0));
}`;

/** In the order in which the shader declares them. */
export const thermalUniforms = (
  size: Size,
  grid: Size,
  {lowC, highC}: TemperatureRange,
): number[] => [
  grid.width / size.width,
  grid.height / size.height,
  grid.width - 1,
  grid.height - 1,
  toExactCode(lowC),
  toExactCode(highC),
];
