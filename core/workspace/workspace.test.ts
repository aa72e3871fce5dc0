import {
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {openSqlite} from '../../hosts/node/sqlite';
import {scratchFolders} from '../../hosts/node/testing/scratch';
import {createTestHost} from '../../testing/testHost';
import {outcomeOf} from './testing/samples';
import {HALF_WRITTEN, openSite, pathsOf, storedPaths} from './testing/site';
import {openWorkspace} from './workspace';

const newFolder = scratchFolders();

const runSql = (file, sql) => new Sqlite(file).exec(sql).close();
const scribble = (file, start, end) =>
  writeFileSync(file, readFileSync(file).fill(0x55, start, end));

describe('with an image and a ZIP stored', () => {
  let file;
  let host;
  let backup;
  let paths;

  beforeEach(async () => {
    file = path.join(newFolder(), 'test.db');
    const site = await openSite({openDatabase: () => openSqlite(file)});
    backup = readFileSync(file);
    await site.capture();
    await site.exportZip();
    await site.workspace.close();
    ({host} = site);
    paths = storedPaths(host.files);
  });

  test.each([
    ['missing', () => rmSync(file)],
    ['emptied', () => truncateSync(file)],
    ['replaced by an older copy', () => writeFileSync(file, backup)],
  ])(
    'a database that is %s costs no file, at any later start',
    async (_, lose) => {
      lose();
      const anew = await openSite(host);
      await anew.capture();
      await anew.workspace.projects.remove(anew.id);
      await anew.workspace.close();
      await (await openWorkspace(host, 'demo')).close();
      expect(paths).toHaveLength(4);
      expect(storedPaths(host.files)).toEqual(paths);
    },
  );

  test.each([
    ['is not one', 'database_unreadable', () => scribble(file, 0, 100)],
    [
      'is cut short',
      'database_unreadable',
      () => truncateSync(file, statSync(file).size / 2),
    ],
    ['has a bad page', 'database_unreadable', () => scribble(file, 4096, 8192)],
    [
      'is another program’s',
      'database_unreadable',
      () => runSql(file, 'PRAGMA user_version = 0'),
    ],
    [
      'is newer',
      'database_newer',
      () => runSql(file, 'PRAGMA journal_mode = WAL; PRAGMA user_version = 99'),
    ],
  ])(
    'a database that %s is refused, and nothing changes',
    async (_, code, spoil) => {
      spoil();
      const spoilt = readFileSync(file);
      host.files.contents.set(HALF_WRITTEN, new Uint8Array(1));
      expect(await outcomeOf(openWorkspace(host, 'demo'))).toBe(code);
      expect(readFileSync(file).equals(spoilt)).toBe(true);
      expect(storedPaths(host.files)).toEqual([...paths, HALF_WRITTEN].sort());
    },
  );
});

test('start-up removes half-written ZIPs, of 1.1.0 too, and leaves the user’s own files', async () => {
  const host = await createTestHost();
  const usersFiles = ['exports/a/b.zip', 'images/c.jpg', 'tmp/download.part'];
  const oldDraft = 'tmp/inspection-8d39350e-79fa-4336-a7e9-0a9155bbb2be.part';
  for (const name of [...usersFiles, HALF_WRITTEN, oldDraft]) {
    host.files.contents.set(name, new Uint8Array(1));
  }
  await openWorkspace(host, 'demo');
  expect(storedPaths(host.files)).toEqual(usersFiles);
});

test('a database that will not open gets a message with the cause', async () => {
  const host = await createTestHost({
    openDatabase: () => openSqlite(newFolder()),
  });
  await expect(openWorkspace(host, 'demo')).rejects.toMatchObject({
    code: 'database_unreadable',
    message: expect.stringContaining('unable to open database file'),
  });
});

test('a capture that meets a real SQLITE_FULL leaves nothing, and later succeeds', async () => {
  const {host, workspace, id, capture} = await openSite({}, 'pro');
  const {execute} = await host.openDatabase();
  await execute('PRAGMA max_page_count = 1');
  const outcomes = [];
  do {
    outcomes.push(await outcomeOf(capture()));
  } while (outcomes.at(-1) === 'done');
  expect(outcomes.pop()).toBe('storage_full');
  const images = (await workspace.images.ofProject(id)).images;
  expect(images).toHaveLength(outcomes.length);
  expect(storedPaths(host.files)).toEqual(images.flatMap(pathsOf).sort());

  await execute('PRAGMA max_page_count = 100000');
  expect((await capture()).number).toBe(images.length + 1);
});

test('deleting works on a full disk, from the room that was held back', async () => {
  const sound = await createTestHost();
  const driver = await sound.openDatabase();
  const {contents} = sound.files;
  let filesThatFit = Infinity;
  const execute = (sql, params) =>
    sql.startsWith('DELETE') && contents.size >= filesThatFit
      ? Promise.reject(new Error('database or disk is full'))
      : driver.execute(sql, params);
  const site = await openSite({
    ...sound,
    openDatabase: async () => ({execute}),
  });
  const image = await site.capture();
  filesThatFit = contents.size;
  await site.workspace.images.remove(image.id);
  expect([...contents.keys()]).toEqual(['reserve/room']);
});
