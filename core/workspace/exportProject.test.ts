import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {exportProject} from './exportProject';
import {projectFields} from './testing/samples';
import {manifestOf, openSite, pathsOf, storedPaths} from './testing/site';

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
  expect(first).toMatchObject({outcome: 'created', record: {imageCount: 2}});
  expect(first.record.filePath).toMatch(
    /^exports\/[-\w]+\/project-panel-a-\d{8}\.zip$/,
  );
  expect(await site.workspace.zips.list(site.id)).toEqual([
    second.record,
    first.record,
  ]);
  expect((await manifestIn(first)).unit).toBe('C');
  expect((await manifestIn(second)).unit).toBe('F');
});

test('two projects with one slug keep their own ZIPs', async () => {
  const twin = await site.workspace.projects.create(
    projectFields({name: 'panel-a'}),
  );
  const first = await site.exportZip();
  const other = await exportProject(site.workspace, twin.id, {unit: 'C'});
  expect((await manifestIn(first)).project.id).toBe(site.id);
  expect((await manifestIn(other)).project.id).toBe(twin.id);
});

test('changes made during an export wait or stay out of it', async () => {
  const {workspace} = site;
  let racers;
  const result = await site.exportZip({
    onProgress: () => {
      racers ??= Promise.all([
        workspace.images.remove(images[1].id),
        workspace.images.annotate(images[0].id, {notes: 'late', tags: []}),
        site.capture(),
      ]);
    },
  });
  await racers;
  expect((await manifestIn(result)).images).toMatchObject(
    images.map(({id}) => ({id, notes: ''})),
  );
  expect(await workspace.projects.get(site.id)).toMatchObject({
    imageCount: 2,
    zipCount: 1,
  });
});

test('a project deleted during its export takes the ZIP with it', async () => {
  const [result] = await Promise.all([
    site.exportZip(),
    site.workspace.projects.remove(site.id),
  ]);
  expect(result.outcome).toBe('created');
  expect(storedPaths(site.host.files)).toEqual([]);
});

test('damage is listed, and nothing is written until the user agrees', async () => {
  site.host.files.contents.get(images[0].thermalPngPath)[0] ^= 1;
  const damaged = [{number: 1, problem: 'its thermal picture is damaged'}];
  expect(await site.exportZip()).toEqual({outcome: 'damaged', damaged});
  expect(storedPaths(site.host.files)).toEqual(images.flatMap(pathsOf).sort());
  expect(await site.exportZip({acceptDamage: true})).toMatchObject({
    outcome: 'created',
    damaged,
  });
  expect(await site.exportZip({acceptDamage: true})).toMatchObject({
    outcome: 'unchanged',
    damaged,
  });
});

describe('a second export', () => {
  let first;
  beforeEach(async () => {
    ({record: first} = await site.exportZip());
  });
  afterEach(() => jest.useRealTimers());

  test('is the first again, if nothing that it holds has changed', async () => {
    await site.workspace.projects.setLiveRadiometry(site.id, {
      ...FACTORY_RADIOMETRY,
      airC: 5,
    });
    await site.workspace.images.annotate(images[0].id, {notes: ''});
    expect(await site.exportZip()).toMatchObject({
      outcome: 'unchanged',
      record: first,
    });
    expect(await site.workspace.zips.list(site.id)).toEqual([first]);
  });

  test.each([
    [
      'a note',
      () => site.workspace.images.annotate(images[0].id, {notes: 'n'}),
    ],
    [
      'a field',
      () =>
        site.workspace.projects.update(site.id, projectFields({wind: 'calm'})),
    ],
    ['a capture', () => site.capture()],
    ['a deletion', () => site.workspace.images.remove(images[0].id)],
    ['midnight', () => jest.useFakeTimers({now: Date.now() + 24 * 3600e3})],
    ['an update of the viewer', () => (site.host.viewerTemplate += ' ')],
    ['the loss of the ZIP', () => site.host.files.remove(first.filePath)],
    [
      'a flipped bit in the ZIP',
      () => (site.host.files.contents.get(first.filePath)[999] ^= 1),
    ],
  ])('is a new ZIP after %s', async (_, change) => {
    await change();
    expect((await site.exportZip()).outcome).toBe('created');
  });
});

test('an archived project can be exported', async () => {
  await site.workspace.projects.setStatus(site.id, 'archived');
  expect(await idsIn(await site.exportZip())).toHaveLength(2);
});
