import {strFromU8} from 'fflate';
import {TINY_JPEG} from '../camera/testing/scene';
import {render} from './testing/quickPainter';
import {outcomeOf, tinyFrame} from './testing/samples';
import {openSite, pathsOf, storedPaths} from './testing/site';

jest.mock('../thermal/skiaPainter', () => require('./testing/quickPainter'));

let site;
beforeEach(async () => {
  site = await openSite();
  render.mockClear();
});
afterEach(() => jest.useRealTimers());

const drawnStyle = async image =>
  JSON.parse(strFromU8(await site.host.files.read(image.thermalPngPath)));

test('readings, scale, radiometry and files all come from the frame', async () => {
  const radiometry = {
    emissivity: 0.85,
    reflectedC: -5,
    distanceM: 2,
    airC: 9,
    humidityPct: 0,
  };
  const frame = tinyFrame([150, 30, -3], {
    radiometry,
    photoJpeg: Uint8Array.of(1, 2),
    radiometricJpeg: () => Uint8Array.of(3),
    lastNucAt: '2027-01-06T10:00:00+01:00',
  });
  const image = await site.capture({frame, palette: 'lava'});
  expect(await site.workspace.listImages(site.id)).toEqual([image]);
  expect(image).toMatchObject({
    ...radiometry,
    ...{minC: -3, maxC: null, avgC: 59, spotC: 30, outOfRange: true},
    ...{scaleMode: 'auto', scaleLowC: -3, scaleHighC: 120},
    ...{maxX: 0.5 / 3, minX: 2.5 / 3, gridWidth: 3, gridHeight: 1},
    ...{cameraSerial: '0042', nucAtCapture: frame.lastNucAt, number: 1},
  });
  expect(await drawnStyle(image)).toEqual({
    mode: 'thermal',
    palette: 'lava',
    scale: {lowC: -3, highC: 120},
  });
  const {files} = site.host;
  expect([...(await files.read(image.radiometricPath))]).toEqual([3]);
  expect([...(await files.read(image.visualJpgPath))]).toEqual([1, 2]);
});

test.each([
  ['thermal', 'thermal'],
  ['msx', 'msx'],
  ['visual', 'thermal'],
])('%s mode saves three files, with the %s PNG', async (mode, drawn) => {
  const image = await site.capture({mode});
  expect(image.mode).toBe(mode);
  expect((await drawnStyle(image)).mode).toBe(drawn);
  expect(storedPaths(site.host.files)).toHaveLength(3);
});

test('a frame with no photo is a thermal image of two files', async () => {
  const image = await site.capture({frame: tinyFrame(), mode: 'msx'});
  expect(image).toMatchObject({mode: 'thermal', visualJpgPath: null});
  expect(storedPaths(site.host.files)).toEqual(pathsOf(image));
  expect(await site.host.files.read(image.radiometricPath)).toEqual(TINY_JPEG);
});

test('a FIX scale is stored and drawn as it was set', async () => {
  const image = await site.capture({scale: {mode: 'fix', lowC: 20, highC: 40}});
  expect(image).toMatchObject({
    scaleMode: 'fix',
    scaleLowC: 20,
    scaleHighC: 40,
  });
  expect((await drawnStyle(image)).scale).toEqual({lowC: 20, highC: 40});
});

test('the time is that of the shutter, with its UTC offset', async () => {
  const shutter = Date.UTC(2027, 0, 6, 23, 30, 5, 120);
  jest.useFakeTimers({now: shutter});
  const pending = site.capture();
  jest.setSystemTime(shutter + 5000);
  const {capturedAt} = await pending;
  expect(capturedAt).toMatch(/[+-]\d\d:\d\d$/);
  expect(Date.parse(capturedAt)).toBe(shutter);
});

test.each([
  [{lat: 48.1, lon: 11.5, accuracyM: 2000}, [48.1, 11.5, 2000]],
  [{lat: 0, lon: 0, accuracyM: null}, [0, 0, null]],
  [{lat: 48.1, lon: 11.5, accuracyM: -1}, [48.1, 11.5, null]],
  [{lat: 48.1, lon: 11.5, accuracyM: NaN}, [48.1, 11.5, null]],
  [{lat: NaN, lon: 11.5, accuracyM: 5}, [null, null, null]],
  [null, [null, null, null]],
])('the fix %j never blocks a capture', async (fix, stored) => {
  await site.capture({fix});
  const [image] = await site.workspace.listImages(site.id);
  expect([image.lat, image.lon, image.gpsAccuracyM]).toEqual(stored);
});

test.each([
  [
    'a FIX scale that runs backwards',
    {scale: {mode: 'fix', lowC: 40, highC: 20}},
  ],
  ['a FIX scale out of range', {scale: {mode: 'fix', lowC: 0, highC: 121}}],
  [
    'NaN in the radiometry',
    {
      frame: tinyFrame(undefined, {
        radiometry: {...tinyFrame().radiometry, airC: NaN},
      }),
    },
  ],
  ['NaN in the spot', {points: {spot: {x: NaN, y: 0}}}],
  ['an unknown palette', {palette: 'sepia'}],
])('%s is refused before anything is written', async (_, request) => {
  expect(await outcomeOf(site.capture(request))).toBe('invalid_input');
  expect(storedPaths(site.host.files)).toEqual([]);
});

test('a double tap on the fifth slot draws and stores one image', async () => {
  const taps = Array.from({length: 6}, () => outcomeOf(site.capture()));
  expect(await Promise.all(taps)).toEqual([
    ...Array(5).fill('done'),
    'image_limit',
  ]);
  expect(render).toHaveBeenCalledTimes(5);
  expect(storedPaths(site.host.files)).toHaveLength(15);
});

test('pro lifts the limits on images and temperature', async () => {
  const pro = await openSite({}, 'pro');
  const frame = tinyFrame([0, 150, 10]);
  const images = await Promise.all(
    Array.from({length: 6}, () => pro.capture({frame})),
  );
  expect(images[5]).toMatchObject({number: 6, maxC: 150});
});

test('a project archived while the files are written keeps none of them', async () => {
  const {files} = site.host;
  const create = files.create.bind(files);
  files.create = async path => {
    await site.workspace.setProjectStatus(site.id, 'archived');
    return create(path);
  };
  expect(await outcomeOf(site.capture())).toBe('project_archived');
  expect(storedPaths(files)).toEqual([]);
});

test('the picture is disposed of even if the camera fails to encode', async () => {
  const radiometricJpeg = () => {
    throw new Error('no encoder');
  };
  const frame = tinyFrame(undefined, {radiometricJpeg});
  expect(await outcomeOf(site.capture({frame}))).toBe('no encoder');
  expect(render.mock.results[0].value.dispose).toHaveBeenCalledTimes(1);
});

test('closing waits for a capture that is under way', async () => {
  const ended = [];
  await Promise.all([
    site.capture().then(() => ended.push('capture')),
    site.workspace.close().then(() => ended.push('close')),
  ]);
  expect(ended).toEqual(['capture', 'close']);
});
