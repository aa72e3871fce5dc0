import {blockIn, cutOut} from './area';
import type {Grid, Point} from './grid';
import {celsiusAt, CENTRE, indexAt, pointAt} from './grid';
import type {Measurement} from './measure';
import {measure} from './measure';
import type {BoxRead, PointName, Points, Probe} from './points';
import {isBox} from './points';
import type {TemperatureRange} from './range';

/** A true temperature, before an edition's range is applied, and where it lies. */
export interface Finding {
  celsius: number;
  place: Point;
  /** Of the pixels that it rests on. */
  span: TemperatureRange;
  /** An average that leaves out cold or overflowed pixels. */
  isPartial: boolean;
}

export type Findings = Record<'min' | 'max' | 'avg' | 'spot', Finding> &
  Partial<Record<PointName, Finding>>;

const ofPixel = (celsius: number, place: Point): Finding => ({
  celsius,
  place,
  span: {lowC: celsius, highC: celsius},
  isPartial: false,
});

const findingOf = (measured: Measurement, reads: BoxRead): Finding => {
  switch (reads) {
    case 'hottest':
      return ofPixel(measured.maxC, measured.hottest);
    case 'coldest':
      return ofPixel(measured.minC, measured.coldest);
    case 'average':
      return {
        celsius: measured.avgC,
        place: CENTRE,
        span: {lowC: measured.minC, highC: measured.maxC},
        isPartial: measured.partialAverage,
      };
  }
};

/** A box is measured as a frame of its own, so the same rules hold for both. */
const probeGrid = (grid: Grid, probe: Probe): Finding => {
  if (!isBox(probe)) {
    return ofPixel(celsiusAt(grid, probe), probe);
  }
  const block = blockIn(grid, probe);
  const found = findingOf(measure(cutOut(grid, block)), probe.reads);
  const index = indexAt(block, found.place);
  const row = block.y + Math.floor(index / block.width);
  const column = block.x + (index % block.width);
  found.place = pointAt(grid, row * grid.width + column);
  return found;
};

export const findingsOf = (
  frame: Measurement & {grid: Grid},
  {spot, reference}: Points,
): Findings => ({
  min: findingOf(frame, 'coldest'),
  max: findingOf(frame, 'hottest'),
  avg: findingOf(frame, 'average'),
  spot: probeGrid(frame.grid, spot),
  reference: reference && probeGrid(frame.grid, reference),
});
