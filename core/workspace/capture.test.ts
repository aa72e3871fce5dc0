import isEqual from 'lodash-es/isEqual';
import {countingSkia} from '../thermal/testing/skia';
import {outcomeOf, tinyFrame} from './testing/samples';
import {openSite, pathsOf, storedPaths} from './testing/site';

let site;
let render;
beforeEach(async () => {
  site = await openSite();
  render = jest.spyOn(site.workspace.painter, 'renderPng');
});
afterEach(() => jest.useRealTimers());

const drawnStyle = () => render.mock.lastCall[1];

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
  expect(await site.images()).toEqual([image]);
  expect(image).toMatchObject({
    ...radiometry,
    ...{minC: -3, maxC: null, avgC: 59, spotC: 30, outOfRange: true},
    ...{scaleMode: 'auto', scaleLowC: -3, scaleHighC: 120},
    ...{maxX: 0.5 / 3, minX: 2.5 / 3, gridWidth: 3, gridHeight: 1},
    ...{cameraSerial: '0042', nucAtCapture: frame.lastNucAt, number: 1},
  });
  expect(drawnStyle()).toEqual({
    mode: 'thermal',
    palette: 'lava',
    stopsC: image.scaleStopsC,
  });
  const {files} = site.host;
  expect([...(await files.read(image.radiometricPath))]).toEqual([3]);
  expect([...(await files.read(image.visualJpgPath))]).toEqual([1, 2]);
});

test.each([
  ['msx', false],
  ['visual', true],
])(
  '%s mode saves three files; its PNG is the plain thermal one: %s',
  async (mode, isPlain) => {
    const [plain, image] = [await site.capture(), await site.capture({mode})];
    const [plainPng, png] = [plain, image].map(each =>
      site.host.files.contents.get(each.thermalPngPath),
    );
    expect(image.mode).toBe(mode);
    expect(isEqual(png, plainPng)).toBe(isPlain);
    expect(storedPaths(site.host.files)).toHaveLength(6);
  },
);

test('a frame with no photo is a thermal image of two files', async () => {
  const image = await site.capture({frame: tinyFrame(), mode: 'msx'});
  expect(image).toMatchObject({mode: 'thermal', visualJpgPath: null});
  expect(storedPaths(site.host.files)).toEqual(pathsOf(image));
});

test('a FIX scale is stored and drawn as it was set', async () => {
  const image = await site.capture({scale: {mode: 'fix', lowC: 20, highC: 40}});
  expect(image).toMatchObject({
    scaleMode: 'fix',
    scaleLowC: 20,
    scaleHighC: 40,
  });
  expect(drawnStyle().stopsC).toEqual([20, 40]);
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
  const [image] = await site.images();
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
    await site.workspace.projects.setStatus(site.id, 'archived');
    return create(path);
  };
  expect(await outcomeOf(site.capture())).toBe('project_archived');
  expect(storedPaths(files)).toEqual([]);
});

test('nothing of Skia’s is left even if the camera fails to encode', async () => {
  const radiometricJpeg = () => {
    throw new Error('no encoder');
  };
  const frame = tinyFrame(undefined, {radiometricJpeg});
  const {skia, live} = countingSkia(site.host.skia);
  const counted = await openSite({skia});
  const before = live();
  expect(await outcomeOf(counted.capture({frame}))).toBe('no encoder');
  expect(live()).toBe(before);
});

test('closing waits for a capture that is under way', async () => {
  const ended = [];
  await Promise.all([
    site.capture().then(() => ended.push('capture')),
    site.workspace.close().then(() => ended.push('close')),
  ]);
  expect(ended).toEqual(['capture', 'close']);
});
