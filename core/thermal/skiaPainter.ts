import type {
  FilterMode,
  SkCanvas,
  SkImage,
  SkShader,
} from '@shopify/react-native-skia';
import {createColouring} from './colouring';
import type {Grid, Size} from './grid';
import type {
  Loupe,
  Painter,
  Pause,
  PictureStyle,
  SkiaKit,
  Subject,
} from './painter';
import {
  decodeImage,
  disposing,
  fillWith,
  imageOf,
  longSideOf,
  made,
  rectOf,
  sizeOf,
  withLongSide,
} from './pictures';
import {rasterise} from './raster';
import {
  MSX_SHADER,
  msxUniforms,
  THERMAL_SHADER,
  thermalUniforms,
} from './shaders';
import {endsOf} from './stops';

const STILL_LONG_SIDE = 640;
/** About 30 ms of MSX where it is slowest, in WebAssembly. */
const STRIP_PIXELS = 20_000;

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
  imageOf(
    skia,
    {
      width: width * 2,
      height,
      colorType: skia.ColorType.Gray_8,
      alphaType: skia.AlphaType.Opaque,
    },
    codes,
  );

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
  const [thermalEffect, msxEffect] = [THERMAL_SHADER, MSX_SHADER].map(source =>
    made(Skia.RuntimeEffect.Make(source), 'a shader'),
  );
  const colouring = createColouring(skia);
  let latest: {jpeg: Uint8Array; photo: Photo | null} | undefined;

  const photoOf = ({photoJpeg: jpeg}: Subject): Photo | null => {
    if (jpeg && latest?.jpeg !== jpeg) {
      const photo = decodePhoto(skia, jpeg);
      latest?.photo?.shader.dispose();
      latest = {jpeg, photo};
    }
    return jpeg && latest!.photo;
  };

  const withEdges = (thermal: SkShader, photo: Photo, size: Size) =>
    msxEffect.makeShaderWithChildren(msxUniforms(size, photo.size), [
      thermal,
      photo.shader,
    ]);

  const draw = (
    canvas: SkCanvas,
    subject: Subject,
    style: PictureStyle,
    size: Size,
  ) =>
    disposing(own => {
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
          own(gridImage(skia, grid)),
          skia.FilterMode.Nearest,
        );
        const thermal = own(
          thermalEffect.makeShaderWithChildren(
            thermalUniforms(size, grid, endsOf(style.stopsC)),
            [own(codes), own(colouring(style))],
          ),
        );
        fillWith(
          skia,
          canvas,
          photo ? own(withEdges(thermal, photo, size)) : thermal,
        );
      }
      canvas.restore();
    });

  const drawInStrips = async (shader: SkShader, size: Size, pause: Pause) => {
    const surface = made(
      Skia.Surface.Make(size.width, size.height),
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
      shader.dispose();
    }
  };

  return {
    record: (subject, style, size, loupe) =>
      disposing(own => {
        const recorder = own(Skia.PictureRecorder());
        const canvas = recorder.beginRecording(rectOf(size));
        draw(canvas, subject, style, size);
        if (loupe) {
          aimLoupe(canvas, skia, size, loupe);
          draw(canvas, subject, style, size);
        }
        return recorder.finishRecordingAsPicture();
      }),
    render: async (subject, style, pause) => {
      const {grid} = subject;
      const size = withLongSide(
        grid,
        Math.max(longSideOf(grid), STILL_LONG_SIDE),
      );
      const photo = style.mode === 'msx' && photoOf(subject);
      const thermal = disposing(own =>
        rasterise(
          skia,
          grid,
          own(colouring(style)),
          endsOf(style.stopsC),
          size,
        ),
      );
      if (!photo) {
        return thermal;
      }
      const msx = disposing(own =>
        withEdges(
          own(toShader(skia, own(thermal), skia.FilterMode.Nearest)),
          photo,
          size,
        ),
      );
      return drawInStrips(msx, size, pause);
    },
    dispose: () => {
      latest?.photo?.shader.dispose();
      latest = undefined;
      thermalEffect.dispose();
      msxEffect.dispose();
    },
  };
};
