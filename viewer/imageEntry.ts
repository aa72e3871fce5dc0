import type {ExportedImage} from '../core/export/manifest';
import {fileNumber} from '../core/export/manifest';
import {
  adjustmentFacts,
  captureFacts,
  radiometryFacts,
} from '../core/model/facts';
import {isSimulated} from '../core/model/image';
import {figuresOf, figureWithUnit} from '../core/thermal/figures';
import {READING_NAMES} from '../core/thermal/readings';
import type {Unit} from '../core/thermal/units';
import {factList, html, tagList, titled} from './dom';
import {marker} from './markers';
import {pictures} from './pictures';

const readings = (image: ExportedImage, unit: Unit): HTMLElement =>
  html(
    'dl',
    {class: 'readings'},
    ...figuresOf(image, unit).map(figure =>
      html(
        'div',
        {},
        html(
          'dt',
          {},
          figure.name !== 'avg' &&
            figure.name !== 'delta' &&
            marker(figure.name),
          figure.label,
        ),
        html('dd', {}, figureWithUnit(figure, unit)),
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

export const imageEntry = (image: ExportedImage, unit: Unit): HTMLElement =>
  html(
    'article',
    {},
    html(
      'header',
      {},
      html('h2', {}, `Image ${fileNumber(image)}`),
      isSimulated(image) && html('span', {class: 'simulated'}, 'Simulated'),
    ),
    pictures(image, unit),
    readings(image, unit),
    READING_NAMES.some(name => image.approximate[name]) &&
      html('p', {class: 'muted'}, '≈ marks an approximate reading.'),
    html(
      'div',
      {class: 'groups'},
      titled(
        'Radiometry',
        factList([
          ...radiometryFacts(image, unit),
          ...adjustmentFacts(image, image.capturedRadiometry, unit),
        ]),
      ),
      titled('Capture', factList(captureFacts(image, unit))),
    ),
    image.notes !== '' && titled('Notes', notes(image.notes)),
    image.tags.length > 0 && titled('Tags', tagList(image.tags)),
  );
