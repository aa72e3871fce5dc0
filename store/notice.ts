import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export interface Notice {
  /** Tells two notices with one text apart. */
  serial: number;
  text: string | null;
  problem: boolean;
}

const initialState: Notice = {serial: 0, text: null, problem: false};

/** The toast. It is shared, so that it shows on whichever screen is in front. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    told: ({serial}, {payload}: PayloadAction<string>) => ({
      serial: serial + 1,
      text: payload,
      problem: false,
    }),
    warned: ({serial}, {payload}: PayloadAction<string>) => ({
      serial: serial + 1,
      text: payload,
      problem: true,
    }),
    noticeDismissed: state => ({...state, text: null}),
  },
});

export const {told, warned, noticeDismissed} = noticeSlice.actions;
export const selectNotice = noticeSlice.selectSlice;
