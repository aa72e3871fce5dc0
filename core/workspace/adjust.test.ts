import fc from 'fast-check';
import isEqual from 'lodash-es/isEqual';
import omit from 'lodash-es/omit';
import pick from 'lodash-es/pick';
import times from 'lodash-es/times';
import {measured} from '../camera/camera';
import {grabExposure} from '../camera/exposure';
import {DEFAULT_SCENE, exposeScene} from '../camera/testing/scene';
import {adjustmentsOf, choicesOf} from '../model/adjustments';
import {adjustmentFacts, formatSiteTime} from '../model/facts';
import {capturedRendition} from '../model/image';
import {anyRadiometry} from '../radiometric/testing/anyRadiometry';
import * as equations from '../radiometric/equations';
import {RENDITION_FIELDS} from '../storage/tables';
import {FIRST_CHOICES} from '../thermal/choices';
import {CENTRE, CODE_OVERFLOW, toCode} from '../thermal/grid';
import {IMAGE_MODES} from '../thermal/modes';
import {PALETTE_NAMES} from '../thermal/palettes';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {decodePixels, paintBlocks} from '../thermal/testing/skia';
import {adjust, openImage, restoreCaptured} from './adjust';
import {tinyFrame} from './testing/samples';
import {
  openSite,
  pathsOf,
  sceneFrame,
  siteOf,
  storedPaths,
} from './testing/site';
import {Viewfinder} from './viewfinder';
import {openWorkspace} from './workspace';

const WRONG = {...FACTORY_RADIOMETRY, emissivity: 0.65};
const WARM = {x: 0.8, y: 0.2};
const SCENE = {
  spotC: 60,
  points: [
    {...WARM, celsius: 90},
    {x: 0.1, y: 0.9, celsius: 5},
  ],
};

let site;
beforeEach(async () => {
  site = await openSite({}, 'demo');
});

const bytesAt = path => site.host.files.contents.get(path);
const figuresIn = image =>
  omit(pick(image, RENDITION_FIELDS), 'thermalPngPath', 'visualJpgPath');

test('an adjusted image equals a fresh capture under the same choices, and keeps its evidence', async () => {
  const choices = {
    points: {spot: WARM, reference: CENTRE},
    palette: 'lava',
    mode: 'msx',
  };
  const captured = await site.capture({frame: sceneFrame(SCENE, WRONG)});
  const evidence = bytesAt(captured.radiometricPath).slice();
  const fresh = await site.capture({frame: sceneFrame(SCENE), ...choices});
  await site.adjust(captured.id, {radiometry: FACTORY_RADIOMETRY, ...choices});

  const [adjusted] = await site.images();
  expect(figuresIn(adjusted)).toEqual(figuresIn(fresh));
  expect(adjusted).toMatchObject({
    number: 1,
    spotC: 90,
    referenceC: 60,
    capturedAt: captured.capturedAt,
  });
  expect(bytesAt(adjusted.thermalPngPath)).toEqual(
    bytesAt(fresh.thermalPngPath),
  );
  expect(bytesAt(adjusted.radiometricPath)).toEqual(evidence);
  expect(
    adjustmentFacts(
      adjusted,
      capturedRendition(adjusted),
      'C',
      adjustmentsOf(adjusted),
    ),
  ).toEqual([
    {label: 'Adjusted', value: formatSiteTime(adjusted.adjustedAt)},
    {label: 'Changed', value: expect.stringMatching(/^Radiometry, /)},
    {label: 'Emissivity at capture', value: '0.65'},
  ]);
});

test('any run of adjustments, and then going back, gives the captured image and no other file', async () => {
  const fraction = fc.integer({min: 0, max: 100}).map(value => value / 100);
  const point = fc.record({x: fraction, y: fraction}, {noNullPrototype: true});
  const anyChange = fc.record(
    {
      radiometry: anyRadiometry,
      points: fc.record(
        {spot: point, reference: point},
        {requiredKeys: ['spot']},
      ),
      scale: fc.constantFrom(
        {mode: 'auto'},
        {mode: 'fix', lowC: 10, highC: 70},
      ),
      palette: fc.constantFrom(...PALETTE_NAMES),
      mode: fc.constantFrom(...IMAGE_MODES),
      quarterTurns: fc.nat(3),
    },
    {requiredKeys: []},
  );
  const captured = await site.capture({frame: sceneFrame(SCENE, WRONG)});
  const files = new Map(
    pathsOf(captured).map(path => [path, bytesAt(path).slice()]),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyChange, {minLength: 1, maxLength: 4}),
      async changes => {
        for (const change of changes) {
          const adjusted = await site.adjust(captured.id, change);
          expect(storedPaths(site.host.files)).toEqual(
            pathsOf(adjusted).sort(),
          );
        }
        await site.adjust(captured.id, choicesOf(captured));
        expect(await site.images()).toEqual([captured]);
        expect(
          new Map(
            storedPaths(site.host.files).map(path => [path, bytesAt(path)]),
          ),
        ).toEqual(files);
      },
    ),
    {numRuns: 12},
  );
});

describe('a turn', () => {
  let captured, viewfinder, save;
  beforeEach(async () => {
    const photoJpeg = paintBlocks(
      site.host.skia,
      {width: 80, height: 40},
      'black',
      [['white', 60, 0, 20, 20]],
    );
    const exposure = exposeScene({
      ...DEFAULT_SCENE,
      ...SCENE,
      width: 40,
      height: 4,
    });
    const frame = grabExposure({...exposure, photoJpeg}, FACTORY_RADIOMETRY);
    captured = await site.capture({
      frame,
      palette: 'gray',
      points: {spot: CENTRE, reference: WARM},
    });
    const opened = await openImage(site.workspace, captured.id);
    viewfinder = new Viewfinder(
      opened.analyse,
      site.workspace.limits.range,
      choicesOf(captured),
    );
    viewfinder.show(opened.exposure);
    save = () => adjust(site.workspace, opened, viewfinder.choices);
  });

  test.each([
    [1, 0.875, 0.8125],
    [2, 0.1875, 0.875],
    [3, 0.125, 0.1875],
  ])(
    'of %i quarters moves the picture, the photo and the markers alike',
    async (turns, x, y) => {
      times(turns, () => viewfinder.turn());
      const turned = await save();
      expect(turned).toMatchObject({
        maxX: x,
        maxY: y,
        referenceX: x,
        referenceY: y,
      });
      expect(turned).toMatchObject(
        pick(captured, 'spotC', 'referenceC', 'minC', 'maxC', 'avgC'),
      );
      for (const path of [turned.thermalPngPath, turned.visualJpgPath]) {
        const {at, width, height} = decodePixels(site.host.skia, bytesAt(path));
        expect(width > height).toBe(turns === 2);
        expect(at(x * width, y * height)[0]).toBeGreaterThan(220);
        expect(at((1 - x) * width, (1 - y) * height)[0]).toBeLessThan(160);
      }
    },
  );

  test('loses nothing in ten adjustments', async () => {
    const pictures = [];
    for (let i = 0; i < 13; i++) {
      const {quarterTurns} = (await site.images())[0];
      const image = await site.adjust(captured.id, {
        quarterTurns: (quarterTurns + 1) % 4,
      });
      pictures.push([image.thermalPngPath, image.visualJpgPath].map(bytesAt));
    }
    expect(pictures[12]).toEqual(pictures[0]);
  });
});

test('moving a point does not convert the grid again', async () => {
  const {id} = await site.capture({frame: sceneFrame(SCENE)});
  const {analyse, exposure} = await openImage(site.workspace, id);
  const before = analyse(exposure, FIRST_CHOICES);
  const after = analyse(exposure, {...FIRST_CHOICES, points: {spot: WARM}});
  expect(after.readings.spotC).toBe(90);
  expect(after.frame).toBe(before.frame);
  expect(after.style.stopsC).toBe(before.style.stopsC);
});

test('opening converts the grid once, for its check and its first picture', async () => {
  const image = await site.capture({frame: sceneFrame(SCENE)});
  const convert = jest.spyOn(equations, 'convertCounts');
  const {analyse, exposure} = await openImage(site.workspace, image.id);

  expect(analyse(exposure, choicesOf(image)).readings.spotC).toBe(60);
  expect(convert).toHaveBeenCalledTimes(1);
  convert.mockRestore();
});

test('a note written while Adjust is open is kept', async () => {
  const {id} = await site.capture({frame: sceneFrame()});
  const opened = await openImage(site.workspace, id);
  await site.workspace.images.annotate(id, {notes: 'Late'});
  await adjust(site.workspace, opened, {...FIRST_CHOICES, palette: 'gray'});
  expect(await site.images()).toMatchObject([{notes: 'Late', palette: 'gray'}]);
});

test('a lost photo costs only the photo, and a lost radiometric file not the way back', async () => {
  const captured = await site.capture({frame: sceneFrame(SCENE)});
  await site.host.files.remove(captured.visualJpgPath);
  await site.adjust(captured.id, {radiometry: WRONG, quarterTurns: 1});
  expect((await site.exportZip()).damaged).toEqual([
    {number: 1, problem: 'its photo is missing'},
  ]);

  bytesAt(captured.radiometricPath)[900] ^= 1;
  await expect(site.adjust(captured.id, {})).rejects.toThrow(
    'This image cannot be measured again: its radiometric file is damaged.',
  );
  expect(await restoreCaptured(site.workspace, captured.id)).toEqual(captured);
});

test('a lost picture is drawn again, and going back never trades a good picture for it', async () => {
  const captured = await site.capture({frame: sceneFrame(SCENE)});
  const png = bytesAt(captured.thermalPngPath);
  await site.host.files.remove(captured.thermalPngPath);
  expect(bytesAt((await site.adjust(captured.id, {})).thermalPngPath)).toEqual(
    png,
  );
  await site.adjust(captured.id, {palette: 'gray'});
  await expect(restoreCaptured(site.workspace, captured.id)).rejects.toThrow(
    'The captured picture is lost',
  );
  expect(
    bytesAt((await site.adjust(captured.id, {palette: 'iron'})).thermalPngPath),
  ).toEqual(png);
});

test('saving with no change writes nothing, unless it can mend something', async () => {
  const {id, visualJpgPath} = await site.capture({frame: sceneFrame(SCENE)});
  const saveUnchanged = async () => {
    const before = await site.images();
    const create = jest.spyOn(site.host.files, 'create').mockClear();
    await site.adjust(id, {});
    return (
      create.mock.calls.length > 0 || !isEqual(await site.images(), before)
    );
  };
  expect(await saveUnchanged()).toBe(false);
  const turned = await site.adjust(id, {quarterTurns: 1});
  expect(await saveUnchanged()).toBe(false);

  await site.host.files.remove(turned.visualJpgPath);
  expect([await saveUnchanged(), await saveUnchanged()]).toEqual([true, false]);
  expect((await site.exportZip()).damaged).toEqual([]);

  await site.host.files.remove(visualJpgPath);
  expect(await saveUnchanged()).toBe(false);
  await site.host.files.remove((await site.images())[0].visualJpgPath);
  expect(await saveUnchanged()).toBe(false);
});

test('a turned photo outlives the captured one, whatever is adjusted next', async () => {
  const photoJpeg = paintBlocks(
    site.host.skia,
    {width: 80, height: 40},
    'black',
    [['white', 60, 0, 20, 20]],
  );
  const frame = {...sceneFrame(SCENE), photoJpeg};
  const captured = await site.capture({frame, mode: 'msx'});
  const turned = await site.adjust(captured.id, {quarterTurns: 1});
  const photo = bytesAt(turned.visualJpgPath);
  await site.host.files.remove(captured.visualJpgPath);

  await expect(restoreCaptured(site.workspace, captured.id)).rejects.toThrow(
    'The captured photo is lost',
  );
  const gray = await site.adjust(captured.id, {palette: 'gray'});
  expect([gray.mode, bytesAt(gray.visualJpgPath)]).toEqual(['msx', photo]);

  const upright = await site.adjust(captured.id, choicesOf(captured));
  const {at, width} = decodePixels(
    site.host.skia,
    bytesAt(upright.visualJpgPath),
  );
  expect([upright.mode, width, at(70, 10)[0] > 220]).toEqual(['msx', 80, true]);
  expect((await site.exportZip()).damaged).toEqual([]);
});

test('an image from the full edition keeps its range when the demo adjusts it', async () => {
  const pro = await openSite({}, 'pro');
  const {id} = await pro.capture({frame: sceneFrame({spotC: 150})});
  const demo = siteOf(await openWorkspace(pro.host, 'demo'), pro.id);
  expect(await demo.adjust(id, {palette: 'gray'})).toMatchObject({maxC: 150});
});

test('an image whose photo cannot be decoded turns, exports, and goes back', async () => {
  const frame = {...sceneFrame(SCENE), photoJpeg: Uint8Array.of(1, 2, 3)};
  const captured = await site.capture({frame, mode: 'msx'});
  const turned = await site.adjust(captured.id, {quarterTurns: 1});
  const {width, height} = decodePixels(
    site.host.skia,
    bytesAt(turned.thermalPngPath),
  );
  expect([width, height, turned.maxC]).toEqual([20, 640, 90]);
  expect((await site.exportZip()).outcome).toBe('created');
  expect(await site.adjust(captured.id, choicesOf(captured))).toEqual(captured);
});

describe('a FLIR camera’s image from before grids were kept', () => {
  /** The camera showed `SCENE`, changed by `recode`, and saved `inFile`. */
  const captureFromSdk = ({
    inFile = sceneFrame(SCENE, WRONG),
    recode = codes => codes,
    ...rest
  }) => {
    const live = sceneFrame(SCENE, WRONG);
    const grid = {...live.grid, codes: recode(live.grid.codes)};
    const {radiometricJpeg} = inFile;
    return site.capture({
      frame: measured({...live, grid, radiometricJpeg, ...rest}),
    });
  };
  const correct = ({id}) => site.adjust(id, {radiometry: FACTORY_RADIOMETRY});
  const overflowing = code => (code > toCode(100) ? CODE_OVERFLOW : code);

  test.each([
    ['reads 0.1 °C lower', {recode: codes => codes.map(code => code + 7)}],
    ['is upside down', {recode: codes => codes.slice().reverse()}],
    ['hides an overflow', {recode: codes => codes.map(overflowing)}],
    ['has another shape', {inFile: sceneFrame({height: 64})}],
    ['is a plain JPEG', {inFile: tinyFrame()}],
  ])('is refused, and exports whole, if its file %s', async (_, sdk) => {
    const image = await captureFromSdk(sdk);
    await expect(correct(image)).rejects.toThrow('does not give its readings');
    expect(await site.images()).toEqual([image]);
    expect(await site.exportZip()).toMatchObject({
      outcome: 'created',
      damaged: [],
    });
  });

  test('is adjusted, with its ≈ mark, if its file gives its readings', async () => {
    const image = await correct(await captureFromSdk({roughCalibration: true}));
    expect(image.maxC).toBe(90);
    expect(Object.values(image.approximate)).toEqual([true, true, true, true]);
  });
});

test('a pixel that had no solution gets one under the right radiometry', async () => {
  const scene = {points: [{...WARM, celsius: -15}]};
  const image = await site.capture({
    frame: sceneFrame(scene, {...WRONG, emissivity: 0.3}),
  });
  expect(image.gridNotes.coldFraction).toBeGreaterThan(0);
  expect(
    await site.adjust(image.id, {radiometry: FACTORY_RADIOMETRY}),
  ).toMatchObject({minC: expect.closeTo(-15, 1)});
});
