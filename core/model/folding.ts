import deburr from 'lodash-es/deburr';
import memoize from 'lodash-es/memoize';
import {withPlainDigits} from '../thermal/units';
import {INVISIBLE} from './oneLine';

/**
 * One form for every casing of a text, in any script. Upper case comes last
 * because it merges ß with ss and ς with σ. Turkish İ loses its dot.
 */
export const foldCase = (text: string): string =>
  text
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I');

const BEYOND_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /[‘’‚‛ʻʼ´′]/g;
const QUOTES = /[“”„‟″]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Latin and Greek only. Elsewhere a mark makes another letter: й is not и, nor ガ カ. */
const ACCENTED =
  /[À-ɏ\u0370-\u03ff\u1e00-\u1fff][\u0300-\u036f]*|[A-Z][\u0300-\u036f]+/g;

const withoutAccents = memoize((letter: string): string =>
  deburr(letter.normalize('NFD')).toUpperCase(),
);

/** As `foldCase`, and also as a plain keyboard would type it. */
export const foldForSearch = (text: string): string =>
  BEYOND_ASCII.test(text)
    ? foldCase(
        withPlainDigits(text)
          .replace(APOSTROPHES, "'")
          .replace(QUOTES, '"')
          .replace(DASHES, '-'),
      ).replace(ACCENTED, withoutAccents)
    : text.toUpperCase();
