import {execFileSync} from 'node:child_process';
import {cpSync, readFileSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import pick from 'lodash-es/pick';
import {DATABASE_FILE} from '../../core/storage/folders';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {adjust, openImage, restoreCaptured} from '../../core/workspace/adjust';
import {capture} from '../../core/workspace/capture';
import {exportProject} from '../../core/workspace/exportProject';
import {choicesOf} from '../../core/workspace/rendition';
import {captureRequest} from '../../core/workspace/testing/samples';
import {openWorkspace} from '../../core/workspace/workspace';
import {describeNeeding, SHARED} from '../../testing/needs';
import {createNodeHost} from './host';
import {filesUnder, manifestAt} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

const copyOf = source => {
  const dataDir = newFolder();
  cpSync(source, dataDir, {recursive: true});
  execFileSync('chmod', ['-R', 'u+w', dataDir]);
  return dataDir;
};
const runSql = (dataDir, sql) =>
  new Sqlite(path.join(dataDir, DATABASE_FILE)).exec(sql).close();
const open = async dataDir =>
  openWorkspace(await createNodeHost({dataDir}), 'demo');

test('the upgrade overwrites what version 1 had deleted', async () => {
  const dataDir = copyOf(path.join(__dirname, 'fixtures/v1'));
  const stored = () => readFileSync(path.join(dataDir, DATABASE_FILE));
  runSql(
    dataDir,
    `PRAGMA secure_delete = OFF; UPDATE images SET notes = '${'SECRET'.repeat(2000)}'; UPDATE images SET notes = ''`,
  );
  expect(stored().includes('SECRET')).toBe(true);
  await (await open(dataDir)).close();
  expect(stored().includes('SECRET')).toBe(false);
});

describeNeeding(['../shared'], 'the released format 1', () => {
  const source = path.join(SHARED, 'format-1');

  test('opens with every value and file unchanged, and can be adjusted and put back', async () => {
    const released = JSON.parse(
      readFileSync(path.join(source, 'project.json'), 'utf8'),
    );
    const dataDir = copyOf(source);
    const workspace = await open(dataDir);
    const {id} = released.project;
    const exported = async () => {
      const {record} = await exportProject(workspace, id, {unit: 'C'});
      return manifestAt(path.join(dataDir, record.filePath));
    };
    expect(await workspace.zips.list(id)).toMatchObject([{imageCount: 3}]);
    const upgraded = await exported();
    expect(upgraded).toMatchObject(pick(released, 'project', 'images'));
    for (const image of upgraded.images) {
      expect(image.scaleStopsC).toEqual([image.scaleLowC, image.scaleHighC]);
      const opened = await openImage(workspace, image.id);
      await adjust(workspace, opened, {
        ...choicesOf(opened.image),
        radiometry: FACTORY_RADIOMETRY,
      });
    }
    expect((await exported()).images[0]).toMatchObject({
      maxC: expect.closeTo(87.8, 1),
      capturedRadiometry: {emissivity: 0.65},
    });

    await Promise.all(
      upgraded.images.map(image => restoreCaptured(workspace, image.id)),
    );
    expect((await exported()).images).toEqual(upgraded.images);
    await workspace.close();
    for (const file of filesUnder(source).filter(
      name => name !== DATABASE_FILE,
    )) {
      expect(
        readFileSync(path.join(dataDir, file)).equals(
          readFileSync(path.join(source, file)),
        ),
      ).toBe(true);
    }
  });

  test('never gives again a number that only its ZIP still holds', async () => {
    const dataDir = copyOf(source);
    runSql(dataDir, 'DELETE FROM images WHERE sequence > 1');
    const workspace = await open(dataDir);
    const [{id}] = await workspace.projects.list();
    expect((await capture(workspace, captureRequest(id))).image.number).toBe(4);
    await workspace.close();
  });
});
