import {unzipSync} from 'fflate';
import {createTestHost} from '../../testing/testHost';
import {FAULTS, withFaults} from '../storage/testing/faults';
import {outcomeOf, projectFields} from './testing/samples';
import {HALF_WRITTEN, openSite, pathsOf, storedPaths} from './testing/site';
import {openWorkspace} from './workspace';

const [, LATE_ERROR, FULL_DISK, STOP] = FAULTS;

/** Each action, and the numbers of projects, images and ZIPs that it leaves. */
const BEFORE = [1, 2, 1];
const ACTIONS = {
  capture: [site => site.capture(), [1, 3, 1]],
  export: [
    async site => {
      const {outcome} = await site.exportZip({unit: 'F'});
      if (outcome !== 'created') {
        throw new Error('disk I/O error');
      }
    },
    [1, 2, 2],
  ],
  'deleting an image': [
    site => site.workspace.images.remove(site.image.id),
    [1, 1, 1],
  ],
  'deleting a ZIP': [
    site => site.workspace.zips.remove(site.zip.id),
    [1, 2, 0],
  ],
  'deleting a project': [
    site => site.workspace.projects.remove(site.id),
    [0, 0, 0],
  ],
  'creating a project': [
    site => site.workspace.projects.create(projectFields()),
    [2, 2, 1],
  ],
};

const prepare = async () => {
  const sound = await createTestHost({viewerTemplate: '<!-- project data -->'});
  const faults = withFaults(sound.files, await sound.openDatabase());
  const site = await openSite({...sound, ...faults.host});
  const image = await site.capture();
  await site.capture();
  const {record: zip} = await site.exportZip();
  return {...site, sound, faults, image, zip};
};

const readState = async workspace => {
  const projects = await workspace.projects.list('active');
  const all = async list =>
    (await Promise.all(projects.map(({id}) => list(id)))).flat();
  const images = await all(
    async id => (await workspace.images.ofProject(id)).images,
  );
  const zips = await all(id => workspace.zips.list(id));
  const counts = [projects.length, images.length, zips.length];
  return {projects, images, zips, counts};
};

/** Restarts, and expects whole files for every row and no other file. */
const expectSoundAfterRestart = async ({sound, image: model}, modelBytes) => {
  const {contents} = sound.files;
  const state = await readState(await openWorkspace(sound, 'demo'));
  const {images, zips} = state;
  expect(storedPaths(sound.files)).toEqual(
    [...images.flatMap(pathsOf), ...zips.map(zip => zip.filePath)].sort(),
  );
  for (const image of images) {
    expect(pathsOf(image).map(path => contents.get(path))).toEqual(modelBytes);
    expect(image.maxC).toBe(model.maxC);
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
  const bytes = await Promise.all(
    pathsOf(trial.image).map(path => trial.sound.files.read(path)),
  );
  trial.faults.arm();
  await act(trial);
  const steps = trial.faults.steps();
  expect(steps).toContain('COMMIT');
  const outcomes = [];
  for (const [at, name] of steps.entries()) {
    const site = await prepare();
    const before = await readState(site.workspace);
    site.faults.arm({fault, at});
    const outcome = await outcomeOf(act(site));
    await site.faults.recover();
    outcomes.push(outcome);
    await check({site, before, outcome, name, bytes}).catch(error => {
      error.message = `At step ${at}, ${name}\n${error.message}`;
      throw error;
    });
  }
  expect(outcomes.filter(outcome => outcome !== 'done')).not.toEqual([]);
};

describe.each(Object.entries(ACTIONS))('%s', (_, [act, after]) => {
  test.each(FAULTS)('is all or nothing under %s, at every step', fault =>
    forEachStep(act, fault, async ({site, before, outcome, name, bytes}) => {
      const state = await expectSoundAfterRestart(site, bytes);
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

  test.each(FAULTS.filter(fault => ![LATE_ERROR, STOP].includes(fault)))(
    'names %s, leaves no file, and then succeeds without a restart',
    fault =>
      forEachStep(act, fault, async ({site, before, outcome, bytes}) => {
        if (outcome !== 'done') {
          expect(outcome).toBe(
            fault === FULL_DISK ? 'storage_full' : 'disk I/O error',
          );
          expect(storedPaths(site.sound.files)).toHaveLength(7);
          expect(await readState(site.workspace)).toEqual(before);
          await act(site);
        }
        const {counts} = await expectSoundAfterRestart(site, bytes);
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
        storedPaths(sound.files).length > 4 ||
        !sound.files.contents.has('reserve/room')
      ) {
        throw new Error('left for later');
      }
    },
    fault,
    async ({site, outcome, bytes}) => {
      if (fault === FULL_DISK) {
        expect(['done', 'left for later']).toContain(outcome);
      }
      const {counts} = await expectSoundAfterRestart(site, bytes);
      expect(counts).toEqual([1, 1, 1]);
    },
  ),
);
