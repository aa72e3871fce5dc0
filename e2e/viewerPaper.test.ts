import groupBy from 'lodash-es/groupBy';
import once from 'lodash-es/once';
import sortBy from 'lodash-es/sortBy';
import {projectWith, scratchFolder} from '../core/export/testing/exports';
import {describeNeeding} from '../testing/needs';
import {LONG_NOTES} from './testing/longNotes';
import {picturesIn, readPdf} from './testing/pdf';
import {ENGINES, setUpTab} from './testing/tabs';
import {extractViewer} from './testing/viewerRig';

const NAME = 'Substation 4';
const LIST = Array.from({length: 20}, (_, i) => `Fuse ${701 + i}`).join('\n');
const points = {spot: {x: 0.5, y: 0.5}, reference: {x: 0.2, y: 0.8}};

/** Each layout, and the least width of each of its pictures. */
const SHOTS = [
  {
    capture: 'c2-breaker-panel',
    notes: LONG_NOTES.cyrillic,
    widthsMm: [125, 85],
  },
  {capture: 'one-hot-mug', notes: LONG_NOTES.arabic, widthsMm: [90, 55]},
  {capture: 'e30bx-solar-roof', notes: LONG_NOTES.japanese, widthsMm: [155]},
  {
    capture: 'infracam-hot-neutral-wire',
    notes: LONG_NOTES.latin,
    widthsMm: [130],
  },
  {capture: 'ax8-pipe', notes: LIST, widthsMm: [125, 85]},
];

const folder = scratchFolder();
const viewerOf = (shots, fields) =>
  once(async () =>
    extractViewer(folder, await projectWith(shots, {name: NAME, ...fields})),
  );
const longNotes = viewerOf(
  SHOTS.map(({capture, notes}) => ({capture, notes, points})),
  {conclusion: LONG_NOTES.arabic.replaceAll('\n\n', '\n\n\n')},
);
const shortNotes = viewerOf(
  SHOTS.map(({capture}) => ({
    capture,
    points,
    notes: `ساخن\nAt 54 °C (129 °F)${'\n'.repeat(60)}`,
    tags: ['a'],
  })),
  {
    customerContact: 'محمد العلي\n050 123 4567',
    conclusion: 'تم الفحص\nScope: 9 (nine) boards.\n\nLimits: none.',
  },
);
const TAGS = Array.from({length: 30}, (_, i) => `${i}`.padEnd(80, 'W'));
const extremes = viewerOf([
  {notes: 'Q'.repeat(2000), tags: TAGS},
  {notes: 'Q\n'.repeat(60), tags: TAGS},
]);

const count = (text, part) => text.split(part).length - 1;
const textOf = pages => pages.map(({text}) => text).join('');
const imageOn = ({text}) => Number(/Image 0(\d)/.exec(text)?.[1] ?? 0);
const pagesOf = (pages, number) =>
  pages.filter(page => imageOn(page) === number);
const squeezed = text => text.normalize('NFKC').replace(/ /g, '');

const SIGNATURE = 'Inspector’s signature Date';

/** As the eye meets them, down and from the left, without Chromium's page number. */
const linesOf = ({words}) =>
  Object.values(groupBy(words, ({top}) => Math.round(top)))
    .map(line =>
      sortBy(line, 'left')
        .map(({text}) => text)
        .join(' '),
    )
    .filter(line => !line.startsWith('Page '));

/** The numbers that end a note's paragraphs, from the top of the first page down. */
const paragraphEnds = pages =>
  pages.flatMap(({words}) =>
    words
      .filter(({text}) => /^7\d\d$/.test(text))
      .sort((a, b) => a.top - b.top),
  );

for (const engine of ENGINES.filter(({prints}) => prints)) {
  const needs = ['../shared', 'pdftotext', ...engine.needs];
  describeNeeding(needs, `the PDF of ${engine.name}`, () => {
    const tab = setUpTab(engine);
    const print = async (viewer, format) => {
      await tab.goto((await viewer()).address);
      const file = folder.put('report.pdf', await tab.pdf(format));
      return {pages: readPdf(file), pictures: picturesIn(file)};
    };

    // Letter is the shorter page.
    describe('with long texts on Letter', () => {
      let pages;
      let pictures;
      beforeAll(async () => {
        ({pages, pictures} = await print(longNotes, 'Letter'));
      });

      test('every page names the project, and its image', () => {
        expect(pages.filter(({text}) => !text.includes(NAME))).toEqual([]);
        expect(pages.map(imageOn).join('')).toMatch(/^00+11+22+33+44+55+$/);
      });

      test('an image starts with its pictures, which use the page', () => {
        SHOTS.forEach(({widthsMm}, i) => {
          const first = pages.map(imageOn).indexOf(i + 1);
          const printed = pictures.filter(({page}) => page === first);
          expect(printed).toHaveLength(widthsMm.length);
          printed.forEach(({widthMm}, n) =>
            expect(widthMm).toBeGreaterThan(widthsMm[n]),
          );
          // Once on the thermal picture, and once among the readings.
          expect(count(pages[first].text, 'MAX')).toBe(2);
        });
      });

      test('notes run on whole, in one column, at normal size', () => {
        const normal = pages[0].words.find(({text}) => text === 'Exported');
        expect(normal.height).toBeGreaterThan(9.9);
        SHOTS.forEach(({notes}, i) => {
          const own = pagesOf(pages, i + 1);
          const ends = paragraphEnds(own);
          expect(ends.map(({text}) => text)).toEqual(notes.match(/7\d\d/g));
          expect(paragraphEnds([own[0]])).not.toEqual([]);
          ends.forEach(({height}) =>
            expect(height).toBeCloseTo(normal.height, 1),
          );
          const [printed, written] = [textOf(own), notes].map(squeezed);
          // A PDF holds Arabic in the order of its glyphs.
          if (notes === LONG_NOTES.arabic) {
            expect(count(printed, 'ط')).toBe(count(written, 'ط'));
          } else {
            const lines = printed
              .split('\n')
              .filter(line => written.includes(line));
            expect(lines.join('')).toBe(written.replace(/\n/g, ''));
          }
        });
      });

      test('the conclusion starts on the first page, the table follows it, and one line to sign ends them', () => {
        const cover = pagesOf(pages, 0);
        expect(paragraphEnds(cover).map(({text}) => text)).toEqual(
          expect.arrayContaining(LONG_NOTES.arabic.match(/7\d\d/g)),
        );
        expect(paragraphEnds([cover[0]])).not.toEqual([]);
        expect(linesOf(cover[1]).join(' ')).toMatch(/711.*Image Note and tags/);
        expect(linesOf(cover.at(-1)).slice(-2)).toEqual([
          expect.stringMatching(/rounding\.$/),
          SIGNATURE,
        ]);
        expect(count(textOf(pages), 'signature')).toBe(1);
      });

      test('Arabic starts at the right margin', () => {
        const {words, width} = pagesOf(pages, 2)[0];
        const ends = paragraphEnds([{words}]);
        for (const end of ends) {
          const line = words.filter(({top}) => Math.abs(top - end.top) < 5);
          expect(Math.min(...line.map(({left}) => left))).toBe(end.left);
          expect(Math.max(...line.map(({right}) => right))).toBeGreaterThan(
            0.9 * width,
          );
        }
      });
    });

    describe('with short texts on Letter', () => {
      let pages;
      beforeAll(async () => {
        ({pages} = await print(shortNotes, 'Letter'));
      });

      test('the cover and each image take one page, whatever blank lines end a note', () => {
        expect(pages.map(imageOn)).toEqual([0, 1, 2, 3, 4, 5]);
      });

      test('the cover has the conclusion as written above the table, and ends with a line to sign', () => {
        expect(linesOf(pages[0]).join('\n')).toMatch(
          /\nConclusion\n.+\nScope: 9 \(nine\) boards.\nLimits: none.\nImage Note/,
        );
        expect(linesOf(pages[0]).at(-1)).toBe(SIGNATURE);
      });

      test('a line after an Arabic one keeps its own order', () => {
        expect(linesOf(pages[0]).join()).toContain('050 123 4567');
        expect(linesOf(pages[1])).toContain('At 54 °C (129 °F)');
      });
    });

    test('the longest words, lists and tags lose nothing, and leave the table on its page', async () => {
      const {pages} = await print(extremes, 'A4');
      const [cover, first, second] = [0, 1, 2].map(n =>
        textOf(pagesOf(pages, n)),
      );
      const letters = count(TAGS.join(), 'W');
      expect([count(first, 'Q'), count(second, 'Q')]).toEqual([2000, 60]);
      expect([cover, first, second].map(text => count(text, 'W'))).toEqual([
        2 * count(TAGS[0], 'W'),
        letters,
        letters,
      ]);
      expect(count(cover, 'and 29 more')).toBe(2);
      expect(pagesOf(pages, 0)).toHaveLength(1);
      expect(pages.filter(({text}) => !text.includes(NAME))).toEqual([]);
    });
  });
}
