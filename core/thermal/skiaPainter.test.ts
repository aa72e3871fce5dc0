import {loadSkia} from '../../hosts/node/skia';
import {toCelsius, toCode} from './grid';
import {IMAGE_MODES} from './modes';
import {PALETTE_NAMES, PALETTES} from './palettes';
import {drawImage} from './pictures';
import {createPainter} from './skiaPainter';
import {
  colourGap,
  countingSkia,
  decodePixels,
  paintBlocks,
  pixelsOf,
} from './testing/skia';

const scale = {lowC: -20, highC: 120};
const GRAY = {mode: 'thermal', palette: 'gray', scale};

let skia, painter, photoJpeg;
beforeAll(async () => {
  skia = await loadSkia();
  painter = createPainter(skia);
  // A dark bar from 40 % to 60 % of the width.
  photoJpeg = paintBlocks(skia, {width: 400, height: 40}, '#c8c8c8', [
    ['#323232', 160, 0, 80, 40],
  ]);
});

const gridOf = (width, height, celsiusAt) => ({
  width,
  height,
  codes: new Uint16Array(width * height).map((_, i) =>
    toCode(celsiusAt(i % width, Math.floor(i / width))),
  ),
});

/** One row of temperatures, in a grid so flat that it draws quickly. */
const strip = (...celsius) => gridOf(160, 1, x => celsius[x] ?? celsius.at(-1));

const saved = (grid, style, photo = null) => {
  const still = painter.render({grid, photoJpeg: photo}, style);
  const png = still.png();
  still.dispose();
  return decodePixels(skia, png);
};

const shown = (picture, size) =>
  pixelsOf(
    skia,
    drawImage(skia, size, canvas => canvas.drawPicture(picture)),
  );

/** Finds a colour on a palette's scale bar, as a reader of the picture would. */
const readerOf = palette => {
  const stops = PALETTES[palette].stops.map(stop =>
    stop.match(/\w\w/g).map(hex => parseInt(hex, 16)),
  );
  const bar = Array.from({length: 1000}, (_, i) => {
    const share = (i + 0.5) / 1000;
    const place = share * (stops.length - 1);
    const [from, to] = stops.slice(Math.floor(place));
    return {
      celsius: scale.lowC + share * (scale.highC - scale.lowC),
      colour: from.map((value, c) => value + (to[c] - value) * (place % 1)),
    };
  });
  return ([r, g, b]) => {
    const gap = ({colour}) =>
      (colour[0] - r) ** 2 + (colour[1] - g) ** 2 + (colour[2] - b) ** 2;
    return bar.reduce((best, next) => (gap(next) < gap(best) ? next : best))
      .celsius;
  };
};

/** One step of 255 on the scale. */
const STEP_C = (scale.highC - scale.lowC) / 255;

describe.each(PALETTE_NAMES)('a saved PNG in %s', palette => {
  const read = readerOf(palette);
  const style = {...GRAY, palette};

  test("gives the grid's temperatures through the scale", () => {
    const grid = gridOf(640, 2, (x, y) => -20 + (((x * 2 + y) * 37.313) % 140));
    const pixels = saved(grid, style);
    const errors = [...grid.codes].map((code, i) =>
      Math.abs(read(pixels.at(i % 640, i / 640)) - toCelsius(code)),
    );
    expect(Math.max(...errors)).toBeLessThan(STEP_C);
  });

  test('blends temperatures, not colours, across and down', () => {
    const grid = gridOf(160, 2, (x, y) => -20 + (x > 0 ? 100 : 0) + y * 40);
    const pixels = saved(grid, style);
    for (let y = 2; y < 6; y++) {
      for (let x = 2; x < 6; x++) {
        const celsius = -20 + (100 * (x - 1.5) + 40 * (y - 1.5)) / 4;
        expect(Math.abs(read(pixels.at(x, y)) - celsius)).toBeLessThan(STEP_C);
      }
    }
  });
});

describe('the painter', () => {
  test('saves at the size of the grid, or 640 on the long side', () => {
    expect(
      saved(
        gridOf(80, 2, () => 0),
        GRAY,
      ),
    ).toMatchObject({width: 640, height: 16});
    expect(
      saved(
        gridOf(2, 80, () => 0),
        GRAY,
      ),
    ).toMatchObject({width: 16, height: 640});
    expect(
      saved(
        gridOf(700, 3, () => 0),
        GRAY,
      ),
    ).toMatchObject({width: 700, height: 3});
  });

  test('keeps the first and last pixels true up to the edge', () => {
    const pixels = saved(
      gridOf(160, 2, (x, y) => (x === 159 && y ? 92 : 8)),
      GRAY,
    );
    expect(pixels.at(0, 0)[0]).toBe(51);
    expect(pixels.at(639, 7)[0]).toBe(204);
  });

  test("draws cold and overflow as the scale's ends, without flooding", () => {
    expect(saved(strip(NaN, 50, 900, 50), GRAY).rgba).toEqual(
      saved(strip(-20, 50, 120, 50), GRAY).rgba,
    );
  });

  test("draws the photo's edges in MSX, and the heat elsewhere", () => {
    const pixels = saved(strip(50), {...GRAY, mode: 'msx'}, photoJpeg);
    const greys = [100, 254, 257, 320].map(x => pixels.at(x, 2)[0]);
    expect(colourGap([greys[0], greys[3]], [128, 128])).toBeLessThan(3);
    expect(greys[1]).toBeGreaterThan(170);
    expect(greys[2]).toBeLessThan(85);
  });

  test('draws the photo in Visual', () => {
    const pixels = saved(strip(50), {...GRAY, mode: 'visual'}, photoJpeg);
    expect(colourGap(pixels.at(100, 2), [200, 200, 200])).toBeLessThan(4);
    expect(colourGap(pixels.at(320, 2), [50, 50, 50])).toBeLessThan(4);
  });

  test.each([
    ['missing', null],
    ['unreadable', new Uint8Array(20)],
  ])('draws the heat in every mode when the photo is %s', (_, photo) => {
    const heat = saved(strip(0, 90), GRAY).rgba;
    for (const mode of IMAGE_MODES) {
      expect(saved(strip(0, 90), {...GRAY, mode}, photo).rgba).toEqual(heat);
    }
  });

  test('records what it saves, and the picture outlives later ones', () => {
    const size = {width: 640, height: 4};
    const style = {mode: 'msx', palette: 'iron', scale};
    const other = createPainter(skia);
    const picture = other.record({grid: strip(0, 90), photoJpeg}, style, size);
    other
      .record({grid: strip(5), photoJpeg: photoJpeg.slice()}, style, size)
      .dispose();
    other.dispose();
    expect(shown(picture, size).rgba).toEqual(
      saved(strip(0, 90), style, photoJpeg).rgba,
    );
  });

  test('decodes a photo only when the mode needs it and it is new', () => {
    const {skia: counted, calls} = countingSkia(skia);
    const other = createPainter(counted);
    const decodesAfter = (mode, photo) => {
      other.record(
        {grid: strip(0), photoJpeg: photo},
        {...GRAY, mode},
        {width: 9, height: 9},
      );
      return calls.MakeImageFromEncoded ?? 0;
    };
    expect(decodesAfter('thermal', photoJpeg)).toBe(0);
    expect(decodesAfter('msx', photoJpeg)).toBe(1);
    expect(decodesAfter('visual', photoJpeg)).toBe(1);
    expect(decodesAfter('msx', photoJpeg.slice())).toBe(2);
  });

  test('holds no more after 10,000 frames, and nothing once disposed of', () => {
    const counting = countingSkia(skia);
    const other = createPainter(counting.skia);
    const grid = gridOf(160, 120, x => x);
    const play = frames => {
      for (let i = 0; i < frames; i++) {
        const style = {
          mode: IMAGE_MODES[i % 3],
          palette: PALETTE_NAMES[i % 5],
          scale,
        };
        other
          .record({grid, photoJpeg: photoJpeg.slice()}, style, grid)
          .dispose();
      }
      return {
        objects: counting.live(),
        heap: globalThis.CanvasKit.HEAPU8.length,
      };
    };
    const early = play(30);
    expect(play(10_000)).toEqual(early);
    other.render({grid: strip(0), photoJpeg}, GRAY).dispose();
    other.dispose();
    expect(counting.live()).toBe(0);
  });
});
