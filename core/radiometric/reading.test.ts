import {loadSkia} from '../../hosts/node/skia';
import {colourGap, decodePixels, paintBlocks} from '../thermal/testing/skia';
import {readRadiometricJpeg, readThermalData} from './radiometricJpeg';
import {
  alignment,
  buildFile,
  cameraInfo,
  COUNTS,
  exif,
  photo,
  png,
  rawData,
} from './testing/buildFile';

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

const read = options => readRadiometricJpeg(skia, buildFile(options));
const countsOf = options => [...read(options).counts.values];

describe('counts', () => {
  test.each([
    ['plain and big-endian', {subtype: 1}],
    ['plain and little-endian', {subtype: 2}],
    ['a PNG with swapped bytes', {subtype: 3, little: true}],
    ['a standard PNG', {subtype: 3, little: false}],
  ])('are read when %s, under a header of either order', (_, variant) => {
    for (const little of [false, true]) {
      const records = [cameraInfo(), rawData(variant)];
      expect(read({records, little}).counts).toEqual({
        width: 3,
        height: 2,
        values: Uint16Array.from(COUNTS),
      });
    }
  });

  test.each([0, 1, 2, 3, 4])('are read through PNG filter %i', filter => {
    // Half are from a few values, which makes the ties that a filter must break.
    const values = Array.from({length: 400}, (_, i) =>
      i < 200 ? (i * i * 2654) % 65_521 : (((i * i * i) % 11) % 4) * 0x0101,
    );
    const raw = rawData({subtype: 3, filter, values, width: 20, height: 20});
    expect(countsOf({records: [raw, cameraInfo()]})).toEqual(values);
  });

  test('are read past fill bytes, other segments and unknown records', () => {
    const unknown = {type: 0x2b, subtype: 1, bytes: Buffer.alloc(5), crc: 7};
    expect(
      countsOf({
        records: [unknown, rawData(), cameraInfo()],
        fillBytes: 3,
        arrange: ([a, ...rest]) => [
          a,
          Buffer.from('http://ns.adobe.com'),
          ...rest,
        ],
      }),
    ).toEqual(COUNTS);
  });

  test('are read from chunks in any order', () => {
    expect(countsOf({arrange: chunks => chunks.reverse()})).toEqual(COUNTS);
  });
});

describe('camera info', () => {
  test.each([true, false])(
    'is read from the file (little-endian: %s)',
    little => {
      const floats = {0x34: 0.75, 0x30: 300, 0x60: 2.5, 0x80: 0.5};
      expect(
        read({records: [rawData(), cameraInfo({little, floats})]}),
      ).toMatchObject({
        model: 'E60',
        serial: '4711',
        calibration: {
          windowTransmission: 0.75,
          windowK: 300,
          f: 2.5,
          x: 0.5,
          o: -6395,
        },
      });
    },
  );

  test.each([0.25, 25])('takes a humidity of %f as 25 per cent', stored => {
    const records = [rawData(), cameraInfo({floats: {0x3c: stored}})];
    expect(read({records}).radiometry.humidityPct).toBe(25);
  });
});

describe('the photo', () => {
  // The counts cover the 120 × 80 pixels from (80, 20), in cells of 40.
  const SIZE = {width: 240, height: 160};
  const placed = alignment(2, 20, -20);
  const greyOf = count => 30 + 40 * COUNTS.indexOf(count);
  const cells = COUNTS.map((count, i) => [
    `rgb(${Array(3).fill(greyOf(count))})`,
    80 + (i % 3) * 40,
    20 + Math.floor(i / 3) * 40,
    40,
    40,
  ]);
  const withPhoto = (encoded, ...more) => [
    rawData(),
    cameraInfo(),
    photo(encoded),
    ...more,
  ];

  test.each([
    [1, 3, [0, 1, 2, 3, 4, 5]],
    [2, 3, [2, 1, 0, 5, 4, 3]],
    [3, 3, [5, 4, 3, 2, 1, 0]],
    [4, 3, [3, 4, 5, 0, 1, 2]],
    [5, 2, [0, 3, 1, 4, 2, 5]],
    [6, 2, [3, 0, 4, 1, 5, 2]],
    [7, 2, [5, 2, 4, 1, 3, 0]],
    [8, 2, [2, 5, 1, 4, 0, 3]],
    [99, 3, [0, 1, 2, 3, 4, 5]],
  ])(
    'is aligned, then turned with the counts by orientation %i',
    (tag, width, order) => {
      const {counts, photoJpeg} = read({
        records: withPhoto(paintBlocks(skia, SIZE, 'red', cells), placed),
        arrange: chunks => [exif(tag, tag % 2 === 0), ...chunks],
      });
      expect(counts.width).toBe(width);
      expect([...counts.values]).toEqual(order.map(i => COUNTS[i]));
      const pixels = decodePixels(skia, photoJpeg);
      expect(pixels).toMatchObject({
        width: width * 40,
        height: counts.height * 40,
      });
      counts.values.forEach((count, i) => {
        for (const inset of [6, 33]) {
          const seen = pixels.at(
            (i % width) * 40 + inset,
            Math.floor(i / width) * 40 + inset,
          );
          expect(colourGap(seen, Array(3).fill(greyOf(count)))).toBeLessThan(
            12,
          );
        }
      });
    },
  );

  test('is converted from YCbCr when it is a PNG', () => {
    const red = paintBlocks(skia, SIZE, 'rgb(76,85,255)', [], 'PNG');
    const pixels = decodePixels(
      skia,
      read({records: withPhoto(red, placed)}).photoJpeg,
    );
    expect(colourGap(pixels.at(9, 9), [255, 0, 0])).toBeLessThan(4);
  });

  test.each([
    ['missing', []],
    ['senseless', [alignment(NaN, 5, 5)]],
  ])('is taken at its whole width when its alignment is %s', (_, more) => {
    const records = withPhoto(paintBlocks(skia, SIZE, 'red', []), ...more);
    expect(decodePixels(skia, read({records}).photoJpeg)).toMatchObject(SIZE);
  });

  test('is null when absent', () => {
    expect(read().photoJpeg).toBeNull();
  });

  const whole = (format = 'JPEG') =>
    paintBlocks(skia, SIZE, 'red', cells, format);
  // prettier-ignore
  test.each([
    ['is of an unknown kind', () => [photo(Buffer.alloc(99))]],
    ['fails its checksum', () => [{...photo(whole()), crc: 1}]],
    ['reaches past the end of the file', () => [{...photo(whole()), length: 1e6}]],
    ['has an alignment that fails its checksum', () => [photo(whole()), {...placed, crc: 1}]],
    ['is a JPEG with a broken head', () => [photo(whole().fill(0, 2, 40))]],
    ['is a JPEG that is cut short', () => [photo(whole().subarray(0, -100))]],
    ['is a PNG that is cut short', () => [photo(whole('PNG').subarray(0, -100))]],
    ['cannot be decoded', () => [photo(png(4, 4, Buffer.alloc(9), 3))]],
    ['is absurdly large', () => [photo(png(30_000, 30_000, Buffer.alloc(9)))]],
  ])('is all that is lost when it %s', (_, photoRecords) => {
    const records = [rawData(), cameraInfo(), ...photoRecords()];
    expect(read({records})).toEqual({...read(), photoJpeg: null});
  });

  test('is all that `readThermalData` leaves out', () => {
    const file = buildFile({
      records: withPhoto(whole(), placed),
      arrange: chunks => [exif(6), ...chunks],
    });
    const {photoJpeg, ...rest} = readRadiometricJpeg(skia, file);
    expect(photoJpeg).not.toBeNull();
    expect(readThermalData(file)).toStrictEqual(rest);
  });
});
