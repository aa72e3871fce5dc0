import {existsSync, mkdirSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {DATABASE_FILE} from '../../core/storage/folders';
import {exportProject} from '../../core/workspace/exportProject';
import {choicesOf} from '../../core/model/adjustments';
import {pathsOf} from '../../core/workspace/testing/site';
import {openWorkspace} from '../../core/workspace/workspace';
import {LOCK_FILE, lockFolder} from './dataFolder';
import {grabFile} from './grabFile';
import {createNodeHost} from './host';
import {loadSkia} from './skia';
import {
  filesUnder,
  manifestAt,
  REPLAY,
  replay,
  start,
  writeStrips,
} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();
const KEPT = ['--out', 'out', '--data', 'data', '--edition', 'pro'];
const OWN_FILES = [
  DATABASE_FILE,
  `${DATABASE_FILE}-journal`,
  LOCK_FILE,
  'reserve/room',
];

let folder;
let dataDir;
let strips;
beforeEach(() => {
  folder = newFolder();
  dataDir = path.join(folder, 'data');
  strips = writeStrips(folder, 4);
});

const until = async (isSo, {child}) => {
  while (!isSo() && child.exitCode === null) {
    await sleep(1);
  }
};

/** Opens the data, expects whole files for every row and no other, and lists the images. */
const soundImages = async () => {
  const workspace = await openWorkspace(await createNodeHost({dataDir}), 'pro');
  const stored = filesUnder(dataDir).filter(file => !OWN_FILES.includes(file));
  const [project] = await workspace.projects.list('active');
  const images = project
    ? (await workspace.images.ofProject(project.id)).images
    : [];
  const zips = project ? await workspace.zips.list(project.id) : [];
  expect(stored).toEqual(
    [...images.flatMap(pathsOf), ...zips.map(({filePath}) => filePath)].sort(),
  );
  if (project) {
    // An export checks every file's size and CRC.
    const {outcome} = await exportProject(workspace, project.id, {unit: 'C'});
    expect(outcome).not.toBe('damaged');
  }
  await workspace.close();
  for (const file of filesUnder(folder).filter(name => name.endsWith('.zip'))) {
    expect(manifestAt(path.join(folder, file)).formatVersion).toBe(3);
  }
  return images;
};

test('kill -9 at random moments loses no saved image, and leaves no orphan', async () => {
  // Each run is killed a random time after it made the database or saved its
  // n-th image. After the fourth, it is writing its ZIP.
  const moments = [0, 1, 2, 3, 4, 4];
  const delays = fc.sample(
    fc.noBias(fc.integer({min: 0, max: 40})),
    moments.length,
  );
  let count = 0;
  const signals = [];
  for (const [index, savedFirst] of moments.entries()) {
    const run = start(folder, [...REPLAY, ...KEPT, ...strips]);
    await until(
      () =>
        existsSync(path.join(dataDir, DATABASE_FILE)) &&
        run.saved().length >= savedFirst,
      run,
    );
    await sleep(delays[index]);
    run.child.kill('SIGKILL');
    const {saved, signal} = await run.ended;
    signals.push(signal);
    const added = (await soundImages()).length - count;
    // One more may have been stored just before its line could be printed.
    expect([saved.length, saved.length + 1]).toContain(added);
    count += added;
  }
  expect(signals).toContain('SIGKILL');
  const {errors, zip} = await replay(folder, ...KEPT);
  expect(errors).toEqual([]);
  expect(manifestAt(zip).images).toHaveLength(count);
  expect(
    readdirSync(path.dirname(zip)).filter(name => !name.endsWith('.zip')),
  ).toEqual([]);
}, 180_000);

test('kill -9 while an adjustment is saved leaves the old image or the new one', async () => {
  const {zip} = await replay(folder, ...KEPT, strips[0]);
  const imageFolder = path.join(
    dataDir,
    'images',
    manifestAt(zip).images[0].id,
  );
  const signals = [];
  let emissivity = 0.95;
  for (const [run, delay] of [0, 1, 3, 8].entries()) {
    const wanted = 0.5 + run / 10;
    const known = readdirSync(imageFolder);
    const adjusting = start(folder, [
      ...REPLAY,
      ...KEPT,
      '--adjust',
      '1',
      '--emissivity',
      `${wanted}`,
      '--reflected',
      '5',
    ]);
    await until(
      () => readdirSync(imageFolder).some(name => !known.includes(name)),
      adjusting,
    );
    await sleep(delay);
    adjusting.child.kill('SIGKILL');
    const {saved, signal} = await adjusting.ended;
    signals.push(signal);

    const [image] = await soundImages();
    expect(saved.length > 0 ? [wanted] : [emissivity, wanted]).toContain(
      image.emissivity,
    );
    const {radiometry} = choicesOf(image);
    const {maxC} = await grabFile(
      await loadSkia(),
      {path: path.join(folder, strips[0])},
      radiometry,
    );
    expect(image.maxC).toBe(maxC);
    ({emissivity} = image);
  }
  expect(signals).toContain('SIGKILL');
});

test('two commands on one data folder take turns', async () => {
  mkdirSync(dataDir);
  const unlock = await lockFolder(dataDir, () => {});
  const runs = [0, 1].map(() => start(folder, [...REPLAY, ...KEPT, ...strips]));
  for (const run of runs) {
    await until(() => run.output.stderr.includes('Waiting'), run);
  }
  expect(readdirSync(dataDir)).toEqual([LOCK_FILE]);
  unlock();
  const results = await Promise.all(runs.map(({ended}) => ended));
  expect(results).toMatchObject([{code: 0}, {code: 0}]);
  expect(results.map(({zip}) => manifestAt(zip).images.length).sort()).toEqual([
    4, 8,
  ]);
  expect(await soundImages()).toHaveLength(8);
});

test('a reader that stops reading does not stop the work', async () => {
  const run = start(folder, [...REPLAY, ...KEPT, ...strips]);
  run.child.stdout.destroy();
  expect(await run.ended).toMatchObject({code: 0, errors: []});
  expect(await soundImages()).toHaveLength(4);
});

test('Ctrl-C removes the temporary folder', async () => {
  const temporary = newFolder();
  const ours = () =>
    readdirSync(temporary).filter(name => name.startsWith('thermal'));
  const files = Array(200).fill(strips[0]);
  const run = start(
    folder,
    [...REPLAY, '--out', 'out', '--edition', 'pro', ...files],
    {TMPDIR: temporary},
  );
  await until(() => run.saved().length > 0, run);
  expect(ours()).toHaveLength(1);
  run.child.kill('SIGINT');
  expect(await run.ended).toMatchObject({code: 130});
  expect(ours()).toEqual([]);
});
