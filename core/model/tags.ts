import uniqBy from 'lodash-es/uniqBy';
import {foldCase} from './folding';
import {isBlank, oneLine} from './oneLine';

/** A tag runs up to a comma of any script. The comma of "1,5 mm²" is part of its number. */
const TAG = /(?:\p{Nd},(?=\p{Nd})|[^,，、،])+/gu;

/** Drops blank tags and repeats. The first spelling of a tag is kept. */
export const distinctTags = (tags: string[]): string[] =>
  uniqBy(
    tags.filter(tag => !isBlank(tag)).map(tag => tag.trim()),
    foldCase,
  );

export const splitTags = (text: string): string[] =>
  distinctTags(text.match(TAG) ?? []);

/** The space keeps the tags "1" and "5" from being read back as "1,5". */
export const joinTags = (tags: string[]): string =>
  tags.map(oneLine).join(', ');
