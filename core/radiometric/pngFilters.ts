// PNG's row filters, for pixels of two bytes. Each byte of a pixel forms a lane
// of its own. Going along a lane keeps its neighbours in locals, which under
// Hermes costs far less than reading them from an array or calling a predictor.

export const PIXEL_BYTES = 2;
export const FILTER_NONE = 0;

type UnfilterLane = (
  filtered: Uint8Array,
  above: Uint8Array,
  row: Uint8Array,
  lane: number,
) => void;

const addLeft: UnfilterLane = (filtered, _, row, lane) => {
  for (let i = lane, end = row.length, left = 0; i < end; i += 2) {
    row[i] = left = (filtered[i] + left) & 0xff;
  }
};

const addUp: UnfilterLane = (filtered, above, row, lane) => {
  for (let i = lane, end = row.length; i < end; i += 2) {
    row[i] = filtered[i] + above[i];
  }
};

const addAverage: UnfilterLane = (filtered, above, row, lane) => {
  for (let i = lane, end = row.length, left = 0; i < end; i += 2) {
    row[i] = left = (filtered[i] + ((left + above[i]) >> 1)) & 0xff;
  }
};

/** Adds whichever of left, up and corner is nearest to left + up − corner. */
const addPaeth: UnfilterLane = (filtered, above, row, lane) => {
  let left = 0;
  let corner = 0;
  // A unary plus tells Hermes that a value is a number, which speeds up arithmetic.
  for (let i = +lane, end = +row.length; i < end; i += 2) {
    const up = +above[i];
    let nearest = left;
    if (up !== corner) {
      const fromLeft = up - corner;
      const fromUp = left - corner;
      const fromCorner = fromLeft + fromUp;
      // Squares rank as distances do, without a call to Math.abs.
      const leftMiss = fromLeft * fromLeft;
      const upMiss = fromUp * fromUp;
      const cornerMiss = fromCorner * fromCorner;
      if (leftMiss > upMiss || leftMiss > cornerMiss) {
        nearest = upMiss <= cornerMiss ? up : corner;
      }
      corner = up;
    }
    row[i] = left = (filtered[i] + nearest) & 0xff;
  }
};

type Unfilter = (
  filtered: Uint8Array,
  above: Uint8Array,
  row: Uint8Array,
) => void;

const copy: Unfilter = (filtered, _, row) => row.set(filtered);

const inBothLanes =
  (unfilterLane: UnfilterLane): Unfilter =>
  (filtered, above, row) => {
    unfilterLane(filtered, above, row, 0);
    unfilterLane(filtered, above, row, 1);
  };

/** By the number that precedes a filtered row. Each fills `row`. */
export const UNFILTERS: (Unfilter | undefined)[] = [
  copy,
  ...[addLeft, addUp, addAverage, addPaeth].map(inBothLanes),
];
