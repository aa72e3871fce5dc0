import type {
  SkCanvas,
  SkImage,
  SkRuntimeEffect,
} from '@shopify/react-native-skia';
import {writePng} from '../pngWriter';
import {createColouring} from './colouring';
import {MSX_SHADER, msxUniforms} from './edges';
import type {Grid, Size} from './grid';
import {indexedPicture} from './indexedPicture';
import {drawEdgeTable, msxPng, photoForEdges} from './msxPng';
import type {Loupe, Painter, PictureStyle, SkiaKit, Subject} from './painter';
import type {Photo} from './photo';
import {decodePhoto, fillWithPhoto} from './photo';
import {
  disposing,
  fillWith,
  longSideOf,
  orThrow,
  rectOf,
  toImage,
  toShader,
  withLongSide,
} from './pictures';
import {THERMAL_SHADER, thermalUniforms} from './shaders';
import {endsOf} from './stops';

const STILL_LONG_SIDE = 640;

const gridImage = (skia: SkiaKit, {width, height, codes}: Grid): SkImage =>
  toImage(
    skia,
    {
      width: width * 2,
      height,
      colorType: skia.ColorType.Gray_8,
      alphaType: skia.AlphaType.Opaque,
    },
    codes,
  );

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
  let edgeTable: Uint8Array | undefined;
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
        fillWithPhoto(skia, canvas, photo, size);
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
        const msx =
          photo &&
          effectOf(MSX_SHADER).makeShaderWithChildren(
            msxUniforms(size, photo.size),
            [thermal, photo.shader],
          );
        fillWith(skia, canvas, msx ? disposeLater(msx) : thermal);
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
    renderPng: async ({grid, photoJpeg}, style, pause) => {
      const size = withLongSide(
        grid,
        Math.max(longSideOf(grid), STILL_LONG_SIDE),
      );
      const thermal = indexedPicture(skia, colouring, grid, style, size);
      if (style.mode !== 'msx' || !photoJpeg) {
        return writePng(thermal);
      }
      await pause();
      const photo = photoForEdges(skia, photoJpeg, size);
      edgeTable ??= drawEdgeTable(skia);
      await pause();
      return photo
        ? msxPng(skia, thermal, photo, edgeTable, pause)
        : writePng(thermal);
    },
    dispose: () => {
      latest?.photo?.shader.dispose();
      latest = undefined;
      Object.values(effects).forEach(effect => effect.dispose());
      effects = {};
    },
  };
};
