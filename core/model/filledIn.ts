import mapValues from 'lodash-es/mapValues';
import {ObjectSchema} from 'yup';
import type {Schema} from 'yup';

type Fields = Record<string, unknown>;

/** What was stored, with the factory's value for each field that the schema refuses. */
export const filledIn = <Value>(
  schema: Schema<Value>,
  stored: unknown,
  factory: Value,
): Value => {
  if (schema instanceof ObjectSchema) {
    return mapValues(schema.fields, (field, name) =>
      filledIn(
        field as Schema,
        (stored as Fields | undefined)?.[name],
        (factory as Fields)[name],
      ),
    ) as Value;
  }
  return schema.isValidSync(stored, {strict: true})
    ? (stored as Value)
    : factory;
};
