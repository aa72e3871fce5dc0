import type {Manifest} from '../core/export/manifest';
import {byId, html, userText} from './dom';
import type {Filter} from './filter';
import {describeFilter, formatCount, passes} from './filter';
import {filterBar} from './filterBar';
import {fitToPaper} from './fitToPaper';
import {imageEntry} from './imageEntry';
import {projectFields} from './projectFields';

const manifest: Manifest = JSON.parse(byId('manifest').textContent ?? '');
const {project, images, unit} = manifest;

const entries = images.map(image => imageEntry(image, unit));
const summary = html('p', {class: 'summary', role: 'status'});
const empty = html(
  'p',
  {class: 'muted'},
  images.length > 0
    ? 'No image matches this filter.'
    : 'This export holds no images.',
);

const applyFilter = (filter: Filter): void => {
  entries.forEach((entry, i) => {
    entry.hidden = !passes(images[i], filter, unit);
  });
  const shown = entries.filter(entry => !entry.hidden).length;
  const parts = describeFilter(filter, unit).flatMap(({label, value}, i) => [
    `${i > 0 ? ', ' : ''}${label} `,
    userText(value),
  ]);
  summary.replaceChildren(
    html('strong', {}, formatCount(shown, images.length)),
    ' · Filter: ',
    ...(parts.length > 0 ? parts : ['none']),
  );
  empty.hidden = shown > 0;
};

const printButton = html('button', {type: 'button'}, 'Print report');
printButton.addEventListener('click', () => window.print());

// Browsers also name the PDF after the title.
document.title = `${project.name} – thermal inspection`;
document.body.append(
  html(
    'header',
    {class: 'top-bar on-screen'},
    html('span', {}, 'Thermal Inspection'),
    printButton,
  ),
  html(
    'main',
    {},
    projectFields(manifest),
    html('div', {class: 'on-screen'}, filterBar(manifest, applyFilter)),
    summary,
    empty,
    ...entries,
  ),
);
fitToPaper(entries);
