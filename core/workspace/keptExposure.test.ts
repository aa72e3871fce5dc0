import pick from 'lodash-es/pick';
import {describeNeeding, realFile} from '../../testing/needs';
import {measured} from '../camera/camera';
import {TINY_JPEG} from '../camera/testing/scene';
import {keptGridPath} from '../storage/keptGrid';
import {CODE_OVERFLOW, toCelsius, toCode} from '../thermal/grid';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {formatReading, READING_NAMES} from '../thermal/readings';
import {openImage, restoreCaptured} from './adjust';
import {imitateSdk} from './testing/sdkStreams';
import {manifestOf, openSite, sceneFrame} from './testing/site';

const at = emissivity => ({...FACTORY_RADIOMETRY, emissivity});
const POINTS = {
  spot: {reads: 'hottest', left: 0.1, top: 0.4, right: 0.3, bottom: 0.6},
  reference: {reads: 'average', left: 0.6, top: 0.7, right: 0.9, bottom: 0.9},
};

let site;
const open = async edition => {
  site = await openSite({}, edition);
  // Drawing is not what is tested here, and takes most of the time.
  site.workspace.painter.renderPng = async () => TINY_JPEG;
};
beforeEach(() => open('demo'));

const remeasured = async ({id}, radiometry) =>
  (await openImage(site.workspace, id)).exposure.frameFor(radiometry);

/** Over the pixels that the demo shows in either grid. */
const largestGapC = ({grid}, {grid: other}) =>
  grid.codes.reduce((largest, code, i) => {
    const both = [code, other.codes[i]].map(toCelsius);
    return both.some(celsius => celsius >= -20 && celsius <= 120)
      ? Math.max(largest, Math.abs(both[0] - both[1]))
      : largest;
  }, 0);

const exportedImages = async () => {
  const {record} = await site.exportZip();
  return manifestOf(await site.host.files.read(record.filePath)).images;
};

describeNeeding(['../shared'], 'a stream that differs from its file', () => {
  describe.each(['edge-pro-beech', 'edge-pro-maple', 'one-hot-mug'])(
    '%s',
    name => {
      test.each([
        ['nothing', 0.95, 0.6],
        ['size', 0.95, 0.6],
        ['shift', 0.95, 0.6],
        ['noise', 0.95, 0.6],
        ['mirror', 0.95, 0.6],
        ['encoding', 0.95, 0.6],
        ['clamp', 0.3, 0.6],
        ['clamp', 0.3, 0.95],
        ['underflow', 0.3, 0.6],
      ])(
        'in %s is adjusted from %d to %d as a fresh capture would be',
        async (flaw, from, to) => {
          const {grab} = imitateSdk(realFile(name), flaw);
          const image = await site.capture({
            frame: grab(at(from)),
            points: POINTS,
          });
          const frame = grab(at(to));
          const fresh = await site.capture({frame, points: POINTS});

          const adjusted = await site.adjust(image.id, {radiometry: at(to)});

          for (const reading of READING_NAMES) {
            expect(
              Math.abs(adjusted[`${reading}C`] - fresh[`${reading}C`]),
            ).toBeLessThan(0.05);
          }
          expect(adjusted).toMatchObject({
            ...pick(fresh, 'rangeStates', 'gridWidth'),
            approximate:
              from === 0.95
                ? pick(fresh.approximate, 'max', 'spot')
                : {max: false},
          });
          expect(
            largestGapC(await remeasured(image, at(to)), frame),
          ).toBeLessThan(0.05);
        },
      );
    },
  );

  test.each([
    ['c2-breaker-panel', ['noise'], 'min'],
    ['c2-breaker-panel', ['noise', 'mirror', 'turn'], 'min'],
    ['edge-pro-maple', ['clamp', 'noise'], 'min'],
    ['one-hot-mug', ['overflow', 'noise'], 'max'],
    ['one-hot-mug', ['clampTop', 'mirror'], 'max'],
  ])(
    'of %s, by %j, takes what 0.1 cut off from the file, and marks only that',
    async (name, flaws, cutOff) => {
      const {grab} = imitateSdk(realFile(name), ...flaws);
      const frame = grab(at(0.95));
      const [spot, reference] =
        cutOff === 'min'
          ? [frame.coldest, frame.hottest]
          : [frame.hottest, frame.coldest];
      const points = {spot, reference};
      const fresh = await site.capture({frame, points});
      const image = await site.capture({frame: grab(at(0.1)), points});
      expect(image.spotC).toBeNull();

      const adjusted = await site.adjust(image.id, {radiometry: at(0.95)});

      expect(adjusted).toMatchObject({
        outOfRange: false,
        referenceC: expect.closeTo(fresh.referenceC, 1),
        approximate: {
          min: cutOff === 'min',
          max: cutOff === 'max',
          avg: true,
          spot: true,
          reference: false,
        },
      });
      expect(
        largestGapC(await remeasured(image, at(0.95)), frame),
      ).toBeLessThan(0.2);
    },
  );

  test.each([
    ['cannot be decoded', 'edge-pro-beech', ['size', 'clamp', 'encoding']],
    ['is a plain JPEG', 'one-hot-mug', ['overflow', 'container']],
    [
      'cannot say where the camera stopped',
      'one-hot-mug',
      ['clampTop', 'container'],
    ],
    ['has no figure to be lined up with', 't420-cold-sky', []],
  ])(
    'refuses just the radiometry that needs cut-off pixels, if the file %s',
    async (_, name, flaws) => {
      const frame = imitateSdk(realFile(name), ...flaws).grab(at(0.1));
      const image = await site.capture({frame});
      await expect(
        site.adjust(image.id, {radiometry: at(0.95)}),
      ).rejects.toThrow('the radiometric file cannot give them');
      expect(await site.images()).toEqual([image]);
      expect(
        await site.adjust(image.id, {radiometry: at(0.09), palette: 'gray'}),
      ).toMatchObject({emissivity: 0.09, palette: 'gray'});
    },
  );

  test('marks an average that uncalibrated pixels pull out of range', async () => {
    const {grab} = imitateSdk(
      realFile('e30bx-solar-roof'),
      'clamp',
      'shift',
      'mirror',
      'turn',
    );
    const spot = {
      reads: 'average',
      left: 0.47,
      top: 0.13,
      right: 0.67,
      bottom: 0.33,
    };
    const {id} = await site.capture({frame: grab(at(0.95)), points: {spot}});
    const radiometry = {
      emissivity: 0.28,
      reflectedC: -23,
      distanceM: 90,
      airC: -15,
      humidityPct: 81,
    };
    const adjusted = await site.adjust(id, {radiometry});
    expect(
      ['spot', 'min'].map(name => formatReading(adjusted, name, 'C')),
    ).toEqual(['≈<−20', '<−20']);
  });

  test('keeps the figures of a sky that merely passes through the camera’s limits', async () => {
    const {grab} = imitateSdk(realFile('edge-pro-beech'), 'noise');
    const frame = grab(at(0.8));
    expect(frame.grid.codes.includes(toCode(-20))).toBe(true);
    const again = await remeasured(await site.capture({frame}), at(0.95));
    expect(again.minC).toBeCloseTo(grab(at(0.95)).minC, 1);
  });

  test('is adjusted closely, and marked ≈, where even the calibration cannot be read', async () => {
    const {grab} = imitateSdk(realFile('edge-pro-maple'), 'size', 'container');
    const image = await site.capture({frame: grab(at(0.95))});
    const frame = await remeasured(image, at(0.6));
    expect(frame.roughCalibration).toBe(true);
    expect(largestGapC(frame, grab(at(0.6)))).toBeLessThan(0.2);
  });

  test.each([
    [[], false, 1],
    [['size', 'noise'], false, 1],
    [['size', 'shift', 'mirror'], true, 1],
    [['size', 'turn'], false, 2],
    [['size', 'mirror', 'turn'], true, 2],
    [['size', 'mirror', 'encoding'], null, 1],
  ])(
    'by %j, and is then turned, has mirrored %s and %i turns in project.json',
    async (flaws, mirrored, quarterTurns) => {
      const frame = imitateSdk(realFile('edge-pro-beech'), ...flaws).grab(
        at(0.6),
      );
      await site.adjust((await site.capture({frame})).id, {quarterTurns: 1});
      expect(await exportedImages()).toMatchObject([{mirrored, quarterTurns}]);
    },
  );
});

describe('an image with a kept grid', () => {
  const SCENE = {
    spotC: 60,
    points: [
      {x: 0.8, y: 0.2, celsius: 122},
      {x: 0.1, y: 0.9, celsius: -30.3},
    ],
  };
  /** The file holds `SCENE`, and the stream that with each code changed. */
  const captureFromSdk = (recode = code => code, doubts = {}) => {
    const live = sceneFrame(SCENE);
    const grid = {...live.grid, codes: live.grid.codes.map(recode)};
    return site.capture({
      frame: {...measured({...live, grid}), ...doubts, sdkFile: {turns: 0}},
    });
  };
  const warmer = code => code + 21;
  const shown = image =>
    ['min', 'max', 'avg', 'spot'].map(name => formatReading(image, name, 'C'));

  test.each([
    ['is intact', () => {}],
    ['is damaged', bytes => (bytes[900] ^= 1)],
  ])(
    'keeps its figures under other colours, if its file %s',
    async (_, harm) => {
      const image = await captureFromSdk(warmer);
      harm(site.host.files.contents.get(image.radiometricPath));
      expect(await site.adjust(image.id, {palette: 'gray'})).toMatchObject(
        pick(image, 'avgC', 'spotC', 'approximate', 'maxX'),
      );
    },
  );

  test.each([
    ['damaged', (contents, path) => (contents.get(path)[9] ^= 1)],
    ['missing', (contents, path) => contents.delete(path)],
  ])(
    'is not measured again once the grid is %s, but exports and goes back',
    async (fault, harm) => {
      const image = await captureFromSdk();
      await site.adjust(image.id, {radiometry: at(0.8)});
      harm(site.host.files.contents, keptGridPath(image.id));
      await expect(site.adjust(image.id, {})).rejects.toThrow(
        `its grid of temperatures is ${fault}`,
      );
      expect(await exportedImages()).toMatchObject([{mirrored: null}]);
      expect(await restoreCaptured(site.workspace, image.id)).toEqual(image);
    },
  );

  test('gives no figure to an overflowed pixel for which its file holds an ordinary count', async () => {
    const {id} = await captureFromSdk(code =>
      code > toCode(100) ? CODE_OVERFLOW : code,
    );
    await expect(site.adjust(id, {radiometry: at(1)})).rejects.toThrow(
      'cannot give them',
    );
    expect(shown(await site.adjust(id, {radiometry: at(0.8)}))[1]).toBe('>120');
  });

  describe.each([
    ['agrees', code => code],
    ['disagrees', warmer],
  ])('whose file %s', (_, recode) => {
    const exactRange = {lowC: -25, highC: 121};
    const marks = image =>
      shown(image).map(text => text.replace(/[−\d.]/g, ''));

    test.each([
      ['demo', ['<', '>', '≈', ''], ['<', '≈', '≈', '']],
      ['pro', ['≈', '≈', '≈', ''], ['≈', '≈', '≈', '']],
    ])(
      'doubts only what lay beyond the camera’s calibration, in %s',
      async (edition, before, after) => {
        await open(edition);
        const image = await captureFromSdk(recode, {exactRange});
        expect(marks(image)).toEqual(before);
        const adjusted = await site.adjust(image.id, {
          radiometry: at(1),
        });
        expect(marks(adjusted)).toEqual(after);
      },
    );

    test('stays ≈ if the camera was rough', async () => {
      const {id} = await captureFromSdk(recode, {roughCalibration: true});
      expect(
        (await site.adjust(id, {radiometry: at(1)})).approximate.spot,
      ).toBe(true);
    });
  });
});
