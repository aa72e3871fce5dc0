import {describeFilter, formatCount, passes} from './filter';

const NONE = {tag: '', text: '', maxAbove: null};
const image = {
  notes: 'Loose connector in München, 50% load',
  tags: ['Fuse', 'ЩИТ'],
  maxC: 50.03,
  rangeStates: {max: 'in'},
};
const outOfRange = max => ({...image, maxC: null, rangeStates: {max}});

test.each([
  [{}, true],
  [{tag: 'fuse'}, true],
  [{tag: 'fus'}, false],
  [{text: 'MÜNCHEN  щит 50%'}, true],
  [{text: 'loose wire'}, false],
  [{maxAbove: 49.9}, true],
  [{maxAbove: 50}, false],
  [{tag: 'fuse', text: 'loose', maxAbove: 0}, true],
  [{tag: 'fuse', text: 'loose', maxAbove: 60}, false],
])('the filter %j gives %s', (filter, expected) => {
  expect(passes(image, {...NONE, ...filter}, 'C')).toBe(expected);
});

test('a max over the range is above everything, and one under it nothing', () => {
  const above = (state, maxAbove) =>
    passes(outOfRange(state), {...NONE, maxAbove}, 'C');
  expect(above('above', 9999)).toBe(true);
  expect(above('below', -100)).toBe(false);
  expect(above('below', null)).toBe(true);
});

test('only the parts that are set are described', () => {
  expect(describeFilter({...NONE, text: '  '}, 'C')).toEqual([]);
  expect(describeFilter({...NONE, maxAbove: 0}, 'F')).toEqual([
    {label: 'max above', value: '0 °F'},
  ]);
});

test('one image is counted in the singular', () => {
  expect(formatCount(0, 1)).toBe('0 of 1 image');
  expect(formatCount(1, 5)).toBe('1 of 5 images');
});
