import fc from 'fast-check';
import clamp from 'lodash-es/clamp';
import inRange from 'lodash-es/inRange';
import {createSteadyLabels, placeLabels} from './labels';
import {OVERHANG} from './markers';

const PICTURE = {width: 225, height: 300};
const LABEL = {width: 64, height: 34};
const SIZES = {spot: LABEL, reference: LABEL};
const at = (x, y) => ({x: x / PICTURE.width, y: y / PICTURE.height});
const inPixels = ({x, y}) => ({x: x * PICTURE.width, y: y * PICTURE.height});
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const marksAt = places => ({
  places,
  points: {spot: places.spot, reference: places.reference},
});

const fraction = fc.integer({min: 0, max: 100}).map(value => value / 100);
const place = fc.record({x: fraction, y: fraction});
const anyPlaces = fc.record({
  min: place,
  max: place,
  spot: place,
  reference: place,
});

test('a label stays on the picture, hides no marked pixel, and is nearly always nearest to its own', () => {
  let shown = 0;
  let misleading = 0;
  const numRuns = 500;
  fc.assert(
    fc.property(anyPlaces, places => {
      const corners = placeLabels(marksAt(places), SIZES, PICTURE);
      for (const [name, corner] of Object.entries(corners)) {
        shown += 1;
        expect(corner).toEqual({
          x: clamp(corner.x, -OVERHANG, PICTURE.width - LABEL.width + OVERHANG),
          y: clamp(corner.y, 0, PICTURE.height - LABEL.height),
        });
        const middle = {
          x: corner.x + LABEL.width / 2,
          y: corner.y + LABEL.height / 2,
        };
        const own = inPixels(places[name]);
        for (const other of Object.values(places).map(inPixels)) {
          expect(
            inRange(other.x - corner.x, LABEL.width) &&
              inRange(other.y - corner.y, LABEL.height),
          ).toBe(false);
          // Two markers that lie on each other cannot be told apart by distance.
          if (
            distance(own, other) > 8 &&
            distance(middle, own) > distance(middle, other)
          ) {
            misleading += 1;
          }
        }
      }
    }),
    {numRuns},
  );
  expect(shown).toBeGreaterThan(0.99 * 2 * numRuns);
  expect(misleading).toBeLessThan(0.05 * shown);
});

test('two points on neighbouring wires both have a label', () => {
  for (let x = 15; x < 190; x += 5) {
    const places = {
      max: at(x, 200),
      spot: at(x, 200),
      reference: at(x + 21, 200),
    };
    expect(
      Object.keys(placeLabels(marksAt(places), SIZES, PICTURE)),
    ).toHaveLength(2);
  }
});

test('so has REF beside SPOT’s box, at the picture’s edge', () => {
  const spot = {
    reads: 'hottest',
    left: 147 / 225,
    right: 191 / 225,
    top: 128 / 300,
    bottom: 172 / 300,
  };
  const places = {spot: at(165, 150), reference: at(214, 150)};
  const marks = {places, points: {spot, reference: places.reference}};
  expect(Object.keys(placeLabels(marks, SIZES, PICTURE))).toHaveLength(2);
});

test('a live label ignores an extreme that hops about, and follows its point', () => {
  const steadyLabels = createSteadyLabels();
  const cornersFor = marks => steadyLabels(marks, SIZES, PICTURE);
  const {places, points} = marksAt({
    max: at(5, 5),
    spot: at(110, 150),
    reference: at(110, 250),
  });
  const first = cornersFor({places, points});
  for (const min of fc.sample(place, 300)) {
    expect(cornersFor({places: {...places, min}, points})).toEqual(first);
  }
  const moved = cornersFor(marksAt({...places, spot: at(110, 100)}));
  expect(moved.spot.y).toBeCloseTo(first.spot.y - 50);
});
