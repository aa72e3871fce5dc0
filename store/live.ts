import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ImageMode} from '../core/thermal/modes';
import type {PaletteName} from '../core/thermal/palettes';
import type {Points} from '../core/thermal/points';
import {FIRST_POINTS} from '../core/thermal/points';
import type {Radiometry} from '../core/thermal/radiometry';
import type {ScaleSetting} from '../core/thermal/scale';
import type {SettingsState} from './settings';

/** What the user chose on the live screen. It lasts until they leave the project. */
export interface LiveState {
  mode: ImageMode;
  /** Null stands for the default from Settings. */
  palette: PaletteName | null;
  /** Null stands for the project's default. */
  radiometry: Radiometry | null;
  scale: ScaleSetting;
  points: Points;
  gps: boolean;
  simulated: boolean;
  /** A system prompt of the app's own is showing. */
  prompting: boolean;
  saving: boolean;
}

const initialState: LiveState = {
  mode: 'thermal',
  palette: null,
  radiometry: null,
  scale: {mode: 'auto'},
  points: FIRST_POINTS,
  gps: false,
  simulated: false,
  prompting: false,
  saving: false,
};

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    liveChanged: (state, {payload}: PayloadAction<Partial<LiveState>>) => ({
      ...state,
      ...payload,
    }),
    liveReset: () => initialState,
  },
});

export const {liveChanged, liveReset} = liveSlice.actions;
export const selectLive = liveSlice.selectSlice;

export const selectPalette = (state: {
  live: LiveState;
  settings: SettingsState;
}): PaletteName => state.live.palette ?? state.settings.defaultPalette;
