import {execFileSync} from 'node:child_process';
import {cpSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {checkZip} from '../../core/export/checkZip';
import {DATABASE_FILE} from '../../core/storage/folders';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {adjust, openImage, restoreCaptured} from '../../core/workspace/adjust';
import {capture} from '../../core/workspace/capture';
import {exportProject} from '../../core/workspace/exportProject';
import {choicesOf} from '../../core/model/adjustments';
import {captureRequest} from '../../core/workspace/testing/samples';
import {pathsOf} from '../../core/workspace/testing/site';
import {openWorkspace} from '../../core/workspace/workspace';
import {describeNeeding, SHARED} from '../../testing/needs';
import {createNodeHost} from './host';
import {filesUnder, manifestAt, runSql} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

const copyOf = source => {
  const dataDir = newFolder();
  cpSync(source, dataDir, {recursive: true});
  execFileSync('chmod', ['-R', 'u+w', dataDir]);
  return dataDir;
};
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

const BOXES = {
  spot: {reads: 'hottest', left: 0, top: 0, right: 1, bottom: 1},
  reference: {reads: 'average', left: 0.1, top: 0.1, right: 0.3, bottom: 0.3},
};

describeNeeding(['../shared'], 'what a released version stored', () =>
  describe.each([
    ['format-1', 4, 25.45],
    ['format-2', 5, 25.45],
    ['format-3', 4, 17.9],
  ])('%s', (name, nextNumber, lastMaxC) => {
    const source = path.join(SHARED, name);
    let released, dataDir, workspace, id;
    beforeEach(async () => {
      released = JSON.parse(
        readFileSync(path.join(source, 'project.json'), 'utf8'),
      );
      ({id} = released.project);
      dataDir = copyOf(source);
      workspace = await open(dataDir);
    });
    afterEach(() => workspace.close());

    const exported = async () => {
      const {record} = await exportProject(workspace, id, {unit: 'C'});
      return manifestAt(path.join(dataDir, record.filePath));
    };
    const expectUnchanged = files => {
      const bytesIn = (folder, file) => readFileSync(path.join(folder, file));
      expect(
        files.filter(
          file => !bytesIn(dataDir, file).equals(bytesIn(source, file)),
        ),
      ).toEqual([]);
    };
    const storedFiles = () =>
      filesUnder(source).filter(file => file !== DATABASE_FILE);

    test('opens with every value and file unchanged, and its ZIP can be shared', async () => {
      const zips = await workspace.zips.list(id);
      expect(zips).toHaveLength(1);
      expect(await checkZip(workspace.host.files, zips[0].filePath)).toBeNull();
      expect(await exported()).toMatchObject({
        project: {conclusion: '', ...released.project},
        images: released.images.map(image => ({
          scaleStopsC: [image.scaleLowC, image.scaleHighC],
          spotBox: null,
          referenceBox: null,
          ...image,
        })),
        damaged: [],
      });
      expectUnchanged(storedFiles());
      const {image} = await capture(workspace, captureRequest(id));
      expect(image.number).toBe(nextNumber);
    });

    test('its figures are guarded from the upgrade on', async () => {
      runSql(dataDir, 'UPDATE images SET minC = minC * 2 WHERE number = 1');
      expect((await workspace.images.ofProject(id)).unreadable).toMatchObject([
        {number: 1},
      ]);
    });

    test('its images are adjusted, with boxes, and go back to how they were captured', async () => {
      const {images} = await workspace.images.ofProject(id);
      for (const image of images) {
        await adjust(workspace, await openImage(workspace, image.id), {
          ...choicesOf(image),
          radiometry: FACTORY_RADIOMETRY,
          points: BOXES,
        });
      }
      const adjusted = (await exported()).images;
      expect(adjusted).toMatchObject(
        adjusted.map(({maxC}) => ({
          spotC: maxC,
          spotBox: BOXES.spot,
          referenceBox: BOXES.reference,
          capturedRadiometry: {emissivity: 0.65},
        })),
      );
      expect(adjusted[0].maxC).toBeCloseTo(87.8, 1);
      expect(adjusted.at(-1).maxC).toBeCloseTo(lastMaxC, 1);

      for (const image of images) {
        await restoreCaptured(workspace, image.id);
      }
      const restored = (await workspace.images.ofProject(id)).images;
      expect(restored).toEqual(
        images.map(image => ({
          ...image,
          ...image.asCaptured,
          adjustedAt: null,
          asCaptured: null,
        })),
      );
      expect(restored[0].maxC).toBeCloseTo(111.3, 1);
      expectUnchanged([
        ...restored.flatMap(pathsOf),
        ...storedFiles().filter(file => /\.(u16|zip)$/.test(file)),
      ]);
    });
  }),
);
