import {cpSync, readFileSync} from 'node:fs';
import path from 'node:path';
import pick from 'lodash-es/pick';
import {MIGRATIONS} from '../../core/storage/migrations';
import {adjust, openImage} from '../../core/workspace/adjust';
import {capture} from '../../core/workspace/capture';
import {exportProject} from '../../core/workspace/exportProject';
import {choicesOf} from '../../core/model/adjustments';
import {captureRequest} from '../../core/workspace/testing/samples';
import {openWorkspace} from '../../core/workspace/workspace';
import {createNodeHost} from './host';
import {manifestAt} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

// testing/writeFixture.ts writes the fixture of a new schema version.
test.each(MIGRATIONS.map((_, index) => index + 1))(
  'what schema version %i stored can be read, adjusted, exported and added to',
  async version => {
    const fixture = path.join(__dirname, `fixtures/v${version}`);
    const expected = JSON.parse(readFileSync(`${fixture}.json`, 'utf8'));
    const dataDir = newFolder();
    cpSync(fixture, dataDir, {recursive: true});
    const workspace = await openWorkspace(
      await createNodeHost({dataDir}),
      'demo',
    );

    const [active] = await workspace.projects.list('active');
    const [archived] = await workspace.projects.list('archived');
    expect({
      projects: [active, archived],
      images: (await workspace.images.ofProject(active.id)).images,
      exports: await workspace.zips.list(archived.id),
    }).toMatchObject(expected);
    const oldZip = path.join(dataDir, expected.exports[0].filePath);
    expect(manifestAt(oldZip).project.id).toBe(archived.id);

    const opened = await openImage(workspace, expected.images[0].id);
    const choices = {...choicesOf(opened.image), palette: 'lava'};
    expect(await adjust(workspace, opened, choices)).toMatchObject({
      ...pick(expected.images[0], 'minC', 'avgC', 'spotC', 'notes'),
      palette: 'lava',
    });

    await capture(workspace, captureRequest(active.id));
    expect(
      await exportProject(workspace, active.id, {unit: 'C'}),
    ).toMatchObject({
      outcome: 'created',
      record: {imageCount: 2},
    });
    await workspace.close();
  },
);
