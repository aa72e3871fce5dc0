import mean from 'lodash-es/mean';
import {loadSkia} from '../../../hosts/node/skia';
import {describeNeeding, realFiles} from '../../../testing/needs';
import {frameOf} from '../../camera/exposure';
import {createScene} from '../../camera/simulated/scene';
import {CALIBRATION} from '../../camera/simulated/sensor';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {
  aimAt,
  misses,
  plainestParts,
  realFrame,
  sharedTargets,
} from '../testing/aimer';

const isNear = (celsius, target) => Math.abs(celsius - target.celsius) <= 0.5;

/** The share of unsteady tries, each from the same start, that end in `isRight` readings. */
const hitRate = ({viewfinder}, attempt, isRight, count = 400) => {
  const start = viewfinder.choices;
  return mean(
    misses(count).map(miss => {
      viewfinder.choose(start);
      attempt(miss);
      return Number(isRight(viewfinder.readings));
    }),
  );
};

const spotHitRate = (target, {keyFirst = true, count = 400} = {}) => {
  const user = aimAt(realFrame(target.file));
  const key = target.reads ?? 'hottest';
  return hitRate(
    user,
    miss => {
      user.press(keyFirst ? key : 'pixel');
      user.tap(user.pixel(target), miss);
      user.press(keyFirst ? 'SPOT' : key);
    },
    ({spotC}) => isNear(spotC, target),
    count,
  );
};

test('on the moving simulated scene, SPOT stays on the fault and REF off it', async () => {
  const scene = createScene(await loadSkia());
  const frames = Array.from({length: 90}, (_, i) =>
    frameOf(
      {calibration: CALIBRATION, counts: scene(i).counts, photoJpeg: null},
      FACTORY_RADIOMETRY,
    ),
  );
  for (let start = 0; start < 90; start += 5) {
    const {viewfinder, tap, press} = aimAt(frames[start], {width: 225});
    tap(viewfinder.analysis.places.max, [5, -7]);
    press('REF');
    tap({x: 222 / 480, y: 195 / 640});
    const {referenceC} = viewfinder.readings;
    for (const frame of frames) {
      viewfinder.show(frame);
      expect(viewfinder.readings.spotC).toBe(frame.maxC);
      expect(
        Math.abs(viewfinder.readings.referenceC - referenceC),
      ).toBeLessThan(2);
    }
  }
});

describeNeeding(['../shared'], 'unsteady taps on real files', () => {
  const targets = sharedTargets();
  const part = name => targets.find(target => target.part === name);
  const names = realFiles().map(([name]) => name);

  test.each([
    ['before', true],
    ['after', false],
  ])(
    'read the labelled parts, with Hottest chosen %s the tap',
    (_, keyFirst) => {
      const rates = targets.map(target => spotHitRate(target, {keyFirst}));
      expect(rates).toHaveLength(12);
      expect(mean(rates)).toBeGreaterThanOrEqual(0.9);
      expect(Math.min(...rates)).toBeGreaterThanOrEqual(0.75);
    },
  );

  test.each(['hottest', 'coldest'])(
    'read the plainest %s parts of every other file',
    reads => {
      const rates = names
        .filter(name => targets.every(({file}) => file !== name))
        .flatMap(name => plainestParts(name, reads, 2))
        .map(target => spotHitRate(target));
      expect(rates.length).toBeGreaterThan(20);
      expect(mean(rates)).toBeGreaterThanOrEqual(0.9);
      expect(Math.min(...rates)).toBeGreaterThanOrEqual(0.75);
    },
  );

  test.each([
    ['the hot wire', 'the wire below it'],
    ['the hot cell', 'the smaller cell to its right'],
    ['the right breaker', 'the left breaker'],
  ])('compare %s with %s', (...parts) => {
    const [fault, neighbour] = parts.map(part);
    const user = aimAt(realFrame(fault.file));
    user.press('hottest');
    user.tap(user.pixel(fault));
    user.press('REF');
    const rate = hitRate(
      user,
      miss => user.tap(user.pixel(neighbour), miss),
      ({spotC, referenceC}) => {
        expect([isNear(spotC, fault), isNear(referenceC, fault)]).toEqual([
          true,
          false,
        ]);
        return isNear(referenceC, neighbour);
      },
    );
    expect(rate).toBeGreaterThanOrEqual(0.85);
  });

  test.each([244, 284, 336])(
    'keep REF off the whole of the hot wire, on a picture %d dp wide',
    width => {
      const fault = part('the hot wire');
      const user = aimAt(realFrame(fault.file), {width});
      user.tap(user.pixel(fault));
      user.press('REF');
      const rate = hitRate(
        user,
        miss => user.tap(user.pixel({x: 58, y: 63}), miss),
        ({referenceC}) => referenceC > 65,
      );
      expect(rate).toBe(0);
    },
  );

  test('put REF on the wall that a hot part warms', () => {
    const user = aimAt(realFrame('one-hot-mug'));
    const {viewfinder} = user;
    user.tap(viewfinder.analysis.places.max);
    user.press('REF');
    const rate = hitRate(
      user,
      miss => user.tap({x: 0.15, y: 0.88}, miss),
      () => viewfinder.analysis.places.reference.x < 0.3,
    );
    expect(rate).toBe(1);
  });

  test.each(names)(
    'give SPOT △ or ▽ of %s from within 2 mm, also with REF selected',
    name => {
      const {viewfinder, tap, press} = aimAt(realFrame(name));
      const start = viewfinder.choices;
      const near = misses(40).filter(miss => Math.hypot(...miss) < 12.6);
      for (const [i, miss] of near.entries()) {
        for (const peak of ['min', 'max']) {
          viewfinder.choose(start);
          press(i % 2 ? 'REF' : 'SPOT');
          tap(viewfinder.analysis.places[peak], miss);
          expect(viewfinder.readings.spotC).toBe(
            viewfinder.readings[`${peak}C`],
          );
        }
      }
    },
  );

  test.each([
    [5, -13],
    [10, -10],
    [6, -8],
  ])('with Hottest, read the warm hose at %d, %d dp from ▽', (...miss) => {
    const {viewfinder, tap, press} = aimAt(realFrame('sc640-cooling-hoses'));
    press('hottest');
    tap(viewfinder.analysis.places.min, miss);
    expect(viewfinder.readings.spotC).toBeCloseTo(21.7, 1);
    expect(viewfinder.choices.points.spot.reads).toBe('hottest');
  });
});
