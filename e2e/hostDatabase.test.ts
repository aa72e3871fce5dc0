import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {openSqlite} from '../hosts/node/sqlite';
import {describeNeeding} from '../testing/needs';
import {poolSlots, slotOf} from './testing/hostPage/poolSlots';
import {remoteHost, startHostPage} from './testing/hostPage/remote';
import {setUpRig} from './testing/rig';

const DATABASE = 'inspections.db';
const JOURNAL = 'inspections.db-journal';
const HEADER_BYTES = 4096;

const ONE_NOTE = [
  'PRAGMA journal_mode = TRUNCATE',
  "CREATE TABLE notes AS SELECT 'old' AS text, zeroblob(100000) AS padding",
];
const HALF_A_CHANGE = [
  // So small that changed pages reach the file before the commit.
  'PRAGMA cache_size = 5',
  'BEGIN',
  "UPDATE notes SET text = 'new', padding = randomblob(100000)",
];
const READ_NOTES =
  'SELECT text, padding = zeroblob(100000) AS whole FROM notes';
const OLD_NOTE = [{text: 'old', whole: 1}];

/** What SQLite on a desktop finds in the files. */
const notesIn = async files => {
  const folder = mkdtempSync(path.join(tmpdir(), 'thermal-rescued-'));
  for (const [name, bytes] of Object.entries(files)) {
    writeFileSync(path.join(folder, name), bytes);
  }
  const database = await openSqlite(path.join(folder, DATABASE));
  try {
    return await database.execute(READ_NOTES);
  } finally {
    await database.close();
    rmSync(folder, {recursive: true});
  }
};

describeNeeding(['chromium'], "the web host's database", () => {
  const rig = setUpRig(startHostPage);

  const openAfter = async statements => {
    const visit = await rig.open();
    const host = await remoteHost(visit.page);
    const database = await host.openDatabase();
    for (const sql of statements) {
      await database.execute(sql);
    }
    return {...visit, ...host, database};
  };
  const restart = async page => {
    await page.reload();
    return remoteHost(page);
  };
  /** Restarts, and replaces the bytes at `at` in a file's slot by `change` of them. */
  const damage = async (page, file, at, length, change) => {
    await restart(page);
    const slots = await poolSlots(page);
    const slot = slotOf(slots, file);
    const bytes = [...slots[slot].subarray(at, at + length)].map(change);
    return poolSlots(page, [slot, at, bytes]);
  };

  test('gives text back whole, with its NULs and a byte order mark', async () => {
    const texts = ['before\0after\0', '\ufeffnote', '🔥\0щит', ''];
    const {database} = await openAfter(['CREATE TABLE notes (text TEXT)']);
    for (const text of texts) {
      await database.execute('INSERT INTO notes VALUES (?)', [text]);
    }
    expect(await database.execute('SELECT * FROM notes')).toEqual(
      texts.map(text => ({text})),
    );
  });

  test.each([
    ['a bit of its name', 3, 1, byte => byte ^ 1],
    ['a bit after its name', 300, 1, byte => byte ^ 0x80],
    ['the bit of its kind', 514, 1, byte => byte ^ 1],
    ['the bit that asks for a digest', 515, 1, byte => byte ^ 0x80],
    ['a bit of its digest', 520, 1, byte => byte ^ 4],
    ['all', 0, HEADER_BYTES, () => 0],
  ])(
    'is refused, kept and readable with %s changed in its header',
    async (_, ...change) => {
      const {page, errors, openDatabase, readDatabase} =
        await openAfter(ONE_NOTE);
      const damaged = await damage(page, `/${DATABASE}`, ...change);

      await expect(openDatabase()).rejects.toThrow(
        /^the browser's record of its file is damaged$/,
      );
      const files = await readDatabase();
      expect(Object.keys(files)).toEqual([DATABASE]);
      expect(await notesIn(files)).toEqual(OLD_NOTE);
      const after = await poolSlots(page);
      expect(
        Object.keys(damaged).filter(slot => !damaged[slot].equals(after[slot])),
      ).toEqual([]);
      // sqlite-wasm logs the refusal.
      errors.length = 0;
    },
  );

  test('is refused when the header of a journal that it needs is damaged', async () => {
    const {page, errors, openDatabase, readDatabase} = await openAfter([
      ...ONE_NOTE,
      ...HALF_A_CHANGE,
    ]);
    await damage(page, `/${JOURNAL}`, 3, 1, byte => byte ^ 1);
    await expect(openDatabase()).rejects.toThrow('is damaged');
    expect(await notesIn(await readDatabase())).toEqual(OLD_NOTE);
    errors.length = 0;
  });

  test.each([
    ['an unused slot', ''],
    ['a journal that holds nothing', `/${JOURNAL}`],
  ])('opens when the header of %s is damaged', async (_, file) => {
    const {page, openDatabase} = await openAfter(ONE_NOTE);
    await damage(page, file, 0, 1, byte => byte ^ 1);
    expect(await (await openDatabase()).execute(READ_NOTES)).toEqual(OLD_NOTE);
  });

  test('rolls back a change that was cut short, over a journal that was used before', async () => {
    const {page, openDatabase} = await openAfter([
      ...ONE_NOTE,
      ...HALF_A_CHANGE,
    ]);
    await restart(page);
    expect(await (await openDatabase()).execute(READ_NOTES)).toEqual(OLD_NOTE);
  });

  test('leaves no deleted text in its journal', async () => {
    const {page} = await openAfter([
      ...ONE_NOTE,
      'PRAGMA secure_delete = ON',
      "INSERT INTO notes VALUES ('kept', NULL), ('confidential', NULL)",
      "DELETE FROM notes WHERE text = 'confidential'",
    ]);
    await restart(page);
    const stored = Buffer.concat(Object.values(await poolSlots(page)));
    expect(
      ['kept', 'confidential'].filter(text => stored.includes(text)),
    ).toEqual(['kept']);
  });

  describe('read as files', () => {
    test('is nothing where there is none', async () => {
      const {readDatabase, openDatabase} = await remoteHost(
        (await rig.open()).page,
      );
      expect(await readDatabase()).toEqual({});
      await openDatabase();
      expect(await readDatabase()).toEqual({});
    });

    test('is one file while open, and comes with its journal in mid-change', async () => {
      const {database, readDatabase} = await openAfter(ONE_NOTE);
      const atRest = await readDatabase();
      expect(Object.keys(atRest)).toEqual([DATABASE]);
      expect(await notesIn(atRest)).toEqual(OLD_NOTE);

      for (const sql of HALF_A_CHANGE) {
        await database.execute(sql);
      }
      const inMidChange = await readDatabase();
      expect(Object.keys(inMidChange).sort()).toEqual([DATABASE, JOURNAL]);
      expect(Buffer.compare(inMidChange[DATABASE], atRest[DATABASE])).not.toBe(
        0,
      );
      expect(await notesIn(inMidChange)).toEqual(OLD_NOTE);
    });

    test('keeps its name when its content is damaged, and its bytes when its header is too', async () => {
      const {page, readDatabase} = await openAfter(ONE_NOTE);
      await damage(page, `/${DATABASE}`, HEADER_BYTES, 1, byte => byte ^ 1);
      const named = await readDatabase();
      expect(Object.keys(named)).toEqual([DATABASE]);

      await damage(page, `/${DATABASE}`, 3, 1, byte => byte ^ 1);
      const [[name, bytes]] = Object.entries(await readDatabase());
      expect(name).toMatch(/^inspections\.db-\w+$/);
      expect(Buffer.compare(bytes, named[DATABASE])).toBe(0);
    });
  });
});
