import path from 'node:path';
import {parseReplayOptions} from './replayOptions';

const HERE = path.resolve('/site');
const parse = (...args) => parseReplayOptions(['--out', 'out', ...args], HERE);

test('paths start at the user’s folder, and the rest has defaults', () => {
  expect(parse('A b.jpg', '--data=../Kept', '--', '--C.jpg')).toStrictEqual({
    outDir: path.join(HERE, 'out'),
    dataDir: path.resolve('/Kept'),
    projectName: 'Replay',
    edition: 'demo',
    adjust: undefined,
    palette: undefined,
    points: {},
    radiometry: {},
    files: ['A b.jpg', '--C.jpg'].map(name => ({
      name,
      path: path.join(HERE, name),
    })),
  });
});

test.each([
  [['--reflected', '-5'], {radiometry: {reflectedC: -5}}],
  [['--air=−5,5'], {radiometry: {airC: -5.5}}],
  [['--Emissivity', ' ,85 '], {radiometry: {emissivity: 0.85}}],
  [
    ['--humidity', '0', '--distance', '2,5'],
    {radiometry: {humidityPct: 0, distanceM: 2.5}},
  ],
  [['--palette', ' Lava'], {palette: 'lava'}],
  [
    ['--spot', '0,25: 1', '--reference=.5:0'],
    {points: {spot: {x: 0.25, y: 1}, reference: {x: 0.5, y: 0}}},
  ],
  [
    ['--spot', ' Hottest :0,1:.2: 0.3:1', '--reference=average:0:0:0:0'],
    {
      points: {
        spot: {reads: 'hottest', left: 0.1, top: 0.2, right: 0.3, bottom: 1},
        reference: {reads: 'average', right: 0},
      },
    },
  ],
  [['--data', 'd', '--adjust', '03'], {adjust: 3}],
  [['--EDITION', ' Pro '], {edition: 'pro'}],
  [['--project', ' -Süd- '], {projectName: '-Süd-'}],
  [['--project', 'Main\nboard'], {projectName: 'Main board'}],
  [['--project=--A'], {projectName: '--A'}],
])('reads %j', (args, options) => {
  expect(parse(...args)).toMatchObject(options);
});

test.each([
  [
    ['--reflected', '298'],
    '--reflected "298": Reflected temperature must be from −50 to 200 °C',
  ],
  [
    ['--emissivity', '0.8.5'],
    '--emissivity "0.8.5": Emissivity must be a number',
  ],
  [['--distance', '1e3'], 'Distance must be a number'],
  [['--edition', 'full'], '--edition "full": The edition must be demo or pro'],
  [['--project', '\u200b'], 'Project name is required'],
  [['--project', 'x'.repeat(81)], 'at most 80 characters'],
  [['--palette', 'sepia'], 'must be iron, rainbow, gray, arctic or lava'],
  [['--spot', '0.5,0.5'], 'A point is X:Y'],
  [['--spot', 'max:0:0:1:1'], 'must be hottest, coldest or average'],
  [['--spot', 'coldest:0:0:1'], 'a box READS:LEFT:TOP:RIGHT:BOTTOM'],
  [['--spot', '0:0:1:1'], 'a box READS:LEFT:TOP:RIGHT:BOTTOM'],
  [['--spot', 'average:0.6:0:0.4:1'], 'LEFT before RIGHT'],
  [['--reference', '50:50'], 'each from 0 to 1'],
  [['--data', 'd', '--adjust', '1.5'], 'a whole number from 1'],
  [['--adjust', '1'], '--adjust needs --data'],
  [['--data', 'd', '--adjust', '1', 'a.jpg'], 'takes no files'],
  [['--air'], '--air needs a value'],
  [['--data', ''], '--data needs a value'],
  [['--data', '--project', 'A'], '--data needs a value'],
  [['--colour', 'red'], 'There is no option --colour'],
  [['-air', '5'], 'There is no option -air'],
])('refuses %j by name', (args, message) => {
  expect(() => parse(...args)).toThrow(message);
});

test('--out is required', () => {
  expect(() => parseReplayOptions(['a.jpg'], HERE)).toThrow(
    '--out is required',
  );
});
