import type {ExportedImage, Manifest} from '../core/export/manifest';
import {fileNumber} from '../core/export/manifest';
import {
  adjustmentFacts,
  captureFacts,
  radiometryFacts,
} from '../core/model/facts';
import {describeOutOfRange, figuresOf} from '../core/thermal/figures';
import type {Unit} from '../core/thermal/units';
import {incompleteNotice} from './damage';
import type {Child} from './dom';
import {html, titledFacts, titledTags, titledText} from './dom';
import {explainColours, explainFigures, legend} from './legend';
import {isUpright, pictures} from './pictures';
import {readingList} from './readingList';
import {sheet} from './sheet';
import {simulatedBadge} from './simulatedBadge';

const row = (...parts: Child[]): HTMLElement =>
  html('div', {class: 'row'}, ...parts);

const factGroups = (image: ExportedImage, unit: Unit): HTMLElement =>
  html(
    'div',
    {class: 'groups'},
    titledFacts('Radiometry', radiometryFacts(image, unit)),
    titledFacts('Capture', [
      ...captureFacts(image, unit),
      ...adjustmentFacts(
        image,
        image.capturedRadiometry,
        unit,
        image.adjustments,
      ),
    ]),
  );

const annotation = ({notes, tags}: ExportedImage): Child[] => [
  titledText('Notes', notes),
  titledTags('Tags', tags),
];

/** The pictures' shape decides what fits beside them. The notes come right under them. */
const content = (image: ExportedImage, unit: Unit): Child[] => {
  const [first = false, second = false] = pictures(image, unit);
  const values = readingList(image, unit);
  const remarks = legend([
    explainColours(image),
    describeOutOfRange(image, unit),
    ...explainFigures(figuresOf(image, unit)),
  ]);
  const facts = factGroups(image, unit);
  if (second && !isUpright(image)) {
    return [
      row(first, values),
      remarks,
      row(second, facts),
      ...annotation(image),
    ];
  }
  const aside = second ? html('div', {class: 'aside'}, second, values) : values;
  return [row(first, aside), remarks, ...annotation(image), facts];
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
