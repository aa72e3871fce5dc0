import type {Manifest} from '../core/export/manifest';
import {distinctTags} from '../core/model/text';
import {parseNumber, unitSign} from '../core/thermal/units';
import {html} from './dom';
import type {Filter} from './filter';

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

/** Calls `onChange` at once, and then on every edit. */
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
  const problem = html('p', {id: 'problem', role: 'alert'});

  const report = () => {
    const limit = parseNumber(maxAbove.value);
    const isUsable = Number.isFinite(limit);
    const isWrong = !isUsable && maxAbove.value.trim() !== '';
    maxAbove.setAttribute('aria-invalid', String(isWrong));
    problem.textContent = isWrong ? 'Max above must be a number' : '';
    onChange({
      tag: tag.value,
      text: text.value,
      maxAbove: isUsable ? limit : null,
    });
  };

  const bar = html(
    'div',
    {class: 'filters', role: 'search'},
    field('Tag', tag),
    field('Text', text),
    field(
      'Max above',
      maxAbove,
      html('span', {id: 'unit'}, unitSign(unit)),
      problem,
    ),
  );
  bar.addEventListener('input', report);
  report();
  return bar;
};
