import {readFileSync} from 'node:fs';
import clamp from 'lodash-es/clamp';
import times from 'lodash-es/times';
import {grabFile} from '../../hosts/node/grabFile';
import {describeNeeding, realFile, realFiles} from '../../testing/needs';
import {measured} from '../camera/camera';
import {EDITIONS, LIMITS} from '../model/edition';
import {readThermalData} from '../radiometric/radiometricJpeg';
import {FIRST_CHOICES} from '../thermal/choices';
import {toCelsius, toCode} from '../thermal/grid';
import {PALETTE_NAMES} from '../thermal/palettes';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {autoEnds} from '../thermal/scale';
import {endsOf} from '../thermal/stops';
import {fractionOn, paletteReader} from '../thermal/testing/colours';
import {decodePixels} from '../thermal/testing/skia';
import {createAnalyser} from './analyse';
import {tinyFrame} from './testing/samples';
import {openSite} from './testing/site';

const analyse = (source, edition = 'demo', change = {}) =>
  createAnalyser(null, LIMITS[edition].range)(source, {
    ...FIRST_CHOICES,
    ...change,
  });

describeNeeding(['../shared'], 'AUTO on real files', () => {
  describe.each(realFiles())('%s', (_, path) => {
    let exposure;
    beforeAll(() => {
      exposure = {
        ...readThermalData(new Uint8Array(readFileSync(path))),
        photoJpeg: null,
      };
    });

    test.each(EDITIONS)(
      'spreads the bulk, and lets the hottest stand out, in %s',
      edition => {
        const {lowC, highC} = LIMITS[edition].range;
        for (const radiometry of [FACTORY_RADIOMETRY, exposure.radiometry]) {
          const {frame, style} = analyse(exposure, edition, {radiometry});
          const ends = endsOf(style.stopsC);
          expect(ends).toEqual(autoEnds(frame, {lowC, highC}));
          const span = ends.highC - ends.lowC;
          if (span <= 3) {
            expect(style.stopsC).toHaveLength(2);
            continue;
          }
          const sorted = Float32Array.from(frame.grid.codes, toCelsius)
            .filter(c => c >= lowC && c <= highC)
            .sort();
          const at = fraction =>
            sorted[Math.floor(fraction * (sorted.length - 1))];
          const spread = (from, to) =>
            fractionOn(style.stopsC, at(to)) -
            fractionOn(style.stopsC, at(from));
          expect(spread(0.1, 0.9)).toBeGreaterThanOrEqual(1 / 3);
          expect(spread(0.98, 1)).toBeGreaterThanOrEqual(
            (at(1) - at(0.98)) / span / 4,
          );
        }
      },
    );
  });

  describe.each([
    'zenmuse-xtr-conveyor',
    'edge-pro-beech',
    'infracam-hot-neutral-wire',
  ])('the PNG of %s', name => {
    let site, frame;
    beforeAll(async () => {
      site = await openSite();
      frame = await grabFile(
        site.host.skia,
        {name, path: realFile(name)},
        FACTORY_RADIOMETRY,
      );
    });

    test.each(PALETTE_NAMES)(
      'gives the grid’s temperatures through the stored stops, in %s',
      async palette => {
        const {thermalPngPath, scaleStopsC} = await site.capture({
          frame,
          palette,
        });
        const png = decodePixels(
          site.host.skia,
          await site.host.files.read(thermalPngPath),
        );
        const read = paletteReader(palette);
        const {width, height} = frame.grid;
        const celsiusOf = (x, y) =>
          clamp(
            toCelsius(
              frame.grid.codes[
                clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)
              ],
            ),
            -99,
            999,
          );
        let worst = 0;
        for (let i = 0; i < png.width * png.height; i += 97) {
          const [x, y] = [i % png.width, Math.floor(i / png.width)];
          // A pixel of an enlarged picture lies between four of the grid.
          const around = [Math.floor, Math.ceil].flatMap(across =>
            [Math.floor, Math.ceil].map(down =>
              fractionOn(
                scaleStopsC,
                celsiusOf(
                  across(((x + 0.5) * width) / png.width - 0.5),
                  down(((y + 0.5) * height) / png.height - 0.5),
                ),
              ),
            ),
          );
          const found = read(png.at(x, y));
          worst = Math.max(
            worst,
            found - Math.max(...around),
            Math.min(...around) - found,
          );
        }
        expect(scaleStopsC).toHaveLength(17);
        expect(worst).toBeLessThan(1 / 255);
      },
    );
  });
});

/** 160 × 120, with a sensor's noise of ±0.1 °C that differs from frame to frame. */
const noisyFrames = (count, celsiusAt) => {
  let state = 1;
  const noise = () =>
    ((state = (state * 48271) % 0x7fffffff) / 0x7fffffff - 0.5) * 0.2;
  return times(count, () => {
    const codes = new Uint16Array(160 * 120).map((_, i) =>
      toCode(celsiusAt(i % 160, Math.floor(i / 160)) + noise()),
    );
    return measured({...tinyFrame(), grid: {width: 160, height: 120, codes}});
  });
};

test.each([4, 10, 40, 100])(
  'an even wall with a spot %d °C warmer does not turn into noise',
  rise => {
    const [frame] = noisyFrames(1, (x, y) => (x < 4 && y < 4 ? 20 + rise : 20));
    const {stopsC} = analyse(frame).style;
    expect(fractionOn(stopsC, 20.1) - fractionOn(stopsC, 19.9)).toBeLessThan(
      0.2 / 3 + 1e-9,
    );
  },
);

test('the colours of a still scene do not pump', () => {
  const frames = noisyFrames(30, (x, y) =>
    y < 30 ? -10 : 18 + x / 40 + (x > 150 && y > 110 ? 30 : 0),
  );
  const scales = frames.map(frame => analyse(frame).style.stopsC);
  for (const celsius of [-10, 18, 19, 20, 21, 22, 52]) {
    const places = scales.map(stopsC => fractionOn(stopsC, celsius));
    expect(Math.max(...places) - Math.min(...places)).toBeLessThan(0.015);
  }
});
