import compact from 'lodash-es/compact';
import pick from 'lodash-es/pick';
import type {GrabbedFrame} from '../camera/camera';
import type {GridNotes, NewImage} from '../model/image';
import type {Fix} from '../model/location';
import {newId, timestamp} from '../model/stamps';
import {writeChecked} from '../storage/checkedFiles';
import {imageFolder} from '../storage/folders';
import type {AddedImage} from '../storage/imageStore';
import {keptGridPath} from '../storage/keptGrid';
import type {Choices} from '../thermal/choices';
import {shrinkToJpeg} from '../thermal/pictures';
import type {Analysis} from './analyse';
import {createAnalyser} from './analyse';
import {assertValidScale, toRendition} from './rendition';
import type {Workspace} from './workspace';

export interface CaptureRequest {
  projectId: string;
  frame: GrabbedFrame;
  /** Their radiometry is ignored: the frame has its own. */
  choices: Choices;
  fix: Fix | null;
}

const isDistance = (metres: number | null) =>
  metres !== null && metres >= 0 && metres < Infinity;

/** The valid parts of a fix, so that a bad position never fails a capture. */
const positionOf = (fix: Fix | null) =>
  fix && Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180
    ? {
        lat: fix.lat,
        lon: fix.lon,
        gpsAccuracyM: isDistance(fix.accuracyM) ? fix.accuracyM : null,
      }
    : {lat: null, lon: null, gpsAccuracyM: null};

const gridNotesOf = (frame: GrabbedFrame): GridNotes => {
  const {sdkFile, roughCalibration, exactRange = {}} = frame;
  return {
    ...pick(frame, 'coldFraction', 'overflowedFraction'),
    fileTurns: sdkFile?.turns ?? 0,
    ...(sdkFile && {stream: {roughCalibration, exactRange}}),
  };
};

/** The record of an image taken now. All its figures come from the one frame. */
export const newImage = (
  {projectId, frame, choices, fix}: CaptureRequest,
  analysis: Analysis,
  id: string,
): NewImage => ({
  id,
  projectId,
  capturedAt: timestamp(),
  ...toRendition(analysis, choices, imageFolder(id)),
  cameraModel: frame.model,
  cameraSerial: frame.serial,
  nucAtCapture: frame.lastNucAt,
  ...positionOf(fix),
  notes: '',
  tags: [],
  radiometricPath: `${imageFolder(id)}/radiometric.jpg`,
  gridNotes: gridNotesOf(frame),
  adjustedAt: null,
  asCaptured: null,
});

/** Stores a frame: its files are flushed first, and then its row is committed. */
export const capture = async (
  workspace: Workspace,
  request: CaptureRequest,
): Promise<AddedImage> => {
  const {host, limits, images, housekeeper, painter} = workspace;
  const {frame, choices} = request;
  assertValidScale(choices, limits.range);
  const analysis = createAnalyser(host.skia, limits.range)(frame, choices);
  // Made before the capture queues behind other jobs, so that the image has the time of the shutter.
  const image = newImage(request, analysis, newId());
  const folder = imageFolder(image.id);

  const write = (path: string, bytes: Uint8Array) =>
    writeChecked(host.files, path, bytes);
  const writeDrawn = async () => {
    const png = await painter.renderPng(frame, analysis.style, host.pause);
    // The preview is made after the first write, so that the screen can draw in between.
    const preview = () => shrinkToJpeg(host.skia, png, Infinity);
    return [
      await write(image.thermalPngPath, png),
      await write(image.radiometricPath, frame.radiometricJpeg(preview)),
    ];
  };
  const writeFiles = async () => {
    // What needs no drawing goes to the disk meanwhile.
    const writes = compact([
      frame.photoJpeg && write(image.visualJpgPath!, frame.photoJpeg),
      frame.sdkFile &&
        write(keptGridPath(image.id), new Uint8Array(frame.grid.codes.buffer)),
      writeDrawn(),
    ]);
    // No write may be under way when the folder of a failed capture is swept.
    await Promise.allSettled(writes);
    return (await Promise.all(writes)).flat();
  };

  return housekeeper.exclusively(async () => {
    await images.assertAddable(image);
    return housekeeper.fill(folder, async () =>
      images.add(image, {folder, checks: await writeFiles()}),
    );
  });
};
