import type {Manifest} from '../core/export/manifest';
import {byId, html} from './dom';
import type {Filter, UnusableFilter} from './filter';
import {passes} from './filter';
import {filterBar} from './filterBar';
import {imageEntry} from './imageEntry';
import {overview} from './overview';
import {projectFields} from './projectFields';
import {sheet} from './sheet';

const manifest: Manifest = JSON.parse(byId('manifest').textContent ?? '');
const {project, images, unit} = manifest;

const entries = images.map(image => imageEntry(image, manifest));
const list = overview(manifest);
const printButton = html('button', {type: 'button'}, 'Print report');
printButton.addEventListener('click', () => window.print());

const signatureLine = html(
  'footer',
  {class: 'on-paper'},
  html(
    'div',
    {class: 'signature'},
    html('span', {}, 'Inspector’s signature'),
    html('span', {}, 'Date'),
  ),
);

const applyFilter = (filter: Filter | UnusableFilter): void => {
  const isUnusable = 'problem' in filter;
  const listed = isUnusable
    ? []
    : images.filter(image => passes(image, filter, unit));
  images.forEach((image, i) => (entries[i].hidden = !listed.includes(image)));
  list.show(listed, filter);
  printButton.disabled = isUnusable;
};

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
    html(
      'div',
      {class: 'cover'},
      sheet(
        project.name,
        ['Thermal inspection report'],
        [
          projectFields(manifest),
          filterBar(manifest, applyFilter),
          list.element,
        ],
        signatureLine,
      ),
    ),
    ...entries,
  ),
);
