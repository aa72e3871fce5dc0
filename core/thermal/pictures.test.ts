import {loadSkia} from '../../hosts/node/skia';
import {shrinkToJpeg, toData} from './pictures';
import {
  colourGap,
  countingSkia,
  decodePixels,
  paintBlocks,
} from './testing/skia';

let skia, png;
beforeAll(async () => {
  skia = await loadSkia();
  png = paintBlocks(
    skia,
    {width: 300, height: 400},
    'blue',
    [['red', 0, 0, 300, 200]],
    'PNG',
  );
});

test('a picture shrinks to a JPEG of the same proportions', () => {
  const jpeg = shrinkToJpeg(skia, png, 100);
  const pixels = decodePixels(skia, jpeg);
  expect([jpeg[0], jpeg[1]]).toEqual([0xff, 0xd8]);
  expect(pixels).toMatchObject({width: 75, height: 100});
  expect(colourGap(pixels.at(37, 20), [255, 0, 0])).toBeLessThan(6);
  expect(colourGap(pixels.at(37, 80), [0, 0, 255])).toBeLessThan(6);
});

test('a small picture is not enlarged', () => {
  expect(decodePixels(skia, shrinkToJpeg(skia, png, 1000)).height).toBe(400);
});

test('shrinking leaves no Skia object, even when it fails', () => {
  const counting = countingSkia(skia);
  shrinkToJpeg(counting.skia, png, 100);
  expect(() => shrinkToJpeg(counting.skia, new Uint8Array(9), 100)).toThrow(
    'Skia could not make a picture',
  );
  expect(counting.live()).toBe(0);
});

test('a view of part of a buffer is refused, as a phone would misread it', () => {
  expect(() => toData(skia, png.subarray(1))).toThrow('whole buffer');
  expect(() => toData(skia, png.subarray(0, 9))).toThrow('whole buffer');
});
