import {useFormikContext} from 'formik';
import isEqual from 'lodash-es/isEqual';
import throttle from 'lodash-es/throttle';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {annotationSchema} from '../../core/model/annotationSchema';
import type {Annotation} from '../../core/model/image';
import {records} from '../../store/records';

const INTERVAL_MS = 500;

export interface Autosave {
  state: 'saved' | 'saving' | 'unsaved';
  /** Saves now. False if what is typed is invalid or could not be written. */
  save(): Promise<boolean>;
}

/** Saves the form as it is typed in, and at once when the app leaves the screen. */
export const useAutosave = (id: string): Autosave => {
  const {values, isValid} = useFormikContext<Annotation>();
  const [annotate, {isError}] = records.useAnnotateImageMutation();
  const [initialValues] = useState(values);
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
  const saveSoon = useRef<() => unknown>(undefined);
  useEffect(() => {
    const throttled = throttle(() => saveLatest(), INTERVAL_MS);
    const listener = AppState.addEventListener('change', () =>
      throttled.flush(),
    );
    saveSoon.current = throttled;
    return () => {
      throttled.cancel();
      listener.remove();
    };
  }, []);
  useEffect(() => {
    if (values !== initialValues) {
      saveSoon.current?.();
    }
  }, [values, initialValues]);

  if (settled) {
    return {state: 'saved', save};
  }
  return {state: isValid && !isError ? 'saving' : 'unsaved', save};
};
