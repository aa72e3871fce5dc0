import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  TINY_JPEG,
  DEFAULT_SCENE,
  exposeScene,
} from '../../../core/camera/testing/scene';
import {manifestOf} from '../../../core/workspace/testing/site';
import {writeRadiometricJpeg} from '../../../core/radiometric/radiometricJpeg';
import {DATABASE_FILE} from '../../../core/storage/folders';
import {FACTORY_RADIOMETRY} from '../../../core/thermal/radiometry';
import {ROOT} from '../../../testing/needs';
import {createNodeHost} from '../host';
import {parseReplayOptions} from '../replayOptions';
import {runReplay} from '../runReplay';

/** One process, unlike `npm run replay`, so that a signal reaches all of it. */
export const REPLAY = [
  process.execPath,
  '--import',
  'tsx',
  'hosts/node/replay.ts',
];

/** The options with which a later command finds what an earlier one stored. */
export const KEPT = ['--out', 'out', '--data', 'data'];

/** Starts a command as npm would for a user who is in `folder`. */
export const start = (folder, [program, ...args], env = {}) => {
  const child = spawn(program, args, {
    cwd: ROOT,
    env: {...process.env, INIT_CWD: folder, ...env},
  });
  const output = {stdout: '', stderr: ''};
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  const saved = () => output.stdout.match(/^Saved.*/gm) ?? [];
  const ended = once(child, 'close').then(([code, signal]) => ({
    code,
    signal,
    saved: saved(),
    errors: output.stderr.split('\n').filter(Boolean),
    zip: output.stdout.trimEnd().split('\n').at(-1),
  }));
  return {child, output, saved, ended};
};

/** What the command does and prints, without the seconds that a process takes to start. */
export const replay = async (folder, ...args) => {
  const [saved, errors, shared] = [[], [], []];
  const options = parseReplayOptions(args, folder);
  const host = await createNodeHost({
    dataDir: options.dataDir ?? mkdtempSync(path.join(folder, 'data-')),
    outDir: options.outDir,
    onShared: file => shared.push(file),
  });
  const spies = [
    jest.spyOn(console, 'log').mockImplementation(line => saved.push(line)),
    jest.spyOn(console, 'error').mockImplementation(line => errors.push(line)),
  ];
  await runReplay(host, options).catch(({message}) => errors.push(message));
  spies.forEach(spy => spy.mockRestore());
  process.exitCode = undefined;
  return {saved, errors, zip: shared.at(-1)};
};

export const runSql = (dataDir, sql) =>
  new Sqlite(path.join(dataDir, DATABASE_FILE)).exec(sql).close();

export const manifestAt = zip => manifestOf(readFileSync(zip));

/** Writes radiometric files that are quick to draw. File n reads 20 + n °C. */
export const writeStrips = (folder, count) =>
  Array.from({length: count}, (_, n) => {
    const scene = {
      ...DEFAULT_SCENE,
      width: 128,
      height: 2,
      backgroundC: 20 + n,
    };
    const thermogram = {...exposeScene(scene), radiometry: FACTORY_RADIOMETRY};
    writeFileSync(
      path.join(folder, `${n}.jpg`),
      writeRadiometricJpeg(thermogram, TINY_JPEG, new Date()),
    );
    return `${n}.jpg`;
  });

/** Every file under a folder, by its path from there. */
export const filesUnder = folder =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(({parentPath, name}) =>
      path
        .relative(folder, path.join(parentPath, name))
        .replaceAll(path.sep, '/'),
    )
    .sort();
