import fc from 'fast-check';
import max from 'lodash-es/max';
import mean from 'lodash-es/mean';
import sortBy from 'lodash-es/sortBy';
import {loadSkia} from '../../hosts/node/skia';
import {pointAt, toCelsius, toCode} from './grid';
import {IMAGE_MODES} from './modes';
import {PALETTE_NAMES} from './palettes';
import {drawImage} from './pictures';
import {createPainter} from './skiaPainter';
import {paletteReader} from './testing/colours';
import {
  colourGap,
  countingSkia,
  decodePixels,
  paintBlocks,
  pixelsOf,
} from './testing/skia';

const stopsC = [-20, 120];
const GRAY = {mode: 'thermal', palette: 'gray', stopsC};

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

const render = (by, grid, style, photo = null, pause = async () => {}) =>
  by.renderPng({grid, photoJpeg: photo}, style, pause);

const saved = async (...subject) =>
  decodePixels(skia, await render(painter, ...subject));

const recorded = (grid, style, size, photo = null, loupe) =>
  shown(painter.record({grid, photoJpeg: photo}, style, size, loupe), size);

const shown = (picture, size) =>
  pixelsOf(
    skia,
    drawImage(skia, size, canvas => canvas.drawPicture(picture)),
  );

const readerOf = palette => {
  const read = paletteReader(palette);
  return colour => -20 + 140 * read(colour);
};

/** One step of 255 on the scale. */
const STEP_C = 140 / 255;

describe.each(PALETTE_NAMES)('a saved PNG in %s', palette => {
  const read = readerOf(palette);
  const style = {...GRAY, palette};

  test("gives the grid's temperatures through the scale", async () => {
    const grid = gridOf(640, 2, (x, y) => -20 + (((x * 2 + y) * 37.313) % 140));
    const pixels = await saved(grid, style);
    const errors = [...grid.codes].map((code, i) =>
      Math.abs(read(pixels.at(i % 640, i / 640)) - toCelsius(code)),
    );
    expect(Math.max(...errors)).toBeLessThan(STEP_C);
  });

  test('blends temperatures, not colours, across and down', async () => {
    const grid = gridOf(160, 2, (x, y) => -20 + (x > 0 ? 100 : 0) + y * 40);
    const pixels = await saved(grid, style);
    for (let y = 2; y < 6; y++) {
      for (let x = 2; x < 6; x++) {
        const celsius = -20 + (100 * (x - 1.5) + 40 * (y - 1.5)) / 4;
        expect(Math.abs(read(pixels.at(x, y)) - celsius)).toBeLessThan(STEP_C);
      }
    }
  });
});

describe('the painter', () => {
  test('saves at the size of the grid, or 640 on the long side', async () => {
    expect(
      await saved(
        gridOf(80, 2, () => 0),
        GRAY,
      ),
    ).toMatchObject({width: 640, height: 16});
    expect(
      await saved(
        gridOf(2, 80, () => 0),
        GRAY,
      ),
    ).toMatchObject({width: 16, height: 640});
    expect(
      await saved(
        gridOf(700, 3, () => 0),
        GRAY,
      ),
    ).toMatchObject({width: 700, height: 3});
  });

  test('keeps the first and last pixels true up to the edge', async () => {
    const pixels = await saved(
      gridOf(160, 2, (x, y) => (x === 159 && y ? 92 : 8)),
      GRAY,
    );
    expect(pixels.at(0, 0)[0]).toBe(51);
    expect(pixels.at(639, 7)[0]).toBe(204);
  });

  test("draws cold and overflow as the scale's ends, without flooding", async () => {
    expect((await saved(strip(NaN, 50, 900, 50), GRAY)).rgba).toEqual(
      (await saved(strip(-20, 50, 120, 50), GRAY)).rgba,
    );
  });

  test("draws the photo's edges in MSX, and the heat elsewhere", async () => {
    const pixels = await saved(strip(50), {...GRAY, mode: 'msx'}, photoJpeg);
    const greys = [100, 254, 257, 320].map(x => pixels.at(x, 2)[0]);
    expect(colourGap([greys[0], greys[3]], [128, 128])).toBeLessThan(3);
    expect(greys[1]).toBeGreaterThan(170);
    expect(greys[2]).toBeLessThan(85);
  });

  test('draws the photo in Visual', async () => {
    const pixels = recorded(
      strip(50),
      {...GRAY, mode: 'visual'},
      {width: 640, height: 4},
      photoJpeg,
    );
    expect(colourGap(pixels.at(100, 2), [200, 200, 200])).toBeLessThan(4);
    expect(colourGap(pixels.at(320, 2), [50, 50, 50])).toBeLessThan(4);
  });

  test.each([
    ['missing', null],
    ['unreadable', new Uint8Array(20)],
  ])('draws the heat in every mode when the photo is %s', async (_, photo) => {
    const heat = (await saved(strip(0, 90), GRAY)).rgba;
    for (const mode of IMAGE_MODES) {
      expect((await saved(strip(0, 90), {...GRAY, mode}, photo)).rgba).toEqual(
        heat,
      );
    }
  });

  test('records what it saves, and the picture outlives later ones', async () => {
    const size = {width: 640, height: 4};
    const style = {mode: 'msx', palette: 'iron', stopsC};
    const other = createPainter(skia);
    const picture = other.record({grid: strip(0, 90), photoJpeg}, style, size);
    other
      .record({grid: strip(5), photoJpeg: photoJpeg.slice()}, style, size)
      .dispose();
    other.dispose();
    const {rgba} = await saved(strip(0, 90), style, photoJpeg);
    expect(colourGap([...shown(picture, size).rgba], rgba)).toBeLessThanOrEqual(
      1,
    );
  });

  test('saves what it shows of any grid, on any scale', async () => {
    const celsius = fc.oneof(
      fc.integer({min: -40, max: 140}),
      fc.constantFrom(NaN, 900),
    );
    const stops = fc.uniqueArray(fc.integer({min: -20, max: 120}), {
      minLength: 17,
      maxLength: 17,
    });
    const cases = fc.sample(
      fc.tuple(fc.array(celsius, {minLength: 160, maxLength: 160}), stops),
      5,
    );
    for (const [values, unsorted] of cases) {
      const grid = gridOf(80, 2, (x, y) => values[y * 80 + x]);
      const style = {...GRAY, stopsC: sortBy(unsorted)};
      const {rgba, ...size} = await saved(grid, style);
      expect(
        colourGap([...recorded(grid, style, size).rgba], rgba),
      ).toBeLessThanOrEqual(1);
    }
  });

  test.each([
    [160, 30],
    [12, 960],
  ])(
    'saves the edges that it shows, on a grid of %d × %d',
    async (width, height) => {
      const blocks = fc
        .sample(fc.tuple(fc.nat(255), fc.nat(90), fc.nat(50)), 40)
        .map(([green, x, y]) => [`rgb(90, ${green}, 30)`, x, y, 13, 9]);
      const photo = paintBlocks(skia, {width: 97, height: 53}, 'gray', blocks);
      const grid = gridOf(width, height, (x, y) => ((x + y) % 140) - 20);
      const style = {...GRAY, mode: 'msx'};
      const {rgba, ...size} = await saved(grid, style, photo);
      const gapsTo = other =>
        [...other.rgba].map((value, i) => Math.abs(value - rgba[i]));

      // The file's photo is rounded to bytes, and dim edges multiply that by up to 20.
      const gaps = gapsTo(recorded(grid, style, size, photo));
      expect(max(gaps)).toBeLessThan(20);
      expect(mean(gaps)).toBeLessThan(1);
      expect(mean(gapsTo(recorded(grid, GRAY, size)))).toBeGreaterThan(5);
    },
  );

  test('lets the screen draw between the steps of MSX', async () => {
    const {skia: counted, calls} = countingSkia(skia);
    const done = [];
    const pause = async () =>
      done.push([calls.MakeImageFromEncoded, calls.encodeToBytes]);
    await render(
      createPainter(counted),
      strip(0),
      {...GRAY, mode: 'msx'},
      photoJpeg,
      pause,
    );
    expect(done).toEqual([
      [undefined, undefined],
      [1, undefined],
      [1, undefined],
    ]);
  });

  test('saves without reading an image, for which a phone wants its GPU', async () => {
    const image = drawImage(skia, {width: 1, height: 1}, () => {});
    const readImage = jest.spyOn(Object.getPrototypeOf(image), 'readPixels');
    await render(
      createPainter(skia),
      strip(0),
      {...GRAY, mode: 'msx'},
      photoJpeg,
    );
    expect(readImage).not.toHaveBeenCalled();
    readImage.mockRestore();
  });

  test('shows the place under a loupe enlarged, and the rest as it is', () => {
    const grid = gridOf(40, 20, (x, y) => (x === 30 && y === 10 ? 120 : -20));
    const window = {x: 0, y: 0, width: 15, height: 15};
    const loupe = {window, at: pointAt(grid, 10 * 40 + 30), zoom: 5};
    const {at} = recorded(grid, GRAY, grid, null, loupe);
    expect(
      [at(7, 7), at(9, 7), at(13, 7), at(30, 10), at(31, 10)].map(
        ([grey]) => grey,
      ),
    ).toEqual([255, 153, 0, 255, 0]);
  });

  test('decodes a photo only when the mode needs it and it is new', async () => {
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

  test('holds no more after 10,000 frames, and nothing once disposed of', async () => {
    const counting = countingSkia(skia);
    const other = createPainter(counting.skia);
    const grid = gridOf(160, 120, x => x);
    const play = frames => {
      for (let i = 0; i < frames; i++) {
        const style = {
          mode: IMAGE_MODES[i % 3],
          palette: PALETTE_NAMES[i % 5],
          stopsC,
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
    await render(other, strip(0), {...GRAY, mode: 'msx'}, photoJpeg);
    other.dispose();
    expect(counting.live()).toBe(0);
  });
});
