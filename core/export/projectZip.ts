import {strToU8} from 'fflate';
import sumBy from 'lodash-es/sumBy';
import type {DamagedImage, NumberedImage} from '../model/image';
import type {Project} from '../model/project';
import type {FileCheck, Files} from '../storage/files';
import type {Unit} from '../thermal/units';
import type {FaultyFile, ImageFile} from './imageFiles';
import {damagedImages, listImageFiles, readImageFile} from './imageFiles';
import {createManifest} from './manifest';
import type {PictureTools} from './viewerPage';
import {
  inlinePicture,
  inlinePictureBytes,
  isShownInViewer,
  pageAround,
} from './viewerPage';
import {assertFitsZip} from './zipRecords';
import {ZipWriter} from './zipWriter';

export interface ExportTools extends PictureTools {
  files: Files;
  /** The built viewer, before a project's data is put into it. */
  viewerTemplate: string;
}

export interface ExportOptions {
  unit: Unit;
  /** Damaged images that the user has agreed to leave out. */
  leaveOut?: string[];
  /** The share of the work that is done, 0–1. */
  onProgress?: (share: number) => void;
}

export interface ProjectSnapshot {
  project: Project;
  images: NumberedImage[];
  /** By stored path. */
  checks: Map<string, FileCheck>;
  exportedAt: string;
}

export type ZipResult =
  | {outcome: 'written'; sizeBytes: number}
  | {outcome: 'damaged'; images: DamagedImage[]};

const MANIFEST_NAME = 'project.json';
const VIEWER_NAME = 'viewer/index.html';

/**
 * Writes a project's ZIP to `path` and flushes it, holding one image file at a
 * time. Unless the outcome is `written`, what is at `path` is no ZIP, and is
 * the caller's to remove.
 */
export const writeProjectZip = async (
  tools: ExportTools,
  {project, images, checks, exportedAt}: ProjectSnapshot,
  path: string,
  {unit, leaveOut = [], onProgress}: ExportOptions,
): Promise<ZipResult> => {
  const kept = images.filter(({id}) => !leaveOut.includes(id));
  const imageFiles = listImageFiles(kept, checks);
  const pictures = imageFiles.filter(isShownInViewer);
  const manifest = createManifest(project, kept, exportedAt, unit);
  const json = strToU8(`${JSON.stringify(manifest, null, 2)}\n`);
  const [pageStart, pageEnd] = pageAround(tools.viewerTemplate, manifest);
  const pageBytes =
    pageStart.length + sumBy(pictures, inlinePictureBytes) + pageEnd.length;
  assertFitsZip([
    {name: MANIFEST_NAME, sizeBytes: json.length},
    ...imageFiles,
    {name: VIEWER_NAME, sizeBytes: pageBytes},
  ]);

  const faulty: FaultyFile[] = [];
  const totalBytes = sumBy([...imageFiles, ...pictures], 'sizeBytes');
  let doneBytes = 0;
  const readEach = async (
    list: ImageFile[],
    write: (file: ImageFile, bytes: Uint8Array) => Promise<void>,
  ) => {
    for (const file of list) {
      onProgress?.(doneBytes / totalBytes);
      const bytes = await readImageFile(tools.files, file);
      if (typeof bytes === 'string') {
        faulty.push({file, fault: bytes});
      } else {
        await write(file, bytes);
      }
      doneBytes += file.sizeBytes;
    }
  };

  const output = await tools.files.create(path);
  const zip = new ZipWriter(output);
  let sizeBytes: number | undefined;
  try {
    await zip.add(MANIFEST_NAME, new Date(exportedAt), json);
    await readEach(imageFiles, async (file, bytes) => {
      const captured = new Date(file.image.capturedAt);
      const entry = await zip.add(file.name, captured, bytes);
      if (entry.crc32 !== file.crc32) {
        faulty.push({file, fault: 'is damaged'});
      }
    });
    if (faulty.length === 0) {
      await zip.stream(VIEWER_NAME, new Date(exportedAt), async append => {
        await append(pageStart);
        await readEach(pictures, (file, bytes) =>
          append(inlinePicture(tools, file, bytes)),
        );
        await append(pageEnd);
      });
    }
    if (faulty.length > 0) {
      return {outcome: 'damaged', images: damagedImages(faulty)};
    }
    sizeBytes = await zip.end();
  } finally {
    await (sizeBytes === undefined ? output.abandon() : output.finish());
  }
  onProgress?.(1);
  return {outcome: 'written', sizeBytes};
};
