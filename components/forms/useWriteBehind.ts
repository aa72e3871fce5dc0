import {Mutex} from 'async-mutex';
import {useEffect, useState} from 'react';
import {messageOf} from '../../core/errors';
import type {Workspace} from '../../core/workspace/workspace';
import type {StoreDispatch} from '../../store/createStore';
import {useStoreDispatch} from '../../store/hooks';
import {reportProblem} from '../../store/notice';
import {inWorkspace, records} from '../../store/records';

export type Write<Value> = (
  workspace: Workspace,
  value: Value,
) => Promise<void>;

interface WriteBehind {
  /** False while a write is in progress, and after one that failed. */
  isStored: boolean;
  hasFailed: boolean;
  /** Waits for the writes, repeats one that failed, and says whether the value is stored. */
  flush(): Promise<boolean>;
}

/** Writes the latest value as soon as the write before it has ended. */
const createWriter = <Value>(
  first: Value,
  write: Write<Value>,
  dispatch: StoreDispatch,
  onOutcome: (outcome: {stored: Value; hasFailed: boolean}) => void,
) => {
  const turn = new Mutex();
  let latest = first;
  let stored = first;

  const writeLatest = async () => {
    const value = latest;
    try {
      await dispatch(inWorkspace(workspace => write(workspace, value)));
      stored = value;
    } catch (error) {
      dispatch(reportProblem(messageOf(error)));
    }
    onOutcome({stored, hasFailed: stored !== value});
    return stored === value;
  };
  const flush = () =>
    turn.runExclusive(() => latest === stored || writeLatest());
  return {
    flush,
    store: (value: Value) => {
      latest = value;
      void flush();
    },
    refreshScreens: () => {
      if (latest !== first) {
        void turn.runExclusive(() =>
          dispatch(records.util.invalidateTags(['stored'])),
        );
      }
    },
  };
};

/**
 * Stores a value that changes as the user types. Its first value is the stored
 * one. The other screens are refreshed once, when this one closes.
 */
export const useWriteBehind = <Value>(
  value: Value,
  write: Write<Value>,
): WriteBehind => {
  const dispatch = useStoreDispatch();
  const [{stored, hasFailed}, setOutcome] = useState({
    stored: value,
    hasFailed: false,
  });
  const [{flush, store, refreshScreens}] = useState(() =>
    createWriter(value, write, dispatch, setOutcome),
  );
  useEffect(() => store(value), [store, value]);
  useEffect(() => refreshScreens, [refreshScreens]);

  return {isStored: stored === value, hasFailed, flush};
};
