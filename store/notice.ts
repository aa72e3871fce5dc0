import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export interface Notice {
  text: string;
  problem: boolean;
  /** When it goes, in milliseconds since 1970. */
  until: number;
}

const NEWS_MS = 2_500;
const PROBLEM_MS = 20_000;

/** The toast. It is shared, so that it shows on whichever screen is in front. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeChanged: (_state, {payload}: PayloadAction<Notice | null>) => payload,
  },
});

const {noticeChanged} = noticeSlice.actions;
type NoticeAction = ReturnType<typeof noticeChanged>;

export const told = (text: string): NoticeAction =>
  noticeChanged({text, problem: false, until: Date.now() + NEWS_MS});
export const warned = (text: string): NoticeAction =>
  noticeChanged({text, problem: true, until: Date.now() + PROBLEM_MS});
export const noticeDismissed = noticeChanged(null);

export const selectNotice = noticeSlice.selectSlice;
