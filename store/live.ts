import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Choices} from '../core/thermal/choices';

/** The state of the live screen. It lasts until the user leaves the project. */
export interface LiveState {
  /** What was chosen when the screen last closed. */
  lastChoices: Omit<Choices, 'radiometry'> | null;
  gps: boolean;
  simulated: boolean;
  /** A system prompt of the app's own is showing. */
  prompting: boolean;
  saving: boolean;
  /** The image of the last press of the shutter, if that was stored. */
  savedId: string | null;
}

const initialState: LiveState = {
  lastChoices: null,
  gps: false,
  simulated: false,
  prompting: false,
  saving: false,
  savedId: null,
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
