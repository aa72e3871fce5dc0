import type {Fact} from '../core/model/facts';
import {isBlank} from '../core/model/oneLine';
import {printedLines} from './lines';

type Attributes = Record<string, string | number>;
/** A string always becomes a text node: nothing here is parsed as markup. */
export type Child = Node | string | false;

const fill = <Kind extends Element>(
  element: Kind,
  attributes: Attributes,
  children: Child[],
): Kind => {
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, String(value));
  }
  element.append(...children.filter(child => child !== false));
  return element;
};

export const html = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Attributes = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] =>
  fill(document.createElement(tag), attributes, children);

export const svg = (
  tag: keyof SVGElementTagNameMap,
  attributes: Attributes,
  ...children: Child[]
): SVGElement =>
  fill(
    document.createElementNS('http://www.w3.org/2000/svg', tag),
    attributes,
    children,
  );

export const byId = <Kind extends HTMLElement>(id: string): Kind =>
  document.getElementById(id) as Kind;

/** A line that a user wrote, with its own spaces and direction. */
export const userText = (text: string): HTMLElement =>
  html('bdi', {class: 'written'}, text);

/** Each line is a block of its own, so that its own first letter sets its direction. */
export const userLines = (text: string): HTMLElement =>
  html(
    'div',
    {class: 'written'},
    ...printedLines(text).map(line => html('p', {dir: 'auto'}, line)),
  );

const factRow = ({label, value}: Fact): HTMLElement =>
  html('div', {}, html('dt', {}, label), html('dd', {}, userLines(value)));

export const tagList = (tags: string[]): HTMLElement =>
  html(
    'ul',
    {class: 'tags'},
    ...tags.map(tag => html('li', {}, userText(tag))),
  );

export const titledTags = (title: string, tags: string[]): Child =>
  tags.length > 0 &&
  html('section', {class: 'tagged'}, html('h3', {}, title), tagList(tags));

const titled = (title: string, content: HTMLElement): HTMLElement =>
  html('section', {}, html('h3', {}, title), content);

export const titledFacts = (title: string, facts: Fact[]): Child =>
  facts.length > 0 &&
  titled(title, html('dl', {class: 'facts'}, ...facts.map(factRow)));

export const titledText = (title: string, text: string): Child =>
  !isBlank(text) && titled(title, userLines(text));
