import path from 'node:path';
import Database from 'better-sqlite3';
import {KEPT, manifestAt, replay} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

test.each([
  ['Main\nboard', 'Main board'],
  ['\u200b', 'Unnamed project'],
])(
  'a project stored as %j is found by that name, and as %j',
  async (stored, shown) => {
    const folder = newFolder();
    const {id} = manifestAt((await replay(folder, ...KEPT)).zip).project;
    const database = new Database(path.join(folder, 'data/inspections.db'));
    database.prepare('UPDATE projects SET name = ?').run(stored);
    database.close();
    for (const name of [stored, shown]) {
      const {zip} = await replay(folder, ...KEPT, '--project', name);
      expect(manifestAt(zip).project).toMatchObject({id, name: shown});
    }
  },
);

test('no new project gets a name that cannot be seen', async () => {
  expect(
    await replay(newFolder(), ...KEPT, '--project', '\u200b'),
  ).toMatchObject({
    code: 1,
    errors: ['Project name is required'],
  });
});
