import {readFileSync} from 'node:fs';
import path from 'node:path';
import {unzipSync} from 'fflate';
import once from 'lodash-es/once';
import sumBy from 'lodash-es/sumBy';
import {openSqlite} from '../../hosts/node/sqlite';
import {scratchFolders} from '../../hosts/node/testing/scratch';
import {crc32} from '../crc32';
import {FAULTS, isOwnCase, withFaults} from '../storage/testing/faults';
import {MemoryFiles} from '../storage/testing/memoryFiles';
import {outcomeOf, projectFields} from './testing/samples';
import {
  HALF_WRITTEN,
  openSite,
  pathsOf,
  sceneFrame,
  siteOf,
  storedPaths,
} from './testing/site';
import {openWorkspace} from './workspace';

const newFolder = scratchFolders();
const [ERROR, LATE_ERROR, FULL_DISK, STOP] = FAULTS;

const frame = sceneFrame({spotC: 50, width: 128});

/** Each action, and the numbers of projects, images, ZIPs and turns that it leaves. */
const BEFORE = [1, 2, 1, 1];
const ACTIONS = {
  capture: [site => site.capture({frame}), [1, 3, 1, 1]],
  adjusting: [
    site => site.adjust(site.image.id, {quarterTurns: 2}),
    [1, 2, 1, 3],
  ],
  'adjusting again': [
    site => site.adjust(site.adjusted.id, {quarterTurns: 3}),
    [1, 2, 1, 3],
  ],
  'going back to how it was captured': [
    site => site.adjust(site.adjusted.id, {quarterTurns: 0}),
    [1, 2, 1, 0],
  ],
  export: [
    async site => {
      const {outcome} = await site.exportZip({unit: 'F'});
      if (outcome !== 'created') {
        throw new Error('disk I/O error');
      }
    },
    [1, 2, 2, 1],
  ],
  'deleting an image': [
    site => site.workspace.images.remove(site.image.id),
    [1, 1, 1, 1],
  ],
  'deleting a ZIP': [
    site => site.workspace.zips.remove(site.zip.id),
    [1, 2, 0, 1],
  ],
  'deleting a project': [
    site => site.workspace.projects.remove(site.id),
    [0, 0, 0, 0],
  ],
  'creating a project': [
    site => site.workspace.projects.create(projectFields()),
    [2, 2, 1, 1],
  ],
};

/** Two images, the second of them adjusted, and a ZIP. */
const storeOnce = once(async () => {
  const file = path.join(newFolder(), 'test.db');
  const site = await openSite({
    openDatabase: () => openSqlite(file),
    viewerTemplate: '<!-- project data -->',
  });
  const image = await site.capture({frame});
  const adjusted = await site.adjust((await site.capture({frame})).id, {
    quarterTurns: 1,
  });
  const {record: zip} = await site.exportZip();
  await site.workspace.close();
  return {...site, database: readFileSync(file), image, adjusted, zip};
});

/** A copy of those, in which any step can fail. */
const prepare = async () => {
  const {host, id, database, image, adjusted, zip} = await storeOnce();
  const {execute} = await openSqlite(database);
  const driver = {execute, close: async () => {}};
  const sound = {
    ...host,
    files: new MemoryFiles(),
    openDatabase: async () => driver,
  };
  host.files.contents.forEach((bytes, name) =>
    sound.files.contents.set(name, bytes),
  );
  const faults = withFaults(sound.files, driver);
  const workspace = await openWorkspace({...sound, ...faults.host}, 'demo');
  return {...siteOf(workspace, id), sound, faults, image, adjusted, zip};
};

const readState = async workspace => {
  const projects = await workspace.projects.list('active');
  const all = async list =>
    (await Promise.all(projects.map(({id}) => list(id)))).flat();
  const images = await all(
    async id => (await workspace.images.ofProject(id)).images,
  );
  const zips = await all(id => workspace.zips.list(id));
  const counts = [
    projects.length,
    images.length,
    zips.length,
    sumBy(images, 'quarterTurns'),
  ];
  return {projects, images, zips, counts};
};

const filesOf = (image, contents) => ({
  shape: [
    image.gridWidth,
    image.gridHeight,
    image.maxX,
    image.maxY,
    image.adjustedAt === null,
  ],
  checksums: pathsOf(image).map(name => crc32(contents.get(name))),
});

/** What an image's row and files are at each turn, when nothing goes wrong. */
const soundFiles = [];
beforeAll(async () => {
  const {sound, image, ...site} = await prepare();
  for (const quarterTurns of [0, 1, 2, 3]) {
    soundFiles.push(
      filesOf(
        await site.adjust(image.id, {quarterTurns}),
        sound.files.contents,
      ),
    );
  }
});

/** Restarts, and expects whole files for every row and no other file. */
const expectSoundAfterRestart = async ({sound}) => {
  const {contents} = sound.files;
  const state = await readState(await openWorkspace(sound, 'demo'));
  const {images, zips} = state;
  expect(storedPaths(sound.files)).toEqual(
    [...images.flatMap(pathsOf), ...zips.map(zip => zip.filePath)].sort(),
  );
  for (const image of images) {
    expect(filesOf(image, contents)).toEqual(soundFiles[image.quarterTurns]);
  }
  for (const {filePath, sizeBytes} of zips) {
    expect(contents.get(filePath)).toHaveLength(sizeBytes);
    expect(Object.keys(unzipSync(contents.get(filePath)))).toHaveLength(8);
  }
  return state;
};

/** Runs `check` on a fresh site for each step that an action takes. */
const forEachStep = async (act, fault, check) => {
  const trial = await prepare();
  const before = await readState(trial.workspace);
  trial.faults.arm();
  await act(trial);
  const steps = trial.faults.steps();
  expect(steps).toContain('COMMIT');
  const outcomes = [];
  for (const [at, name] of steps.entries()) {
    if (!isOwnCase(fault, name)) {
      continue;
    }
    const site = await prepare();
    site.faults.arm({fault, at});
    const outcome = await outcomeOf(act(site));
    await site.faults.recover();
    outcomes.push(outcome);
    await check({site, before, outcome, name}).catch(error => {
      error.message = `At step ${at}, ${name}\n${error.message}`;
      throw error;
    });
  }
  expect(outcomes.filter(outcome => outcome !== 'done')).not.toEqual([]);
};

describe.each(Object.entries(ACTIONS))('%s', (_, [act, after]) => {
  test.each([LATE_ERROR, STOP])(
    'is all or nothing under %s, at every step',
    fault =>
      forEachStep(act, fault, async ({site, before, outcome, name}) => {
        const state = await expectSoundAfterRestart(site);
        const landed = fault === LATE_ERROR && name === 'COMMIT';
        if (outcome === 'done') {
          expect(state.counts).toEqual(after);
        } else if (landed) {
          expect([BEFORE, after]).toContainEqual(state.counts);
        } else {
          expect(state).toEqual(before);
        }
      }),
  );

  test.each([ERROR, FULL_DISK])(
    'names %s, leaves no file, and then succeeds without a restart',
    fault =>
      forEachStep(act, fault, async ({site, before, outcome, name}) => {
        if (outcome !== 'done') {
          const failure =
            name === 'read' ? /I\/O error|not_adjustable/ : /^disk I\/O error$/;
          expect(outcome).toMatch(
            fault === FULL_DISK ? 'storage_full' : failure,
          );
          expect(storedPaths(site.sound.files)).toHaveLength(9);
          expect(await readState(site.workspace)).toEqual(before);
          await act(site);
        }
        const {counts} = await expectSoundAfterRestart(site);
        expect(counts).toEqual(after);
      }),
  );
});

test.each(FAULTS)('start-up survives %s at every step of its clean-up', fault =>
  forEachStep(
    async ({host, sound, image}) => {
      // What a stop leaves between deleting a row and deleting its files.
      const {execute} = await sound.openDatabase();
      await execute('DELETE FROM images WHERE id = ?', [image.id]);
      sound.files.contents.set(HALF_WRITTEN, new Uint8Array(3));
      sound.files.contents.delete('reserve/room');
      await openWorkspace(host, 'demo');
      if (
        storedPaths(sound.files).length > 6 ||
        !sound.files.contents.get('reserve/room')?.length
      ) {
        throw new Error('left for later');
      }
    },
    fault,
    async ({site, outcome}) => {
      if (fault === FULL_DISK) {
        expect(['done', 'left for later']).toContain(outcome);
      }
      const {counts} = await expectSoundAfterRestart(site);
      expect(counts).toEqual([1, 1, 1, 1]);
    },
  ),
);
