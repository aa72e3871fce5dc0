import path from 'node:path';
import {KEPT, manifestAt, replay, runSql} from './testing/command';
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
    runSql(path.join(folder, 'data'), `UPDATE projects SET name = '${stored}'`);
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
    errors: ['Project name is required'],
  });
});
