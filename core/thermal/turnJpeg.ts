import type {SkiaKit} from './painter';
import {decodeImage, disposing, drawJpeg, orThrow, sizeOf} from './pictures';
import {turnSize} from './turns';

/** Always from the original, so that no run of turns costs more than one encoding. */
export const turnJpeg = (
  skia: SkiaKit,
  jpeg: Uint8Array,
  quarterTurns: number,
): Uint8Array =>
  quarterTurns === 0
    ? jpeg
    : disposing(disposeLater => {
        const photo = disposeLater(
          orThrow(decodeImage(skia, jpeg), 'a picture of the photo'),
        );
        const size = turnSize(sizeOf(photo), quarterTurns);
        return drawJpeg(skia, size, canvas => {
          canvas.translate(size.width / 2, size.height / 2);
          canvas.rotate(90 * quarterTurns, 0, 0);
          canvas.drawImage(photo, -photo.width() / 2, -photo.height() / 2);
        });
      });
