import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {blankProject, projectSchema} from './projectSchema';

const validated = fields =>
  projectSchema().validateSync({
    ...blankProject(FACTORY_RADIOMETRY),
    name: 'Loft',
    ...fields,
  });

test('a name has at most 80 characters, an emoji being one', () => {
  expect(() => validated({name: '🔥'.repeat(80)})).not.toThrow();
  expect(() => validated({name: 'a'.repeat(81)})).toThrow(
    'Project name can have at most 80 characters',
  );
});

test.each([
  '',
  '  ',
  '\u200b',
  '\u2060 \u200e\n\ufeff',
  '\u00ad',
  '\u3164',
  '\u2800',
  '\0',
])('the name %j is no name', name => {
  expect(() => validated({name})).toThrow('Project name is required');
});

test.each([
  ['\nMain \r\n\r\n board\n', 'Main board'],
  ['a\tb\u2028c\u0085d\n\u200b\ne', 'a b c d e'],
  ['👩\u200d🔧 ❤\ufe0f', '👩\u200d🔧 ❤\ufe0f'],
  ['می\u200cشود', 'می\u200cشود'],
])('the name %j is stored as %j', (name, stored) => {
  expect(validated({name}).name).toBe(stored);
});

test('only an address and a contact keep their lines', () => {
  expect(
    validated({
      siteAddress: 'a\nb',
      customerContact: 'a\nb',
      deviceId: 'a\nb',
      customerName: '\u200b',
      tags: ['a\nb', 'A B', '\u200b'],
    }),
  ).toMatchObject({
    siteAddress: 'a\nb',
    customerContact: 'a\nb',
    deviceId: 'a b',
    customerName: '',
    tags: ['a b'],
  });
});
