import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {unzipSync} from 'fflate';
import omit from 'lodash-es/omit';
import {createFiles} from '../../hosts/node/files';
import {openSqlite} from '../../hosts/node/sqlite';
import {scratchFolders} from '../../hosts/node/testing/scratch';
import {isDatabaseFailure} from '../errors';
import {captureFacts, projectFacts, radiometryFacts} from '../model/facts';
import {describeProjectDamage} from '../model/project';
import {DATABASE_FILE, readDatabaseFiles} from '../storage/folders';
import {figuresOf} from '../thermal/figures';
import {capture} from './capture';
import {exportProject} from './exportProject';
import {findAllFiles, rescueFiles} from './rescue';
import {search} from './search';
import {captureRequest, outcomeOf, projectFields} from './testing/samples';
import {
  manifestOf,
  openSite,
  pathsOf,
  sceneFrame,
  storedPaths,
} from './testing/site';
import {openWorkspace} from './workspace';

const newFolder = scratchFolders();

let file, site, images, execute;
beforeEach(async () => {
  // The same ids and times on every run, so that the same bits are flipped.
  let state = 1;
  jest
    .spyOn(Math, 'random')
    .mockImplementation(
      () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff,
    );
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 6),
    doNotFake: ['nextTick', 'setImmediate'],
  });
  file = path.join(newFolder(), DATABASE_FILE);
  site = await openSite({
    openDatabase: async () => {
      const driver = await openSqlite(file);
      ({execute} = driver);
      // No test here cuts the power, so none need wait for the disk.
      return {
        ...driver,
        execute: (sql, params) =>
          driver.execute(
            sql.replace('synchronous = FULL', 'synchronous = OFF'),
            params,
          ),
      };
    },
    readDatabase: () => readDatabaseFiles(createFiles(path.dirname(file))),
    viewerTemplate: '<!-- project data -->',
  });
  await site.capture({frame: sceneFrame()});
  const {id} = await site.capture({frame: sceneFrame()});
  await site.adjust(id, {quarterTurns: 1});
  images = await site.images();
});

const entriesAt = async filePath =>
  unzipSync(await site.host.files.read(filePath));

const rescueAll = async () =>
  rescueFiles(site.host, await findAllFiles(site.host));

describe.each([
  ['tagsJson', '["a'],
  ['rangeStatesJson', '{"min":"im"}'],
  ['palette', 'irom'],
  ['capturedAt', '2027-13-06T10:00:00.000+01:00'],
  ['emissivity', 1e9],
  ['minC', 16.25],
])('an image whose %s is %j', (column, value) => {
  beforeEach(() =>
    execute(`UPDATE images SET ${column} = ? WHERE number = 1`, [value]),
  );

  test('is named, costs no other image and none of its files, and can be deleted', async () => {
    const {workspace, id} = site;
    expect(await workspace.images.ofProject(id)).toMatchObject({
      images: [images[1]],
      unreadable: [{number: 1}],
    });
    expect(await search(workspace, 'panel')).toHaveLength(1);
    const {record, damaged} = await site.exportZip({acceptDamage: true});
    expect(damaged).toEqual([
      {number: 1, problem: 'its record cannot be read'},
    ]);
    expect(Object.keys(await entriesAt(record.filePath))).toHaveLength(8);

    expect(await outcomeOf(workspace.images.get(images[0].id))).toBe(
      'image_unreadable',
    );

    await workspace.images.remove(images[0].id);
    expect((await site.exportZip()).damaged).toEqual([]);
  });
});

test('a valid but other value in any figure, place, box or radiometry is damage, in the as-captured copy too', async () => {
  const box = {reads: 'hottest', left: 0.25, top: 0, right: 0.5, bottom: 1};
  const {id} = await site.capture({
    frame: sceneFrame(),
    points: {spot: box, reference: box},
  });
  await site.adjust(id, {palette: 'lava'});
  const [row] = await execute('SELECT * FROM images WHERE id = ?', [id]);
  const changes = [
    ...Object.entries(row)
      .filter(([, value]) => typeof value === 'number')
      .map(([column, value]) => [
        column,
        Number.isInteger(value) ? value + 9 : value * 0.999,
      ]),
    ...['spotBoxJson', 'referenceBoxJson', 'asCapturedJson'].map(column => [
      column,
      row[column].replace('0.25', '0.24'),
    ]),
    ['asCapturedJson', row.asCapturedJson.replace('0.95', '0.94')],
  ];
  expect(changes.length).toBeGreaterThan(25);
  for (const [column, value] of changes) {
    const set = to =>
      execute(`UPDATE images SET ${column} = ? WHERE id = ?`, [to, id]);
    await set(value);
    await site.workspace.images.annotate(id, {notes: column});
    expect([column, await site.images()]).toEqual([column, images]);
    await set(row[column]);
  }
  expect(await site.images()).toHaveLength(3);
});

test('a column that a later migration adds makes no row damaged', async () => {
  await execute('ALTER TABLE images ADD later INTEGER NOT NULL DEFAULT 7');
  expect(await site.images()).toEqual(images);
});

test('a damaged project is named, keeps its sound fields and its images, and is mended by saving it', async () => {
  const {projects} = site.workspace;
  await projects.create(projectFields({name: 'Other'}));
  await execute(
    "UPDATE projects SET tagsJson = '[', status = 'activd' WHERE id = ?",
    [site.id],
  );
  const [other, damaged] = await projects.list('active');
  expect([other.name, damaged.name]).toEqual(['Other', 'Panel A']);
  expect(describeProjectDamage(damaged)).toMatch(
    /^Damaged: Status and dates, Tags could not be read/,
  );
  expect(await site.exportZip()).toMatchObject({record: {imageCount: 2}});
  await projects.update(site.id, damaged);
  expect(await projects.get(site.id)).toMatchObject({unreadableFields: []});
});

test('what a damaged project has lost is not made up in its export', async () => {
  await execute(
    "UPDATE projects SET inspectionDate = '2027-01-0v', inspectionType = 'rolar', defaultRadiometryJson = '{'",
  );
  const {record} = await site.exportZip();
  const {project} = manifestOf(await site.host.files.read(record.filePath));
  expect(project).toMatchObject({
    name: 'Panel A',
    inspectionDate: null,
    defaultRadiometryJson: null,
  });
  expect(projectFacts(project)).toEqual([]);
});

test('the note of an unreadable image still reaches the export', async () => {
  await execute(
    "UPDATE images SET notes = 'Hot lug', nucAtCapture = 'x' WHERE number = 1",
  );
  expect((await site.exportZip()).damaged).toEqual([
    {number: 1, problem: 'its record cannot be read (its note was “Hot lug”)'},
  ]);
});

test('no ZIP is hidden by a damaged row, and a rescue does not outlast a deletion', async () => {
  await site.exportZip();
  await rescueAll();
  await execute("UPDATE exports SET createdAt = 'x'");
  const [zip] = await site.workspace.zips.list(site.id);
  await site.workspace.zips.remove(zip.id);
  expect(await site.host.files.list('exports')).toEqual([]);
});

test('a damaged row never makes a deletion take other folders', async () => {
  await execute("UPDATE images SET folder = 'images' WHERE number = 1");
  await site.workspace.images.remove(images[0].id);
  expect(storedPaths(site.host.files)).toEqual(images.flatMap(pathsOf).sort());
});

const expectRescued = async database => {
  const entries = await entriesAt((await rescueAll()).filePath);
  for (const stored of images.flatMap(pathsOf)) {
    expect(
      Buffer.from(entries[stored]).equals(site.host.files.contents.get(stored)),
    ).toBe(true);
  }
  expect(Buffer.from(entries[DATABASE_FILE]).equals(database)).toBe(true);
};

test('the images of a lost database are found, and can be rescued', async () => {
  expect(await site.workspace.housekeeper.countStrandedImages()).toBe(0);
  await site.workspace.close();
  rmSync(file);
  const {housekeeper} = await openWorkspace(site.host, 'demo');
  expect(await housekeeper.countStrandedImages()).toBe(2);
  await expectRescued(readFileSync(file));
});

const withoutTyped = image => omit(image, 'notes', 'tags');

/** All that the screens do with what is stored. Resolves to how many images reach a ZIP whole. */
const useEverything = async workspace => {
  let whole = 0;
  await search(workspace, 'panel');
  for (const project of await workspace.projects.list()) {
    projectFacts(project);
    for (const image of (await workspace.images.ofProject(project.id)).images) {
      [figuresOf, captureFacts, radiometryFacts].forEach(describe =>
        describe(image, 'F'),
      );
      expect(images.map(withoutTyped)).toContainEqual(withoutTyped(image));
      await workspace.images.annotate(image.id, {notes: 'n'});
    }
    const {record, damaged} = await exportProject(workspace, project.id, {
      unit: 'C',
      acceptDamage: true,
    });
    whole += damaged.length > 0 ? 0 : record.imageCount;
  }
  return whole;
};

test('no flipped bit changes a figure, ends in a raw error, or leaves the files without a way out', async () => {
  await site.workspace.close();
  const sound = readFileSync(file);
  const files = new Map(site.host.files.contents);
  // Most of the file is unused room.
  const used = [...sound.keys()].filter(at => at < 100 || sound[at] !== 0);
  const flips = fc
    .sample(fc.noBias(fc.tuple(fc.nat(used.length - 1), fc.nat(7))), 250)
    .map(([index, bit]) => [used[index], bit]);
  const outcomes = new Set();

  for (const [at, bit] of flips) {
    const flipped = Buffer.from(sound);
    flipped[at] ^= 1 << bit;
    file = path.join(newFolder(), DATABASE_FILE);
    writeFileSync(file, flipped);
    site.host.files.contents.clear();
    files.forEach((bytes, stored) =>
      site.host.files.contents.set(stored, bytes),
    );

    // Each outcome but the first is one on which the screens offer the rescue.
    const outcome = await openWorkspace(site.host, 'demo')
      .then(async workspace => {
        const stranded = await workspace.housekeeper.countStrandedImages();
        const whole = await useEverything(workspace).finally(workspace.close);
        return whole === 2 ? 'exported' : stranded > 0 ? 'stranded' : 'damaged';
      })
      .catch(error =>
        isDatabaseFailure(error)
          ? 'refused'
          : `byte ${at}, bit ${bit}: ${error.stack}`,
      );
    outcomes.add(outcome);
    if (outcome !== 'exported') {
      await expectRescued(readFileSync(file));
    }
  }
  outcomes.delete('stranded');
  expect([...outcomes].sort()).toEqual(['damaged', 'exported', 'refused']);
});

test('what was deleted or rewritten cannot be read in the database', async () => {
  const {workspace} = site;
  const secret = n => `SECRET-${n} `.repeat(1 + ((n * 37) % 150));
  for (let round = 0; round < 6; round++) {
    const {id} = await workspace.projects.create(
      projectFields({customerName: `SECRET-${round}`}),
    );
    for (let n = 0; n < 5; n++) {
      const {image} = await capture(
        workspace,
        captureRequest(id, {frame: sceneFrame()}),
      );
      await workspace.images.annotate(image.id, {notes: secret(round * 5 + n)});
      await workspace.images.annotate(images[n % 2].id, {
        notes: secret(n + round),
      });
    }
    await workspace.projects.remove(id);
  }
  await workspace.images.annotate(images[0].id, {notes: 'KEPT'});
  await workspace.images.remove(images[1].id);
  const stored = Buffer.concat(Object.values(await site.host.readDatabase()));
  expect([stored.includes('KEPT'), stored.includes('SECRET')]).toEqual([
    true,
    false,
  ]);
});
