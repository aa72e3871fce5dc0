import fc from 'fast-check';
import {zipName} from './zipName';

const ID = '0a1b2c3d-0000-4000-8000-000000000000';
const nameOf = name => zipName({id: ID, name}, new Date(2027, 0, 6));

test.each([
  ['Panel A', 'panel-a'],
  ['  Panel -- A!  ', 'panel-a'],
  ['Schaltschrank Süd', 'schaltschrank-sud'],
  ['Su\u0308d', 'sud'],
  ['Straße Łódź Ærø', 'strasse-lodz-aero'],
  ['İstanbul Đà Nẵng', 'istanbul-da-nang'],
  ['Πίνακας', 'πινακας'],
  ['ЩИТ Йошкар-Ола', 'щит-йошкар-ола'],
  ['配电柜', '配电柜'],
  ['ガス 한글', 'ガス-한글'],
  ['हिन्दी पैनल', 'हिन्दी-पैनल'],
  ['ไฟฟ้า', 'ไฟฟ้า'],
  ['لوحة\u202e كهربائية', 'لوحة-كهربائية'],
  ['ＡＢ５', 'ab5'],
  ['../a:b*?', 'a-b'],
  ['1️⃣ hot ❤️ fuse', '1-hot-fuse'],
  ['🔥', '0a1b2c3d'],
  ['\u0301\ud83d', '0a1b2c3d'],
])('%s becomes %s', (name, slug) => {
  expect(nameOf(name)).toBe(`project-${slug}-20270106.zip`);
});

test.each([
  ['x'.repeat(80), 'x'.repeat(40)],
  ['𠀀'.repeat(80), '𠀀'.repeat(40)],
  [`${'x'.repeat(39)} y`, 'x'.repeat(39)],
  [`${'x'.repeat(39)}कि`, 'x'.repeat(39)],
])('a long name is cut between whole letters (%#)', (name, slug) => {
  expect(nameOf(name)).toBe(`project-${slug}-20270106.zip`);
});

test('the date is the local one at both ends of the day', () => {
  for (const date of [new Date(2027, 2, 9), new Date(2027, 2, 9, 23, 59)]) {
    expect(zipName({id: ID, name: 'a'}, date)).toBe('project-a-20270309.zip');
  }
});

test('any name gives one that every file system takes', () => {
  const unit = fc.constantFrom('binary', 'binary-ascii', 'grapheme');
  const names = unit.chain(kind => fc.string({unit: kind, size: 'medium'}));
  fc.assert(
    fc.property(names, name => {
      const file = nameOf(name);
      expect(file).toMatch(/^project-[\p{L}\p{M}\p{N}-]+-\d{8}\.zip$/u);
      expect(file).not.toContain('--');
      expect(Buffer.byteLength(file)).toBeLessThanOrEqual(255);
    }),
    {numRuns: 1000},
  );
});
