import uniqBy from 'lodash-es/uniqBy';
import {array, string} from 'yup';
import type {ArraySchema, StringSchema} from 'yup';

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

/** The words of a query, folded for `holdsAllWords`. */
export const queryWords = (query: string): string[] =>
  foldCase(query).split(/\s+/).filter(Boolean);

export const holdsAllWords = (texts: string[], words: string[]): boolean => {
  const folded = foldCase(texts.join('\n'));
  return words.every(word => folded.includes(word));
};

/** Drops blank tags and repeats. The first spelling of a tag is kept. */
export const distinctTags = (tags: string[]): string[] =>
  uniqBy(tags.map(tag => tag.trim()).filter(Boolean), foldCase);

/** The limit counts characters, so an emoji is one and not two. */
export const textSchema = (
  label: string,
  limit: number,
): StringSchema<string, object, string, 'd'> =>
  string()
    .defined()
    .default('')
    .test(
      'length',
      `${label} can have at most ${limit} characters`,
      text =>
        text.length <= limit ||
        (text.length <= 2 * limit && [...text].length <= limit),
    );

const MAX_TAGS = 30;
const MAX_TAG_LENGTH = 80;

export const tagsSchema: ArraySchema<string[], object, string[], 'd'> = array(
  textSchema('A tag', MAX_TAG_LENGTH),
)
  .defined()
  .default((): string[] => [])
  .transform((tags: (string | undefined)[]) =>
    distinctTags(tags.map(tag => tag ?? '')),
  )
  .max(MAX_TAGS, `There can be at most ${MAX_TAGS} tags`);

/** Tags as they are typed: separated by commas, in any script. */
export const splitTags = (text: string): string[] =>
  distinctTags(text.split(/[,，、،]/));
