import {strToU8} from 'fflate';
import sumBy from 'lodash-es/sumBy';
import type {Files} from '../storage/files';
import type {ImageFile, ZipContents} from './contents';
import {MANIFEST_NAME} from './manifest';
import type {PictureTools} from './viewerPage';
import {inlinePicture, pageAround} from './viewerPage';
import {assertFitsZip} from './zipRecords';
import {writeZip} from './zipWriter';

export interface ExportTools extends PictureTools {
  files: Files;
  /** The built viewer, before a project's data is put into it. */
  viewerTemplate: string;
}

const VIEWER_NAME = 'viewer/index.html';

const changedMeanwhile = ({name}: ImageFile): Error =>
  new Error(`${name} could not be read a second time`);

/**
 * Writes a project's ZIP to `path`, holding one image file at a time, and
 * resolves to its size. After a failure, `path` is the caller's to remove.
 */
export const writeProjectZip = async (
  tools: ExportTools,
  {manifest, imageFiles}: ZipContents,
  path: string,
  onProgress?: (fraction: number) => void,
): Promise<number> => {
  const shown = new Set(
    manifest.images.flatMap(image => [
      image.thermalPngPath,
      image.visualJpgPath,
    ]),
  );
  const pictures = imageFiles.filter(({name}) => shown.has(name));
  const json = strToU8(`${JSON.stringify(manifest, null, 2)}\n`);
  const [pageStart, pageEnd] = pageAround(tools.viewerTemplate, manifest);
  // The writer checks the whole ZIP too, but only once it has written it.
  assertFitsZip(imageFiles);

  const totalBytes = sumBy([...imageFiles, ...pictures], 'sizeBytes');
  let doneBytes = 0;
  const read = async (file: ImageFile) => {
    onProgress?.(doneBytes / totalBytes);
    doneBytes += file.sizeBytes;
    const bytes = await tools.files.read(file.storedPath);
    if (bytes?.length !== file.sizeBytes) {
      throw changedMeanwhile(file);
    }
    return bytes;
  };

  const exportedAt = new Date(manifest.exportedAt);
  return writeZip(tools.files, path, async zip => {
    await zip.add(MANIFEST_NAME, exportedAt, json);
    for (const file of imageFiles) {
      const entry = await zip.add(
        file.name,
        new Date(file.modifiedAt),
        await read(file),
      );
      if (entry.crc32 !== file.crc32) {
        throw changedMeanwhile(file);
      }
    }
    await zip.stream(VIEWER_NAME, exportedAt, async append => {
      await append(pageStart);
      for (const file of pictures) {
        await append(inlinePicture(tools, file, await read(file)));
      }
      await append(pageEnd);
    });
  });
};
