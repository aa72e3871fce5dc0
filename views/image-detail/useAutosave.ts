import {useFormikContext} from 'formik';
import isEqual from 'lodash-es/isEqual';
import pickBy from 'lodash-es/pickBy';
import {useEffect, useEffectEvent, useState} from 'react';
import {annotationSchema} from '../../core/model/annotationSchema';
import type {Annotation} from '../../core/model/image';
import {records} from '../../store/records';

export interface Autosave {
  state: 'saved' | 'saving' | 'unsaved';
  /** Saves now. False if some of what is typed is invalid or could not be written. */
  save(): Promise<boolean>;
}

/** A field that is refused does not hold back the other. */
const validPart = (values: Annotation): Partial<Annotation> =>
  pickBy(values, (value, name) =>
    annotationSchema.isValidSync({[name]: value}),
  );

/** Saves each change at once: the app may be closed at any moment, with no time to write. */
export const useAutosave = (id: string): Autosave => {
  const {values, initialValues} = useFormikContext<Annotation>();
  const [annotate] = records.useAnnotateImageMutation();
  const [outcome, setOutcome] = useState({
    values: initialValues,
    isSaved: true,
  });

  const save = async () => {
    const annotation = validPart(values);
    const {error} = await annotate({id, annotation});
    const isSaved = !error && isEqual(annotation, values);
    setOutcome({values, isSaved});
    return isSaved;
  };

  const saveChange = useEffectEvent(() => values === initialValues || save());
  useEffect(() => {
    void saveChange();
  }, [values]);

  if (outcome.values !== values) {
    return {state: 'saving', save};
  }
  return outcome.isSaved
    ? {state: 'saved', save: async () => true}
    : {state: 'unsaved', save};
};
