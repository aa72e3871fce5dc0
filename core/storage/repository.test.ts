import {openSqlite} from '../../hosts/node/sqlite';
import {LIMITS} from '../model/edition';
import {radiometryInForce} from '../model/project';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {
  imageRecord,
  outcomeOf,
  projectFields,
} from '../workspace/testing/samples';
import {openRepository} from './repository';
import {MemoryFiles} from './testing/memoryFiles';

let stores;
let project;
let driver;
beforeEach(async () => {
  driver = await openSqlite(':memory:');
  stores = await openRepository(
    {files: new MemoryFiles(), openDatabase: async () => driver},
    LIMITS.demo,
  );
  project = await stores.projects.create(projectFields());
  await stores.images.add(imageRecord(project.id, 'a'), {
    folder: 'images/a',
    checks: [],
  });
});
afterEach(() => jest.useRealTimers());

test.each([
  [{name: '  '}, 'Project name is required'],
  [{name: 'x'.repeat(81)}, 'Project name can have at most 80 characters'],
  [{inspectionDate: '2027-02-30'}, 'Inspection date must be a real date'],
  [
    {defaultRadiometry: {...FACTORY_RADIOMETRY, emissivity: NaN}},
    'Emissivity must be a number',
  ],
])('a project with %j is refused', async (change, message) => {
  const fields = projectFields(change);
  const refusal = {code: 'invalid_input', message};
  await expect(stores.projects.create(fields)).rejects.toMatchObject(refusal);
  await expect(
    stores.projects.update(project.id, fields),
  ).rejects.toMatchObject(refusal);
  expect(await stores.projects.list()).toMatchObject([{name: 'Panel A'}]);
});

test.each([{maxC: NaN}, {spotC: Infinity}, {lat: 91}, {emissivity: 0}])(
  'an image with %p is refused',
  async change => {
    const image = {...imageRecord(project.id, 'b'), ...change};
    expect(
      await outcomeOf(
        stores.images.add(image, {folder: 'images/b', checks: []}),
      ),
    ).toBe('invalid_input');
  },
);

test('an edit changes only what the user may edit', async () => {
  const summary = await stores.projects.get(project.id);
  await stores.projects.update(project.id, {
    ...summary,
    name: ' B ',
    id: 'x',
    status: 'archived',
  });
  await stores.images.annotate('a', {
    notes: ' n ',
    tags: ['Fuse', 'fuse ', 'FUSE'],
    maxC: 1,
  });
  expect(await stores.projects.list('active')).toMatchObject([
    {id: project.id, name: 'B'},
  ]);
  expect((await stores.images.ofProject(project.id)).images).toMatchObject([
    {notes: ' n ', tags: ['Fuse'], maxC: 60},
  ]);
});

test('notes that are too long are refused', async () => {
  const annotation = {notes: 'x'.repeat(2001), tags: []};
  expect(await outcomeOf(stores.images.annotate('a', annotation))).toBe(
    'invalid_input',
  );
});

test.each([
  [
    'an edit',
    () => stores.projects.update(project.id, projectFields({name: 'B'})),
  ],
  [
    'a capture',
    () =>
      stores.images.add(imageRecord(project.id, 'b'), {
        folder: 'b',
        checks: [],
      }),
  ],
  ['a note', () => stores.images.annotate('a', {notes: 'n', tags: []})],
  ['a conclusion', () => stores.projects.setConclusion(project.id, 'Sound')],
  ['a deleted image', () => stores.images.remove('a')],
])(
  '%s dates a project and puts it first, though the clock went back',
  async (_, change) => {
    await stores.projects.create(projectFields({name: 'Later'}));
    jest.useFakeTimers({now: 1e12});
    await change();
    const [first] = await stores.projects.list('active');
    expect(first).toMatchObject({id: project.id, createdAt: project.createdAt});
    expect(Date.parse(first.updatedAt)).toBe(1e12);
  },
);

test('an active project can be set active at the limit', async () => {
  await stores.projects.create(projectFields());
  expect(await outcomeOf(stores.projects.setStatus(project.id, 'active'))).toBe(
    'done',
  );
});

test('what is gone is reported as such', async () => {
  const {projects, images, zips} = stores;
  const calls = [
    projects.get('gone'),
    images.get('gone'),
    projects.update('gone', projectFields()),
    projects.setStatus('gone', 'archived'),
    projects.remove('gone'),
    images.add(imageRecord('gone', 'b'), {folder: 'images/b', checks: []}),
    images.annotate('gone', {notes: '', tags: []}),
    images.remove('gone'),
    zips.readRows('gone'),
    zips.remove('gone'),
  ];
  expect(await Promise.all(calls.map(outcomeOf))).toEqual(
    calls.map(() => 'not_found'),
  );
});

test.each([
  [
    'a project as its editor shows it',
    () =>
      stores.projects.update(
        project.id,
        projectFields({
          name: ' Panel A ',
          defaultRadiometry: {...FACTORY_RADIOMETRY, airC: 5},
        }),
      ),
  ],
  [
    'the status that it has',
    () => stores.projects.setStatus(project.id, 'active'),
  ],
  [
    'the radiometry in force',
    () =>
      stores.projects.setLiveRadiometry(project.id, {
        ...FACTORY_RADIOMETRY,
        airC: 5,
      }),
  ],
  ['the same conclusion', () => stores.projects.setConclusion(project.id, '')],
  ['no annotation at all', () => stores.images.annotate('a', {})],
  [
    'the same note and tags',
    () => stores.images.annotate('a', {notes: 'n', tags: ['fuse ', 'FUSE']}),
  ],
  ['an image as it was captured', () => stores.images.setRendition('a', null)],
])('saving %s writes nothing', async (_, save) => {
  await stores.images.annotate('a', {notes: 'n', tags: ['fuse']});
  await stores.projects.setLiveRadiometry(project.id, {
    ...FACTORY_RADIOMETRY,
    airC: 5,
  });
  const countWrites = () => driver.execute('SELECT total_changes()');
  const before = await countWrites();
  await save();
  expect(await countWrites()).toEqual(before);
});

test('what the editor saves is in force, and only a value that it changed becomes a default', async () => {
  const live = {...FACTORY_RADIOMETRY, emissivity: 0.6};
  await stores.projects.setLiveRadiometry(project.id, live);
  await stores.projects.update(
    project.id,
    projectFields({defaultRadiometry: {...live, airC: 5}}),
  );
  const edited = await stores.projects.get(project.id);
  expect(radiometryInForce(edited)).toEqual({...live, airC: 5});
  expect(edited.defaultRadiometry).toEqual({...FACTORY_RADIOMETRY, airC: 5});
});
