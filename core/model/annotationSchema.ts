import {object} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Annotation} from './image';
import {tagsSchema, textSchema} from './textSchema';

export const annotationSchema: ObjectSchema<Annotation> = object({
  notes: textSchema('Notes', 2000),
  tags: tagsSchema,
});
