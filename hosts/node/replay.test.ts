import {execFileSync} from 'node:child_process';
import {readFileSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {capturePath, describeNeeding} from '../../testing/needs';
import {
  REPLAY,
  filesUnder,
  KEPT,
  manifestAt,
  replay,
  runSql,
  start,
  writeStrips,
} from './testing/command';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

let folder;
let strips;
beforeEach(() => {
  folder = newFolder();
  strips = writeStrips(folder, 6);
});

describeNeeding(['../shared', 'unzip', 'exiftool'], 'real captures', () => {
  test('give a sound ZIP of three image sets, with the radiometry that was set', async () => {
    const names = ['c2-breaker-panel', 'one-hot-mug', 't420-steam-valves'];
    const {code, saved, zip} = await start(folder, [
      ...'npm run replay -- --emissivity 0,85 --reflected -5'.split(' '),
      ...'--distance 2.5 --air 31 --humidity 70 --out'.split(' '),
      folder,
      ...names.map(name => capturePath(`${name}.jpg`)),
    ]).ended;
    expect(code).toBe(0);
    expect(saved).toEqual(names.map(name => expect.stringContaining(name)));
    expect(path.basename(zip)).toMatch(/^project-replay-\d{8}\.zip$/);

    const run = (program, ...args) =>
      execFileSync(program, args, {cwd: folder, encoding: 'utf8'});
    expect(run('unzip', '-t', zip)).toContain('No errors detected');
    run('unzip', '-d', 'unpacked', zip);
    const {images} = manifestAt(zip);
    expect(filesUnder(path.join(folder, 'unpacked'))).toEqual([
      ...['01', '02', '03'].flatMap(number =>
        ['radiometric.jpg', 'thermal.png', 'visual.jpg'].map(
          name => `images/${number}-${name}`,
        ),
      ),
      'project.json',
      'viewer/index.html',
    ]);
    for (const image of images) {
      expect(image).toMatchObject({
        ...{
          emissivity: 0.85,
          reflectedC: -5,
          distanceM: 2.5,
          airC: 31,
          humidityPct: 70,
        },
        ...{mode: 'thermal', scaleMode: 'auto', spotX: 0.5, spotY: 0.5},
      });
      expect(
        JSON.parse(
          run('exiftool', '-json', `unpacked/${image.radiometricPath}`),
        ),
      ).toMatchObject([
        {
          Emissivity: 0.85,
          ReflectedApparentTemperature: '-5.0 C',
          ObjectDistance: '2.50 m',
          AtmosphericTemperature: '31.0 C',
          RelativeHumidity: '70.0 %',
          RawThermalImageWidth: image.gridWidth,
        },
      ]);
    }
  });
});

test('each file that cannot be used or stored is named, and the rest go on', async () => {
  const whole = readFileSync(path.join(folder, strips[0]));
  writeFileSync(path.join(folder, 'cut.jpg'), whole.subarray(0, 500));
  writeFileSync(path.join(folder, 'text.jpg'), 'hello');
  const temporary = newFolder();
  const files = ['cut.jpg', 'text.jpg', 'none.jpg', '.', ...strips];
  const {code, saved, errors, zip} = await start(
    folder,
    [...REPLAY, '--out', 'out', ...files],
    {TMPDIR: temporary, TSX_DISABLE_CACHE: '1'},
  ).ended;
  expect(code).toBe(1);
  expect(errors).toEqual([
    expect.stringMatching(/^cut\.jpg: .*cut short/),
    expect.stringMatching(/^text\.jpg: No temperature data/),
    'none.jpg: There is no such file.',
    '.: This is not a file.',
    expect.stringMatching(/^5\.jpg: Demo allows 5 images/),
  ]);
  expect(saved[4]).toBe(
    'Saved 5/5 4.jpg: MIN 24.0, MAX 24.0, AVG 24.0, SPOT 24.0 °C',
  );
  expect(path.dirname(zip)).toBe(path.join(folder, 'out'));
  expect(manifestAt(zip).images).toHaveLength(5);
  expect(readdirSync(temporary)).toEqual([]);
});

test('a wrong command line exits with 2, and makes nothing', async () => {
  const {code, errors} = await start(folder, [
    ...REPLAY,
    ...KEPT,
    '--air',
    '298',
  ]).ended;
  expect(code).toBe(2);
  expect(errors[0]).toContain('must be from −40 to 60 °C');
  expect(readdirSync(folder).sort()).toEqual(strips);
});

test('--data reuses a project by name, and no export replaces another', async () => {
  const into = (name, ...files) =>
    replay(folder, ...KEPT, '--project', name, ...files);
  const first = await into('Süd A', strips[0]);
  const twin = await into('sud-a', strips[2]);
  const again = await into(' Su\u0308d A ', strips[1]);
  expect([first, twin, again].map(({zip}) => manifestAt(zip))).toMatchObject([
    {project: {name: 'Süd A'}, images: [{number: 1}]},
    {project: {name: 'sud-a'}, images: [{maxC: 22}]},
    {project: {name: 'Süd A'}, images: [{number: 1}, {number: 2}]},
  ]);
  expect(await into('Third', strips[0])).toMatchObject({
    errors: ['Demo allows 2 active projects. Archive or delete one.'],
  });
});

test('with no files, a mistyped --project names those that exist, and makes none', async () => {
  await replay(folder, ...KEPT, '--project', 'Roof', strips[0]);
  const mistyped = () => replay(folder, ...KEPT, '--project', 'Rooof');
  await mistyped();
  expect(await mistyped()).toEqual({
    saved: [],
    errors: [
      expect.stringMatching(
        /^There is no project “Rooof” in .*data\. It has: “Roof”\.$/,
      ),
    ],
  });
});

test('radiometry that is not given is the project’s default, whatever was set before', async () => {
  await replay(folder, ...KEPT, '--emissivity', '0.65', strips[0]);
  const live = JSON.stringify({...FACTORY_RADIOMETRY, emissivity: 0.7});
  runSql(
    path.join(folder, 'data'),
    `UPDATE projects SET liveRadiometryJson = '${live}'`,
  );
  const {zip} = await replay(folder, ...KEPT, '--air', '5', strips[1]);
  expect(manifestAt(zip).images).toMatchObject([
    {emissivity: 0.65, airC: 20},
    {emissivity: 0.95, airC: 5},
  ]);
});

test('with no file it exports, and names what is damaged', async () => {
  const {zip: before} = await replay(folder, ...KEPT, ...strips.slice(0, 2));
  const [lost, kept] = manifestAt(before).images;
  rmSync(path.join(folder, 'data/images', lost.id, 'thermal.png'));
  const {errors, zip} = await replay(folder, ...KEPT);
  expect(errors).toEqual(['Image 1: its thermal picture is missing.']);
  expect(manifestAt(zip).images).toEqual([
    {...lost, thermalPngPath: null},
    kept,
  ]);
});

describeNeeding(['bash'], 'with no room for the ZIP', () => {
  test('it says so and keeps the images, which can be exported later', async () => {
    const limited = ['bash', '-c', 'ulimit -f 160; exec "$@"', 'bash'];
    const files = Array(30).fill(strips[0]);
    const full = await start(
      folder,
      [...limited, ...REPLAY, ...KEPT, '--edition', 'pro', ...files],
      {TSX_DISABLE_CACHE: '1'},
    ).ended;
    expect(full.code).toBe(1);
    expect(full.errors.at(-1)).toBe('No ZIP was made: Not enough storage');
    expect(
      filesUnder(folder).filter(file => /\.(zip|part)$/.test(file)),
    ).toEqual([]);
    const {zip} = await replay(folder, ...KEPT);
    expect(manifestAt(zip).images).toHaveLength(full.saved.length);
  });
});
