import type {ExportedImage} from '../core/export/manifest';
import {PALETTES} from '../core/thermal/palettes';
import {TICK_FRACTIONS, valueAlong} from '../core/thermal/stops';
import type {Unit} from '../core/thermal/units';
import {formatDegrees, unitSign} from '../core/thermal/units';
import {html, svg} from './dom';

const tick = (fraction: number, text: string): HTMLElement => {
  const element = html('span', {class: 'tick'}, text);
  element.style.bottom = `${fraction * 100}%`;
  return element;
};

/**
 * The palette runs evenly along the bar, and the figures follow the image's stops.
 * It is SVG, because printing may drop backgrounds.
 */
export const scaleBar = (image: ExportedImage, unit: Unit): HTMLElement => {
  const {stops} = PALETTES[image.palette];
  const id = `scale-${image.number}`;
  const gradient = svg(
    'linearGradient',
    {id, x1: 0, y1: 1, x2: 0, y2: 0},
    ...stops.map((color, i) =>
      svg('stop', {offset: i / (stops.length - 1), 'stop-color': color}),
    ),
  );
  const ticks = [0, ...TICK_FRACTIONS, 1].map(fraction => {
    const celsius = valueAlong(image.scaleStopsC, fraction);
    return tick(fraction, `${formatDegrees(celsius, unit)} ${unitSign(unit)}`);
  });
  return html(
    'div',
    {class: 'scale'},
    svg(
      'svg',
      {role: 'img', 'aria-label': 'Temperature scale'},
      gradient,
      svg('rect', {width: '100%', height: '100%', fill: `url(#${id})`}),
    ),
    ...ticks.reverse(),
  );
};
