import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import type {Size} from './grid';
import type {SkiaKit} from './painter';
import {decodeImage, disposing, fillWith, sizeOf, toShader} from './pictures';

export interface Photo {
  size: Size;
  shader: SkShader;
}

/** Null for a photo that cannot be decoded: the temperatures still show. */
export const decodePhoto = (skia: SkiaKit, jpeg: Uint8Array): Photo | null =>
  disposing(disposeLater => {
    const image = decodeImage(skia, jpeg);
    return (
      image && {
        size: sizeOf(disposeLater(image)),
        shader: toShader(skia, image, skia.FilterMode.Linear),
      }
    );
  });

/** Stretches a photo over `size`. Beyond that, its outermost pixels go on. */
export const fillWithPhoto = (
  skia: SkiaKit,
  canvas: SkCanvas,
  photo: Photo,
  size: Size,
): void => {
  canvas.scale(size.width / photo.size.width, size.height / photo.size.height);
  fillWith(skia, canvas, photo.shader);
};
