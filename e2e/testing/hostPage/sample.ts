import {CODE_COLD, CODE_OVERFLOW, toCode} from '../../../core/thermal/grid';
import {disposing} from '../../../core/thermal/pictures';
import {createPainter} from '../../../core/thermal/skiaPainter';

export const GRID_SIZE = {width: 81, height: 60};

/** Ripples whose codes take every low byte, with a cold and an overflowed pixel. */
const sampleGrid = () => {
  const {width, height} = GRID_SIZE;
  const codes = new Uint16Array(width * height).map((_, index) =>
    toCode(25 + 6 * Math.sin((index % width) / 7) + index / 1000),
  );
  codes[500] = CODE_COLD;
  codes[900] = CODE_OVERFLOW;
  return {width, height, codes};
};

/** The live view's pixels, drawn on a surface from `Skia.Surface[makeSurface]`. */
export const drawSample = (skia, makeSurface, photoJpeg, style, size) =>
  disposing(disposeLater => {
    const subject = {grid: sampleGrid(), photoJpeg};
    const picture = disposeLater(
      disposeLater(createPainter(skia)).record(subject, style, size),
    );
    const surface = disposeLater(
      skia.Skia.Surface[makeSurface](size.width, size.height),
    );
    surface.getCanvas().drawPicture(picture);
    surface.flush();
    const pixels = surface.getCanvas().readPixels(0, 0, {
      ...size,
      colorType: skia.ColorType.RGBA_8888,
      alphaType: skia.AlphaType.Unpremul,
    });
    return Uint8Array.from(pixels);
  });
