import {lightFormat} from 'date-fns/lightFormat';
import deburr from 'lodash-es/deburr';
import type {Project} from '../model/project';

// At 4 bytes each at most, the whole name stays within a file system's 255.
const MAX_SLUG_CHARACTERS = 40;

/** Latin and Greek only. In other scripts a mark is part of its letter: й is not и, nor ガ カ. */
const ACCENTED = /([a-zß-ɏα-ω])[\u0300-\u036f]+/g;
/** Soft hyphens, joiners and variation selectors, which would split a word or not show. */
const INVISIBLE = /[\u00ad\u200c\u200d\ufe00-\ufe0f\u20e3]/g;
const LETTER_OR_GAP = /([\p{L}\p{N}]\p{M}*)|[^\p{L}\p{N}]+/gu;

const slugOf = (name: string): string => {
  const plain = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(ACCENTED, '$1')
    .replace(/[ß-ſ]/g, deburr)
    .normalize('NFC');
  let slug = '';
  for (const [, letter] of plain.matchAll(LETTER_OR_GAP)) {
    const longer = slug + (letter ?? (slug && '-'));
    if ([...longer].length > MAX_SLUG_CHARACTERS) {
      break;
    }
    slug = longer;
  }
  return slug.replace(/-$/, '');
};

/** "project-panel-a-20270106.zip", by the local date. Safe on every system. */
export const zipName = (
  {id, name}: Pick<Project, 'id' | 'name'>,
  date: Date,
): string =>
  `project-${slugOf(name) || id.slice(0, 8)}-${lightFormat(date, 'yyyyMMdd')}.zip`;
