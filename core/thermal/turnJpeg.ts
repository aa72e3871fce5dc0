import type {SkiaKit} from './painter';
import {decodeImage, disposing, drawJpeg, sizeOf} from './pictures';
import {turnSize} from './turns';

/** Null for a photo that must be turned and cannot be decoded. */
export const turnJpeg = (
  skia: SkiaKit,
  jpeg: Uint8Array,
  quarterTurns: number,
): Uint8Array | null =>
  quarterTurns === 0
    ? jpeg
    : disposing(disposeLater => {
        const photo = decodeImage(skia, jpeg);
        if (!photo) {
          return null;
        }
        const size = turnSize(sizeOf(disposeLater(photo)), quarterTurns);
        return drawJpeg(skia, size, canvas => {
          canvas.translate(size.width / 2, size.height / 2);
          canvas.rotate(90 * quarterTurns, 0, 0);
          canvas.drawImage(photo, -photo.width() / 2, -photo.height() / 2);
        });
      });
