import type {Exposure} from '../camera/exposure';
import {messageOf} from '../errors';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import {newId} from '../model/stamps';
import {readThermalData} from '../radiometric/radiometricJpeg';
import {readChecked, writeChecked} from '../storage/checkedFiles';
import {imageFolder} from '../storage/folders';
import type {Choices} from '../thermal/choices';
import type {Analyse} from './analyse';
import {createAnalyser} from './analyse';
import {assertValidScale, givesRendition, toRendition} from './rendition';
import {cannotAdjust, trustedExposure} from './trustedExposure';
import type {Workspace} from './workspace';

/** A stored image, ready to be measured again. */
export interface OpenedImage {
  image: ThermalImage;
  exposure: Exposure;
  /** Keeps its last grid, so that saving converts nothing again. */
  analyse: Analyse;
}

const readCounts = (file: Uint8Array) => {
  try {
    return readThermalData(file);
  } catch (error) {
    const cause = messageOf(error).replace(/\.$/, '');
    throw cannotAdjust(`its radiometric file cannot be used (${cause})`);
  }
};

/** Rejects with the reason if the image cannot be measured again. */
export const openImage = async (
  {host, limits, images}: Workspace,
  id: string,
): Promise<OpenedImage> => {
  const image = await images.get(id);
  const checks = await images.checksOf(id);
  const read = (path: string) =>
    readChecked(host.files, path, checks.get(path));
  const file = await read(image.radiometricPath);
  if (typeof file === 'string') {
    throw cannotAdjust(`its radiometric file ${file}`);
  }
  const {visualJpgPath} = capturedRendition(image);
  const photo = visualJpgPath === null ? null : await read(visualJpgPath);
  // A photo that is lost costs only the photo. One that may yet be read is waited for.
  if (photo === 'cannot be read') {
    throw cannotAdjust(`its photo ${photo}`);
  }
  return {
    image,
    exposure: {
      ...trustedExposure(image, readCounts(file)),
      photoJpeg: typeof photo === 'string' ? null : photo,
    },
    analyse: createAnalyser(host.skia, limits.range),
  };
};

/** Needs no file but the captured pictures, which are kept for this. */
export const restoreCaptured = (
  {images, housekeeper}: Workspace,
  id: string,
): Promise<ThermalImage> =>
  housekeeper.exclusively(() =>
    images.setRendition(id, null).finally(() => housekeeper.sweep()),
  );

/**
 * Stores an image as measured under new choices. The new pictures go into a
 * folder of their own, and one commit then swaps them in.
 */
export const adjust = async (
  workspace: Workspace,
  {image, exposure, analyse}: OpenedImage,
  choices: Choices,
): Promise<ThermalImage> => {
  const {host, limits, images, housekeeper, painter} = workspace;
  const current = await images.get(image.id);
  const captured = capturedRendition(image);
  if (givesRendition(choices, current)) {
    return current;
  }
  if (givesRendition(choices, captured)) {
    return restoreCaptured(workspace, image.id);
  }
  assertValidScale(choices, limits.range);
  const analysis = analyse(exposure, choices);
  const folder = `${imageFolder(image.id)}/${newId()}`;
  const rendition = toRendition(analysis, choices, folder);
  const turnedPhoto =
    choices.quarterTurns === 0 ? null : analysis.frame.photoJpeg;
  if (!turnedPhoto) {
    rendition.visualJpgPath = captured.visualJpgPath;
  }

  const write = (path: string, bytes: Uint8Array) =>
    writeChecked(host.files, path, bytes);
  const writeFiles = async () => [
    await write(
      rendition.thermalPngPath,
      await painter.renderPng(analysis.frame, analysis.style, host.pause),
    ),
    ...(turnedPhoto
      ? [await write(rendition.visualJpgPath!, turnedPhoto)]
      : []),
  ];

  return housekeeper.exclusively(() =>
    housekeeper.fill(folder, async () =>
      images.setRendition(image.id, {
        rendition,
        folder,
        checks: await writeFiles(),
      }),
    ),
  );
};
