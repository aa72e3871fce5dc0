import fc from 'fast-check';
import {loadSkia} from '../../hosts/node/skia';
import {ScriptedCamera} from '../camera/testing/scriptedCamera';
import {grabOnce} from '../camera/testing/grabOnce';
import {TINY_JPEG} from '../camera/testing/scene';
import {drawJpeg} from '../thermal/pictures';
import {countingSkia} from '../thermal/testing/skia';
import {jpegSize} from './jpeg';
import {readRadiometricJpeg} from './radiometricJpeg';
import {Refusal} from './refusal';
import {
  alignment,
  buildFile,
  cameraInfo,
  exif,
  photo,
  png,
  pngChunk,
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

const withRecords = (...records) => buildFile({records});
const withRaw = variant => withRecords(rawData(variant), cameraInfo());
const withPng = body => withRaw({subtype: 3, body});
const withPhoto = encoded =>
  withRecords(rawData(), cameraInfo(), photo(encoded));

const segment = (marker, body = Buffer.alloc(0)) =>
  Buffer.of(0xff, marker, (body.length + 2) >> 8, body.length + 2, ...body);
const withSegments = segments =>
  Buffer.concat([TINY_JPEG.subarray(0, 2), segments, TINY_JPEG.subarray(2)]);
const withEmptyChunks = (file, count) =>
  Buffer.concat([
    file.subarray(0, -12),
    Buffer.alloc(count * 12, pngChunk('IDAT', Buffer.alloc(0))),
    file.subarray(-12),
  ]);

const NO_FLIR_DATA =
  /^No temperature data.*no FLIR temperature data.*another maker's camera.*re-saved/;

// prettier-ignore
test.each([
  ['a re-saved JPEG', () => TINY_JPEG, NO_FLIR_DATA],
  ["another maker's radiometric JPEG", () => withSegments(segment(0xe3, Buffer.alloc(640, 70))), NO_FLIR_DATA],
  ['8 million empty segments', () => withSegments(Buffer.alloc(32e6, segment(0xe2))), /over 1000 JPEG segments/],
  ['a PNG of countless chunks', () => withPng(withEmptyChunks(png(3, 2, Buffer.alloc(14)), 10_000)), /over 10000 chunks/],
  ['an empty file', () => new Uint8Array(0), /^No temperature data: it is empty/],
  ['a PNG', () => png(1, 1, Buffer.alloc(3)), /^No temperature data: it is not a JPEG/],
  ['a file without counts', () => withRecords(cameraInfo()), /^No temperature data.*thermal picture/],
  ['a file without constants', () => withRecords(rawData()), /^No temperature data.*calibration/],
  ['a file over 32 MB', () => new Uint8Array(32 * 2 ** 20 + 1), /over 32 MB/],
  ['a gap in the chunks', () => buildFile({arrange: ([a, , c]) => [a, c]}), /part of its temperature data is missing/],
  ['a lost last chunk', () => buildFile({arrange: ([a, b]) => [a, b]}), /part of its temperature data is missing/],
  ['a doubled chunk', () => buildFile({arrange: ([a, , c]) => [a, a, c]}), /part of its temperature data is missing/],
  ['JPEG-LS', () => withRaw({subtype: 4, body: Buffer.of(0xff, 0xd8, 0xff, 0xf7)}), /JPEG-LS/],
  ['an unknown encoding', () => withRaw({subtype: 9}), /unknown encoding \(subtype 9\)/],
  ['too few counts', () => withRaw({height: 3}), /temperature data is cut short/],
  ['no pixels', () => withRaw({width: 0}), /no pixels/],
  ['over 4 million pixels', () => withRaw({width: 2001, height: 2000}), /2001 × 2000 is too large.*4 million in all/],
  ['a grid that is too wide', () => withRaw({width: 65_535, height: 61}), /65535 × 61 is too large.*4096 pixels a side/],
  ['a grid that is too tall', () => withRaw({width: 1, height: 4097}), /1 × 4097 is too large/],
  ['a PNG larger than its record says', () => withPng(png(60_000, 60_000, Buffer.alloc(9))), /two different sizes/],
  ['a PNG that inflates past its size', () => withPng(png(3, 2, Buffer.alloc(60e6))), /PNG in it is broken/],
  ['a PNG with too few rows', () => withPng(png(3, 2, Buffer.alloc(7))), /PNG in it is broken/],
  ['a PNG with an unknown filter', () => withPng(png(3, 2, Buffer.alloc(14, 5))), /PNG in it is broken/],
  ['an 8-bit PNG', () => withPng(png(3, 2, Buffer.alloc(8), 8)), /kind of PNG/],
  ['a wrong checksum', () => withRecords({...rawData(), crc: 1}, cameraInfo()), /checksum/],
])('%s is refused with its cause', (_, make, cause) => {
  expect(outcomeOf(make())).toMatch(cause);
});

test.each([
  [4096, 1],
  [1, 4096],
])(
  'a grid of %i × %i is within the limit, and can be encoded',
  (width, height) => {
    const values = Array(4096).fill(17_756);
    const {counts} = outcomeOf(withRaw({width, height, values}));
    const jpeg = drawJpeg(skia, counts, () => {});
    expect(jpegSize(jpeg)).toEqual({width, height});
  },
);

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

  test('to a file of ours never changes a count unnoticed', async () => {
    const frame = await grabOnce(new ScriptedCamera({scene: {spotC: 80}}));
    const file = frame.radiometricJpeg(() => TINY_JPEG);
    const {counts} = outcomeOf(file);
    fc.assert(
      fc.property(damage(file), copy => {
        const outcome = outcomeOf(copy);
        if (typeof outcome !== 'string') {
          expect(outcome.counts).toEqual(counts);
        }
      }),
      {numRuns: 1500},
    );
  });
});
