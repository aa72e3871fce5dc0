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
    ['loose fuse', {}],
    ['roof fuse', {}],
    ['customer', {}],
    ['  ', {}],
  ])('%j finds the projects and images %j', async (query, expected) => {
    expect(await found(query)).toEqual(Object.entries(expected));
  });
});

test('a name ranks before other fields and images, and an "a" finds no image', async () => {
  ({workspace} = await openSite());
  const [sample] = await workspace.projects.list();
  await workspace.projects.remove(sample.id);
  const oldestFirst = [
    [{name: 'Panel A'}, [['Has a hot fuse'], ['Panel A, from the left']]],
    [{name: 'Annex of panel A'}, []],
    [{name: 'Loft', deviceName: 'Panel A'}, []],
    [{name: 'Cellar'}, [['Beside panel A'], ['Damp panel']]],
    [{name: 'Panel B', siteName: 'Plant'}, [['Has a loose cable']]],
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
  ]);
  expect(await found('Panel A fuse')).toEqual([['Panel A', [1]]]);
});
