import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {createMigrate} from 'redux-persist';
import type {
  MigrationManifest,
  PersistedState,
  PersistMigrate,
} from 'redux-persist';
import {string} from 'yup';
import type {Edition, Limits} from '../core/model/edition';
import {EDITIONS, LIMITS} from '../core/model/edition';
import {filledIn} from '../core/model/filledIn';
import type {Preferences} from '../core/model/preferences';
import {
  FACTORY_PREFERENCES,
  preferencesSchema,
} from '../core/model/preferences';
import type {Unit} from '../core/thermal/units';

export interface SettingsState extends Preferences {
  edition: Edition;
}

/** To change the stored shape, raise the version and add its migration. */
export const SETTINGS_VERSION = 1;
const SETTINGS_UPGRADES: MigrationManifest = {};

const initialState: SettingsState = {...FACTORY_PREFERENCES, edition: 'demo'};

const settingsSchema = preferencesSchema('C').shape({
  edition: string().oneOf(EDITIONS).required(),
});

/** Each field is stored as JSON of its own, so one that is not costs only itself. */
export const parseStoredField = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Upgrades what was stored, and fills in whatever is missing or wrong. */
export const restoreSettings: PersistMigrate = async (stored, version) => {
  const upgraded = await createMigrate(SETTINGS_UPGRADES)(stored, version);
  return filledIn(settingsSchema, upgraded, initialState) as SettingsState &
    PersistedState;
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    preferencesSaved: (state, {payload}: PayloadAction<Preferences>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectPreferences: (state): Preferences => state,
    selectUnit: (state): Unit => state.unit,
    selectEdition: (state): Edition => state.edition,
    selectLimits: (state): Limits => LIMITS[state.edition],
  },
});

export const {preferencesSaved} = settingsSlice.actions;
export const {selectPreferences, selectUnit, selectEdition, selectLimits} =
  settingsSlice.selectors;
