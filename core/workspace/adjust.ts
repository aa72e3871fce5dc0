import type {Exposure} from '../camera/exposure';
import {AppError, messageOf} from '../errors';
import type {Rendition, ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import {newId} from '../model/stamps';
import {readThermalData} from '../radiometric/radiometricJpeg';
import type {Fault} from '../storage/checkedFiles';
import {readChecked, writeChecked} from '../storage/checkedFiles';
import {imageFolder} from '../storage/folders';
import type {Choices} from '../thermal/choices';
import type {TemperatureRange} from '../thermal/range';
import type {Analyse} from './analyse';
import {createAnalyser} from './analyse';
import {assertValidScale, givesRendition, toRendition} from './rendition';
import {cannotAdjust, trustedExposure} from './trustedExposure';
import type {Workspace} from './workspace';

/** A stored image, ready to be measured again. */
export interface OpenedImage {
  image: ThermalImage;
  exposure: Exposure;
  /** The edition's, unless the image was stored with a wider one. */
  range: TemperatureRange;
  /** Keeps its last grid, so that saving converts nothing again. */
  analyse: Analyse;
}

/** Null for a file that is lost for good. One that may yet be read is waited for. */
const unlessLost = (
  bytes: Uint8Array | Fault,
  name: string,
): Uint8Array | null => {
  if (bytes === 'cannot be read') {
    throw cannotAdjust(`its ${name} ${bytes}`);
  }
  return typeof bytes === 'string' ? null : bytes;
};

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
  const photo =
    visualJpgPath === null
      ? null
      : unlessLost(await read(visualJpgPath), 'photo');
  const range = {
    lowC: Math.min(limits.range.lowC, image.rangeLowC),
    highC: Math.max(limits.range.highC, image.rangeHighC),
  };
  const analyse = createAnalyser(host.skia, range);
  const inFile = {...readCounts(file), photoJpeg: photo};
  return {
    image,
    range,
    exposure: trustedExposure(image, inFile, analyse),
    analyse,
  };
};

const hasPicture = async (
  {host, images}: Workspace,
  id: string,
  {thermalPngPath}: Rendition,
) => {
  const check = (await images.checksOf(id)).get(thermalPngPath);
  const bytes = await readChecked(host.files, thermalPngPath, check);
  return unlessLost(bytes, 'thermal picture') !== null;
};

const dropAdjustment = ({images, housekeeper}: Workspace, id: string) =>
  housekeeper.exclusively(() =>
    images.setRendition(id, null).finally(() => housekeeper.sweep()),
  );

/** Needs no file but the captured picture, which is kept for this. */
export const restoreCaptured = async (
  workspace: Workspace,
  id: string,
): Promise<ThermalImage> => {
  const captured = capturedRendition(await workspace.images.get(id));
  if (!(await hasPicture(workspace, id, captured))) {
    throw new AppError(
      'not_adjustable',
      'The captured picture is lost, so the adjusted one is kept.',
    );
  }
  return dropAdjustment(workspace, id);
};

/**
 * Stores an image as measured under new choices. The new pictures go into a
 * folder of their own, and one commit then swaps them in.
 */
export const adjust = async (
  workspace: Workspace,
  {image, exposure, range, analyse}: OpenedImage,
  choices: Choices,
): Promise<ThermalImage> => {
  const {host, images, housekeeper, painter} = workspace;
  const current = await images.get(image.id);
  const captured = capturedRendition(image);
  const isDrawnAs = async (rendition: Rendition) =>
    givesRendition(choices, rendition) &&
    hasPicture(workspace, image.id, rendition);
  if (await isDrawnAs(current)) {
    return current;
  }
  if (await isDrawnAs(captured)) {
    return dropAdjustment(workspace, image.id);
  }
  assertValidScale(choices, range);
  const analysis = analyse(exposure, choices);
  const folder = `${imageFolder(image.id)}/${newId()}`;
  const rendition = toRendition(analysis, choices, folder);
  const turnedPhoto =
    choices.quarterTurns === 0 ? null : analysis.subject.photoJpeg;
  if (!turnedPhoto) {
    rendition.visualJpgPath = captured.visualJpgPath;
  }

  const write = (path: string, bytes: Uint8Array) =>
    writeChecked(host.files, path, bytes);
  const writeFiles = async () => [
    await write(
      rendition.thermalPngPath,
      await painter.renderPng(analysis.subject, analysis.style, host.pause),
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
