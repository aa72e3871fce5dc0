import {toData} from '../pictures';

/** Kinds that hold no memory of Skia's under CanvasKit. */
const UNOWNED = ['Canvas', 'Rect', 'Point', 'Matrix'];

/** A Skia that counts the objects made through it and not yet disposed of. */
export const countingSkia = skia => {
  const live = new Set();
  const calls = {};
  const watch = target =>
    new Proxy(target, {
      get: (_, name) => {
        const member = target[name];
        if (typeof member !== 'function') {
          const isFactory = target === skia.Skia;
          return isFactory ? watch(member) : member;
        }
        return (...args) => {
          calls[name] = (calls[name] ?? 0) + 1;
          if (name === 'dispose' && !live.delete(target)) {
            throw new Error(`${target.__typename__} was disposed of twice.`);
          }
          const result = member.apply(target, args);
          if (!result?.__typename__ || UNOWNED.includes(result.__typename__)) {
            return result;
          }
          live.add(result);
          return watch(result);
        };
      },
    });
  return {
    skia: {...skia, Skia: watch(skia.Skia)},
    live: () => live.size,
    calls,
  };
};

/** An image's size, and the red, green and blue of any pixel. */
export const pixelsOf = (skia, image) => {
  const size = {width: image.width(), height: image.height()};
  const rgba = image.readPixels(0, 0, {
    ...size,
    colorType: skia.ColorType.RGBA_8888,
    alphaType: skia.AlphaType.Unpremul,
  });
  image.dispose();
  const at = (x, y) => {
    const start = (Math.floor(y) * size.width + Math.floor(x)) * 4;
    return [rgba[start], rgba[start + 1], rgba[start + 2]];
  };
  return {...size, rgba, at};
};

export const decodePixels = (skia, encoded) =>
  pixelsOf(skia, skia.Skia.Image.MakeImageFromEncoded(toData(skia, encoded)));

/** A picture in `ground` with rectangles `[colour, x, y, width, height]` on it. */
export const paintBlocks = (skia, size, ground, blocks, format = 'JPEG') => {
  const {Skia} = skia;
  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  canvas.clear(Skia.Color(ground));
  for (const [colour, x, y, width, height] of blocks) {
    paint.setColor(Skia.Color(colour));
    canvas.drawRect({x, y, width, height}, paint);
  }
  const image = surface.makeImageSnapshot();
  const encoded = image.encodeToBytes(skia.ImageFormat[format], 95);
  [image, paint, surface].forEach(object => object.dispose());
  return encoded;
};

/** The largest difference between two colours in any channel. */
export const colourGap = (a, b) =>
  Math.max(...a.map((channel, i) => Math.abs(channel - b[i])));
