import trim from 'lodash-es/trim';
import {foldForSearch} from './folding';

/** Before a digit, some signs belong to the word: "−4", "3/4", "DB-0417", "9:30". */
const GAP = /[\s;、،#]|[-,/\\|&+.:](?!\d)/;
/** But not in "breaker-27" or "fuse,3". */
const JOINED_NUMBER = /(\p{L}{3}|\D(?=,))[-,/](?=\d)/gu;
/** What a sentence puts around a word. Signs such as % and _ belong to the word. */
const PUNCTUATION = '.:!?\'"()[]{}«»‹›¿¡·。「」『』؟';

/** The words of a query, folded. Punctuation counts only where there is nothing else. */
export const queryWords = (query: string): string[] => {
  const folded = foldForSearch(query);
  const bareWords = folded
    .replace(JOINED_NUMBER, '$1 ')
    .split(GAP)
    .map(word => trim(word, PUNCTUATION))
    .filter(Boolean);
  return bareWords.length > 0 ? bareWords : folded.split(/\s+/).filter(Boolean);
};

/** Of folded text. Scripts without case have none, since one character may be a word. */
const isLetter = (character = ''): boolean =>
  character !== character.toLowerCase();

export const isLoneLetter = (word: string): boolean =>
  word.length === 1 && isLetter(word);

const SHORT_NUMBER = /^[-+]?\d{1,3}$/;
/** Four digits may be any part of a serial or a phone number. */
const STARTS_WITH_SHORT_NUMBER = /^\d{1,3}(?!\d)/;
const ENDS_WITH_SHORT_NUMBER = /(^|\D)\d{1,3}$/;
/** Leading zeros do not count: "04" is 4. */
const ENDS_INSIDE_NUMBER = /([1-9]|\d\.)0*$/;

/** The A of "Panel A" or the 27 of "breaker 27", which say little by themselves. */
export const isLabel = (word: string): boolean =>
  isLoneLetter(word) || SHORT_NUMBER.test(word);

/**
 * A word may be part of a longer one, but 27 is not in "2027". Among other
 * words, nor is it in "27.5", F1 is not in "F12", and the A of "Panel A" is not that of "Panel".
 */
const standsAt = (
  folded: string,
  place: number,
  word: string,
  isAmongOthers: boolean,
): boolean => {
  const before = folded.substring(place - 8, place);
  const after = folded.slice(place + word.length, place + word.length + 2);
  if (isLoneLetter(word) && isAmongOthers) {
    return !isLetter(folded[place - 1]) && !isLetter(after[0]);
  }
  const [mustEnd, goesOn] = isAmongOthers
    ? [ENDS_WITH_SHORT_NUMBER, /^\.?\d/]
    : [SHORT_NUMBER, /^\d/];
  return !(
    (STARTS_WITH_SHORT_NUMBER.test(word) && ENDS_INSIDE_NUMBER.test(before)) ||
    (mustEnd.test(word) && goesOn.test(after))
  );
};

/** Where each of a query's words first stands in a folded text, or -1. */
export const wordOffsets = (folded: string, words: string[]): number[] =>
  words.map(word => {
    let place = folded.indexOf(word);
    while (place >= 0 && !standsAt(folded, place, word, words.length > 1)) {
      place = folded.indexOf(word, place + 1);
    }
    return place;
  });

/** Those of a query's words that stand anywhere in `texts`. */
export const wordsIn = (texts: string[], words: string[]): string[] => {
  const offsets = wordOffsets(foldForSearch(texts.join('\n')), words);
  return words.filter((_, index) => offsets[index] >= 0);
};

export const holdsAllWords = (texts: string[], words: string[]): boolean =>
  wordsIn(texts, words).length === words.length;
