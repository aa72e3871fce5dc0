import {combineReducers, configureStore} from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import isMatch from 'lodash-es/isMatch';
import {PERSIST, persistReducer, REHYDRATE} from 'redux-persist';
import {messageOf, storageFull} from '../core/errors';
import {FACTORY_PREFERENCES} from '../core/model/preferences';
import type {LiveState} from './live';
import {liveSlice} from './live';
import type {Notice} from './notice';
import {noticeSlice, reportProblem} from './notice';
import {records} from './records';
import type {Services} from './services';
import type {SettingsState} from './settings';
import {
  parseStoredField,
  restoreSettings,
  SETTINGS_VERSION,
  settingsSlice,
} from './settings';
import {createSettingsStorage} from './settingsStorage';

export interface StoreState {
  settings: SettingsState;
  live: LiveState;
  notice: Notice | null;
  records: ReturnType<typeof records.reducer>;
}
export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  Services,
  UnknownAction
>;

const describeWriteFailure = (error: unknown): string => {
  const cause = messageOf(error);
  const full = /full|quota|space/i.test(cause);
  return `${full ? storageFull().message : cause}. The settings will not outlast a restart.`;
};

export const createStore = (services: Services): Store<StoreState> => {
  const store = configureStore({
    reducer: combineReducers({
      settings: persistReducer(
        {
          key: 'settings',
          storage: createSettingsStorage(
            (): boolean =>
              !isMatch(store.getState().settings, FACTORY_PREFERENCES),
          ),
          version: SETTINGS_VERSION,
          // @ts-expect-error The library reads this option, but its types omit it.
          deserialize: parseStoredField,
          migrate: restoreSettings,
          // By default a slow read is given up on, and the defaults saved over it.
          timeout: 0,
          writeFailHandler: (error): void => {
            store.dispatch(reportProblem(describeWriteFailure(error)));
          },
        },
        settingsSlice.reducer,
      ),
      live: liveSlice.reducer,
      notice: noticeSlice.reducer,
      records: records.reducer,
    }),
    middleware: standard =>
      standard({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [PERSIST, REHYDRATE],
          ignoreState: true,
        },
      }).concat(records.middleware),
  });
  return store;
};
