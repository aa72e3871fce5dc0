import type {ExportedImage, Manifest} from '../core/export/manifest';
import {countOf} from '../core/model/countOf';
import type {Unit} from '../core/thermal/units';
import {formatNumber, unitSign} from '../core/thermal/units';
import {damageNotice, lostImages} from './damage';
import {html, userText} from './dom';
import type {Filter} from './filter';
import {findingsTable} from './findingsTable';
import {projectFields} from './projectFields';
import {sheet} from './sheet';

const summary = html('p', {class: 'summary', role: 'status'});
const fields = html('div');
const findings = html('section', {class: 'listed'});

/** The words after the count of images. There are none if no filter is set. */
const describeFilter = (filter: Filter, unit: Unit): (Node | string)[] => {
  const {tag, text, maxAbove, problem} = filter;
  const limit =
    maxAbove === null ? '' : `${formatNumber(maxAbove, 6)} ${unitSign(unit)}`;
  return [
    ['tag', tag && `“${tag}”`],
    ['text', text.trim() && `“${text.trim()}”`],
    ['max above', problem ? 'not usable' : limit],
  ]
    .filter(([, value]) => value)
    .flatMap(([label, value], i) => [
      `${i > 0 ? ',' : ' · Filter:'} ${label} `,
      userText(value),
    ]);
};

const whyEmpty = ({images, damaged}: Manifest, filter: Filter): string => {
  if (filter.problem) {
    return `${filter.problem}, so no image is listed.`;
  }
  if (images.length > 0) {
    return 'No image matches this filter.';
  }
  return damaged.length > 0
    ? 'No image of this export can be shown.'
    : 'This export holds no images.';
};

/** Fills the cover in for the images that a filter lists. */
export const showOnCover = (
  manifest: Manifest,
  listed: ExportedImage[],
  filter: Filter,
): void => {
  const {images, unit} = manifest;
  const lostCount = lostImages(manifest).length;
  const total = countOf(images.length + lostCount, 'image');
  summary.replaceChildren(
    html('strong', {}, `${listed.length} of ${total}`),
    lostCount > 0 ? ` (${lostCount} cannot be shown)` : '',
    ...describeFilter(filter, unit),
  );
  fields.replaceChildren(projectFields(manifest, listed));
  findings.replaceChildren(
    damageNotice(manifest, listed) || '',
    ...(listed.length > 0
      ? findingsTable(listed, unit)
      : [html('p', {class: 'muted'}, whyEmpty(manifest, filter))]),
  );
};

export const cover = (name: string, filters: HTMLElement): HTMLElement => {
  const title = html('h1', {}, userText(name));
  const signature = html(
    'footer',
    {class: 'signature on-paper'},
    html('span', {}, 'Inspector’s signature'),
    html('span', {}, 'Date'),
  );
  const content = [title, filters, summary, fields, findings, signature];
  const page = sheet(name, ['Thermal inspection report'], content);
  return html('div', {class: 'cover'}, page);
};
