import {copyFileSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import range from 'lodash-es/range';
import {scratchFolders} from '../../hosts/node/testing/scratch';
import {ROOT} from '../../testing/needs';
import {LIMITS} from '../model/edition';
import {newId} from '../model/stamps';
import {storedPaths} from '../workspace/testing/site';
import {DATABASE_FILE, imageFolder} from './folders';
import {openRepository} from './repository';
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

const countUnguarded = async disk =>
  (
    await (
      await disk.openDatabase()
    ).execute('SELECT 1 FROM images WHERE rowCheck IS NULL')
  ).length;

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
    expect(await countUnguarded(disk)).toBe(0);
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
  expect(disk.files.contents.has('reserve/room')).toBe(true);
});
