import type {SkPicture} from '@shopify/react-native-skia';
import type {Painter, SkiaKit} from '../../../core/thermal/painter';
import {createPainter} from '../../../core/thermal/skiaPainter';

/** The UI thread takes a picture a little after it is handed over, so the last few stay. */
const KEPT = 4;
const LINGER_MS = 500;

export interface Reel extends Pick<Painter, 'record' | 'dispose'> {
  blank: SkPicture;
}

/** A painter that disposes of its own pictures once they cannot be on screen. */
export const createReel = (skia: SkiaKit): Reel => {
  const painter = createPainter(skia);
  const recorder = skia.Skia.PictureRecorder();
  recorder.beginRecording();
  const blank = recorder.finishRecordingAsPicture();
  recorder.dispose();
  const pictures: SkPicture[] = [];

  return {
    blank,
    record: (...subject) => {
      const picture = painter.record(...subject);
      if (pictures.push(picture) > KEPT) {
        pictures.shift()?.dispose();
      }
      return picture;
    },
    dispose: () => {
      setTimeout(
        () => [blank, ...pictures, painter].forEach(each => each.dispose()),
        LINGER_MS,
      );
    },
  };
};
