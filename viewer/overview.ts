import type {ExportedImage, Manifest} from '../core/export/manifest';
import type {Unit} from '../core/thermal/units';
import {damageNotice, lostImages} from './damage';
import type {Child} from './dom';
import {html, userText} from './dom';
import type {Filter, UnusableFilter} from './filter';
import {describeFilter, formatCount} from './filter';
import {findingsTable} from './findingsTable';

interface Overview {
  element: HTMLElement;
  show(listed: ExportedImage[], filter: Filter | UnusableFilter): void;
}

const filterInWords = (
  filter: Filter | UnusableFilter,
  unit: Unit,
): Child[] => {
  if ('problem' in filter) {
    return ['not usable'];
  }
  const parts = describeFilter(filter, unit).flatMap(({label, value}, i) => [
    `${i > 0 ? ', ' : ''}${label} `,
    userText(value),
  ]);
  return parts.length > 0 ? parts : ['none'];
};

const whyEmpty = (
  {images, damaged}: Manifest,
  filter: Filter | UnusableFilter,
): string => {
  if ('problem' in filter) {
    return `${filter.problem}, so no image is listed.`;
  }
  if (images.length > 0) {
    return 'No image matches this filter.';
  }
  return damaged.length > 0
    ? 'No image of this export can be shown.'
    : 'This export holds no images.';
};

/** The count, the filter, the damage and the table of the listed images. */
export const overview = (manifest: Manifest): Overview => {
  const {images, unit} = manifest;
  const lostCount = lostImages(manifest).length;
  const summary = html('p', {class: 'summary', role: 'status'});
  const details = html('div', {class: 'listed'});
  return {
    element: html('section', {}, summary, details),
    show: (listed, filter) => {
      const count = formatCount(listed.length, images.length + lostCount);
      summary.replaceChildren(
        html('strong', {}, count),
        lostCount > 0 ? ` (${lostCount} cannot be shown)` : '',
        html('span', {}, ' · Filter: ', ...filterInWords(filter, unit)),
      );
      details.replaceChildren(
        ...damageNotice(manifest, listed),
        ...(listed.length > 0
          ? findingsTable(listed, unit)
          : [html('p', {class: 'muted'}, whyEmpty(manifest, filter))]),
      );
    },
  };
};
