import {Mutex} from 'async-mutex';
import debounce from 'lodash-es/debounce';
import isEqual from 'lodash-es/isEqual';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStoreDispatch} from '../../store/hooks';
import {records} from '../../store/records';

/** A change is written at once. Those that follow it quickly wait for a pause, but never for long. */
const PAUSE_MS = 250;
const LONGEST_WAIT_MS = 2000;

type Write<Value> = (value: Value, stored: Value) => Promise<{error?: unknown}>;

interface Outcome<Value> {
  wanted: Value;
  stored: Value;
}

/** Writes one at a time, and only ever the latest value. */
const createWriter = <Value>(
  {wanted, stored}: Outcome<Value>,
  write: Write<Value>,
  onOutcome: (outcome: Outcome<Value>) => void,
) => {
  const turn = new Mutex();
  const writeNow = () =>
    turn.runExclusive(async () => {
      const value = wanted;
      if (!isEqual(value, stored) && !(await write(value, stored)).error) {
        stored = value;
      }
      onOutcome({wanted: value, stored});
      return stored;
    });
  const writeSoon = debounce(writeNow, PAUSE_MS, {
    leading: true,
    maxWait: LONGEST_WAIT_MS,
  });
  const want = (value: Value) => {
    if (value !== wanted) {
      wanted = value;
      void writeSoon();
    }
  };
  return {want, writeNow, hurry: writeSoon.flush};
};

interface WriteBehind<Value> {
  /** Null while a write is due. After one that failed, it is not `value`. */
  stored: Value | null;
  /** Writes now, also after a failure, and resolves to what is stored then. */
  writeNow(): Promise<Value>;
}

/**
 * Keeps storage up with a value that changes as the user types, starting from
 * the stored one. The other screens are refreshed once, when this one closes.
 */
export const useWriteBehind = <Value>(
  value: Value,
  write: Write<Value>,
): WriteBehind<Value> => {
  const dispatch = useStoreDispatch();
  const [outcome, setOutcome] = useState({wanted: value, stored: value});
  const [{want, writeNow, hurry}] = useState(() =>
    createWriter(outcome, write, setOutcome),
  );

  useEffect(() => want(value), [want, value]);
  useEffect(() => {
    // An app that is not in front may be ended without notice.
    const listener = AppState.addEventListener('change', hurry);
    return () => {
      listener.remove();
      void hurry()?.then(() =>
        dispatch(records.util.invalidateTags(['stored'])),
      );
    };
  }, [dispatch, hurry]);

  return {stored: outcome.wanted === value ? outcome.stored : null, writeNow};
};
