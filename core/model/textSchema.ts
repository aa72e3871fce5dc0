import {array, string} from 'yup';
import type {ArraySchema, StringSchema} from 'yup';
import {oneLine} from './oneLine';
import {distinctTags, splitTags} from './tags';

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

export const lineSchema: typeof textSchema = (label, limit) =>
  textSchema(label, limit).transform(text =>
    typeof text === 'string' ? oneLine(text) : text,
  );

const MAX_TAGS = 30;
const MAX_TAG_LENGTH = 80;

/** Takes a list, or the line that the user typed. */
export const tagsSchema: ArraySchema<string[], object, string[], 'd'> = array(
  textSchema('A tag', MAX_TAG_LENGTH),
)
  .defined()
  .default((): string[] => [])
  .transform(entry => (typeof entry === 'string' ? splitTags(entry) : entry))
  .transform((tags: (string | undefined)[]) =>
    distinctTags(tags.map(tag => oneLine(tag ?? ''))),
  )
  .max(MAX_TAGS, `There can be at most ${MAX_TAGS} tags`);
