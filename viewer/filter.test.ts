import {passes} from './filter';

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
  [{problem: 'Max above must be a number'}, false],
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
