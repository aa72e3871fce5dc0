import type {GridNotes} from '../model/image';
import type {Columns} from './columns';
import {BOOLEAN, FRACTION, NUMBER, recordOf, someOf, TURNS} from './columns';

const STREAM = recordOf({
  roughCalibration: BOOLEAN,
  exactRange: someOf(['lowC', 'highC'], NUMBER),
});

export const GRID_NOTES: Columns<GridNotes> = {
  fileTurns: TURNS,
  coldFraction: FRACTION,
  overflowedFraction: FRACTION,
  stream: {
    holds: (value): value is GridNotes['stream'] =>
      value === undefined || STREAM.holds(value),
  },
};
