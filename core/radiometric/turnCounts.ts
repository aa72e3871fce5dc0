import type {Counts} from './equations';
import type {Orientation} from './orientation';
import {uprightCounts} from './orientation';

/** By the number of clockwise quarter turns, less one. */
const TURNS: Orientation[] = [
  {swap: true, flipX: true, flipY: false},
  {swap: false, flipX: true, flipY: true},
  {swap: true, flipX: false, flipY: true},
];

export const turnCounts = (counts: Counts, quarterTurns: number): Counts =>
  quarterTurns === 0 ? counts : uprightCounts(counts, TURNS[quarterTurns - 1]);
