import type {Manifest} from '../core/export/manifest';
import {distinctTags} from '../core/model/tags';
import {unitSign} from '../core/thermal/units';
import {html} from './dom';
import type {Filter} from './filter';
import {parseMaxAbove} from './maxAbove';

const field = (
  label: string,
  control: HTMLElement,
  ...extras: HTMLElement[]
): HTMLElement =>
  html(
    'div',
    {class: 'field'},
    html('label', {for: control.id}, label),
    control,
    ...extras,
  );

/** Calls `onChange` at once, and then whenever a field changes. */
export const filterBar = (
  {images, unit}: Manifest,
  onChange: (filter: Filter) => void,
): HTMLElement => {
  const tags = distinctTags(images.flatMap(image => image.tags)).sort(
    new Intl.Collator(undefined, {numeric: true}).compare,
  );
  const tag = html(
    'select',
    {id: 'tag'},
    html('option', {value: ''}, 'All'),
    ...tags.map(value => html('option', {value}, value)),
  );
  const text = html('input', {
    id: 'text',
    dir: 'auto',
    placeholder: 'In notes and tags',
  });
  const maxAbove = html('input', {
    id: 'max-above',
    'aria-describedby': 'unit problem',
  });
  const alert = html('p', {id: 'problem', role: 'alert'});

  const report = () => {
    const {limit = null, problem = ''} = parseMaxAbove(maxAbove.value, unit);
    maxAbove.setAttribute('aria-invalid', String(problem !== ''));
    alert.textContent = problem;
    onChange({tag: tag.value, text: text.value, maxAbove: limit, problem});
  };

  const bar = html(
    'div',
    {class: 'filters on-screen', role: 'search'},
    field('Tag', tag),
    field('Text', text),
    field(
      'Max above',
      maxAbove,
      html('span', {id: 'unit'}, unitSign(unit)),
      alert,
    ),
  );
  bar.addEventListener('input', report);
  // After Back or a reload, a browser refills the fields without an input event.
  window.addEventListener('pageshow', report);
  report();
  return bar;
};
