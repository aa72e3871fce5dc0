// The rules of aiming, checked after each step of any sequence of them.
import fc from 'fast-check';
import clamp from 'lodash-es/clamp';
import mapValues from 'lodash-es/mapValues';
import {describeNeeding, realFiles} from '../../../testing/needs';
import {around, centreOf, gap, sizeOf} from '../../thermal/area';
import {CORNERS, middleOf} from '../../thermal/boxes';
import {celsiusAt} from '../../thermal/grid';
import {areaOn, gripOf, handleOf} from '../../thermal/outlines';
import {
  isBox,
  isExtreme,
  kindOfProbe,
  PROBE_KINDS,
  selectedProbe,
} from '../../thermal/points';
import {aimAt, realFrame} from '../testing/aimer';
import {bothReadSamePart} from './parts';

const OTHER = {spot: 'reference', reference: 'spot'};

const offset = reach =>
  fc.tuple(...[0, 1].map(() => fc.integer({min: -reach, max: reach})));
const finger = fc.record({
  marker: fc.constantFrom('min', 'max', 'spot', 'reference'),
  miss: fc.oneof(fc.constant([0, 0]), offset(20), offset(120)),
});
const stepOf = (name, fields = {}) =>
  fc.record({name: fc.constant(name), ...fields});

const closeTo = values =>
  mapValues(values, value =>
    typeof value === 'number' ? expect.closeTo(value, 6) : value,
  );

/** Each of these takes a step, and checks what it did to `before`. */
const stepsOf = (user, seen) => {
  const {viewfinder} = user;
  const before = {...viewfinder.choices, ...viewfinder.analysis};
  const now = () => ({...viewfinder.choices, ...viewfinder.analysis});
  const inDp = probe => areaOn(probe, user.size());
  const apart = (a, b) => gap(inDp(a), inDp(b));
  const placeOf = ({marker, miss}) =>
    mapValues(
      user.beside(before.places[marker] ?? before.places.spot, miss),
      at => clamp(at, 0, 1),
    );
  const isSamePart = ({subject, points}) =>
    bothReadSamePart(subject.grid, points);
  const expectUntouched = name =>
    expect(now().points[name]).toEqual(before.points[name]);
  const peakRead = () =>
    ['min', 'max'].find(
      peak =>
        now().readings.spotC === now().readings[`${peak}C`] &&
        now().points.spot.reads === (peak === 'max' ? 'hottest' : 'coldest'),
    );

  return {
    shutter: ({file}) => {
      user.press('Shutter');
      viewfinder.show(realFrame(file));
      expect(now().selected).toBe('spot');
      expect(now().points).toEqual({spot: before.points.spot});
    },
    turn: () => viewfinder.turn(),
    spotKey: () => user.press('SPOT'),
    referenceKey: () => {
      user.press('REF');
      expectUntouched('spot');
      expect(now().selected).toBe(OTHER[before.selected]);
      const {reference, spot} = now().points;
      const last = before.lastReference;
      if (before.points.reference) {
        expect(reference ?? now().lastReference).toEqual(
          before.points.reference,
        );
        return;
      }
      expect(kindOfProbe(reference)).toBe(kindOfProbe(spot));
      if (
        last &&
        last.reads === spot.reads &&
        !isSamePart({...before, points: {spot, reference: last}})
      ) {
        seen.add('REF came back');
        expect(reference).toEqual(last);
      }
    },
    kindKey: ({kind}) => {
      user.press(kind);
      expect(kindOfProbe(selectedProbe(now()))).toBe(kind);
      expectUntouched(OTHER[before.selected]);
      expect(
        apart(selectedProbe(now()), selectedProbe(before)),
      ).toBeLessThanOrEqual(20);
    },
    tap: ({at}) => {
      const place = placeOf(at);
      user.tap(place);
      const {selected, points, places} = now();
      expect(selected).toBe(before.selected);
      const isOnPeak = ['min', 'max'].some(
        peak => apart(place, places[peak]) === 0,
      );
      const peak = points.spot !== before.points.spot && peakRead();
      if (isOnPeak || (peak && apart(place, places[peak]) <= 16)) {
        seen.add(`a peak was tapped with ${selected} selected`);
        expect(peak).toBeTruthy();
        expectUntouched('reference');
        return;
      }
      expectUntouched(OTHER[selected]);
      const kind = kindOfProbe(points[selected]);
      expect(kind).toBe(kindOfProbe(selectedProbe(before)));
      if (points === before.points) {
        seen.add('the other part was tapped');
        expect(points.reference).toBeDefined();
        return;
      }
      seen.add(`a tap aimed ${kind}`);
      expect(isSamePart(now())).toBe(false);
      expect(apart(place, points[selected])).toBeLessThanOrEqual(
        isExtreme(kind) ? 20 : 1e-6,
      );
    },
    drag: ({at, by}) => {
      const from = placeOf(at);
      user.drag(from, by);
      const {selected, points} = now();
      const [was, is, other] = [
        before.points[selected],
        points[selected],
        points[OTHER[selected]],
      ];
      expectUntouched(OTHER[selected]);
      const to = mapValues(user.beside(middleOf(was), by), each =>
        clamp(each, 0, 1),
      );
      if (was.reads !== is.reads) {
        seen.add('a pixel snapped');
        expect([selected, kindOfProbe(was)]).toEqual(['spot', 'pixel']);
        expect(apart(to, before.places[peakRead()])).toBeLessThanOrEqual(
          13.001,
        );
      } else if (!isBox(was)) {
        expect(is).toEqual(closeTo(to));
      } else if (gap(around(centreOf(inDp(from)), -2), inDp(was)) === 0) {
        seen.add('a box was moved');
        const {width, height} = sizeOf(was);
        expect({...sizeOf(is), ...centreOf(is)}).toEqual(
          closeTo({
            width,
            height,
            x: clamp(to.x, width / 2, 1 - width / 2),
            y: clamp(to.y, height / 2, 1 - height / 2),
          }),
        );
      }
      // A grip and its handles reach 22 dp in x and y.
      if (other) {
        expect(apart(from, was)).toBeLessThan(apart(from, other) + 33);
      }
    },
    dragOntoPeak: ({peak}) => {
      const [from, to] = [before.places.spot, before.places[peak]].map(inDp);
      stepsOf(user, seen).drag({
        at: {marker: 'spot', miss: [0, 0]},
        by: [to.left - from.left + 4, to.top - from.top],
      });
    },
    resize: ({corner, by}) => {
      const was = selectedProbe(before);
      if (isBox(was)) {
        seen.add('a box was resized');
        const [side, end] = corner;
        const handle = centreOf(handleOf(gripOf(inDp(was)), corner));
        const outwards = [side === 'left' ? -by : by, end === 'top' ? -by : by];
        user.drag(user.beside({x: 0, y: 0}, [handle.x, handle.y]), outwards);
        const to = user.beside({x: was[side], y: was[end]}, outwards);
        expect(now().points[before.selected]).toEqual(
          closeTo({
            ...was,
            [side]: clamp(to.x, 0, 1),
            [end]: clamp(to.y, 0, 1),
          }),
        );
      }
    },
  };
};

describeNeeding(['../shared'], 'on real files', () => {
  const anyFile = fc.constantFrom(...realFiles().map(([name]) => name));
  const anyStep = fc.oneof(
    stepOf('shutter', {file: anyFile}),
    stepOf('turn'),
    stepOf('spotKey'),
    {weight: 3, arbitrary: stepOf('referenceKey')},
    {
      weight: 3,
      arbitrary: stepOf('kindKey', {kind: fc.constantFrom(...PROBE_KINDS)}),
    },
    {weight: 5, arbitrary: stepOf('tap', {at: finger})},
    {weight: 3, arbitrary: stepOf('drag', {at: finger, by: offset(60)})},
    stepOf('dragOntoPeak', {peak: fc.constantFrom('min', 'max')}),
    stepOf('resize', {
      corner: fc.constantFrom(...CORNERS),
      by: fc.integer({min: 8, max: 40}),
    }),
  );

  test('the rules hold after any taps, drags, keys and shutters', () => {
    const seen = new Set();
    fc.assert(
      fc.property(
        anyFile,
        fc.constantFrom(200, 244, 336),
        fc.array(anyStep, {minLength: 10, maxLength: 30}),
        (file, width, steps) => {
          const user = aimAt(realFrame(file), {width});
          for (const step of steps) {
            stepsOf(user, seen)[step.name](step);
            const {points, places, readings, subject} =
              user.viewfinder.analysis;
            expect(selectedProbe(user.viewfinder.choices)).toBeDefined();
            for (const [name, {reads}] of Object.entries(points)) {
              if (isExtreme(reads) && readings[`${name}C`] !== null) {
                expect(celsiusAt(subject.grid, places[name])).toBe(
                  readings[`${name}C`],
                );
              }
            }
          }
        },
      ),
      {numRuns: 300},
    );
    expect(seen.size).toBe(11);
  });

  test('with no frame, a key leaves the point where it is', () => {
    const {viewfinder, tap, press} = aimAt(realFrame('c2-breaker-panel'));
    const {max} = viewfinder.analysis.places;
    tap(max);
    viewfinder.show(null);
    press('pixel', 'average', 'hottest', 'REF', 'SPOT', 'pixel');
    expect(viewfinder.choices.points.spot).toEqual(closeTo(max));
  });

  test('REF does not come back onto the part that SPOT has taken since', () => {
    const {viewfinder, tap, press, pixel} = aimAt(
      realFrame('c2-breaker-panel'),
    );
    press('hottest');
    tap(pixel({x: 51, y: 36}));
    press('REF');
    tap(pixel({x: 33, y: 35}));
    press('Shutter');
    tap(pixel({x: 33, y: 35}));
    press('REF');
    const {spotC, referenceC} = viewfinder.readings;
    expect(spotC).toBeCloseTo(17.3, 1);
    expect(referenceC).not.toBeCloseTo(17.3, 1);
  });
});
