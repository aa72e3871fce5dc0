import type {Exposure} from '../camera/exposure';
import {AppError, messageOf} from '../errors';
import type {Rendition, ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import {newId} from '../model/stamps';
import {readThermalData} from '../radiometric/radiometricJpeg';
import type {Fault} from '../storage/checkedFiles';
import {readChecked, writeChecked} from '../storage/checkedFiles';
import {imageFolder} from '../storage/folders';
import {readKeptGrid} from '../storage/keptGrid';
import type {Choices} from '../thermal/choices';
import type {TemperatureRange} from '../thermal/range';
import {turnJpeg} from '../thermal/turnJpeg';
import type {Analyse} from './analyse';
import {createAnalyser} from './analyse';
import {keptExposure} from './keptExposure';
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
const unlessLost = <Content extends object>(
  content: Content | Fault,
  name: string,
): Content | null => {
  if (content === 'cannot be read') {
    throw cannotAdjust(`its ${name} ${content}`);
  }
  return typeof content === 'string' ? null : content;
};

/** Reads an image's files, each checked against what was saved. */
const filesOf = async ({host, images}: Workspace, image: ThermalImage) => {
  const checks = await images.checksOf(image.id);
  const read = (path: string) =>
    readChecked(host.files, path, checks.get(path));
  return {
    radiometric: () => read(image.radiometricPath),
    keptGrid: async () =>
      unlessLost(
        await readKeptGrid(host.files, image, checks),
        'grid of temperatures',
      ),
    picture: async ({thermalPngPath}: Rendition) =>
      unlessLost(await read(thermalPngPath), 'thermal picture'),
    photo: async ({visualJpgPath}: Rendition) =>
      visualJpgPath === null
        ? null
        : unlessLost(await read(visualJpgPath), 'photo'),
  };
};

const readCounts = (file: Uint8Array | Fault) => {
  if (typeof file === 'string') {
    throw cannotAdjust(`its radiometric file ${file}`);
  }
  try {
    return readThermalData(file);
  } catch (error) {
    const cause = messageOf(error).replace(/\.$/, '');
    throw cannotAdjust(`its radiometric file cannot be used (${cause})`);
  }
};

/** Rejects with the reason if the image cannot be measured again. */
export const openImage = async (
  workspace: Workspace,
  id: string,
): Promise<OpenedImage> => {
  const {host, limits, images} = workspace;
  const image = await images.get(id);
  const files = await filesOf(workspace, image);
  const turnedBack = (photo: Uint8Array | null) =>
    photo && turnJpeg(host.skia, photo, (4 - image.quarterTurns) % 4);
  const photoJpeg =
    (await files.photo(capturedRendition(image))) ??
    turnedBack(await files.photo(image));
  const range = {
    lowC: Math.min(limits.range.lowC, image.rangeLowC),
    highC: Math.max(limits.range.highC, image.rangeHighC),
  };
  const analyse = createAnalyser(host.skia, range);
  const file = await files.radiometric();
  const kept = await files.keptGrid();
  const exposure = kept
    ? keptExposure(
        image,
        kept,
        unlessLost(file, 'radiometric file'),
        photoJpeg,
        analyse,
      )
    : trustedExposure(image, {...readCounts(file), photoJpeg}, analyse);
  return {image, range, exposure, analyse};
};

const dropAdjustment = ({images, housekeeper}: Workspace, id: string) =>
  housekeeper.exclusively(() =>
    images.setRendition(id, null).finally(() => housekeeper.sweep()),
  );

const keptBecauseLost = (name: string) =>
  new AppError(
    'not_adjustable',
    `The captured ${name} is lost, so the adjusted one is kept.`,
  );

/** Needs no file but the captured pictures, which are kept for this. */
export const restoreCaptured = async (
  workspace: Workspace,
  id: string,
): Promise<ThermalImage> => {
  const image = await workspace.images.get(id);
  const captured = capturedRendition(image);
  const files = await filesOf(workspace, image);
  if (!(await files.picture(captured))) {
    throw keptBecauseLost('picture');
  }
  if (!(await files.photo(captured)) && (await files.photo(image))) {
    throw keptBecauseLost('photo');
  }
  return dropAdjustment(workspace, id);
};

/**
 * Stores an image as measured under new choices, or draws again what it has
 * lost. The new pictures go into a folder of their own, and one commit then
 * swaps them in.
 */
export const adjust = async (
  workspace: Workspace,
  {image, exposure, range, analyse}: OpenedImage,
  choices: Choices,
): Promise<ThermalImage> => {
  const {host, images, housekeeper, painter} = workspace;
  const current = await images.get(image.id);
  const captured = capturedRendition(image);
  const files = await filesOf(workspace, current);
  const isDrawnAs = async (rendition: Rendition) =>
    givesRendition(choices, rendition) &&
    (await files.picture(rendition)) &&
    (!exposure.photoJpeg || (await files.photo(rendition)));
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
  // A photo that already lies this way is not encoded once more.
  const photoOf = async (stored: Rendition) =>
    stored.quarterTurns === choices.quarterTurns ? files.photo(stored) : null;
  const ownPhoto = (await photoOf(captured))
    ? null
    : ((await photoOf(current)) ?? analysis.subject.photoJpeg);
  if (!ownPhoto) {
    rendition.visualJpgPath = captured.visualJpgPath;
  }

  const write = (path: string, bytes: Uint8Array) =>
    writeChecked(host.files, path, bytes);
  const writeFiles = async () => [
    await write(
      rendition.thermalPngPath,
      await painter.renderPng(analysis.subject, analysis.style, host.pause),
    ),
    ...(ownPhoto ? [await write(rendition.visualJpgPath!, ownPhoto)] : []),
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
