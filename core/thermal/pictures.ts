import type {
  SkCanvas,
  SkData,
  SkImage,
  SkRect,
  SkShader,
} from '@shopify/react-native-skia';
import type {Size} from './grid';
import type {Pause, SkiaKit} from './painter';

const JPEG_QUALITY = 88;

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
export const toData = (
  {Skia}: SkiaKit,
  array: Uint8Array | Uint16Array,
): SkData => {
  if (array.byteLength !== array.buffer.byteLength) {
    throw new Error('Skia needs an array that spans its whole buffer.');
  }
  return Skia.Data.fromBytes(new Uint8Array(array.buffer));
};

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

/** Draws on the CPU, which any thread may do, also in the background. */
export const drawImage = (
  {Skia}: SkiaKit,
  {width, height}: Size,
  draw: (canvas: SkCanvas, disposeLater: DisposeLater) => void,
): SkImage =>
  disposing(disposeLater => {
    const surface = disposeLater(
      orThrow(Skia.Surface.Make(width, height), 'a surface'),
    );
    draw(surface.getCanvas(), disposeLater);
    return surface.makeImageSnapshot();
  });

export const encodeJpeg = (skia: SkiaKit, image: SkImage): Uint8Array =>
  image.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY);

export const drawJpeg = (
  skia: SkiaKit,
  size: Size,
  draw: (canvas: SkCanvas, disposeLater: DisposeLater) => void,
): Uint8Array =>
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

/** About 30 ms of MSX where it is slowest, in WebAssembly. */
const STRIP_PIXELS = 20_000;

/** Fills a picture on the CPU, and lets the screen draw between its strips. */
export const drawInStrips = async (
  skia: SkiaKit,
  shader: SkShader,
  size: Size,
  pause: Pause,
): Promise<SkImage> => {
  const surface = orThrow(
    skia.Skia.Surface.Make(size.width, size.height),
    'a surface',
  );
  const canvas = surface.getCanvas();
  const height = Math.ceil(STRIP_PIXELS / size.width);
  try {
    for (let y = 0; y < size.height; y += height) {
      await pause();
      canvas.save();
      canvas.clipRect(
        {x: 0, y, width: size.width, height},
        skia.ClipOp.Intersect,
        false,
      );
      fillWith(skia, canvas, shader);
      canvas.restore();
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
};
