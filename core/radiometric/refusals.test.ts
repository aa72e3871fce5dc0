import fc from 'fast-check';
import {loadSkia} from '../../hosts/node/skia';
import {ScriptedCamera} from '../camera/testing/scriptedCamera';
import {grabOnce} from '../camera/testing/grabOnce';
import {TINY_JPEG} from '../camera/testing/scene';
import {countingSkia} from '../thermal/testing/skia';
import {readRadiometricJpeg} from './radiometricJpeg';
import {Refusal} from './refusal';
import {
  alignment,
  buildFile,
  cameraInfo,
  exif,
  photo,
  png,
  rawData,
} from './testing/buildFile';

let skia, live;
beforeAll(async () => {
  ({skia, live} = countingSkia(await loadSkia()));
});

/** The thermogram, or the refusal's message. Any other error fails the test. */
const outcomeOf = file => {
  try {
    return readRadiometricJpeg(skia, file);
  } catch (error) {
    if (error instanceof Refusal) {
      return error.message;
    }
    throw error;
  }
};

const of = (...records) => buildFile({records});
const withRaw = variant => of(rawData(variant), cameraInfo());
const withPng = body => withRaw({subtype: 3, body});
const withPhoto = encoded => of(rawData(), cameraInfo(), photo(encoded));

// prettier-ignore
test.each([
  ['a re-saved JPEG', () => TINY_JPEG, /^No temperature data: it is a plain JPEG/],
  ['an empty file', () => new Uint8Array(0), /^No temperature data: it is empty/],
  ['a PNG', () => png(1, 1, Buffer.alloc(3)), /^No temperature data: it is not a JPEG/],
  ['a file without counts', () => of(cameraInfo()), /^No temperature data.*thermal picture/],
  ['a file without constants', () => of(rawData()), /^No temperature data.*calibration/],
  ['a file over 32 MB', () => new Uint8Array(32 * 2 ** 20 + 1), /over 32 MB/],
  ['a gap in the chunks', () => buildFile({arrange: ([a, , c]) => [a, c]}), /part of its temperature data is missing/],
  ['a lost last chunk', () => buildFile({arrange: ([a, b]) => [a, b]}), /part of its temperature data is missing/],
  ['a doubled chunk', () => buildFile({arrange: ([a, , c]) => [a, a, c]}), /part of its temperature data is missing/],
  ['JPEG-LS', () => withRaw({subtype: 4, body: Buffer.of(0xff, 0xd8, 0xff, 0xf7)}), /JPEG-LS/],
  ['an unknown encoding', () => withRaw({subtype: 9}), /unknown encoding \(subtype 9\)/],
  ['too few counts', () => withRaw({height: 3}), /temperature data is cut short/],
  ['no pixels', () => withRaw({width: 0}), /no pixels/],
  ['over 4 million pixels', () => withRaw({width: 2001, height: 2000}), /2001 × 2000 is over 4 million pixels/],
  ['a PNG larger than its record says', () => withPng(png(60_000, 60_000, Buffer.alloc(9))), /two different sizes/],
  ['a PNG that inflates past its size', () => withPng(png(3, 2, Buffer.alloc(60e6))), /PNG in it is broken/],
  ['a PNG with too few rows', () => withPng(png(3, 2, Buffer.alloc(7))), /PNG in it is broken/],
  ['a PNG with an unknown filter', () => withPng(png(3, 2, Buffer.alloc(14, 5))), /PNG in it is broken/],
  ['an 8-bit PNG', () => withPng(png(3, 2, Buffer.alloc(8), 8)), /kind of PNG/],
  ['a wrong checksum', () => of({...rawData(), crc: 1}, cameraInfo()), /checksum/],
  ['a constant that is no number', () => of(rawData(), cameraInfo({floats: {0x70: NaN}})), /calibration makes no sense/],
  ['a constant of zero', () => of(rawData(), cameraInfo({floats: {0x30c: 0}})), /calibration makes no sense/],
  ['an absurd photo', () => withPhoto(png(30_000, 30_000, Buffer.alloc(9))), /photo of 30000 × 30000/],
  ['a broken photo', () => withPhoto(png(4, 4, Buffer.alloc(9), 3)), /photo cannot be decoded/],
])('%s is refused with its cause', (_, make, cause) => {
  expect(outcomeOf(make())).toMatch(cause);
});

test('a file cut anywhere is refused as cut short', () => {
  const file = withPhoto(TINY_JPEG);
  const outcomes = new Set();
  for (let length = 2; length < file.length; length++) {
    outcomes.add(outcomeOf(file.subarray(0, length)));
  }
  expect([...outcomes]).toEqual(['The file is cut short.']);
});

describe('seeded damage', () => {
  const damage = file =>
    fc
      .array(fc.tuple(fc.noBias(fc.nat(file.length - 1)), fc.nat(255)), {
        minLength: 1,
        maxLength: 6,
      })
      .map(changes => {
        const copy = Uint8Array.from(file);
        changes.forEach(([at, byte]) => (copy[at] = byte));
        return copy;
      });

  test.each([2, 3])('to subtype %i gives a refusal or a reading', subtype => {
    const file = buildFile({
      records: [
        rawData({subtype}),
        cameraInfo(),
        photo(TINY_JPEG),
        alignment(1.2, 1, 1),
      ],
      arrange: chunks => [exif(6), ...chunks],
    });
    const kinds = new Set();
    fc.assert(
      fc.property(damage(file), copy => {
        const outcome = outcomeOf(copy);
        kinds.add(typeof outcome);
        if (typeof outcome !== 'string') {
          const {width, height, values} = outcome.counts;
          expect(values).toHaveLength(width * height);
        }
      }),
      {numRuns: 1500},
    );
    expect(kinds).toEqual(new Set(['string', 'object']));
    expect(live()).toBe(0);
  });

  test('to a file of ours never changes a count or a constant unnoticed', async () => {
    const frame = await grabOnce(new ScriptedCamera({scene: {spotC: 80}}));
    const file = frame.radiometricJpeg(() => TINY_JPEG);
    const {counts, calibration, radiometry} = outcomeOf(file);
    fc.assert(
      fc.property(damage(file), copy => {
        const outcome = outcomeOf(copy);
        if (typeof outcome !== 'string') {
          expect(outcome).toMatchObject({counts, calibration, radiometry});
        }
      }),
      {numRuns: 1500},
    );
  });
});
