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

const printSized = (skia: SkiaKit, photo: Uint8Array): Uint8Array => {
  try {
    return shrinkToJpeg(skia, photo, PHOTO_LONG_SIDE);
  } catch {
    // A photo that cannot be decoded must not stop the project's export.
    return photo;
  }
};

/** A thermal picture goes in as it is, since its colours are its temperatures. */
export const inlinePicture = (
  {skia, base64}: PictureTools,
  {name, field}: ImageFile,
  bytes: Uint8Array,
): Uint8Array => {
  const isPhoto = field === 'visualJpgPath';
  const picture =
    isPhoto && bytes.length > SMALL_PHOTO_BYTES
      ? printSized(skia, bytes)
      : bytes;
  const source = `data:image/${isPhoto ? 'jpeg' : 'png'};base64,${base64.encode(picture)}`;
  return strToU8(`\n<img id="${name}" src="${source}">`);
};
