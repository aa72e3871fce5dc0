import fc from 'fast-check';
import {capture} from './capture';
import {search} from './search';
import {captureRequest, projectFields} from './testing/samples';
import {openSite} from './testing/site';

let workspace;

const addProject = async (fields, annotations) => {
  const {id} = await workspace.projects.create(projectFields(fields));
  for (const [notes, ...tags] of annotations) {
    const {image} = await capture(workspace, captureRequest(id));
    await workspace.images.annotate(image.id, {notes, tags});
  }
  return id;
};

const found = async query =>
  (await search(workspace, query)).map(({project, images}) => [
    project.name,
    images.map(({number}) => number),
  ]);

describe('matching', () => {
  beforeAll(async () => {
    ({workspace} = await openSite());
    const roof = await addProject(
      {
        name: 'Roof',
        inspectionType: 'solar',
        inspectionDate: '2026-03-09',
        tags: ['warranty'],
        conclusion: 'All strings were inspected.\nOne diode has failed.',
      },
      [['Connector at 50% load', 'a_b']],
    );
    await workspace.projects.setStatus(roof, 'archived');
    await addProject(
      {
        name: 'Bakery',
        siteAddress: 'Hauptstraße 5, MÜNCHEN',
        deviceName: 'Щит №2',
        customerName: 'O’Brien’s Café',
        inspectorName: 'Müller',
        ambient: '−4 °C',
        inspectionDate: '2027-01-06',
      },
      [
        ['loose connector'],
        ['500 load, axb', 'Fuse', 'Urgent'],
        ['配电柜 🔥 in the bakery'],
      ],
    );
  });

  test.each([
    ['connector', {Bakery: [1], Roof: [1]}],
    ['  CONNECTOR\tloose ', {Bakery: [1]}],
    ['münchen', {Bakery: []}],
    ['mu\u0308nchen HAUPTSTRASSE', {Bakery: []}],
    ['ЩИТ', {Bakery: []}],
    ['电 🔥', {Bakery: [3]}],
    ['50%', {Roof: [1]}],
    ['a_b', {Roof: [1]}],
    ['%', {Roof: [1]}],
    ['fuse', {Bakery: [2]}],
    ['warranty', {Roof: []}],
    ['solar', {Roof: []}],
    ['2026-03-09', {Roof: []}],
    ['9 mar 2026', {Roof: []}],
    ['münchen connector', {Bakery: [1]}],
    ['bakery', {Bakery: [3]}],
    ['fuse, Urgent', {Bakery: [2]}],
    ['connector.', {Bakery: [1], Roof: [1]}],
    ['"loose connector"', {Bakery: [1]}],
    ["O'Brien", {Bakery: []}],
    ['cafe', {Bakery: []}],
    ['muller', {Bakery: []}],
    ['-4', {Bakery: []}],
    ['diode', {Roof: []}],
    ['march', {Roof: []}],
    ['9 March 2026', {Roof: []}],
    ['loose-connector', {Bakery: [1]}],
    ['fuse/urgent', {Bakery: [2]}],
    ['#fuse', {Bakery: [2]}],
    ['loose fuse', {}],
    ['roof fuse', {}],
    ['customer', {}],
    ['  ', {}],
  ])('%j finds the projects and images %j', async (query, expected) => {
    expect(await found(query)).toEqual(Object.entries(expected));
  });
});

test('a name ranks before other fields and images, and the article "a" finds no image', async () => {
  ({workspace} = await openSite());
  const [sample] = await workspace.projects.list();
  await workspace.projects.remove(sample.id);
  const oldestFirst = [
    [{name: 'Panel A'}, [['Has a hot fuse'], ['Panel A, from the left']]],
    [{name: 'Annex of panel A'}, []],
    [{name: 'Loft', deviceName: 'Panel A'}, []],
    [{name: 'Cellar'}, [['Beside panel A'], ['Damp panel']]],
    [
      {name: 'Panel B', siteName: 'Plant'},
      [['Has a loose cable. A wet wall'], ['Phase A is hot']],
    ],
  ];
  for (const [fields, annotations] of oldestFirst) {
    await workspace.projects.setStatus(
      await addProject(fields, annotations),
      'archived',
    );
  }
  expect(await found('Panel A')).toEqual([
    ['Panel A', [2]],
    ['Annex of panel A', []],
    ['Loft', []],
    ['Cellar', [1]],
    ['Panel B', [2]],
  ]);
  expect(await found('Panel A fuse')).toEqual([['Panel A', [1]]]);
});

describe('a short number', () => {
  beforeAll(async () => {
    ({workspace} = await openSite());
    const [sample] = await workspace.projects.list();
    await workspace.projects.remove(sample.id);
    for (let job = 1; job <= 24; job++) {
      const id = await addProject(
        {name: `Job ${job}`, inspectionDate: '2027-01-20', ambient: '12 °C'},
        job === 3 ? [['Pipe at 20 °C']] : [],
      );
      await workspace.projects.setStatus(id, 'archived');
    }
    await addProject(
      {
        name: 'Bakery',
        inspectionDate: '2027-01-06',
        customerContact: '0171 555 1700',
        siteAddress: 'Mill Lane 14',
        deviceId: '417',
      },
      [14, 20, 4, 27].map(number => [`Breaker ${number}`]),
    );
  });

  test.each([
    ['breaker 27', {Bakery: [4]}],
    ['breaker 20', {Bakery: [2]}],
    ['breaker 4', {Bakery: [3]}],
    ['breaker 14', {Bakery: [1, 2, 3, 4]}],
    ['breaker 17', {}],
    ['breaker 6', {}],
    ['breaker 1', {}],
    ['27', {Bakery: [4]}],
    ['bakery 27', {Bakery: [4]}],
    ['bakery 417', {Bakery: []}],
    ['breaker 2027', {Bakery: [1, 2, 3, 4]}],
    ['breaker 6 jan', {Bakery: [1, 2, 3, 4]}],
    ['job 20', {'Job 20': [], 'Job 3': [1]}],
    ['job 2', {'Job 2': []}],
    ['job 1', {'Job 1': []}],
    ['job 27', {}],
  ])('%j finds %j', async (query, expected) => {
    expect(await found(query)).toEqual(Object.entries(expected));
  });

  test('in a name ranks before the same number in another field', async () => {
    const results = await found('job 12');
    expect([results[0][0], results.length]).toEqual(['Job 12', 24]);
  });
});

describe('a closer match', () => {
  let acme;
  beforeEach(async () => {
    ({workspace} = await openSite());
    const [sample] = await workspace.projects.list();
    await workspace.projects.remove(sample.id);
    acme = await addProject({name: 'Acme switchroom'}, [['Breaker 5 is hot']]);
  });

  test('hides no other', async () => {
    expect(await found('acme 5')).toEqual([['Acme switchroom', [1]]]);
    await addProject({name: 'Mill'}, [['Same as Acme unit 5']]);
    expect(await found('acme 5')).toEqual([
      ['Mill', [1]],
      ['Acme switchroom', [1]],
    ]);
  });

  test('comes first, among projects and among the images of one', async () => {
    await addProject({name: 'Hot room'}, [
      ['Breaker 1'],
      ['Hot room, phase B'],
      ['Phase B'],
    ]);
    expect(await found('hot breaker')).toEqual([
      ['Acme switchroom', [1]],
      ['Hot room', [1]],
    ]);
    await workspace.projects.remove(acme);
    await addProject({name: 'Loft'}, [['Damp'], ['Damp loft hatch']]);
    expect(await found('loft damp')).toEqual([['Loft', [2, 1]]]);
    expect(await found('room b')).toEqual([['Hot room', [2, 3]]]);
  });

  test('or any other added text never takes a result away', async () => {
    const text = fc
      .shuffledSubarray(['acme', '5', 'a', 'b', 'hot', 'k1'], {maxLength: 3})
      .map(words => words.join(' '));
    const other = await addProject({name: 'Mill'}, [['']]);
    const write = async texts => {
      for (const [i, id] of [acme, other].entries()) {
        const project = await workspace.projects.get(id);
        await workspace.projects.update(id, {...project, siteName: texts[i]});
        const [image] = (await workspace.images.ofProject(id)).images;
        await workspace.images.annotate(image.id, {
          notes: texts[i + 2],
          tags: [],
        });
      }
    };
    const rows = async query =>
      (await search(workspace, query)).flatMap(({project, images}) =>
        [project, ...images].map(({id}) => id),
      );
    const texts = fc.tuple(text, text, text, text);
    await fc.assert(
      fc.asyncProperty(text, texts, texts, async (query, first, added) => {
        await write(first);
        const before = await rows(query);
        await write(first.map((each, i) => `${each} ${added[i]}`));
        expect(await rows(query)).toEqual(expect.arrayContaining(before));
      }),
    );
  });
});
