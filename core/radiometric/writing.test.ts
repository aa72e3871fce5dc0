import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {inflateSync} from 'node:zlib';
import fc from 'fast-check';
import pickBy from 'lodash-es/pickBy';
import {loadSkia} from '../../hosts/node/skia';
import {capturePath, describeNeeding} from '../../testing/needs';
import {grabOnce} from '../camera/testing/grabOnce';
import {ReplayCamera} from '../camera/replayCamera';
import {createScene} from '../camera/simulated/scene';
import {SimulatedCamera} from '../camera/simulated/simulatedCamera';
import {TINY_JPEG} from '../camera/testing/scene';
import {measure} from '../thermal/measure';
import {decodePixels} from '../thermal/testing/skia';
import {convertCounts, equationsFor} from './equations';
import {readRadiometricJpeg} from './radiometricJpeg';
import {anyRadiometry} from './testing/anyRadiometry';
import {
  buildFile,
  cameraInfo,
  exif,
  rawData,
  replayFile,
} from './testing/buildFile';

const CHOSEN_RADIOMETRY = {
  emissivity: 0.85,
  reflectedC: -12.5,
  distanceM: 5,
  airC: 25,
  humidityPct: 1.5,
};

let skia, simulated;
beforeAll(async () => {
  skia = await loadSkia();
  simulated = new SimulatedCamera(skia);
});

const replaying = bytes => new ReplayCamera(skia, [replayFile('a.jpg', bytes)]);
const fileOf = frame => frame.radiometricJpeg(() => TINY_JPEG);
const saved = async camera => fileOf(await grabOnce(camera, CHOSEN_RADIOMETRY));
const bytesOf = ({buffer}) => Buffer.from(buffer);

describe('a saved file', () => {
  test('is an ordinary JPEG of its preview', async () => {
    expect(decodePixels(skia, await saved(simulated)).rgba).toEqual(
      decodePixels(skia, TINY_JPEG).rgba,
    );
  });

  test("re-measures to its frame's readings, under any radiometry", () => {
    return fc.assert(
      fc.asyncProperty(anyRadiometry, async radiometry => {
        const frame = await grabOnce(simulated, radiometry);
        const stored = readRadiometricJpeg(skia, fileOf(frame));
        const grid = convertCounts(
          stored.counts,
          equationsFor(stored.calibration, stored.radiometry),
        );
        expect(bytesOf(grid.codes).equals(bytesOf(frame.grid.codes))).toBe(
          true,
        );
        expect(frame).toMatchObject(measure(grid));
      }),
      {numRuns: 15},
    );
  });

  test('keeps the radiometry of its frame when the camera has moved on', async () => {
    const frame = await grabOnce(simulated, CHOSEN_RADIOMETRY);
    simulated.setRadiometry({...CHOSEN_RADIOMETRY, emissivity: 0.3});
    expect(
      readRadiometricJpeg(skia, fileOf(frame)).radiometry.emissivity,
    ).toBeCloseTo(0.85);
  });

  test("keeps a turned source's constants and window, and is upright", async () => {
    const source = buildFile({
      records: [
        rawData({subtype: 1}),
        cameraInfo({floats: {0x34: 0.82, 0x60: 1.65}}),
      ],
      arrange: chunks => [exif(6), ...chunks],
    });
    expect(readRadiometricJpeg(skia, await saved(replaying(source)))).toEqual({
      ...readRadiometricJpeg(skia, source),
      radiometry: CHOSEN_RADIOMETRY,
    });
  });
});

const exiftool = (file, ...options) =>
  execFileSync('exiftool', [...options, '-'], {
    input: file,
    maxBuffer: Infinity,
  });
const tagsOf = file =>
  JSON.parse(exiftool(file, '-j', '-n', '-FLIR:all', '-*GPS*'))[0];

/** Exiftool hands over the PNG, whose rows are not filtered. */
const countsByExiftool = file => {
  const png = exiftool(file, '-b', '-RawThermalImage');
  const stride = png.readUInt32BE(16) * 2;
  const rows = inflateSync(png.subarray(41, 41 + png.readUInt32BE(33)));
  const isFilterByte = at => at % (stride + 1) === 0;
  expect(rows.some((byte, at) => isFilterByte(at) && byte !== 0)).toBe(false);
  return rows.filter((_, at) => !isFilterByte(at));
};

const expectExiftoolToRead = (file, {counts, model}) => {
  const tags = tagsOf(file);
  expect(tags).toMatchObject({
    Emissivity: expect.closeTo(CHOSEN_RADIOMETRY.emissivity, 4),
    ReflectedApparentTemperature: expect.closeTo(
      CHOSEN_RADIOMETRY.reflectedC,
      3,
    ),
    ObjectDistance: CHOSEN_RADIOMETRY.distanceM,
    AtmosphericTemperature: expect.closeTo(CHOSEN_RADIOMETRY.airC, 3),
    RelativeHumidity: expect.closeTo(CHOSEN_RADIOMETRY.humidityPct / 100, 5),
    RawThermalImageWidth: counts.width,
    RawThermalImageHeight: counts.height,
    CameraModel: model,
  });
  const written = tags.DateTimeOriginal.replace(
    /^(\d+):(\d+):(\d+) /,
    '$1-$2-$3T',
  );
  expect(Math.abs(Date.now() - Date.parse(written))).toBeLessThan(600_000);
  expect(countsByExiftool(file).equals(bytesOf(counts.values))).toBe(true);
  return tags;
};

describeNeeding(['exiftool'], 'exiftool', () => {
  test('reads the counts, radiometry and photo of a simulated capture', async () => {
    const frame = await grabOnce(new SimulatedCamera(skia), CHOSEN_RADIOMETRY);
    const file = fileOf(frame);
    expectExiftoolToRead(file, {...createScene(skia)(1), model: 'Simulated'});
    expect(exiftool(file, '-b', '-EmbeddedImage').equals(frame.photoJpeg)).toBe(
      true,
    );
  });

  test("finds no trace of the source's location", async () => {
    const gps = {type: 0x2b, subtype: 1, bytes: Buffer.alloc(200, 1)};
    const source = exiftool(
      buildFile({records: [rawData(), cameraInfo(), gps]}),
      '-GPSLatitude=48.1',
      '-o',
      '-',
    );
    const locationTags = file =>
      Object.keys(tagsOf(file)).filter(tag => tag.includes('GPS'));
    expect(locationTags(source)).toEqual(
      expect.arrayContaining(['GPSLatitude', 'GPSValid']),
    );
    expect(locationTags(await saved(replaying(source)))).toEqual([]);
  });
});

describeNeeding(
  ['exiftool', '../shared'],
  'exiftool, on a replayed capture,',
  () => {
    test.each(readdirSync(capturePath('')))(
      'reads the counts and constants of %s, and the new radiometry',
      async name => {
        const source = readFileSync(capturePath(name));
        const tags = expectExiftoolToRead(
          await saved(replaying(source)),
          readRadiometricJpeg(skia, source),
        );
        const kept = pickBy(tagsOf(source), (_, tag) =>
          /^(Planck|AtmosphericTrans|IRWindow|CameraSerial)/.test(tag),
        );
        expect(Object.keys(kept).length).toBeGreaterThanOrEqual(12);
        expect(tags).toMatchObject(kept);
      },
    );
  },
);
