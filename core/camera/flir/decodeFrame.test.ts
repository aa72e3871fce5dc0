import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import {base64} from '../../../hosts/node/base64';
import {CODE_COLD, CODE_OVERFLOW} from '../../thermal/grid';
import {
  FACTORY_RADIOMETRY,
  RADIOMETRY_QUANTITIES,
  radiometrySchema,
} from '../../thermal/radiometry';
import {decodeFrame} from './decodeFrame';
import {FakeNativeCamera, jpegOf} from './testing/fakeNativeCamera';

const roundTrip = async (radiometry, tamper = frame => frame) => {
  const request = {
    radiometry,
    quarterTurns: 0,
    withPhoto: true,
    photoLongSide: 640,
    withRadiometricJpeg: false,
  };
  return decodeFrame(
    base64,
    tamper(await new FakeNativeCamera().readFrame(request)),
    request,
  );
};

test('codes are read low byte first', async () => {
  const {grid} = await roundTrip(FACTORY_RADIOMETRY, frame => ({
    ...frame,
    width: 3,
    height: 1,
    grid: 'AABASf//',
  }));
  expect([...grid.codes]).toEqual([CODE_COLD, (20 + 273) * 64, CODE_OVERFLOW]);
});

test('any allowed radiometry comes back exactly, through the SDK’s floats', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record(
        mapValues(RADIOMETRY_QUANTITIES, ({min, max}) =>
          fc.oneof(
            fc.constantFrom(min, max),
            fc.double({min, max, noNaN: true}),
          ),
        ),
      ),
      async sent => expect((await roundTrip(sent)).radiometry).toEqual(sent),
    ),
  ));

test('a value that the SDK changed is the SDK’s, tidy and fit to store', async () => {
  const {radiometry} = await roundTrip(FACTORY_RADIOMETRY, frame => ({
    ...frame,
    radiometry: {
      ...frame.radiometry,
      emissivity: Math.fround(0.85),
      distanceM: 0,
    },
  }));
  expect(radiometry).toEqual({
    ...FACTORY_RADIOMETRY,
    emissivity: 0.85,
    distanceM: 0.2,
  });
  expect(radiometrySchema().isValidSync(radiometry)).toBe(true);
});

test('a JPEG may have bytes after its end, but may not lack its end', async () => {
  const withPhoto = bytes =>
    roundTrip(FACTORY_RADIOMETRY, frame => ({
      ...frame,
      photo: base64.encode(bytes),
    }));
  const padded = Uint8Array.of(...jpegOf(1), 0, 0, 0);
  expect((await withPhoto(padded)).photoJpeg).toEqual(padded);
  expect((await withPhoto(jpegOf(1).slice(0, -2))).photoJpeg).toBeNull();
});
