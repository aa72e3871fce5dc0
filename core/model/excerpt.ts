import {foldForSearch} from './folding';
import {oneLine} from './oneLine';
import type {Word} from './text';

const CHARACTERS_BEFORE = 20;
const CHARACTERS_AFTER = 40;

/** A word and the space after it. Text without spaces comes in short runs. */
const PIECE = /\S{1,20}\p{M}*\s*/gu;

/** The parts of a text around a query's words, or else its start. "…" marks each gap. */
export const excerpt = (text: string, words: Word[]): string => {
  const pieces = oneLine(text).match(PIECE) ?? [];
  const folded = pieces.map(foldForSearch);
  const spans = words.flatMap(word => {
    const place = word.placeIn(folded.join(''));
    const to = place + word.text.length + CHARACTERS_AFTER;
    return place < 0 ? [] : {from: place - CHARACTERS_BEFORE, to};
  });
  if (spans.length === 0) {
    spans.push({from: 0, to: CHARACTERS_BEFORE + CHARACTERS_AFTER});
  }

  let end = 0;
  const isKept = folded.map(({length}) => {
    end += length;
    return spans.some(({from, to}) => end > from && end - length < to);
  });
  return pieces
    .map((piece, index) => {
      if (isKept[index]) {
        return piece;
      }
      return index === 0 || isKept[index - 1] ? '… ' : '';
    })
    .join('')
    .trim();
};
