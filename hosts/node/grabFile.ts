import {readFile, stat} from 'node:fs/promises';
import type {GrabbedFrame} from '../../core/camera/camera';
import {grabExposure} from '../../core/camera/exposure';
import {readSourceFile} from '../../core/camera/sourceFile';
import type {SkiaKit} from '../../core/thermal/painter';
import type {Radiometry} from '../../core/thermal/radiometry';
import {unlessMissing} from './disk';
import {wholeBytes} from './files';

/** A file's frame under a radiometry. An error names the file. */
export const grabFile = async (
  skia: SkiaKit,
  {name, path}: {name: string; path: string},
  radiometry: Radiometry,
): Promise<GrabbedFrame> => {
  const entry = await stat(path).catch(() => undefined);
  const read = async () => {
    if (entry && !entry.isFile()) {
      throw new Error('This is not a file.');
    }
    const bytes = await unlessMissing(readFile(path), null);
    if (!bytes) {
      throw new Error('There is no such file.');
    }
    return wholeBytes(bytes);
  };
  const file = {name, size: entry?.size ?? 0, read};
  return grabExposure(await readSourceFile(skia, file), radiometry);
};
