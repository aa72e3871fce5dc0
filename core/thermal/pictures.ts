import type {
  ImageInfo,
  SkCanvas,
  SkShader,
  SkData,
  SkImage,
  SkRect,
} from '@shopify/react-native-skia';
import type {Size} from './grid';
import type {SkiaKit} from './painter';

const JPEG_QUALITY = 88;

interface Disposable {
  dispose(): void;
}

/** Marks a Skia object for disposal, and returns it. */
export type Own = <T extends Disposable>(object: T) => T;

/** Runs `work`, then disposes of all that it owned, even if it throws. */
export const disposing = <T>(work: (own: Own) => T): T => {
  const owned: Disposable[] = [];
  try {
    return work(object => {
      owned.push(object);
      return object;
    });
  } finally {
    for (let i = owned.length - 1; i >= 0; i--) {
      owned[i].dispose();
    }
  }
};

/** Skia's factories answer null when they fail. */
export const made = <T>(object: T | null, what: string): T => {
  if (object === null) {
    throw new Error(`Skia could not make ${what}.`);
  }
  return object;
};

type Pixels = Uint8Array | Uint16Array | Uint32Array;

/** On a phone Skia takes a view's whole buffer, so views are refused everywhere. */
export const toData = ({Skia}: SkiaKit, array: Pixels): SkData => {
  if (array.byteLength !== array.buffer.byteLength) {
    throw new Error('Skia needs an array that spans its whole buffer.');
  }
  return Skia.Data.fromBytes(new Uint8Array(array.buffer));
};

export const opaqueRgba = (skia: SkiaKit, size: Size): ImageInfo => ({
  ...size,
  colorType: skia.ColorType.RGBA_8888,
  alphaType: skia.AlphaType.Opaque,
});

export const imageOf = (
  skia: SkiaKit,
  info: ImageInfo,
  pixels: Pixels,
): SkImage =>
  disposing(own => {
    const rowBytes = pixels.byteLength / info.height;
    const data = own(toData(skia, pixels));
    return made(skia.Skia.Image.MakeImage(info, data, rowBytes), 'a picture');
  });

/** Covers all of a canvas that is not clipped away. */
export const fillWith = (
  {Skia}: SkiaKit,
  canvas: SkCanvas,
  shader: SkShader,
): void =>
  disposing(own => {
    const paint = own(Skia.Paint());
    paint.setShader(shader);
    canvas.drawPaint(paint);
  });

/** Null if the bytes are no picture. */
export const decodeImage = (
  skia: SkiaKit,
  encoded: Uint8Array,
): SkImage | null =>
  disposing(own =>
    skia.Skia.Image.MakeImageFromEncoded(own(toData(skia, encoded))),
  );

/** Draws on the CPU, which any thread may do, also in the background. */
export const drawImage = (
  {Skia}: SkiaKit,
  {width, height}: Size,
  draw: (canvas: SkCanvas, own: Own) => void,
): SkImage =>
  disposing(own => {
    const surface = own(made(Skia.Surface.Make(width, height), 'a surface'));
    draw(surface.getCanvas(), own);
    return surface.makeImageSnapshot();
  });

export const encodeJpeg = (skia: SkiaKit, image: SkImage): Uint8Array =>
  image.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY);

export const drawJpeg = (
  skia: SkiaKit,
  size: Size,
  draw: (canvas: SkCanvas, own: Own) => void,
): Uint8Array =>
  disposing(own => encodeJpeg(skia, own(drawImage(skia, size, draw))));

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
  disposing(own => {
    const image = own(made(decodeImage(skia, encoded), 'a picture of a file'));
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
