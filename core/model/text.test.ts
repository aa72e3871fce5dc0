import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {blankProject, projectSchema} from './projectSchema';
import {holdsAllWords, queryWords, splitTags} from './text';

test.each([
  ['München', 'MÜNCHEN'],
  ['München', 'mu\u0308nchen'],
  ['щит №3', 'ЩИТ'],
  ['Hauptstraße', 'STRASSE'],
  ['İzmir', 'izmir'],
  ['load 50% a_b', ' A_B  50% '],
])('%j is found by %j', (text, query) => {
  expect(holdsAllWords([text], queryWords(query))).toBe(true);
});

test.each([
  ['500 axb', '50% a_b'],
  ['loose connector', 'loose fuse'],
])('%j is not found by %j', (text, query) => {
  expect(holdsAllWords([text], queryWords(query))).toBe(false);
});

test('spellings of one tag are one tag', () => {
  expect(splitTags('Fuse, fuse ,FUSE,, 配电、L1')).toEqual([
    'Fuse',
    '配电',
    'L1',
  ]);
});

test('a name has 1 to 80 characters, an emoji being one', () => {
  const check = name => () =>
    projectSchema().validateSync({...blankProject(FACTORY_RADIOMETRY), name});
  expect(check('🔥'.repeat(80))).not.toThrow();
  expect(check('a'.repeat(81))).toThrow(
    'Project name can have at most 80 characters',
  );
  expect(check('  ')).toThrow('Project name is required');
});
