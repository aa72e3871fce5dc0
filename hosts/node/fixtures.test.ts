import {cpSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {openWorkspace} from '../../core/workspace/openWorkspace';
import {captureRequest} from '../../core/workspace/testing/samples';
import {MIGRATIONS} from '../../core/storage/migrations';
import {createNodeHost} from './host';
import {manifestAt} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

// testing/writeFixture.ts writes the fixture of a new schema version.
test.each(MIGRATIONS.map((_, index) => index + 1))(
  'what schema version %i stored can be read, exported and added to',
  async version => {
    const fixture = path.join(__dirname, `fixtures/v${version}`);
    const expected = JSON.parse(readFileSync(`${fixture}.json`, 'utf8'));
    const dataDir = newFolder();
    cpSync(fixture, dataDir, {recursive: true});
    const workspace = await openWorkspace(
      await createNodeHost({dataDir}),
      'demo',
    );

    const [active] = await workspace.listProjects('active');
    const [archived] = await workspace.listProjects('archived');
    expect({
      projects: [active, archived],
      images: await workspace.listImages(active.id),
      exports: await workspace.listExports(archived.id),
    }).toMatchObject(expected);
    const oldZip = path.join(dataDir, expected.exports[0].filePath);
    expect(manifestAt(oldZip).project.id).toBe(archived.id);

    await workspace.capture(captureRequest(active.id));
    expect(await workspace.exportProject(active.id, {unit: 'C'})).toMatchObject(
      {
        outcome: 'created',
        imageCount: 2,
      },
    );
    await workspace.close();
  },
);
