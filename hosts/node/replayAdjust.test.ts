import {readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {unzipSync} from 'fflate';
import omit from 'lodash-es/omit';
import {DATABASE_FILE} from '../../core/storage/folders';
import {describeNeeding, realFile} from '../../testing/needs';
import {
  filesUnder,
  KEPT,
  manifestAt,
  replay,
  runSql,
  writeStrips,
} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

let folder;
beforeEach(() => {
  folder = newFolder();
});

describeNeeding(['../shared'], 'real files', () => {
  test('captured at a wrong emissivity and adjusted, they export as if captured at the right one', async () => {
    const files = ['infracam-hot-neutral-wire', 'one-hot-mug'].map(realFile);
    const choices = [
      '--palette',
      'lava',
      '--spot',
      '0.45:0.55',
      '--reference',
      '0.1:0.8',
    ];
    const fresh = await replay(folder, '--out', 'fresh', ...choices, ...files);
    await replay(folder, ...KEPT, '--emissivity', '0.65', ...choices, ...files);
    await replay(folder, ...KEPT, '--adjust', '1', '--emissivity', '0.95');
    const adjusted = await replay(
      folder,
      ...KEPT,
      '--adjust',
      '2',
      '--emissivity',
      '0.95',
    );
    expect(adjusted).toMatchObject({
      errors: [],
      saved: [expect.stringMatching(/^Saved image 2 again: .*ΔT \d/)],
    });

    const {images} = manifestAt(adjusted.zip);
    const figures = image =>
      omit(
        image,
        'id',
        'projectId',
        'capturedAt',
        'adjustedAt',
        'adjustments',
        'capturedRadiometry',
      );
    expect(images.map(figures)).toEqual(
      manifestAt(fresh.zip).images.map(figures),
    );
    expect(images[0]).toMatchObject({
      maxC: expect.closeTo(87.8, 1),
      deltaC: images[0].spotC - images[0].referenceC,
      adjustedAt: expect.any(String),
      capturedRadiometry: {emissivity: 0.65},
    });
  });

  test('from the Edge Pro, adjusted, match the spots of FLIR’s app', async () => {
    const at = (x, y) => `${(x + 0.5) / 480}:${(y + 0.5) / 640}`;
    const right = ['--emissivity', '0.95', '--reflected', '22'];
    await replay(
      folder,
      ...KEPT,
      '--emissivity',
      '0.6',
      ...['edge-pro-beech', 'edge-pro-maple'].map(realFile),
    );
    await replay(
      folder,
      ...KEPT,
      '--adjust',
      '1',
      ...right,
      '--spot',
      at(35, 348),
      '--reference',
      at(340, 146),
    );
    const {zip} = await replay(
      folder,
      ...KEPT,
      '--adjust',
      '2',
      ...right,
      '--spot',
      at(240, 320),
    );
    const [beech, maple] = manifestAt(zip).images;
    const gaps = [
      beech.spotC - 36.9,
      beech.referenceC - 10,
      maple.spotC - 18.9,
    ];
    expect(Math.max(...gaps.map(Math.abs))).toBeLessThan(0.06);
  });
});

test('--adjust tells an image that is not there from one that cannot be read', async () => {
  await replay(folder, ...KEPT, ...writeStrips(folder, 2));
  runSql(
    path.join(folder, 'data'),
    'UPDATE images SET minC = 5 WHERE number = 1',
  );
  expect((await replay(folder, ...KEPT, '--adjust', '3')).errors).toEqual([
    '“Replay” has no image 3. It has: 1, 2.',
  ]);
  expect((await replay(folder, ...KEPT, '--adjust', '1')).errors).toEqual([
    expect.stringMatching(/^Image 1: .*record is damaged/),
  ]);
});

test.each([
  ['a field of the project', "UPDATE projects SET tagsJson = '['"],
  ['a figure', 'UPDATE images SET minC = 5'],
])('--data keeps the ZIP from before %s was damaged', async (_, sql) => {
  const [first, second] = writeStrips(folder, 2);
  await replay(folder, ...KEPT, first);
  const stored = () => filesUnder(path.join(folder, 'data/exports'));
  const [before] = stored();
  runSql(path.join(folder, 'data'), sql);
  await replay(folder, ...KEPT, second);
  expect(stored()).toHaveLength(2);
  expect(stored()).toContain(before);
});

test('a stored ZIP that is damaged is made anew, and not delivered', async () => {
  await replay(folder, ...KEPT, ...writeStrips(folder, 1));
  const exports = path.join(folder, 'data/exports');
  const stored = path.join(exports, filesUnder(exports)[0]);
  writeFileSync(stored, readFileSync(stored).fill(0, 100, 200));
  const {zip} = await replay(folder, ...KEPT);
  expect(manifestAt(zip).images).toHaveLength(1);
});

test('--data piles up no ZIPs', async () => {
  const [first, second] = writeStrips(folder, 2);
  await replay(folder, ...KEPT, first);
  const changed = await replay(folder, ...KEPT, second);
  const unchanged = await replay(folder, ...KEPT);
  expect(unchanged).toMatchObject({errors: [], zip: changed.zip});
  expect(readdirSync(path.join(folder, 'out'))).toHaveLength(2);
  expect(filesUnder(path.join(folder, 'data/exports'))).toHaveLength(1);
});

test.each([
  [
    'unreadable',
    file => writeFileSync(file, 'x'.repeat(5000)),
    /^The project database cannot be read/,
  ],
  ['missing', rmSync, /^2 images are in no project/],
])(
  'with its database %s, it says so and delivers every file as it is',
  async (_, spoil, found) => {
    await replay(folder, ...KEPT, ...writeStrips(folder, 2));
    const dataDir = path.join(folder, 'data');
    spoil(path.join(dataDir, DATABASE_FILE));
    const {errors, zip} = await replay(folder, ...KEPT);
    expect(errors).toEqual([expect.stringMatching(found)]);
    expect(errors[0]).toContain('1 stored ZIP');
    const entries = unzipSync(readFileSync(zip));
    expect(Object.keys(entries)).toHaveLength(8);
    for (const [name, bytes] of Object.entries(entries)) {
      expect(readFileSync(path.join(dataDir, name)).equals(bytes)).toBe(true);
    }
  },
);
