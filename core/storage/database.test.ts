import {openSqlite} from '../../hosts/node/sqlite';
import {isDatabaseFailure} from '../errors';
import {Database} from './database';
import {prepareSchema} from './schema';

const FIRST = [
  'CREATE TABLE notes (text)',
  "INSERT INTO notes VALUES ('kept')",
];
const SECOND = ["ALTER TABLE notes ADD COLUMN tag DEFAULT 'new'"];

let database;
let failingRollbacks;
const read = sql => database.run(query => query(sql));

beforeEach(async () => {
  const driver = await openSqlite(':memory:');
  failingRollbacks = 0;
  database = new Database({
    ...driver,
    execute: (sql, params) =>
      sql === 'ROLLBACK' && failingRollbacks-- > 0
        ? Promise.reject(new Error('disk I/O error'))
        : driver.execute(sql, params),
  });
  await prepareSchema(database, [FIRST]);
});

test('a failing ROLLBACK hides no error, and shows no uncommitted work', async () => {
  failingRollbacks = 2;
  const write = database.transact(async query => {
    await query('DELETE FROM notes');
    throw new Error('the first error');
  });
  await expect(write).rejects.toThrow('the first error');
  await expect(read('SELECT * FROM notes')).rejects.toThrow('disk I/O error');
  expect(await read('SELECT * FROM notes')).toEqual([{text: 'kept'}]);
});

test('only the migrations that a database lacks are run', async () => {
  await prepareSchema(database, [FIRST, SECOND]);
  expect(await read('SELECT * FROM notes')).toEqual([
    {text: 'kept', tag: 'new'},
  ]);
  expect(await read('PRAGMA user_version')).toEqual([{user_version: 2}]);
});

test('a migration that fails leaves the version before it', async () => {
  await expect(
    prepareSchema(database, [FIRST, [...SECOND, 'not SQL']]),
  ).rejects.toMatchObject({message: expect.stringContaining('syntax error')});
  expect(await read('SELECT * FROM notes')).toEqual([{text: 'kept'}]);
  expect(await read('PRAGMA user_version')).toEqual([{user_version: 1}]);
});

test.each([
  'UPDATE notes SET WHERE text = 1',
  'SELECT tag FROM notes',
  'SELECT * FROM tags',
  'INSERT INTO notes (tag) VALUES (1)',
  "INSERT INTO notes (rowid) VALUES ('a')",
  'INSERT INTO notes (rowid) VALUES (1)',
  "SELECT json('{')",
])('our own mistake in %s does not pass for damage', async sql => {
  expect(await read(sql).catch(isDatabaseFailure)).toBe(false);
});

test('a sound statement that fails on a changed schema is damage', async () => {
  await read('ALTER TABLE notes RENAME text TO texu');
  await prepareSchema(database, [FIRST]);
  expect(await read('SELECT text FROM notes').catch(isDatabaseFailure)).toBe(
    true,
  );
});
