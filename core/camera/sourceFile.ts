import {messageOf} from '../errors';
import {
  assertReadableSize,
  readRadiometricJpeg,
} from '../radiometric/radiometricJpeg';
import type {SkiaKit} from '../thermal/painter';
import type {Exposure} from './exposure';

/** A FLIR radiometric JPEG that stands in for a camera. */
export interface SourceFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** An error names the file and the cause. */
export const readSourceFile = async (
  skia: SkiaKit,
  file: SourceFile,
): Promise<Exposure> => {
  try {
    assertReadableSize(file.size);
    return readRadiometricJpeg(skia, await file.read());
  } catch (error) {
    throw new Error(`${file.name}: ${messageOf(error)}`);
  }
};
