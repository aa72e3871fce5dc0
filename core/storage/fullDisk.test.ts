import {copyFileSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import range from 'lodash-es/range';
import {scratchFolders} from '../../hosts/node/testing/scratch';
import {ROOT} from '../../testing/needs';
import {LIMITS} from '../model/edition';
import {newId} from '../model/stamps';
import {outcomeOf, projectFields} from '../workspace/testing/samples';
import {storedPaths} from '../workspace/testing/site';
import {DATABASE_FILE, imageFolder} from './folders';
import {openRepository} from './repository';
import {FAULTS, withFaults} from './testing/faults';
import {smallDisk} from './testing/smallDisk';

const newFolder = scratchFolders();
const COUNT = 500;
const PICTURE = new Uint8Array(100_000);
const RESERVE = new Uint8Array(512 * 1024);

/** A released version's fixture, whose one image has become 500 with long notes. */
const storedBy = async version => {
  const file = path.join(newFolder(), DATABASE_FILE);
  copyFileSync(
    path.join(ROOT, `hosts/node/fixtures/v${version}`, DATABASE_FILE),
    file,
  );
  const database = new Sqlite(file);
  const first = database.prepare('SELECT * FROM images').get();
  const checks = database.prepare('SELECT * FROM imageFiles').all();
  const ids = range(COUNT).map(() => newId());
  database.exec('BEGIN; DELETE FROM images; DELETE FROM leftovers');
  for (const [index, id] of ids.entries()) {
    const insert = (table, row) =>
      database
        .prepare(
          `INSERT INTO ${table} VALUES (${Object.keys(row).map(() => '?')})`,
        )
        .run(
          JSON.parse(
            JSON.stringify(Object.values(row)).replaceAll(first.id, id),
          ),
        );
    insert('images', {
      ...first,
      ...(version > 1 && {number: index + 1}),
      sequence: index + 1,
      notes: 'Loose lug. '.repeat(index % 180),
    });
    checks.forEach(check => insert('imageFiles', check));
  }
  database.exec('COMMIT').close();

  const disk = await smallDisk(file);
  ids.forEach(id => disk.files.contents.set(`${imageFolder(id)}/f`, PICTURE));
  return {disk, projectId: first.projectId};
};

const countImages = async (disk, condition = 'true') => {
  const {execute} = await disk.openDatabase();
  return (await execute(`SELECT 1 FROM images WHERE ${condition}`)).length;
};

test.each([1, 2])(
  'database %i with 500 images is upgraded on a full disk, and room can then be freed',
  async version => {
    const {disk, projectId} = await storedBy(version);
    disk.files.contents.set('reserve/room', RESERVE);
    await disk.leaveFree(0);
    const {images} = await openRepository(disk, LIMITS.pro);
    const stored = (await images.ofProject(projectId)).images;
    expect(stored.map(({number}) => number)).toEqual(range(1, COUNT + 1));

    await disk.leaveFree(0);
    for (const {id} of stored.slice(0, 10)) {
      await images.remove(id);
    }
    await openRepository(disk, LIMITS.pro);
    expect(await countImages(disk, 'rowCheck IS NULL')).toBe(0);
  },
);

test('with no room and no reserve, an upgrade says what to do, and goes on once there is some', async () => {
  const {disk, projectId} = await storedBy(1);
  await disk.leaveFree(0);
  await expect(openRepository(disk, LIMITS.pro)).rejects.toMatchObject({
    code: 'storage_full',
    message: expect.stringContaining('Free a megabyte'),
  });
  await disk.leaveFree(1e6);
  const {images} = await openRepository(disk, LIMITS.pro);
  expect((await images.ofProject(projectId)).images).toHaveLength(COUNT);
});

test('an archived project of 500 images is deleted on a full disk', async () => {
  const {disk, projectId} = await storedBy(2);
  const {projects} = await openRepository(disk, LIMITS.pro);
  await projects.setStatus(projectId, 'archived');
  await disk.leaveFree(0);
  await projects.remove(projectId);
  expect(await projects.list()).toMatchObject([{name: 'Roof'}]);
  expect(storedPaths(disk.files)).toEqual([]);
  expect(await countImages(disk)).toBe(0);
  expect(disk.files.contents.has('reserve/room')).toBe(true);
});

test('if the app is ended meanwhile, the next start has the whole project or none of it', async () => {
  const found = new Set();
  for (const at of [2, 4, 7, 9, 12, 40, 300, 511, 800]) {
    const {disk, projectId} = await storedBy(2);
    const faults = withFaults(disk.files, await disk.openDatabase());
    const ended = await openRepository(faults.host, LIMITS.pro);
    await disk.leaveFree(0);
    faults.arm({fault: FAULTS.at(-1), at});
    await outcomeOf(ended.projects.remove(projectId));
    await faults.recover();

    const {projects} = await openRepository(disk, LIMITS.pro);
    found.add(
      `${(await projects.list()).length} listed, ${await countImages(disk)} rows, ${storedPaths(disk.files).length} files`,
    );
  }
  expect([...found]).toEqual([
    '2 listed, 500 rows, 500 files',
    '1 listed, 0 rows, 0 files',
  ]);
});

test('a deleted project whose files cannot be removed yet is not shown, and takes no slot', async () => {
  const {disk, projectId} = await storedBy(2);
  const {projects, housekeeper} = await openRepository(disk, LIMITS.demo);
  for (const {id} of await projects.list()) {
    await projects.setStatus(id, 'active');
  }
  await disk.leaveFree(100_000);
  const remove = jest.spyOn(disk.files, 'remove');
  remove.mockRejectedValue(new Error('EIO'));
  await projects.remove(projectId);
  expect(await countImages(disk)).toBe(COUNT);
  expect(await projects.list()).toMatchObject([{name: 'Roof'}]);
  expect(await outcomeOf(projects.setStatus(projectId, 'active'))).toBe(
    'not_found',
  );
  expect(await housekeeper.countStrandedImages()).toBe(0);
  await projects.create(projectFields());

  remove.mockRestore();
  await openRepository(disk, LIMITS.demo);
  expect([await countImages(disk), storedPaths(disk.files)]).toEqual([0, []]);
});
