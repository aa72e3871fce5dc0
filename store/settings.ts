import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {MigrationManifest} from 'redux-persist';
import type {Edition, Limits} from '../core/model/edition';
import {LIMITS} from '../core/model/edition';
import type {Preferences} from '../core/model/preferences';
import {FACTORY_PREFERENCES} from '../core/model/preferences';
import type {Unit} from '../core/thermal/units';

export interface SettingsState extends Preferences {
  edition: Edition;
}

/** To change the stored shape, raise the version and add its migration. */
export const SETTINGS_VERSION = 1;
export const SETTINGS_UPGRADES: MigrationManifest = {};

const initialState: SettingsState = {...FACTORY_PREFERENCES, edition: 'demo'};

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
