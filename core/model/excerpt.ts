import {foldForSearch} from './folding';
import {oneLine} from './oneLine';
import {wordOffsets} from './text';

const CHARACTERS_BEFORE = 20;
const CHARACTERS_AFTER = 40;

/** A word and the space after it. Text without spaces comes in short runs. */
const PIECE = /\S{1,20}\p{M}*\s*/gu;

/** The parts of a text around a query's words, or else its start. "…" marks each gap. */
export const excerpt = (text: string, words: string[]): string => {
  const pieces = oneLine(text).match(PIECE) ?? [];
  const folded = pieces.map(foldForSearch);
  const found = wordOffsets(folded.join(''), words).flatMap((place, index) =>
    place < 0
      ? []
      : {
          from: place - CHARACTERS_BEFORE,
          to: place + words[index].length + CHARACTERS_AFTER,
        },
  );
  const spans =
    found.length > 0
      ? found
      : [{from: 0, to: CHARACTERS_BEFORE + CHARACTERS_AFTER}];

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
