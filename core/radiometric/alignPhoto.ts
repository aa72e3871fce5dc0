import type {Size} from '../thermal/grid';
import type {SkiaKit} from '../thermal/painter';
import {
  decodeImage,
  disposing,
  drawJpeg,
  longSideOf,
  withLongSide,
} from '../thermal/pictures';
import type {Orientation} from './orientation';
import {turnedSize} from './orientation';
import type {StoredPhoto} from './photoRecords';

const MAX_LONG_SIDE = 1920;

// prettier-ignore
const YCBCR_TO_RGB = [
  1, 0, 1.402, 0, -0.7037,
  1, -0.3441, -0.7141, 0, 0.5312,
  1, 1.772, 0, 0, -0.8895,
  0, 0, 0, 1, 0,
];

const SWAP_AXES = [0, 1, 0, 1, 0, 0, 0, 0, 1];

/**
 * The part of the photo that the thermal picture covers, turned upright.
 * Null if the photo cannot be decoded.
 */
export const alignPhoto = (
  skia: SkiaKit,
  {encoded, isYCbCr, zoom, offsetX, offsetY}: StoredPhoto,
  uprightThermal: Size,
  orientation: Orientation,
): Uint8Array | null =>
  disposing(disposeLater => {
    const {Skia} = skia;
    const image = decodeImage(skia, encoded);
    if (!image) {
      return null;
    }
    disposeLater(image);
    const paint = disposeLater(Skia.Paint());
    if (isYCbCr) {
      paint.setColorFilter(
        disposeLater(Skia.ColorFilter.MakeMatrix(YCBCR_TO_RGB)),
      );
    }
    const thermal = turnedSize(uprightThermal, orientation);
    const width = image.width() / zoom;
    const covered = {width, height: (width * thermal.height) / thermal.width};
    const upright = turnedSize(covered, orientation);
    const size = withLongSide(
      upright,
      Math.min(longSideOf(upright), MAX_LONG_SIDE),
    );
    return drawJpeg(skia, size, canvas => {
      canvas.clear(Skia.Color('black'));
      canvas.translate(size.width / 2, size.height / 2);
      canvas.scale(
        ((orientation.flipX ? -1 : 1) * size.width) / upright.width,
        ((orientation.flipY ? -1 : 1) * size.height) / upright.height,
      );
      if (orientation.swap) {
        canvas.concat(SWAP_AXES);
      }
      canvas.drawImageOptions(
        image,
        -image.width() / 2 - offsetX,
        -image.height() / 2 - offsetY,
        skia.FilterMode.Linear,
        skia.MipmapMode.None,
        paint,
      );
    });
  });
