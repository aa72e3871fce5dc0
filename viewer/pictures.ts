import type {ExportedImage} from '../core/export/manifest';
import type {MarkerName} from '../core/thermal/markers';
import {placesOf} from '../core/thermal/markers';
import {PALETTES} from '../core/thermal/palettes';
import type {Unit} from '../core/thermal/units';
import {formatDegrees, unitSign} from '../core/thermal/units';
import {byId, html, svg} from './dom';
import {marker} from './markers';

/** Takes a picture from the page's data. Its size is set before it has loaded. */
const framed = (
  {gridWidth, gridHeight}: ExportedImage,
  path: string,
  alt: string,
): HTMLElement => {
  const picture = Object.assign(byId<HTMLImageElement>(path), {alt});
  const frame = html('div', {class: 'frame'}, picture);
  frame.style.setProperty('--shape', String(gridWidth / gridHeight));
  return frame;
};

const thermalPicture = (image: ExportedImage): HTMLElement => {
  const alt = `Thermal picture ${image.number}`;
  const frame = framed(image, image.thermalPngPath!, alt);
  for (const [name, {x, y}] of Object.entries(placesOf(image))) {
    const mark = frame.appendChild(marker(name as MarkerName));
    Object.assign(mark.style, {left: `${x * 100}%`, top: `${y * 100}%`});
  }
  return frame;
};

/** SVG, because printing drops backgrounds. */
const scale = (image: ExportedImage, unit: Unit): HTMLElement => {
  const {stops} = PALETTES[image.palette];
  const id = `scale-${image.number}`;
  const end = (celsius: number) =>
    html('span', {}, `${formatDegrees(celsius, unit)} ${unitSign(unit)}`);
  const gradient = svg(
    'linearGradient',
    {id, x1: 0, y1: 1, x2: 0, y2: 0},
    ...stops.map((color, i) =>
      svg('stop', {offset: i / (stops.length - 1), 'stop-color': color}),
    ),
  );
  return html(
    'div',
    {class: 'scale'},
    end(image.scaleHighC),
    svg(
      'svg',
      {role: 'img', 'aria-label': 'Temperature scale'},
      gradient,
      svg('rect', {width: '100%', height: '100%', fill: `url(#${id})`}),
    ),
    end(image.scaleLowC),
  );
};

export const pictures = (image: ExportedImage, unit: Unit): HTMLElement =>
  html(
    'div',
    {class: 'pictures'},
    image.thermalPngPath !== null && thermalPicture(image),
    scale(image, unit),
    image.visualJpgPath
      ? framed(image, image.visualJpgPath, `Photo ${image.number}`)
      : html('p', {class: 'no-photo'}, 'No photo'),
  );
