import type {
  FilterMode,
  SkCanvas,
  SkImage,
  SkShader,
} from '@shopify/react-native-skia';
import mapValues from 'lodash-es/mapValues';
import type {Grid, Size} from './grid';
import type {Painter, PictureStyle, SkiaKit, Subject} from './painter';
import {PALETTES} from './palettes';
import type {Own} from './pictures';
import {
  decodeImage,
  disposing,
  drawImage,
  encodeJpeg,
  longSideOf,
  made,
  rectOf,
  sizeOf,
  toData,
  withLongSide,
} from './pictures';
import {SHADER_SOURCE, toUniforms} from './shader';

const STILL_LONG_SIDE = 640;

interface Photo {
  size: Size;
  shader: SkShader;
}

const toShader = (skia: SkiaKit, image: SkImage, filter: FilterMode) =>
  image.makeShaderOptions(
    skia.TileMode.Clamp,
    skia.TileMode.Clamp,
    filter,
    skia.MipmapMode.None,
  );

const gridShader = (skia: SkiaKit, grid: Grid, own: Own): SkShader => {
  const width = grid.width * 2;
  const image = skia.Skia.Image.MakeImage(
    {
      width,
      height: grid.height,
      colorType: skia.ColorType.Gray_8,
      alphaType: skia.AlphaType.Opaque,
    },
    own(toData(skia, grid.codes)),
    width,
  );
  const picture = own(made(image, 'a picture of the grid'));
  return own(toShader(skia, picture, skia.FilterMode.Nearest));
};

/** Null for a photo that cannot be decoded: the temperatures still show. */
const decodePhoto = (skia: SkiaKit, jpeg: Uint8Array): Photo | null =>
  disposing(own => {
    const image = decodeImage(skia, jpeg);
    return (
      image && {
        size: sizeOf(own(image)),
        shader: toShader(skia, image, skia.FilterMode.Linear),
      }
    );
  });

export const createPainter = (skia: SkiaKit): Painter => {
  const {Skia} = skia;
  const effect = made(Skia.RuntimeEffect.Make(SHADER_SOURCE), 'the shader');
  const palettes = mapValues(PALETTES, ({stops}) =>
    Skia.Shader.MakeLinearGradient(
      {x: 0, y: 0},
      {x: 1, y: 0},
      stops.map(stop => Skia.Color(stop)),
      null,
      skia.TileMode.Clamp,
    ),
  );
  let latest: {jpeg: Uint8Array; photo: Photo | null} | undefined;

  const photoOf = (jpeg: Uint8Array): Photo | null => {
    if (latest?.jpeg !== jpeg) {
      const photo = decodePhoto(skia, jpeg);
      latest?.photo?.shader.dispose();
      latest = {jpeg, photo};
    }
    return latest.photo;
  };

  // Skia counts references, so a picture outlives the objects drawn into it.
  const draw = (
    canvas: SkCanvas,
    own: Own,
    {grid, photoJpeg}: Subject,
    {mode, palette, scale}: PictureStyle,
    size: Size,
  ) => {
    const photo = mode !== 'thermal' && photoJpeg ? photoOf(photoJpeg) : null;
    const colours = palettes[palette];
    const shader = effect.makeShaderWithChildren(
      toUniforms({
        size,
        grid,
        photo: photo?.size ?? grid,
        scale,
        mode: photo ? mode : 'thermal',
      }),
      // The photo's slot must be filled even where it is not read.
      [gridShader(skia, grid, own), colours, photo?.shader ?? colours],
    );
    const paint = own(Skia.Paint());
    paint.setShader(own(shader));
    canvas.drawRect(rectOf(size), paint);
  };

  return {
    record: (subject, style, size) =>
      disposing(own => {
        const recorder = own(Skia.PictureRecorder());
        const canvas = recorder.beginRecording(rectOf(size));
        draw(canvas, own, subject, style, size);
        return recorder.finishRecordingAsPicture();
      }),
    render: (subject, style) => {
      const longSide = Math.max(longSideOf(subject.grid), STILL_LONG_SIDE);
      const size = withLongSide(subject.grid, longSide);
      const image = drawImage(skia, size, (canvas, own) =>
        draw(canvas, own, subject, style, size),
      );
      return {
        png: () => image.encodeToBytes(skia.ImageFormat.PNG),
        jpeg: () => encodeJpeg(skia, image),
        dispose: () => image.dispose(),
      };
    },
    dispose: () => {
      latest?.photo?.shader.dispose();
      latest = undefined;
      Object.values(palettes).forEach(palette => palette.dispose());
      effect.dispose();
    },
  };
};
