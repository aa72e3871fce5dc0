import {fileNumber} from '../core/export/manifest';
import {captureFacts, radiometryFacts} from '../core/model/facts';
import type {NumberedImage} from '../core/model/image';
import {isSimulated} from '../core/model/image';
import {
  formatReadingWithUnit,
  READING_LABELS,
  READING_NAMES,
} from '../core/thermal/readings';
import type {Unit} from '../core/thermal/units';
import {factList, html, tagList, titled} from './dom';
import {marker} from './markers';
import {pictures} from './pictures';

const readings = (image: NumberedImage, unit: Unit): HTMLElement =>
  html(
    'dl',
    {class: 'readings'},
    ...READING_NAMES.map(name =>
      html(
        'div',
        {},
        html('dt', {}, name !== 'avg' && marker(name), READING_LABELS[name]),
        html('dd', {}, formatReadingWithUnit(image, name, unit)),
      ),
    ),
  );

/** Each line break has an element, so that a crowded page can print it as ¶. */
const notes = (text: string): HTMLElement =>
  html(
    'p',
    {class: 'notes written'},
    ...text
      .split(/(\n)/)
      .map(part =>
        part === '\n' ? html('span', {class: 'line-end'}, part) : part,
      ),
  );

export const imageEntry = (image: NumberedImage, unit: Unit): HTMLElement =>
  html(
    'article',
    {},
    html(
      'header',
      {},
      html('h2', {}, `Image ${fileNumber(image)}`),
      isSimulated(image) && html('span', {class: 'simulated'}, 'Simulated'),
      html('span', {class: 'muted'}, image.thermalPngPath),
    ),
    pictures(image, unit),
    readings(image, unit),
    READING_NAMES.some(name => image.approximate[name]) &&
      html('p', {class: 'muted'}, '≈ marks an approximate reading.'),
    html(
      'div',
      {class: 'groups'},
      titled('Radiometry', factList(radiometryFacts(image, unit))),
      titled('Capture', factList(captureFacts(image, unit))),
    ),
    image.notes !== '' && titled('Notes', notes(image.notes)),
    image.tags.length > 0 && titled('Tags', tagList(image.tags)),
  );
