import uniqBy from 'lodash-es/uniqBy';

/**
 * One form for every casing of a text, in any script. Upper case comes last
 * because it merges ß with ss and ς with σ. Turkish İ loses its dot.
 */
export const foldCase = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I');

/** The words of a query, folded for `wordsIn`. */
export const queryWords = (query: string): string[] =>
  foldCase(query).split(/\s+/).filter(Boolean);

/** Those of `words` that stand anywhere in `texts`. */
export const wordsIn = (texts: string[], words: string[]): string[] => {
  const folded = foldCase(texts.join('\n'));
  return words.filter(word => folded.includes(word));
};

export const holdsAllWords = (texts: string[], words: string[]): boolean =>
  wordsIn(texts, words).length === words.length;

/** Drops blank tags and repeats. The first spelling of a tag is kept. */
export const distinctTags = (tags: string[]): string[] =>
  uniqBy(tags.map(tag => tag.trim()).filter(Boolean), foldCase);

/** Tags as they are typed: separated by commas, in any script. */
export const splitTags = (text: string): string[] =>
  distinctTags(text.split(/[,，、،]/));
