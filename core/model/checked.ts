import {ValidationError} from 'yup';
import type {Schema} from 'yup';
import {AppError} from '../errors';

/** The value as a schema casts it, without fields that the schema lacks. */
export const checked = <Value>(
  schema: Schema<Value>,
  value: unknown,
): Value => {
  try {
    return schema.validateSync(value, {stripUnknown: true});
  } catch (error) {
    throw ValidationError.isError(error)
      ? new AppError('invalid_input', error.message)
      : error;
  }
};
