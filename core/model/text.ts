import escapeRegExp from 'lodash-es/escapeRegExp';
import trim from 'lodash-es/trim';
import {foldForSearch} from './folding';

/** What parts words. Before a digit, some signs do not: "−4", "3/4", "DB-0417", "9:30". */
const GAP = /[\s;、،#]|[-,/\\|&+.:](?!\d)/;
/** A sign that parts words although a digit follows: "breaker-27", "fuse,3". */
const JOINED_NUMBER = /(\p{L}{3}|\D(?=,))[-,/](?=\d)/gu;
/** What a sentence puts around a word. Signs such as % and _ belong to the word. */
const PUNCTUATION = '.:!?\'"()[]{}«»‹›¿¡·。「」『』؟';
/** Where letters or a unit meet a number, with the sign between them if there is one. */
const JOINT = /(\p{L})[-./]?(?=\d)|(\d)(?=[\p{L}°%])/gu;

/** A word of a query, folded. */
export interface Word {
  text: string;
  /** Where it first stands in a folded text, or -1. */
  placeIn(folded: string): number;
}

/** In folded text. Scripts without case do not count, as one character may be a word. */
const isLetter = (character = ''): boolean =>
  character !== character.toLowerCase();

const cutsWord = (folded: string, place: number): boolean =>
  isLetter(folded[place - 1]) && isLetter(folded[place]);

const isLoneLetter = (text: string): boolean =>
  text.length === 1 && isLetter(text);

const SHORT_NUMBER = /^[-+]?\d{1,3}$/;
/** Four digits may be any part of a serial or a phone number. */
const STARTS_WITH_SHORT_NUMBER = /^\d{1,3}(?!\d)/;
const ENDS_WITH_SHORT_NUMBER = /(^|\D)\d{1,3}$/;
/** Leading zeros do not count: "04" is 4. */
const ENDS_INSIDE_NUMBER = /([1-9]|\d\.)0*$/;

/** The A of "Panel A" or the 27 of "breaker 27", which say little by themselves. */
export const isLabel = ({text}: Word): boolean =>
  isLoneLetter(text) || SHORT_NUMBER.test(text);

/**
 * A word may be part of a longer one, but 27 is not in "2027". Among other
 * words, nor is it in "27.5", F1 is not in "F12", and the A of "Panel A" is not
 * that of "Panel". K1 is also "K-1" and "K 1", but not the end of "block 1".
 */
const toWord = (text: string, isAmongOthers: boolean): Word => {
  const parts = text.replace(JOINT, '$1$2 ').split(' ');
  const spellings = new RegExp(parts.map(escapeRegExp).join('[-./ ]?'), 'y');
  const [mustEnd, goesOn] = isAmongOthers
    ? [ENDS_WITH_SHORT_NUMBER, /^\.?\d/]
    : [SHORT_NUMBER, /^\d/];

  const standsAt = (folded: string, start: number): boolean => {
    spellings.lastIndex = start;
    const written = spellings.exec(folded)?.[0];
    const end = spellings.lastIndex;
    const mustBeWhole =
      written !== text || (isAmongOthers && isLoneLetter(text));
    return !(
      !written ||
      (mustBeWhole && (cutsWord(folded, start) || cutsWord(folded, end))) ||
      (STARTS_WITH_SHORT_NUMBER.test(text) &&
        ENDS_INSIDE_NUMBER.test(folded.substring(start - 8, start))) ||
      (mustEnd.test(text) && goesOn.test(folded.slice(end, end + 2)))
    );
  };

  const placeIn = (folded: string): number => {
    let place = folded.indexOf(parts[0]);
    while (place >= 0 && !standsAt(folded, place)) {
      place = folded.indexOf(parts[0], place + 1);
    }
    return place;
  };
  return {text, placeIn};
};

/** Punctuation is searched for only where the query has nothing else. */
export const queryWords = (query: string): Word[] => {
  const folded = foldForSearch(query);
  const bare = folded
    .replace(JOINED_NUMBER, '$1 ')
    .split(GAP)
    .map(text => trim(text, PUNCTUATION))
    .filter(Boolean);
  const texts = bare.length > 0 ? bare : folded.split(/\s+/).filter(Boolean);
  return texts.map(text => toWord(text, texts.length > 1));
};

/** Those of a query's words that stand anywhere in `texts`. */
export const wordsIn = (texts: string[], words: Word[]): Word[] => {
  const folded = foldForSearch(texts.join('\n'));
  return words.filter(word => word.placeIn(folded) >= 0);
};

export const holdsAllWords = (texts: string[], words: Word[]): boolean =>
  wordsIn(texts, words).length === words.length;
