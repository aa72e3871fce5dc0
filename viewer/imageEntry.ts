import type {ExportedImage, Manifest} from '../core/export/manifest';
import {fileNumber} from '../core/export/manifest';
import {
  adjustmentFacts,
  captureFacts,
  radiometryFacts,
} from '../core/model/facts';
import {gridSizeOf} from '../core/model/image';
import {describeOutOfRange, figuresOf} from '../core/thermal/figures';
import type {Unit} from '../core/thermal/units';
import {incompleteNotice} from './damage';
import type {Child} from './dom';
import {factList, html, titled, titledTags} from './dom';
import {explainFigures} from './legend';
import {pictures} from './pictures';
import {isUpright} from './pictureSizes';
import {readings} from './readings';
import {sheet} from './sheet';
import {simulatedBadge} from './simulatedBadge';

const row = (...parts: Child[]): HTMLElement =>
  html('div', {class: 'row'}, ...parts);

const factGroups = (image: ExportedImage, unit: Unit): HTMLElement =>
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
  );

const annotation = ({notes, tags}: ExportedImage): Child[] => [
  notes.trim() !== '' &&
    titled('Notes', html('p', {class: 'notes written'}, notes)),
  titledTags('Tags', tags),
];

/** The pictures' shape decides what fits beside them. The notes come right under them. */
const content = (image: ExportedImage, unit: Unit): Child[] => {
  const figures = figuresOf(image, unit);
  const [first = false, second = false] = pictures(image, unit);
  const values = readings(figures, unit);
  const remarks = [describeOutOfRange(image, unit), ...explainFigures(figures)];
  const legend = html('p', {class: 'legend'}, remarks.join(' ').trim());
  const facts = factGroups(image, unit);
  if (second && !isUpright(gridSizeOf(image))) {
    return [
      row(first, values),
      legend,
      row(second, facts),
      ...annotation(image),
    ];
  }
  const aside = second ? html('div', {class: 'aside'}, second, values) : values;
  return [row(first, aside), legend, ...annotation(image), facts];
};

export const imageEntry = (
  image: ExportedImage,
  manifest: Manifest,
): HTMLElement =>
  html(
    'article',
    {},
    sheet(
      manifest.project.name,
      [
        html('h2', {}, `Image ${fileNumber(image)}`),
        simulatedBadge(image),
        image.adjustedAt !== null && html('span', {class: 'badge'}, 'Adjusted'),
      ],
      [...incompleteNotice(manifest, image), ...content(image, manifest.unit)],
    ),
  );
