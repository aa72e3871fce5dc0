import type {Child} from './dom';
import {html} from './dom';

/** A part of the report. Its header is printed on each page that it runs on to. */
export const sheet = (
  projectName: string,
  title: Child[],
  content: Child[],
): HTMLElement =>
  html(
    'div',
    {class: 'sheet'},
    html(
      'header',
      {},
      html(
        'div',
        {class: 'running-head'},
        ...title,
        html('bdi', {class: 'project-name on-paper'}, projectName),
      ),
    ),
    html('div', {}, ...content),
  );
