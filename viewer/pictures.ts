import type {ExportedImage} from '../core/export/manifest';
import type {Size} from '../core/thermal/grid';
import {fitWithin} from '../core/thermal/grid';
import type {Unit} from '../core/thermal/units';
import {byId, html} from './dom';
import {labels, overlay} from './overlay';
import {scaleBar} from './scaleBar';

/** A page is 816 of these pixels wide, on screen and on paper. */
const PIXELS_PER_REM = 16;

/** The room for each picture. It leaves some lines of a Letter page for the note. */
const ROOM = {
  alone: {width: 720, height: 608},
  wide: [
    {width: 584, height: 480},
    {width: 416, height: 336},
  ],
  upright: [
    {width: 432, height: 600},
    {width: 280, height: 400},
  ],
};

export const isUpright = (image: ExportedImage): boolean =>
  image.gridHeight > image.gridWidth;

/** The size is set here, so that the page is laid out before the picture has loaded. */
const frame = (size: Size, ...layers: Element[]): HTMLElement => {
  const element = html('div', {class: 'frame'}, ...layers);
  element.style.width = `${size.width / PIXELS_PER_REM}rem`;
  element.style.aspectRatio = `${size.width / size.height}`;
  return element;
};

/**
 * An image's thermal picture and its photo, as far as the export holds them.
 * The photo is there to identify the part, so no label covers it.
 */
export const pictures = (image: ExportedImage, unit: Unit): HTMLElement[] => {
  const held = [
    {path: image.thermalPngPath, name: 'Thermal picture', isThermal: true},
    {path: image.visualJpgPath, name: 'Photo', isThermal: false},
  ].filter(({path}) => path !== null);
  const pair = isUpright(image) ? ROOM.upright : ROOM.wide;
  return held.map(({path, name, isThermal}, i) => {
    const room = held.length > 1 ? pair[i] : ROOM.alone;
    const size = fitWithin(image.gridWidth / image.gridHeight, room);
    const figures = isThermal ? labels(image, unit, size) : [];
    const picture = byId<HTMLImageElement>(path!);
    picture.alt = `${name} ${image.number}`;
    const framed = frame(size, picture, overlay(image, size, figures));
    return html('figure', {}, framed, isThermal && scaleBar(image, unit));
  });
};
