import type {
  FilterMode,
  ImageInfo,
  SkCanvas,
  SkData,
  SkImage,
  SkRect,
  SkShader,
  SkSurface,
} from '@shopify/react-native-skia';
import type {Size} from './grid';
import type {SkiaKit} from './painter';

const JPEG_QUALITY = 88;

/** The bytes in a pixel. */
export const RGBA = 4;

interface Disposable {
  dispose(): void;
}

/** Marks a Skia object for disposal, and returns it. */
export type DisposeLater = <T extends Disposable>(object: T) => T;

/** Runs `work`, then disposes of all that it marked, even if it throws. */
export const disposing = <T>(work: (disposeLater: DisposeLater) => T): T => {
  const held: Disposable[] = [];
  try {
    return work(object => {
      held.push(object);
      return object;
    });
  } finally {
    for (let i = held.length - 1; i >= 0; i--) {
      held[i].dispose();
    }
  }
};

/** Skia's factories answer null when they fail. */
export const orThrow = <T>(object: T | null, what: string): T => {
  if (object === null) {
    throw new Error(`Skia could not make ${what}.`);
  }
  return object;
};

/** On a phone Skia takes a view's whole buffer, so views are refused everywhere. */
export const toData = ({Skia}: SkiaKit, array: ArrayBufferView): SkData => {
  if (array.byteLength !== array.buffer.byteLength) {
    throw new Error('Skia needs an array that spans its whole buffer.');
  }
  return Skia.Data.fromBytes(new Uint8Array(array.buffer));
};

export const toShader = (
  skia: SkiaKit,
  image: SkImage,
  filter: FilterMode,
): SkShader =>
  image.makeShaderOptions(
    skia.TileMode.Clamp,
    skia.TileMode.Clamp,
    filter,
    skia.MipmapMode.None,
  );

/** Covers all of a canvas that is not clipped away. */
export const fillWith = (
  {Skia}: SkiaKit,
  canvas: SkCanvas,
  shader: SkShader,
): void =>
  disposing(disposeLater => {
    const paint = disposeLater(Skia.Paint());
    paint.setShader(shader);
    canvas.drawPaint(paint);
  });

/** Null if the bytes are no picture. */
export const decodeImage = (
  skia: SkiaKit,
  encoded: Uint8Array,
): SkImage | null =>
  disposing(disposeLater =>
    skia.Skia.Image.MakeImageFromEncoded(disposeLater(toData(skia, encoded))),
  );

type Draw = (canvas: SkCanvas, disposeLater: DisposeLater) => void;

/** Draws on the CPU, which any thread may do, also in the background. */
const drawThen = <T>(
  {Skia}: SkiaKit,
  {width, height}: Size,
  draw: Draw,
  take: (surface: SkSurface) => T,
): T =>
  disposing(disposeLater => {
    const surface = disposeLater(
      orThrow(Skia.Surface.Make(width, height), 'a surface'),
    );
    draw(surface.getCanvas(), disposeLater);
    return take(surface);
  });

export const drawImage = (skia: SkiaKit, size: Size, draw: Draw): SkImage =>
  drawThen(skia, size, draw, surface => surface.makeImageSnapshot());

export const rgbaInfo = (skia: SkiaKit, {width, height}: Size): ImageInfo => ({
  width,
  height,
  colorType: skia.ColorType.RGBA_8888,
  alphaType: skia.AlphaType.Opaque,
});

/** Reads the canvas: to read an image, native Skia asks for a GPU context. */
export const drawRgba = (skia: SkiaKit, size: Size, draw: Draw): Uint8Array =>
  drawThen(skia, size, draw, surface => {
    const bytes = surface.getCanvas().readPixels(0, 0, rgbaInfo(skia, size));
    return orThrow(bytes, 'the pixels of a picture') as Uint8Array;
  });

/** An image of raw pixels, whose rows have no padding. */
export const toImage = (
  skia: SkiaKit,
  info: ImageInfo,
  pixels: ArrayBufferView,
): SkImage =>
  disposing(disposeLater => {
    const data = disposeLater(toData(skia, pixels));
    const rowBytes = pixels.byteLength / info.height;
    return orThrow(skia.Skia.Image.MakeImage(info, data, rowBytes), 'an image');
  });

export const encodeJpeg = (skia: SkiaKit, image: SkImage): Uint8Array =>
  image.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY);

export const drawJpeg = (skia: SkiaKit, size: Size, draw: Draw): Uint8Array =>
  disposing(disposeLater =>
    encodeJpeg(skia, disposeLater(drawImage(skia, size, draw))),
  );

export const sizeOf = (image: SkImage): Size => ({
  width: image.width(),
  height: image.height(),
});

export const rectOf = ({width, height}: Size): SkRect => ({
  x: 0,
  y: 0,
  width,
  height,
});

export const longSideOf = ({width, height}: Size): number =>
  Math.max(width, height);

/** The same proportions, in whole pixels. */
export const withLongSide = (size: Size, longSide: number): Size => {
  const scaled = (side: number) =>
    Math.max(Math.round((side * longSide) / longSideOf(size)), 1);
  return {width: scaled(size.width), height: scaled(size.height)};
};

/** A PNG or JPEG as a JPEG of at most `longSide` pixels. It is never enlarged. */
export const shrinkToJpeg = (
  skia: SkiaKit,
  encoded: Uint8Array,
  longSide: number,
): Uint8Array =>
  disposing(disposeLater => {
    const image = disposeLater(
      orThrow(decodeImage(skia, encoded), 'a picture of a file'),
    );
    const source = sizeOf(image);
    if (longSideOf(source) <= longSide) {
      return encodeJpeg(skia, image);
    }
    const size = withLongSide(source, longSide);
    return drawJpeg(skia, size, canvas =>
      canvas.drawImageRectOptions(
        image,
        rectOf(source),
        rectOf(size),
        skia.FilterMode.Linear,
        skia.MipmapMode.Nearest,
      ),
    );
  });
