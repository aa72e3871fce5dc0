import trim from 'lodash-es/trim';
import uniqBy from 'lodash-es/uniqBy';
import {foldCase, foldForSearch} from './folding';
import {isBlank} from './oneLine';

/** The comma of "0,85" is part of its number. */
const DECIMAL_OR_SEPARATOR = /(\d,\d)|[,;、،]/g;
/** What a sentence puts around a word. Signs such as - + % _ # belong to the word. */
const PUNCTUATION = '.:!?\'"()[]{}«»‹›¿¡·。「」『』؟';

/** The words of a query, folded. Punctuation counts only where there is nothing else. */
export const queryWords = (query: string): string[] => {
  const folded = foldForSearch(query);
  const bareWords = folded
    .replace(DECIMAL_OR_SEPARATOR, (_, decimal = ' ') => decimal)
    .split(/\s+/)
    .map(word => trim(word, PUNCTUATION))
    .filter(word => word && word !== '-');
  return bareWords.length > 0 ? bareWords : folded.split(/\s+/).filter(Boolean);
};

/** Of folded text. Scripts without case have neither, since one character may be a word. */
const kindOf = (character = ''): 'letter' | 'digit' | undefined => {
  if (character !== character.toLowerCase()) {
    return 'letter';
  }
  return /\d/.test(character) ? 'digit' : undefined;
};

export const isLoneCharacter = (word: string): boolean =>
  word.length === 1 && kindOf(word) !== undefined;

/** The A of "Panel A" and of "16A", but not that of "Panel". */
const placeStandingAlone = (folded: string, character: string): number => {
  const kind = kindOf(character);
  let place = folded.indexOf(character);
  while (
    place >= 0 &&
    (kindOf(folded[place - 1]) === kind || kindOf(folded[place + 1]) === kind)
  ) {
    place = folded.indexOf(character, place + 1);
  }
  return place;
};

/** Where each of a query's words first stands in a folded text, or -1. */
export const placesOf = (folded: string, words: string[]): number[] =>
  words.map(word =>
    words.length > 1 && isLoneCharacter(word)
      ? placeStandingAlone(folded, word)
      : folded.indexOf(word),
  );

/** Those of a query's words that stand anywhere in `texts`. */
export const wordsIn = (texts: string[], words: string[]): string[] => {
  const places = placesOf(foldForSearch(texts.join('\n')), words);
  return words.filter((_, index) => places[index] >= 0);
};

export const holdsAllWords = (texts: string[], words: string[]): boolean =>
  wordsIn(texts, words).length === words.length;

/** Drops blank tags and repeats. The first spelling of a tag is kept. */
export const distinctTags = (tags: string[]): string[] =>
  uniqBy(
    tags.filter(tag => !isBlank(tag)).map(tag => tag.trim()),
    foldCase,
  );

/** Tags as they are typed: separated by commas, in any script. */
export const splitTags = (text: string): string[] =>
  distinctTags(text.split(/[,，、،]/));
