import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {loadSkia} from '../../hosts/node/skia';
import {capturePath, describeNeeding, SHARED} from '../../testing/needs';
import {grabOnce} from '../camera/testing/grabOnce';
import {ReplayCamera} from '../camera/replayCamera';
import {CODE_COLD, toCelsius} from '../thermal/grid';
import {formatReading, READING_NAMES} from '../thermal/readings';
import {demoReadingsOf} from '../workspace/testing/samples';
import {decodePixels} from '../thermal/testing/skia';
import {convertCounts, equationsFor} from './equations';
import {readRadiometricJpeg, readThermalData} from './radiometricJpeg';
import {replayFile} from './testing/buildFile';

const TOLERANCE_C = 0.02;
/** FLIR Tools writes about this for anything colder. */
const CLAMP_C = -40;

describeNeeding(['../shared'], 'real captures', () => {
  const reference = (...parts) => path.join(SHARED, 'reference', ...parts);
  const {about, files} = JSON.parse(
    readFileSync(reference('expected.json'), 'utf8'),
  );
  const bytesOf = name => readFileSync(capturePath(name));

  let skia;
  beforeAll(async () => {
    skia = await loadSkia();
  });

  /** Under the file's own radiometry unless another is given. */
  const replay = (
    name,
    radiometry = readRadiometricJpeg(skia, bytesOf(name)).radiometry,
  ) =>
    grabOnce(
      new ReplayCamera(skia, [replayFile(name, bytesOf(name))]),
      radiometry,
    );

  const expectNear = (actual, expected) =>
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(TOLERANCE_C);

  test('are all there', () => {
    expect(Object.keys(files)).toHaveLength(14);
  });

  describe.each(Object.entries(files))('%s', (name, expected) => {
    test.each([
      ['stored', undefined],
      ['override', about.override],
    ])('is right under the %s radiometry', async (set, radiometry) => {
      const {minC, maxC, meanC, undefinedPixels, pixels} = expected[set];
      const frame = await replay(name, radiometry);
      const {width, height, codes} = frame.grid;
      const solved = codes.filter(code => code !== CODE_COLD);
      expect(expected.thermal).toMatchObject({width, height});
      expect(codes.length - solved.length).toBe(undefinedPixels);
      expectNear(
        undefinedPixels ? toCelsius(solved.sort()[0]) : frame.minC,
        minC,
      );
      expectNear(frame.maxC, maxC);
      expectNear(frame.avgC, meanC);
      for (const {x, y, c} of pixels) {
        const code = codes[y * width + x];
        expect(code === CODE_COLD).toBe(c === null);
        if (c !== null) {
          expectNear(toCelsius(code), c);
        }
      }
    });

    test('has its model, and its photo in the shape of its grid', () => {
      const {model, counts, photoJpeg} = readRadiometricJpeg(
        skia,
        bytesOf(name),
      );
      expect(model).toBe(expected.cameraModel);
      expect(photoJpeg !== null).toBe(expected.hasVisual);
      if (photoJpeg) {
        const {width, height} = decodePixels(skia, photoJpeg);
        expect(width / height).toBeCloseTo(counts.width / counts.height, 2);
      }
    });
  });

  test.each(readdirSync(reference('flir-tools')))(
    'agree with FLIR Tools on every pixel of %s',
    async file => {
      const {grid} = await replay(file.replace('.tsv.gz', '.jpg'));
      const exported = gunzipSync(readFileSync(reference('flir-tools', file)))
        .toString()
        .trim()
        .split(/\s+/)
        .map(Number);
      const errors = exported.map((celsius, i) =>
        celsius < CLAMP_C ? 0 : Math.abs(toCelsius(grid.codes[i]) - celsius),
      );
      expect(exported).toHaveLength(grid.codes.length);
      expect(errors.filter(error => !(error <= TOLERANCE_C))).toEqual([]);
    },
  );

  test.each([
    ['beech', 35, 348, 36.9],
    ['beech', 340, 146, 10.0],
    ['maple', 240, 320, 18.9],
  ])(
    "agree with FLIR's app on the Edge Pro's %s at %i, %i",
    (name, x, y, shownC) => {
      const {counts, calibration, radiometry} = readThermalData(
        readFileSync(path.join(SHARED, `edge/edge-pro-${name}.jpg`)),
      );
      const {width, codes} = convertCounts(
        counts,
        equationsFor(calibration, radiometry),
      );
      const celsius = toCelsius(codes[y * width + x]);
      expect(Math.abs(celsius - shownC)).toBeLessThanOrEqual(0.06);
    },
  );

  test.each([
    ['b60-tower-facade.jpg', 'a cold sky', {min: '<−20', max: '2.1'}],
    ['t420-steam-valves.jpg', 'a hot target', {min: '36.4', max: '>120'}],
  ])('show %s, with %s, as out of range at one end', async (name, _, texts) => {
    const readings = demoReadingsOf(await replay(name, about.override));
    const shown = Object.fromEntries(
      READING_NAMES.map(reading => [
        reading,
        formatReading(readings, reading, 'C'),
      ]),
    );
    expect(shown).toMatchObject(texts);
  });
});
