import path from 'node:path';
import {parseArgs} from 'node:util';
import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import {messageOf} from '../../core/errors';
import type {Edition} from '../../core/model/edition';
import {EDITIONS} from '../../core/model/edition';
import {blankProject, projectSchema} from '../../core/model/projectSchema';
import {checked} from '../../core/model/checked';
import {quantitySchema} from '../../core/thermal/quantity';
import type {Radiometry} from '../../core/thermal/radiometry';
import {
  FACTORY_RADIOMETRY,
  RADIOMETRY_QUANTITIES,
} from '../../core/thermal/radiometry';

export const USAGE = `Usage: npm run replay -- --out DIR [options] [FILE...]

Captures each FLIR radiometric JPEG into a project, and exports the project.

  --out DIR        the folder that gets the ZIP
  --project NAME   the project's name (Replay)
  --data DIR       keep the database and files there, and reuse the project
  --edition NAME   demo or pro (demo)
  --emissivity N   these five replace the project's default radiometry
  --reflected °C
  --distance m
  --air °C
  --humidity %`;

export interface ReplayOptions {
  outDir: string;
  dataDir: string | undefined;
  projectName: string;
  edition: Edition;
  radiometry: Partial<Radiometry>;
  /** Each as it was typed, and where that is. */
  files: {name: string; path: string}[];
}

const RADIOMETRY_OPTIONS: Record<keyof Radiometry, string> = {
  emissivity: 'emissivity',
  reflectedC: 'reflected',
  distanceM: 'distance',
  airC: 'air',
  humidityPct: 'humidity',
};

const NAMES = [
  'out',
  'project',
  'data',
  'edition',
  ...Object.values(RADIOMETRY_OPTIONS),
];

// Not strict, because strict parsing takes the -5 of `--reflected -5` for an option.
const split = (args: string[]) => {
  const {tokens} = parseArgs({
    args: args.map(arg => arg.replace(/^--[^=]+/, name => name.toLowerCase())),
    options: Object.fromEntries(NAMES.map(name => [name, {type: 'string'}])),
    strict: false,
    tokens: true,
  });
  const values: Partial<Record<string, string>> = {};
  for (const token of tokens.filter(each => each.kind === 'option')) {
    if (!NAMES.includes(token.name)) {
      throw new Error(`There is no option ${args[token.index]}`);
    }
    const isNextOption = !token.inlineValue && token.value?.startsWith('--');
    if (!token.value?.trim() || isNextOption) {
      throw new Error(`${token.rawName} needs a value`);
    }
    values[token.name] = token.value;
  }
  const positionals = tokens
    .filter(({kind}) => kind === 'positional')
    .map(({index}) => args[index]);
  return {values, positionals};
};

const editionOf = (text: string): Edition => {
  const edition = EDITIONS.find(name => name === text.trim().toLowerCase());
  if (!edition) {
    throw new Error(`The edition must be ${EDITIONS.join(' or ')}`);
  }
  return edition;
};

const projectNameOf = (name: string): string =>
  checked(projectSchema(), {...blankProject(FACTORY_RADIOMETRY), name}).name;

/** Reads the command line. Relative paths start at `folder`. */
export const parseReplayOptions = (
  args: string[],
  folder: string,
): ReplayOptions => {
  const {values, positionals} = split(args);
  const read = <Value>(name: string, parse: (text: string) => Value) => {
    const text = values[name];
    try {
      return text === undefined ? undefined : parse(text);
    } catch (error) {
      throw new Error(`--${name} "${text}": ${messageOf(error)}`);
    }
  };
  const locate = (file: string) => path.resolve(folder, file);

  const outDir = read('out', locate);
  if (!outDir) {
    throw new Error('--out is required');
  }
  const radiometry = mapValues(RADIOMETRY_QUANTITIES, (quantity, key) =>
    read(RADIOMETRY_OPTIONS[key as keyof Radiometry], text =>
      checked(quantitySchema(quantity, 'C'), text),
    ),
  );
  return {
    outDir,
    dataDir: read('data', locate),
    projectName: read('project', projectNameOf) ?? 'Replay',
    edition: read('edition', editionOf) ?? 'demo',
    radiometry: pickBy(radiometry, value => value !== undefined),
    files: positionals.map(name => ({name, path: locate(name)})),
  };
};
