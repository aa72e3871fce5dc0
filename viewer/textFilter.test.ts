import {passes} from './filter';

const image = {
  notes:
    'Loose connector at O’Brien’s Café, −4 °C outside. Call Müller about K1 in DB-0417, 32 A',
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
  'DB0417',
  'K-1',
  '32A',
])('the text %s finds the image', text => {
  expect(passesWith({text})).toBe(true);
});

test.each(['fuse, later', '-5', '?', 'connector N'])(
  'the text %s does not',
  text => {
    expect(passesWith({text})).toBe(false);
  },
);

test('the tag filter still tells accents apart', () => {
  expect(passesWith({tag: 'CÔTÉ'})).toBe(true);
  expect(passesWith({tag: 'cote'})).toBe(false);
});
