import type {GridNotes} from '../model/image';
import type {Columns} from './columns';
import {FRACTION, TURNS} from './columns';

export const GRID_NOTES: Columns<GridNotes> = {
  fileTurns: TURNS,
  coldFraction: FRACTION,
  overflowedFraction: FRACTION,
};
