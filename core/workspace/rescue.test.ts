import {strFromU8, strToU8, unzipSync} from 'fflate';
import {storageFull} from '../errors';
import {SLICE_BYTES} from '../export/zipWriter';
import {newId} from '../model/stamps';
import {DATABASE_FILE} from '../storage/folders';
import {findAllFiles, findProjectFiles, rescueFiles} from './rescue';
import {projectFields} from './testing/samples';
import {
  manifestOf,
  openSite,
  pathsOf,
  siteOf,
  storedPaths,
} from './testing/site';

let site, files, image, zip, other;
beforeEach(async () => {
  site = await openSite({
    readDatabase: async () => ({[DATABASE_FILE]: strToU8('SECRET')}),
    viewerTemplate: '<!-- project data -->',
  });
  ({files} = site.host);
  image = await site.capture();
  await site.workspace.images.annotate(image.id, {notes: 'Hot lug'});
  ({record: zip} = await site.exportZip());

  const {id} = await site.workspace.projects.create(
    projectFields({name: '配电柜', customerName: 'SECRET'}),
  );
  other = siteOf(site.workspace, id);
  await site.workspace.images.annotate((await other.capture()).id, {
    notes: 'SECRET',
  });
  await other.exportZip();
});

const rescue = async finding => {
  const {filePath, unreadable} = await rescueFiles(site.host, await finding);
  const bytes = files.contents.get(filePath);
  return {bytes, unreadable, entries: unzipSync(bytes)};
};

test('the rescue of all holds each stored ZIP whole, and no earlier rescue', async () => {
  await rescue(findAllFiles(site.host));
  const {entries} = await rescue(findAllFiles(site.host));
  expect(Object.keys(entries).filter(name => name.endsWith('.zip'))).toEqual(
    expect.arrayContaining([
      zip.filePath,
      expect.stringMatching(/project-___-/),
    ]),
  );
  expect(Object.keys(entries)).toHaveLength(9);
  expect(manifestOf(entries[zip.filePath]).images[0].notes).toBe('Hot lug');
});

test('it carries any file of an image’s folder, of any length', async () => {
  const extra = new Uint8Array(2 * SLICE_BYTES + 1).map((_, at) => at % 251);
  const path = `images/${image.id}/${newId()}/other.bin`;
  files.contents.set(path, extra);
  const {entries} = await rescue(findAllFiles(site.host));
  expect(Buffer.compare(entries[path], extra)).toBe(0);
});

test('that of one project holds its files and its damaged rows, and nothing of another', async () => {
  const {execute} = await site.host.openDatabase();
  await execute("UPDATE images SET tagsJson = '[', folder = 'images'");
  const {bytes, entries} = await rescue(
    findProjectFiles(site.workspace, site.id),
  );
  expect(Object.keys(entries).sort()).toEqual(
    ['records.json', zip.filePath, ...pathsOf(image)].sort(),
  );
  expect(JSON.parse(strFromU8(entries['records.json']))).toMatchObject({
    project: {name: 'Panel A'},
    images: [{notes: 'Hot lug', maxC: 60, tagsJson: '['}],
  });
  expect(Buffer.from(bytes).includes('SECRET')).toBe(false);
});

test('a rescue goes on past a file that cannot be read, and names it', async () => {
  const readPart = files.readPart.bind(files);
  files.readPart = (path, ...span) =>
    path === image.thermalPngPath
      ? Promise.reject(new Error('EIO'))
      : readPart(path, ...span);
  const {entries, unreadable} = await rescue(findAllFiles(site.host));
  expect(unreadable).toEqual([image.thermalPngPath]);
  expect(Object.keys(entries)).toHaveLength(8);
});

test.each([
  ['one stored ZIP', () => `exports/${zip.id}`, 1],
  ['all stored ZIPs', () => 'exports', 1],
  ['an adjustment', () => `images/${image.id}/${zip.id}`, 1],
  ['one image', () => `images/${image.id}`, 4],
  ['all images', () => 'images', 4],
])(
  'the folder of %s is named if it cannot be listed, and costs nothing else',
  async (_, folder, lost) => {
    files.contents.set(
      `images/${image.id}/${zip.id}/thermal.png`,
      new Uint8Array(1),
    );
    const list = files.list.bind(files);
    files.list = path =>
      path === folder() ? Promise.reject(new Error('EIO')) : list(path);
    const ofProject = await rescue(findProjectFiles(site.workspace, site.id));
    expect(ofProject.unreadable).toEqual([folder()]);
    expect(Object.keys(ofProject.entries)).toHaveLength(6 - lost);
    expect((await rescue(findAllFiles(site.host))).unreadable).toEqual([
      folder(),
    ]);
  },
);

test('a rescue that runs out of room leaves nothing', async () => {
  const before = storedPaths(files);
  const create = files.create.bind(files);
  files.create = async path => ({
    ...(await create(path)),
    write: () => Promise.reject(storageFull()),
  });
  await expect(rescue(findAllFiles(site.host))).rejects.toThrow('Not enough');
  expect(storedPaths(files)).toEqual(before);
});
