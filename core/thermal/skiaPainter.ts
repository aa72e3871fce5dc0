import type {
  FilterMode,
  SkCanvas,
  SkImage,
  SkRuntimeEffect,
  SkShader,
} from '@shopify/react-native-skia';
import {createColouring} from './colouring';
import type {Grid, Size} from './grid';
import type {Loupe, Painter, PictureStyle, SkiaKit, Subject} from './painter';
import {
  decodeImage,
  disposing,
  drawInStrips,
  fillWith,
  longSideOf,
  orThrow,
  rectOf,
  sizeOf,
  toData,
  withLongSide,
} from './pictures';
import {
  MSX_SHADER,
  msxUniforms,
  THERMAL_SHADER,
  thermalUniforms,
} from './shaders';
import {endsOf} from './stops';
import {thermalPng} from './thermalPng';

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

const gridImage = (skia: SkiaKit, {width, height, codes}: Grid): SkImage =>
  disposing(disposeLater => {
    const info = {
      width: width * 2,
      height,
      colorType: skia.ColorType.Gray_8,
      alphaType: skia.AlphaType.Opaque,
    };
    const image = skia.Skia.Image.MakeImage(
      info,
      disposeLater(toData(skia, codes)),
      info.width,
    );
    return orThrow(image, 'a picture of the grid');
  });

/** Null for a photo that cannot be decoded: the temperatures still show. */
const decodePhoto = (skia: SkiaKit, jpeg: Uint8Array): Photo | null =>
  disposing(disposeLater => {
    const image = decodeImage(skia, jpeg);
    return (
      image && {
        size: sizeOf(disposeLater(image)),
        shader: toShader(skia, image, skia.FilterMode.Linear),
      }
    );
  });

const aimLoupe = (
  canvas: SkCanvas,
  skia: SkiaKit,
  size: Size,
  {window, at, zoom}: Loupe,
) => {
  canvas.clipRect(window, skia.ClipOp.Intersect, false);
  canvas.drawColor(skia.Skia.Color('black'));
  canvas.translate(window.x + window.width / 2, window.y + window.height / 2);
  canvas.scale(zoom, zoom);
  canvas.translate(-at.x * size.width, -at.y * size.height);
};

// Skia counts references, so a picture outlives the objects drawn into it.
export const createPainter = (skia: SkiaKit): Painter => {
  const {Skia} = skia;
  let effects: Record<string, SkRuntimeEffect> = {};
  const colouring = createColouring(skia);
  let latest: {jpeg: Uint8Array; photo: Photo | null} | undefined;

  const effectOf = (source: string) =>
    (effects[source] ??= orThrow(Skia.RuntimeEffect.Make(source), 'a shader'));

  const photoOf = ({photoJpeg: jpeg}: Subject): Photo | null => {
    if (jpeg && latest?.jpeg !== jpeg) {
      const photo = decodePhoto(skia, jpeg);
      latest?.photo?.shader.dispose();
      latest = {jpeg, photo};
    }
    return jpeg && latest!.photo;
  };

  const withEdges = (thermal: SkShader, photo: Photo, size: Size) =>
    effectOf(MSX_SHADER).makeShaderWithChildren(msxUniforms(size, photo.size), [
      thermal,
      photo.shader,
    ]);

  const draw = (
    canvas: SkCanvas,
    subject: Subject,
    style: PictureStyle,
    size: Size,
  ) =>
    disposing(disposeLater => {
      const photo = style.mode === 'thermal' ? null : photoOf(subject);
      canvas.save();
      canvas.clipRect(rectOf(size), skia.ClipOp.Intersect, false);
      if (photo && style.mode === 'visual') {
        canvas.scale(
          size.width / photo.size.width,
          size.height / photo.size.height,
        );
        fillWith(skia, canvas, photo.shader);
      } else {
        const {grid} = subject;
        const codes = toShader(
          skia,
          disposeLater(gridImage(skia, grid)),
          skia.FilterMode.Nearest,
        );
        const thermal = disposeLater(
          effectOf(THERMAL_SHADER).makeShaderWithChildren(
            thermalUniforms(size, grid, endsOf(style.stopsC)),
            [disposeLater(codes), disposeLater(colouring(style))],
          ),
        );
        fillWith(
          skia,
          canvas,
          photo ? disposeLater(withEdges(thermal, photo, size)) : thermal,
        );
      }
      canvas.restore();
    });

  return {
    record: (subject, style, size, loupe) =>
      disposing(disposeLater => {
        const recorder = disposeLater(Skia.PictureRecorder());
        const canvas = recorder.beginRecording(rectOf(size));
        draw(canvas, subject, style, size);
        if (loupe) {
          aimLoupe(canvas, skia, size, loupe);
          draw(canvas, subject, style, size);
        }
        return recorder.finishRecordingAsPicture();
      }),
    renderPng: async (subject, style, pause) => {
      const {grid} = subject;
      const size = withLongSide(
        grid,
        Math.max(longSideOf(grid), STILL_LONG_SIDE),
      );
      const photo = style.mode === 'msx' && photoOf(subject);
      const png = thermalPng(skia, colouring, grid, style, size);
      if (!photo) {
        return png;
      }
      const msx = disposing(disposeLater => {
        const thermal = disposeLater(
          orThrow(decodeImage(skia, png), 'the thermal picture'),
        );
        return withEdges(
          disposeLater(toShader(skia, thermal, skia.FilterMode.Nearest)),
          photo,
          size,
        );
      });
      const picture = await drawInStrips(skia, msx, size, pause).finally(() =>
        msx.dispose(),
      );
      return disposing(disposeLater =>
        disposeLater(picture).encodeToBytes(skia.ImageFormat.PNG),
      );
    },
    dispose: () => {
      latest?.photo?.shader.dispose();
      latest = undefined;
      Object.values(effects).forEach(effect => effect.dispose());
      effects = {};
    },
  };
};
