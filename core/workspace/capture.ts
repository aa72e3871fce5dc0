import type {GrabbedFrame} from '../camera/camera';
import {crc32} from '../crc32';
import type {NumberedImage, ThermalImage} from '../model/image';
import {newId} from '../model/stamps';
import type {StoredFile} from '../storage/files';
import {IMAGES} from '../storage/tables';
import {writeFile} from '../storage/writeFile';
import type {Painter} from '../thermal/painter';
import type {Context} from './context';
import {imageFromFrame} from './imageFromFrame';
import type {CaptureRequest} from './workspace';

/** The bytes of an image's files, by their paths. */
const drawFiles = (
  painter: Painter,
  frame: GrabbedFrame,
  image: ThermalImage,
): Map<string, Uint8Array> => {
  const still = painter.render(frame, {
    mode: image.mode === 'msx' ? 'msx' : 'thermal',
    palette: image.palette,
    scale: {lowC: image.scaleLowC, highC: image.scaleHighC},
  });
  try {
    const contents = new Map([
      [image.radiometricPath, frame.radiometricJpeg(() => still.jpeg())],
      [image.thermalPngPath, still.png()],
    ]);
    return image.visualJpgPath && frame.photoJpeg
      ? contents.set(image.visualJpgPath, frame.photoJpeg)
      : contents;
  } finally {
    still.dispose();
  }
};

/** Stores a frame: its files are flushed first, and then its row is committed. */
export const capture = async (
  {host, limits, repository, housekeeper, painter}: Context,
  request: CaptureRequest,
): Promise<NumberedImage> => {
  const id = newId();
  const folder = `images/${id}`;
  // Before waiting for a turn, so that the image has the time of the shutter.
  const image = imageFromFrame(request, limits.range, {id, folder});
  IMAGES.toRow(image);

  return housekeeper.exclusively(async () => {
    await repository.images.assertFreeSlot(image.projectId);
    const contents = drawFiles(painter, request.frame, image);
    return housekeeper.fill(folder, async () => {
      const checks: StoredFile[] = [];
      for (const [path, bytes] of contents) {
        await writeFile(host.files, path, bytes);
        checks.push({path, sizeBytes: bytes.length, crc32: crc32(bytes)});
      }
      return repository.images.add(image, folder, checks);
    });
  });
};
