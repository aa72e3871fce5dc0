import fc from 'fast-check';
import {describeNeeding, realFiles} from '../../testing/needs';
import {TINY_JPEG} from '../camera/testing/scene';
import {EDITIONS} from '../model/edition';
import {deltaOf} from '../thermal/delta';
import {toCode} from '../thermal/grid';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {nearestFigure, READING_NAMES} from '../thermal/readings';
import {imitateSdk} from './testing/sdkStreams';
import {openSite} from './testing/site';

const RUNS = 100;
/** The kept grid's rounding, as a tenth of the emissivity magnifies it. */
const EXACT_C = 0.15;
/** The imitated noise of 0.1 °C, which is more on cold pixels. */
const ESTIMATE_C = 0.5;

const between = (min, max) => fc.integer({min, max});
const hundredths = (min, max) => between(min, max).map(n => n / 100);
const emissivity = fc.oneof(
  fc.constantFrom(0.1, 0.3, 0.95),
  hundredths(1, 100),
);
const radiometry = fc.record(
  {
    emissivity,
    reflectedC: between(-50, 60),
    distanceM: between(1, 100),
    airC: between(-20, 45),
    humidityPct: between(0, 100),
  },
  {requiredKeys: ['emissivity']},
);
const anyRadiometry = fc
  .oneof(fc.record({emissivity}), radiometry)
  .map(values => ({...FACTORY_RADIOMETRY, ...values}));
const FAR_TOO_LOW = {...FACTORY_RADIOMETRY, emissivity: 0.12};
const probe = fc
  .tuple(
    hundredths(0, 80),
    hundredths(0, 80),
    fc.constantFrom(null, 'hottest', 'coldest', 'average'),
  )
  .map(([x, y, reads]) =>
    reads ? {reads, left: x, top: y, right: x + 0.2, bottom: y + 0.2} : {x, y},
  );

/** Each figure as the temperatures that it allows. */
const claimsOf = image => {
  const claim = (celsius, isBelow, isAbove, isMarked) => ({
    from: isBelow ? -Infinity : celsius,
    to: isAbove ? Infinity : celsius,
    isMarked,
  });
  const delta = deltaOf(image);
  return {
    ...Object.fromEntries(
      READING_NAMES.map(name => {
        const state = image.rangeStates[name];
        return [
          name,
          claim(
            nearestFigure(image, name),
            state === 'below',
            state === 'above',
            image.approximate[name],
          ),
        ];
      }),
    ),
    delta: delta
      ? claim(
          delta.celsius,
          delta.bound === '<',
          delta.bound === '>',
          delta.approximate,
        )
      : claim(0, true, true, false),
  };
};

const isNearlyBlank = ({grid: {codes}, minC, maxC}) =>
  codes.filter(code => code > toCode(minC) && code < toCode(maxC)).length <
  codes.length / 100;

const gapBetween = (a, b) => Math.max(a.from - b.to, b.from - a.to, 0);

describeNeeding(['../shared'], 'over real files, flaws and radiometry', () =>
  test('an adjusted image has no figure or bound that a fresh capture contradicts', async () => {
    const seen = {exact: 0, uncovered: 0};
    const anyCase = fc.record({
      file: fc.constantFrom(...realFiles()),
      edition: fc.constantFrom('demo', ...EDITIONS),
      flaws: fc.subarray(['noise', 'mirror', 'turn']),
      displacement: fc.constantFrom(null, null, 'size', 'shift'),
      limits: fc.tuple(
        fc.constantFrom(null, 'clamp', 'underflow'),
        fc.constantFrom(null, 'clampTop', 'overflow'),
      ),
      damage: fc.constantFrom(...Array(8).fill(null), 'encoding', 'container'),
      from: fc.oneof(anyRadiometry, fc.constant(FAR_TOO_LOW)),
      to: anyRadiometry,
      points: fc.record({spot: probe, reference: probe}),
    });
    const check = async ({
      file: [, path],
      edition,
      flaws,
      displacement,
      limits,
      damage,
      from,
      to,
      points,
    }) => {
      const site = await openSite({}, edition);
      site.workspace.painter.renderPng = async () => TINY_JPEG;
      const limited = imitateSdk(
        path,
        displacement,
        ...flaws,
        ...limits,
        damage,
      );
      const unlimited = imitateSdk(path, displacement, ...flaws);
      const capture = ({grab}, values) =>
        site.capture({frame: grab(values), points});
      const image = await capture(limited, from);

      const adjusted = await site
        .adjust(image.id, {radiometry: to})
        .catch(error => {
          expect(error.message).toContain('cannot give them');
          expect(Boolean(damage) || isNearlyBlank(limited.grab(from))).toBe(
            true,
          );
        });
      if (!adjusted) {
        return;
      }
      // What a camera with limits shows beyond them is no temperature, so either may agree.
      const fresh = [
        await capture(limited, to),
        await capture(unlimited, to),
      ].map(claimsOf);
      const wrong = Object.entries(claimsOf(adjusted)).filter(
        ([name, claim]) => {
          const gap = Math.min(
            ...fresh.map(each => gapBetween(claim, each[name])),
          );
          if (!claim.isMarked) {
            seen.exact++;
            return gap > EXACT_C;
          }
          // A ≈ figure of one pixel must still be close, where file and stream line up.
          const isEstimate =
            edition === 'demo' &&
            !displacement &&
            !damage &&
            to.emissivity >= 0.5 &&
            ['min', 'max', 'spot', 'reference'].includes(name) &&
            points[name]?.reads !== 'average';
          seen.uncovered += Number(
            isEstimate &&
              image[`${name}C`] === null &&
              adjusted[`${name}C`] !== null,
          );
          return isEstimate && gap > ESTIMATE_C;
        },
      );
      expect(wrong).toEqual([]);
    };

    await fc.assert(fc.asyncProperty(fc.noBias(anyCase), check), {
      numRuns: RUNS,
      endOnFailure: true,
    });
    expect(seen.exact).toBeGreaterThan(RUNS * 2);
    expect(seen.uncovered).toBeGreaterThan(2);
  }, 300_000),
);
