import {readFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import {realFile, SHARED} from '../../../testing/needs';
import {frameOf} from '../../camera/exposure';
import {LIMITS} from '../../model/edition';
import {readThermalData} from '../../radiometric/radiometricJpeg';
import {FIRST_CHOICES} from '../../thermal/choices';
import {pointAt, toCelsius} from '../../thermal/grid';
import {drop} from '../aiming/drag';
import {pressReference, readAs, withoutReference} from '../aiming/keys';
import {tap} from '../aiming/tap';
import {createAnalyser} from '../analyse';
import {Viewfinder} from '../viewfinder';

const {range} = LIMITS.pro;

/** Under the factory radiometry. */
export const realFrame = memoize(name =>
  frameOf(
    {...readThermalData(readFileSync(realFile(name))), photoJpeg: null},
    FIRST_CHOICES.radiometry,
  ),
);

/** The model-labelled parts that come with the real captures, in pixels. */
export const sharedTargets = () => {
  const rows = readFileSync(path.join(SHARED, 'AIMING.md'), 'utf8').matchAll(
    /^\| ?(\S*) \| (.+) \| (\d+), (\d+) \| ([\d.]+) \|$/gm,
  );
  let file;
  return Array.from(rows, ([, named, part, x, y, celsius]) => {
    file = named || file;
    return {file, part, x: +x, y: +y, celsius: +celsius};
  });
};

/** By how many dp unsteady taps miss: normally, by 1 mm on each axis. */
export const misses = (count, seed = 1) =>
  fc
    .sample(fc.noBias(fc.tuple(fc.nat(2 ** 30 - 1), fc.nat(2 ** 30 - 1))), {
      numRuns: count,
      seed,
    })
    .map(([far, round]) => {
      const length = 6.3 * Math.sqrt(-2 * Math.log(1 - far / 2 ** 30));
      const angle = (2 * Math.PI * round) / 2 ** 30;
      return [length * Math.cos(angle), length * Math.sin(angle)];
    });

/** A viewfinder on a picture so many dp wide, with what the screens do to it. */
export const aimAt = (source, {width = 314, ...choices} = {}) => {
  const viewfinder = new Viewfinder(createAnalyser(null, range), range, {
    ...FIRST_CHOICES,
    ...choices,
  });
  viewfinder.show(source);
  const grid = () => viewfinder.analysis.subject.grid;
  const size = () => ({width, height: (width * grid().height) / grid().width});
  const scene = () => viewfinder.analysis && viewfinder.sceneAt(size());
  const beside = ({x, y}, [across, down]) => ({
    x: x + across / size().width,
    y: y + down / size().height,
  });
  const keys = {
    SPOT: () => ({selected: 'spot'}),
    REF: pressReference,
    Shutter: withoutReference,
  };
  return {
    viewfinder,
    size,
    beside,
    pixel: ({x, y}) => pointAt(grid(), y * grid().width + x),
    press: (...names) =>
      names.forEach(name =>
        viewfinder.choose(
          (keys[name] ?? readAs)(viewfinder.choices, scene(), name),
        ),
      ),
    tap: (place, miss = [0, 0]) =>
      viewfinder.choose(tap(viewfinder.choices, scene(), beside(place, miss))),
    drag: (from, by) =>
      viewfinder.choose(
        drop(scene(), {aim: viewfinder.choices, from, to: beside(from, by)}),
      ),
  };
};

/**
 * The parts of a file that stand out most from the 15 dp around them, found by
 * brute force, so that they owe nothing to the app's own search.
 */
export const plainestParts = (file, reads, count) => {
  const {width, height, codes} = realFrame(file).grid;
  const sign = reads === 'hottest' ? 1 : -1;
  const reach = Math.round((15 * width) / 314);
  const contrastAt = (x, y) => {
    let sum = 0;
    for (let row = y - reach; row <= y + reach; row += 1) {
      for (let column = x - reach; column <= x + reach; column += 1) {
        const lead =
          sign * (codes[y * width + x] - codes[row * width + column]);
        if (lead < 0) {
          return 0;
        }
        sum += lead;
      }
    }
    return sum;
  };
  const parts = [];
  for (let y = reach; y < height - reach; y += 1) {
    for (let x = reach; x < width - reach; x += 1) {
      const contrast = contrastAt(x, y);
      if (contrast > 0) {
        const celsius = toCelsius(codes[y * width + x]);
        parts.push({file, reads, x, y, celsius, contrast});
      }
    }
  }
  return uniqBy(sortBy(parts, 'contrast'), 'celsius').slice(-count);
};
