import {createSlice, nanoid} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export interface Notice {
  id: string;
  text: string;
  problem: boolean;
}

/** The toast. It is shared, so that it shows on whichever screen is in front. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeRaised: (_state, {payload}: PayloadAction<Notice>) => payload,
    noticeDismissed: (state, {payload: id}: PayloadAction<string>) =>
      state?.id === id ? null : state,
  },
});

const {noticeRaised} = noticeSlice.actions;

export const announce = (text: string): PayloadAction<Notice> =>
  noticeRaised({id: nanoid(), text, problem: false});
export const reportProblem = (text: string): PayloadAction<Notice> =>
  noticeRaised({id: nanoid(), text, problem: true});

export const {noticeDismissed} = noticeSlice.actions;
export const selectNotice = noticeSlice.selectSlice;
