import {strFromU8, unzipSync} from 'fflate';
import omit from 'lodash-es/omit';
import {loadSkia} from '../../hosts/node/skia';
import {createTestHost} from '../../testing/testHost';
import {decodeImage, drawJpeg} from '../thermal/pictures';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {tinyFrame} from '../workspace/testing/samples';
import {writeProjectZip} from './projectZip';
import {projectWith} from './testing/exports';

const photo = async (width, height) =>
  drawJpeg(await loadSkia(), {width, height}, () => {});

const withPhoto = photoJpeg => ({frame: tinyFrame(undefined, {photoJpeg})});

const threeImages = async () => {
  const shot = withPhoto(await photo(30, 10));
  return projectWith([shot, {}, shot]);
};

const manifestOf = entries => JSON.parse(strFromU8(entries['project.json']));

const inlined = (entries, name) => {
  const page = strFromU8(entries['viewer/index.html']);
  const [, base64] = new RegExp(`id="${name}" src="[^,]+,(.*?)"`).exec(page);
  return new Uint8Array(Buffer.from(base64, 'base64'));
};

test('holds project.json, each stored file unchanged, and the viewer', async () => {
  const {host, images, exportZip} = await threeImages();
  const {bytes, record} = await exportZip({unit: 'F'});
  const entries = unzipSync(bytes);
  expect(record.sizeBytes).toBe(bytes.length);
  expect(Object.keys(entries)).toEqual([
    'project.json',
    'images/01-radiometric.jpg',
    'images/01-thermal.png',
    'images/01-visual.jpg',
    'images/02-radiometric.jpg',
    'images/02-thermal.png',
    'images/03-radiometric.jpg',
    'images/03-thermal.png',
    'images/03-visual.jpg',
    'viewer/index.html',
  ]);

  const manifest = manifestOf(entries);
  expect(Object.keys(manifest).join()).toBe(
    'formatVersion,exportedAt,unit,project,images,damaged',
  );
  expect(manifest).toMatchObject({formatVersion: 3, unit: 'F', damaged: []});
  expect(manifest.images[0].maxC).toBe(60);
  expect(manifest.images[1].visualJpgPath).toBeNull();
  const {radiometricPath, thermalPngPath, visualJpgPath, ...rest} = images[2];
  const exported = manifest.images[2];
  expect(exported).toMatchObject({
    ...omit(rest, 'quarterTurns', 'gridNotes', 'asCaptured'),
    referenceX: null,
    referenceC: null,
    deltaC: null,
    adjustedAt: null,
    capturedRadiometry: FACTORY_RADIOMETRY,
  });
  for (const [name, stored] of [
    [exported.radiometricPath, radiometricPath],
    [exported.thermalPngPath, thermalPngPath],
    [exported.visualJpgPath, visualJpgPath],
  ]) {
    expect(entries[name]).toEqual(await host.files.read(stored));
  }
  for (const name of [exported.thermalPngPath, exported.visualJpgPath]) {
    expect(inlined(entries, name)).toEqual(entries[name]);
  }
});

test('project.json has every field of the project, and its radiometry as text', async () => {
  const {workspace, id, exportZip} = await projectWith([], {tags: ['a']});
  const {project} = manifestOf(unzipSync((await exportZip()).bytes));
  const {defaultRadiometryJson, ...fields} = project;
  expect({
    ...fields,
    defaultRadiometry: JSON.parse(defaultRadiometryJson),
    imageCount: 0,
    zipCount: 1,
    coverPath: null,
    liveRadiometry: null,
    unreadableFields: [],
  }).toEqual(await workspace.projects.get(id));
  expect(JSON.parse(defaultRadiometryJson)).toEqual(FACTORY_RADIOMETRY);
});

test('a large photo is shrunk for the viewer only', async () => {
  const large = new Uint8Array(300_000);
  large.set(await photo(2400, 800));
  const {host, exportZip} = await projectWith([withPhoto(large)]);
  const entries = unzipSync((await exportZip()).bytes);
  expect(entries['images/01-visual.jpg']).toHaveLength(large.length);
  const shrunk = inlined(entries, 'images/01-visual.jpg');
  expect(decodeImage(host.skia, shrunk).width()).toBe(800);
});

test('a photo that Skia cannot decode is exported as the camera gave it', async () => {
  const {exportZip} = await projectWith([withPhoto(new Uint8Array(300_000))]);
  const entries = unzipSync((await exportZip()).bytes);
  expect(inlined(entries, 'images/01-visual.jpg')).toHaveLength(300_000);
});

test('progress rises by each file from 0 to 1', async () => {
  const steps = [];
  await (await threeImages()).exportZip({onProgress: s => steps.push(s)});
  expect(steps).toEqual([...new Set(steps)].sort((a, b) => a - b));
  expect([steps[0], steps.at(-1), steps.length]).toEqual([0, 1, 17]);
});

test('damage costs only the damaged files, and is listed', async () => {
  const {host, images, exportZip} = await threeImages();
  const {contents} = host.files;
  const [first, , third] = images;
  contents.get(first.radiometricPath)[100] ^= 1;
  contents.delete(first.visualJpgPath);
  contents.set(third.thermalPngPath, new Uint8Array(5));

  const entries = unzipSync((await exportZip({acceptDamage: true})).bytes);
  expect(Object.keys(entries).filter(name => name.startsWith('im'))).toEqual([
    'images/01-thermal.png',
    'images/02-radiometric.jpg',
    'images/02-thermal.png',
    'images/03-radiometric.jpg',
    'images/03-visual.jpg',
  ]);
  expect(manifestOf(entries)).toMatchObject({
    images: [
      {number: 1, maxC: 60, radiometricPath: null, visualJpgPath: null},
      {number: 2},
      {number: 3, thermalPngPath: null},
    ],
    damaged: [
      {
        number: 1,
        problem: 'its radiometric file is damaged and its photo is missing',
      },
      {number: 3, problem: 'its thermal picture is damaged'},
    ],
  });
});

const failingAfter = (host, failing, goodReads) => {
  const read = host.files.read.bind(host.files);
  let reads = 0;
  host.files.read = path =>
    path === failing && reads++ >= goodReads
      ? Promise.reject(new Error('EIO'))
      : read(path);
};

test('a file that cannot be read is listed as such', async () => {
  const {host, images, exportZip} = await threeImages();
  failingAfter(host, images[1].thermalPngPath, 0);
  expect((await exportZip()).damaged).toEqual([
    {number: 2, problem: 'its thermal picture cannot be read'},
  ]);
});

test.each([1, 2])(
  'a file that fails after %i good reads leaves no ZIP',
  async goodReads => {
    const {host, images, exportZip} = await threeImages();
    failingAfter(host, images[1].thermalPngPath, goodReads);
    await expect(exportZip()).rejects.toThrow('EIO');
    expect(await host.files.list('exports')).toEqual([]);
  },
);

test.each([
  ['4 GB', 220, 20_000_000],
  ['65,535 files', 65_536, 1],
])('past %s nothing is written', async (limit, count, sizeBytes) => {
  const host = await createTestHost();
  const file = {name: 'images/01-radiometric.jpg', sizeBytes};
  const contents = {
    manifest: {images: []},
    imageFiles: Array(count).fill(file),
  };
  await expect(
    writeProjectZip(host, contents, 'out.zip'),
  ).rejects.toMatchObject({
    code: 'export_too_large',
    message: expect.stringContaining(limit),
  });
  expect(await host.files.read('out.zip')).toBeNull();
});
