import {useFormikContext} from 'formik';
import debounce from 'lodash-es/debounce';
import isEqual from 'lodash-es/isEqual';
import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {annotationSchema} from '../../core/inspection/annotationSchema';
import type {Annotation} from '../../core/inspection/image';
import {records} from '../../store/records';

const PAUSE_MS = 400;

export interface Autosave {
  state: 'saved' | 'saving' | 'unsaved';
  /** Saves now. False if what is typed is invalid or could not be written. */
  save(): Promise<boolean>;
}

/** Saves the form at each pause in typing, and when the app leaves the screen. */
export const useAutosave = (id: string): Autosave => {
  const {values, isValid} = useFormikContext<Annotation>();
  const [annotate, {isError}] = records.useAnnotateImageMutation();
  const [saved, setSaved] = useState(values);
  const [writing, setWriting] = useState(0);
  const settled = writing === 0 && isEqual(values, saved);

  const save = async () => {
    if (settled) {
      return true;
    }
    if (!annotationSchema.isValidSync(values)) {
      return false;
    }
    setWriting(count => count + 1);
    const {error} = await annotate({id, annotation: values});
    setWriting(count => count - 1);
    if (!error) {
      setSaved(values);
    }
    return !error;
  };

  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const soon = debounce(() => saveLatest(), PAUSE_MS);
    void soon();
    const listener = AppState.addEventListener('change', () => soon.flush());
    return () => {
      soon.cancel();
      listener.remove();
    };
  }, [values]);

  if (settled) {
    return {state: 'saved', save};
  }
  return {state: isValid && !isError ? 'saving' : 'unsaved', save};
};
