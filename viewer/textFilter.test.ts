import {passes} from './filter';

const image = {
  notes: 'Loose connector at O’Brien’s Café, −4 °C outside. Call Müller',
  tags: ['fuse', 'Urgent', 'côté'],
};
const passesWith = filter =>
  passes(image, {tag: '', text: '', maxAbove: null, ...filter}, 'C');

test.each([
  'fuse, Urgent',
  'connector.',
  '"loose connector"',
  "O'Brien",
  'cafe',
  'muller',
  '-4',
  'loose-connector',
  'fuse/urgent',
  '#fuse',
])('the text %s finds the image', text => {
  expect(passesWith({text})).toBe(true);
});

test.each(['fuse, later', '-5', '?', 'connector A'])(
  'the text %s does not',
  text => {
    expect(passesWith({text})).toBe(false);
  },
);

test('the tag filter still tells accents apart', () => {
  expect(passesWith({tag: 'CÔTÉ'})).toBe(true);
  expect(passesWith({tag: 'cote'})).toBe(false);
});
