import {projectFields} from './testing/samples';
import {manifestOf, openSite, pathsOf, storedPaths} from './testing/site';

jest.mock('../thermal/skiaPainter', () => require('./testing/quickPainter'));

let site;
let images;
beforeEach(async () => {
  site = await openSite();
  images = [await site.capture(), await site.capture()];
});

const manifestIn = async ({record}) =>
  manifestOf(await site.host.files.read(record.filePath));
const idsIn = async result =>
  (await manifestIn(result)).images.map(({id}) => id);

test('each export has its record and its own file, the latest first', async () => {
  const first = await site.exportZip();
  const second = await site.exportZip({unit: 'F'});
  expect(first).toMatchObject({outcome: 'created', imageCount: 2});
  expect(first.record.filePath).toMatch(
    /^exports\/[-\w]+\/project-panel-a-\d{8}\.zip$/,
  );
  expect(await site.workspace.listExports(site.id)).toEqual([
    second.record,
    first.record,
  ]);
  expect((await manifestIn(first)).unit).toBe('C');
  expect((await manifestIn(second)).unit).toBe('F');
});

test('two projects with one slug keep their own ZIPs', async () => {
  const twin = await site.workspace.createProject(
    projectFields({name: 'panel-a'}),
  );
  const own = await site.exportZip();
  const other = await site.workspace.exportProject(twin.id, {unit: 'C'});
  expect((await manifestIn(own)).project.id).toBe(site.id);
  expect((await manifestIn(other)).project.id).toBe(twin.id);
});

test('changes made during an export wait or stay out of it', async () => {
  const {workspace} = site;
  let racers;
  const result = await site.exportZip({
    onProgress: () => {
      racers ??= Promise.all([
        workspace.deleteImage(images[1].id),
        workspace.annotateImage(images[0].id, {notes: 'late', tags: []}),
        site.capture(),
      ]);
    },
  });
  await racers;
  expect((await manifestIn(result)).images).toMatchObject(
    images.map(({id}) => ({id, notes: ''})),
  );
  expect(await workspace.getProjectContents(site.id)).toEqual({
    imageCount: 2,
    unexportedCount: 1,
    zipCount: 1,
  });
});

test('a project deleted during its export takes the ZIP with it', async () => {
  const [result] = await Promise.all([
    site.exportZip(),
    site.workspace.deleteProject(site.id),
  ]);
  expect(result.outcome).toBe('created');
  expect(storedPaths(site.host.files)).toEqual([]);
});

test('a damaged image is named, and the others can be exported', async () => {
  const [damaged, intact] = images;
  site.host.files.contents.get(damaged.thermalPngPath)[0] ^= 1;
  expect(await site.exportZip()).toMatchObject({
    outcome: 'damaged',
    images: [{id: damaged.id, number: 1}],
  });
  expect(storedPaths(site.host.files)).toEqual(images.flatMap(pathsOf).sort());
  expect(await site.workspace.listExports(site.id)).toEqual([]);

  const result = await site.exportZip({leaveOut: [damaged.id]});
  expect(result.imageCount).toBe(1);
  expect(await idsIn(result)).toEqual([intact.id]);
  expect(await site.workspace.isImageExported(damaged.id)).toBe(false);
  expect(await site.workspace.isImageExported(intact.id)).toBe(true);
});

test('an archived project can be exported', async () => {
  await site.workspace.setProjectStatus(site.id, 'archived');
  expect(await idsIn(await site.exportZip())).toHaveLength(2);
});
