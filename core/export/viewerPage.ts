// How a project goes into the viewer's page. The viewer reads it back by id.
import {strToU8} from 'fflate';
import type {Base64} from '../base64';
import type {SkiaKit} from '../thermal/painter';
import {shrinkToJpeg} from '../thermal/pictures';
import type {ImageFile} from './contents';
import type {Manifest} from './manifest';

export interface PictureTools {
  skia: SkiaKit;
  base64: Base64;
}

const DATA_SLOT = '<!-- project data -->';

/** 220 dpi for a photo that is printed with its thermal picture. */
const PHOTO_LONG_SIDE = 800;
/** Shrinking a photo of this size or less would save too little for its time. */
const SMALL_PHOTO_BYTES = 192 * 1024;

/** The page before and after its pictures. */
export const pageAround = (
  template: string,
  manifest: Manifest,
): [Uint8Array, Uint8Array] => {
  const [before, after] = template.split(DATA_SLOT);
  // With no "<" left, no text can end the element or open a comment in it.
  const json = JSON.stringify(manifest).replace(/</g, '\\u003c');
  const data = `<script type="application/json" id="manifest">${json}</script>`;
  return [strToU8(before + data), strToU8(after)];
};

const needsShrinking = ({field, sizeBytes}: ImageFile): boolean =>
  field === 'visualJpgPath' && sizeBytes > SMALL_PHOTO_BYTES;

const printSized = (skia: SkiaKit, photo: Uint8Array): Uint8Array => {
  try {
    return shrinkToJpeg(skia, photo, PHOTO_LONG_SIDE);
  } catch {
    // It is what the camera gave, and must not block the project for good.
    return photo;
  }
};

const imageElement = ({name, field}: ImageFile, base64: string): string => {
  const type = field === 'thermalPngPath' ? 'png' : 'jpeg';
  return `\n<img id="${name}" src="data:image/${type};base64,${base64}">`;
};

/** A thermal picture goes in as it is, since its colours are its temperatures. */
export const inlinePicture = (
  {skia, base64}: PictureTools,
  file: ImageFile,
  bytes: Uint8Array,
): Uint8Array => {
  const picture = needsShrinking(file) ? printSized(skia, bytes) : bytes;
  return strToU8(imageElement(file, base64.encode(picture)));
};

/** Exact, but for a shrunk photo, which is taken to be a small one. */
export const inlinePictureBytes = (file: ImageFile): number => {
  const sizeBytes = needsShrinking(file) ? SMALL_PHOTO_BYTES : file.sizeBytes;
  return imageElement(file, '').length + 4 * Math.ceil(sizeBytes / 3);
};
