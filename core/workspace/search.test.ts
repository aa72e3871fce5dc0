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
    },
    [
      ['loose connector'],
      ['500 load, axb', 'Fuse'],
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
  ['loose fuse', {}],
  ['roof fuse', {}],
  ['customer', {}],
  ['  ', {}],
])('%j finds the projects and images %j', async (query, expected) => {
  const results = await search(workspace, query);
  expect(
    results.map(({project, images}) => [
      project.name,
      images.map(({number}) => number),
    ]),
  ).toEqual(Object.entries(expected));
});
