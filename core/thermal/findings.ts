import type {Area} from './area';
import {blockIn, centreOf, cutOut} from './area';
import type {Grid, Point} from './grid';
import {cellAt, celsiusAt, CENTRE, pointAt} from './grid';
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

const findingOf = (
  measured: Measurement,
  reads: BoxRead,
  middle = CENTRE,
): Finding => {
  switch (reads) {
    case 'hottest':
      return ofPixel(measured.maxC, measured.hottest);
    case 'coldest':
      return ofPixel(measured.minC, measured.coldest);
    case 'average':
      return {
        celsius: measured.avgC,
        place: middle,
        span: {lowC: measured.minC, highC: measured.maxC},
        isPartial: measured.partialAverage,
      };
  }
};

/** An area is measured as a frame of its own, so the same rules hold for both. */
export const measureArea = (grid: Grid, area: Area): Measurement => {
  const block = blockIn(grid, area);
  const toWholeGrid = (place: Point): Point => {
    const row = block.y + cellAt(place.y, block.height);
    const column = block.x + cellAt(place.x, block.width);
    return pointAt(grid, row * grid.width + column);
  };
  const measured = measure(cutOut(grid, block));
  measured.hottest = toWholeGrid(measured.hottest);
  measured.coldest = toWholeGrid(measured.coldest);
  return measured;
};

const probeGrid = (grid: Grid, probe: Probe): Finding =>
  isBox(probe)
    ? findingOf(measureArea(grid, probe), probe.reads, centreOf(probe))
    : ofPixel(celsiusAt(grid, probe), probe);

/** The pixel that a point finds, or the middle of its average. */
export const placeOn = (grid: Grid, probe: Probe): Point =>
  probeGrid(grid, probe).place;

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
