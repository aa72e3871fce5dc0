import type {Manifest} from '../core/export/manifest';
import {cover, showOnCover} from './cover';
import {byId, html} from './dom';
import type {Filter} from './filter';
import {passes} from './filter';
import {filterBar} from './filterBar';
import {imageEntry} from './imageEntry';

const manifest: Manifest = JSON.parse(byId('manifest').textContent ?? '');
const {project, images, unit} = manifest;

const entries = images.map(image => imageEntry(image, manifest));
const printButton = html('button', {type: 'button'}, 'Print report');
printButton.addEventListener('click', () => window.print());

const applyFilter = (filter: Filter): void => {
  const listed = images.filter(image => passes(image, filter, unit));
  images.forEach((image, i) => (entries[i].hidden = !listed.includes(image)));
  showOnCover(manifest, listed, filter);
  printButton.disabled = filter.problem !== '';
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
    cover(project.name, filterBar(manifest, applyFilter)),
    ...entries,
  ),
);
