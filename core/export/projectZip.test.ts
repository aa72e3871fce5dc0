import {strFromU8, unzipSync} from 'fflate';
import {tinyFrame} from '../workspace/testing/samples';
import {drawJpeg, decodeImage} from '../thermal/pictures';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {loadSkia} from '../../hosts/node/skia';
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
    'formatVersion,exportedAt,unit,project,images',
  );
  expect(manifest).toMatchObject({formatVersion: 1, unit: 'F'});
  expect(manifest.images[0].maxC).toBe(60);
  expect(manifest.images[1].visualJpgPath).toBeNull();
  const {radiometricPath, thermalPngPath, visualJpgPath, ...rest} = images[2];
  const exported = manifest.images[2];
  expect(exported).toMatchObject(rest);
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
    coverPath: null,
  }).toEqual(await workspace.getProject(id));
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
  const shares = [];
  await (await threeImages()).exportZip({onProgress: s => shares.push(s)});
  expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
  expect([shares[0], shares.at(-1), shares.length]).toEqual([0, 1, 14]);
});

test('every damaged image is named, and the rest keep their numbers', async () => {
  const {host, images, exportZip} = await threeImages();
  const {contents} = host.files;
  const [first, , third] = images;
  contents.get(first.radiometricPath)[100] ^= 1;
  contents.delete(first.visualJpgPath);
  contents.set(third.thermalPngPath, new Uint8Array(5));

  expect(await exportZip()).toMatchObject({
    outcome: 'damaged',
    images: [
      {
        id: first.id,
        number: 1,
        problem: 'its radiometric file is damaged and its photo is missing',
      },
      {id: third.id, number: 3, problem: 'its thermal picture is damaged'},
    ],
  });

  const {bytes} = await exportZip({leaveOut: [first.id, third.id]});
  const entries = unzipSync(bytes);
  expect(Object.keys(entries).filter(name => name.startsWith('im'))).toEqual([
    'images/02-radiometric.jpg',
    'images/02-thermal.png',
  ]);
  expect(manifestOf(entries).images).toMatchObject([{number: 2}]);
});

test.each([
  ['for the images folder', 0],
  ['for the viewer', 1],
])('a file that cannot be read %s is reported', async (_, goodReads) => {
  const {host, images, exportZip} = await threeImages();
  const read = host.files.read.bind(host.files);
  let reads = 0;
  host.files.read = path =>
    path === images[1].thermalPngPath && reads++ >= goodReads
      ? Promise.reject(new Error('EIO'))
      : read(path);
  expect((await exportZip()).images).toMatchObject([
    {number: 2, problem: 'its thermal picture cannot be read'},
  ]);
});

test.each([
  ['4 GB', 50, 20_000_000],
  ['65,535 files', 21_845, 1],
])('past %s nothing is written', async (limit, count, sizeBytes) => {
  const {host, workspace, id, images} = await threeImages();
  const snapshot = {
    project: await workspace.getProject(id),
    images: Array(count).fill(images[0]),
    checks: {get: () => ({sizeBytes, crc32: 0})},
    exportedAt: '2027-01-06T12:00:00+01:00',
  };
  await expect(
    writeProjectZip(host, snapshot, 'out.zip', {unit: 'C'}),
  ).rejects.toMatchObject({
    code: 'export_too_large',
    message: expect.stringContaining(limit),
  });
  expect(await host.files.read('out.zip')).toBeNull();
});
