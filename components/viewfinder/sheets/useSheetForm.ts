import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import isEqual from 'lodash-es/isEqual';
import {useEffect, useEffectEvent} from 'react';
import {object} from 'yup';
import type {Schema} from 'yup';
import type {SheetActions} from './Sheet';

interface SheetFormRules<Values> {
  /** The values to put in force for what is typed, given those that the sheet opened with. */
  settle(entries: Values, opening: Values): Values;
  apply(values: Values): void;
}

interface SheetForm<Values> extends Required<SheetActions> {
  form: FormikContextType<{entries: Values}>;
}

/** A sheet's form, whose values take effect as they are typed. */
export const useSheetForm = <Values extends object>(
  inForce: Values,
  schema: Schema,
  {settle, apply}: SheetFormRules<Values>,
): SheetForm<Values> => {
  const form = useFormik({
    initialValues: {entries: inForce},
    validationSchema: object({entries: schema}),
    onSubmit: async () => true,
  });
  const opening = form.initialValues.entries;
  const applyIfNew = (values: Values) =>
    isEqual(values, inForce) || apply(values);
  const applyEntries = useEffectEvent((entries: Values) =>
    applyIfNew(settle(entries, opening)),
  );
  useEffect(() => {
    applyEntries(form.values.entries);
  }, [form.values.entries]);

  return {
    form,
    confirm: async () => Boolean(await form.submitForm()),
    cancel: () => applyIfNew(opening),
  };
};
