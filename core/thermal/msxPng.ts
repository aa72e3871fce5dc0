// MSX for a file. On the CPU the screen's shader is slow, as it blends the photo
// five times for each pixel. Here Skia blends it once, and edges are looked up.
import type {PngPicture} from '../pngWriter';
import {
  EDGE_STEP,
  EDGE_TABLE_SHADER,
  NO_EDGE,
  reachIn,
  SURROUNDINGS,
} from './edges';
import type {Size} from './grid';
import type {Pause, SkiaKit} from './painter';
import {decodePhoto, fillWithPhoto} from './photo';
import {
  disposing,
  drawRgba,
  fillWith,
  orThrow,
  RGBA,
  rgbaInfo,
  toImage,
} from './pictures';

/** The edge of each green (across) amid each other (down), as RGBA. */
export const drawEdgeTable = (skia: SkiaKit): Uint8Array =>
  drawRgba(skia, {width: 256, height: 256}, (canvas, disposeLater) => {
    const effect = disposeLater(
      orThrow(skia.Skia.RuntimeEffect.Make(EDGE_TABLE_SHADER), 'a shader'),
    );
    fillWith(skia, canvas, disposeLater(effect.makeShader([])));
  });

/** A photo's pixels at a picture's size, with a margin of `reach` all round. */
interface PaddedPhoto {
  rgba: Uint8Array;
  reach: number;
}

/** Null for a photo that cannot be decoded. */
export const photoForEdges = (
  skia: SkiaKit,
  jpeg: Uint8Array,
  size: Size,
): PaddedPhoto | null =>
  disposing(disposeLater => {
    const photo = decodePhoto(skia, jpeg);
    if (!photo) {
      return null;
    }
    disposeLater(photo.shader);
    const reach = Math.round(reachIn(size));
    const padded = {
      width: size.width + 2 * reach,
      height: size.height + 2 * reach,
    };
    const rgba = drawRgba(skia, padded, canvas => {
      canvas.translate(reach, reach);
      fillWithPhoto(skia, canvas, photo, size);
    });
    return {rgba, reach};
  });

/** Each of 256 colours (across) under each edge (down), a pixel in one number. */
const underEachEdge = (colours: Uint8Array): Int32Array => {
  const rgba = new Uint8ClampedArray(256 * 256 * RGBA).fill(255);
  for (let edge = 0, to = 0; edge < 256; edge += 1) {
    const added = EDGE_STEP * (edge - NO_EDGE);
    for (let from = 0; from < 256 * 3; from += 3, to += 4) {
      rgba[to] = colours[from] + added;
      rgba[to + 1] = colours[from + 1] + added;
      rgba[to + 2] = colours[from + 2] + added;
    }
  }
  return new Int32Array(rgba.buffer);
};

const addEdges = (
  {width, height, samples, colours}: Required<PngPicture>,
  {rgba, reach}: PaddedPhoto,
  edges: Uint8Array,
): Int32Array => {
  const edged = underEachEdge(colours);
  const row = (width + 2 * reach) * RGBA;
  const [a, b, c, d] = SURROUNDINGS.map(
    ([x, y]) => reach * (x * RGBA + y * row),
  );
  const pixels = new Int32Array(samples.length);
  for (let y = 0, i = 0; y < height; y += 1) {
    let green = (y + reach) * row + reach * RGBA + 1;
    for (const end = i + width; i < end; i += 1, green += 4) {
      const around =
        (rgba[green + a] +
          rgba[green + b] +
          rgba[green + c] +
          rgba[green + d] +
          2) >>
        2;
      const edge = edges[(around * 256 + rgba[green]) * 4];
      pixels[i] = edged[edge * 256 + samples[i]];
    }
  }
  return pixels;
};

export const msxPng = async (
  skia: SkiaKit,
  thermal: Required<PngPicture>,
  photo: PaddedPhoto,
  edges: Uint8Array,
  pause: Pause,
): Promise<Uint8Array> => {
  const pixels = addEdges(thermal, photo, edges);
  await pause();
  return disposing(disposeLater =>
    disposeLater(toImage(skia, rgbaInfo(skia, thermal), pixels)).encodeToBytes(
      skia.ImageFormat.PNG,
    ),
  );
};
