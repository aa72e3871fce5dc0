// What is stored of an image's note and tags while they are being typed.
import difference from 'lodash-es/difference';
import intersection from 'lodash-es/intersection';
import isEqual from 'lodash-es/isEqual';
import omitBy from 'lodash-es/omitBy';
import {annotationSchema} from './annotationSchema';
import type {Annotation} from './image';

export interface Keeping {
  typed: Annotation;
  /** What to store: each field as typed, or its fallback while it is refused. */
  kept: Annotation;
  /**
   * The latest note and finished tags that were more than a remnant of those
   * before. Making room for a paste that is then refused thus costs nothing.
   */
  fallback: Annotation;
}

export const startKeeping = (stored: Annotation): Keeping => ({
  typed: stored,
  kept: stored,
  fallback: stored,
});

const isAccepted = (field: Partial<Annotation>): boolean =>
  annotationSchema.isValidSync(field);

export const keepTyped = (before: Keeping, typed: Annotation): Keeping => {
  const fallback = {...before.fallback};
  // A tag that this keystroke touched is not finished, nor one that gained a space.
  const finishedTags = isEqual(typed, before.typed)
    ? []
    : intersection(before.kept.tags, typed.tags);
  if (difference(finishedTags, fallback.tags).length > 0) {
    fallback.tags = finishedTags;
  }
  const kept = {
    notes: isAccepted({notes: typed.notes}) ? typed.notes : fallback.notes,
    tags: isAccepted({tags: typed.tags}) ? typed.tags : fallback.tags,
  };
  if (!fallback.notes.includes(kept.notes.trim())) {
    fallback.notes = kept.notes;
  }
  return {
    typed,
    kept: isEqual(kept, before.kept) ? before.kept : kept,
    fallback,
  };
};

/** The fields of `annotation` that are not as in `other`. */
export const differingPart = (
  annotation: Annotation,
  other: Annotation,
): Partial<Annotation> =>
  omitBy(annotation, (value, name) =>
    isEqual(value, other[name as keyof Annotation]),
  );
