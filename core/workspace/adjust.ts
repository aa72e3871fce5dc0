import type {Exposure} from '../camera/exposure';
import {AppError} from '../errors';
import {choicesOf, differencesOf} from '../model/adjustments';
import type {Rendition, ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import {newId} from '../model/stamps';
import {readThermalData} from '../radiometric/radiometricJpeg';
import {unlessRefused} from '../radiometric/refusal';
import type {Fault} from '../storage/checkedFiles';
import {readChecked, writeChecked} from '../storage/checkedFiles';
import {imageFolder} from '../storage/folders';
import {readKeptGrid} from '../storage/keptGrid';
import type {Choices} from '../thermal/choices';
import type {TemperatureRange} from '../thermal/range';
import {turnJpeg} from '../thermal/turnJpeg';
import type {Analyse} from './analyse';
import {createAnalyser} from './analyse';
import {fileExposure} from './fileExposure';
import type {KeptExposure} from './keptExposure';
import {keptExposure} from './keptExposure';
import {assertValidScale, toRendition} from './rendition';
import type {Workspace} from './workspace';

/** A stored image, ready to be measured again. */
export interface OpenedImage {
  image: ThermalImage;
  exposure: Exposure | KeptExposure;
  /** The edition's range, unless the image was stored with a wider one. */
  range: TemperatureRange;
  /** Remembers its last grid, so that saving converts nothing again. */
  analyse: Analyse;
}

const cannotAdjust = (why: string) =>
  new AppError(
    'not_adjustable',
    `This image cannot be measured again: ${why}.`,
  );

/** Null for a missing or damaged file. A failed read throws, as the next may succeed. */
const unlessLost = (content: Uint8Array | Fault, name: string) => {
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
    keptGrid: () => readKeptGrid(host.files, image, checks),
    picture: async ({thermalPngPath}: Rendition) =>
      unlessLost(await read(thermalPngPath), 'thermal picture'),
    photo: async ({visualJpgPath}: Rendition) =>
      visualJpgPath === null
        ? null
        : unlessLost(await read(visualJpgPath), 'photo'),
  };
};

const exposureOf = async (
  image: ThermalImage,
  files: Awaited<ReturnType<typeof filesOf>>,
  photoJpeg: Uint8Array | null,
  analyse: Analyse,
) => {
  const file = await files.radiometric();
  if (image.gridNotes.stream) {
    const kept = await files.keptGrid();
    if (typeof kept === 'string') {
      throw cannotAdjust(`its grid of temperatures ${kept}`);
    }
    const sdkFile = unlessLost(file, 'radiometric file');
    return keptExposure(image, kept, sdkFile, photoJpeg);
  }
  if (typeof file === 'string') {
    throw cannotAdjust(`its radiometric file ${file}`);
  }
  const data = unlessRefused(() => readThermalData(file));
  const exposure = data && fileExposure(image, {...data, photoJpeg}, analyse);
  if (!exposure) {
    throw cannotAdjust('its radiometric file does not give its readings');
  }
  return exposure;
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
  const exposure = await exposureOf(image, files, photoJpeg, analyse);
  // Throws if an earlier version stored a radiometry that must be refused.
  analyse(exposure, choicesOf(image));
  return {image, range, exposure, analyse};
};

const dropAdjustment = ({images, housekeeper}: Workspace, id: string) =>
  housekeeper.exclusively(() =>
    images.setRendition(id, null).finally(() => housekeeper.sweep()),
  );

const cannotRestore = (name: string) =>
  new AppError(
    'not_adjustable',
    `The captured ${name} is lost, so the adjusted one stays.`,
  );

/** Drops an adjustment without measuring, so it needs only the captured pictures. */
export const restoreCaptured = async (
  workspace: Workspace,
  id: string,
): Promise<ThermalImage> => {
  const image = await workspace.images.get(id);
  const captured = capturedRendition(image);
  const files = await filesOf(workspace, image);
  if (!(await files.picture(captured))) {
    throw cannotRestore('picture');
  }
  if (!(await files.photo(captured)) && (await files.photo(image))) {
    throw cannotRestore('photo');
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
    differencesOf(choices, rendition).length === 0 &&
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
  // Each encoding costs quality, so a stored photo with this turn is reused.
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
