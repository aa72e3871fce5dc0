import type {ExportedImage} from '../core/export/manifest';
import {gridSizeOf} from '../core/model/image';
import type {Size} from '../core/thermal/grid';
import type {Unit} from '../core/thermal/units';
import {byId, html} from './dom';
import {labels, overlay} from './overlay';
import {pictureSizes, PIXELS_PER_REM} from './pictureSizes';
import {scaleBar} from './scaleBar';

/** Its size is set before the picture has loaded. */
const frame = (size: Size, ...layers: Element[]): HTMLElement => {
  const element = html('div', {class: 'frame'}, ...layers);
  element.style.width = `${size.width / PIXELS_PER_REM}rem`;
  element.style.aspectRatio = `${size.width / size.height}`;
  return element;
};

/**
 * Those that the export holds, taken from the page's data: the thermal one first.
 * The photo is there to identify the part, so no label covers it.
 */
export const pictures = (image: ExportedImage, unit: Unit): HTMLElement[] => {
  const held = [
    {path: image.thermalPngPath, name: 'Thermal picture', isThermal: true},
    {path: image.visualJpgPath, name: 'Photo', isThermal: false},
  ].filter(({path}) => path !== null);
  const sizes = pictureSizes(gridSizeOf(image), held.length);
  return held.map(({path, name, isThermal}, i) => {
    const picture = byId<HTMLImageElement>(path!);
    picture.alt = `${name} ${image.number}`;
    return html(
      'figure',
      {},
      frame(
        sizes[i],
        picture,
        overlay(
          image,
          sizes[i],
          isThermal ? labels(image, unit, sizes[i]) : [],
        ),
      ),
      isThermal && scaleBar(image, unit),
    );
  });
};
